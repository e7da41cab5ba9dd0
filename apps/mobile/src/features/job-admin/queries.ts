import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import {
  closeJob,
  createJob,
  deleteJob,
  listJobs,
  updateJob,
  type ClosedJobResponse,
  type DeletionResponse,
  type JobClosure,
  type JobCreate,
  type JobListItem,
  type JobResponse,
  type JobUpdate,
} from '@/api/generated';
import { reconcileCreation } from '@/api/retried-creation';
import { formatDate, getLocalDate } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { useCalendar } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import { useNewRecordId } from '@/hooks/use-new-record-id';
import {
  usePagedQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';
import { showErrorToast } from '@/store/toast';

import {
  sendBulkChange,
  type BulkChange,
  type BulkResults,
} from './bulk-requests';
import type { JobQuery } from './job-filters';

const MAX_PAGE_SIZE = 200;

export function useJobs(query: JobQuery): PagedQueryResult<Page<JobListItem>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['jobs', query],
    fetchPage: (cursor) => listJobs({ client, query: { ...query, cursor } }),
  });
}

/** Fetches every page of a job query on demand. */
export function useFetchAllJobs(): UseMutationResult<
  JobListItem[],
  Error,
  JobQuery
> {
  const { client } = useSession();
  return useMutation({
    async mutationFn(query: JobQuery) {
      const jobs: JobListItem[] = [];
      let cursor: string | undefined;
      do {
        const page = await listJobs({
          client,
          query: { ...query, cursor, limit: MAX_PAGE_SIZE },
        });
        jobs.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return jobs;
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}

export function useCreateJob(): ServerMutation<
  JobResponse,
  Omit<JobCreate, 'id'>
> {
  const id = useNewRecordId();
  return useServerMutation({
    async send(client, values) {
      const job = await createJob({ client, body: { id, ...values } });
      // The server omits the zero milliseconds that `values.scheduledAt` has.
      const scheduledAt =
        job.scheduledAt && new Date(job.scheduledAt).toISOString();
      return reconcileCreation({
        record: { ...job, scheduledAt },
        values,
        recordLabel: `Job ${job.jobNumber}`,
        immutableFieldLabels: {
          liftId: 'lift',
          type: 'job type',
          templateId: 'checklist',
        },
        sendUpdate: (body) => updateJob({ client, path: { id }, body }),
      });
    },
    getSuccessMessage: (job) => `Job ${job.jobNumber} created`,
  });
}

export function useUpdateJob(
  id: string,
): ServerMutation<JobResponse, JobUpdate> {
  return useServerMutation({
    send: (client, body) => updateJob({ client, path: { id }, body }),
    getSuccessMessage: (job) => `Job ${job.jobNumber} saved`,
  });
}

export function useDeleteJob({
  id,
  jobNumber,
}: JobSummary): ServerMutation<DeletionResponse> {
  return useServerMutation({
    send: (client) => deleteJob({ client, path: { id } }),
    getSuccessMessage: () => `Job ${jobNumber} deleted`,
    shouldToastError: true,
  });
}

export function useReplaceJob({
  id,
  jobNumber,
}: JobSummary): ServerMutation<DeletionResponse, string> {
  return useServerMutation({
    send: (client, replacementDate) =>
      deleteJob({ client, path: { id }, query: { replacementDate } }),
    getSuccessMessage: () => `Job ${jobNumber} replaced with a new job`,
  });
}

export function useCloseJob(
  id: string,
): ServerMutation<ClosedJobResponse, JobClosure> {
  const { timeZone } = useCalendar();
  return useServerMutation({
    send: (client, body) => closeJob({ client, path: { id }, body }),
    getSuccessMessage: ({ jobNumber, nextJob }) =>
      nextJob?.scheduledAt
        ? `Job ${jobNumber} closed. The next is due on ${formatDate(getLocalDate(nextJob.scheduledAt, timeZone))}.`
        : `Job ${jobNumber} closed`,
  });
}

export function useBulkChange(): ServerMutation<
  BulkResults,
  { jobs: JobSummary[]; change: BulkChange }
> {
  return useServerMutation({
    send: (client, { jobs, change }) => sendBulkChange(client, jobs, change),
  });
}
