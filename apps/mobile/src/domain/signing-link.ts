import type { SignRequestResponse } from '@/api/generated';

import {
  isAwaitingSignOff,
  isEditable,
  type JobSummary,
  type JobView,
} from './job-view';

export type LinkStatus = 'sending' | 'sent' | 'failed' | 'expired';

type LinkState = Pick<SignRequestResponse, 'state' | 'mailState' | 'expiresAt'>;

/** A job on the phone has `signRequest`. A row of `GET /jobs` does not. */
export type JobWithSignRequest = Pick<JobSummary, 'status' | 'sheetId'> &
  Partial<Pick<JobView, 'signRequest'>>;

/** Returns the mail's state, unless the link has expired. */
export function getLinkStatus(
  { state, mailState, expiresAt }: LinkState,
  nowMs: number,
): LinkStatus {
  // `state` lags the clock until the server's scheduled clean-up is pulled.
  return state === 'expired' || Date.parse(expiresAt) <= nowMs
    ? 'expired'
    : mailState;
}

export function isLinkUnsent(job: JobWithSignRequest): boolean {
  return isAwaitingSignOff(job) && job.signRequest === null;
}

/** Returns the declined request that reopened `job`, until a new sheet is submitted. */
export function findDecline(
  job: JobWithSignRequest,
): SignRequestResponse | null {
  return isEditable(job) && job.signRequest?.state === 'declined'
    ? job.signRequest
    : null;
}
