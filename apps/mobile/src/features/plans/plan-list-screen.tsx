import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { PlanSummary } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import { PagedList } from '@/components/list/paged-list';
import {
  Button,
  ButtonRow,
  ChipGroup,
  EmptyState,
  Header,
  NoMatchesState,
  Row,
  Screen,
  SearchField,
  Text,
  Toolbar,
} from '@/components/ui';
import { groupBy } from '@/domain/collections';
import { formatShortDate } from '@/domain/dates';
import { describePlan } from '@/domain/plans';
import { joinDetails } from '@/domain/text';
import { formatAssignee } from '@/features/job-admin/job-text';
import { useCalendar } from '@/features/session/clock';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { PlanBadge } from './plan-badge';
import { usePlans } from './queries';

const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: true, label: 'Active' },
  { value: false, label: 'Inactive' },
];

function groupPlansByBuilding(plans: PlanSummary[]): ListGroup<PlanSummary>[] {
  return [...groupBy(plans, (plan) => plan.buildingId)].map(([key, items]) => ({
    key,
    title: items[0].buildingName,
    items,
  }));
}

export function PlanListScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [active, setActive] = useState<boolean>();
  const debouncedSearch = useDebouncedValue(search);
  const query = usePlans({ search: debouncedSearch, active });
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            label="Plan many lifts"
            icon="layers-outline"
            onPress={() => router.navigate('/admin/plans/bulk')}
          />
          <Button
            label="New plan"
            icon="add"
            variant="primary"
            onPress={() => router.navigate('/admin/plans/new')}
          />
        </ButtonRow>
      }
    >
      <Header title="Maintenance plans" />
      <Toolbar>
        <SearchField
          label="Search lift, building or technician"
          value={search}
          onChangeText={setSearch}
        />
        <ChipGroup
          label="Status"
          options={FILTER_OPTIONS}
          value={active}
          onChange={setActive}
        />
      </Toolbar>
      <PagedList
        query={query}
        groupItems={groupPlansByBuilding}
        getItemKey={(plan) => plan.id}
        renderItem={(plan) => <PlanRow plan={plan} />}
        emptyState={
          debouncedSearch || active !== undefined ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="repeat"
              title="No maintenance plans yet."
              message="A plan schedules a lift's next visit each time you close one."
            />
          )
        }
        scrollResetKey={`${active}:${debouncedSearch}`}
      />
    </Screen>
  );
}

function PlanRow({ plan }: { plan: PlanSummary }): ReactNode {
  const { today } = useCalendar();
  const isOverdue = plan.dueDate < today;
  return (
    <Row
      isTruncated
      title={plan.liftName}
      subtitle={describePlan(plan)}
      trailing={<PlanBadge isActive={plan.active} />}
      onPress={() => router.navigate(`/admin/plans/${plan.id}`)}
    >
      {plan.active && (
        <Text
          variant="caption"
          color={isOverdue ? 'danger' : 'neutral'}
          numberOfLines={2}
        >
          {joinDetails(
            `${isOverdue ? 'Was due' : 'Due'} ${formatShortDate(plan.dueDate, today)}`,
            plan.assigneeUid && formatAssignee(plan),
          )}
        </Text>
      )}
    </Row>
  );
}
