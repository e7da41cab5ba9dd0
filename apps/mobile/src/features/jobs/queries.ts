import { getJob } from '@/api/generated';
import type { QueryState } from '@/components/query-content';
import { buildJobDetail, type JobDetail } from '@/domain/job-detail';
import { buildJobView, type JobSummary } from '@/domain/job-view';
import { useSession } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useServerQuery } from '@/hooks/use-server-query';

import {
  findJobDetail,
  getSite,
  listAssignedJobs,
  type Site,
} from './repository';

export function useAssignedJobs(): JobSummary[] {
  const { database } = useSession();
  return useLocalQuery({
    key: ['jobs'],
    topics: ['work'],
    read: () => listAssignedJobs(database),
  });
}

export function useLocalJobDetail(jobId: string): JobDetail | null {
  const { database } = useSession();
  return useLocalQuery({
    key: ['job', jobId],
    topics: ['work'],
    read: () => findJobDetail(database, jobId),
  });
}

/** Reads a job from the phone or, if it is closed or somebody else's, from the server. */
export function useJobDetail(jobId: string): QueryState<JobDetail> {
  const { client, engine } = useSession();
  const localDetail = useLocalJobDetail(jobId);
  const serverQuery = useServerQuery(
    ['job', jobId],
    async () => {
      const { template, ...job } = await getJob({
        client,
        path: { id: jobId },
      });
      return buildJobDetail(buildJobView(job, []), template, false);
    },
    { isEnabled: localDetail === null },
  );
  return localDetail
    ? { data: localDetail, error: null, refetch: () => engine.forceSync() }
    : serverQuery;
}

export function useSite(buildingId: string): Site {
  const { database } = useSession();
  return useLocalQuery({
    key: ['site', buildingId],
    topics: ['registry', 'work'],
    read: () => getSite(database, buildingId),
  });
}
