import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteButton } from '@/components/form/delete-button';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import { Button } from '@/components/ui';
import type { JobSummary } from '@/domain/job-view';

import { getDeletionWarning } from './job-text';
import { useDeleteJob } from './queries';
import { useActivePlan } from './use-active-plan';

export function DeleteJobButton({ job }: { job: JobSummary }): ReactNode {
  const plan = useActivePlan(job);
  const deletion = useDeleteJob(job);
  const deleteJob = useMutateAndGoBack(deletion);

  if (plan)
    return (
      <Button
        label="Delete job"
        icon="trash"
        variant="destructive"
        onPress={() => router.navigate(`/admin/jobs/${job.id}/replace`)}
      />
    );

  return (
    <DeleteButton
      label="Delete job"
      recordName={`job ${job.jobNumber} on ${job.liftName}`}
      consequence={getDeletionWarning(job)}
      isBusy={deletion.isPending}
      onConfirm={deleteJob}
    />
  );
}
