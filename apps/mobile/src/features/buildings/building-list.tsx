import type { ReactNode } from 'react';

import { GroupedList } from '@/components/list/grouped-list';
import { EmptyState } from '@/components/ui';
import { createSearchMatcher } from '@/domain/text';
import { useRegistry } from '@/features/lifts/queries';
import type { RegistryBuilding } from '@/features/lifts/registry';
import { useRefresh } from '@/features/session/use-refresh';

interface BuildingListProps {
  search: string;
  header?: ReactNode;
  renderItem: (entry: RegistryBuilding) => ReactNode;
}

/** The buildings whose name or address matches `search`. */
export function BuildingList({
  search,
  ...listProps
}: BuildingListProps): ReactNode {
  const registry = useRegistry();
  const refreshData = useRefresh();
  const matchesSearch = createSearchMatcher(search);
  const items = registry.filter(({ searchText }) => matchesSearch(searchText));
  return (
    <GroupedList
      {...listProps}
      groups={[{ key: 'buildings', items }]}
      getItemKey={({ building }) => building.id}
      emptyState={
        registry.length > 0 ? (
          <EmptyState
            icon="search"
            title="No matches"
            message="Try another name or address."
          />
        ) : (
          <EmptyState
            icon="business"
            title="No buildings yet."
            message="Each lift and contact belongs to a building."
          />
        )
      }
      scrollResetKey={search}
      onRefresh={refreshData}
    />
  );
}
