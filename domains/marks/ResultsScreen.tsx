import { router, useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { BarsPlaceholder, RingPlaceholder } from '@/components/charts/placeholders';
import { ChipRow } from '@/components/controls/Chip';
import { FilterChip } from '@/components/controls/FilterChip';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ResourceView } from '@/components/feedback/ResourceView';
import { LoadingRegion } from '@/components/feedback/Skeleton';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { fetchAllItems } from '@/core/api/fetchAllItems';
import type { ExamLabel, GetResultsReportArgs } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useMe } from '@/core/session/MeContext';
import { useAppDispatch } from '@/core/store/hooks';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';
import { SectionFilter } from '@/domains/sections/SectionFilter';

import { ResultsView } from './ResultsView';
import { listResultRows } from './resultRows';

function formatExam({ term, exam }: ExamLabel) {
  return `${exam}, ${term}`;
}

const skeleton = (
  <LoadingRegion>
    <RingPlaceholder />
    <BarsPlaceholder />
  </LoadingRegion>
);

export function ResultsScreen() {
  const currentYear = useMe().institution.academicYear;
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ departmentId?: string }>();
  const [filters, setFilters] = useState<GetResultsReportArgs>({ departmentId: params.departmentId });
  const { academicYear, term, exam, departmentId, sectionId } = filters;
  const report = usePagedResource('getResultsReport', filters);
  const earlierYears =
    useResource('listMarkLabels', {}).data?.academicYears.filter((year) => year !== currentYear) ?? [];
  const exams = useResource('listMarkLabels', { academicYear }).data?.exams ?? [];
  const examName = term && exam && formatExam({ term, exam });
  const isFiltered = !!(examName || departmentId || sectionId);
  const enterMarks = () => router.push({ pathname: '/marks/entry', params: sectionId ? { sectionId } : {} });
  const csvExport = useCsvExport(async () => {
    // The loaded pages can be exported offline.
    const isComplete = report.items.length === report.data?.sectionCount;
    const sections = isComplete ? report.items : await dispatch(fetchAllItems('getResultsReport', filters));
    return { name: 'results', rows: listResultRows(sections, academicYear ?? currentYear, examName ?? 'All exams') };
  });

  function selectExam(name: string | undefined) {
    const selected = exams.find((candidate) => formatExam(candidate) === name);
    setFilters({ ...filters, term: selected?.term, exam: selected?.exam });
  }

  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title="Results"
          subtitle={academicYear ?? currentYear}
          actions={
            <>
              <IconButton icon={NotebookPen} label="Enter marks" onPress={enterMarks} />
              <IconButton
                icon={Share}
                label="Export CSV"
                disabled={!report.data?.items.length}
                isBusy={csvExport.isBusy}
                onPress={() => csvExport.run()}
              />
            </>
          }
        />
      }
      toolbar={
        <ChipRow>
          {earlierYears.length > 0 && (
            <FilterChip
              label="Year"
              allLabel="This year"
              options={earlierYears.map((year) => ({ value: year, label: year }))}
              value={academicYear}
              onChange={(year) => setFilters({ academicYear: year, departmentId, sectionId })}
            />
          )}
          <FilterChip
            label="Exam"
            allLabel="All exams"
            options={exams.map(formatExam).map((name) => ({ value: name, label: name }))}
            value={examName}
            onChange={selectExam}
          />
          <DepartmentFilter
            value={departmentId}
            onChange={(id) => setFilters({ ...filters, departmentId: id, sectionId: undefined })}
          />
          <SectionFilter
            departmentId={departmentId}
            value={sectionId}
            onChange={(id) => setFilters({ ...filters, sectionId: id })}
          />
        </ChipRow>
      }
      refreshes={report}
    >
      <ResourceView resource={report} subject="results" skeleton={skeleton}>
        {(data) =>
          data.items.length > 0 ? (
            <ResultsView report={data} sections={report} />
          ) : (
            <EmptyState
              icon={NotebookText}
              title="No data for this period"
              message={
                isFiltered ? 'No marks match these filters.' : `No marks have been entered for ${data.academicYear}.`
              }
              action={
                isFiltered
                  ? { label: 'Clear filters', onPress: () => setFilters({ academicYear }) }
                  : { label: 'Enter marks', onPress: enterMarks }
              }
            />
          )
        }
      </ResourceView>
    </ScrollScreen>
  );
}
