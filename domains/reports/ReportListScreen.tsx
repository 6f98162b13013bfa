import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { PageSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import type { ArgsOf, ItemOf, PagedQueryName, ResultOf } from '@/core/api/operations';
import { usePagedResource } from '@/core/api/usePagedResource';
import type { Columns } from '@/core/csv/buildRows';

import { ExportButton } from './ExportButton';
import { NoReportRows } from './NoReportRows';
import { createListSource } from './csvSources';
import { type ReportFilter, useFilterDescription } from './useReportFilter';

/** What all of a list's rows add up to. */
type Summary = { label: string; value: string; detail?: string };

type Props<Name extends PagedQueryName> = {
  title: string;
  filter: ReportFilter;
  operation: Name;
  args: ArgsOf<Name>;
  columns: Columns<ItemOf<Name>>;
  getKey: (item: ItemOf<Name>) => string;
  renderItem: (item: ItemOf<Name>) => ReactElement;
  getSummary: (firstPage: ResultOf<Name>) => Summary;
  toolbar?: ReactNode;
  empty?: ReactNode;
};

function SummaryCard({ label, value, detail }: Summary) {
  return (
    <Card variant="hero" style={{ gap: 0 }}>
      <AppText variant="captionStrong" color="onPrimaryMuted">
        {label}
      </AppText>
      <AppText variant="largeTitle" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      {!!detail && (
        <AppText variant="caption" color="onPrimaryMuted">
          {detail}
        </AppText>
      )}
    </Card>
  );
}

/** The rows behind a figure: their total, the paged list, and an export of all pages. */
export function ReportListScreen<Name extends PagedQueryName>(props: Props<Name>) {
  const {
    title,
    filter,
    operation,
    args,
    columns,
    getKey,
    renderItem,
    getSummary,
    toolbar,
    empty = <NoReportRows filter={filter} />,
  } = props;
  const resource = usePagedResource(operation, args);
  return (
    <Screen
      header={
        <NavigationHeader
          title={title}
          subtitle={useFilterDescription(filter)}
          actions={<ExportButton range={filter} sources={[createListSource(title, operation, args, columns)]} />}
        />
      }
      toolbar={toolbar}
    >
      <PagedList
        resource={resource}
        subject="this report"
        skeleton={<PageSkeleton />}
        header={resource.data && resource.items.length > 0 ? <SummaryCard {...getSummary(resource.data)} /> : undefined}
        getKey={getKey}
        renderItem={renderItem}
        empty={empty}
      />
    </Screen>
  );
}
