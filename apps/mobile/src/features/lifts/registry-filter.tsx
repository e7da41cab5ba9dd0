import { useDeferredValue, useState, type ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import {
  ChipGroup,
  NoMatchesState,
  SearchField,
  Toolbar,
} from '@/components/ui';
import { getComplianceStatus } from '@/domain/compliance';
import { useCalendar } from '@/features/session/clock';
import { useRefresh } from '@/features/session/use-refresh';

import { COMPLIANCE_APPEARANCES } from './compliance-display';
import { NoLiftsState } from './no-lifts-state';
import { searchRegistry, type RegistryBuilding } from './registry';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(COMPLIANCE_APPEARANCES).map(([value, { label }]) => ({
    value,
    label,
  })),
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
  /** A compliance status, or `all`. */
  filter: string;
  onFilterChange: (filter: string) => void;
  children: (listProps: FilteredListProps) => ReactNode;
}

/** The search field and the compliance chips, above a list of the lifts that match. */
export function RegistryFilter({
  registry,
  filter,
  onFilterChange,
  children,
}: RegistryFilterProps): ReactNode {
  const { today } = useCalendar();
  const refreshData = useRefresh();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const groups = searchRegistry(
    registry,
    deferredSearch,
    (lift) => filter === 'all' || getComplianceStatus(lift, today) === filter,
  );
  const hasLifts = registry.some(({ lifts }) => lifts.length > 0);

  return (
    <>
      <Toolbar>
        <SearchField
          label="Search by lift or building"
          value={search}
          onChangeText={setSearch}
        />
        <ChipGroup
          label="Compliance status"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={onFilterChange}
        />
      </Toolbar>
      {children({
        groups,
        emptyState: hasLifts ? <NoMatchesState /> : <NoLiftsState />,
        scrollResetKey: `${filter}:${deferredSearch}`,
        onRefresh: refreshData,
      })}
    </>
  );
}
