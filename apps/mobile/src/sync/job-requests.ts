// The request that sends each change to a job, and what its response stores.

import { hasErrorCode } from '@/api/errors';
import * as api from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import { findLocalJob, updateStoredJob } from '@/db/jobs';
import { findRecord, replaceRecords } from '@/db/records';
import { contacts } from '@/db/schema';
import { clearSheetEdits } from '@/db/sheet-drafts';
import type { JobMutation } from '@/domain/mutations';

import type { Batch, StoreResponse } from './batch';
import type { SyncContext } from './context';

/** `mutation` is that of the first row of `batch`. */
export async function sendJobBatch(
  context: SyncContext,
  batch: Batch,
  mutation: JobMutation,
): Promise<StoreResponse> {
  try {
    return await sendRequest(context, batch, mutation);
  } catch (error) {
    if (!hasErrorCode(error, 'job_not_started')) throw error;
  }
  // Work is queued only after Start, so a restore from backup has lost the start.
  const { database, client } = context;
  const [{ queueKey: id }] = batch;
  const startedAt = findLocalJob(database, id)?.job.startedAt;
  await api.startJob({ client, path: { id }, body: { startedAt } });
  return sendRequest(context, batch, mutation);
}

async function sendRequest(
  context: SyncContext,
  batch: Batch,
  mutation: JobMutation,
): Promise<StoreResponse> {
  const { database, client, transferClient, files } = context;
  const [{ queueKey: jobId }] = batch;
  const uploadOptions = {
    client: transferClient,
    bodySerializer: serializeMultipart,
  };

  function storeInJob(
    getChanges: (job: api.JobResponse) => Partial<api.JobResponse>,
  ): StoreResponse {
    return () =>
      updateStoredJob(database, jobId, (job) => ({
        ...job,
        ...getChanges(job),
      }));
  }

  switch (mutation.type) {
    case 'startJob': {
      const body = { startedAt: mutation.startedAt };
      const job = await api.startJob({ client, path: { id: jobId }, body });
      return storeInJob(() => job);
    }
    case 'saveResult': {
      const body = {
        results: batch.flatMap((row) =>
          row.mutation.type === 'saveResult' ? row.mutation.result : [],
        ),
      };
      const { results } = await api.saveResults({
        client,
        path: { jobId },
        body,
      });
      const itemIds = new Set(results.map((result) => result.itemId));
      return storeInJob((job) => ({
        results: [
          ...job.results.filter((result) => !itemIds.has(result.itemId)),
          ...results,
        ],
      }));
    }
    case 'addPhoto': {
      const { id, itemId, takenAt } = mutation.photo;
      const body = {
        id,
        jobId,
        itemId,
        takenAt,
        image: files.getFileBlob(mutation.filePath),
      };
      const photo = await api.uploadPhoto({ ...uploadOptions, body });
      return storeInJob((job) => ({
        photos: [...excludeRecord(job.photos, id), photo],
      }));
    }
    case 'deletePhoto': {
      const { id } = await api.deletePhoto({
        client,
        path: { id: mutation.photoId },
      });
      return storeInJob((job) => ({ photos: excludeRecord(job.photos, id) }));
    }
    case 'addContact': {
      const contact = await api.createContact({
        client,
        body: mutation.contact,
      });
      return () => replaceRecords(database, contacts, [contact]);
    }
    case 'submitJob': {
      const job = await api.submitJob({
        client,
        path: { id: jobId },
        body: mutation.submission,
      });
      return () => {
        updateStoredJob(database, jobId, () => job);
        clearSheetEdits(database, jobId);
      };
    }
    case 'signJob': {
      const { contactId } = mutation.signature;
      const body = {
        ...mutation.signature,
        jobId,
        // A contact that the server refused must not cost the signature.
        contactId: findRecord(database, contacts, contactId)?.id ?? null,
        image: files.getFileBlob(mutation.filePath),
      };
      const signature = await api.uploadSignature({ ...uploadOptions, body });
      return storeInJob(() => ({
        status: 'signed',
        signedAt: signature.signedAt,
        signature,
      }));
    }
  }
}

function excludeRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
): Item[] {
  return records.filter((record) => record.id !== id);
}
