import type { ReactNode } from 'react';

import type { JobDetail } from '@/domain/job-detail';

import { ChangedItemsSection } from './changed-items-section';
import { SignatureSection } from './signature-section';

/** Everything that Job detail shows about the job's sign-off. */
export function SignOffSections({ detail }: { detail: JobDetail }): ReactNode {
  return (
    <>
      <ChangedItemsSection detail={detail} />
      <SignatureSection job={detail.job} />
    </>
  );
}
