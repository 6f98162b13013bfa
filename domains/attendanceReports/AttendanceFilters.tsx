import { DateRangeChips } from '@/components/controls/DateRangeChips';
import { DepartmentChips } from '@/domains/reports/ReportScreen';
import { changeReportFilter, type ReportFilter } from '@/domains/reports/useReportFilter';
import { SectionFilter } from '@/domains/sections/SectionFilter';

export function AttendanceFilters({ filter }: { filter: ReportFilter }) {
  return (
    <>
      <DateRangeChips value={filter} onChange={changeReportFilter} />
      <DepartmentChips filter={filter}>
        <SectionFilter
          departmentId={filter.departmentId}
          value={filter.sectionId}
          onChange={(sectionId) => changeReportFilter({ sectionId })}
        />
      </DepartmentChips>
    </>
  );
}
