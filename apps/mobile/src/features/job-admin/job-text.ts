import type { JobListItem } from '@/api/generated';
import { isAwaitingSignOff, type JobSummary } from '@/domain/job-view';

export function formatAssignee({
  assigneeName,
  assigneeActive,
}: Pick<JobListItem, 'assigneeName' | 'assigneeActive'>): string {
  if (assigneeName === null) return 'No technician';
  return assigneeActive === false
    ? `${assigneeName} (deactivated)`
    : assigneeName;
}

function describeOfflineWork(assigneeName: string): string {
  return `${assigneeName} may already have done this job on a phone with no signal.`;
}

export function describeRestoration(assigneeName: string): string {
  return `${describeOfflineWork(assigneeName)} If that work arrives, the job comes back.`;
}

const SHEET_WARNING = 'Its job sheet can no longer be signed.';

/** Returns null for a job with no assignee, which no phone can hold. */
export function getReassignmentWarning(job: JobSummary): string | null {
  if (job.assigneeName === null) return null;
  const warning = `${describeOfflineWork(job.assigneeName)} That work stays on their phone until you assign the job back.`;
  return isAwaitingSignOff(job) ? `${warning} ${SHEET_WARNING}` : warning;
}

export function getDeletionWarning(job: JobSummary): string {
  if (job.assigneeName === null) return 'This cannot be undone.';
  const warning = describeRestoration(job.assigneeName);
  return isAwaitingSignOff(job) ? `${warning} ${SHEET_WARNING}` : warning;
}
