import { useDeferredValue, useState, type ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import {
  ChipGroup,
  NoMatchesState,
  SearchField,
  Toolbar,
} from '@/components/ui';
import { useCalendar } from '@/features/session/clock';
import { useRefresh } from '@/features/session/use-refresh';

import { COMPLIANCE_APPEARANCES, FLAG_APPEARANCES } from './compliance-display';
import { NoLiftsState } from './no-lifts-state';
import {
  createFilterMatcher,
  searchRegistry,
  type RegistryBuilding,
} from './registry';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries({ ...COMPLIANCE_APPEARANCES, ...FLAG_APPEARANCES }).map(
    ([value, { label }]) => ({
      value,
      label,
    }),
  ),
];

/** The props of a `GroupedList` of the matching lifts. */
interface FilteredListProps {
  groups: ListGroup<LiftResponse>[];
  emptyState: ReactNode;
  scrollResetKey: string;
  onRefresh: () => Promise<void>;
}

interface RegistryFilterProps {
  registry: RegistryBuilding[];
  /** A compliance status, a lift flag, or `all`. */
  filter: string;
  onFilterChange: (filter: string) => void;
  children: (listProps: FilteredListProps) => ReactNode;
}

/** The search field and the filter chips, above a list of the lifts that match. */
export function RegistryFilter({
  registry,
  filter,
  onFilterChange,
  children,
}: RegistryFilterProps): ReactNode {
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const deferredFilter = useDeferredValue(filter);
  return (
    <>
      <Toolbar>
        <SearchField
          label="Search by lift or building"
          value={search}
          onChangeText={setSearch}
        />
        <ChipGroup
          label="Lifts to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={onFilterChange}
        />
      </Toolbar>
      <MatchingLifts
        registry={registry}
        filter={deferredFilter}
        search={deferredSearch}
      >
        {children}
      </MatchingLifts>
    </>
  );
}

/** A component of its own, so that a keystroke or a chip is shown before the list. */
function MatchingLifts({
  registry,
  filter,
  search,
  children,
}: Omit<RegistryFilterProps, 'onFilterChange'> & {
  search: string;
}): ReactNode {
  const { today } = useCalendar();
  const refreshData = useRefresh();
  const groups = searchRegistry(
    registry,
    search,
    createFilterMatcher(filter, today),
  );
  const hasLifts = registry.some(({ lifts }) => lifts.length > 0);

  return children({
    groups,
    emptyState: hasLifts ? <NoMatchesState /> : <NoLiftsState />,
    scrollResetKey: `${filter}:${search}`,
    onRefresh: refreshData,
  });
}
