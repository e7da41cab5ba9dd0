import { eq, or } from 'drizzle-orm';

import type {
  BuildingResponse,
  LiftResponse,
  PlanResponse,
} from '@/api/generated';
import type { Database } from '@/db/database';
import { buildings, lifts, plans } from '@/db/schema';

import { buildRegistry, type RegistryBuilding } from './registry';

export interface LiftDetail {
  lift: LiftResponse;
  building: BuildingResponse | null;
  plans: PlanResponse[];
}

export function readRegistry(database: Database): RegistryBuilding[] {
  const buildingRows = database
    .select({ data: buildings.data })
    .from(buildings)
    .all();
  const liftRows = database.select({ data: lifts.data }).from(lifts).all();
  return buildRegistry(
    buildingRows.map((row) => row.data),
    liftRows.map((row) => row.data),
  );
}

export function findLiftDetail(
  database: Database,
  liftId: string,
): LiftDetail | null {
  const [lift] = database
    .select()
    .from(lifts)
    .where(eq(lifts.id, liftId))
    .all();
  if (!lift) return null;
  const [building] = database
    .select()
    .from(buildings)
    .where(eq(buildings.id, lift.data.buildingId))
    .all();
  const planRows = database
    .select()
    .from(plans)
    .where(eq(plans.liftId, liftId))
    .all();
  return {
    lift: lift.data,
    building: building?.data ?? null,
    plans: planRows
      .map((row) => row.data)
      .sort((left, right) => left.intervalDays - right.intervalDays),
  };
}

/** Looks up a `qrToken` or a `shortCode`. */
export function findLiftIdByCode(
  database: Database,
  code: string,
): string | null {
  const [lift] = database
    .select({ id: lifts.id })
    .from(lifts)
    .where(or(eq(lifts.qrToken, code), eq(lifts.shortCode, code)))
    .all();
  return lift?.id ?? null;
}
