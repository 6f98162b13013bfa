import { ChangeList } from '../ChangeList';
import { openClassScreen } from '../classSlot';
import { AppText } from '@/components/base/AppText';
import { Avatar } from '@/components/base/Avatar';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import type { AttendanceCorrection } from '@/core/api/generated/endpoints';
import { formatRelativeDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';

const badgesByStatus = {
  pending: { label: 'Pending', tone: 'warning' },
  applied: { label: 'Applied', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
} as const;

type Props = { correction: AttendanceCorrection; isApplying: boolean; onApply: () => void; onDecline: () => void };

export function CorrectionCard({ correction, isApplying, onApply, onDecline }: Props) {
  const { requestedByName, sectionLabel, date, period, subject, reason, changes, status, reviewerName, comment } =
    correction;
  const today = useToday();
  const canDecide = useCan('decideAttendanceCorrection') && status === 'pending';
  const badge = badgesByStatus[status];
  return (
    <Card>
      <Touchable accessibilityHint="Opens the class" onPress={() => openClassScreen(correction)}>
        <Row align="flex-start">
          <Avatar name={requestedByName} />
          <Column gap="none" grow>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {requestedByName}
            </AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(sectionLabel, subject)}
            </AppText>
            <AppText variant="caption" color="muted">
              {formatRelativeDate(date, today)}, period {period}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <AppText>{reason}</AppText>
      <ChangeList changes={changes} />
      {!canDecide && !reviewerName && <Badge {...badge} />}
      {reviewerName && (
        <Notice tone={badge.tone} message={`${badge.label} by ${reviewerName}${comment && `: ${comment}`}`} />
      )}
      {canDecide && (
        <Row wrap gap="sm" align="stretch">
          <Button compact grow variant="danger" label="Decline" disabled={isApplying} onPress={onDecline} />
          <Button compact grow label="Apply" isBusy={isApplying} onPress={onApply} />
        </Row>
      )}
    </Card>
  );
}
