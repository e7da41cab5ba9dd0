import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryPlaceholder, StaleDataBanner } from '../query-content';
import { RowSkeleton } from '../ui';
import { GroupedList, type GroupedListProps } from './grouped-list';

interface InfiniteQueryListProps<Item> extends Omit<
  GroupedListProps<Item>,
  'footer' | 'onEndReached'
> {
  query: UseInfiniteQueryResult;
}

/** Adds the paging, loading and error states of `query` to a list of `groups`. */
export function InfiniteQueryList<Item>({
  query,
  header,
  emptyState,
  ...listProps
}: InfiniteQueryListProps<Item>): ReactNode {
  const { data, error, refetch } = query;
  // `groups` may hold the phone's own rows before any page has loaded.
  const shownData =
    data ?? listProps.groups.find(({ items }) => items.length > 0);

  return (
    <GroupedList
      onRefresh={refetch}
      {...listProps}
      header={
        (header || error) && (
          <>
            {header}
            <StaleDataBanner query={{ data: shownData, error, refetch }} />
          </>
        )
      }
      footer={query.isFetchingNextPage && <RowSkeleton rowCount={2} />}
      emptyState={data ? emptyState : <QueryPlaceholder query={query} />}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}
