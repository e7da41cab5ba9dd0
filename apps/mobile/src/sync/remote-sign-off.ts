// The sign-off requests that need a connection. None may overtake the job's queued work.
import * as api from '@/api/generated';
import { zSignRequestResponse } from '@/api/generated/zod.gen';
import { updateStoredJob } from '@/db/jobs';
import { deleteOutboxRows, listOutboxRows, type OutboxRow } from '@/db/outbox';
import { deleteSheetDraft } from '@/db/sheet-drafts';

import { findQueuedSubmission } from './sign-off-actions';
import type { SyncEngine } from './sync-engine';

/** `rows` must reach the server before a request, and are still in the outbox. */
export class UnsentWorkError extends Error {
  constructor(readonly rows: OutboxRow[]) {
    super(`${rows.length} outbox rows of the job were not accepted`);
  }
}

/** Throws unless the job's queued rows arrive. Of new contacts, only `contactId` must. */
async function sendQueuedWork(
  engine: SyncEngine,
  jobId: string,
  contactId?: string,
): Promise<void> {
  const { database } = engine.context;
  const requiredIds = new Set(
    listOutboxRows(database, jobId)
      .filter(({ state }) => state !== 'refused')
      .filter(
        ({ mutation }) =>
          mutation.type !== 'addContact' || mutation.contact.id === contactId,
      )
      .map((row) => row.id),
  );
  if (requiredIds.size === 0) return;

  await engine.forceSync();
  const unsentRows = listOutboxRows(database, jobId).filter((row) =>
    requiredIds.has(row.id),
  );
  if (unsentRows.length > 0) throw new UnsentWorkError(unsentRows);
}

/** Mails a signing link. Repeating `request.id` sends no second mail. */
export async function sendSigningLink(
  engine: SyncEngine,
  request: Required<api.SignRequestCreate>,
): Promise<api.SignRequestResponse> {
  const { database, client } = engine.context;
  await sendQueuedWork(engine, request.jobId, request.contactId);
  const issued = await api.createSignRequest({ client, body: request });
  // Parsing drops `signingUrl`, which lets its reader sign and so is not stored.
  const signRequest = zSignRequestResponse.parse(issued);

  engine.commitWrite(() => {
    updateStoredJob(database, request.jobId, (job) => {
      // A pull may have delivered this request already, with a later mail state.
      const isNew =
        signRequest.state === 'pending' && job.signRequest?.id !== request.id;
      return isNew ? { ...job, signRequest } : job;
    });
    deleteSheetDraft(database, request.jobId);
  });
  return signRequest;
}

/** Repeats `signRequest`, which returns its link and sends no mail. */
export async function fetchSigningUrl(
  engine: SyncEngine,
  { id, jobId, contactId }: api.SignRequestResponse,
): Promise<string> {
  const { signingUrl } = await api.createSignRequest({
    client: engine.context.client,
    body: { id, jobId, contactId },
  });
  return signingUrl;
}

/** Unlocks the job and expires its link. */
export async function withdrawSheet(
  engine: SyncEngine,
  jobId: string,
): Promise<void> {
  const { database, client } = engine.context;
  const submissionRow = findQueuedSubmission(database, jobId);
  if (submissionRow && !submissionRow.wasSent) {
    engine.commitWrite(() => {
      deleteOutboxRows(database, [submissionRow]);
    });
    return;
  }

  // A submission that arrived after the withdrawal would lock the job again.
  await sendQueuedWork(engine, jobId);
  const { sheetId, submittedAt, signRequest } = await api.withdrawJobSheet({
    client,
    path: { id: jobId },
  });
  engine.commitWrite(() => {
    updateStoredJob(database, jobId, (job) => ({
      ...job,
      sheetId,
      submittedAt,
      signRequest,
    }));
  });
}

export async function fetchSheetDocument(
  engine: SyncEngine,
  jobId: string,
): Promise<api.JobSheetDocument> {
  await sendQueuedWork(engine, jobId);
  return api.getJobSheet({
    client: engine.context.transferClient,
    path: { id: jobId },
  });
}
