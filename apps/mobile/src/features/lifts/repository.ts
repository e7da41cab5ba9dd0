import { eq, or } from 'drizzle-orm';

import type {
  BuildingResponse,
  LiftResponse,
  PlanResponse,
} from '@/api/generated';
import { type Database } from '@/db/database';
import { findRecord, listRecords } from '@/db/records';
import { buildings, lifts, plans } from '@/db/schema';

import { buildRegistry, type RegistryBuilding } from './registry';

export interface LiftDetail {
  lift: LiftResponse;
  building: BuildingResponse | null;
  plans: PlanResponse[];
}

export function readRegistry(database: Database): RegistryBuilding[] {
  return buildRegistry(
    listRecords(database, buildings),
    listRecords(database, lifts),
  );
}

export function hasLifts(database: Database): boolean {
  return (
    database.select({ id: lifts.id }).from(lifts).limit(1).all().length > 0
  );
}

export function findLiftDetail(
  database: Database,
  liftId: string,
): LiftDetail | null {
  const lift = findRecord(database, lifts, liftId);
  if (!lift) return null;
  const planRows = database
    .select()
    .from(plans)
    .where(eq(plans.liftId, liftId))
    .all();
  return {
    lift,
    building: findRecord(database, buildings, lift.buildingId),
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
