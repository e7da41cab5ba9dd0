import type { ReactNode } from 'react';

import { CloseJobScreen } from '@/features/job-admin/close-job-screen';
import { JobLoader } from '@/features/jobs/job-loader';

export default function CloseJobRoute(): ReactNode {
  return <JobLoader screen={CloseJobScreen} />;
}
