import type { ReactNode } from 'react';

import type { JobDetail } from '@/domain/job-detail';
import { isAwaitingSignOff } from '@/domain/job-view';

import { ChangedItemsSection } from './changed-items-section';
import { DeclineBanner } from './decline-banner';
import { JobSheetSection } from './job-sheet-section';
import { SignatureSection } from './signature-section';
import { SigningLinkSection } from './signing-link-section';

/** Everything that Job detail shows about the job's sign-off. */
export function SignOffSections({ detail }: { detail: JobDetail }): ReactNode {
  return (
    <>
      <DeclineBanner job={detail.job} />
      <ChangedItemsSection detail={detail} />
      {isAwaitingSignOff(detail.job) && <SigningLinkSection detail={detail} />}
      <SignatureSection job={detail.job} />
      <JobSheetSection detail={detail} />
    </>
  );
}
