import type { Grade, Severity } from '@/api/generated';

/** The most severe comes first. */
export const SEVERITIES: Severity[] = ['unsafe', 'repair_soon', 'monitor'];

/** Only a Fail has a severity, and it always has one. */
export function getSeverity(result: {
  grade: Grade;
  severity?: Severity | null;
}): Severity | null {
  return result.grade === 'fail' ? (result.severity ?? 'repair_soon') : null;
}

export function compareSeverities(left: Severity, right: Severity): number {
  return SEVERITIES.indexOf(left) - SEVERITIES.indexOf(right);
}

export function isMoreSevere(severity: Severity, other: Severity): boolean {
  return compareSeverities(severity, other) < 0;
}
