import type { ReactNode } from 'react';

import { JobLoader } from '@/features/jobs/job-loader';
import { CameraScreen } from '@/features/photos/camera-screen';

export default function CameraRoute(): ReactNode {
  return <JobLoader screen={CameraScreen} />;
}
