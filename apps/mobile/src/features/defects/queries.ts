import {
  createRepairJob,
  getDefect,
  listDefects,
  resolveDefect,
  type DefectDetailResponse,
  type DefectListItem,
  type DefectResponse,
  type JobResponse,
  type ListDefectsData,
} from '@/api/generated';
import type { QueryState } from '@/components/query-content';
import { findRecord } from '@/db/records';
import { defects } from '@/db/schema';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

export type DefectQuery = NonNullable<ListDefectsData['query']>;

export function useDefects(
  query: DefectQuery,
): PagedQueryResult<Page<DefectListItem>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['defects', query],
    fetchPage: (cursor) => listDefects({ client, query: { ...query, cursor } }),
  });
}

export function useDefectDetail(id: string): QueryState<DefectDetailResponse> {
  const { client } = useSession();
  return useServerQuery(['defect', id], () =>
    getDefect({ client, path: { id } }),
  );
}

/** Returns the phone's copy of a defect, which exists only while the defect is open. */
export function usePulledDefect(id: string): DefectResponse | null {
  const { database } = useSession();
  return useLocalQuery({
    key: ['defect', id],
    topics: ['registry'],
    read: () => findRecord(database, defects, id),
  });
}

export function useResolveDefect(
  id: string,
): ServerMutation<DefectDetailResponse, { note: string }> {
  return useServerMutation({
    send: (client, body) => resolveDefect({ client, path: { id }, body }),
    getSuccessMessage: () => 'Defect resolved',
  });
}

/** A retry is safe, because the server returns the defect's unclosed repair job. */
export function useCreateRepairJob(
  defectId: string,
): ServerMutation<JobResponse> {
  return useServerMutation({
    send: (client) =>
      createRepairJob({ client, path: { id: defectId }, body: {} }),
    getSuccessMessage: (job) => `Repair job ${job.jobNumber} created`,
  });
}
