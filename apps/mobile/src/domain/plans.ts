import type { PlanResponse } from '@/api/generated';

import { addCalendarDays, formatShortDate } from './dates';
import { JOB_TYPE_LABELS } from './labels';

// plans.test.ts compares these with the server's OpenAPI file.
export const MIN_INTERVAL_DAYS = 7;
export const MAX_INTERVAL_DAYS = 365;

export type PlanDates = Pick<PlanResponse, 'startDate' | 'intervalDays'>;

/** Mirrors the server's `compute_due_date`, for previews. */
export function computeDueDate(
  { startDate, intervalDays }: PlanDates,
  lastClosingDate?: string | null,
): string {
  const baseDate =
    lastClosingDate && lastClosingDate > startDate
      ? lastClosingDate
      : startDate;
  return addCalendarDays(baseDate, intervalDays);
}

export function describePlan({
  jobType,
  intervalDays,
}: Pick<PlanResponse, 'jobType' | 'intervalDays'>): string {
  return `${JOB_TYPE_LABELS[jobType]} visit every ${intervalDays} days`;
}

/** The later dates are estimates, because each counts from the day its predecessor closes. */
export function describeUpcomingVisits(
  { active, dueDate, intervalDays }: PlanResponse,
  today: string,
): string {
  if (!active) return 'Inactive';
  const earliestClosingDate = dueDate > today ? dueDate : today;
  const formatVisit = (visitCount: number): string =>
    formatShortDate(
      addCalendarDays(earliestClosingDate, visitCount * intervalDays),
      today,
    );
  return `${formatShortDate(dueDate, today)}, then about ${formatVisit(1)} and ${formatVisit(2)}`;
}
