import type { ReactNode } from 'react';

import { JobLoader } from '@/features/jobs/job-loader';
import { NewSignerScreen } from '@/features/sign-off/new-signer-screen';

export default function NewSignerRoute(): ReactNode {
  return <JobLoader screen={NewSignerScreen} />;
}
