import { ReportFilters } from '@/domains/reports/ReportFilters';
import { changeReportFilter, type ReportFilter } from '@/domains/reports/useReportFilter';
import { SectionFilter } from '@/domains/sections/SectionFilter';

export function AttendanceFilters({ filter }: { filter: ReportFilter }) {
  return (
    <ReportFilters filter={filter}>
      <SectionFilter
        departmentId={filter.departmentId}
        value={filter.sectionId}
        onChange={(sectionId) => changeReportFilter({ sectionId })}
      />
    </ReportFilters>
  );
}
