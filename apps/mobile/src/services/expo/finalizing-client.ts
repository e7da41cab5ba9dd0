import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Returns a client for Drizzle that finalizes each statement after it has run.
 * Drizzle prepares a statement per query and never finalizes it, and expo-sqlite
 * frees its native memory only when the database closes.
 * See https://github.com/drizzle-team/drizzle-orm/issues/4519.
 */
export function createFinalizingClient(
  connection: SQLiteDatabase,
): SQLiteDatabase {
  function runStatement(
    source: string,
    execute: (statement: SQLiteStatement) => BufferedResult,
  ): BufferedResult {
    const statement = connection.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    prepareSync: (source: string) => ({
      executeSync: (params: SQLiteBindParams) =>
        runStatement(source, (statement) => statement.executeSync(params)),
      executeForRawResultSync: (params: SQLiteBindParams) =>
        runStatement(source, (statement) =>
          statement.executeForRawResultSync(params),
        ),
    }),
  };
  // Drizzle's driver calls only these functions.
  return client as SQLiteDatabase;
}
