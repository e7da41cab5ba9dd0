import type { JobListItem, JobStatus } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import { isAwaitingSignOff, isMissed, type JobView } from '@/domain/job-view';
import { getLinkStatus, type LinkStatus } from '@/domain/signing-link';

export const JOB_STATUS_APPEARANCES: Record<JobStatus, StatusAppearance> = {
  open: { label: 'Open', icon: 'ellipse-outline', colorRole: 'neutral' },
  scheduled: { label: 'Scheduled', icon: 'time', colorRole: 'info' },
  in_progress: { label: 'In progress', icon: 'play', colorRole: 'accent' },
  signed: { label: 'Signed', icon: 'checkmark-circle', colorRole: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed', colorRole: 'neutral' },
};

const MISSED_APPEARANCE: StatusAppearance = {
  label: 'Missed',
  icon: 'alert-circle',
  colorRole: 'danger',
};

const AWAITING_APPEARANCE: StatusAppearance = {
  label: 'Awaiting sign-off',
  icon: 'hourglass',
  colorRole: 'warning',
};

const SIGN_OFF_APPEARANCES: Record<LinkStatus | 'unsent', StatusAppearance> = {
  unsent: { label: 'Link not sent', icon: 'mail', colorRole: 'warning' },
  sending: AWAITING_APPEARANCE,
  sent: AWAITING_APPEARANCE,
  failed: { label: 'E-mail failed', icon: 'alert-circle', colorRole: 'danger' },
  expired: { label: 'Link expired', icon: 'time', colorRole: 'danger' },
};

/** A whole job, a row of `GET /jobs` with its flattened sign request, or a reference. */
export type JobState = Pick<JobView, 'status' | 'scheduledAt'> &
  Partial<Pick<JobView, 'sheetId' | 'signRequest'>> &
  Partial<
    Pick<
      JobListItem,
      'signRequestState' | 'signRequestMailState' | 'signRequestExpiresAt'
    >
  >;

function findLinkStatus(job: JobState, nowMs: number): LinkStatus | null {
  if (job.signRequest) return getLinkStatus(job.signRequest, nowMs);
  const {
    signRequestState: state,
    signRequestMailState: mailState,
    signRequestExpiresAt: expiresAt,
  } = job;
  if (!state || !mailState || !expiresAt) return null;
  return getLinkStatus({ state, mailState, expiresAt }, nowMs);
}

/** Returns one of this module's constants, so results can be compared by identity. */
export function getJobAppearance(
  job: JobState,
  { nowMs, dayStartMs }: { nowMs: number; dayStartMs: number },
): StatusAppearance {
  const { status, sheetId = null } = job;
  if (isMissed(job, dayStartMs)) return MISSED_APPEARANCE;
  if (isAwaitingSignOff({ status, sheetId }))
    return SIGN_OFF_APPEARANCES[findLinkStatus(job, nowMs) ?? 'unsent'];
  return JOB_STATUS_APPEARANCES[status];
}
