import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** Queries whose key starts with this are invalidated when the server reports a change. */
export const SERVER_KEY = 'server';
/** Queries whose key continues with this are kept in SQLite, for use offline. */
export const PERSISTED_KEY = 'persisted';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

export interface PagedQuery<PageData> {
  key: QueryKey;
  fetchPage: (cursor: Cursor) => Promise<PageData>;
}

export type PagedQueryResult<PageData> = UseInfiniteQueryResult<
  InfiniteData<PageData>
>;

export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: () => Promise<Data>,
  { isEnabled = true } = {},
): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [SERVER_KEY, ...key],
    queryFn: fetchData,
    enabled: isEnabled && isFocused,
  });
}

export function getPagedQueryOptions<PageData extends Page<unknown>>({
  key,
  fetchPage,
}: PagedQuery<PageData>): UseInfiniteQueryOptions<
  PageData,
  Error,
  InfiniteData<PageData>,
  QueryKey,
  Cursor
> {
  return {
    queryKey: [SERVER_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function usePagedQuery<PageData extends Page<unknown>>(
  query: PagedQuery<PageData>,
): PagedQueryResult<PageData> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...getPagedQueryOptions(query),
    enabled: isFocused,
  });
}

export function invalidateServerQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [SERVER_KEY] });
}
