import { listOutboxRows, updateOutboxRows } from '@/db/outbox';
import { fetchJob } from '@dev/testing/test-firm';
import {
  createStartedPhone,
  getCounts,
  waitUntilOutboxIsEmpty,
} from '@tests/test-engine';
import { PHOTO_URI } from '@tests/test-phone';

import { addPhoto } from './job-actions';

let visit, phone, engine;

beforeEach(async () => {
  const { jobId, itemId, ...startedPhone } = await createStartedPhone();
  ({ visit, phone, engine } = startedPhone);
  await addPhoto(engine, jobId, itemId, PHOTO_URI);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a failed upload is retried after five minutes without any event', async () => {
  const { database } = engine.context;
  updateOutboxRows(database, listOutboxRows(database), { state: 'failed' });
  jest.useFakeTimers({ advanceTimers: true });
  await engine.runSync();

  jest.advanceTimersByTime(5 * 60_000);
  await waitUntilOutboxIsEmpty(engine);
  // The pull that follows must not outlive the fake timers.
  await engine.stopSync();

  expect((await fetchJob(visit)).photos).toHaveLength(1);
});

test('forceSync resolves on a full disk', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  phone.services.databases.setReadOnly(true);

  await expect(engine.forceSync()).resolves.toBeUndefined();
});

describe('when the disk fills before a response is stored', () => {
  beforeEach(async () => {
    phone.network.injectFault('POST /photos', (request) => {
      phone.services.databases.setReadOnly(true);
      return fetch(request);
    });
    await engine.runSync();
  });

  test('the change stays queued', () => {
    expect(getCounts(engine)).toEqual({ pendingCount: 1, attentionCount: 0 });
  });

  test('the loop recovers by itself once space returns', async () => {
    phone.services.databases.setReadOnly(false);

    await waitUntilOutboxIsEmpty(engine);

    expect((await fetchJob(visit)).photos).toHaveLength(1);
  });
});
