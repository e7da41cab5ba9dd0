import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { PlanSummary } from '@/api/generated';
import { FormScreen, type SaveRequest } from '@/components/form/form-screen';
import { summarizeErrors } from '@/components/form/form-state';
import { TitleBlock } from '@/components/ui';
import {
  FormJobTypeField,
  FormLiftField,
  FormTechnicianField,
  FormTemplateField,
} from '@/features/job-admin/job-form-fields';

import { PlanScheduleFields } from './plan-schedule-fields';
import { planSchema, type PlanValues } from './plan-values';

interface PlanFormProps {
  /** Omitted for a new plan. */
  plan?: PlanSummary;
  initialValues: PlanValues;
  request: SaveRequest;
  onSubmit: (values: PlanValues) => void;
}

export function PlanForm({
  plan,
  initialValues,
  request,
  onSubmit,
}: PlanFormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planSchema),
    defaultValues: {
      ...initialValues,
      intervalDays: String(initialValues.intervalDays),
    },
  });
  return (
    <FormScreen
      title={plan ? 'Edit plan' : 'New plan'}
      submitLabel={plan ? 'Save plan' : 'Create plan'}
      isDirty={formState.isDirty}
      validationError={summarizeErrors(formState)}
      request={request}
      onSubmit={handleSubmit((values) => onSubmit(values))}
    >
      {plan ? (
        <TitleBlock title={plan.liftName} subtitle={plan.buildingName} />
      ) : (
        <FormLiftField control={control} name="liftId" />
      )}
      <FormJobTypeField control={control} name="jobType" />
      <FormTemplateField
        control={control}
        name="templateId"
        hint={
          plan?.currentJobId
            ? 'The current job keeps its type and checklist.'
            : undefined
        }
      />
      <FormTechnicianField
        control={control}
        name="assigneeUid"
        placeholder="No regular technician"
        hint={
          plan?.currentJobId
            ? 'If the current job has a technician, it keeps them.'
            : undefined
        }
      />
      <PlanScheduleFields control={control} plan={plan} />
    </FormScreen>
  );
}
