import { resolveDefect, returnLiftToService } from '@/api/generated';
import { hasSheetDrafts } from '@/db/sheet-drafts';
import { findLiftState } from '@/features/defects/repository';
import {
  DEFECT_NOTE,
  fetchDefects,
  fetchLift,
  reportDefect,
} from '@dev/testing/defect-steps';
import { ALARM_ITEM, assignJob, createJob } from '@dev/testing/test-firm';
import {
  createStartedPhone,
  getCounts,
  passAllItems,
} from '@tests/test-engine';
import { loseRequest } from '@tests/test-network';
import { readOutcome, readSheet, saveServiceAnswer } from '@tests/test-sheets';

import { saveResult, setDefectFixed } from './job-actions';
import { withdrawSheet } from './remote-sign-off';
import { submitSheet } from './sign-off-actions';

const DEFECT_FREE_LIFT = {
  isInService: true,
  hasUnsafeDefect: false,
  defects: [],
};
const UNSAFE_LIFT = {
  isInService: false,
  hasUnsafeDefect: true,
  defects: [{ itemText: ALARM_ITEM, severity: 'unsafe', note: DEFECT_NOTE }],
};

let visit, phone, engine, jobId, itemId, database;

beforeEach(async () => {
  ({ visit, phone, engine, jobId, itemId } = await createStartedPhone());
  ({ database } = engine.context);
  passAllItems(engine, visit);
});

function submitCurrentSheet({ leftInService }) {
  saveServiceAnswer(engine, jobId, leftInService);
  submitSheet(engine, readSheet(engine, jobId));
}

function readLiftSummary() {
  const { lift, openDefects } = findLiftState(database, visit.lift.id);
  return {
    isInService: lift.outOfServiceAt === null,
    hasUnsafeDefect: lift.hasUnsafeDefect,
    defects: openDefects.map(({ itemText, severity, note }) => ({
      itemText,
      severity,
      note,
    })),
  };
}

/** Returns the lift with the sheet queued, and again once the server has applied it. */
async function readLiftAroundSync() {
  const predicted = readLiftSummary();
  await engine.runSync();
  return [predicted, readLiftSummary()];
}

async function syncAndWithdraw() {
  await engine.runSync();
  await withdrawSheet(engine, jobId);
}

function setAlarmFixed(isFixed) {
  const [defect] = readOutcome(engine, jobId).earlierDefects;
  setDefectFixed(engine, jobId, defect, isFixed);
}

describe('a sheet with an unsafe Fail', () => {
  beforeEach(() => {
    saveResult(engine, jobId, itemId, { grade: 'fail', severity: 'unsafe' });
    saveResult(engine, jobId, itemId, { note: DEFECT_NOTE });
    submitCurrentSheet({ leftInService: false });
  });

  test('changes the lift before and after it is sent', async () => {
    expect(await readLiftAroundSync()).toEqual([UNSAFE_LIFT, UNSAFE_LIFT]);
  });

  test('still changes the lift when the pull after it is lost', async () => {
    phone.network.injectFault('GET /sync', loseRequest, Infinity);

    await engine.runSync();

    expect(getCounts(engine).pendingCount).toBe(0);
    expect(engine.status.getState().connection).toBe('offline');
    expect(readLiftSummary()).toEqual(UNSAFE_LIFT);
  });

  test('stops changing the lift when it is refused', async () => {
    await assignJob(visit, visit.admin);

    expect(await readLiftAroundSync()).toEqual([UNSAFE_LIFT, DEFECT_FREE_LIFT]);
  });

  test("does not override an admin's later changes", async () => {
    const { client } = visit.admin;
    await engine.runSync();
    const [{ id }] = await fetchDefects(visit);
    await resolveDefect({ client, path: { id }, body: { note: 'Replaced.' } });
    await returnLiftToService({ client, path: { id: visit.lift.id } });

    await engine.runSync();

    expect(readLiftSummary()).toEqual(DEFECT_FREE_LIFT);
  });

  test('is undone by a correction that passes the item', async () => {
    await syncAndWithdraw();

    saveResult(engine, jobId, itemId, { grade: 'pass' });
    submitCurrentSheet({ leftInService: true });

    expect(await readLiftAroundSync()).toEqual([
      DEFECT_FREE_LIFT,
      DEFECT_FREE_LIFT,
    ]);
  });
});

describe("with another job's unsafe defect and outage", () => {
  beforeEach(async () => {
    const otherVisit = { ...visit, job: await createJob(visit) };
    await reportDefect(otherVisit, 'unsafe', { leftInService: false });
  });

  test('a sheet from a phone that has not pulled them ends no outage', async () => {
    submitCurrentSheet({ leftInService: true });

    await engine.runSync();

    expect((await fetchLift(visit)).outOfServiceAt).not.toBeNull();
  });

  describe('on the phone', () => {
    beforeEach(() => engine.runSync());

    test('a Pass alone leaves the defect open', async () => {
      submitCurrentSheet({ leftInService: false });

      expect(await readLiftAroundSync()).toEqual([UNSAFE_LIFT, UNSAFE_LIFT]);
    });

    test('a Fail with a lower severity continues the defect as unsafe', async () => {
      saveResult(engine, jobId, itemId, {
        grade: 'fail',
        severity: 'monitor',
        note: DEFECT_NOTE,
      });
      submitCurrentSheet({ leftInService: false });

      expect(await readLiftAroundSync()).toEqual([UNSAFE_LIFT, UNSAFE_LIFT]);
    });

    test('a fix mark resolves the defect', async () => {
      setAlarmFixed(true);
      submitCurrentSheet({ leftInService: true });

      expect(await readLiftAroundSync()).toEqual([
        DEFECT_FREE_LIFT,
        DEFECT_FREE_LIFT,
      ]);
    });

    test('a correction that removes the fix mark reopens the defect', async () => {
      setAlarmFixed(true);
      submitCurrentSheet({ leftInService: true });
      await syncAndWithdraw();

      setAlarmFixed(false);
      submitCurrentSheet({ leftInService: false });

      expect(await readLiftAroundSync()).toEqual([UNSAFE_LIFT, UNSAFE_LIFT]);
    });

    test('a fix mark counts as unsent work', () => {
      setAlarmFixed(true);

      expect(hasSheetDrafts(database)).toBe(true);
    });
  });
});
