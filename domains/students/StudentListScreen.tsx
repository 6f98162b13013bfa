import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ChipRow } from '@/components/controls/Chip';
import { FilterChip } from '@/components/controls/FilterChip';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { listOptions } from '@/components/controls/options';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { fetchAllItems } from '@/core/api/fetchAllItems';
import type { ListStudentsArgs } from '@/core/api/generated/endpoints';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { useFormat } from '@/core/format/useFormat';
import { useSearchText } from '@/core/forms/useSearchText';
import { useCan } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { useAppDispatch } from '@/core/store/hooks';
import { DepartmentFilter } from '@/domains/sections/DepartmentFilter';
import { SectionFilter } from '@/domains/sections/SectionFilter';
import { yearOptions } from '@/domains/sections/sectionForm';

import { StudentRow } from './StudentRow';
import { buildStudentRows } from './exportRows';
import { useActiveCount } from './useActiveCount';
import { statusLabels } from './wording';

type Filters = Pick<ListStudentsArgs, 'departmentId' | 'year' | 'status'>;

const defaultFilters: Filters = { status: 'active' };

function openImport() {
  router.push('/students/import');
}

function setSection(sectionId: string | undefined) {
  router.setParams({ sectionId });
}

function NoStudents({ onIncludeFormer }: { onIncludeFormer: () => void }) {
  const canAdmit = useCan('admitStudent');
  const hasFormerStudents = !!useResource('listStudents', { limit: 1 }).data?.items.length;
  return (
    <EmptyState
      icon={GraduationCap}
      title={hasFormerStudents ? 'No active students' : 'No students yet'}
      message={
        canAdmit
          ? 'Admit a student, or bring in the list you already keep in a spreadsheet.'
          : 'Students appear here once the office admits them.'
      }
      action={
        canAdmit ? { label: 'New admission', icon: Plus, onPress: () => router.push('/students/new') } : undefined
      }
    >
      {canAdmit && <Button variant="link" icon={FileUp} label="Import a spreadsheet" onPress={openImport} />}
      {hasFormerStudents && <Button variant="link" label="Include former students" onPress={onIncludeFormer} />}
    </EmptyState>
  );
}

export function StudentListScreen() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { formatNumber } = useFormat();
  const canImport = useCan('importStudents');
  const canExport = useCan('exportStudents');
  const search = useSearchText();
  const [filters, setFilters] = useState(defaultFilters);
  // A section's screen links here. Its filter replaces those for department and year.
  const sectionId = useLocalSearchParams<{ sectionId?: string }>().sectionId || undefined;
  const args = {
    ...filters,
    ...(sectionId && { sectionId, departmentId: undefined, year: undefined }),
    q: search.query,
  };
  const students = usePagedResource('listStudents', args);
  const activeCount = useActiveCount(sectionId);
  const isFiltered =
    !!(args.q || args.departmentId || args.year || sectionId) || (args.status ?? 'active') !== 'active';

  const exportList = useCsvExport(async (onProgress) => ({
    name: `students-${today}`,
    rows: buildStudentRows(await dispatch(fetchAllItems('exportStudents', args, onProgress))),
  }));

  function includeFormerStudents() {
    setFilters({ ...filters, status: undefined });
  }

  function clearFilters() {
    search.setText('');
    setFilters(defaultFilters);
    setSection(undefined);
  }

  return (
    <Screen
      header={
        <LargeHeader
          title="Students"
          subtitle={activeCount === undefined ? undefined : `${formatNumber(activeCount)} active`}
          actions={
            <>
              {canImport && <IconButton icon={FileUp} label="Import students" onPress={openImport} />}
              {canExport && (
                <IconButton
                  icon={Share}
                  label="Export students"
                  disabled={students.items.length === 0}
                  isBusy={exportList.isBusy}
                  onPress={exportList.run}
                />
              )}
            </>
          }
        />
      }
      toolbar={
        <>
          <SearchField placeholder="Name, number or phone" value={search.text} onChange={search.setText} />
          <ChipRow>
            {sectionId ? (
              <SectionFilter value={sectionId} onChange={setSection} />
            ) : (
              <>
                <DepartmentFilter
                  value={filters.departmentId}
                  onChange={(departmentId) => setFilters({ ...filters, departmentId })}
                />
                <FilterChip
                  label="Year"
                  allLabel="All years"
                  options={yearOptions}
                  value={filters.year}
                  onChange={(year) => setFilters({ ...filters, year })}
                />
              </>
            )}
            <FilterChip
              label="Status"
              allLabel="Any status"
              options={listOptions(statusLabels)}
              value={filters.status}
              onChange={(status) => setFilters({ ...filters, status })}
            />
          </ChipRow>
        </>
      }
    >
      <PagedList
        // A new search starts at the top of its results.
        key={JSON.stringify(args)}
        resource={students}
        subject="students"
        getKey={(student) => student.id}
        renderItem={(student) => <StudentRow student={student} />}
        empty={
          isFiltered ? (
            <>
              <NoResults criteria={search.query ? 'both' : 'filters'} onClear={clearFilters} />
              {args.status === 'active' && (
                <Button variant="link" label="Include former students" onPress={includeFormerStudents} />
              )}
            </>
          ) : (
            <NoStudents onIncludeFormer={includeFormerStudents} />
          )
        }
      />
    </Screen>
  );
}
