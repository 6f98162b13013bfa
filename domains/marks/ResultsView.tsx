import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { BarChart } from '@/components/charts/BarChart';
import { HorizontalBars } from '@/components/charts/HorizontalBars';
import { RingSummary } from '@/components/meters/RingSummary';
import { Sheet } from '@/components/overlays/Sheet';
import type { ResultsReport, ResultSummary, SectionResult } from '@/core/api/generated/endpoints';
import type { PagedResource } from '@/core/api/usePagedResource';
import { formatPercentage, joinDetails, pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

import { LOW_PERCENTAGE, selectMarkColor } from './markRules';
import { bandLabels } from './resultRows';

function createBar(label: string, { percentage }: ResultSummary) {
  return {
    key: label,
    label,
    value: percentage ?? 0,
    valueText: formatPercentage(percentage),
    color: selectMarkColor(percentage),
  };
}

function describeLowMarks({ bandCounts: [lowCount] }: ResultSummary) {
  return lowCount ? `${pluralize(lowCount, 'mark')} under ${LOW_PERCENTAGE}%` : undefined;
}

function ResultCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function SubjectBars({ section }: { section: SectionResult }) {
  const bars = section.subjects.map(({ subject, summary }) => ({
    ...createBar(subject, summary),
    detail: joinDetails(
      `${formatPercentage(summary.lowestPercentage)} to ${formatPercentage(summary.highestPercentage)}`,
      describeLowMarks(summary),
    ),
  }));
  return <HorizontalBars maximum={100} bars={bars} />;
}

type Props = { report: ResultsReport; sections: PagedResource<SectionResult> };

export function ResultsView({ report: { summary, sectionCount, weakestSubjects }, sections }: Props) {
  const { formatNumber } = useFormat();
  const [openSection, setOpenSection] = useState<SectionResult>();
  const onlySection = sectionCount === 1 ? sections.items[0] : undefined;
  const [lowCount] = summary.bandCounts;
  return (
    <>
      <Card>
        <RingSummary
          percentage={summary.percentage}
          label={formatPercentage(summary.percentage)}
          color={selectMarkColor(summary.percentage)}
        >
          {!!lowCount && (
            <Badge tone="warning" icon={TriangleAlert} label={`${formatNumber(lowCount)} under ${LOW_PERCENTAGE}%`} />
          )}
          <AppText variant="bodyStrong">Average result</AppText>
          <AppText variant="caption" color="muted">
            {`From ${formatNumber(summary.markCount)} ${summary.markCount === 1 ? 'mark' : 'marks'} in ${onlySection?.sectionLabel ?? `${formatNumber(sectionCount)}\u00A0sections`}`}
          </AppText>
        </RingSummary>
      </Card>
      {onlySection ? (
        <ResultCard title="By subject">
          <SubjectBars section={onlySection} />
        </ResultCard>
      ) : (
        <>
          <ResultCard title="By section, lowest first">
            <HorizontalBars
              maximum={100}
              paging={{
                totalCount: sectionCount,
                isLoading: sections.isFetching,
                hasFailed: sections.error !== undefined,
                // A cached first page has no query to continue, so it is refetched first.
                loadMore: sections.hasMore ? sections.loadMore : sections.refresh,
              }}
              bars={sections.items.map((section) => ({
                ...createBar(section.sectionLabel, section.summary),
                onPress: () => setOpenSection(section),
              }))}
            />
          </ResultCard>
          <ResultCard title="Weakest subjects">
            <HorizontalBars
              maximum={100}
              bars={weakestSubjects.map(({ section, result }) => ({
                ...createBar(result.subject, result.summary),
                key: `${section.sectionId} ${result.subject}`,
                detail: joinDetails(section.sectionLabel, describeLowMarks(result.summary)),
                onPress: () => setOpenSection(section),
              }))}
            />
          </ResultCard>
        </>
      )}
      <ResultCard title="Marks by percentage scored">
        <BarChart
          title="Marks by percentage scored"
          formatValue={formatNumber}
          points={bandLabels.map((label, index) => ({ key: label, label, value: summary.bandCounts[index] ?? 0 }))}
        />
      </ResultCard>
      {openSection && (
        <Sheet title={openSection.sectionLabel} onClose={() => setOpenSection(undefined)}>
          <SubjectBars section={openSection} />
        </Sheet>
      )}
    </>
  );
}
