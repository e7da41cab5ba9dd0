import { and, count, desc, eq, inArray, min, sql } from 'drizzle-orm';

import type {
  Mutation,
  MutationState,
  QueuedMutation,
} from '@/domain/mutations';

import { prepareOnce, type Database } from './database';
import { outbox } from './schema';

export type OutboxRow = typeof outbox.$inferSelect;

const hasQueueKey = eq(outbox.queueKey, sql.placeholder('queueKey'));

/** Returns the rows of `queueKey`, or all rows, oldest first. */
export function listOutboxRows(
  database: Database,
  queueKey?: string,
): OutboxRow[] {
  return database
    .select()
    .from(outbox)
    .where(queueKey ? eq(outbox.queueKey, queueKey) : undefined)
    .orderBy(outbox.id)
    .all();
}

/** Returns what a screen applies over the server's copy, oldest first. */
export function listQueuedMutations(
  database: Database,
  queueKey: string,
): QueuedMutation[] {
  // One JSON value crosses from SQLite much faster than hundreds of rows.
  return prepareOnce(database, 'listQueuedMutations', () =>
    database
      .select({
        json: sql<string>`json_group_array(
          json_object('state', ${outbox.state}, 'mutation', json(${outbox.mutation}))
          ORDER BY ${outbox.id}
        )`,
      })
      .from(outbox)
      .where(hasQueueKey),
  )
    .all({ queueKey })
    .flatMap((row) => JSON.parse(row.json));
}

/** Returns the rows that hold a result of one checklist item, oldest first. */
export function listItemOutboxRows(
  database: Database,
  queueKey: string,
  itemId: string,
): OutboxRow[] {
  const hasItemId = sql`${outbox.mutation} ->> '$.result.itemId' = ${sql.placeholder('itemId')}`;
  return prepareOnce(database, 'listItemOutboxRows', () =>
    database
      .select()
      .from(outbox)
      .where(and(hasQueueKey, hasItemId))
      .orderBy(outbox.id),
  ).all({ queueKey, itemId });
}

export type OutboxRowOfType<Type extends Mutation['type']> = OutboxRow & {
  mutation: { type: Type };
};

export function listOutboxRowsOfType<Type extends Mutation['type']>(
  database: Database,
  type: Type,
): OutboxRowOfType<Type>[] {
  const rows = database
    .select()
    .from(outbox)
    .where(sql`${outbox.mutation} ->> 'type' = ${type}`)
    .orderBy(outbox.id)
    .all();
  // The WHERE clause narrows the type, which TypeScript cannot see.
  return rows as OutboxRowOfType<Type>[];
}

/** Returns the keys that have a pending row, in the order of their oldest one. */
export function listPendingQueueKeys(database: Database): string[] {
  return database
    .select({ queueKey: outbox.queueKey })
    .from(outbox)
    .where(eq(outbox.state, 'pending'))
    .groupBy(outbox.queueKey)
    .orderBy(min(outbox.id))
    .all()
    .map((row) => row.queueKey);
}

export function countOutboxRows(
  database: Database,
): Record<MutationState, number> {
  const counts = { pending: 0, failed: 0, refused: 0 };
  const rows = prepareOnce(database, 'countOutboxRows', () =>
    database
      .select({ state: outbox.state, rowCount: count() })
      .from(outbox)
      .groupBy(outbox.state),
  ).all();
  for (const { state, rowCount } of rows) counts[state] = rowCount;
  return counts;
}

/** Appends a row, or overwrites the key's last row if it is an unsent edit of the same item. */
export function enqueueMutation(
  database: Database,
  queueKey: string,
  mutation: Mutation,
): void {
  const [lastRow] = prepareOnce(database, 'findLastOutboxRow', () =>
    database
      .select()
      .from(outbox)
      .where(hasQueueKey)
      .orderBy(desc(outbox.id))
      .limit(1),
  ).all({ queueKey });
  if (
    lastRow &&
    !lastRow.wasSent &&
    editsSameItem(lastRow.mutation, mutation)
  ) {
    updateOutboxRows(database, [lastRow], { mutation });
  } else {
    prepareOnce(database, 'insertOutboxRow', () =>
      database.insert(outbox).values({
        queueKey: sql.placeholder('queueKey'),
        mutation: sql.placeholder('mutation'),
      }),
    ).run({ queueKey, mutation });
  }
}

function editsSameItem(first: Mutation, second: Mutation): boolean {
  return (
    first.type === 'saveResult' &&
    second.type === 'saveResult' &&
    first.result.itemId === second.result.itemId
  );
}

export function updateOutboxRows(
  database: Database,
  rows: OutboxRow[],
  values: Partial<OutboxRow>,
): void {
  const ids = rows.map((row) => row.id);
  database.update(outbox).set(values).where(inArray(outbox.id, ids)).run();
}

export function deleteOutboxRows(database: Database, rows: OutboxRow[]): void {
  const ids = rows.map((row) => row.id);
  database.delete(outbox).where(inArray(outbox.id, ids)).run();
}

/** Makes the rows in `states` pending again, for `queueKey` or for every key. */
export function requeueOutboxRows(
  database: Database,
  states: MutationState[],
  queueKey?: string,
): void {
  database
    .update(outbox)
    .set({ state: 'pending', uploadFailureCount: 0, refusal: null })
    .where(
      and(
        inArray(outbox.state, states),
        queueKey ? eq(outbox.queueKey, queueKey) : undefined,
      ),
    )
    .run();
}
