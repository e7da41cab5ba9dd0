import type { LiftFlag, LiftResponse } from '@/api/generated';

import { countDaysBetween } from './dates';

const CERTIFICATE_WARNING_DAYS = 30;

/** Flags are shown beside the compliance status, and never change it. */
export function hasLiftFlag(
  lift: LiftResponse,
  flag: LiftFlag,
  today: string,
): boolean {
  const expiryDate = lift.certificateExpiresAt;
  switch (flag) {
    case 'out_of_service':
      return lift.outOfServiceAt !== null;
    case 'unsafe_defect':
      return lift.hasUnsafeDefect;
    case 'certificate_expired':
      return expiryDate !== null && expiryDate < today;
    case 'certificate_expiring':
      return (
        expiryDate !== null &&
        expiryDate >= today &&
        countDaysBetween(today, expiryDate) <= CERTIFICATE_WARNING_DAYS
      );
  }
}
