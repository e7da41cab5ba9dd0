// Queued work that meets a change made meanwhile by the admin or on another phone.
import { deleteContact, deletePhoto } from '@/api/generated';
import { listOutboxRows, updateOutboxRows } from '@/db/outbox';
import { readSheetDraft } from '@/db/sheet-drafts';
import { getSite } from '@/features/jobs/repository';
import { ALARM_ITEM, assignJob, fetchJob } from '@dev/testing/test-firm';
import { gradeVisit, putResult, submitVisit } from '@dev/testing/visit-steps';
import {
  createStartedPhone,
  listRefusalCodes,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { loseRequest, loseResponse } from '@tests/test-network';
import { PHOTO_URI } from '@tests/test-phone';

import { addContact, addPhoto } from './job-actions';
import { discardRows, retryQueue } from './outbox-actions';

let visit, phone, engine, jobId, itemId, database;

beforeEach(async () => {
  ({ visit, phone, engine, jobId, itemId } = await createStartedPhone());
  ({ database } = engine.context);
});

describe.each([
  ['the response to Submit', 'POST /jobs', loseResponse],
  ['the signature request', 'POST /signatures', loseRequest],
])('when a job is reassigned after %s was lost', (_, requestPrefix, fault) => {
  beforeEach(async () => {
    phone.network.injectFault(requestPrefix, fault);
    passAllItems(engine, visit);
    await signCurrentSheet(engine, visit);
    await engine.runSync();
    await assignJob(visit, visit.admin);
    await engine.forceSync();
  });

  async function assignBackAndRetry() {
    await assignJob(visit, visit.technician);
    retryQueue(engine, jobId);
    await engine.forceSync();
  }

  test('Retry delivers the signature once the job is assigned back', async () => {
    await assignBackAndRetry();

    expect((await fetchJob(visit)).status).toBe('signed');
  });

  test('the signature is outdated if a result changed meanwhile', async () => {
    await putResult({ ...visit, technician: visit.admin }, ALARM_ITEM, {
      grade: 'na',
    });

    await assignBackAndRetry();

    expect(listRefusalCodes(engine)).toEqual(['job_sheet_outdated']);
  });

  test('the signature is outdated if another sheet was submitted meanwhile', async () => {
    await submitVisit({ ...visit, technician: visit.admin });

    await assignBackAndRetry();

    expect(listRefusalCodes(engine)).toEqual(['job_sheet_outdated']);
  });
});

test('a repeated upload does not bring back a photo that another phone removed', async () => {
  phone.network.injectFault('POST /photos', loseResponse);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);
  await engine.runSync();
  phone.network.injectFault('POST /photos', loseRequest, Infinity);
  const [{ id }] = readJobDetail(engine, jobId).job.photos;
  await deletePhoto({ client: visit.technician.client, path: { id } });
  await engine.runSync();

  phone.network.clearFaults();
  await engine.forceSync();

  expect(readJobDetail(engine, jobId).job.photos).toEqual([]);
});

test('a repeated request does not bring back a contact that the admin deleted', async () => {
  const { buildingId } = visit.lift;
  phone.network.injectFault('POST /contacts', loseResponse);
  addContact(engine, jobId, {
    buildingId,
    name: 'Sam Hirst',
    email: 'sam@example.com',
    phone: null,
  });
  await engine.runSync();
  phone.network.injectFault('POST /contacts', loseRequest, Infinity);
  const id = readSheetDraft(database, jobId).contactId;
  await deleteContact({ client: visit.admin.client, path: { id } });
  await engine.runSync();

  phone.network.clearFaults();
  await engine.forceSync();

  expect(getSite(database, buildingId).contacts).toMatchObject([
    { name: 'Priya Nair' },
  ]);
});

test("discarding a photo that the signer saw keeps the signature off another phone's sheet", async () => {
  await addPhoto(engine, jobId, itemId, PHOTO_URI);
  updateOutboxRows(database, listOutboxRows(database), { state: 'failed' });
  const photoRows = listOutboxRows(database);
  await gradeVisit(visit);
  await submitVisit(visit);
  await engine.runSync();
  await signCurrentSheet(engine, visit);

  discardRows(engine, photoRows);
  await engine.runSync();

  expect(listRefusalCodes(engine)).toEqual(['job_sheet_outdated']);
});
