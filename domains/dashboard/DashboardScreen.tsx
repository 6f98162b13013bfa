import { Row } from '@/components/base/Stack';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ScrollScreen } from '@/components/layout/Screen';
import type { Dashboard } from '@/core/api/generated/endpoints';
import { useResource } from '@/core/api/useResource';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { TodayClasses } from '@/domains/attendance/TodayClasses';

import { AttentionList } from './AttentionList';
import { DashboardHeader } from './DashboardHeader';
import { DashboardSkeleton } from './DashboardSkeleton';
import { AttendanceHero, LeaveHero } from './HeroCards';
import { SetupChecklist } from './SetupChecklist';
import { Shortcuts } from './Shortcuts';
import {
  AdmissionsCard,
  AwayCard,
  CollectionsCard,
  FollowUpsCard,
  LeaveRequestsCard,
  TasksCard,
  TeamWorksheetsCard,
} from './StatCards';
import { WorksheetCard } from './WorksheetCard';
import { isSetupComplete } from './setupSteps';

export function DashboardScreen() {
  const resource = useResource('getDashboard', undefined);
  const canMark = useCan('createAttendanceSession');
  const today = useToday();
  const dashboard = resource.data;
  const classes = dashboard?.date === today ? dashboard.classes : undefined;
  return (
    <ScrollScreen header={<DashboardHeader unreadCount={dashboard?.own.unreadCount ?? 0} />} refreshes={resource}>
      <OfflineNotice resource={resource} />
      {/* A class can be marked from the prefetched timetable when the Dashboard itself cannot load. */}
      {canMark && <TodayClasses classes={classes} />}
      {dashboard ? (
        <RoleContent dashboard={dashboard} />
      ) : (
        <>
          <ResourcePlaceholder resource={resource} subject="your day" skeleton={<DashboardSkeleton />} />
          {!!resource.error && <Shortcuts />}
        </>
      )}
    </ScrollScreen>
  );
}

function RoleContent({ dashboard }: { dashboard: Dashboard }) {
  const { own, attendance, office, team, setup } = dashboard;
  if (office && setup && !isSetupComplete(setup)) {
    return (
      <>
        <SetupChecklist setup={setup} />
        <Row wrap align="stretch">
          <CollectionsCard office={office} />
          <FollowUpsCard office={office} />
          <TasksCard own={own} />
          {team ? <LeaveRequestsCard team={team} /> : <WorksheetCard own={own} />}
        </Row>
        <Shortcuts />
      </>
    );
  }
  if (office && attendance) {
    return (
      <>
        <AttendanceHero summary={attendance} />
        <Shortcuts />
        <Row wrap align="stretch">
          <CollectionsCard office={office} />
          <AdmissionsCard office={office} />
        </Row>
        <AttentionList dashboard={dashboard} />
      </>
    );
  }
  return (
    <>
      {team && <LeaveHero team={team} />}
      <Row wrap align="stretch">
        {team && <AwayCard team={team} />}
        {team && <TeamWorksheetsCard team={team} />}
        <TasksCard own={own} />
        <WorksheetCard own={own} />
      </Row>
      <Shortcuts />
    </>
  );
}
