import { notInArray } from 'drizzle-orm';

import type { Database } from './database';
import { listOutboxRowsOfType } from './outbox';
import { unpulledSheets } from './schema';

export function insertUnpulledSheet(
  database: Database,
  sheet: typeof unpulledSheets.$inferInsert,
): void {
  database.insert(unpulledSheets).values(sheet).run();
}

/** After a pull, deletes the sheets that have left the outbox. Returns their count. */
export function deletePulledSheets(database: Database): number {
  const queuedIds = listOutboxRowsOfType(database, 'submitJob').map(
    (row) => row.mutation.submission.sheetId,
  );
  return database
    .delete(unpulledSheets)
    .where(notInArray(unpulledSheets.sheetId, queuedIds))
    .returning()
    .all().length;
}
