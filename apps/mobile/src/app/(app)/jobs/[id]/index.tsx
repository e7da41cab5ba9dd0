import type { ReactNode } from 'react';

import { JobDetailScreen } from '@/features/jobs/job-detail-screen';
import { JobLoader } from '@/features/jobs/job-loader';

export default function JobDetailRoute(): ReactNode {
  return <JobLoader screen={JobDetailScreen} />;
}
