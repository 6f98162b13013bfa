import Layers from 'lucide-react-native/icons/layers';
import { ActivityIndicator } from 'react-native';

import { filterOptions, type Option } from '@/components/controls/options';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { OfflineNotice } from '@/components/feedback/OfflineNotice';
import { ResourcePlaceholder } from '@/components/feedback/ResourceView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { api, type Section } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import { useSearchText } from '@/core/forms/useSearchText';
import { useAppDispatch } from '@/core/store/hooks';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { type SectionListResource, useSectionList } from './useSectionList';

function describeDepartmentAndSize({ departmentName, studentCount }: Section) {
  return joinDetails(departmentName, pluralize(studentCount, 'student'));
}

function NoSections({ sections }: { sections: SectionListResource }) {
  return (
    <>
      <OfflineNotice resource={sections} />
      <EmptyState
        compact
        icon={Layers}
        title="No sections to choose"
        message="Admin and Management add sections under More, then Sections."
      />
    </>
  );
}

/** Shows the state of the pages that have not loaded, so that a partial list never looks complete. */
function UnloadedSections({ sections }: { sections: SectionListResource }) {
  const colors = useColors();
  if (!sections.data)
    return <ResourcePlaceholder resource={sections} subject="sections" skeleton={<ListSkeleton rowCount={3} />} />;
  if (sections.items.length >= sections.data.totalCount) return null;
  if (sections.isFetching) return <ActivityIndicator color={colors.primary} style={{ padding: spacing.card }} />;
  const onPress = sections.hasMore ? sections.loadMore : sections.refresh;
  return sections.error ? (
    <Notice tone="warning" message="Couldn’t load more sections." action={{ label: 'Try again', onPress }} />
  ) : (
    <Notice message="There are more sections." action={{ label: 'Show more', onPress }} />
  );
}

type Props = {
  title: string;
  selectedId: string;
  onSelect: (sectionId: string) => void;
  onClose: () => void;
  /** Offers only this department's sections. */
  departmentId?: string;
  excludedId?: string;
  /** Come first, and replace the sections whose ids are their values. */
  leadingOptions?: Option<string>[];
  /** Returns an option's second line. */
  describeSection?: (section: Section) => string;
};

/** Searches a one-page list on the phone. A longer list is searched on the server and loads on scroll. */
export function SectionPicker({
  selectedId,
  onSelect,
  departmentId,
  excludedId,
  leadingOptions = [],
  describeSection = describeDepartmentAndSize,
  ...sheetProps
}: Props) {
  const dispatch = useAppDispatch();
  const search = useSearchText();
  const unfilteredSections = useSectionList().items;
  const { isPaged } = useSectionList({ departmentId });
  const sections = useSectionList({ departmentId, q: isPaged ? search.query : undefined });
  const leadingMatches = isPaged ? filterOptions(leadingOptions, search.text) : leadingOptions;
  const sectionOptions = sections.items
    .filter(({ id }) => id !== excludedId && !leadingMatches.some(({ value }) => value === id))
    .map((section) => ({ value: section.id, label: section.label, detail: describeSection(section) }));

  function selectSection(id: string) {
    const section = sections.items.find((candidate) => candidate.id === id);
    // useSection then finds a search result without a request, also offline.
    if (section && !unfilteredSections.some((listed) => listed.id === id))
      void dispatch(api.util.upsertQueryData('getSection', { id }, section));
    onSelect(id);
  }

  return (
    <PickerSheet
      {...sheetProps}
      options={[...leadingMatches, ...sectionOptions]}
      selectedValues={[selectedId]}
      onSelect={selectSection}
      search={isPaged ? search : undefined}
      placeholder={sections.data && (isPaged ? <NoResults criteria="search" /> : <NoSections sections={sections} />)}
      listFooter={<UnloadedSections sections={sections} />}
      // A failure resizes the footer, which fires onEndReached again and would retry without end.
      onEndReached={sections.error ? undefined : sections.loadMore}
    />
  );
}
