import type { BuildingResponse, LiftResponse } from '@/api/generated';
import { zLiftFlag } from '@/api/generated/zod.gen';
import { groupBy } from '@/domain/collections';
import { getComplianceStatus } from '@/domain/compliance';
import { hasLiftFlag } from '@/domain/lift-flags';
import {
  createSearchMatcher,
  formatCount,
  normalizeSearchText,
} from '@/domain/text';

export interface RegistryBuilding {
  building: BuildingResponse;
  searchText: string;
  lifts: { lift: LiftResponse; searchText: string }[];
}

/** The matching lifts of one building, as a group of a `GroupedList`. */
interface LiftGroup {
  key: string;
  title: string;
  detail: string;
  items: LiftResponse[];
}

/** Sorts "Lift 2" before "Lift 10". Hermes's Intl.Collator is too slow for thousands of names. */
export function sortByName<Item extends { name: string }>(
  items: Item[],
): Item[] {
  return items
    .map((item) => ({
      item,
      sortKey: normalizeSearchText(item.name).replace(/\d+/g, (digits) =>
        digits.padStart(12, '0'),
      ),
    }))
    .sort(
      (left, right) =>
        Number(left.sortKey > right.sortKey) -
        Number(left.sortKey < right.sortKey),
    )
    .map(({ item }) => item);
}

/** Sorts the lifts by building and prepares their search text, once for all keystrokes. */
export function buildRegistry(
  buildings: BuildingResponse[],
  lifts: LiftResponse[],
): RegistryBuilding[] {
  const liftsByBuildingId = groupBy(lifts, (lift) => lift.buildingId);
  return sortByName(buildings).map((building) => {
    const searchText = normalizeSearchText(
      `${building.name} ${building.addressText}`,
    );
    return {
      building,
      searchText,
      lifts: sortByName(liftsByBuildingId.get(building.id) ?? []).map(
        (lift) => ({
          lift,
          searchText: `${normalizeSearchText(lift.name)} ${searchText}`,
        }),
      ),
    };
  });
}

/** `changedLifts` must have the names and buildings of the lifts that they replace. */
export function replaceLifts(
  registry: RegistryBuilding[],
  changedLifts: LiftResponse[],
): RegistryBuilding[] {
  if (changedLifts.length === 0) return registry;
  const liftsById = new Map(changedLifts.map((lift) => [lift.id, lift]));
  return registry.map((entry) => ({
    ...entry,
    lifts: entry.lifts.map(({ lift, searchText }) => ({
      lift: liftsById.get(lift.id) ?? lift,
      searchText,
    })),
  }));
}

/** `filter` is a compliance status, a lift flag, or `all`. */
export function createFilterMatcher(
  filter: string,
  today: string,
): (lift: LiftResponse) => boolean {
  const flag = zLiftFlag.safeParse(filter).data;
  if (flag) return (lift) => hasLiftFlag(lift, flag, today);
  return (lift) =>
    filter === 'all' || getComplianceStatus(lift, today) === filter;
}

export function searchRegistry(
  registry: RegistryBuilding[],
  search: string,
  matchesFilter: (lift: LiftResponse) => boolean,
): LiftGroup[] {
  const matchesSearch = createSearchMatcher(search);
  return registry.flatMap(({ building, lifts }) => {
    const items = lifts
      .filter(
        ({ lift, searchText }) =>
          matchesSearch(searchText) && matchesFilter(lift),
      )
      .map(({ lift }) => lift);
    if (items.length === 0) return [];
    return {
      key: building.id,
      title: building.name,
      detail: formatCount(items.length, 'lift'),
      items,
    };
  });
}
