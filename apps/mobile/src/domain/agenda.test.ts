import { buildAgenda } from './agenda';

const CALENDAR = { timeZone: 'Pacific/Auckland', today: '2027-01-08' };

function buildJob(values) {
  const timestamps = { scheduledAt: null, startedAt: null, signedAt: null };
  return {
    jobNumber: 1001,
    status: 'scheduled',
    sheetId: null,
    ...timestamps,
    ...values,
  };
}

test.each([
  ['missedJobs', { scheduledAt: '2027-01-07T23:59:00+13:00' }],
  ['todayJobs', { scheduledAt: '2027-01-08T00:00:00+13:00' }],
  ['todayJobs', { scheduledAt: '2027-01-08T23:59:00+13:00' }],
  ['upcomingJobs', { scheduledAt: '2027-01-09T00:00:00+13:00' }],
  ['undatedJobs', { status: 'open' }],
  [
    'todayJobs',
    { status: 'in_progress', scheduledAt: '2027-01-02T09:00:00+13:00' },
  ],
  ['todayJobs', { status: 'signed', signedAt: '2027-01-08T09:00:00+13:00' }],
])('%s holds a job with %j', (listName, values) => {
  const job = buildJob(values);

  expect(buildAgenda([job], CALENDAR)[listName]).toEqual([job]);
});

test('todayJobs omits a job that was signed yesterday', () => {
  const job = buildJob({
    status: 'signed',
    signedAt: '2027-01-07T09:00:00+13:00',
  });

  expect(buildAgenda([job], CALENDAR).todayJobs).toEqual([]);
});

describe('with two jobs today', () => {
  const earlyJob = buildJob({
    jobNumber: 1002,
    scheduledAt: '2027-01-08T08:00:00+13:00',
  });
  const lateJob = buildJob({ scheduledAt: '2027-01-08T15:00:00+13:00' });

  test('todayJobs is in time order', () => {
    expect(buildAgenda([lateJob, earlyJob], CALENDAR).todayJobs).toEqual([
      earlyJob,
      lateJob,
    ]);
  });

  test('nextJob is the job in progress', () => {
    const startedJob = { ...lateJob, status: 'in_progress' };

    expect(buildAgenda([earlyJob, startedJob], CALENDAR).nextJob).toBe(
      startedJob,
    );
  });

  test('nextJob skips a job whose sheet was declined', () => {
    const declinedJob = {
      ...earlyJob,
      status: 'in_progress',
      signRequest: { state: 'declined' },
    };

    expect(buildAgenda([declinedJob, lateJob], CALENDAR).nextJob).toBe(lateJob);
  });

  test('nextJob skips a job that awaits sign-off', () => {
    const submittedJob = {
      ...earlyJob,
      status: 'in_progress',
      sheetId: 'sheet',
    };

    expect(buildAgenda([submittedJob, lateJob], CALENDAR).nextJob).toBe(
      lateJob,
    );
  });
});
