import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';

import { ChipRow, IconChip } from '@/components/controls/Chip';
import { DateRangeChips } from '@/components/controls/DateRangeChips';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';

import { changeReportFilter, type ReportFilter } from './useReportFilter';

type Props = {
  filter: ReportFilter;
  /** Further chips, shown after the department. */
  children?: ReactNode;
  /** True while one of `children` holds a value that is not part of `filter`. */
  hasOtherFilter?: boolean;
};

/** A section is in one department, so changing the department clears it. */
export function DepartmentChips({ filter, children }: Pick<Props, 'filter' | 'children'>) {
  return (
    <ChipRow>
      <DepartmentFilter
        value={filter.departmentId}
        onChange={(departmentId) => changeReportFilter({ departmentId, sectionId: undefined })}
      />
      {children}
    </ChipRow>
  );
}

/** One row for the period. The other filters open in a second row, which starts open when one of them applies. */
export function ReportFilters({ filter, children, hasOtherFilter = false }: Props) {
  const isFiltered = hasOtherFilter || !!filter.departmentId || !!filter.sectionId;
  const [isExpanded, setIsExpanded] = useState(isFiltered);
  return (
    <>
      <DateRangeChips
        value={filter}
        onChange={changeReportFilter}
        leading={
          <IconChip
            icon={SlidersHorizontal}
            label="Filters"
            isSelected={isFiltered}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && <DepartmentChips filter={filter}>{children}</DepartmentChips>}
    </>
  );
}
