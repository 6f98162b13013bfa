import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Radio from 'lucide-react-native/icons/radio';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ProgressRing } from '@/components/meters/ProgressRing';
import type { AttendanceDaySummary, DashboardTeamFigures } from '@/core/api/generated/endpoints';
import { formatPercentage, pluralize } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';

import { describeClassProgress, describeEarliestLeave } from './descriptions';
import { dashboardRoutes } from './routes';

export function AttendanceHero({ summary }: { summary: AttendanceDaySummary }) {
  const isLive = useAppSelector((state) => state.live.isConnected);
  const hasLargeText = useHasLargeText();
  return (
    <Card variant="hero" onPress={() => router.push(dashboardRoutes.board)}>
      <Row gap="card" wrap>
        <ProgressRing
          percentage={summary.percentage}
          label={formatPercentage(summary.percentage)}
          color="onPrimary"
          size={108}
          followsTextSize
        />
        <Column gap="xs" grow={!hasLargeText} style={hasLargeText && { width: '100%' }}>
          {isLive && <Badge tone="onPrimary" icon={Radio} label="Live" />}
          <AppText variant="heading" color="onPrimary">
            Attendance today
          </AppText>
          <AppText variant="caption" color="onPrimaryMuted">
            {describeClassProgress(summary)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function LeaveHero({ team }: { team: DashboardTeamFigures }) {
  const today = useToday();
  const hasRequests = team.pendingLeaveCount > 0;
  return (
    <Card variant="hero">
      <Badge tone="onPrimary" label="Leave" />
      <Column gap="none">
        <AppText variant="figure" color="onPrimary">
          {hasRequests ? `${pluralize(team.pendingLeaveCount, 'request')} waiting` : 'No requests waiting'}
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          {describeEarliestLeave(team.earliestLeaveDate, today)}
        </AppText>
      </Column>
      <Button
        compact
        variant="onHero"
        icon={CalendarCheck}
        label={hasRequests ? 'Review requests' : 'See who’s away'}
        onPress={() => router.push(hasRequests ? dashboardRoutes.leaveRequests : dashboardRoutes.away)}
      />
    </Card>
  );
}
