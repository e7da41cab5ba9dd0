import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { LiftPickerField } from '@/features/lifts/lift-picker-field';
import { useCalendar } from '@/features/session/clock';

import { EditableJobFields } from './editable-job-fields';
import { JobTypeField } from './job-type-field';
import {
  EMPTY_JOB_VALUES,
  getEditableFields,
  jobSchema,
  type JobValues,
} from './job-values';
import { useCreateJob } from './queries';
import { TemplatePickerField } from './template-picker-field';

export function NewJobScreen({ liftId = '' }: { liftId?: string }): ReactNode {
  const { timeZone } = useCalendar();
  const creation = useCreateJob();
  const { control, handleSubmit, formState } = useForm<JobValues>({
    resolver: zodResolver(jobSchema),
    defaultValues: { ...EMPTY_JOB_VALUES, liftId },
  });

  function saveJob(values: JobValues): void {
    creation.mutate({
      liftId: values.liftId,
      type: values.type,
      templateId: values.templateId,
      ...getEditableFields(values, timeZone),
    });
  }

  return (
    <FormScreen
      title="New job"
      submitLabel="Create job"
      isDirty={formState.isDirty}
      request={creation}
      onSubmit={handleSubmit(saveJob)}
    >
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
      <Controller
        control={control}
        name="type"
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
            templateId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <EditableJobFields control={control} />
    </FormScreen>
  );
}
