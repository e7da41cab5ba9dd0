import type { ApiClient } from '@/api/client';
import { getErrorMessage, isRefusal } from '@/api/errors';
import {
  assignJobs,
  closeJobs,
  updateJob,
  type BulkJobResponse,
} from '@/api/generated';
import { formatTime, getTimestamp } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { MAX_BULK_JOBS } from '@/domain/limits';

import { DEFAULT_JOB_TIME } from './job-values';

export type BulkChange =
  | { action: 'close' }
  | { action: 'assign'; assigneeUid: string }
  | { action: 'reschedule'; date: string; timeZone: string };

/** Each job's error message by its id, or null if the change succeeded. */
export type BulkResults = Record<string, string | null>;

type BulkJob = Pick<JobSummary, 'id' | 'scheduledAt'>;

/**
 * Applies `change` to any number of jobs. Throws if the first request fails. If a later
 * one fails, its error becomes the result of every job that has none yet.
 */
export async function sendBulkChange(
  client: ApiClient,
  jobs: BulkJob[],
  change: BulkChange,
): Promise<BulkResults> {
  const results: BulkResults = {};
  try {
    if (change.action === 'reschedule') {
      for (const job of jobs)
        results[job.id] = await rescheduleJob(client, job, change);
    } else {
      for (let offset = 0; offset < jobs.length; offset += MAX_BULK_JOBS) {
        const jobIds = jobs
          .slice(offset, offset + MAX_BULK_JOBS)
          .map((job) => job.id);
        const response = await sendBatch(client, jobIds, change);
        for (const { jobId, error } of response.results)
          results[jobId] = error?.message ?? null;
      }
    }
  } catch (error) {
    if (Object.keys(results).length === 0) throw error;
    for (const { id } of jobs)
      if (!(id in results)) results[id] = getErrorMessage(error);
  }
  return results;
}

function sendBatch(
  client: ApiClient,
  jobIds: string[],
  change: Exclude<BulkChange, { action: 'reschedule' }>,
): Promise<BulkJobResponse> {
  return change.action === 'assign'
    ? assignJobs({ client, body: { jobIds, assigneeUid: change.assigneeUid } })
    : closeJobs({ client, body: { jobIds } });
}

/** Keeps the job's time of day. Returns the server's reason if it refuses. */
async function rescheduleJob(
  client: ApiClient,
  job: BulkJob,
  { date, timeZone }: { date: string; timeZone: string },
): Promise<string | null> {
  const time = job.scheduledAt
    ? formatTime(job.scheduledAt, timeZone)
    : DEFAULT_JOB_TIME;
  try {
    await updateJob({
      client,
      path: { id: job.id },
      body: { scheduledAt: getTimestamp(date, time, timeZone) },
    });
    return null;
  } catch (error) {
    if (isRefusal(error)) return getErrorMessage(error);
    throw error;
  }
}
