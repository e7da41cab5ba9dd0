import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';

import { prepareOnce, type Database } from './database';
import { jobs, sheetDrafts } from './schema';

/** A null field has not been edited, and takes its default. */
export type SheetDraft = Omit<typeof sheetDrafts.$inferSelect, 'jobId'>;

const NO_EDITS: Omit<SheetDraft, 'contactId'> = {
  technicianNotes: null,
  labourMinutes: null,
  fixedDefects: null,
  serviceAnswer: null,
};

// Null if the draft holds nothing but a contact.
const firstEdit = sql`coalesce(
  ${sheetDrafts.technicianNotes}, ${sheetDrafts.labourMinutes},
  ${sheetDrafts.fixedDefects}, ${sheetDrafts.serviceAnswer}
)`;

export function readSheetDraft(database: Database, jobId: string): SheetDraft {
  const [draft] = prepareOnce(database, 'readSheetDraft', () =>
    database
      .select()
      .from(sheetDrafts)
      .where(eq(sheetDrafts.jobId, sql.placeholder('jobId'))),
  ).all({ jobId });
  return draft ?? { ...NO_EDITS, contactId: null };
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

/** Clears what a submission carries, and keeps the chosen contact. */
export function clearSheetEdits(database: Database, jobId: string): void {
  writeSheetDraft(database, jobId, NO_EDITS);
}

/** A draft with edits stays, since its job may be assigned back. */
export function deleteUneditedDrafts(
  database: Database,
  jobIds: string[],
): void {
  database
    .delete(sheetDrafts)
    .where(and(inArray(sheetDrafts.jobId, jobIds), isNull(firstEdit)))
    .run();
}

export function deleteSheetDraft(database: Database, jobId: string): void {
  database.delete(sheetDrafts).where(eq(sheetDrafts.jobId, jobId)).run();
}

/** Whether a job on the phone has a draft with more than a chosen contact. */
export function hasSheetDrafts(database: Database): boolean {
  const rows = database
    .select({ jobId: sheetDrafts.jobId })
    .from(sheetDrafts)
    .innerJoin(jobs, eq(jobs.id, sheetDrafts.jobId))
    .where(isNotNull(firstEdit))
    .limit(1)
    .all();
  return rows.length > 0;
}
