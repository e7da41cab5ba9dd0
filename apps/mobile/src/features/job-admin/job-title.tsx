import type { ReactNode } from 'react';

import { TitleBlock } from '@/components/ui';
import type { JobSummary } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';

/** Names the job that a form changes. */
export function JobTitle({ job }: { job: JobSummary }): ReactNode {
  return (
    <TitleBlock
      label={joinDetails(`Job ${job.jobNumber}`, JOB_TYPE_LABELS[job.type])}
      title={job.liftName}
      subtitle={job.buildingName}
    />
  );
}
