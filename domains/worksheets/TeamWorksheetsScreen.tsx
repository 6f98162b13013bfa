import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Stack';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { DateStepper } from '@/components/controls/DateStepper';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PageSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { PagedList } from '@/components/lists/PagedList';
import { RowAvatar } from '@/components/lists/RowAvatar';
import { CountTile } from '@/components/meters/CountTile';
import type { MemberWorksheetStatus, WorksheetStatus } from '@/core/api/generated/endpoints';
import { presentAsSinglePage } from '@/core/api/presentAsSinglePage';
import { useResource } from '@/core/api/useResource';
import { joinDetails, roleLabels } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import type { Tone } from '@/tokens/colors';

import { formatHours } from './worksheetRules';

const statusLabels: Record<WorksheetStatus, string> = {
  missing: 'Not submitted',
  submitted: 'Submitted',
  on_leave: 'On leave',
  day_off: 'Day off',
};
const statusTones: Record<WorksheetStatus, Tone> = {
  missing: 'warning',
  submitted: 'success',
  on_leave: 'primary',
  day_off: 'neutral',
};
const countedStatuses = ['submitted', 'missing', 'on_leave'] as const;

function MemberRow({ member }: { member: MemberWorksheetStatus }) {
  const { staffId, staffName, departmentName, role, status, worksheetId, totalHours } = member;
  return (
    <ListRow
      title={staffName}
      subtitle={joinDetails(roleLabels[role], departmentName)}
      leading={<RowAvatar name={staffName} />}
      trailing={
        totalHours === null ? (
          <Badge label={statusLabels[status]} tone={statusTones[status]} />
        ) : (
          <Badge icon={Check} label={formatHours(totalHours)} tone="success" />
        )
      }
      onPress={() => router.push(worksheetId ? `/worksheets/${worksheetId}` : `/worksheets?staffId=${staffId}`)}
    />
  );
}

export function TeamWorksheetsScreen() {
  const [date, setDate] = useState(useToday());
  const [status, setStatus] = useState<WorksheetStatus>();
  const statuses = useResource('listWorksheetStatuses', { date });
  const members = statuses.data?.items ?? [];
  const filterMembers = (expected?: WorksheetStatus) =>
    members.filter((member) => !expected || member.status === expected);
  return (
    <Screen
      header={
        <NavigationHeader
          title="Team worksheets"
          actions={
            <IconButton icon={ChartColumn} label="Staff report" onPress={() => router.push('/worksheets/report')} />
          }
        />
      }
      toolbar={<DateStepper date={date} onChange={setDate} />}
    >
      <PagedList
        resource={presentAsSinglePage(statuses, filterMembers(status))}
        subject="the worksheets"
        skeleton={<PageSkeleton />}
        getKey={(member) => member.staffId}
        renderItem={(member) => <MemberRow member={member} />}
        header={
          members.length > 0 && (
            <>
              <Row wrap gap="sm" align="stretch">
                {countedStatuses.map((counted) => (
                  <CountTile
                    key={counted}
                    label={statusLabels[counted]}
                    value={filterMembers(counted).length}
                    tone={statusTones[counted]}
                  />
                ))}
              </Row>
              <ChipRow>
                <Chip label="Everyone" isSelected={!status} onPress={() => setStatus(undefined)} />
                {countedStatuses.map((counted) => (
                  <Chip
                    key={counted}
                    label={statusLabels[counted]}
                    isSelected={counted === status}
                    onPress={() => setStatus(counted)}
                  />
                ))}
              </ChipRow>
            </>
          )
        }
        empty={
          <EmptyState
            compact
            icon={Users}
            title="Nobody here"
            message={status ? 'No member has this status on this day.' : 'No member had joined by this day.'}
            action={status && { label: 'Show everyone', onPress: () => setStatus(undefined) }}
          />
        }
      />
    </Screen>
  );
}
