import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ChipRow } from '@/components/controls/Chip';
import { FilterChip } from '@/components/controls/FilterChip';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { NavigationHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { useFormat } from '@/core/format/useFormat';
import { useSearchText } from '@/core/forms/useSearchText';
import { useCan } from '@/core/session/MeContext';

import { DepartmentFilter } from './DepartmentFilter';
import { SectionRow } from './SectionRow';
import { yearOptions } from './sectionForm';
import { useSectionList } from './useSectionList';

export function SectionsScreen() {
  const params = useLocalSearchParams<{ departmentId?: string }>();
  const canEdit = useCan('createSection');
  const { formatCount } = useFormat();
  const search = useSearchText();
  const [departmentId, setDepartmentId] = useState(params.departmentId);
  const [year, setYear] = useState<number>();
  const sections = useSectionList();
  // Only a search on the server waits for a pause in typing.
  const filter = { departmentId, year, q: sections.isPaged ? search.query : search.text };
  const matches = useSectionList(filter);
  const hasSections = sections.items.length > 0;
  // The line stays while a search loads, so that the search field does not move.
  const countText = matches.data ? formatCount(matches.data.totalCount, 'section') : '…';
  const addAction = {
    label: 'Add section',
    icon: Plus,
    onPress: () => router.push({ pathname: '/sections/new', params: departmentId ? { departmentId } : {} }),
  };

  function clearFilters() {
    search.setText('');
    setDepartmentId(undefined);
    setYear(undefined);
  }

  return (
    <Screen
      header={<NavigationHeader title="Sections" subtitle={hasSections ? countText : undefined} />}
      toolbar={
        (hasSections || !sections.data) && (
          <>
            <SearchField placeholder="Course or section" value={search.text} onChange={search.setText} />
            <ChipRow>
              <DepartmentFilter value={departmentId} onChange={setDepartmentId} />
              <FilterChip label="Year" allLabel="All years" options={yearOptions} value={year} onChange={setYear} />
            </ChipRow>
          </>
        )
      }
      footer={canEdit && hasSections && <Button {...addAction} />}
    >
      <PagedList
        // A new search on the server starts at the top of its results.
        key={sections.isPaged ? JSON.stringify(filter) : undefined}
        resource={matches}
        subject="sections"
        getKey={(section) => section.id}
        renderItem={(section) => <SectionRow section={section} />}
        empty={
          hasSections ? (
            <NoResults criteria={search.text ? 'both' : 'filters'} onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={Layers}
              title="No sections yet"
              message="A section is one class, such as B.Sc Physics 1 A, with its students, faculty and timetable."
              action={canEdit ? addAction : undefined}
            />
          )
        }
      />
    </Screen>
  );
}
