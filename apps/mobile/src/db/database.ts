import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/services/types';

import migrations from '../../drizzle/migrations';

export type { Database };

/** `work` is jobs, drafts, tickets and the outbox. `registry` is every other pulled record. */
export type ChangeTopic = 'work' | 'registry';

export async function migrateDatabase(database: Database): Promise<void> {
  // The migrator uses only the dialect and the session, which every driver has.
  await migrate(database as Parameters<typeof migrate>[0], migrations);
}

/**
 * Runs `write` atomically. Its return type rejects an async function, which Drizzle
 * would commit before it finished.
 */
export function runTransaction(
  database: Database,
  write: () => undefined,
): void {
  database.transaction(write);
}

const statementCaches = new WeakMap<Database, Map<string, unknown>>();

/**
 * Returns the statement that `name` identifies, preparing it on first use. Otherwise
 * each query builds its SQL and a native statement, which only garbage collection frees.
 * `buildQuery` must take its values through `sql.placeholder`.
 */
export function prepareOnce<Statement>(
  database: Database,
  name: string,
  buildQuery: () => { prepare: () => Statement },
): Statement {
  const statements =
    statementCaches.get(database) ?? new Map<string, unknown>();
  statementCaches.set(database, statements);
  if (!statements.has(name)) statements.set(name, buildQuery().prepare());
  // Each name belongs to one query, so the stored statement has that query's type.
  return statements.get(name) as Statement;
}
