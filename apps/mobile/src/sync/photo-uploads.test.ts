import { fetchJob } from '@dev/testing/test-firm';
import {
  createStartedPhone,
  getCounts,
  openEngine,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { loseRequest, loseResponse } from '@tests/test-network';
import { PHOTO_URI } from '@tests/test-phone';

import { addPhoto, removePhoto } from './job-actions';

async function repeatSync(engine, count) {
  for (let index = 0; index < count; index += 1) await engine.forceSync();
}

function listUploadStates(engine, jobId) {
  return readJobDetail(engine, jobId).job.photos.map(
    (photo) => photo.uploadState,
  );
}

let visit, phone, engine, jobId, itemId;

beforeEach(async () => {
  ({ visit, phone, engine, jobId, itemId } = await createStartedPhone());
});

test('adding a photo deletes its full-size original', async () => {
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  expect(phone.services.files.deletedTemporaryUris).toEqual([PHOTO_URI]);
});

test('a photo that is sent eight times exists once', async () => {
  phone.network.injectFault('POST /photos', loseResponse, 7);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  await repeatSync(engine, 8);

  expect((await fetchJob(visit)).photos).toHaveLength(1);
  expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
});

describe('when the connection drops after 4 of 20 photos', () => {
  beforeEach(async () => {
    phone.network.injectFault('POST /photos', (request) => fetch(request), 4);
    phone.network.injectFault('POST /photos', loseRequest);
    for (let index = 0; index < 20; index += 1) {
      await addPhoto(
        engine,
        jobId,
        visit.job.template.items[index % 2].itemId,
        PHOTO_URI,
      );
    }
    await engine.runSync();
  });

  test('16 show as pending', () => {
    expect(
      listUploadStates(engine, jobId).filter((state) => state === 'pending'),
    ).toHaveLength(16);
  });

  test('the rest upload afterwards', async () => {
    await engine.forceSync();

    expect((await fetchJob(visit)).photos).toHaveLength(20);
  });
});

test('an upload shows as failed after five failures', async () => {
  phone.network.injectFault('POST /photos', loseRequest, 5);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  await repeatSync(engine, 5);

  expect(listUploadStates(engine, jobId)).toEqual(['failed']);
});

test('failures while the phone reports no connection are not counted', async () => {
  phone.network.setOnline(false);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  await repeatSync(engine, 5);

  expect(listUploadStates(engine, jobId)).toEqual(['pending']);
});

test('a failed upload blocks the sign-off but not later results', async () => {
  phone.network.injectFault('POST /photos', loseRequest, Infinity);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);
  await repeatSync(engine, 5);
  await engine.stopSync();
  const restartedEngine = await openEngine(phone, visit.technician);

  passAllItems(restartedEngine, visit);
  await signCurrentSheet(restartedEngine, visit);
  await restartedEngine.runSync();

  expect(await fetchJob(visit)).toMatchObject({
    sheetId: null,
    results: [{}, {}, {}],
  });
});

test('removing an unsent photo cancels its upload and deletes its file', async () => {
  await addPhoto(engine, jobId, itemId, PHOTO_URI);

  removePhoto(engine, jobId, readJobDetail(engine, jobId).job.photos[0].id);

  expect(getCounts(engine).pendingCount).toBe(0);
  expect(phone.services.files.contents.size).toBe(0);
});

test('removing a photo whose upload response was lost deletes it on the server', async () => {
  phone.network.injectFault('POST /photos', loseResponse);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);
  await engine.runSync();

  removePhoto(engine, jobId, readJobDetail(engine, jobId).job.photos[0].id);
  await engine.forceSync();

  expect((await fetchJob(visit)).photos).toEqual([]);
});
