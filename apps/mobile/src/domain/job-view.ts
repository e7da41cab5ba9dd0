import type {
  JobResponse,
  JobStatus,
  SignatureResponse,
} from '@/api/generated';

import { MAX_LABOUR_MINUTES } from './limits';
import type { ItemResult, PhotoDetails, QueuedMutation } from './mutations';
import { getSubmittedOutcome } from './submitted-outcome';

/** The fields that a job on the phone shares with a row of `GET /jobs`. */
export type JobSummary = Omit<
  JobResponse,
  'results' | 'photos' | 'signRequest' | 'signature'
>;

export interface JobPhoto extends PhotoDetails {
  uploadState: 'pending' | 'uploaded' | 'failed';
}

/** The server's copy of a job with the phone's queued changes applied over it. */
export interface JobView extends Omit<
  JobResponse,
  'results' | 'photos' | 'signature'
> {
  resultsByItemId: Record<string, ItemResult>;
  photos: JobPhoto[];
  signature: Omit<SignatureResponse, 'jobId' | 'imageKey'> | null;
}

export function buildJobView(
  { results, photos, ...job }: JobResponse,
  queue: QueuedMutation[],
): JobView {
  const view: JobView = {
    ...job,
    resultsByItemId: Object.fromEntries(
      results.map((result) => [result.itemId, result]),
    ),
    photos: photos.map((photo) => ({ ...photo, uploadState: 'uploaded' })),
  };
  for (const queued of queue) {
    if (queued.state !== 'refused') applyMutation(view, queued);
  }
  return view;
}

// The server's copy may already hold a mutation whose response was lost.
function applyMutation(
  view: JobView,
  { mutation, state }: QueuedMutation,
): void {
  switch (mutation.type) {
    case 'startJob':
      if (isUnstarted(view)) {
        view.status = 'in_progress';
        view.startedAt = mutation.startedAt;
      }
      break;
    case 'saveResult': {
      const { result } = mutation;
      const storedResult = view.resultsByItemId[result.itemId];
      if (
        !storedResult ||
        Date.parse(result.updatedAt) > Date.parse(storedResult.updatedAt)
      ) {
        view.resultsByItemId[result.itemId] = result;
      }
      break;
    }
    case 'addPhoto':
      if (!view.photos.some((photo) => photo.id === mutation.photo.id)) {
        view.photos.push({
          ...mutation.photo,
          uploadState: state === 'failed' ? 'failed' : 'pending',
        });
      }
      break;
    case 'deletePhoto':
      view.photos = view.photos.filter(
        (photo) => photo.id !== mutation.photoId,
      );
      break;
    case 'submitJob':
      view.sheetId = mutation.submission.sheetId;
      view.submittedAt = mutation.submission.submittedAt;
      view.labourMinutes = mutation.submission.labourMinutes;
      view.technicianNotes = mutation.submission.technicianNotes;
      view.sheetOutcome = getSubmittedOutcome(mutation.submission);
      view.signRequest = null;
      break;
    case 'signJob':
      view.signature ??= { ...mutation.signature, method: 'on_device' };
      view.status = 'signed';
      view.signedAt = view.signature.signedAt;
      break;
  }
}

export function isUnstarted(job: { status: JobStatus }): boolean {
  return job.status === 'open' || job.status === 'scheduled';
}

/** Whether the job is unstarted and was due before today, which starts at `dayStartMs`. */
export function isMissed(
  job: Pick<JobView, 'status' | 'scheduledAt'>,
  dayStartMs: number,
): boolean {
  return (
    isUnstarted(job) &&
    job.scheduledAt !== null &&
    Date.parse(job.scheduledAt) < dayStartMs
  );
}

export function isAwaitingSignOff(
  job: Pick<JobView, 'status' | 'sheetId'>,
): boolean {
  return job.status === 'in_progress' && job.sheetId !== null;
}

export function isEditable(job: Pick<JobView, 'status' | 'sheetId'>): boolean {
  return job.status === 'in_progress' && job.sheetId === null;
}

/** Returns the time since Start, or the labour of the latest sheet if there has been one. */
export function getLabourMinutes(
  job: Pick<JobView, 'sheetId' | 'startedAt' | 'labourMinutes'>,
  nowMs: number,
): number {
  if (job.sheetId || job.labourMinutes > 0 || !job.startedAt)
    return job.labourMinutes;
  const elapsedMinutes = Math.floor(
    (nowMs - Date.parse(job.startedAt)) / 60_000,
  );
  return Math.min(Math.max(elapsedMinutes, 0), MAX_LABOUR_MINUTES);
}
