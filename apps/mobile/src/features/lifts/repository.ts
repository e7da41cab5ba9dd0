import { eq, getTableName, or, sql } from 'drizzle-orm';

import type {
  BuildingResponse,
  LiftResponse,
  PlanResponse,
} from '@/api/generated';
import { prepareOnce, type Database } from '@/db/database';
import { listRecords, type RecordData, type RecordTable } from '@/db/records';
import { buildings, lifts, plans } from '@/db/schema';

import { buildRegistry, type RegistryBuilding } from './registry';

export interface LiftDetail {
  lift: LiftResponse;
  building: BuildingResponse | null;
  plans: PlanResponse[];
}

export function findRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): RecordData<Table> | null {
  const [row] = prepareOnce(database, `findRecord:${getTableName(table)}`, () =>
    database
      .select({ data: table.data })
      .from(table as RecordTable)
      .where(eq(table.id, sql.placeholder('id'))),
  ).all({ id });
  return row?.data ?? null;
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
