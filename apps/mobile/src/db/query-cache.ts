import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { queryCache } from './schema';

export function createQueryCacheStorage(database: Database): AsyncStorage {
  return {
    getItem: (key) =>
      database.select().from(queryCache).where(eq(queryCache.key, key)).all()[0]
        ?.value,
    setItem(key, value) {
      try {
        database
          .insert(queryCache)
          .values({ key, value })
          .onConflictDoUpdate({ target: queryCache.key, set: { value } })
          .run();
      } catch {
        // On a full disk the response stays in memory, and the server still has it.
      }
    },
    removeItem(key) {
      database.delete(queryCache).where(eq(queryCache.key, key)).run();
    },
  };
}
