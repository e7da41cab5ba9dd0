import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from '@/api/client';
import type { ApiError } from '@/api/errors';
import type { Database } from '@/db/database';
import { invalidateLocalQueries } from '@/hooks/use-local-query';
import { invalidateServerQueries } from '@/hooks/use-server-query';
import type { AppServices } from '@/services/types';
import type { SyncEngine } from '@/sync/sync-engine';
import { startSyncTriggers } from '@/sync/triggers';
import { openUserData } from '@/sync/user-data';

import { createQueryClient } from './query-client';

export const credentialSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
});

export type Credential = z.infer<typeof credentialSchema>;

/** One signed-in user's database, API clients, sync loop and query cache. */
export interface Session extends Credential {
  database: Database;
  client: ApiClient;
  /** Has the longer timeout that uploads need. */
  transferClient: ApiClient;
  engine: SyncEngine;
  queryClient: QueryClient;
  /** Stops all activity and closes the database. Resolves with whether work is unsent. */
  closeSession: () => Promise<{ hasUnsentWork: boolean }>;
}

export async function openSession(
  services: AppServices,
  credential: Credential,
  onSessionError: (error: ApiError) => void,
): Promise<Session> {
  const { token, userId } = credential;
  const { engine, closeUserData } = await openUserData(services, {
    userId,
    token,
    onSessionError,
    onChange: invalidateLocalQueries,
  });
  const { database, client, transferClient } = engine.context;
  const queryClient = createQueryClient(database);
  const stopTriggers = startSyncTriggers({
    services,
    engine,
    token,
    onServerChange: () => invalidateServerQueries(queryClient),
  });

  return {
    ...credential,
    database,
    client,
    transferClient,
    engine,
    queryClient,
    async closeSession() {
      stopTriggers();
      const result = await closeUserData();
      queryClient.clear();
      return result;
    },
  };
}
