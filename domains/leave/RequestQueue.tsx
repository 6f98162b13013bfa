import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PagedList } from '@/components/lists/PagedList';
import type { LeaveReview } from '@/core/api/generated/endpoints';
import type { PagedResource } from '@/core/api/usePagedResource';

import { DecisionSheet, type DecisionStatus } from './DecisionSheet';
import { ReviewCard } from './ReviewCard';

export function RequestQueue({ queue }: { queue: PagedResource<LeaveReview> }) {
  const [decision, setDecision] = useState<{ review: LeaveReview; status: DecisionStatus }>();
  return (
    <>
      <PagedList
        resource={queue}
        subject="the requests"
        layout="cards"
        getKey={(review) => review.request.id}
        renderItem={(review) => <ReviewCard review={review} onDecide={(status) => setDecision({ review, status })} />}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="No requests waiting"
            message="New leave requests appear here as they come in."
            action={{ label: 'See who’s away', onPress: () => router.setParams({ view: 'away' }) }}
          />
        }
      />
      {decision && (
        <DecisionSheet
          // The live review has the current balance; the opened one outlasts a request that leaves the queue.
          review={queue.items.find(({ request }) => request.id === decision.review.request.id) ?? decision.review}
          status={decision.status}
          onClose={() => setDecision(undefined)}
        />
      )}
    </>
  );
}
