import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GroupedList } from '@/components/list/grouped-list';
import { Screen, TabHeader } from '@/components/ui';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { LiftRow } from './lift-row';
import { useRegistry } from './queries';
import { RegistryFilter } from './registry-filter';

export function LiftsScreen(): ReactNode {
  const registry = useRegistry();
  // A route parameter, so that another screen can link to a filtered list.
  const { filter = 'all' } = useLocalSearchParams<{ filter?: string }>();
  return (
    <Screen isTab>
      <TabHeader title="Lifts" action={<SyncBadge />} />
      <RegistryFilter
        registry={registry}
        filter={filter}
        onFilterChange={(value) => router.setParams({ filter: value })}
      >
        {(listProps) => (
          <GroupedList
            {...listProps}
            getItemKey={(lift) => lift.id}
            renderItem={(lift) => <LiftRow lift={lift} />}
          />
        )}
      </RegistryFilter>
    </Screen>
  );
}
