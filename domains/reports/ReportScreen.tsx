import type { ReactNode } from 'react';

import { ChipRow } from '@/components/controls/Chip';
import { DateRangeChips } from '@/components/controls/DateRangeChips';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import type { Refreshable } from '@/components/layout/useRefreshControl';
import { useToday } from '@/core/session/clock';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';

import { ExportButton } from './ExportButton';
import { describeComparedRanges } from './comparison';
import type { CsvSource } from './csvSources';
import { changeReportFilter, type ReportFilter } from './useReportFilter';

/** `children` are further chips. A section is in one department, so changing the department clears it. */
export function DepartmentChips({ filter, children }: { filter: ReportFilter; children?: ReactNode }) {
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

type Props = {
  title: string;
  filter: ReportFilter;
  csvSources: (CsvSource | undefined)[];
  refreshes: Refreshable;
  children: ReactNode;
};

/** The frame of a report made of cards: range, department and export. */
export function ReportScreen({ title, filter, csvSources, refreshes, children }: Props) {
  const today = useToday();
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={title}
          subtitle={describeComparedRanges(filter, today)}
          actions={<ExportButton range={filter} sources={csvSources} />}
        />
      }
      toolbar={
        <>
          <DateRangeChips value={filter} onChange={changeReportFilter} />
          <DepartmentChips filter={filter} />
        </>
      }
      refreshes={refreshes}
    >
      {children}
    </ScrollScreen>
  );
}
