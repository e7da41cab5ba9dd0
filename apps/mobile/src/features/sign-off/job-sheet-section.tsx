import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { isAwaitingSignOff, type JobView } from '@/domain/job-view';
import { useCalendar } from '@/features/session/clock';
import { requestConfirmation } from '@/store/dialog';

import { useWithdrawSheet } from './queries';
import { SheetPdfButtons } from './sheet-pdf-buttons';
import { SignOffError } from './sign-off-error';

/** The submitted sheet of a job. Renders nothing if there is none. */
export function JobSheetSection({
  detail: { job, isAssigned },
}: {
  detail: JobDetail;
}): ReactNode {
  const calendar = useCalendar();
  if (!job.submittedAt) return null;
  return (
    <Section title="Job sheet">
      <RowGroup>
        <Row
          leading={<IconTile name="document-text" />}
          title={`Job sheet ${job.jobNumber}`}
          subtitle={`Submitted: ${formatDateTime(job.submittedAt, calendar)}`}
          onPress={() => router.navigate(`/jobs/${job.id}/review`)}
        />
      </RowGroup>
      <SheetPdfButtons jobId={job.id} />
      {isAssigned && isAwaitingSignOff(job) && <EditSheetButton job={job} />}
    </Section>
  );
}

function EditSheetButton({ job }: { job: JobView }): ReactNode {
  const withdrawal = useWithdrawSheet();

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed =
      job.signRequest?.state !== 'pending' ||
      (await requestConfirmation({
        title: `Edit job sheet ${job.jobNumber}?`,
        message: `The link for ${job.signRequest.recipientName} stops working. You can send a new one after your changes.`,
        confirmLabel: 'Edit sheet',
        isDestructive: true,
      }));
    if (isConfirmed) withdrawal.mutate(job.id);
  }

  return (
    <>
      <SignOffError error={withdrawal.error} />
      <Button
        label="Edit sheet"
        icon="create-outline"
        isCompact
        isBusy={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}
