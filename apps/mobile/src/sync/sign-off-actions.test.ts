import { readSheetDraft } from '@/db/sheet-drafts';
import { startTestServer } from '@dev/server-process';
import { ALARM_ITEM, fetchJob } from '@dev/testing/test-firm';
import { putResult } from '@dev/testing/visit-steps';
import {
  createStartedPhone,
  getCounts,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { loseResponse } from '@tests/test-network';
import { PHOTO_URI } from '@tests/test-phone';

import { addContact, addPhoto } from './job-actions';

test.each(['POST /jobs', 'POST /signatures'])(
  'a lost response to %s does not turn the sign-off into a refusal',
  async (requestPrefix) => {
    const { visit, phone, engine } = await createStartedPhone();
    phone.network.injectFault(requestPrefix, loseResponse);
    passAllItems(engine, visit);
    await signCurrentSheet(engine, visit);

    await engine.runSync();
    await engine.forceSync();

    expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
    expect((await fetchJob(visit)).status).toBe('signed');
  },
);

test('a signature arrives although the server refuses its new contact', async () => {
  const { visit, engine, jobId } = await createStartedPhone();
  passAllItems(engine, visit);
  addContact(engine, jobId, {
    buildingId: visit.lift.buildingId,
    name: 'Sam Hirst',
    email: 'sam@office.local',
    phone: null,
  });
  const { contactId } = readSheetDraft(engine.context.database, jobId);
  await signCurrentSheet(engine, visit, { id: contactId, name: 'Sam Hirst' });

  await engine.runSync();

  expect(getCounts(engine).attentionCount).toBe(1);
  expect((await fetchJob(visit)).signature.signerName).toBe('Sam Hirst');
});

describe('when another phone changed a result after the signer saw it', () => {
  let visit, engine, jobId;

  beforeEach(async () => {
    ({ visit, engine, jobId } = await createStartedPhone());
    await putResult(visit, ALARM_ITEM, {
      grade: 'na',
      updatedAt: new Date(Date.now() + 60_000).toISOString(),
    });
    passAllItems(engine, visit);
    await signCurrentSheet(engine, visit);
    await engine.runSync();
  });

  test('the job is reopened on the phone', () => {
    expect(readJobDetail(engine, jobId).job).toMatchObject({
      status: 'in_progress',
      sheetId: null,
      signature: null,
    });
  });

  test('a new sign-off replaces the refused rows', async () => {
    await signCurrentSheet(engine, visit);
    await engine.runSync();

    expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
    expect((await fetchJob(visit)).status).toBe('signed');
  });
});

describe('on the in-memory server', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer('memory');
  });
  afterAll(() => server.stopServer());

  test('a whole visit arrives', async () => {
    const { visit, engine, jobId, itemId } = await createStartedPhone(
      server.url,
    );
    passAllItems(engine, visit);
    await addPhoto(engine, jobId, itemId, PHOTO_URI);
    await signCurrentSheet(engine, visit);

    await engine.runSync();

    expect(await fetchJob(visit)).toMatchObject({
      status: 'signed',
      labourMinutes: 55,
      photos: [{ itemId }],
    });
  });
});
