// Opens and deletes the database and the files that the phone keeps for each user.
import {
  createApiClient,
  REQUEST_TIMEOUT_MS,
  TRANSFER_TIMEOUT_MS,
} from '@/api/client';
import type { ApiError } from '@/api/errors';
import { migrateDatabase, type ChangeTopic } from '@/db/database';
import { listOutboxRows } from '@/db/outbox';
import { hasSheetDrafts } from '@/db/sheet-drafts';
import type { AppServices } from '@/services/types';

import { getUserDirectory } from './file-paths';
import { purgeScreenshotFiles } from './screenshot-files';
import { SyncEngine } from './sync-engine';

interface UserDataOptions {
  userId: string;
  token: string;
  onChange: (topic: ChangeTopic) => void;
  onSessionError: (error: ApiError) => void;
}

export interface UserData {
  engine: SyncEngine;
  /** Aborts every request, stops the engine and closes the database. */
  closeUserData: () => Promise<{ hasUnsentWork: boolean }>;
}

function getDatabaseName(userId: string): string {
  return `sheave-${userId}.db`;
}

export async function openUserData(
  services: AppServices,
  { userId, token, onChange, onSessionError }: UserDataOptions,
): Promise<UserData> {
  const { database, close } = await services.databases.openDatabase(
    getDatabaseName(userId),
  );
  await migrateDatabase(database);

  const abortController = new AbortController();
  const { apiUrl, fetch } = services;
  const clientOptions = {
    apiUrl,
    fetch,
    token,
    signal: abortController.signal,
    onSessionError,
  };
  const engine = new SyncEngine({
    ...services,
    userId,
    database,
    client: createApiClient({
      ...clientOptions,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
    transferClient: createApiClient({
      ...clientOptions,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    }),
    onChange,
  });
  purgeScreenshotFiles(engine.context);

  return {
    engine,
    async closeUserData() {
      abortController.abort();
      await engine.stopSync();
      const hasUnsentWork =
        listOutboxRows(database).length > 0 || hasSheetDrafts(database);
      await close();
      return { hasUnsentWork };
    },
  };
}

export async function deleteUserData(
  services: AppServices,
  userId: string,
): Promise<void> {
  await services.databases.deleteDatabase(getDatabaseName(userId));
  services.files.deleteDirectory(getUserDirectory(userId));
}
