import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Page } from '@/hooks/use-server-query';

import { QueryPlaceholder, StaleDataBanner } from '../query-content';
import { RowSkeleton } from '../ui';
import {
  GroupedList,
  type GroupedListProps,
  type ListGroup,
} from './grouped-list';

interface PagedListProps<Item> extends Pick<
  GroupedListProps<Item>,
  'getItemKey' | 'renderItem' | 'header' | 'emptyState' | 'scrollResetKey'
> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  groupItems?: (items: Item[]) => ListGroup<Item>[];
}

/** A list of a server query's pages, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  groupItems,
  header,
  emptyState,
  getItemKey,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  // A write between two page requests can put one item on both pages.
  const pagedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = [
    ...new Map(pagedItems.map((item) => [getItemKey(item), item])).values(),
  ];
  return (
    <GroupedList
      {...listProps}
      groups={groupItems ? groupItems(items) : [{ key: 'items', items }]}
      getItemKey={getItemKey}
      header={
        (header || query.isError) && (
          <>
            {header}
            <StaleDataBanner query={query} />
          </>
        )
      }
      footer={query.isFetchingNextPage && <RowSkeleton rowCount={2} />}
      emptyState={query.data ? emptyState : <QueryPlaceholder query={query} />}
      onRefresh={query.refetch}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}
