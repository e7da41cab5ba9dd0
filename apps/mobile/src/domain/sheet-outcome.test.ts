import { buildDisplayedOutcome } from './sheet-outcome';

const DEFECT = {
  id: 'defect',
  itemId: 'alarm',
  severity: 'repair_soon',
  firstJobId: 'earlier-job',
  lastJobId: 'earlier-job',
};
const UNSAFE_DEFECT = { ...DEFECT, severity: 'unsafe' };
const FAILURE = { itemId: 'alarm', grade: 'fail', severity: 'monitor' };
const UNSAFE_FAILURE = { ...FAILURE, severity: 'unsafe' };
const OUTAGE = { outOfServiceAt: '2027-01-07T17:00:00Z' };
const IN_SERVICE = { leftInService: true, fixedDefects: [], openDefects: [] };

function buildOutcome({
  entries = [],
  openDefects = [],
  outOfServiceAt = null,
  sheetId = null,
  sheetOutcome = null,
  fixedDefects = null,
  serviceAnswer = null,
}) {
  return buildDisplayedOutcome(
    { job: { id: 'job', sheetId, sheetOutcome }, entries },
    { lift: { outOfServiceAt }, openDefects },
    { fixedDefects, serviceAnswer },
  );
}

describe('leftInService', () => {
  test.each([
    [true, 'a lift in service', {}],
    [false, 'a lift out of service', OUTAGE],
    [true, 'a Fail that is not unsafe', { entries: [FAILURE] }],
    [null, 'an unsafe Fail', { entries: [UNSAFE_FAILURE] }],
    [null, 'an open unsafe defect', { openDefects: [UNSAFE_DEFECT] }],
    [
      null,
      'an unsafe defect that fails again with a lower severity',
      { openDefects: [UNSAFE_DEFECT], entries: [FAILURE] },
    ],
    [
      true,
      'a fixed unsafe defect',
      { openDefects: [UNSAFE_DEFECT], fixedDefects: [UNSAFE_DEFECT] },
    ],
    [
      true,
      'an answer given after the unsafe Fail',
      {
        entries: [UNSAFE_FAILURE],
        serviceAnswer: { leftInService: true, knownHazards: ['alarm'] },
      },
    ],
    [
      null,
      'an answer given before the unsafe Fail',
      {
        entries: [UNSAFE_FAILURE],
        serviceAnswer: { leftInService: true, knownHazards: [] },
      },
    ],
    [
      null,
      'an outage reported since the withdrawn sheet',
      { ...OUTAGE, sheetOutcome: IN_SERVICE },
    ],
    [
      false,
      'a withdrawn sheet that reported an outage',
      { sheetOutcome: { ...IN_SERVICE, leftInService: false } },
    ],
    [
      true,
      'a submitted sheet, whatever happened since',
      { ...OUTAGE, sheetId: 'sheet', sheetOutcome: IN_SERVICE },
    ],
  ])('is %s for %s', (expected, _description, state) => {
    expect(buildOutcome(state).leftInService).toBe(expected);
  });
});

test('a Fail wins over a fix mark', () => {
  const outcome = buildOutcome({
    entries: [FAILURE],
    openDefects: [DEFECT],
    fixedDefects: [DEFECT],
  });

  expect(outcome).toMatchObject({ fixedDefects: [], openDefects: [] });
});

test('a defect that only this job found is not an earlier defect', () => {
  const outcome = buildOutcome({
    openDefects: [{ ...DEFECT, firstJobId: 'job', lastJobId: 'job' }],
  });

  expect(outcome.earlierDefects).toEqual([]);
});

test('a submitted sheet omits a defect found since', () => {
  const outcome = buildOutcome({
    sheetId: 'sheet',
    sheetOutcome: IN_SERVICE,
    openDefects: [DEFECT],
  });

  expect(outcome.openDefects).toEqual([]);
});

describe('a defect that the withdrawn sheet fixed', () => {
  const sheetOutcome = { ...IN_SERVICE, fixedDefects: [DEFECT] };

  test('starts as fixed', () => {
    expect(buildOutcome({ sheetOutcome }).fixedDefects).toEqual([DEFECT]);
  });

  test('is still open once its mark is removed', () => {
    const outcome = buildOutcome({ sheetOutcome, fixedDefects: [] });

    expect(outcome.openDefects).toEqual([DEFECT]);
  });
});
