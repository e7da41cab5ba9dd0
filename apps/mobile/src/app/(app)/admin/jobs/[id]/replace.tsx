import type { ReactNode } from 'react';

import { ReplaceJobScreen } from '@/features/job-admin/replace-job-screen';
import { JobLoader } from '@/features/jobs/job-loader';

export default function ReplaceJobRoute(): ReactNode {
  return <JobLoader screen={ReplaceJobScreen} />;
}
