import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { PlanSummary } from '@/api/generated';
import { FormScreen, type SaveRequest } from '@/components/form/form-screen';
import { TitleBlock } from '@/components/ui';
import { JobTypeField } from '@/features/job-admin/job-type-field';
import { TechnicianPickerField } from '@/features/job-admin/technician-picker-field';
import { TemplatePickerField } from '@/features/job-admin/template-picker-field';
import { LiftPickerField } from '@/features/lifts/lift-picker-field';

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
      request={request}
      onSubmit={handleSubmit((values) => onSubmit(values))}
    >
      {plan ? (
        <TitleBlock title={plan.liftName} subtitle={plan.buildingName} />
      ) : (
        <Controller
          control={control}
          name="liftId"
          render={({ field, fieldState }) => (
            <LiftPickerField
              label="Lift"
              liftId={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="jobType"
        render={({ field }) => (
          <JobTypeField value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="templateId"
        render={({ field, fieldState }) => (
          <TemplatePickerField
            label="Checklist"
            hint={
              plan?.currentJobId
                ? 'The current job keeps its type and checklist.'
                : undefined
            }
            templateId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="assigneeUid"
        render={({ field }) => (
          <TechnicianPickerField
            label="Technician"
            placeholder="No regular technician"
            hint={
              plan?.currentJobId
                ? 'If the current job has a technician, it keeps them.'
                : undefined
            }
            assigneeUid={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <PlanScheduleFields control={control} plan={plan} />
    </FormScreen>
  );
}
