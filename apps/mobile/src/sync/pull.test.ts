import { randomUUID } from 'node:crypto';

import { createLift, deleteJob, deleteLift } from '@/api/generated';
import { clearPullCursor } from '@/db/pull-state';
import { listRecordIds } from '@/db/records';
import { lifts } from '@/db/schema';
import { findLiftDetail } from '@/features/lifts/repository';
import { DOORS_ITEM } from '@dev/testing/test-firm';
import { closeVisit, putResult } from '@dev/testing/visit-steps';
import {
  createStartedPhone,
  passAllItems,
  readJobDetail,
  signCurrentSheet,
} from '@tests/test-engine';
import { loseRequest } from '@tests/test-network';

import { saveResult } from './job-actions';

test("a pull merges the server's results with queued ones", async () => {
  const { visit, phone, engine, jobId, itemId } = await createStartedPhone();
  phone.network.injectFault('PUT /results', loseRequest, Infinity);
  await putResult(visit, DOORS_ITEM, { grade: 'na' });
  saveResult(engine, jobId, itemId, { grade: 'fail' });

  await engine.runSync();

  expect(
    readJobDetail(engine, jobId).entries.map((entry) => entry.grade),
  ).toEqual(['fail', 'na', 'unset']);
});

test('a closed job leaves the phone with its files', async () => {
  const { visit, phone, engine, jobId } = await createStartedPhone();
  passAllItems(engine, visit);
  await signCurrentSheet(engine, visit);
  await engine.runSync();
  await closeVisit(visit);

  await engine.runSync();

  expect(readJobDetail(engine, jobId)).toBeNull();
  expect(phone.services.files.contents.size).toBe(0);
});

test('queued work restores a job that an admin deleted', async () => {
  const { visit, engine, jobId, itemId } = await createStartedPhone();
  await deleteJob({ client: visit.admin.client, path: { id: jobId } });
  saveResult(engine, jobId, itemId, { grade: 'pass' });

  await engine.runSync();

  expect(readJobDetail(engine, jobId).isAssigned).toBe(true);
});

test.each([
  ['valid', {}, 451],
  ['invalid', { name: null }, 1],
])(
  'after a pull of 450 new lifts whose last is %s (%j), the phone has %i',
  async (_validity, lastLiftChanges, expectedCount) => {
    const { visit, phone, engine } = await createStartedPhone();
    const newLifts = Array.from({ length: 450 }, () => ({
      ...visit.lift,
      id: randomUUID(),
    }));
    Object.assign(newLifts[449], lastLiftChanges);
    phone.network.injectFault('GET /sync', async (request) => {
      const response = await fetch(request);
      return Response.json({ ...(await response.json()), lifts: newLifts });
    });

    await engine.runSync();

    expect(listRecordIds(engine.context.database, lifts)).toHaveLength(
      expectedCount,
    );
  },
);

describe('a deleted lift', () => {
  let engine, liftId;

  beforeEach(async () => {
    const { visit, engine: phoneEngine } = await createStartedPhone();
    const { client } = visit.admin;
    engine = phoneEngine;
    ({ id: liftId } = await createLift({
      client,
      body: {
        buildingId: visit.lift.buildingId,
        name: 'Goods Lift',
        type: 'goods',
      },
    }));
    await engine.runSync();
    await deleteLift({ client, path: { id: liftId } });
  });

  test('is removed by an incremental pull', async () => {
    await engine.runSync();

    expect(findLiftDetail(engine.context.database, liftId)).toBeNull();
  });

  test('is removed by a snapshot', async () => {
    clearPullCursor(engine.context.database);

    await engine.runSync();

    expect(findLiftDetail(engine.context.database, liftId)).toBeNull();
  });
});
