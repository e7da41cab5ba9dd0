import { getJobAppearance } from './job-status';

const SUBMITTED_JOB = { status: 'in_progress', sheetId: 'sheet' };

describe.each([
  [null, null, 'Link not sent'],
  ['pending', 'sent', 'Awaiting sign-off'],
  ['pending', 'failed', 'E-mail failed'],
  ['expired', 'failed', 'Link expired'],
])(
  'with link state %s and mail state %s',
  (state, mailState, expectedLabel) => {
    test(`a job on the phone reads "${expectedLabel}"`, () => {
      const job = {
        ...SUBMITTED_JOB,
        signRequest: state && { state, mailState },
      };

      expect(getJobAppearance(job).label).toBe(expectedLabel);
    });

    test(`a row of GET /jobs reads "${expectedLabel}"`, () => {
      const row = {
        ...SUBMITTED_JOB,
        signRequestState: state,
        signRequestMailState: mailState,
      };

      expect(getJobAppearance(row).label).toBe(expectedLabel);
    });
  },
);

test('a pending link past its expiry time reads "Link expired"', () => {
  const signRequest = { state: 'pending', expiresAt: '2027-01-11T10:00:00Z' };
  const nowMs = Date.parse('2027-01-11T10:01:00Z');

  expect(getJobAppearance({ ...SUBMITTED_JOB, signRequest }, nowMs).label).toBe(
    'Link expired',
  );
});
