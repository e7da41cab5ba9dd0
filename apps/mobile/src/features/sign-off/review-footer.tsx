import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, Button } from '@/components/ui';
import { canSubmit } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import {
  openJobFromToday,
  useJobNavigation,
} from '@/features/jobs/use-job-navigation';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { AttentionBanner } from '@/features/sync-status/attention-banner';
import { requestConfirmation } from '@/store/dialog';
import { showSuccessToast } from '@/store/toast';
import { submitSheet } from '@/sync/sign-off-actions';

import { SendLinkActions } from './send-link-actions';
import { AddSignerButton } from './signer-section';
import { needsServiceAnswer, type SheetState } from './use-sheet';

interface ReviewFooterProps {
  detail: JobDetail;
  state: SheetState;
}

export function ReviewFooter({
  detail,
  state: { sheet, signer },
}: ReviewFooterProps): ReactNode {
  const { job, entries, isAssigned } = detail;
  const { engine } = useSession();
  const { beginSignOff } = useJobNavigation(detail);
  const hasLink = job.sheetId !== null && job.signRequest !== null;

  function showJobDetail(): void {
    if (isAssigned) openJobFromToday(job.id);
    else router.dismissTo(`/jobs/${job.id}`);
  }

  async function submitWithoutLink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Finish without a signature?',
      message:
        'The job sheet is locked until you have a signal. The manager can still sign it on this phone.',
      confirmLabel: 'Finish',
    });
    if (!isConfirmed) return;
    if (!attemptLocalWrite(() => submitSheet(engine, sheet))) return;
    showSuccessToast('Saved. Send the link when you have a signal.');
    router.dismissTo('/');
  }

  // A pull can change the results while this screen is open.
  if (!canSubmit(entries))
    return (
      <Button
        label="Finish the checklist"
        variant="primary"
        onPress={beginSignOff}
      />
    );
  if (needsServiceAnswer(sheet))
    return (
      <Banner
        icon="arrow-up-circle"
        colorRole="warning"
        title="In service or out of service?"
        detail="Answer at the top of the sheet, then sign off."
      />
    );
  // The banner says why, if the server has refused the only contact.
  if (!signer)
    return (
      <>
        <AttentionBanner queueKey={job.id} />
        <AddSignerButton jobId={job.id} variant="primary" />
      </>
    );
  return (
    <SendLinkActions
      job={job}
      sheet={sheet}
      recipient={signer}
      primaryAction={isAssigned ? 'sign' : 'send'}
      canSignHere={isAssigned}
      onSent={showJobDetail}
      onSendLater={isAssigned && !hasLink ? submitWithoutLink : undefined}
    />
  );
}
