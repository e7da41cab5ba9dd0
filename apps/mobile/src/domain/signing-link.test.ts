import { getLinkStatus } from './signing-link';

test.each([
  ['pending', 'sent', '2027-01-11T09:59:59Z', 'sent'],
  ['pending', 'failed', '2027-01-11T09:59:59Z', 'failed'],
  ['pending', 'sent', '2027-01-11T10:00:00Z', 'expired'],
  ['expired', 'sent', '2027-01-11T09:59:59Z', 'expired'],
])(
  'a link in state %s with mail state %s at %s is %s',
  (state, mailState, now, expectedStatus) => {
    const signRequest = { state, mailState, expiresAt: '2027-01-11T10:00:00Z' };

    expect(getLinkStatus(signRequest, Date.parse(now))).toBe(expectedStatus);
  },
);
