import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';

import type { JobResponse } from '@/api/generated';
import { buildJobView, type JobView } from '@/domain/job-view';
import type { ItemResult } from '@/domain/mutations';

import { prepareOnce, type Database } from './database';
import { listItemOutboxRows, listQueuedMutations } from './outbox';
import { jobs, outbox } from './schema';

interface LocalJob {
  job: JobView;
  isRemoved: boolean;
}

function findJobRow(
  database: Database,
  jobId: string,
): typeof jobs.$inferSelect | undefined {
  return prepareOnce(database, 'findJobRow', () =>
    database
      .select()
      .from(jobs)
      .where(eq(jobs.id, sql.placeholder('jobId'))),
  ).all({ jobId })[0];
}

export function findLocalJob(
  database: Database,
  jobId: string,
): LocalJob | null {
  const row = findJobRow(database, jobId);
  if (!row) return null;
  return {
    job: buildJobView(row.data, listQueuedMutations(database, jobId)),
    isRemoved: row.isRemoved,
  };
}

/** Returns one result of `findLocalJob`, without reading the rest of the queue. */
export function findLocalResult(
  database: Database,
  jobId: string,
  itemId: string,
): ItemResult | undefined {
  const row = findJobRow(database, jobId);
  const queue = listItemOutboxRows(database, jobId, itemId);
  return row && buildJobView(row.data, queue).resultsByItemId[itemId];
}

/** Changes the stored server copy of a job, if the phone still has one. */
export function updateStoredJob(
  database: Database,
  jobId: string,
  update: (job: JobResponse) => JobResponse,
): void {
  const row = findJobRow(database, jobId);
  if (!row) return;
  database
    .update(jobs)
    .set({ data: update(row.data) })
    .where(eq(jobs.id, jobId))
    .run();
}

export function markJobsRemoved(database: Database, jobIds: string[]): void {
  database
    .update(jobs)
    .set({ isRemoved: true })
    .where(inArray(jobs.id, jobIds))
    .run();
}

/** Deletes the removed jobs that have no outbox rows, and returns their ids. */
export function deleteRemovedJobs(database: Database): string[] {
  const queueKeys = database.select({ queueKey: outbox.queueKey }).from(outbox);
  return database
    .delete(jobs)
    .where(and(eq(jobs.isRemoved, true), notInArray(jobs.id, queueKeys)))
    .returning({ id: jobs.id })
    .all()
    .map((row) => row.id);
}
