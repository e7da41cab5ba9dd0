import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui';
import { canSubmit } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { isAwaitingSignOff, isUnstarted } from '@/domain/job-view';
import { findDecline } from '@/domain/signing-link';
import { SubmittedJobActions } from '@/features/sign-off/submitted-job-actions';

import { useJobNavigation } from './use-job-navigation';

/** The assignee's actions on an unsigned job. */
export function JobFooter({ detail }: { detail: JobDetail }): ReactNode {
  const { job, entries } = detail;
  const { beginWork, beginSignOff } = useJobNavigation(detail);
  if (isUnstarted(job))
    return (
      <Button label="Start" icon="play" variant="primary" onPress={beginWork} />
    );
  if (isAwaitingSignOff(job)) return <SubmittedJobActions detail={detail} />;
  const isComplete = canSubmit(entries) && !findDecline(job);
  return (
    <ButtonRow>
      <Button
        label="Submit for sign-off"
        variant={isComplete ? 'primary' : 'secondary'}
        onPress={beginSignOff}
      />
      <Button
        label="Checklist"
        icon="list"
        variant={isComplete ? 'secondary' : 'primary'}
        onPress={beginWork}
      />
    </ButtonRow>
  );
}
