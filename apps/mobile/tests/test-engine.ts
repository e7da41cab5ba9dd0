import type { SessionResponse } from '@/api/generated';
import { listOutboxRows } from '@/db/outbox';
import { findJobDetail } from '@/features/jobs/repository';
import { saveResult, startJob } from '@/sync/job-actions';
import { signSheet } from '@/sync/sign-off-actions';
import type { SyncEngine } from '@/sync/sync-engine';
import { openUserData, type UserData } from '@/sync/user-data';
import { createTestPng } from '@dev/testing/images';
import { createVisit, type TestVisit } from '@dev/testing/test-firm';

import { API_URL, createTestPhone, type TestPhone } from './test-phone';
import { readSheet } from './test-sheets';

const openedUserData: UserData[] = [];

afterEach(() =>
  Promise.all(
    openedUserData.splice(0).map((userData) => userData.closeUserData()),
  ),
);

/** Opens a user's sync engine, without the triggers that the app adds. */
export async function openEngine(
  phone: TestPhone,
  { token, user }: SessionResponse,
) {
  const userData = await openUserData(phone.services, {
    userId: user.uid,
    token,
    onChange: jest.fn(),
    onSessionError: jest.fn(),
  });
  openedUserData.push(userData);
  return userData.engine;
}

/** Returns a technician's phone that has started the visit's job and has synced. */
export async function createStartedPhone(apiUrl = API_URL) {
  const visit = await createVisit(apiUrl);
  const phone = createTestPhone(apiUrl);
  const engine = await openEngine(phone, visit.technician);
  await engine.runSync();
  startJob(engine, visit.job.id);
  await engine.runSync();
  return {
    visit,
    phone,
    engine,
    jobId: visit.job.id,
    itemId: visit.job.template.items[0].itemId,
  };
}

export function readJobDetail(engine: SyncEngine, jobId: string) {
  return findJobDetail(engine.context.database, jobId);
}

export function passAllItems(engine: SyncEngine, { job }: TestVisit) {
  for (const { itemId } of job.template.items)
    saveResult(engine, job.id, itemId, { grade: 'pass' });
}

/** Signs the sheet that the phone currently shows. */
export function signCurrentSheet(
  engine: SyncEngine,
  visit: TestVisit,
  signer = visit.contact,
) {
  const sheet = readSheet(engine, visit.job.id);
  return signSheet(engine, sheet, signer, createTestPng().toString('base64'));
}

export function getCounts(engine: SyncEngine) {
  const { pendingCount, attentionCount } = engine.status.getState();
  return { pendingCount, attentionCount };
}

export function waitUntilOutboxIsEmpty(engine: SyncEngine) {
  return new Promise<void>((resolve) => {
    engine.status.subscribe(({ pendingCount, attentionCount }) => {
      if (pendingCount + attentionCount === 0) resolve();
    });
  });
}

export function listRefusalCodes(engine: SyncEngine) {
  return listOutboxRows(engine.context.database).flatMap(
    ({ refusal }) => refusal?.code ?? [],
  );
}
