import type { JobListItem, JobStatus } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import { isAwaitingSignOff } from '@/domain/job-view';
import { getLinkStatus, type JobWithSignRequest } from '@/domain/signing-link';

export const JOB_STATUS_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  open: { label: 'Open', icon: 'ellipse-outline', colorRole: 'neutral' },
  scheduled: { label: 'Scheduled', icon: 'time', colorRole: 'info' },
  in_progress: { label: 'In progress', icon: 'play', colorRole: 'accent' },
  signed: { label: 'Signed', icon: 'checkmark-circle', colorRole: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed', colorRole: 'neutral' },
};

/** A job on the phone, or a row of `GET /jobs`, which flattens its sign request. */
type JobState = JobWithSignRequest &
  Partial<Pick<JobListItem, 'signRequestState' | 'signRequestMailState'>>;

/** With `nowMs`, a link also reads as expired before the server has marked it so. */
export function getJobAppearance(
  job: JobState,
  nowMs?: number,
): StatusAppearance {
  if (!isAwaitingSignOff(job)) return JOB_STATUS_APPEARANCES[job.status];

  const linkState = job.signRequest?.state ?? job.signRequestState;
  const mailState = job.signRequest?.mailState ?? job.signRequestMailState;
  if (!linkState)
    return { label: 'Link not sent', icon: 'mail', colorRole: 'warning' };
  const isExpired =
    job.signRequest && nowMs
      ? getLinkStatus(job.signRequest, nowMs) === 'expired'
      : linkState === 'expired';
  if (isExpired)
    return { label: 'Link expired', icon: 'time', colorRole: 'danger' };
  if (mailState === 'failed')
    return {
      label: 'E-mail failed',
      icon: 'alert-circle',
      colorRole: 'danger',
    };
  return {
    label: 'Awaiting sign-off',
    icon: 'hourglass',
    colorRole: 'warning',
  };
}
