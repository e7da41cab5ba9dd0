import { millisecondsInDay } from 'date-fns/constants';

import { logOut } from '@/api/generated';
import { enqueueMutation, listOutboxRows } from '@/db/outbox';
import {
  assignJob,
  createJob,
  createSession,
  createTechnician,
  fetchJob,
} from '@dev/testing/test-firm';
import {
  createStartedPhone,
  getCounts,
  openEngine,
  passAllItems,
  readJobDetail,
  waitUntilOutboxIsEmpty,
} from '@tests/test-engine';
import { loseRequest, loseResponse, respondWith } from '@tests/test-network';

import { saveResult, startJob } from './job-actions';
import { discardRows, retryQueue } from './outbox-actions';

test('consecutive edits of one item merge into one row', async () => {
  const { engine, jobId, itemId } = await createStartedPhone();

  saveResult(engine, jobId, itemId, { grade: 'fail' });
  saveResult(engine, jobId, itemId, { note: 'Silent' });

  expect(listOutboxRows(engine.context.database)).toMatchObject([
    { mutation: { result: { grade: 'fail', note: 'Silent' } } },
  ]);
});

test('consecutive results travel in one request', async () => {
  const { visit, phone, engine, jobId } = await createStartedPhone();
  passAllItems(engine, visit);

  await engine.runSync();

  expect(
    phone.network.requestLog.filter((line) => line.startsWith('PUT')),
  ).toEqual([`PUT /results/${jobId}`]);
});

test('Fail stands when it follows a Pass whose response was lost', async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  phone.network.injectFault('PUT /results', loseResponse);
  saveResult(engine, jobId, itemId, { grade: 'pass' });
  await engine.runSync();

  saveResult(engine, jobId, itemId, { grade: 'fail' });
  await engine.forceSync();

  expect((await fetchJob(visit)).results).toMatchObject([{ grade: 'fail' }]);
});

test('an edit wins after the device clock is set back 24 hours', async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  saveResult(engine, jobId, itemId, { grade: 'pass' });
  await engine.runSync();

  phone.services.getDeviceTimeMs.mockImplementation(
    () => Date.now() - millisecondsInDay,
  );
  saveResult(engine, jobId, itemId, { grade: 'fail' });
  await engine.runSync();

  expect((await fetchJob(visit)).results).toMatchObject([{ grade: 'fail' }]);
});

test.each([
  ['a 503', respondWith(503)],
  ["a captive portal's 200", respondWith(200, '<html></html>')],
])('the queue drains by itself after %s', async (_description, fault) => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  phone.network.injectFault('PUT /results', fault);

  saveResult(engine, jobId, itemId, { grade: 'pass' });
  await waitUntilOutboxIsEmpty(engine);

  expect((await fetchJob(visit)).results).toHaveLength(1);
});

test('the queue drains while the phone wrongly reports no connection', async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  phone.network.isReportedConnected = false;

  saveResult(engine, jobId, itemId, { grade: 'pass' });
  await waitUntilOutboxIsEmpty(engine);

  expect((await fetchJob(visit)).results).toHaveLength(1);
});

test('the queue drains when the connection returns without an event', async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  phone.network.isReachable = false;
  saveResult(engine, jobId, itemId, { grade: 'pass' });
  await engine.runSync();

  phone.network.isReachable = true;
  await waitUntilOutboxIsEmpty(engine);

  expect((await fetchJob(visit)).results).toHaveLength(1);
});

test("one job's failing request does not block another job", async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  const otherJob = await createJob(visit);
  phone.network.injectFault('PUT /results', loseRequest);
  saveResult(engine, jobId, itemId, { grade: 'pass' });
  startJob(engine, otherJob.id);

  await engine.runSync();

  expect((await fetchJob({ ...visit, job: otherJob })).status).toBe(
    'in_progress',
  );
});

test('every change arrives after a lost Start response and a new sign-in', async () => {
  const { visit, phone, engine } = await createStartedPhone();
  const secondVisit = { ...visit, job: await createJob(visit) };
  phone.network.injectFault('POST /jobs', loseResponse);
  startJob(engine, secondVisit.job.id);
  passAllItems(engine, secondVisit);
  await engine.runSync();
  await logOut({ client: visit.technician.client });
  await engine.forceSync();
  await engine.stopSync();

  const newEngine = await openEngine(
    phone,
    await createSession(visit.apiUrl, visit.technician),
  );
  await newEngine.runSync();

  expect(getCounts(newEngine)).toEqual({ pendingCount: 0, attentionCount: 0 });
  expect((await fetchJob(secondVisit)).results).toHaveLength(3);
});

test('an exception between two writes persists neither', async () => {
  const { engine, jobId } = await createStartedPhone();
  const { database } = engine.context;

  expect(() =>
    engine.commitWrite(() => {
      enqueueMutation(database, jobId, { type: 'deletePhoto', photoId: jobId });
      throw new Error('second write failed');
    }),
  ).toThrow('second write failed');
  expect(listOutboxRows(database)).toEqual([]);
});

describe('when the job was reassigned before its result arrived', () => {
  let visit, engine, jobId;

  beforeEach(async () => {
    ({ visit, engine, jobId } = await createStartedPhone());
    await assignJob(visit, await createTechnician(visit, 'Ewa Zielińska'));
    passAllItems(engine, visit);
    await engine.runSync();
  });

  test("the rows are kept with the server's reason", () => {
    const codes = listOutboxRows(engine.context.database).map(
      (row) => row.refusal.code,
    );

    expect(codes).toEqual(Array(3).fill('job_not_assigned'));
  });

  test('the results are rolled back on screen', () => {
    expect(readJobDetail(engine, jobId).job.resultsByItemId).toEqual({});
  });

  test('Retry sends the rows once the job is assigned back', async () => {
    await assignJob(visit, visit.technician);

    retryQueue(engine, jobId);
    await engine.runSync();

    expect((await fetchJob(visit)).results).toHaveLength(3);
  });

  test('Discard removes the job from the phone', () => {
    discardRows(engine, listOutboxRows(engine.context.database));

    expect(readJobDetail(engine, jobId)).toBeNull();
  });
});
