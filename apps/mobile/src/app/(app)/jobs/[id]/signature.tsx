import type { ReactNode } from 'react';

import { JobLoader } from '@/features/jobs/job-loader';
import { SignatureScreen } from '@/features/sign-off/signature-screen';

export default function SignatureRoute(): ReactNode {
  return <JobLoader screen={SignatureScreen} />;
}
