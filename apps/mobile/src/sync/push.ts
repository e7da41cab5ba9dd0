import { isRefusal, isSessionError, type ApiError } from '@/api/errors';
import { runTransaction, type Database } from '@/db/database';
import {
  deleteOutboxRows,
  listOutboxRows,
  updateOutboxRows,
  type OutboxRow,
} from '@/db/outbox';
import { isSignOff, type Mutation } from '@/domain/mutations';

import type { Batch, StoreResponse } from './batch';
import type { SyncContext } from './context';
import { sendBatch } from './requests';

const MAX_RESULTS_PER_REQUEST = 500;
const MAX_UPLOAD_FAILURES = 5;

/** Returns the rows of one key that the next request should carry, if any may be sent. */
export function selectBatch(rows: OutboxRow[]): Batch | null {
  const [firstRow, ...laterRows] = rows.filter(
    (row) => row.state === 'pending',
  );
  if (!firstRow) return null;
  // A sheet on the server must have all its photos.
  if (
    isSignOff(firstRow.mutation) &&
    rows.some((row) => row.state === 'failed')
  )
    return null;

  const batch: Batch = [firstRow];
  if (firstRow.mutation.type !== 'saveResult') return batch;
  for (const row of laterRows) {
    if (
      row.mutation.type !== 'saveResult' ||
      batch.length === MAX_RESULTS_PER_REQUEST
    )
      break;
    batch.push(row);
  }
  return batch;
}

/** Sends `batch` and records the server's answer. Throws if there was no answer. */
export async function pushBatch(
  context: SyncContext,
  batch: Batch,
): Promise<void> {
  const { database } = context;
  updateOutboxRows(database, batch, { wasSent: true });

  let storeResponse: StoreResponse;
  try {
    storeResponse = await sendBatch(context, batch);
  } catch (error) {
    if (isRefusal(error)) return recordRefusal(context, batch, error);
    if (!isSessionError(error)) recordUploadFailure(context, batch[0]);
    throw error;
  }
  runTransaction(database, () => {
    storeResponse();
    deleteOutboxRows(database, batch);
  });
  // A job's files stay for use offline, until the job leaves the phone.
  const [{ mutation }] = batch;
  if (mutation.type === 'addScreenshot')
    context.files.deleteFile(mutation.filePath);
}

function dependsOn(later: Mutation, earlier: Mutation): boolean {
  if (earlier.type === 'createTicket') return true;
  // A sheet shows every earlier change to its job, except a new contact.
  return isSignOff(later) && earlier.type !== 'addContact';
}

/** Returns the later rows that must not reach the server without `row`. */
export function listDependentRows(
  database: Database,
  row: OutboxRow,
): OutboxRow[] {
  return listOutboxRows(database, row.queueKey).filter(
    (later) => later.id > row.id && dependsOn(later.mutation, row.mutation),
  );
}

/** Also refuses the later rows that depend on the refused change. */
function recordRefusal(
  { database }: SyncContext,
  batch: Batch,
  error: ApiError,
): void {
  const [{ id, queueKey }] = batch;
  const rows = listOutboxRows(database, queueKey);
  // The user removed this photo while its request was under way.
  if (!rows.some((row) => row.id === id)) return;

  const dependentRows = listDependentRows(database, batch[0]);
  updateOutboxRows(database, [...batch, ...dependentRows], {
    state: 'refused',
    refusal: error.body,
  });
}

function recordUploadFailure(
  { database, network }: SyncContext,
  row: OutboxRow,
): void {
  if (!('filePath' in row.mutation) || !network.isConnected()) return;
  const uploadFailureCount = row.uploadFailureCount + 1;
  const state = uploadFailureCount < MAX_UPLOAD_FAILURES ? 'pending' : 'failed';
  updateOutboxRows(database, [row], { uploadFailureCount, state });
}
