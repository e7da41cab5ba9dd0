import { useState } from 'react';

import type { BuildingResponse, LiftResponse } from '@/api/generated';

import { useRegistry } from './queries';
import type { RegistryBuilding } from './registry';

export interface LiftSelection {
  registry: RegistryBuilding[];
  /** Ordered by building, then by lift. A lift that has been deleted is left out. */
  selectedLifts: { lift: LiftResponse; building: BuildingResponse }[];
  areAllSelected: (liftIds: string[]) => boolean;
  /** Selects `liftIds`, or deselects them if all are selected. */
  toggleLifts: (liftIds: string[]) => void;
}

/** The state of a `LiftSelectionList`. It starts with the lifts of `initialBuildingId`. */
export function useLiftSelection(initialBuildingId?: string): LiftSelection {
  const registry = useRegistry();
  const allLifts = registry.flatMap(({ building, lifts }) =>
    lifts.map(({ lift }) => ({ lift, building })),
  );
  const [selectedIds, setSelectedIds] = useState(
    () =>
      new Set(
        allLifts
          .filter(({ building }) => building.id === initialBuildingId)
          .map(({ lift }) => lift.id),
      ),
  );

  function areAllSelected(liftIds: string[]): boolean {
    return liftIds.every((id) => selectedIds.has(id));
  }

  function toggleLifts(liftIds: string[]): void {
    const shouldDeselect = areAllSelected(liftIds);
    const nextIds = new Set(selectedIds);
    for (const id of liftIds) {
      if (shouldDeselect) nextIds.delete(id);
      else nextIds.add(id);
    }
    setSelectedIds(nextIds);
  }

  return {
    registry,
    selectedLifts: allLifts.filter(({ lift }) => selectedIds.has(lift.id)),
    areAllSelected,
    toggleLifts,
  };
}
