import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { Notice } from '@/components/feedback/Notice';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { LeaveReview } from '@/core/api/generated/endpoints';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { spacing } from '@/tokens/layout';

import { DecisionButtons, type DecisionStatus } from './DecisionSheet';
import { findShortfall } from './leaveRules';
import {
  describeAffectedClasses,
  describeCharges,
  describeColleagues,
  describeShortfall,
  summarizeRequest,
  typeLabels,
  typeTones,
} from './wording';

/** The balance that approval would leave, or why it cannot be paid leave. */
export function BalanceNotice({ review }: { review: LeaveReview }) {
  const today = useToday();
  const shortfall = findShortfall(review.charges);
  return (
    <Notice
      tone={shortfall ? 'warning' : 'neutral'}
      message={joinDetails(
        shortfall ? describeShortfall(shortfall) : describeCharges(review.charges, today),
        describeAffectedClasses(review),
      )}
    />
  );
}

export function ReviewCard({ review, onDecide }: { review: LeaveReview; onDecide: (status: DecisionStatus) => void }) {
  const today = useToday();
  const { request } = review;
  const colleaguesText = describeColleagues(review, today);
  return (
    <Card>
      <Touchable style={{ gap: spacing.gap }} onPress={() => router.push(`/leave/${request.id}`)}>
        <Row>
          <RowAvatar name={request.staffName} />
          <Column gap="none" grow>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {request.staffName}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {joinDetails(roleLabels[request.role], request.departmentName)}
            </AppText>
          </Column>
          <Badge label={typeLabels[request.type]} tone={typeTones[request.type]} />
        </Row>
        <Row>
          <Column gap="none" grow>
            <AppText variant="heading">{summarizeRequest(request, today)}</AppText>
            <AppText variant="caption" color="muted" numberOfLines={3}>
              {request.reason}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Row>
        <Column gap="sm">
          <BalanceNotice review={review} />
          {colleaguesText && <Notice tone="warning" message={colleaguesText} />}
        </Column>
      </Touchable>
      <DecisionButtons compact review={review} onSelect={onDecide} />
    </Card>
  );
}
