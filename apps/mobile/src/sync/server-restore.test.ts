// A restore from backup leaves a phone with acknowledged state that the server lacks.
import { randomUUID } from 'node:crypto';

import { updateStoredJob } from '@/db/jobs';
import { clearPullCursor } from '@/db/pull-state';
import { replaceRecords } from '@/db/records';
import { jobs } from '@/db/schema';
import { createVisit, fetchJob } from '@dev/testing/test-firm';
import {
  listRefusalCodes,
  openEngine,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { API_URL, createTestPhone, PHOTO_URI } from '@tests/test-phone';

import { addPhoto } from './job-actions';

const LOST_START = { status: 'in_progress', startedAt: '2026-01-05T09:00:00Z' };

let visit, phone, engine, database, itemId;

beforeEach(async () => {
  visit = await createVisit(API_URL);
  phone = createTestPhone();
  engine = await openEngine(phone, visit.technician);
  ({ database } = engine.context);
  [{ itemId }] = visit.job.template.items;
  await engine.runSync();
  // The server answers a cursor from before a restore as it answers none.
  clearPullCursor(database);
});

test('queued work arrives although the restore lost the start of its job', async () => {
  updateStoredJob(database, visit.job.id, (job) => ({ ...job, ...LOST_START }));
  passAllItems(engine, visit);
  await addPhoto(engine, visit.job.id, itemId, PHOTO_URI);
  await signCurrentSheet(engine, visit);

  await engine.runSync();

  expect(await fetchJob(visit)).toMatchObject({
    status: 'signed',
    startedAt: '2026-01-05T09:00:00Z',
    photos: [{ itemId }],
  });
});

test('a queued photo stays on the phone if the restore lost its job', async () => {
  const lostJob = { ...visit.job, ...LOST_START, id: randomUUID() };
  replaceRecords(database, jobs, [lostJob]);
  await addPhoto(engine, lostJob.id, itemId, PHOTO_URI);

  await engine.runSync();

  expect(listRefusalCodes(engine)).toEqual(['not_found']);
  expect(readJobDetail(engine, lostJob.id).isAssigned).toBe(false);
  expect(phone.services.files.contents.size).toBe(1);
});
