import { drizzle } from 'drizzle-orm/expo-sqlite';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../types';
import { createFinalizingClient } from './finalizing-client';

export const databases: DatabaseService = {
  async openDatabase(name) {
    const connection = await openDatabaseAsync(name);
    // FULL makes each commit survive a flat battery, at one fsync in WAL mode.
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;',
    );
    return {
      database: drizzle(createFinalizingClient(connection)),
      close: () => connection.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
