import type { ReactNode } from 'react';

import { JobLoader } from '@/features/jobs/job-loader';
import { ReviewScreen } from '@/features/sign-off/review-screen';

export default function ReviewRoute(): ReactNode {
  return <JobLoader screen={ReviewScreen} />;
}
