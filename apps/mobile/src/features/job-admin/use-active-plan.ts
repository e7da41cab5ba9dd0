import type { PlanResponse } from '@/api/generated';
import type { JobSummary } from '@/domain/job-view';
import { useLiftDetail } from '@/features/lifts/queries';

/** Returns the job's plan, unless it has none or the plan is inactive. */
export function useActivePlan({
  liftId,
  planId,
}: JobSummary): PlanResponse | undefined {
  return useLiftDetail(liftId)?.plans.find(
    (plan) => plan.id === planId && plan.active,
  );
}
