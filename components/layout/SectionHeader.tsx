import { View } from 'react-native';

import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import { spacing } from '@/tokens/layout';

type Props = {
  title: string;
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export function SectionHeader({ title, detail, action }: Props) {
  return (
    <Row spread wrap gap="none" style={{ columnGap: spacing.gap, marginTop: spacing.sm }}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="captionStrong" color="primary">
          {detail}
        </AppText>
      )}
      {action && (
        <View style={{ marginVertical: -10 }}>
          <Button variant="link" {...action} />
        </View>
      )}
    </Row>
  );
}
