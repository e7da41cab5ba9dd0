import type { ComplianceStatus, LiftFlag, LiftResponse } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import { getComplianceStatus } from '@/domain/compliance';
import {
  countDaysBetween,
  formatShortDate,
  getLocalDate,
  type FirmCalendar,
} from '@/domain/dates';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';

export const COMPLIANCE_APPEARANCES: Record<
  ComplianceStatus,
  StatusAppearance
> = {
  overdue: { label: 'Overdue', icon: 'alert-circle', colorRole: 'danger' },
  due: { label: 'Due', icon: 'time', colorRole: 'warning' },
  compliant: {
    label: 'Compliant',
    icon: 'shield-checkmark',
    colorRole: 'success',
  },
  suspended: { label: 'Suspended', icon: 'ban', colorRole: 'neutral' },
};

export const FLAG_APPEARANCES: Record<LiftFlag, StatusAppearance> = {
  out_of_service: {
    label: 'Out of service',
    icon: 'power',
    colorRole: 'danger',
  },
  unsafe_defect: {
    label: 'Unsafe defect',
    icon: 'warning',
    colorRole: 'danger',
  },
  certificate_expired: {
    label: 'Certificate expired',
    icon: 'ribbon',
    colorRole: 'danger',
  },
  certificate_expiring: {
    label: 'Certificate expiring',
    icon: 'ribbon',
    colorRole: 'warning',
  },
};

/** Returns "6 days late", "Due in 3 days" or "Due 2 Mar". */
export function describeDueDate(
  lift: LiftResponse,
  { timeZone, today }: FirmCalendar,
): string {
  if (lift.suspendedAt)
    return `Suspended since ${formatShortDate(getLocalDate(lift.suspendedAt, timeZone), today)}`;
  if (!lift.nextDueAt) return 'No due date set';
  if (getComplianceStatus(lift, today) === 'compliant')
    return `Due ${formatShortDate(lift.nextDueAt, today)}`;
  const dayCount = countDaysBetween(today, lift.nextDueAt);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} late`;
  if (dayCount === 0) return 'Due today';
  return dayCount === 1
    ? 'Due tomorrow'
    : `Due in ${formatCount(dayCount, 'day')}`;
}

/** Returns "Traction · Due in 3 days". */
export function describeLift(
  lift: LiftResponse,
  calendar: FirmCalendar,
): string {
  return joinDetails(
    LIFT_TYPE_LABELS[lift.type],
    describeDueDate(lift, calendar),
  );
}
