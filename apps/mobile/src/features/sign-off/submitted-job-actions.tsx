import type { ReactNode } from 'react';

import type { JobDetail } from '@/domain/job-detail';
import { getLinkStatus } from '@/domain/signing-link';
import { useNowMs } from '@/features/session/clock';

import { SendLinkActions } from './send-link-actions';
import { AddSignerButton } from './signer-section';
import { useSheet } from './use-sheet';

/** Job detail's actions on a job that awaits sign-off, for its assignee or an admin. */
export function SubmittedJobActions({
  detail,
}: {
  detail: JobDetail;
}): ReactNode {
  const { job, isAssigned } = detail;
  const { signRequest } = job;
  const { sheet, contacts, signer } = useSheet(detail);
  const nowMs = useNowMs();
  const recipient =
    contacts.find(({ id }) => id === signRequest?.contactId) ?? signer;
  if (!recipient) {
    return (
      <AddSignerButton
        jobId={job.id}
        variant={isAssigned ? 'primary' : 'secondary'}
      />
    );
  }

  const status = signRequest && getLinkStatus(signRequest, nowMs);
  const nextAction =
    status === 'sending' || status === 'sent' ? 'sign' : 'send';
  return (
    <SendLinkActions
      job={job}
      sheet={sheet}
      recipient={recipient}
      primaryAction={isAssigned ? nextAction : undefined}
      canSignHere={isAssigned}
    />
  );
}
