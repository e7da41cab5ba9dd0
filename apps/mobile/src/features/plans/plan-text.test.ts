import { describeLiftTypes, previewNextJob } from './plan-text';

const CALENDAR = { timeZone: 'Europe/London', today: '2027-10-10' };
const PLAN = {
  active: true,
  startDate: '2027-01-01',
  intervalDays: 30,
  // 00:30 on 5 October in London.
  lastClosedAt: '2027-10-04T23:30:00Z',
  currentJobStatus: 'scheduled',
  currentJobScheduledAt: '2027-11-08T09:00:00Z',
} as const;

test('unchanged dates preview the date that the job was moved to', () => {
  expect(previewNextJob(PLAN, CALENDAR, PLAN).title).toBe(
    'Next job on 8 Nov 2027',
  );
});

test("a new interval counts from the closing date in the firm's zone", () => {
  expect(
    previewNextJob({ ...PLAN, intervalDays: 10 }, CALENDAR, PLAN).title,
  ).toBe('Next job moves to 15 Oct 2027');
});

test('a started job postpones the next until it is closed', () => {
  expect(
    previewNextJob(PLAN, CALENDAR, { ...PLAN, currentJobStatus: 'in_progress' })
      .title,
  ).toBe('Next job on 9 Nov 2027 or later');
});

test('an inactive plan previews its reactivation', () => {
  expect(previewNextJob(PLAN, CALENDAR, { ...PLAN, active: false }).title).toBe(
    'If reactivated, due on 4 Nov 2027',
  );
});

test('a first job in the past is overdue', () => {
  expect(previewNextJob(PLAN, CALENDAR)).toMatchObject({
    title: 'First job on 31 Jan 2027',
    isOverdue: true,
  });
});

test('lift types are counted, most frequent first', () => {
  expect(
    describeLiftTypes([
      { type: 'goods' },
      { type: 'traction' },
      { type: 'traction' },
    ]),
  ).toBe('2\u00a0Traction · 1\u00a0Goods');
});
