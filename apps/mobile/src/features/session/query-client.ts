import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import type { Database } from '@/db/database';
import { createQueryCacheStorage } from '@/db/query-cache';
import { LOCAL_KEY } from '@/hooks/use-local-query';
import { PERSISTED_KEY, SERVER_KEY } from '@/hooks/use-server-query';

// Increase this when the shape of a persisted response changes.
const PERSISTED_CACHE_VERSION = '1';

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
  const { persisterFn } = experimental_createQueryPersister({
    storage: createQueryCacheStorage(database),
    maxAge: Infinity,
    buster: PERSISTED_CACHE_VERSION,
    // A prefetch has no observer, so its restored data would never count as stale.
    refetchOnRestore: 'always',
  });
  queryClient.setQueryDefaults([SERVER_KEY, PERSISTED_KEY], {
    persister: persisterFn,
  });
  // useLocalQuery compares a result with the one on screen by itself.
  queryClient.setQueryDefaults([LOCAL_KEY], { structuralSharing: false });
  return queryClient;
}
