import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  TRANSFER_TIMEOUT_MS,
  type ApiClient,
} from '@/api/client';
import type { ApiError } from '@/api/errors';
import { migrateDatabase, type Database } from '@/db/database';
import { listOutboxRows } from '@/db/outbox';
import { hasSheetDrafts } from '@/db/sheet-drafts';
import { invalidateLocalQueries } from '@/hooks/use-local-query';
import { invalidateServerQueries } from '@/hooks/use-server-query';
import type { AppServices } from '@/services/types';
import { getUserDirectory } from '@/sync/file-paths';
import { SyncEngine } from '@/sync/sync-engine';
import { startSyncTriggers } from '@/sync/triggers';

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

function getDatabaseName(userId: string): string {
  return `sheave-${userId}.db`;
}

export async function openSession(
  services: AppServices,
  credential: Credential,
  onSessionError: (error: ApiError) => void,
): Promise<Session> {
  const { token, userId } = credential;
  const { database, close } = await services.databases.openDatabase(
    getDatabaseName(userId),
  );
  await migrateDatabase(database);

  const abortController = new AbortController();
  const clientOptions = {
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    token,
    signal: abortController.signal,
    onSessionError,
  };
  const client = createApiClient({
    ...clientOptions,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  const transferClient = createApiClient({
    ...clientOptions,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const queryClient = createQueryClient(database);

  const engine = new SyncEngine({
    ...services,
    userId,
    database,
    client,
    transferClient,
    onChange: (topic) => invalidateLocalQueries(queryClient, topic),
  });
  const stopTriggers = startSyncTriggers({
    services,
    engine,
    token,
    onServerChange: () => invalidateServerQueries(queryClient),
  });

  async function closeSession(): Promise<{ hasUnsentWork: boolean }> {
    stopTriggers();
    abortController.abort();
    await engine.stopSync();
    queryClient.clear();
    const hasUnsentWork =
      listOutboxRows(database).length > 0 || hasSheetDrafts(database);
    await close();
    return { hasUnsentWork };
  }

  return {
    ...credential,
    database,
    client,
    transferClient,
    engine,
    queryClient,
    closeSession,
  };
}

export async function deleteLocalData(
  services: AppServices,
  userId: string,
): Promise<void> {
  await services.databases.deleteDatabase(getDatabaseName(userId));
  services.files.deleteDirectory(getUserDirectory(userId));
}
