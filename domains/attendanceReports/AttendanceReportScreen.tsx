import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Table from 'lucide-react-native/icons/table';
import { z } from 'zod';

import { Row } from '@/components/base/Stack';
import { BarsPlaceholder } from '@/components/charts/placeholders';
import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { PagedList } from '@/components/lists/PagedList';
import type { AttendanceGroup, AttendanceReport, StudentAttendanceRow } from '@/core/api/generated/endpoints';
import { type PagedResource, usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';
import { BreakdownCard } from '@/domains/reports/BreakdownCard';
import { ExportButton } from '@/domains/reports/ExportButton';
import { NoReportRows } from '@/domains/reports/NoReportRows';
import { combineResources } from '@/domains/reports/combineResources';
import { createListSource, createLoadedSource } from '@/domains/reports/csvSources';
import {
  openReport,
  type ReportFilter,
  useFilterDescription,
  useReportFilter,
} from '@/domains/reports/useReportFilter';

import { AttendanceFilters } from './AttendanceFilters';
import { BarListRow, createAttendanceBar, StudentBarRow } from './AttendanceRows';
import { AttendanceTrendCard } from './AttendanceTrendCard';
import { createGroupColumns, dayColumns, studentAttendanceColumns } from './csvColumns';

const viewSchema = z.enum(['section', 'subject', 'students', 'belowTarget']).catch('belowTarget');

function listCsvSources(filter: ReportFilter, report: AttendanceReport | undefined) {
  const groupings = [
    ['section', 'Section'],
    ['subject', 'Subject'],
    ['department', 'Department'],
  ] as const;
  return [
    createListSource('Attendance by student', 'listAttendanceByStudent', filter, studentAttendanceColumns),
    createListSource(
      'Students below target',
      'listAttendanceByStudent',
      { ...filter, belowTarget: true },
      studentAttendanceColumns,
    ),
    ...groupings.map(([by, heading]) =>
      createListSource(`Attendance by ${by}`, 'listAttendanceGroups', { ...filter, by }, createGroupColumns(heading)),
    ),
    createLoadedSource('Attendance by day', report?.days, dayColumns),
  ];
}

function DepartmentCard({ filter, target }: { filter: ReportFilter; target: number }) {
  const departments = useResource('listAttendanceGroups', { ...filter, by: 'department' }).data?.items;
  if (!departments?.length) return null;
  const bars = departments.map((department) => ({
    ...createAttendanceBar(department, target),
    onPress: () => openReport('attendance', { ...filter, departmentId: department.key, view: 'section' }),
  }));
  return (
    <>
      <BreakdownCard title="By department" bars={bars} maximum={100} target={target} />
      <SectionHeader title="By section" />
    </>
  );
}

function RelatedReports({ filter }: { filter: ReportFilter }) {
  const openRegister = () => openReport('register', { sectionId: filter.sectionId, month: filter.to });
  return (
    <Row wrap gap="sm" align="stretch">
      <Button compact grow variant="tinted" icon={Table} label="Register" onPress={openRegister} />
      <Button
        compact
        grow
        variant="tinted"
        icon={ClockAlert}
        label="Not marked"
        onPress={() => openReport('unmarked', filter)}
      />
    </Row>
  );
}

const skeleton = (
  <LoadingRegion>
    <BarsPlaceholder />
  </LoadingRegion>
);

export function AttendanceReportScreen() {
  const { formatNumber } = useFormat();
  const target = useMe().institution.attendanceTarget;
  const filter = useReportFilter();
  const view = viewSchema.parse(useLocalSearchParams().view);
  const listsGroups = view === 'section' || view === 'subject';

  const report = useResource('getAttendanceReport', filter);
  const groups = usePagedResource(
    'listAttendanceGroups',
    { ...filter, by: listsGroups ? view : 'section' },
    { skip: !listsGroups },
  );
  const students = usePagedResource(
    'listAttendanceByStudent',
    { ...filter, belowTarget: view === 'belowTarget' },
    { skip: listsGroups },
  );
  const list: PagedResource<AttendanceGroup | StudentAttendanceRow> = listsGroups ? groups : students;
  const { refresh, error } = combineResources({ report, list });

  function renderGroup(group: AttendanceGroup) {
    const bar = {
      ...createAttendanceBar(group, target),
      detail: `${formatNumber(group.attendedCount)} attended of ${formatNumber(group.entryCount)} marked`,
      onPress: () =>
        view === 'section'
          ? openReport('attendance', { ...filter, sectionId: group.key, view: 'students' })
          : openReport('rows/classes', { ...filter, subject: group.key }),
    };
    return <BarListRow bar={bar} target={target} />;
  }

  const viewOptions = listOptions({
    section: 'Section',
    subject: 'Subject',
    students: 'Student',
    belowTarget: `Below ${target}%`,
  });
  const allOnTargetState = (
    <EmptyState
      compact
      icon={CircleCheck}
      title={`Nobody is below ${target}%`}
      message="Every student meets the target in this period."
    />
  );
  return (
    <Screen
      header={
        <NavigationHeader
          title="Attendance report"
          subtitle={useFilterDescription(filter)}
          actions={<ExportButton range={filter} sources={listCsvSources(filter, report.data)} />}
        />
      }
      toolbar={<AttendanceFilters filter={filter} />}
    >
      <PagedList
        resource={{ ...list, refresh, error }}
        subject="the attendance report"
        skeleton={skeleton}
        header={
          <>
            <AttendanceTrendCard resource={report} filter={filter} target={target} />
            <RelatedReports filter={filter} />
            <SegmentedControl
              options={viewOptions}
              value={view}
              onChange={(nextView) => router.setParams({ view: nextView })}
            />
            {view === 'section' && !filter.departmentId && !filter.sectionId && (
              <DepartmentCard filter={filter} target={target} />
            )}
          </>
        }
        getKey={(row) => ('studentId' in row ? row.studentId : row.key)}
        renderItem={(row) => ('studentId' in row ? <StudentBarRow row={row} target={target} /> : renderGroup(row))}
        empty={
          view === 'belowTarget' && report.data?.entryCount ? (
            allOnTargetState
          ) : (
            <NoReportRows compact filter={filter} />
          )
        }
      />
    </Screen>
  );
}
