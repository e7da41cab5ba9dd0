import type { ComplianceStatus, LiftResponse } from '@/api/generated';

import { countDaysBetween } from './dates';

const DUE_WINDOW_DAYS = 14;

/** The server's `complianceStatus` goes stale at midnight, so the phone computes its own. */
export function getComplianceStatus(
  { nextDueAt, suspendedAt }: Pick<LiftResponse, 'nextDueAt' | 'suspendedAt'>,
  today: string,
): ComplianceStatus {
  if (suspendedAt) return 'suspended';
  if (!nextDueAt) return 'compliant';
  if (nextDueAt < today) return 'overdue';
  return countDaysBetween(today, nextDueAt) <= DUE_WINDOW_DAYS
    ? 'due'
    : 'compliant';
}
