// Advances a visit's job through the API, as another phone of its technician would.
import * as api from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';

import { createTestPng } from './images';
import { getItemId, type TestVisit } from './test-firm';

export async function startVisit({
  technician,
  job,
}: TestVisit): Promise<void> {
  await api.startJob({ client: technician.client, path: { id: job.id } });
}

export async function putResult(
  visit: TestVisit,
  itemText: string,
  values: Partial<api.ResultUpdate> = {},
): Promise<void> {
  await api.saveResult({
    client: visit.technician.client,
    path: { jobId: visit.job.id, itemId: getItemId(visit, itemText) },
    body: { grade: 'pass', updatedAt: new Date().toISOString(), ...values },
  });
}

/** Starts the job and passes every item. */
export async function gradeVisit(visit: TestVisit): Promise<void> {
  await startVisit(visit);
  for (const { text } of visit.job.template.items) await putResult(visit, text);
}

export async function attachPhoto(
  visit: TestVisit,
  itemText: string,
  image = new Blob([createTestPng()]),
): Promise<void> {
  await api.uploadPhoto({
    client: visit.technician.client,
    bodySerializer: serializeMultipart,
    body: { jobId: visit.job.id, itemId: getItemId(visit, itemText), image },
  });
}

export async function submitVisit({
  technician,
  job,
}: TestVisit): Promise<void> {
  await api.submitJob({ client: technician.client, path: { id: job.id } });
}

/** Submits and signs a job that is already graded. */
export async function signVisit(visit: TestVisit): Promise<void> {
  const { technician, job, contact } = visit;
  await submitVisit(visit);
  await api.uploadSignature({
    client: technician.client,
    bodySerializer: serializeMultipart,
    body: {
      jobId: job.id,
      contactId: contact.id,
      signerName: contact.name,
      image: new Blob([createTestPng()]),
    },
  });
}

/** Starts the job, passes every item and signs the sheet. */
export async function completeVisit(visit: TestVisit): Promise<void> {
  await gradeVisit(visit);
  await signVisit(visit);
}

export async function closeVisit({ admin, job }: TestVisit): Promise<void> {
  await api.closeJob({ client: admin.client, path: { id: job.id } });
}
