import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { Badge, Row } from '@/components/ui';
import { getComplianceStatus } from '@/domain/compliance';
import { useCalendar } from '@/features/session/clock';

import { COMPLIANCE_APPEARANCES, describeLift } from './compliance-display';
import { LiftFlagBadges } from './lift-flag-badges';

export function LiftRow({ lift }: { lift: LiftResponse }): ReactNode {
  const calendar = useCalendar();
  return (
    <Row
      title={lift.name}
      subtitle={describeLift(lift, calendar)}
      trailing={
        <Badge
          {...COMPLIANCE_APPEARANCES[getComplianceStatus(lift, calendar.today)]}
        />
      }
      isTruncated
      onPress={() => router.navigate(`/lifts/${lift.id}`)}
    >
      <LiftFlagBadges lift={lift} />
    </Row>
  );
}
