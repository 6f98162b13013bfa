import { router } from 'expo-router';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Search from 'lucide-react-native/icons/search';

import { Avatar } from '@/components/base/Avatar';
import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/controls/SearchField';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useSearchText } from '@/core/forms/useSearchText';

import { type ResultGroup, useSearchResults } from './useSearchResults';

export function SearchScreen() {
  const { text, setText, query } = useSearchText();
  const groups = useSearchResults(query);
  const subjects = groups.map((group) => group.title.toLowerCase());
  const scope = `${subjects.slice(0, -1).join(', ')} and ${subjects.at(-1)}`;
  return (
    <ScrollScreen
      header={<NavigationHeader title="Search" />}
      toolbar={<SearchField autoFocus placeholder="Name, number or title" value={text} onChange={setText} />}
    >
      {query ? (
        <SearchResults groups={groups} />
      ) : (
        <EmptyState icon={Search} title="Find anyone, fast" message={`One search covers ${scope}.`} />
      )}
    </ScrollScreen>
  );
}

function SearchResults({ groups }: { groups: ResultGroup[] }) {
  const failedGroups = groups.filter(({ resource }) => resource.error);
  const matchedGroups = groups.filter(({ results }) => results.length > 0);
  const isLoading = groups.some(({ resource }) => !resource.data && !resource.error);
  return (
    <>
      {matchedGroups.map((group) => (
        <ResultList key={group.title} group={group} />
      ))}
      {failedGroups[0] && (
        <ErrorState
          title="Couldn’t finish the search"
          error={failedGroups[0].resource.error}
          onRetry={() => failedGroups.forEach(({ resource }) => resource.refresh())}
        />
      )}
      {matchedGroups.length + failedGroups.length === 0 &&
        (isLoading ? <ListSkeleton rowCount={4} /> : <NoResults criteria="search" />)}
    </>
  );
}

function ResultList({ group: { title, results, resource, isPeople } }: { group: ResultGroup }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {results.map(({ name, detail, route }) => (
          <ListRow
            key={route}
            title={name}
            subtitle={detail}
            leading={isPeople ? <Avatar name={name} /> : <IconTile icon={CircleCheckBig} />}
            onPress={() => router.push(route)}
          />
        ))}
      </ListGroup>
      {resource.hasMore && (
        <Button
          compact
          variant="tinted"
          label={`More ${title.toLowerCase()}`}
          isBusy={resource.isLoadingMore}
          onPress={resource.loadMore}
        />
      )}
    </>
  );
}
