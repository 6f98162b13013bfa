import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Column } from '../base/Stack';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { ResourcePlaceholder } from '../feedback/ResourceView';
import { CardListSkeleton, ListSkeleton } from '../feedback/Skeleton';
import { useContentInsets } from '../layout/Screen';
import { useRefreshControl } from '../layout/useRefreshControl';
import type { PagedResource } from '@/core/api/usePagedResource';
import { spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

import { ListCell } from './ListCell';
import { ListGroupItem } from './ListGroup';

type Props<Item> = {
  resource: PagedResource<Item>;
  /** Completes "Couldn’t load …". */
  subject: string;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** An EmptyState, or NoResults while a search or filter applies. */
  empty: ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** `rows` share one card; `cards` are spaced apart and draw their own. */
  layout?: 'rows' | 'cards';
  /** For a list that loads with a summary above it. The default follows `layout`. */
  skeleton?: ReactNode;
};

/** A virtualized list with paging, pull to refresh and all of a resource's states. It fills a Screen. */
export function PagedList<Item>({
  resource,
  subject,
  getKey,
  renderItem,
  empty,
  header,
  layout = 'rows',
  skeleton = layout === 'cards' ? <CardListSkeleton /> : <ListSkeleton />,
}: Props<Item>) {
  const colors = useColors();
  const { items } = resource;
  const isOutdated = resource.error !== undefined && resource.data !== undefined;
  return (
    <FlashList
      data={items}
      CellRendererComponent={ListCell}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={{ paddingBottom: spacing.gap }}>{renderItem(item)}</View>
        ) : (
          <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </ListGroupItem>
        )
      }
      ListHeaderComponent={
        <Column style={(!!header || isOutdated) && { paddingBottom: spacing.gap }}>
          <OfflineNotice resource={resource} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <>
          {resource.data === undefined ? (
            <ResourcePlaceholder resource={resource} subject={subject} skeleton={skeleton} />
          ) : (
            empty
          )}
        </>
      }
      ListFooterComponent={
        resource.isLoadingMore ? <ActivityIndicator color={colors.primary} style={{ padding: spacing.card }} /> : null
      }
      onEndReached={resource.loadMore}
      onEndReachedThreshold={2}
      // Anchoring would hide a row that a save adds at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(resource)}
      contentContainerStyle={useContentInsets()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
