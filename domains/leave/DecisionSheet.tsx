import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { z } from 'zod';

import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useToast } from '@/components/overlays/Toast';
import { type LeaveDecision, type LeaveReview, useDecideLeaveRequestMutation } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';
import { createOptionalText } from '@/core/forms/fieldSchemas';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { findShortfall } from './leaveRules';
import { describeShortfall, leaveErrorMessages, summarizeRequest, typeLabels } from './wording';

const decisionSchema = z.object({ comment: createOptionalText(500) });

export type DecisionStatus = LeaveDecision['status'];

type ButtonsProps = { review: LeaveReview; compact?: boolean; onSelect: (status: DecisionStatus) => void };

export function DecisionButtons({ review, compact, onSelect }: ButtonsProps) {
  if (!review.canDecide)
    return <Notice icon={Lock} message="Someone else in HR or Management decides your own leave" />;
  const { staffName } = review.request;
  const isUnpaid = findShortfall(review.charges) !== undefined;
  return (
    <Row wrap gap="sm" align="stretch">
      <Button
        grow
        compact={compact}
        variant="danger"
        label="Reject"
        accessibilityLabel={`Reject ${staffName}`}
        onPress={() => onSelect('rejected')}
      />
      <Button
        grow
        compact={compact}
        icon={isUnpaid ? undefined : Check}
        label={isUnpaid ? 'Approve as unpaid' : 'Approve'}
        accessibilityLabel={`Approve ${staffName}${isUnpaid ? ' as unpaid' : ''}`}
        onPress={() => onSelect('approved')}
      />
    </Row>
  );
}

type Props = { review: LeaveReview; status: DecisionStatus; onClose: () => void };

export function DecisionSheet({ review: { request, charges }, status, onClose }: Props) {
  const today = useToday();
  const showToast = useToast();
  const [decideLeaveRequest] = useDecideLeaveRequestMutation();
  const isApproval = status === 'approved';
  const shortfall = isApproval ? findShortfall(charges) : undefined;
  const form = useAppForm({
    schema: decisionSchema,
    defaultValues: { comment: '' },
    draftKey: `leaveDecision/${request.id}/${status}`,
    errorMessages: leaveErrorMessages,
    async onSubmit({ comment }) {
      await decideLeaveRequest({
        id: request.id,
        leaveDecision: { status, comment, asUnpaid: shortfall !== undefined },
      }).unwrap();
      showToast({ message: `Leave ${status} for ${request.staffName}` });
      onClose();
    },
  });
  const approvalLabel = shortfall ? 'Approve as unpaid' : 'Approve leave';
  return (
    <FormSheet
      form={form}
      title={isApproval ? 'Approve this leave?' : 'Reject this leave?'}
      submitLabel={isApproval ? approvalLabel : 'Reject leave'}
      isDestructive={!isApproval}
      onClose={onClose}
    >
      <Row>
        <Avatar name={request.staffName} />
        <Column gap="none" grow>
          <AppText variant="bodyStrong">{request.staffName}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(typeLabels[request.type], summarizeRequest(request, today))}
          </AppText>
        </Column>
      </Row>
      {shortfall && (
        <Notice tone="warning" message={`${describeShortfall(shortfall)}. All of this leave will be unpaid.`} />
      )}
      <TextField
        form={form}
        name="comment"
        label="Comment (optional)"
        kind="multiline"
        hint={`${request.staffName} will see this.`}
      />
    </FormSheet>
  );
}
