import { useState, type ReactNode } from 'react';

import type { PlanSummary } from '@/api/generated';
import { QueryScreen } from '@/components/query-content';
import { getChangedFields } from '@/domain/changed-fields';
import { useCalendar } from '@/features/session/clock';

import { PlanForm } from './plan-form';
import { DEFAULT_INTERVAL_DAYS, type PlanValues } from './plan-values';
import { useCreatePlan, usePlan, useUpdatePlan } from './queries';

export function NewPlanScreen({ liftId = '' }: { liftId?: string }): ReactNode {
  const { today } = useCalendar();
  const creation = useCreatePlan();
  return (
    <PlanForm
      initialValues={{
        liftId,
        jobType: 'routine',
        templateId: '',
        assigneeUid: null,
        intervalDays: DEFAULT_INTERVAL_DAYS,
        startDate: today,
      }}
      request={creation}
      onSubmit={(values) => creation.mutate(values)}
    />
  );
}

export function EditPlanScreen({ planId }: { planId: string }): ReactNode {
  const query = usePlan(planId);
  return (
    <QueryScreen title="Edit plan" query={query}>
      {(plan) => <PlanEditor key={plan.id} plan={plan} />}
    </QueryScreen>
  );
}

function PlanEditor({ plan }: { plan: PlanSummary }): ReactNode {
  const update = useUpdatePlan(plan.id);
  // Edits are compared with these, not with `plan`, which follows other people's changes.
  const [initialValues] = useState<PlanValues>({
    liftId: plan.liftId,
    jobType: plan.jobType,
    templateId: plan.templateId,
    assigneeUid: plan.assigneeUid,
    intervalDays: plan.intervalDays,
    startDate: plan.startDate,
  });
  return (
    <PlanForm
      plan={plan}
      initialValues={initialValues}
      request={update}
      onSubmit={(values) =>
        update.mutate(getChangedFields(initialValues, values))
      }
    />
  );
}
