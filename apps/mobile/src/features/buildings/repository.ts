import { eq, sql } from 'drizzle-orm';

import type {
  BuildingResponse,
  ContactResponse,
  LiftResponse,
} from '@/api/generated';
import type { Database } from '@/db/database';
import { findRecord } from '@/db/records';
import { buildings, contacts, lifts } from '@/db/schema';
import { sortByName } from '@/features/lifts/registry';

export interface BuildingDetail {
  building: BuildingResponse;
  contacts: ContactResponse[];
  lifts: LiftResponse[];
}

export function findBuildingDetail(
  database: Database,
  buildingId: string,
): BuildingDetail | null {
  const building = findRecord(database, buildings, buildingId);
  if (!building) return null;
  const contactRows = database
    .select()
    .from(contacts)
    .where(eq(contacts.buildingId, buildingId))
    .all();
  const liftRows = database
    .select()
    .from(lifts)
    .where(eq(sql`${lifts.data} ->> 'buildingId'`, buildingId))
    .all();
  return {
    building,
    contacts: sortByName(contactRows.map((row) => row.data)),
    lifts: sortByName(liftRows.map((row) => row.data)),
  };
}
