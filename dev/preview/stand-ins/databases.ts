import { drizzle } from 'drizzle-orm/sql-js';
import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseService } from '@/services/types';

const PERSIST_DELAY_MS = 30;

/**
 * sql.js in memory, copied to IndexedDB after writes, so a reload acts as a restart.
 * Benchmarks skip those copies by setting `localStorage.database` to `memory`.
 */
export const databases: DatabaseService = {
  async openDatabase(name) {
    const { Database } = await initSqlJs();
    const connection = new Database(await get<Uint8Array>(name));
    const isPersistent = localStorage.getItem('database') !== 'memory';
    let timer: ReturnType<typeof setTimeout> | undefined;

    function persistDatabase(): Promise<void> {
      return set(name, connection.export());
    }

    function logQuery(query: string): void {
      if (!isPersistent || query.startsWith('select')) return;
      clearTimeout(timer);
      timer = setTimeout(persistDatabase, PERSIST_DELAY_MS);
    }

    async function close(): Promise<void> {
      clearTimeout(timer);
      await persistDatabase();
      connection.close();
    }

    return { database: drizzle(connection, { logger: { logQuery } }), close };
  },
  deleteDatabase: (name) => del(name),
};
