import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import type { Database } from '@/db/database';
import { createQueryCacheStorage } from '@/db/query-cache';
import { LOCAL_KEY } from '@/hooks/use-local-query';
import { PERSISTED_KEY, SERVER_KEY } from '@/hooks/use-server-query';

// Increase this when the shape of a persisted response changes.
const PERSISTED_CACHE_VERSION = '1';

type Persister = ReturnType<typeof experimental_createQueryPersister>;

function createPersister(database: Database): Persister {
  return experimental_createQueryPersister({
    storage: createQueryCacheStorage(database),
    maxAge: Infinity,
    buster: PERSISTED_CACHE_VERSION,
    refetchOnRestore: 'always',
  });
}

export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The network state is only a hint, so it never pauses a query.
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount === 0 && !isRefusal(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([SERVER_KEY, PERSISTED_KEY], {
    persister: createPersister(database).persisterFn,
  });
  // useLocalQuery compares a result with the one on screen by itself.
  queryClient.setQueryDefaults([LOCAL_KEY], { structuralSharing: false });
  return queryClient;
}

/**
 * Loads a query's persisted response as stale data. Call this before a prefetch, which
 * would otherwise resolve with that response and not wait for its own request.
 */
export async function restoreQuery(
  queryClient: QueryClient,
  database: Database,
  queryKey: QueryKey,
): Promise<void> {
  if (queryClient.getQueryState(queryKey)) return;
  const data = await createPersister(database).retrieveQuery(hashKey(queryKey));
  queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
}
