import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { summarizeErrors } from '@/components/form/form-state';
import { useCalendar } from '@/features/session/clock';

import { EditableJobFields } from './editable-job-fields';
import {
  FormJobTypeField,
  FormLiftField,
  FormTemplateField,
} from './job-form-fields';
import {
  EMPTY_JOB_VALUES,
  getEditableFields,
  jobSchema,
  type JobValues,
} from './job-values';
import { useCreateJob } from './queries';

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
      validationError={summarizeErrors(formState)}
      request={creation}
      onSubmit={handleSubmit(saveJob)}
    >
      <FormLiftField control={control} name="liftId" />
      <FormJobTypeField control={control} name="type" />
      <FormTemplateField control={control} name="templateId" />
      <EditableJobFields control={control} />
    </FormScreen>
  );
}
