import { useState, type ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { GroupedList, type ListGroup } from '@/components/list/grouped-list';
import { ChoiceRow } from '@/components/ui';
import { useCalendar } from '@/features/session/clock';

import { describeLift } from './compliance-display';
import { LiftFlagBadges } from './lift-flag-badges';
import { RegistryFilter } from './registry-filter';
import type { LiftSelection } from './use-lift-selection';

interface SelectionRow {
  key: string;
  title: string;
  liftIds: string[];
  /** Absent from a row that stands for several lifts. */
  lift?: LiftResponse;
}

/** Returns the row that selects all of `lifts`, or no row for fewer than two. */
function buildSelectAllRows(
  key: string,
  suffix: string,
  lifts: readonly LiftResponse[],
): SelectionRow[] {
  if (lifts.length < 2) return [];
  return [
    {
      key,
      title: `All ${lifts.length} ${suffix}`,
      liftIds: lifts.map((lift) => lift.id),
    },
  ];
}

function buildRowGroups(
  groups: ListGroup<LiftResponse>[],
): ListGroup<SelectionRow>[] {
  const listedLifts = groups.flatMap((group) => group.items);
  return [
    {
      key: 'all',
      items: buildSelectAllRows('all', 'lifts listed', listedLifts),
    },
    ...groups.map((group) => ({
      ...group,
      items: [
        ...buildSelectAllRows(group.key, `in ${group.title}`, group.items),
        ...group.items.map((lift) => ({
          key: lift.id,
          title: lift.name,
          liftIds: [lift.id],
          lift,
        })),
      ],
    })),
  ];
}

/** Selects lifts singly, by building, or all that match. A new search keeps the selection. */
export function LiftSelectionList({
  selection,
}: {
  selection: LiftSelection;
}): ReactNode {
  const calendar = useCalendar();
  const [filter, setFilter] = useState('all');
  return (
    <RegistryFilter
      registry={selection.registry}
      filter={filter}
      onFilterChange={setFilter}
    >
      {({ groups, ...listProps }) => (
        <GroupedList
          {...listProps}
          groups={buildRowGroups(groups)}
          getItemKey={(row) => row.key}
          renderItem={({ title, lift, liftIds }) => (
            <ChoiceRow
              kind="checkbox"
              title={title}
              titleColor={lift ? 'text' : 'accent'}
              subtitle={lift && describeLift(lift, calendar)}
              isChecked={selection.areAllSelected(liftIds)}
              onPress={() => selection.toggleLifts(liftIds)}
            >
              {lift && <LiftFlagBadges lift={lift} />}
            </ChoiceRow>
          )}
        />
      )}
    </RegistryFilter>
  );
}
