import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { isUnstarted, type JobSummary } from '@/domain/job-view';
import { useUser } from '@/features/users/queries';

/** An admin's main action on an unclosed job that they are not working on. */
export function AdminJobFooter({ job }: { job: JobSummary }): ReactNode {
  const assignee = useUser(job.assigneeUid).data;
  const openEditor = (): void => router.navigate(`/admin/jobs/${job.id}/edit`);

  if (job.status === 'signed')
    return (
      <Button
        label="Close job"
        icon="checkmark-done"
        variant="primary"
        onPress={() => router.navigate(`/admin/jobs/${job.id}/close`)}
      />
    );
  if (!job.assigneeUid || assignee?.active === false)
    return (
      <Button
        label="Assign technician"
        icon="person-add"
        variant="primary"
        onPress={openEditor}
      />
    );
  // Reassigning started work is rare, so it is not promoted.
  return (
    <Button
      label="Reassign or reschedule"
      icon="calendar"
      variant={isUnstarted(job) ? 'primary' : 'secondary'}
      onPress={openEditor}
    />
  );
}
