import type { ReactNode } from 'react';

import type { LiftFlag, LiftResponse } from '@/api/generated';
import { Banner } from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import { hasLiftFlag } from '@/domain/lift-flags';
import { ReturnToServiceButton } from '@/features/lift-admin/return-to-service-button';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';

import { FLAG_APPEARANCES } from './compliance-display';

function FlagBanner({
  flag,
  detail,
}: {
  flag: LiftFlag;
  detail?: string;
}): ReactNode {
  const { label, icon, colorRole } = FLAG_APPEARANCES[flag];
  return (
    <Banner title={label} detail={detail} icon={icon} colorRole={colorRole} />
  );
}

export function LiftFlagBanners({ lift }: { lift: LiftResponse }): ReactNode {
  const calendar = useCalendar();
  const isAdmin = useIsAdmin();
  return (
    <>
      {lift.outOfServiceAt !== null && (
        <>
          <FlagBanner
            flag="out_of_service"
            detail={`Since: ${formatDateTime(lift.outOfServiceAt, calendar)}`}
          />
          {isAdmin && <ReturnToServiceButton lift={lift} />}
        </>
      )}
      {lift.hasUnsafeDefect && <FlagBanner flag="unsafe_defect" />}
      {hasLiftFlag(lift, 'certificate_expired', calendar.today) && (
        <FlagBanner flag="certificate_expired" />
      )}
    </>
  );
}
