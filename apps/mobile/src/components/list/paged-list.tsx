import type { ReactNode } from 'react';

import type { Page, PagedQueryResult } from '@/hooks/use-server-query';

import type { GroupedListProps, ListGroup } from './grouped-list';
import { InfiniteQueryList } from './infinite-query-list';

interface PagedListProps<Item> extends Omit<
  GroupedListProps<Item>,
  'groups' | 'footer' | 'onEndReached'
> {
  query: PagedQueryResult<Page<Item>>;
  groupItems?: (items: Item[]) => ListGroup<Item>[];
}

/** A list of a server query's pages, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  groupItems,
  getItemKey,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  // A write between two page requests can put one item on both pages.
  const pagedItems = query.data?.pages.flatMap((page) => page.items) ?? [];
  const items = [
    ...new Map(pagedItems.map((item) => [getItemKey(item), item])).values(),
  ];
  return (
    <InfiniteQueryList
      {...listProps}
      query={query}
      groups={groupItems ? groupItems(items) : [{ key: 'items', items }]}
      getItemKey={getItemKey}
    />
  );
}
