import { randomUUID } from 'node:crypto';

import { listOutboxRows } from '@/db/outbox';
import { listLocalTickets, readLocalTicket, storeTicket } from '@/db/tickets';
import { createFirm } from '@dev/testing/test-firm';
import {
  fetchTickets,
  REPLY_TEXT,
  TICKET_BODY,
  TICKET_SUBJECT,
} from '@dev/testing/ticket-steps';
import { getCounts, openEngine } from '@tests/test-engine';
import { loseRequest, loseResponse } from '@tests/test-network';
import { API_URL, createTestPhone } from '@tests/test-phone';

import { discardRows } from './outbox-actions';
import { storeScreenshotFile } from './screenshot-files';
import { addReply, createTicket } from './ticket-actions';

let admin, phone, engine, ticket;

function queueTicketAndReply(values = {}) {
  createTicket(engine, { ...ticket, ...values });
  addReply(engine, {
    ticketId: ticket.id,
    author: admin.user,
    text: REPLY_TEXT,
  });
}

function storeCopy(id, updatedAtMs) {
  storeTicket(engine.context.database, {
    id,
    updatedAt: new Date(updatedAtMs).toISOString(),
  });
}

beforeEach(async () => {
  ({ admin } = await createFirm(API_URL));
  phone = createTestPhone();
  engine = await openEngine(phone, admin);
  ticket = {
    id: randomUUID(),
    author: admin.user,
    subject: TICKET_SUBJECT,
    body: TICKET_BODY,
    liftId: null,
    screenshotFileId: await storeScreenshotFile(
      engine.context,
      'file:///cache/library.jpg',
    ),
  };
});

test.each([
  ['ticket', 'POST /tickets'],
  ['screenshot', 'POST /tickets/:id/screenshot'],
  ['reply', 'POST /tickets/:id/messages'],
])('a %s that is sent eight times exists once', async (_name, request) => {
  phone.network.injectFault(request.replace(':id', ticket.id), loseResponse, 7);
  queueTicketAndReply();

  for (let index = 0; index < 8; index += 1) await engine.forceSync();

  expect(await fetchTickets(admin)).toMatchObject([
    { hasScreenshot: true, messageCount: 1 },
  ]);
  expect(getCounts(engine)).toEqual({ pendingCount: 0, attentionCount: 0 });
});

test('submitting one form twice queues the ticket once', () => {
  createTicket(engine, ticket);
  createTicket(engine, ticket);

  expect(
    listOutboxRows(engine.context.database).map((row) => row.mutation.type),
  ).toEqual(['createTicket', 'addScreenshot']);
});

test("a refused ticket's screenshot and reply are refused without a request", async () => {
  queueTicketAndReply({ liftId: randomUUID() });

  await engine.runSync();

  expect(getCounts(engine).attentionCount).toBe(3);
  expect(
    phone.network.requestLog.filter((line) => line.startsWith('POST')),
  ).toEqual(['POST /tickets']);
});

describe("a screenshot's file", () => {
  test('is deleted after the upload', async () => {
    createTicket(engine, ticket);

    await engine.runSync();

    expect(phone.services.files.contents.size).toBe(0);
  });

  test('survives a failed upload and a restart', async () => {
    phone.network.injectFault(`POST /tickets/${ticket.id}`, loseRequest);
    createTicket(engine, ticket);
    await engine.runSync();
    await engine.stopSync();

    await openEngine(phone, admin);

    expect(phone.services.files.contents.size).toBe(1);
  });

  test('is deleted with a discarded ticket', () => {
    createTicket(engine, ticket);

    discardRows(engine, listOutboxRows(engine.context.database));

    expect(phone.services.files.contents.size).toBe(0);
  });

  test('is deleted at the next start if it was never queued', async () => {
    await openEngine(phone, admin);

    expect(phone.services.files.contents.size).toBe(0);
  });
});

test('an older copy does not replace the stored copy', () => {
  storeCopy(ticket.id, 2000);
  storeCopy(ticket.id, 1000);

  const { storedCopy } = readLocalTicket(engine.context.database, ticket.id);
  expect(storedCopy.updatedAt).toBe('1970-01-01T00:00:02.000Z');
});

test('storing a 101st ticket evicts the oldest', () => {
  for (let index = 0; index <= 100; index += 1)
    storeCopy(`ticket-${index}`, index);

  const ids = listLocalTickets(engine.context.database).map(({ id }) => id);
  expect(ids).toHaveLength(100);
  expect(ids).not.toContain('ticket-0');
});
