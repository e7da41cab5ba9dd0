import type { ReactNode } from 'react';

import type { PlanResponse } from '@/api/generated';
import {
  IconTile,
  PlaceholderRow,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { describePlan, describeUpcomingVisits } from '@/domain/plans';
import { useCalendar } from '@/features/session/clock';

export function PlansSection({ plans }: { plans: PlanResponse[] }): ReactNode {
  const { today } = useCalendar();
  const activePlans = plans.filter((plan) => plan.active);
  return (
    <Section title="Maintenance plans">
      <RowGroup>
        {activePlans.length === 0 && (
          <PlaceholderRow text="This lift has no active plan." />
        )}
        {activePlans.map((plan) => (
          <Row
            key={plan.id}
            leading={<IconTile name="repeat" />}
            title={describePlan(plan)}
            subtitle={describeUpcomingVisits(plan, today)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
