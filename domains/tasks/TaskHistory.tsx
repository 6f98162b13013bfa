import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import { Card } from '@/components/base/Card';
import { Button } from '@/components/controls/Button';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { TimelineEntry } from '@/components/lists/TimelineEntry';
import type { TaskEvent } from '@/core/api/generated/endpoints';
import type { PagedResource } from '@/core/api/usePagedResource';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import type { Tone } from '@/tokens/colors';
import { spacing } from '@/tokens/layout';

import { COMPLETE_PROGRESS } from './taskRules';

type EventPresentation = { title: string; icon: LucideIcon; tone: Tone };

function presentEvent({ kind, progress, actorName, assigneeName }: TaskEvent): EventPresentation {
  switch (kind) {
    case 'assigned':
      return { title: `Assigned to ${assigneeName}`, icon: Flag, tone: 'neutral' };
    case 'reassigned':
      return { title: `Reassigned to ${assigneeName}`, icon: ArrowRightLeft, tone: 'warning' };
    case 'taken_over':
      return { title: `Taken over by ${actorName}`, icon: ArrowRightLeft, tone: 'neutral' };
    case 'edited':
      return { title: 'Details changed', icon: Pencil, tone: 'neutral' };
    case 'cancelled':
      return { title: 'Task cancelled', icon: Ban, tone: 'danger' };
    case 'commented':
      return { title: 'Note', icon: MessageSquareText, tone: 'primary' };
    case 'progressed':
      return progress === COMPLETE_PROGRESS
        ? { title: 'Marked as done', icon: Check, tone: 'success' }
        : { title: `Progress set to ${progress}%`, icon: TrendingUp, tone: 'primary' };
  }
}

export function TaskHistory({ events }: { events: PagedResource<TaskEvent> }) {
  const { formatInstant } = useFormat();
  // Every history starts with its assignment.
  const hasEarlierEvents = events.items.at(-1)?.kind !== 'assigned';
  return (
    <ResourceView resource={events} subject="the history" skeleton={<ListSkeleton rowCount={2} />} hideOfflineNotice>
      {() => (
        <Card style={{ gap: spacing.card }}>
          {events.items.map((event) => (
            <TimelineEntry
              key={event.id}
              {...presentEvent(event)}
              caption={joinDetails(formatInstant(event.createdAt), event.actorName)}
              note={event.note}
            />
          ))}
          {hasEarlierEvents && (
            <Button variant="link" label="Show earlier" isBusy={events.isLoadingMore} onPress={events.loadMore} />
          )}
        </Card>
      )}
    </ResourceView>
  );
}
