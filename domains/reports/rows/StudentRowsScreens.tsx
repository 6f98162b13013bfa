import { router, useLocalSearchParams } from 'expo-router';

import { ReportListScreen } from '../ReportListScreen';
import { reportStudentColumns } from '../csvColumns';
import { useReportFilter } from '../useReportFilter';
import { Avatar } from '@/components/base/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import type { ReportStudent } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

const studentListProps = {
  columns: reportStudentColumns,
  getKey: (row: ReportStudent) => row.studentId,
  renderItem: (row: ReportStudent) => (
    <ListRow
      title={row.name}
      subtitle={joinDetails(row.sectionLabel, formatDate(row.admissionDate))}
      leading={<Avatar name={row.name} />}
      onPress={() => router.push(`/students/${row.studentId}`)}
    />
  ),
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
