import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Stack';
import { type DayState, MonthCalendar } from '@/components/controls/MonthCalendar';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { LeaveRequest } from '@/core/api/generated/endpoints';
import { presentAsSinglePage } from '@/core/api/presentAsSinglePage';
import { useResource } from '@/core/api/useResource';
import { formatDate, getMonthRange } from '@/core/format/dates';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useToday } from '@/core/session/clock';

import { LeaveStatusBadge } from './LeaveRow';
import { isWeekday, listRequestsOn } from './leaveRules';
import { summarizeRequest, typeLabels } from './wording';

const AWAY_MARK = '●';
const PENDING_MARK = '○';

/** More than `maxMarkCount` requests are shown as a number. */
function presentDay(requests: LeaveRequest[], maxMarkCount: number): DayState | undefined {
  const awayCount = requests.filter((request) => request.status === 'approved').length;
  const pendingCount = requests.length - awayCount;
  if (requests.length === 0) return undefined;
  return {
    tone: pendingCount > 0 ? 'warning' : 'primary',
    mark:
      requests.length > maxMarkCount
        ? `${requests.length}${awayCount > 0 ? AWAY_MARK : PENDING_MARK}`
        : AWAY_MARK.repeat(awayCount) + PENDING_MARK.repeat(pendingCount),
    description: joinDetails(`${awayCount} away`, pendingCount > 0 && `${pendingCount} pending`),
  };
}

export function AwayCalendar() {
  const today = useToday();
  const [date, setDate] = useState(today);
  const calendar = useResource('getLeaveCalendar', getMonthRange(date));
  const maxMarkCount = useHasLargeText() ? 1 : 2;
  const requests = calendar.data?.items ?? [];
  const hasFailed = calendar.error !== undefined && calendar.data === undefined;
  return (
    <PagedList
      resource={presentAsSinglePage(calendar, listRequestsOn(date, requests))}
      subject="who’s away"
      skeleton={<ListSkeleton rowCount={2} />}
      getKey={(request) => request.id}
      header={
        // A calendar without marks would say that nobody is away.
        !hasFailed && (
          <>
            <MonthCalendar
              month={date}
              onMonthChange={setDate}
              selectedDate={date}
              onSelectDate={setDate}
              getDayState={(day) => presentDay(listRequestsOn(day, requests), maxMarkCount)}
            >
              <Row gap="sm" wrap>
                <Badge tone="primary" label={`${AWAY_MARK} Away`} />
                <Badge tone="warning" label={`${PENDING_MARK} Waiting for a decision`} />
              </Row>
            </MonthCalendar>
            <SectionHeader title={date === today ? 'Today' : formatDate(date, 'EEEE, d MMMM')} />
          </>
        )
      }
      renderItem={(request) => (
        <ListRow
          title={request.staffName}
          subtitle={joinDetails(request.departmentName ?? roleLabels[request.role], summarizeRequest(request, today))}
          leading={<RowAvatar name={request.staffName} />}
          trailing={
            request.status === 'pending' ? (
              <LeaveStatusBadge status="pending" />
            ) : (
              <Badge label={typeLabels[request.type]} />
            )
          }
          onPress={() => router.push(`/leave/${request.id}`)}
        />
      )}
      empty={
        <EmptyState
          compact
          icon={Users}
          title={isWeekday(date) ? 'Nobody is away' : 'It’s the weekend'}
          message={
            isWeekday(date) ? 'No leave is approved or requested for this day.' : 'Leave counts Monday to Friday.'
          }
        />
      }
    />
  );
}
