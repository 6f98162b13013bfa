import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Badge } from '@/components/base/Badge';
import { IconTile } from '@/components/base/IconTile';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import type { MarkedClass, UnmarkedClass } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { formatPercentage, joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';
import { formatSlotKey, openClassScreen } from '@/domains/attendance/classSlot';
import { ReportListScreen } from '@/domains/reports/ReportListScreen';
import { openReport, useReportFilter } from '@/domains/reports/useReportFilter';

import { AttendanceFilters } from './AttendanceFilters';
import { BarListRow } from './AttendanceRows';
import { facultyColumns, markedClassColumns, unmarkedClassColumns } from './csvColumns';
import { getStandingTone, NO_SUBJECT_LABEL } from './standing';

const allMarkedState = (
  <EmptyState
    icon={CircleCheck}
    title="Every class is marked"
    message="No class on the timetable ended without attendance in this period."
  />
);

function ReportClassRow({ row, trailing }: { row: MarkedClass | UnmarkedClass; trailing?: ReactNode }) {
  const isNarrow = useIsNarrow();
  const date = formatDate(row.date, 'EEE d MMM');
  return (
    <ListRow
      title={row.sectionLabel}
      subtitle={isNarrow ? `${date} · Period ${row.period}\n${row.subject}`.trim() : joinDetails(date, row.subject)}
      leading={!isNarrow && <IconTile text={`P${row.period}`} />}
      trailing={trailing}
      onPress={() => openClassScreen(row)}
    />
  );
}

export function MarkedClassesScreen() {
  const { formatCount, formatNumber } = useFormat();
  const target = useMe().institution.attendanceTarget;
  const filter = useReportFilter();
  const { subject } = useLocalSearchParams<{ subject?: string }>();
  return (
    <ReportListScreen
      title="Marked classes"
      filter={filter}
      operation="listMarkedClasses"
      args={{ ...filter, subject }}
      columns={markedClassColumns}
      getSummary={({ percentage, attendedCount, entryCount, totalCount }) => ({
        label: subject === undefined ? 'All subjects' : subject || NO_SUBJECT_LABEL,
        value: formatPercentage(percentage),
        detail: `${formatNumber(attendedCount)} of ${formatNumber(entryCount)} attended in ${formatCount(totalCount, 'class', 'classes')}`,
      })}
      getKey={(row) => row.id}
      renderItem={(row) => (
        <ReportClassRow
          row={row}
          trailing={
            <Badge label={`${row.attendedCount} of ${row.entryCount}`} tone={getStandingTone(row.percentage, target)} />
          }
        />
      )}
    />
  );
}

export function UnmarkedByFacultyScreen() {
  const { formatCount } = useFormat();
  const filter = useReportFilter();
  return (
    <ReportListScreen
      title="Classes not marked"
      filter={filter}
      toolbar={<AttendanceFilters filter={filter} />}
      operation="listUnmarkedByFaculty"
      args={filter}
      columns={facultyColumns}
      getSummary={({ items }) => ({
        label: 'Ended without attendance',
        value: formatCount(
          items.reduce((total, row) => total + row.unmarkedCount, 0),
          'class',
          'classes',
        ),
        detail: `Across ${formatCount(items.length, 'faculty member')}`,
      })}
      getKey={(row) => row.facultyId}
      renderItem={({ facultyId, name, unmarkedCount, scheduledCount }) => (
        <BarListRow
          maximum={scheduledCount}
          bar={{
            key: facultyId,
            label: name,
            value: unmarkedCount,
            valueText: `${unmarkedCount} of ${scheduledCount}`,
            color: 'warningFill',
            onPress: () => openReport('rows/unmarked', { ...filter, facultyId }),
          }}
        />
      )}
      empty={allMarkedState}
    />
  );
}

export function UnmarkedClassesScreen() {
  const { formatCount } = useFormat();
  const filter = useReportFilter();
  const { facultyId } = useLocalSearchParams<{ facultyId?: string }>();
  return (
    <ReportListScreen
      title="Classes not marked"
      filter={filter}
      operation="listUnmarkedClasses"
      args={{ ...filter, facultyId }}
      columns={unmarkedClassColumns}
      getSummary={({ items, totalCount }) => ({
        label: (facultyId && items[0]?.facultyName) || 'All faculty',
        value: formatCount(totalCount, 'class', 'classes'),
        detail: 'Ended without attendance',
      })}
      getKey={formatSlotKey}
      renderItem={(row) => <ReportClassRow row={row} />}
      empty={allMarkedState}
    />
  );
}
