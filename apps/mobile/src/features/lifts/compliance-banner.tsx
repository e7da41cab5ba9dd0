import type { ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { Banner } from '@/components/ui';
import { getComplianceStatus } from '@/domain/compliance';
import { formatDate, type FirmCalendar } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';

import { COMPLIANCE_APPEARANCES, describeDueDate } from './compliance-display';

function getTitle(lift: LiftResponse, calendar: FirmCalendar): string {
  const dueDate = lift.nextDueAt && formatDate(lift.nextDueAt);
  switch (getComplianceStatus(lift, calendar.today)) {
    case 'suspended':
      return describeDueDate(lift, calendar);
    case 'overdue':
      return `Overdue, was due ${dueDate}`;
    case 'due':
      return `${describeDueDate(lift, calendar)}, ${dueDate}`;
    case 'compliant':
      return dueDate
        ? `Compliant, next due ${dueDate}`
        : 'Compliant · No due date set';
  }
}

export function ComplianceBanner({ lift }: { lift: LiftResponse }): ReactNode {
  const calendar = useCalendar();
  const { icon, colorRole } =
    COMPLIANCE_APPEARANCES[getComplianceStatus(lift, calendar.today)];
  const detail = joinDetails(
    lift.lastInspectionAt
      ? `Last inspected ${formatDate(lift.lastInspectionAt)}`
      : 'No inspection recorded',
    lift.suspendedAt &&
      (lift.nextDueAt
        ? `Next due ${formatDate(lift.nextDueAt)}`
        : 'No due date set'),
  );
  return (
    <Banner
      icon={icon}
      colorRole={colorRole}
      title={getTitle(lift, calendar)}
      detail={detail}
    />
  );
}
