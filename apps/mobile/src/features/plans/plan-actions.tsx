import type { ReactNode } from 'react';

import type { PlanSummary } from '@/api/generated';
import { DeleteButton } from '@/components/form/delete-button';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import { Button } from '@/components/ui';
import { useCalendar } from '@/features/session/clock';
import { requestConfirmation } from '@/store/dialog';

import { describeDeactivation, previewNextJob } from './plan-text';
import { useDeletePlan, useSetPlanActive } from './queries';

export function PlanActivationButton({
  plan,
}: {
  plan: PlanSummary;
}): ReactNode {
  const calendar = useCalendar();
  const activation = useSetPlanActive(plan.id);
  const verb = plan.active ? 'Deactivate' : 'Reactivate';

  function describeReactivation(): string {
    const { title, detail } = previewNextJob(plan, calendar, {
      ...plan,
      active: true,
    });
    return `${title}. ${detail}`;
  }

  async function confirmChange(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${verb} the plan for ${plan.liftName}?`,
      message: plan.active
        ? describeDeactivation(plan)
        : describeReactivation(),
      confirmLabel: verb,
      isDestructive: plan.active,
    });
    if (isConfirmed) activation.mutate(!plan.active);
  }

  return (
    <Button
      label={verb}
      icon={plan.active ? 'pause' : 'play'}
      variant={plan.active ? 'secondary' : 'primary'}
      isBusy={activation.isPending}
      onPress={confirmChange}
    />
  );
}

export function DeletePlanButton({ plan }: { plan: PlanSummary }): ReactNode {
  const deletion = useDeletePlan(plan.id);
  const deletePlan = useMutateAndGoBack(deletion);

  return (
    <DeleteButton
      label="Delete plan"
      recordName={`the plan for ${plan.liftName}`}
      consequence={`The plan cannot be restored. ${describeDeactivation(plan)}`}
      isBusy={deletion.isPending}
      onConfirm={deletePlan}
    />
  );
}
