import {
  createPlan,
  deletePlan,
  getPlan,
  listPlans,
  updatePlan,
  type DeletionResponse,
  type PlanCreate,
  type PlanSummary,
  type PlanUpdate,
} from '@/api/generated';
import type { QueryState } from '@/components/query-content';
import { formatDate } from '@/domain/dates';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import {
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

export function usePlans(query: {
  search: string;
  active?: boolean;
}): PagedQueryResult<Page<PlanSummary>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['plans', query],
    fetchPage: (cursor) => listPlans({ client, query: { ...query, cursor } }),
  });
}

export function usePlan(id: string): QueryState<PlanSummary> {
  const { client } = useSession();
  return useServerQuery(['plan', id], () => getPlan({ client, path: { id } }));
}

export function useCreatePlan(): ServerMutation<
  PlanSummary,
  { body: PlanCreate; isRetry: boolean }
> {
  return useServerMutation({
    send: async (client, { body, isRetry }) => {
      const plan = await createPlan({ client, body });
      if (!isRetry) return plan;
      // If an earlier attempt was stored, the server ignored the edits made since.
      const { templateId, assigneeUid, jobType, intervalDays, startDate } =
        body;
      return updatePlan({
        client,
        path: { id: plan.id },
        body: { templateId, assigneeUid, jobType, intervalDays, startDate },
      });
    },
    getSuccessMessage: (plan) =>
      `Plan created. Its first job is on ${formatDate(plan.dueDate)}.`,
  });
}

export function useUpdatePlan(
  id: string,
): ServerMutation<PlanSummary, PlanUpdate> {
  return useServerMutation({
    send: (client, body) => updatePlan({ client, path: { id }, body }),
    getSuccessMessage: () => 'Plan saved',
  });
}

export function useSetPlanActive(
  id: string,
): ServerMutation<PlanSummary, boolean> {
  return useServerMutation({
    send: (client, active) =>
      updatePlan({ client, path: { id }, body: { active } }),
    getSuccessMessage: (plan) =>
      plan.active ? 'Plan reactivated' : 'Plan deactivated',
    shouldToastError: true,
  });
}

export function useDeletePlan(id: string): ServerMutation<DeletionResponse> {
  return useServerMutation({
    send: (client) => deletePlan({ client, path: { id } }),
    getSuccessMessage: () => 'Plan deleted',
    shouldToastError: true,
  });
}
