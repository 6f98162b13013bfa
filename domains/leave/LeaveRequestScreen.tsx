import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Button } from '@/components/controls/Button';
import { ResourceView } from '@/components/feedback/ResourceView';
import { ListSkeleton, ProfileSkeleton } from '@/components/feedback/Skeleton';
import { useAction } from '@/components/feedback/useAction';
import { NavigationHeader } from '@/components/layout/Header';
import { PersonHeader } from '@/components/layout/PersonHeader';
import { ScrollScreen } from '@/components/layout/Screen';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { useConfirm } from '@/components/overlays/ConfirmSheet';
import { useToast } from '@/components/overlays/Toast';
import { type LeaveRequest, useCancelLeaveRequestMutation } from '@/core/api/generated/endpoints';
import { combineRefresh } from '@/core/api/resource';
import { useResource } from '@/core/api/useResource';
import { formatDate } from '@/core/format/dates';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useCan, useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { spacing } from '@/tokens/layout';

import { DecisionButtons, DecisionSheet, type DecisionStatus } from './DecisionSheet';
import { LeaveStatusBadge, ReviewerComment } from './LeaveRow';
import { ReviewDetails } from './ReviewDetails';
import { leaveErrorMessages, statusLabels, summarizeRequest, typeLabels } from './wording';

const LONG_DATE_PATTERN = 'EEE, d MMM yyyy';

function RequestDetails({ request }: { request: LeaveRequest }) {
  const today = useToday();
  const { formatInstant } = useFormat();
  const { status, decidedAt, fromDate, toDate } = request;
  return (
    <>
      <PersonHeader
        name={request.staffName}
        subtitle={joinDetails(roleLabels[request.role], request.departmentName)}
        badge={<LeaveStatusBadge status={status} />}
      />
      <Card style={{ gap: spacing.xs }}>
        <AppText variant="label" color="muted">{`${typeLabels[request.type]} leave`}</AppText>
        <AppText variant="figure">{summarizeRequest(request, today)}</AppText>
        <AppText selectable color="muted">
          {request.reason}
        </AppText>
      </Card>
      {!!request.comment && <ReviewerComment request={request} />}
      <ListGroup>
        <DetailRow label={fromDate === toDate ? 'Date' : 'First day'} value={formatDate(fromDate, LONG_DATE_PATTERN)} />
        {fromDate !== toDate && <DetailRow label="Last day" value={formatDate(toDate, LONG_DATE_PATTERN)} />}
        <DetailRow label="Requested" value={formatInstant(request.createdAt)} />
        {decidedAt && <DetailRow label="Decided" value={formatInstant(decidedAt)} />}
        {decidedAt && <DetailRow label={`${statusLabels[status]} by`} value={request.reviewerName} />}
      </ListGroup>
    </>
  );
}

function CancelRequestButton({ id }: { id: string }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const [cancelLeaveRequest] = useCancelLeaveRequestMutation();
  const cancel = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Cancel this request?',
      message: 'Your balance stays as it is, and you can apply again.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep request',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelLeaveRequest({ id }).unwrap();
    showToast({ message: 'Request cancelled' });
  }, leaveErrorMessages);
  return <Button variant="neutral" label="Cancel request" isBusy={cancel.isBusy} onPress={cancel.run} />;
}

export function LeaveRequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const request = useResource('getLeaveRequest', { id });
  const canReview = useCan('getLeaveReview');
  const review = useResource('getLeaveReview', { id }, { skip: !canReview });
  const [decisionStatus, setDecisionStatus] = useState<DecisionStatus>();
  const isOwn = useMe().staff.id === request.data?.staffId;
  const isPending = request.data?.status === 'pending';
  const showsReview = canReview && (isPending || request.data?.status === 'approved');
  const decidableReview = review.data?.canDecide ? review.data : undefined;
  return (
    <ScrollScreen
      header={<NavigationHeader title="Leave request" />}
      refreshes={combineRefresh(request, review)}
      footer={
        isPending &&
        (isOwn || decidableReview) && (
          <>
            {decidableReview && <DecisionButtons review={decidableReview} onSelect={setDecisionStatus} />}
            {isOwn && <CancelRequestButton id={id} />}
          </>
        )
      }
    >
      <ResourceView resource={request} subject="the request" skeleton={<ProfileSkeleton />}>
        {(data) => <RequestDetails request={data} />}
      </ResourceView>
      {showsReview && (
        <ResourceView
          resource={review}
          subject="what this leave affects"
          skeleton={<ListSkeleton rowCount={2} />}
          hideOfflineNotice
        >
          {(data) => <ReviewDetails review={data} />}
        </ResourceView>
      )}
      {review.data && decisionStatus && (
        <DecisionSheet review={review.data} status={decisionStatus} onClose={() => setDecisionStatus(undefined)} />
      )}
    </ScrollScreen>
  );
}
