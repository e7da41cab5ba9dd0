import type { ComplianceStatus, LiftResponse } from '@/api/generated';

const DUE_WINDOW_MS = 14 * 24 * 60 * 60 * 1000;

/** The server's `complianceStatus` goes stale at midnight, so the phone computes its own. */
export function getComplianceStatus(
  { nextDueAt, suspendedAt }: Pick<LiftResponse, 'nextDueAt' | 'suspendedAt'>,
  today: string,
): ComplianceStatus {
  if (suspendedAt) return 'suspended';
  if (!nextDueAt) return 'compliant';
  if (nextDueAt < today) return 'overdue';
  // Date.parse reads a date as midnight UTC, so every day here has 24 hours.
  return Date.parse(nextDueAt) - Date.parse(today) <= DUE_WINDOW_MS
    ? 'due'
    : 'compliant';
}
