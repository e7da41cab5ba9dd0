import { and, desc, eq, notInArray, sql } from 'drizzle-orm';

import type { TicketResponse } from '@/api/generated';
import { groupBy } from '@/domain/collections';
import { isTicketMutation } from '@/domain/mutations';
import { isNewerCopy, type LocalTicket } from '@/domain/ticket-view';

import type { Database } from './database';
import { listOutboxRows } from './outbox';
import { outbox, tickets } from './schema';

const MAX_STORED_TICKETS = 100;

function findStoredTicket(
  database: Database,
  id: string,
): TicketResponse | undefined {
  return database.select().from(tickets).where(eq(tickets.id, id)).all()[0]
    ?.data;
}

export function readLocalTicket(database: Database, id: string): LocalTicket {
  return {
    id,
    storedCopy: findStoredTicket(database, id),
    queue: listOutboxRows(database, id),
  };
}

/** Returns every ticket that has a stored copy or a queued change. */
export function listLocalTickets(database: Database): LocalTicket[] {
  const storedRows = database.select().from(tickets).all();
  const copiesById = new Map(storedRows.map((row) => [row.id, row.data]));
  const queuesById = groupBy(
    listOutboxRows(database).filter((row) => isTicketMutation(row.mutation)),
    (row) => row.queueKey,
  );
  const ids = new Set([...copiesById.keys(), ...queuesById.keys()]);
  return [...ids].map((id) => ({
    id,
    storedCopy: copiesById.get(id),
    queue: queuesById.get(id) ?? [],
  }));
}

/** Stores `ticket`, unless a newer copy is already stored. */
export function storeTicket(database: Database, ticket: TicketResponse): void {
  const storedCopy = findStoredTicket(database, ticket.id);
  if (storedCopy && isNewerCopy(storedCopy, ticket)) return;
  database
    .insert(tickets)
    .values({ id: ticket.id, data: ticket })
    .onConflictDoUpdate({ target: tickets.id, set: { data: ticket } })
    .run();
  evictOldestTickets(database);
}

export function deleteStoredTicket(database: Database, id: string): void {
  database.delete(tickets).where(eq(tickets.id, id)).run();
}

function evictOldestTickets(database: Database): void {
  const queueKeys = database.select({ queueKey: outbox.queueKey }).from(outbox);
  const newestIds = database
    .select({ id: tickets.id })
    .from(tickets)
    .orderBy(desc(sql`${tickets.data} ->> 'updatedAt'`))
    .limit(MAX_STORED_TICKETS);
  database
    .delete(tickets)
    .where(
      and(notInArray(tickets.id, newestIds), notInArray(tickets.id, queueKeys)),
    )
    .run();
}
