import { router } from 'expo-router';

import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { useResource } from '@/core/api/useResource';
import { useCan, useMe } from '@/core/session/MeContext';

import { BalanceCard } from './BalanceCard';
import { LeaveRow } from './LeaveRow';

const PREVIEW_COUNT = 3;

/** A member's balance and latest requests, for their profile. It renders nothing for a viewer who may not read them. */
export function StaffLeaveCard({ staffId }: { staffId: string }) {
  const canReview = useCan('listLeaveQueue');
  const canRead = useMe().staff.id === staffId || canReview;
  const balances = useResource('listLeaveBalances', { id: staffId }, { skip: !canRead });
  const requests = useResource('listLeaveRequests', { staffId, limit: PREVIEW_COUNT }, { skip: !canRead });
  if (!canRead) return null;
  return (
    <>
      <SectionHeader
        title="Leave"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all leave',
          onPress: () => router.push(`/leave/staff/${staffId}`),
        }}
      />
      {balances.data && <BalanceCard variant="plain" balances={balances.data} />}
      <ResourceView
        resource={requests}
        subject="the leave requests"
        skeleton={<ListSkeleton rowCount={2} />}
        hideOfflineNotice
      >
        {({ items }) =>
          items.length > 0 && (
            <ListGroup>
              {items.map((request) => (
                <LeaveRow key={request.id} request={request} />
              ))}
            </ListGroup>
          )
        }
      </ResourceView>
    </>
  );
}
