import type { Database } from '@/db/database';
import {
  deleteOutboxRows,
  enqueueMutation,
  listOutboxRows,
  listOutboxRowsOfType,
  type OutboxRowOfType,
} from '@/db/outbox';
import { writeSheetDraft } from '@/db/sheet-drafts';
import { insertUnpulledSheet } from '@/db/unpulled-sheets';
import type { ChecklistEntry } from '@/domain/checklist';
import { isSignOff } from '@/domain/mutations';
import { getDisplayedResult } from '@/domain/sheet-changes';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';
import { getOutcomeFields } from '@/domain/submitted-outcome';

import { getSignaturePath } from './file-paths';
import type { SyncEngine } from './sync-engine';

/** A job sheet exactly as the screen showed it. */
export interface DisplayedSheet {
  jobId: string;
  /** Null until the sheet has been submitted. */
  sheetId: string | null;
  entries: ChecklistEntry[];
  technicianNotes: string;
  labourMinutes: number;
  outcome: DisplayedOutcome;
}

export interface Signer {
  id: string;
  name: string;
}

/** Submits `sheet` if necessary and signs it, in one transaction. */
export async function signSheet(
  engine: SyncEngine,
  sheet: DisplayedSheet,
  signer: Signer,
  base64Png: string,
): Promise<void> {
  const { database, files, userId, createId } = engine.context;
  const id = createId();
  const filePath = getSignaturePath(userId, sheet.jobId, id);
  await files.writeBase64File(base64Png, filePath);

  engine.commitWrite(() => {
    deleteRefusedSignOff(database, sheet.jobId);
    const sheetId = sheet.sheetId ?? createId();
    if (!sheet.sheetId) enqueueSubmission(engine, sheet, sheetId);
    const signature = {
      id,
      sheetId,
      contactId: signer.id,
      signerName: signer.name,
      signedAt: engine.getTimestamp(),
    };
    enqueueMutation(database, sheet.jobId, {
      type: 'signJob',
      signature,
      filePath,
    });
  });
}

/** Submits `sheet` if necessary, which locks its job. Returns the sheet's id. */
export function submitSheet(engine: SyncEngine, sheet: DisplayedSheet): string {
  const { database, createId } = engine.context;
  if (sheet.sheetId) return sheet.sheetId;
  // A second tap can arrive before the screen shows the first one's submission.
  const queuedRow = findQueuedSubmission(database, sheet.jobId);
  if (queuedRow) return queuedRow.mutation.submission.sheetId;

  const sheetId = createId();
  engine.commitWrite(() => {
    deleteRefusedSignOff(database, sheet.jobId);
    enqueueSubmission(engine, sheet, sheetId);
  });
  return sheetId;
}

export function findQueuedSubmission(
  database: Database,
  jobId: string,
): OutboxRowOfType<'submitJob'> | undefined {
  return listOutboxRowsOfType(database, 'submitJob').find(
    (row) => row.queueKey === jobId && row.state === 'pending',
  );
}

function enqueueSubmission(
  engine: SyncEngine,
  sheet: DisplayedSheet,
  sheetId: string,
): void {
  const submission = {
    sheetId,
    submittedAt: engine.getTimestamp(),
    labourMinutes: sheet.labourMinutes,
    technicianNotes: sheet.technicianNotes,
    results: sheet.entries.map(getDisplayedResult),
    ...getOutcomeFields(sheet.outcome),
  };
  const { database } = engine.context;
  enqueueMutation(database, sheet.jobId, { type: 'submitJob', submission });
  insertUnpulledSheet(database, {
    sheetId,
    jobId: sheet.jobId,
    wasInService: sheet.outcome.wasInService,
  });
  // If the sheet is refused hours later, its labour must not have kept running.
  writeSheetDraft(database, sheet.jobId, {
    labourMinutes: sheet.labourMinutes,
  });
}

function deleteRefusedSignOff(database: Database, jobId: string): void {
  const refusedRows = listOutboxRows(database, jobId).filter(
    (row) => row.state === 'refused' && isSignOff(row.mutation),
  );
  deleteOutboxRows(database, refusedRows);
}
