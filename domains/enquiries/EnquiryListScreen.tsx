import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LargeHeader } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import type { EnquiryCounts } from '@/core/api/generated/endpoints';
import { combineRefresh } from '@/core/api/resource';
import { usePagedResource } from '@/core/api/usePagedResource';
import { useResource } from '@/core/api/useResource';
import { pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useSearchText } from '@/core/forms/useSearchText';
import { useToday } from '@/core/session/clock';

import { EnquiryRow } from './EnquiryRow';
import { buildFilterArgs, type EnquiryFilter, enquiryFilters } from './enquiryRules';
import { enquiryStatusLabels } from './wording';

const filterLabels: Record<EnquiryFilter, string> = { all: 'All', due: 'Due', ...enquiryStatusLabels };

function openNewEnquiry() {
  router.push('/enquiries/new');
}

export function EnquiryListScreen({ filter }: { filter: EnquiryFilter }) {
  const today = useToday();
  const search = useSearchText();
  const enquiries = usePagedResource('listEnquiries', { q: search.query, ...buildFilterArgs(filter) });
  const counts = useResource('getEnquiryCounts', undefined);
  const isUnfiltered = filter === 'all' && search.text === '';
  const hasNoEnquiries = counts.data ? counts.data.total === 0 : isUnfiltered && enquiries.data?.items.length === 0;

  function clearFilters() {
    search.setText('');
    router.setParams({ filter: 'all' });
  }

  function renderEmptyState() {
    if (hasNoEnquiries) {
      return (
        <EmptyState
          icon={MessagesSquare}
          title="No enquiries yet"
          message="Record everyone who asks about a course, and Rostra reminds you when to follow up."
          action={{ label: 'Add enquiry', icon: Plus, onPress: openNewEnquiry }}
        />
      );
    }
    if (search.query) return <NoResults criteria={filter === 'all' ? 'search' : 'both'} onClear={clearFilters} />;
    if (filter !== 'due') return <NoResults criteria="filters" onClear={clearFilters} />;
    return (
      <EmptyState
        icon={CircleCheck}
        title="All caught up"
        message="No follow-up is due today."
        action={{ label: 'Show all enquiries', onPress: clearFilters }}
      />
    );
  }

  return (
    <Screen
      header={
        <LargeHeader
          title="Enquiries"
          subtitle={counts.data?.due ? `${pluralize(counts.data.due, 'follow-up')} due` : 'Admissions'}
          actions={!hasNoEnquiries && <IconButton icon={Plus} label="Add enquiry" onPress={openNewEnquiry} />}
        />
      }
      toolbar={
        !hasNoEnquiries && (
          <>
            <SearchField placeholder="Name or phone" value={search.text} onChange={search.setText} />
            <FilterChips selected={filter} counts={counts.data} />
          </>
        )
      }
    >
      <PagedList
        resource={combineRefresh(enquiries, counts)}
        subject="enquiries"
        getKey={(enquiry) => enquiry.id}
        renderItem={(enquiry) => <EnquiryRow enquiry={enquiry} today={today} />}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}

function FilterChips({ selected, counts }: { selected: EnquiryFilter; counts: EnquiryCounts | undefined }) {
  const { formatNumber } = useFormat();
  return (
    <ChipRow>
      {enquiryFilters.map((filter) => {
        const count = counts?.[filter === 'all' ? 'total' : filter];
        return (
          <Chip
            key={filter}
            label={count === undefined ? filterLabels[filter] : `${filterLabels[filter]} ${formatNumber(count)}`}
            isSelected={filter === selected}
            onPress={() => router.setParams({ filter })}
          />
        );
      })}
    </ChipRow>
  );
}
