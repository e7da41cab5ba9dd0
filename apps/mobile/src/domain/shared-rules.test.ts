import { findSubmissionProblem } from './checklist';
import { getComplianceStatus } from './compliance';
import cases from '../../../api/tests/shared_rule_cases.json';

test.each(cases.compliance)(
  'getComplianceStatus: $name',
  ({ today, nextDueAt, isSuspended, expected }) => {
    const lift = {
      nextDueAt,
      suspendedAt: isSuspended ? '2027-01-01T00:00:00Z' : null,
    };

    expect(getComplianceStatus(lift, today)).toBe(expected);
  },
);

test.each(cases.submission)(
  'findSubmissionProblem: $name',
  ({ photoCount, expected, ...entry }) => {
    expect(
      findSubmissionProblem({ ...entry, photos: Array(photoCount).fill({}) }),
    ).toBe(expected);
  },
);
