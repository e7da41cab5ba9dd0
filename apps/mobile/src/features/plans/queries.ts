import {
  createPlan,
  createPlans,
  deletePlan,
  getPlan,
  listPlans,
  updatePlan,
  type BulkPlanResponse,
  type DeletionResponse,
  type LiftResponse,
  type PlanSummary,
  type PlanUpdate,
} from '@/api/generated';
import { reconcileCreation } from '@/api/retried-creation';
import type { QueryState } from '@/components/query-content';
import { formatDate } from '@/domain/dates';
import { useSession } from '@/features/session/context';
import type { Session } from '@/features/session/session';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import { useNewRecordId } from '@/hooks/use-new-record-id';
import {
  SERVER_KEY,
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

import { mergeBulkResponses, splitIntoBatches } from './bulk-batches';
import type { BulkPlanValues, PlanValues } from './plan-values';

const PLAN_KEY = 'plan';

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
  return useServerQuery([PLAN_KEY, id], () =>
    getPlan({ client, path: { id } }),
  );
}

export function useCreatePlan(): ServerMutation<PlanSummary, PlanValues> {
  const id = useNewRecordId();
  return useServerMutation({
    async send(client, values) {
      return reconcileCreation({
        record: await createPlan({ client, body: { id, ...values } }),
        values,
        recordLabel: 'This plan',
        // An update accepts the last three, but the plan's first job would keep its own.
        immutableFieldLabels: {
          liftId: 'lift',
          jobType: 'job type',
          templateId: 'checklist',
          assigneeUid: 'technician',
        },
        sendUpdate: (body) => updatePlan({ client, path: { id }, body }),
      });
    },
    getSuccessMessage: (plan) =>
      `Plan created. Its first job is on ${formatDate(plan.dueDate)}.`,
  });
}

/** A retry is safe, because the server skips the lifts of the batches that it stored. */
export function useCreatePlans(): ServerMutation<
  BulkPlanResponse,
  { lifts: LiftResponse[]; values: BulkPlanValues }
> {
  // A full batch can outlast the ordinary client's timeout.
  const { transferClient } = useSession();
  return useServerMutation({
    async send(_client, { lifts, values }) {
      const responses: BulkPlanResponse[] = [];
      for (const liftIds of splitIntoBatches(lifts)) {
        const body = { ...values, liftIds };
        responses.push(await createPlans({ client: transferClient, body }));
      }
      return mergeBulkResponses(responses);
    },
  });
}

/** Caches the result, so that an editor that opens before the refetch starts from it. */
async function sendPlanUpdate(
  { client, queryClient }: Session,
  id: string,
  body: PlanUpdate,
): Promise<PlanSummary> {
  const plan = await updatePlan({ client, path: { id }, body });
  queryClient.setQueryData([SERVER_KEY, PLAN_KEY, id], plan);
  return plan;
}

export function useUpdatePlan(
  id: string,
): ServerMutation<PlanSummary, PlanUpdate> {
  const session = useSession();
  return useServerMutation({
    send: (_client, body) => sendPlanUpdate(session, id, body),
    getSuccessMessage: () => 'Plan saved',
  });
}

export function useSetPlanActive(
  id: string,
): ServerMutation<PlanSummary, boolean> {
  const session = useSession();
  return useServerMutation({
    send: (_client, active) => sendPlanUpdate(session, id, { active }),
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
