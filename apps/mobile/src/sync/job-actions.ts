// A technician's changes to a job. Each is committed to the outbox before it returns.
import type { ContactResponse } from '@/api/generated';
import { findLocalJob, findLocalResult } from '@/db/jobs';
import { deleteOutboxRows, enqueueMutation, listOutboxRows } from '@/db/outbox';
import {
  readSheetDraft,
  writeSheetDraft,
  type SheetDraft,
} from '@/db/sheet-drafts';
import { getSheetDefect, type Defect } from '@/domain/defects';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';
import type { ItemResult, Mutation } from '@/domain/mutations';
import { getSeverity } from '@/domain/severity';

import { getPhotoPath } from './file-paths';
import type { SyncEngine } from './sync-engine';

export type ResultChange = Partial<Omit<ItemResult, 'itemId' | 'updatedAt'>>;

function commitMutation(
  engine: SyncEngine,
  jobId: string,
  mutation: Mutation,
): void {
  engine.commitWrite(() => {
    enqueueMutation(engine.context.database, jobId, mutation);
  });
}

export function startJob(engine: SyncEngine, jobId: string): void {
  commitMutation(engine, jobId, {
    type: 'startJob',
    startedAt: engine.getTimestamp(),
  });
}

export function saveResult(
  engine: SyncEngine,
  jobId: string,
  itemId: string,
  change: ResultChange,
): void {
  const previous = findLocalResult(engine.context.database, jobId, itemId);
  // An edit must win over the value that it replaces, whatever the clocks say.
  const updatedAtMs = Math.max(
    engine.getTimeMs(),
    previous ? Date.parse(previous.updatedAt) + 1 : 0,
  );
  const values = {
    grade: previous?.grade ?? 'unset',
    severity: previous?.severity,
    note: previous?.note ?? '',
    ...change,
  };
  const result = {
    itemId,
    ...values,
    severity: getSeverity(values),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
  commitMutation(engine, jobId, { type: 'saveResult', result });
}

export async function addPhoto(
  engine: SyncEngine,
  jobId: string,
  itemId: string,
  sourceUri: string,
): Promise<void> {
  const { files, images, userId, createId } = engine.context;
  const { uri, width, height } = await images.resizePhoto(
    sourceUri,
    MAX_PHOTO_EDGE_PIXELS,
  );
  files.deleteTemporaryFile(sourceUri);
  const photo = {
    id: createId(),
    itemId,
    width,
    height,
    takenAt: engine.getTimestamp(),
  };
  const filePath = getPhotoPath(userId, jobId, photo.id);
  await files.moveFile(uri, filePath);
  const byteCount = files.getFileBlob(filePath).size;
  commitMutation(engine, jobId, {
    type: 'addPhoto',
    photo,
    filePath,
    byteCount,
  });
}

export function removePhoto(
  engine: SyncEngine,
  jobId: string,
  photoId: string,
): void {
  const { database, files, userId } = engine.context;
  const uploadRow = listOutboxRows(database, jobId).find(
    ({ mutation }) =>
      mutation.type === 'addPhoto' && mutation.photo.id === photoId,
  );
  engine.commitWrite(() => {
    if (uploadRow) deleteOutboxRows(database, [uploadRow]);
    if (!uploadRow || uploadRow.wasSent)
      enqueueMutation(database, jobId, { type: 'deletePhoto', photoId });
  });
  files.deleteFile(getPhotoPath(userId, jobId, photoId));
}

/** Adds a contact on site and selects it as the job's signer. */
export function addContact(
  engine: SyncEngine,
  jobId: string,
  values: Omit<ContactResponse, 'id' | 'lastSignedAt'>,
): void {
  const { database, createId } = engine.context;
  const contact = { ...values, id: createId() };
  engine.commitWrite(() => {
    enqueueMutation(database, jobId, { type: 'addContact', contact });
    writeSheetDraft(database, jobId, { contactId: contact.id });
  });
}

export function saveSheetDraft(
  engine: SyncEngine,
  jobId: string,
  values: Partial<SheetDraft>,
): void {
  writeSheetDraft(engine.context.database, jobId, values);
  engine.context.onChange('work');
}

/** Changes the draft only. The server learns of a fix when the sheet is submitted. */
export function setDefectFixed(
  engine: SyncEngine,
  jobId: string,
  defect: Defect,
  isFixed: boolean,
): void {
  const { database } = engine.context;
  const currentFixes =
    readSheetDraft(database, jobId).fixedDefects ??
    findLocalJob(database, jobId)?.job.sheetOutcome?.fixedDefects ??
    [];
  const fixedDefects = currentFixes.filter(({ id }) => id !== defect.id);
  if (isFixed) fixedDefects.push(getSheetDefect(defect));
  saveSheetDraft(engine, jobId, { fixedDefects });
}
