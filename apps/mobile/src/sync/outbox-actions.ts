// Retry and Discard, for the rows under "Needs attention".
import {
  deleteOutboxRows,
  requeueOutboxRows,
  updateOutboxRows,
  type OutboxRow,
} from '@/db/outbox';

import { purgeRemovedJobs } from './pull';
import { listDependentRows } from './push';
import type { SyncEngine } from './sync-engine';

const DISCARDED_PHOTO_REFUSAL = {
  code: 'job_sheet_outdated',
  message:
    'A photo on the job sheet was discarded. Check it and sign off again.',
  details: {},
};

/** Sends every failed or refused row of `queueKey` again, in its original order. */
export function retryQueue(engine: SyncEngine, queueKey: string): void {
  engine.commitWrite(() => {
    requeueOutboxRows(engine.context.database, ['failed', 'refused'], queueKey);
  });
  void engine.forceSync();
}

export function discardRows(engine: SyncEngine, rows: OutboxRow[]): void {
  const { database } = engine.context;
  // A failed photo stays on screen, so a sign-off that waits behind it has shown it.
  const outdatedRows = rows
    .filter((row) => row.state === 'failed')
    .flatMap((row) => listDependentRows(database, row));
  engine.commitWrite(() => {
    updateOutboxRows(database, outdatedRows, {
      state: 'refused',
      refusal: DISCARDED_PHOTO_REFUSAL,
    });
    deleteOutboxRows(database, rows);
  });
  for (const { mutation } of rows) {
    if ('filePath' in mutation)
      engine.context.files.deleteFile(mutation.filePath);
  }
  purgeRemovedJobs(engine.context);
}
