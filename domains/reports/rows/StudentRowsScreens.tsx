import { router, useLocalSearchParams } from 'expo-router';

import { ReportListScreen } from '../ReportListScreen';
import { reportStudentColumns } from '../csvColumns';
import { useReportFilter } from '../useReportFilter';
import { Avatar } from '@/components/base/Avatar';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListRow } from '@/components/lists/ListRow';
import type { ReportStudent } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

function ReportStudentRow({ row }: { row: ReportStudent }) {
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(row.sectionLabel, formatDate(row.admissionDate))}
      leading={!isNarrow && <Avatar name={row.name} />}
      onPress={() => router.push(`/students/${row.studentId}`)}
    />
  );
}

const studentListProps = {
  columns: reportStudentColumns,
  getKey: (row: ReportStudent) => row.studentId,
  renderItem: (row: ReportStudent) => <ReportStudentRow row={row} />,
};

export function AdmissionRowsScreen() {
  const { formatCount } = useFormat();
  const filter = useReportFilter();
  const { course } = useLocalSearchParams<{ course?: string }>();
  return (
    <ReportListScreen
      {...studentListProps}
      title="Admissions"
      filter={filter}
      operation="listAdmissionReportRows"
      args={{ ...filter, course }}
      getSummary={({ totalCount }) => ({
        label: joinDetails('Admitted', course),
        value: formatCount(totalCount, 'student'),
      })}
    />
  );
}

export function EnrolmentRowsScreen() {
  const { formatCount } = useFormat();
  const filter = useReportFilter();
  const { year } = useLocalSearchParams<{ year?: string }>();
  return (
    <ReportListScreen
      {...studentListProps}
      title="Enrolment"
      filter={filter}
      operation="listEnrolmentReportRows"
      args={{ date: filter.to, departmentId: filter.departmentId, year: year ? Number(year) : undefined }}
      getSummary={({ totalCount }) => ({
        label: joinDetails('Enrolled', year && `Year ${year}`),
        value: formatCount(totalCount, 'student'),
      })}
    />
  );
}
