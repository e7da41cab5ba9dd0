// Access to the tables that hold pulled records as `id` and `data`.
import { eq, getTableName, inArray, sql } from 'drizzle-orm';

import type { TemplateResponse } from '@/api/generated';

import { prepareOnce, type Database } from './database';
import {
  templates,
  type buildings,
  type contacts,
  type defects,
  type jobs,
  type lifts,
  type plans,
} from './schema';

export type RecordTable =
  | typeof buildings
  | typeof contacts
  | typeof defects
  | typeof lifts
  | typeof plans
  | typeof jobs;

export type RecordData<Table extends RecordTable> =
  Table['$inferSelect']['data'];

/** Inserts or replaces whole rows, so any other column returns to its default. */
export function replaceRecords<Table extends RecordTable>(
  database: Database,
  table: Table,
  records: RecordData<Table>[],
): void {
  // One JSON parameter crosses to SQLite much faster than two parameters a row.
  database.run(
    sql`INSERT OR REPLACE INTO ${table} (id, data)
        SELECT value ->> 'id', value FROM json_each(${JSON.stringify(records)})`,
  );
}

export function replaceTemplates(
  database: Database,
  records: TemplateResponse[],
): void {
  database
    .insert(templates)
    .values(
      records.map((data) => ({ id: data.id, version: data.version, data })),
    )
    .onConflictDoUpdate({
      target: [templates.id, templates.version],
      set: { data: sql`excluded.data` },
    })
    .run();
}

export function deleteRecords(
  database: Database,
  table: RecordTable,
  ids: string[],
): void {
  database.delete(table).where(inArray(table.id, ids)).run();
}

export function findRecord<Table extends RecordTable>(
  database: Database,
  table: Table,
  id: string,
): RecordData<Table> | null {
  const [row] = prepareOnce(database, `findRecord:${getTableName(table)}`, () =>
    database
      .select({ data: table.data })
      .from<RecordTable>(table)
      .where(eq(table.id, sql.placeholder('id'))),
  ).all({ id });
  return row?.data ?? null;
}

export function listRecords<Table extends RecordTable>(
  database: Database,
  table: Table,
): RecordData<Table>[] {
  // One value crosses from SQLite much faster than thousands of rows.
  const [row] = database
    .select({ records: sql<string | null>`group_concat(${table.data})` })
    .from<RecordTable>(table)
    .all();
  return JSON.parse(`[${row?.records ?? ''}]`);
}

export function listRecordIds(
  database: Database,
  table: RecordTable,
): string[] {
  return database
    .select({ id: table.id })
    .from(table)
    .all()
    .map((row) => row.id);
}
