import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { jobs, sheetDrafts } from './schema';

/** A null field has not been edited, and takes its default. */
export type SheetDraft = Omit<typeof sheetDrafts.$inferSelect, 'jobId'>;

export function readSheetDraft(database: Database, jobId: string): SheetDraft {
  const [draft] = database
    .select()
    .from(sheetDrafts)
    .where(eq(sheetDrafts.jobId, jobId))
    .all();
  return (
    draft ?? { technicianNotes: null, labourMinutes: null, contactId: null }
  );
}

export function writeSheetDraft(
  database: Database,
  jobId: string,
  values: Partial<SheetDraft>,
): void {
  database
    .insert(sheetDrafts)
    .values({ jobId, ...values })
    .onConflictDoUpdate({ target: sheetDrafts.jobId, set: values })
    .run();
}

export function deleteSheetDraft(database: Database, jobId: string): void {
  database.delete(sheetDrafts).where(eq(sheetDrafts.jobId, jobId)).run();
}

/** Whether a job on the phone has a draft. */
export function hasSheetDrafts(database: Database): boolean {
  const rows = database
    .select({ jobId: sheetDrafts.jobId })
    .from(sheetDrafts)
    .innerJoin(jobs, eq(jobs.id, sheetDrafts.jobId))
    .limit(1)
    .all();
  return rows.length > 0;
}
