// Retry and Discard, for the rows under "Needs attention".
import {
  deleteOutboxRows,
  requeueOutboxRows,
  type OutboxRow,
} from '@/db/outbox';

import { purgeRemovedJobs } from './pull';
import type { SyncEngine } from './sync-engine';

/** Sends every failed or refused row of `queueKey` again, in its original order. */
export function retryQueue(engine: SyncEngine, queueKey: string): void {
  engine.commitWrite(() => {
    requeueOutboxRows(engine.context.database, ['failed', 'refused'], queueKey);
  });
  void engine.forceSync();
}

export function discardRows(engine: SyncEngine, rows: OutboxRow[]): void {
  engine.commitWrite(() => {
    deleteOutboxRows(engine.context.database, rows);
  });
  for (const { mutation } of rows) {
    if ('filePath' in mutation)
      engine.context.files.deleteFile(mutation.filePath);
  }
  purgeRemovedJobs(engine.context);
}
