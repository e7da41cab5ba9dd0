import { invalidateServerQueries } from '@/hooks/use-server-query';

import { useSession } from './context';

/** Returns a function that refetches the server queries and syncs the phone's data. */
export function useRefresh(): () => Promise<void> {
  const { engine, queryClient } = useSession();
  return () => {
    invalidateServerQueries(queryClient);
    return engine.forceSync();
  };
}
