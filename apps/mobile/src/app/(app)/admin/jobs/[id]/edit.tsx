import type { ReactNode } from 'react';

import { EditJobScreen } from '@/features/job-admin/edit-job-screen';
import { JobLoader } from '@/features/jobs/job-loader';

export default function EditJobRoute(): ReactNode {
  return <JobLoader screen={EditJobScreen} />;
}
