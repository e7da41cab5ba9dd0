import type { LiftResponse, PlanSummary } from '@/api/generated';
import { groupBy } from '@/domain/collections';
import { formatDate, getLocalDate, type FirmCalendar } from '@/domain/dates';
import { isUnstarted } from '@/domain/job-view';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { computeDueDate, type PlanDates } from '@/domain/plans';
import { joinDetails } from '@/domain/text';
import { describeRestoration } from '@/features/job-admin/job-text';

type PlanState = Pick<
  PlanSummary,
  | 'active'
  | 'startDate'
  | 'intervalDays'
  | 'lastClosedAt'
  | 'currentJobStatus'
  | 'currentJobScheduledAt'
>;

interface JobPreview {
  title: string;
  detail: string;
  isOverdue: boolean;
}

function hasStartedJob({ currentJobStatus: status }: PlanState): boolean {
  return status !== null && !isUnstarted({ status });
}

/** Says when the next job falls once `dates` are saved. `plan` is omitted for a new plan. */
export function previewNextJob(
  dates: PlanDates,
  { timeZone, today }: FirmCalendar,
  plan?: PlanState,
): JobPreview {
  const recurrence = `Each later job is ${dates.intervalDays} days after you close the one before.`;

  function buildPreview(prefix: string, date: string): JobPreview {
    const isOverdue = date < today;
    return {
      title: `${prefix} ${formatDate(date)}`,
      detail: isOverdue
        ? 'That date has passed, so the job counts as missed.'
        : recurrence,
      isOverdue,
    };
  }

  if (!plan) return buildPreview('First job on', computeDueDate(dates));
  if (plan.active && hasStartedJob(plan))
    return {
      title: `Next job on ${formatDate(computeDueDate(dates, today))} or later`,
      detail:
        'The current job has started and keeps its date. Closing it schedules the next.',
      isOverdue: false,
    };

  const dueDate = computeDueDate(
    dates,
    plan.lastClosedAt && getLocalDate(plan.lastClosedAt, timeZone),
  );
  if (!plan.active) return buildPreview('If reactivated, due on', dueDate);
  if (
    dates.startDate !== plan.startDate ||
    dates.intervalDays !== plan.intervalDays
  )
    return buildPreview('Next job moves to', dueDate);
  return plan.currentJobScheduledAt
    ? buildPreview(
        'Next job on',
        getLocalDate(plan.currentJobScheduledAt, timeZone),
      )
    : buildPreview('Next job due on', dueDate);
}

/** Says what deactivating or deleting `plan` does to its jobs. */
export function describeDeactivation(plan: PlanState): string {
  if (hasStartedJob(plan))
    return 'Its current job has started, so it stays. No more jobs are scheduled.';
  if (!plan.currentJobStatus)
    return "Its closed jobs stay in the lift's history.";
  return `Its next job is deleted, and no more are scheduled. ${describeRestoration('A technician')}`;
}

/** Counts `lifts` by type, most frequent first. No line breaks after a number. */
export function describeLiftTypes(lifts: Pick<LiftResponse, 'type'>[]): string {
  const counts = [...groupBy(lifts, (lift) => lift.type)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([type, group]) => `${group.length}\u00a0${LIFT_TYPE_LABELS[type]}`);
  return joinDetails(...counts);
}
