import { getJobAppearance } from './job-status';

const SUBMITTED_JOB = { status: 'in_progress', sheetId: 'sheet' };
const TIME = {
  nowMs: Date.parse('2027-01-11T10:00:00+13:00'),
  dayStartMs: Date.parse('2027-01-11T00:00:00+13:00'),
};

test.each([
  ['scheduled', '2027-01-10T23:59:00+13:00', 'Missed'],
  ['open', '2027-01-10T23:59:00+13:00', 'Missed'],
  ['scheduled', '2027-01-11T00:00:00+13:00', 'Scheduled'],
  ['open', null, 'Open'],
  ['in_progress', '2027-01-10T23:59:00+13:00', 'In progress'],
])(
  'a job with status %s and scheduledAt %s reads "%s"',
  (status, scheduledAt, expectedLabel) => {
    expect(getJobAppearance({ status, scheduledAt }, TIME).label).toBe(
      expectedLabel,
    );
  },
);

describe.each([
  [null, null, null, 'Link not sent'],
  ['pending', 'sent', '2027-01-11T10:00:01+13:00', 'Awaiting sign-off'],
  ['pending', 'failed', '2027-01-11T10:00:01+13:00', 'E-mail failed'],
  ['expired', 'failed', '2027-01-11T10:00:01+13:00', 'Link expired'],
  ['pending', 'sent', '2027-01-11T10:00:00+13:00', 'Link expired'],
])(
  'with link state %s, mail state %s and expiry time %s',
  (state, mailState, expiresAt, expectedLabel) => {
    test(`a job on the phone reads "${expectedLabel}"`, () => {
      const job = {
        ...SUBMITTED_JOB,
        signRequest: state && { state, mailState, expiresAt },
      };

      expect(getJobAppearance(job, TIME).label).toBe(expectedLabel);
    });

    test(`a row of GET /jobs reads "${expectedLabel}"`, () => {
      const row = {
        ...SUBMITTED_JOB,
        signRequestState: state,
        signRequestMailState: mailState,
        signRequestExpiresAt: expiresAt,
      };

      expect(getJobAppearance(row, TIME).label).toBe(expectedLabel);
    });
  },
);
