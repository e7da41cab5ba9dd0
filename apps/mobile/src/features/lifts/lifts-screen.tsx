import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { GroupedList } from '@/components/list/grouped-list';
import {
  ChipGroup,
  EmptyState,
  NoMatchesState,
  Screen,
  SearchField,
  TabHeader,
  Toolbar,
} from '@/components/ui';
import { getComplianceStatus } from '@/domain/compliance';
import { useCalendar } from '@/features/session/clock';
import { useRefresh } from '@/features/session/use-refresh';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { COMPLIANCE_APPEARANCES } from './compliance-display';
import { LiftRow } from './lift-row';
import { useRegistry } from './queries';
import { searchRegistry } from './registry';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  ...Object.entries(COMPLIANCE_APPEARANCES).map(([value, { label }]) => ({
    value,
    label,
  })),
];

export function LiftsScreen(): ReactNode {
  const registry = useRegistry();
  const { today } = useCalendar();
  const refreshData = useRefresh();
  // A route parameter, so that another screen can link to a filtered list.
  const { filter = 'all' } = useLocalSearchParams<{ filter?: string }>();
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const groups = searchRegistry(
    registry,
    deferredSearch,
    (lift) => filter === 'all' || getComplianceStatus(lift, today) === filter,
  );
  const hasLifts = registry.some(({ lifts }) => lifts.length > 0);

  return (
    <Screen isTab>
      <TabHeader title="Lifts" action={<SyncBadge />} />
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
          onChange={(value) => router.setParams({ filter: value })}
        />
      </Toolbar>
      <GroupedList
        groups={groups}
        getItemKey={(lift) => lift.id}
        renderItem={(lift) => <LiftRow lift={lift} />}
        emptyState={
          hasLifts ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="business"
              title="No lifts registered yet."
              message="Lifts appear here when an administrator adds them."
            />
          )
        }
        scrollResetKey={`${filter}:${deferredSearch}`}
        onRefresh={refreshData}
      />
    </Screen>
  );
}
