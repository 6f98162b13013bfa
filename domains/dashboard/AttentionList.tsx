import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import PhoneCall from 'lucide-react-native/icons/phone-call';

import { IconTile } from '@/components/base/IconTile';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { Dashboard } from '@/core/api/generated/endpoints';
import { pluralize } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import type { Tone } from '@/tokens/colors';

import { describeEarliestLeave, describeFirstDueTask } from './descriptions';
import { dashboardRoutes } from './routes';

type RowProps = { title: string; subtitle: string; icon: LucideIcon; tone: Tone; isPending: boolean; route: string };

function AttentionRow({ title, subtitle, icon, tone, isPending, route }: RowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={isPending ? tone : 'neutral'} />}
      onPress={() => router.push(route)}
    />
  );
}

export function AttentionList({ dashboard: { own, office, team } }: { dashboard: Dashboard }) {
  const today = useToday();
  const canDecideCorrections = useCan('decideAttendanceCorrection');
  return (
    <>
      <SectionHeader title="Needs you" />
      <ListGroup>
        {office && (
          <AttentionRow
            title={`${pluralize(office.dueFollowUpCount, 'follow-up')} due today`}
            subtitle={office.overdueFollowUpCount > 0 ? `${office.overdueFollowUpCount} more overdue` : 'None overdue'}
            icon={PhoneCall}
            tone="primary"
            isPending={office.dueFollowUpCount + office.overdueFollowUpCount > 0}
            route={dashboardRoutes.followUps}
          />
        )}
        {canDecideCorrections && !!office?.pendingCorrectionCount && (
          <AttentionRow
            title={pluralize(office.pendingCorrectionCount, 'attendance correction')}
            subtitle="To apply or decline"
            icon={ClipboardPen}
            tone="warning"
            isPending
            route={dashboardRoutes.corrections}
          />
        )}
        {team && (
          <AttentionRow
            title={pluralize(team.pendingLeaveCount, 'leave request')}
            subtitle={describeEarliestLeave(team.earliestLeaveDate, today)}
            icon={CalendarClock}
            tone="warning"
            isPending={team.pendingLeaveCount > 0}
            route={dashboardRoutes.leaveRequests}
          />
        )}
        <AttentionRow
          title={`${pluralize(own.dueTaskCount, 'task')} due`}
          subtitle={describeFirstDueTask(own)}
          icon={CircleCheckBig}
          tone={own.overdueTaskCount > 0 ? 'danger' : 'warning'}
          isPending={own.dueTaskCount > 0}
          route={dashboardRoutes.dueTasks}
        />
      </ListGroup>
    </>
  );
}
