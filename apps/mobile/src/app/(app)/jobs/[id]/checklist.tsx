import type { ReactNode } from 'react';

import { ChecklistScreen } from '@/features/checklist/checklist-screen';
import { JobLoader } from '@/features/jobs/job-loader';

export default function ChecklistRoute(): ReactNode {
  return <JobLoader screen={ChecklistScreen} />;
}
