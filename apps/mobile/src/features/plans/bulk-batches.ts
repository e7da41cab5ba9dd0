import type { BulkPlanResponse, LiftResponse } from '@/api/generated';
import { groupBy } from '@/domain/collections';
import { MAX_BULK_PLANS } from '@/domain/limits';

/**
 * Returns the lift ids of each request. The server gives a building's lifts one day only
 * within a request, so a building is split only if it has more than `maxSize` lifts.
 */
export function splitIntoBatches(
  lifts: Pick<LiftResponse, 'id' | 'buildingId'>[],
  maxSize = MAX_BULK_PLANS,
): string[][] {
  const batches: string[][] = [];
  for (const group of groupBy(lifts, (lift) => lift.buildingId).values()) {
    for (let offset = 0; offset < group.length; offset += maxSize) {
      const liftIds = group.slice(offset, offset + maxSize).map(({ id }) => id);
      const batch = batches.at(-1);
      if (batch && batch.length + liftIds.length <= maxSize)
        batch.push(...liftIds);
      else batches.push(liftIds);
    }
  }
  return batches;
}

export function mergeBulkResponses(
  responses: BulkPlanResponse[],
): BulkPlanResponse {
  const dates = responses
    .flatMap((response) => [response.firstVisitDate, response.lastVisitDate])
    .filter((date) => date !== null)
    .sort();
  return {
    createdCount: responses.reduce(
      (sum, { createdCount }) => sum + createdCount,
      0,
    ),
    skippedCount: responses.reduce(
      (sum, { skippedCount }) => sum + skippedCount,
      0,
    ),
    firstVisitDate: dates.at(0) ?? null,
    lastVisitDate: dates.at(-1) ?? null,
  };
}
