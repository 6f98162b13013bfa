import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import type { Refreshable } from '@/components/layout/useRefreshControl';
import { useToday } from '@/core/session/clock';

import { ExportButton } from './ExportButton';
import { ReportFilters } from './ReportFilters';
import { describeComparedRanges } from './comparison';
import type { CsvSource } from './csvSources';
import type { ReportFilter } from './useReportFilter';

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
      toolbar={<ReportFilters filter={filter} />}
      refreshes={refreshes}
    >
      {children}
    </ScrollScreen>
  );
}
