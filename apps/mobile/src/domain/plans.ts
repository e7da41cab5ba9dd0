import type { PlanResponse } from '@/api/generated';

import { addCalendarDays, formatShortDate } from './dates';
import { JOB_TYPE_LABELS } from './labels';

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
