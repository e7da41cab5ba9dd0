import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { getDayStartMs } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { useCalendar, useClock } from '@/features/session/clock';

import { getJobAppearance, type JobState } from './job-status';
import { useJobDetail } from './queries';

/** What a plan or a defect knows of its job. */
type JobReference = Pick<JobSummary, 'id' | 'status' | 'scheduledAt'>;

/** A job's status, as every screen shows it. */
export function JobBadge({ job }: { job: JobState }): ReactNode {
  const { today, timeZone } = useCalendar();
  const dayStartMs = getDayStartMs(today, timeZone);
  const appearance = useClock((nowMs) =>
    getJobAppearance(job, { nowMs, dayStartMs }),
  );
  return <Badge {...appearance} />;
}

/** Loads a job that is in progress, because a reference omits its sign-off. */
export function ReferencedJobBadge({ job }: { job: JobReference }): ReactNode {
  if (job.status !== 'in_progress') return <JobBadge job={job} />;
  return <LoadedJobBadge job={job} />;
}

function LoadedJobBadge({ job }: { job: JobReference }): ReactNode {
  const { data } = useJobDetail(job.id);
  return <JobBadge job={data?.job ?? job} />;
}
