import type { JobStatus } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import { isAwaitingSignOff, type JobSummary } from '@/domain/job-view';

export const JOB_STATUS_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  open: { label: 'Open', icon: 'ellipse-outline', colorRole: 'neutral' },
  scheduled: { label: 'Scheduled', icon: 'time', colorRole: 'info' },
  in_progress: { label: 'In progress', icon: 'play', colorRole: 'accent' },
  signed: { label: 'Signed', icon: 'checkmark-circle', colorRole: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed', colorRole: 'neutral' },
};

export function getJobAppearance(
  job: Pick<JobSummary, 'status' | 'sheetId'>,
): StatusAppearance {
  if (isAwaitingSignOff(job))
    return {
      label: 'Awaiting sign-off',
      icon: 'hourglass',
      colorRole: 'warning',
    };
  return JOB_STATUS_APPEARANCES[job.status];
}
