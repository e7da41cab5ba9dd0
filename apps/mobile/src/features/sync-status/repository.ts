import type { Database } from '@/db/database';
import { findLocalJob } from '@/db/jobs';
import { listOutboxRows, type OutboxRow } from '@/db/outbox';
import { readLocalTicket } from '@/db/tickets';
import { groupBy } from '@/domain/collections';
import { isTicketMutation } from '@/domain/mutations';
import { joinDetails } from '@/domain/text';
import { buildTicketView } from '@/domain/ticket-view';

/** Outbox rows of one key that the screen shows as one entry. */
export interface OutboxGroup {
  rows: [OutboxRow, ...OutboxRow[]];
  /** Names the job or the ticket that the rows belong to. */
  subject: string;
}

export interface OutboxSummary {
  attentionGroups: OutboxGroup[];
  pendingGroups: OutboxGroup[];
}

function getGroupKey({
  id,
  queueKey,
  state,
  mutation,
  refusal,
}: OutboxRow): string {
  switch (state) {
    case 'pending':
      return `${queueKey} pending ${mutation.type}`;
    case 'failed':
      return `${id} failed`;
    case 'refused':
      return `${queueKey} refused ${refusal?.code}`;
  }
}

function getSubject(
  database: Database,
  { queueKey, mutation }: OutboxRow,
): string {
  if (isTicketMutation(mutation)) {
    const ticket = buildTicketView(readLocalTicket(database, queueKey));
    return ticket?.subject ?? 'Support ticket';
  }
  const job = findLocalJob(database, queueKey)?.job;
  return joinDetails(job?.liftName, job?.buildingName);
}

export function summarizeOutbox(
  database: Database,
  queueKey?: string,
): OutboxSummary {
  const rowGroups = [
    ...groupBy(listOutboxRows(database, queueKey), getGroupKey).values(),
  ];
  const groups = rowGroups.map((rows) => ({
    rows,
    subject: getSubject(database, rows[0]),
  }));
  return {
    attentionGroups: groups.filter(({ rows }) => rows[0].state !== 'pending'),
    pendingGroups: groups.filter(({ rows }) => rows[0].state === 'pending'),
  };
}
