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
