import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton, PageSkeleton } from '@/components/feedback/Skeleton';
import { PagedList } from '@/components/lists/PagedList';
import { combineRefresh } from '@/core/api/resource';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useMe } from '@/core/session/MeContext';

import { BalanceCard } from './BalanceCard';
import { LeaveRow } from './LeaveRow';

function openApplication() {
  router.push('/leave/apply');
}

/** A member's balance above their requests. */
export function MemberLeaveList({ staffId }: { staffId: string }) {
  const isOwn = useMe().staff.id === staffId;
  const requests = usePagedResource('listLeaveRequests', { staffId });
  const balances = useResource('listLeaveBalances', { id: staffId });

  return (
    <PagedList
      resource={combineRefresh(requests, balances)}
      subject="the requests"
      skeleton={balances.data ? <ListSkeleton /> : <PageSkeleton />}
      getKey={(request) => request.id}
      renderItem={(request) => <LeaveRow request={request} />}
      header={
        balances.data && (
          <>
            <BalanceCard variant="hero" balances={balances.data} />
            {isOwn && requests.items.length > 0 && (
              <Button compact variant="tinted" icon={CalendarPlus} label="Apply for leave" onPress={openApplication} />
            )}
          </>
        )
      }
      empty={
        <EmptyState
          compact
          icon={CalendarDays}
          title="No leave yet"
          message="Requests appear here with their status."
          action={isOwn ? { label: 'Apply for leave', icon: CalendarPlus, onPress: openApplication } : undefined}
        />
      }
    />
  );
}
