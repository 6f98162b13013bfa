import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { IconButton } from '@/components/controls/IconButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import type { LeaveQueue } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { joinDetails } from '@/core/format/text';
import { useCan, useMe } from '@/core/session/MeContext';

import { AwayCalendar } from './AwayCalendar';
import { MemberLeaveList } from './MemberLeaveList';
import { RequestQueue } from './RequestQueue';

const viewOptions = listOptions({ requests: 'Requests', away: 'Who’s away', mine: 'My leaves' });

function summarizeQueue({ pendingCount, awayTodayCount }: LeaveQueue) {
  return joinDetails(`${pendingCount || 'None'} waiting`, `${awayTodayCount || 'nobody'} away today`);
}

export function LeaveScreen() {
  const params = useLocalSearchParams<{ view?: string }>();
  const staffId = useMe().staff.id;
  const canReview = useCan('listLeaveQueue');
  const queue = usePagedResource('listLeaveQueue', {}, { skip: !canReview });
  const view = canReview ? (viewOptions.find((option) => option.value === params.view)?.value ?? 'requests') : 'mine';
  return (
    <Screen
      header={
        <LargeHeader
          title={canReview ? 'Leave' : 'My leaves'}
          subtitle={queue.data && summarizeQueue(queue.data)}
          actions={
            view !== 'mine' && (
              <IconButton icon={CalendarPlus} label="Apply for leave" onPress={() => router.push('/leave/apply')} />
            )
          }
        />
      }
      toolbar={
        canReview && (
          <SegmentedControl
            options={viewOptions}
            value={view}
            onChange={(value) => router.setParams({ view: value })}
          />
        )
      }
    >
      {view === 'requests' && <RequestQueue queue={queue} />}
      {view === 'away' && <AwayCalendar />}
      {view === 'mine' && <MemberLeaveList staffId={staffId} />}
    </Screen>
  );
}
