import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlanResponse } from '@/api/generated';
import {
  ActionRow,
  IconTile,
  PlaceholderRow,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { describePlan, describeUpcomingVisits } from '@/domain/plans';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';

export function PlansSection({
  liftId,
  plans,
}: {
  liftId: string;
  plans: PlanResponse[];
}): ReactNode {
  const { today } = useCalendar();
  const isAdmin = useIsAdmin();
  const visiblePlans = plans.filter((plan) => plan.active || isAdmin);
  return (
    <Section title="Maintenance plans">
      <RowGroup>
        {visiblePlans.length === 0 && (
          <PlaceholderRow text="This lift has no active plan." />
        )}
        {visiblePlans.map((plan) => (
          <Row
            key={plan.id}
            leading={<IconTile name="repeat" />}
            title={describePlan(plan)}
            subtitle={describeUpcomingVisits(plan, today)}
            onPress={
              isAdmin
                ? () => router.navigate(`/admin/plans/${plan.id}`)
                : undefined
            }
          />
        ))}
        {isAdmin && (
          <ActionRow
            title="Add a plan"
            icon="add"
            onPress={() => router.navigate(`/admin/plans/new?liftId=${liftId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
