import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { PeriodTime } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';

import { countMinutesBetween } from './periodTimes';

export function PeriodTimesScreen() {
  const canEdit = useCan('replacePeriodTimes');
  const periodTimes = useResource('listPeriodTimes', undefined);
  const editPeriods = () => router.push('/periods/edit');
  return (
    <ScrollScreen
      header={<NavigationHeader title="Period times" subtitle="The same for every section and day" />}
      footer={
        canEdit &&
        !!periodTimes.data?.items.length && <Button icon={Pencil} label="Edit period times" onPress={editPeriods} />
      }
      refreshes={periodTimes}
    >
      <ResourceView resource={periodTimes} subject="the period times" skeleton={<ListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Clock}
              title="No period times yet"
              message="They tell Rostra which class is on now and which is still to mark."
              action={canEdit ? { label: 'Set period times', onPress: editPeriods } : undefined}
            />
          ) : (
            <ListGroup>
              {items.map((period, index) => (
                <PeriodRow key={period.period} period={period} nextPeriod={items[index + 1]} />
              ))}
            </ListGroup>
          )
        }
      </ResourceView>
    </ScrollScreen>
  );
}

function PeriodRow({
  period: { period, startTime, endTime },
  nextPeriod,
}: {
  period: PeriodTime;
  nextPeriod?: PeriodTime;
}) {
  const breakMinutes = nextPeriod ? countMinutesBetween(endTime, nextPeriod.startTime) : 0;
  return (
    <ListRow
      title={`${startTime}–${endTime}`}
      subtitle={joinDetails(
        `${countMinutesBetween(startTime, endTime)} min`,
        breakMinutes > 0 && `then a ${breakMinutes} min break`,
      )}
      leading={<IconTile text={`P${period}`} />}
    />
  );
}
