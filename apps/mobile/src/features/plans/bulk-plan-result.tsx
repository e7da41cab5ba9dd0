import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { BulkPlanResponse } from '@/api/generated';
import {
  Banner,
  Button,
  ButtonRow,
  EmptyState,
  Header,
  navigateBack,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { formatShortDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';

interface BulkPlanResultProps {
  title: string;
  result: BulkPlanResponse;
  onPlanMore: () => void;
}

function describeFirstVisits(
  { firstVisitDate, lastVisitDate }: BulkPlanResponse,
  today: string,
): string {
  if (!firstVisitDate || !lastVisitDate)
    return 'To change an existing plan, open it in Maintenance plans.';
  return firstVisitDate === lastVisitDate
    ? `Visits start on ${formatShortDate(firstVisitDate, today)}.`
    : `First visits run from ${formatShortDate(firstVisitDate, today)} to ${formatShortDate(lastVisitDate, today)}.`;
}

export function BulkPlanResult({
  title,
  result,
  onPlanMore,
}: BulkPlanResultProps): ReactNode {
  const { today } = useCalendar();
  const hasCreatedPlans = result.createdCount > 0;
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            label="Print labels"
            icon="qr-code"
            onPress={() => router.replace('/admin/lifts/labels')}
          />
          <Button label="Done" variant="primary" onPress={navigateBack} />
        </ButtonRow>
      }
    >
      <Header title={title} />
      <ScrollContent>
        <EmptyState
          icon={hasCreatedPlans ? 'checkmark' : 'repeat'}
          colorRole={hasCreatedPlans ? 'success' : 'neutral'}
          title={
            hasCreatedPlans
              ? `${formatCount(result.createdCount, 'plan')} created`
              : 'No new plans'
          }
          message={describeFirstVisits(result, today)}
        >
          <Button label="Plan more lifts" icon="repeat" onPress={onPlanMore} />
        </EmptyState>
        {result.skippedCount > 0 && (
          <Banner
            icon="information-circle"
            colorRole="info"
            title={`${formatCount(result.skippedCount, 'lift')} skipped`}
            detail="A lift that already has a plan of this job type, with the same checklist or interval, keeps that plan unchanged."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
