import { readSheetDraft } from '@/db/sheet-drafts';
import { buildDisplayedOutcome } from '@/domain/sheet-outcome';
import { findLiftState } from '@/features/defects/repository';
import { findJobDetail } from '@/features/jobs/repository';
import { saveSheetDraft } from '@/sync/job-actions';
import type { SyncEngine } from '@/sync/sync-engine';

/** Returns the outcome that Job sheet review would show. */
export function readOutcome(
  { context: { database } }: SyncEngine,
  jobId: string,
) {
  const detail = findJobDetail(database, jobId);
  return buildDisplayedOutcome(
    detail,
    findLiftState(database, detail.job.liftId),
    readSheetDraft(database, jobId),
  );
}

/** Returns the sheet that Job sheet review would show, with 55 minutes of labour. */
export function readSheet(engine: SyncEngine, jobId: string) {
  const { job, entries } = findJobDetail(engine.context.database, jobId);
  return {
    jobId,
    sheetId: job.sheetId,
    entries,
    technicianNotes: '',
    labourMinutes: 55,
    outcome: readOutcome(engine, jobId),
  };
}

export function saveServiceAnswer(
  engine: SyncEngine,
  jobId: string,
  leftInService: boolean,
) {
  const knownHazards = readOutcome(engine, jobId).hazards;
  saveSheetDraft(engine, jobId, {
    serviceAnswer: { leftInService, knownHazards },
  });
}
