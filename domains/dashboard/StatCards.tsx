import { router } from 'expo-router';

import { Badge } from '@/components/base/Badge';
import { StatCard } from '@/components/meters/StatCard';
import type { DashboardOfficeFigures, DashboardOwnFigures, DashboardTeamFigures } from '@/core/api/generated/endpoints';
import { shiftDays } from '@/core/format/dates';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';

import { dashboardRoutes } from './routes';

type OwnProps = { own: DashboardOwnFigures };
type OfficeProps = { office: DashboardOfficeFigures };
type TeamProps = { team: DashboardTeamFigures };

function renderDueFooter(dueCount: number, overdueCount: number) {
  if (overdueCount > 0) return <Badge tone="danger" label={`${overdueCount} overdue`} />;
  return dueCount > 0 ? <Badge tone="warning" label="Due today" /> : 'Nothing due';
}

export function TasksCard({ own: { dueTaskCount, overdueTaskCount } }: OwnProps) {
  return (
    <StatCard
      label="Tasks due"
      value={String(dueTaskCount)}
      footer={renderDueFooter(dueTaskCount, overdueTaskCount)}
      onPress={() => router.push(dashboardRoutes.dueTasks)}
    />
  );
}

export function CollectionsCard({ office: { collectedTotal, receiptCount } }: OfficeProps) {
  const { formatCount, formatMoney } = useFormat();
  return (
    <StatCard
      label="Collected today"
      value={formatMoney(collectedTotal)}
      footer={
        receiptCount > 0 ? <Badge tone="success" label={formatCount(receiptCount, 'receipt')} /> : 'No receipts yet'
      }
      onPress={() => router.push(dashboardRoutes.collections)}
    />
  );
}

export function FollowUpsCard({ office: { dueFollowUpCount, overdueFollowUpCount } }: OfficeProps) {
  return (
    <StatCard
      label="Follow-ups today"
      value={String(dueFollowUpCount)}
      footer={renderDueFooter(dueFollowUpCount, overdueFollowUpCount)}
      onPress={() => router.push(dashboardRoutes.followUps)}
    />
  );
}

export function AdmissionsCard({ office: { weekAdmissionCount, previousWeekAdmissionCount } }: OfficeProps) {
  const today = useToday();
  const change = weekAdmissionCount - previousWeekAdmissionCount;
  return (
    <StatCard
      label="Admitted in 7 days"
      value={String(weekAdmissionCount)}
      footer={
        change === 0 ? (
          'Same as last week'
        ) : (
          <Badge
            tone={change > 0 ? 'success' : 'warning'}
            label={`${change > 0 ? '+' : '−'}${Math.abs(change)} on last week`}
          />
        )
      }
      onPress={() => router.push(`${dashboardRoutes.admissions}?from=${shiftDays(today, -6)}&to=${today}`)}
    />
  );
}

export function LeaveRequestsCard({ team: { pendingLeaveCount } }: TeamProps) {
  return (
    <StatCard
      label="Leave requests"
      value={String(pendingLeaveCount)}
      footer={pendingLeaveCount > 0 ? <Badge tone="warning" label="To decide" /> : 'Nothing waiting'}
      onPress={() => router.push(dashboardRoutes.leaveRequests)}
    />
  );
}

export function AwayCard({ team: { awayCount, memberCount } }: TeamProps) {
  return (
    <StatCard
      label="Away today"
      value={String(awayCount)}
      footer={`of ${memberCount} staff`}
      onPress={() => router.push(dashboardRoutes.away)}
    />
  );
}

export function TeamWorksheetsCard({ team: { worksheetCount } }: TeamProps) {
  return (
    <StatCard
      label="Staff worksheets"
      value={String(worksheetCount)}
      footer="Submitted today"
      onPress={() => router.push(dashboardRoutes.teamWorksheets)}
    />
  );
}
