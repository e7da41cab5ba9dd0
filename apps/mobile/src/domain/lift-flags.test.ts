import { hasLiftFlag } from './lift-flags';

const TODAY = '2027-01-08';
const CERTIFICATE_FLAGS = ['certificate_expired', 'certificate_expiring'];

test.each([
  [null, []],
  ['2027-01-07', ['certificate_expired']],
  ['2027-01-08', ['certificate_expiring']],
  ['2027-02-07', ['certificate_expiring']],
  ['2027-02-08', []],
])(
  'a certificate expiry of %s gives the flags %j',
  (certificateExpiresAt, expectedFlags) => {
    const flags = CERTIFICATE_FLAGS.filter((flag) =>
      hasLiftFlag({ certificateExpiresAt }, flag, TODAY),
    );

    expect(flags).toEqual(expectedFlags);
  },
);
