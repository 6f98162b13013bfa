import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Column } from '@/components/base/Stack';
import { ListRow } from '@/components/lists/ListRow';
import { ProgressBar } from '@/components/meters/ProgressBar';
import type { DashboardSetup } from '@/core/api/generated/endpoints';
import { useMe } from '@/core/session/MeContext';

import { listSetupSteps } from './setupSteps';

export function SetupChecklist({ setup }: { setup: DashboardSetup }) {
  const { name } = useMe().institution;
  const steps = listSetupSteps(setup);
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          Set up {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {doneCount} of {steps.length} done
        </AppText>
      </Column>
      <ProgressBar percentage={(doneCount / steps.length) * 100} />
      <View style={{ marginHorizontal: -14, marginVertical: -8 }}>
        {steps.map(({ title, hint, result, isDone, icon, route }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={isDone ? result : hint}
            leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'success' : 'primary'} />}
            onPress={() => router.push(route)}
          />
        ))}
      </View>
    </Card>
  );
}
