import type { ReactNode } from 'react';

import { JobLoader } from '@/features/jobs/job-loader';
import { PhotoScreen } from '@/features/photos/photo-screen';

export default function PhotoRoute(): ReactNode {
  return <JobLoader screen={PhotoScreen} />;
}
