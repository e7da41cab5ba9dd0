import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button, navigateBack } from '@/components/ui';
import type { JobSummary } from '@/domain/job-view';
import { requestConfirmation } from '@/store/dialog';
import { showErrorToast } from '@/store/toast';

import { getDeletionWarning } from './job-text';
import { useDeleteJob } from './queries';
import { useActivePlan } from './use-active-plan';

export function DeleteJobButton({ job }: { job: JobSummary }): ReactNode {
  const plan = useActivePlan(job);
  const deletion = useDeleteJob(job);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete job ${job.jobNumber} on ${job.liftName}?`,
      message: getDeletionWarning(job),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(
      {},
      {
        onSuccess: navigateBack,
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <Button
      label="Delete job"
      icon="trash"
      variant="destructive"
      isBusy={deletion.isPending}
      onPress={
        plan
          ? () => router.navigate(`/admin/jobs/${job.id}/replace`)
          : confirmDeletion
      }
    />
  );
}
