import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '@/components/form/form-screen';
import { Text } from '@/components/ui';
import { getChangedFields } from '@/domain/changed-fields';
import type { JobDetail } from '@/domain/job-detail';
import { useCalendar } from '@/features/session/clock';
import { requestConfirmation } from '@/store/dialog';

import { EditableJobFields } from './editable-job-fields';
import { getReassignmentWarning } from './job-text';
import { JobTitle } from './job-title';
import {
  getEditableFields,
  getJobValues,
  jobSchema,
  type JobValues,
} from './job-values';
import { useUpdateJob } from './queries';

export function EditJobScreen({
  detail: { job },
}: {
  detail: JobDetail;
}): ReactNode {
  const { timeZone } = useCalendar();
  const update = useUpdateJob(job.id);
  // Edits are compared with these, not with `job`, which follows other people's changes.
  const [defaultValues] = useState(() => getJobValues(job, timeZone));
  const { control, handleSubmit, formState } = useForm<JobValues>({
    resolver: zodResolver(jobSchema),
    defaultValues,
  });

  async function saveJob(values: JobValues): Promise<void> {
    const changes = getChangedFields(
      getEditableFields(defaultValues, timeZone),
      getEditableFields(values, timeZone),
    );
    const warning = 'assigneeUid' in changes && getReassignmentWarning(job);
    if (warning) {
      const verb = values.assigneeUid ? 'Reassign' : 'Unassign';
      const isConfirmed = await requestConfirmation({
        title: `${verb} job ${job.jobNumber}?`,
        message: warning,
        confirmLabel: verb,
      });
      if (!isConfirmed) return;
    }
    update.mutate(changes);
  }

  return (
    <FormScreen
      title="Edit job"
      submitLabel="Save job"
      isDirty={formState.isDirty}
      request={update}
      onSubmit={handleSubmit(saveJob)}
    >
      <JobTitle job={job} />
      <EditableJobFields control={control} />
      <Text variant="caption" color="muted">
        For another lift, job type or checklist, delete this job and create a
        new one.
      </Text>
    </FormScreen>
  );
}
