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
import { usePagedResource } from '@/core/api/usePagedResource';
import { matchesQuery, pluralize } from '@/core/format/text';
import { useCan } from '@/core/session/MeContext';

import { DepartmentFilter } from './DepartmentFilter';
import { SectionRow } from './SectionRow';
import { yearOptions } from './sectionForm';

export function SectionsScreen() {
  const params = useLocalSearchParams<{ departmentId?: string }>();
  const canEdit = useCan('createSection');
  const sections = usePagedResource('listSections', undefined);
  const [query, setQuery] = useState('');
  const [departmentId, setDepartmentId] = useState(params.departmentId);
  const [year, setYear] = useState<number>();
  const hasSections = sections.items.length > 0;
  const matches = sections.items.filter(
    (section) =>
      matchesQuery(`${section.label} ${section.departmentName}`, query) &&
      (!departmentId || section.departmentId === departmentId) &&
      (!year || section.year === year),
  );
  const addAction = {
    label: 'Add section',
    icon: Plus,
    onPress: () => router.push({ pathname: '/sections/new', params: departmentId ? { departmentId } : {} }),
  };

  function clearFilters() {
    setQuery('');
    setDepartmentId(undefined);
    setYear(undefined);
  }

  return (
    <Screen
      header={
        <NavigationHeader title="Sections" subtitle={hasSections ? pluralize(matches.length, 'section') : undefined} />
      }
      toolbar={
        (hasSections || !sections.data) && (
          <>
            <SearchField placeholder="Course or section" value={query} onChange={setQuery} />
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
        resource={{ ...sections, items: matches }}
        subject="sections"
        getKey={(section) => section.id}
        renderItem={(section) => <SectionRow section={section} />}
        empty={
          hasSections ? (
            <NoResults criteria={query ? 'both' : 'filters'} onClear={clearFilters} />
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
