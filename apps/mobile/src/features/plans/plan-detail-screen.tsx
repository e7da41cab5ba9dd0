import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlanSummary } from '@/api/generated';
import { QueryScreen, StaleDataBanner } from '@/components/query-content';
import {
  BadgeRow,
  Button,
  ButtonRow,
  Figure,
  FigureRow,
  Header,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  TitleBlock,
} from '@/components/ui';
import { formatSchedule, formatShortDate, getLocalDate } from '@/domain/dates';
import { describePlan } from '@/domain/plans';
import { formatAssignee } from '@/features/job-admin/job-text';
import { ReferencedJobBadge } from '@/features/jobs/job-badge';
import { useCalendar } from '@/features/session/clock';

import { DeletePlanButton, PlanActivationButton } from './plan-actions';
import { PlanBadge } from './plan-badge';
import { usePlan } from './queries';

export function PlanDetailScreen({ planId }: { planId: string }): ReactNode {
  const query = usePlan(planId);
  return (
    <QueryScreen title="Maintenance plan" query={query}>
      {(plan) => (
        <Screen
          footer={
            <ButtonRow>
              <PlanActivationButton plan={plan} />
              <Button
                label="Edit plan"
                icon="create"
                variant={plan.active ? 'primary' : 'secondary'}
                onPress={() => router.navigate(`/admin/plans/${plan.id}/edit`)}
              />
            </ButtonRow>
          }
        >
          <Header title="Maintenance plan" />
          <ScrollContent onRefresh={query.refetch}>
            <StaleDataBanner query={query} />
            <TitleBlock
              label={describePlan(plan)}
              title={plan.liftName}
              subtitle={plan.buildingName}
            >
              <BadgeRow>
                <PlanBadge isActive={plan.active} />
              </BadgeRow>
            </TitleBlock>
            <PlanFigures plan={plan} />
            <PlanRows plan={plan} />
            <DeletePlanButton plan={plan} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

function PlanFigures({ plan }: { plan: PlanSummary }): ReactNode {
  const { today, timeZone } = useCalendar();
  return (
    <FigureRow>
      <Figure
        label="Due"
        value={plan.active ? formatShortDate(plan.dueDate, today) : '–'}
        color={plan.active && plan.dueDate < today ? 'danger' : 'text'}
      />
      <Figure
        label="Last closed"
        value={
          plan.lastClosedAt
            ? formatShortDate(getLocalDate(plan.lastClosedAt, timeZone), today)
            : '–'
        }
      />
      <Figure
        label="Start date"
        value={formatShortDate(plan.startDate, today)}
      />
    </FigureRow>
  );
}

function PlanRows({ plan }: { plan: PlanSummary }): ReactNode {
  const calendar = useCalendar();
  return (
    <RowGroup>
      {plan.currentJobId !== null && plan.currentJobStatus !== null && (
        <Row
          leading={<IconTile name="calendar" />}
          title="Current job"
          subtitle={formatSchedule(plan.currentJobScheduledAt, calendar)}
          onPress={() => router.navigate(`/jobs/${plan.currentJobId}`)}
        >
          <BadgeRow>
            <ReferencedJobBadge
              job={{
                id: plan.currentJobId,
                status: plan.currentJobStatus,
                scheduledAt: plan.currentJobScheduledAt,
              }}
            />
          </BadgeRow>
        </Row>
      )}
      <Row
        leading={<IconTile name="person" />}
        title="Technician"
        subtitle={
          plan.assigneeUid
            ? formatAssignee(plan)
            : 'Whoever had the previous job'
        }
      />
      <Row
        leading={<IconTile name="list" />}
        title="Checklist"
        subtitle={plan.templateName}
      />
      <Row
        leading={<IconTile name="business" />}
        title="Lift details and history"
        onPress={() => router.navigate(`/lifts/${plan.liftId}`)}
      />
    </RowGroup>
  );
}
