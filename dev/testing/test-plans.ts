import * as api from '@/api/generated';

import type { TestVisit } from './test-firm';

export interface PlannedVisit extends TestVisit {
  plan: api.PlanSummary;
}

/** Replaces the visit's job with the first job of a 30-day plan, on 31 January 2020. */
export async function createPlannedVisit(
  visit: TestVisit,
): Promise<PlannedVisit> {
  const { client } = visit.admin;
  await api.deleteJob({ client, path: { id: visit.job.id } });
  const plan = await api.createPlan({
    client,
    body: {
      liftId: visit.lift.id,
      templateId: visit.job.templateId,
      assigneeUid: visit.technician.user.uid,
      intervalDays: 30,
      startDate: '2020-01-01',
    },
  });
  if (!plan.currentJobId)
    throw new Error(`plan ${plan.id} has no currentJobId`);
  const job = await api.getJob({ client, path: { id: plan.currentJobId } });
  return { ...visit, plan, job };
}
