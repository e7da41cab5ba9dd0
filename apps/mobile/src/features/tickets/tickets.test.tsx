import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { closeTicket, createTicketMessage } from '@/api/generated';
import { queryCache } from '@/db/schema';
import { createFirm, createTechnician } from '@dev/testing/test-firm';
import {
  fetchTicket,
  fetchTickets,
  postTicket,
  REPLY_TEXT,
  TICKET_BODY,
  TICKET_SUBJECT,
} from '@dev/testing/ticket-steps';
import {
  confirmDialog,
  fillField,
  findSyncBadge,
  launchApp,
  launchSignedIn,
  openTab,
  pressButton,
  pressRadio,
} from '@tests/render-app';
import { loseRequest, respondWith } from '@tests/test-network';
import { API_URL } from '@tests/test-phone';

let admin, technician, phone;

function respondWithError(status, code, message) {
  return respondWith(status, JSON.stringify({ code, message, details: {} }));
}

async function sendTicket() {
  await fillField('Subject', TICKET_SUBJECT);
  await fillField('Message', TICKET_BODY);
  await pressButton('Send ticket');
  await screen.findByRole('heading', { name: TICKET_SUBJECT });
}

async function sendReply() {
  await fillField('Reply', REPLY_TEXT);
  await pressButton('Send reply');
}

async function addScreenshot() {
  await pressButton('Add screenshot');
  await screen.findByRole('button', { name: 'View screenshot' });
  await screen.findByRole('button', { name: 'Send ticket', busy: false });
}

async function listPersistedKeys({ user }) {
  const { database } = await phone.services.databases.openDatabase(
    `sheave-${user.uid}.db`,
  );
  return database
    .select()
    .from(queryCache)
    .all()
    .map((row) => row.key);
}

function restartOffline(path) {
  phone.network.setOnline(false);
  return launchApp(phone, path);
}

beforeEach(async () => {
  const firm = await createFirm(API_URL);
  admin = firm.admin;
  technician = await createTechnician(firm, 'Tom Okafor');
});

describe('a new ticket', () => {
  beforeEach(async () => {
    phone = await launchSignedIn(technician, '/tickets/new');
  });

  test('needs a subject that is not blank', async () => {
    await fillField('Subject', '  ');
    await pressButton('Send ticket');

    expect(await screen.findByText('Enter a subject.')).toBeVisible();
  });

  test('is sent with its screenshot', async () => {
    await addScreenshot();
    await sendTicket();
    await findSyncBadge('Synced');

    expect(await fetchTickets(admin)).toMatchObject([{ hasScreenshot: true }]);
  });

  test('deletes the file of a removed screenshot', async () => {
    await addScreenshot();
    await pressButton('Remove screenshot');

    await waitFor(() => expect(phone.services.files.contents.size).toBe(0));
  });

  test("deletes the screenshot's file when the form is discarded", async () => {
    await addScreenshot();
    await pressButton('Back');
    await confirmDialog('Discard');

    await waitFor(() => expect(phone.services.files.contents.size).toBe(0));
  });

  test('stays listed if the app restarts between its acknowledgement and the refetch', async () => {
    phone.network.injectFault('GET /tickets', loseRequest, Infinity);
    await sendTicket();
    await findSyncBadge('Synced');

    await restartOffline('/tickets');

    expect(await screen.findByText(TICKET_SUBJECT)).toBeVisible();
  });

  test('that is refused keeps its text beside the reason', async () => {
    phone.network.injectFault(
      'POST /tickets',
      respondWithError(404, 'not_found', 'This lift no longer exists.'),
    );

    await sendTicket();

    expect(
      await screen.findByText('This lift no longer exists.'),
    ).toBeVisible();
    expect(screen.getByText(TICKET_BODY)).toBeVisible();
  });

  test('leaves the list once the server says that it no longer exists', async () => {
    phone.network.injectFault(
      'GET /tickets/',
      respondWithError(404, 'not_found', 'This ticket no longer exists.'),
      Infinity,
    );
    await sendTicket();
    await screen.findByText('Not found');

    await restartOffline('/tickets');

    await screen.findByText('Your tickets');
    expect(screen.queryByText(TICKET_SUBJECT)).toBeNull();
  });
});

describe('a thread', () => {
  let ticket;

  beforeEach(async () => {
    ticket = await postTicket(technician);
    phone = await launchSignedIn(admin, `/tickets/${ticket.id}`);
    await screen.findByText(TICKET_BODY);
  });

  test('shows a reply once if the app restarts between its acknowledgement and the refetch', async () => {
    phone.network.injectFault('GET /tickets', loseRequest, Infinity);
    await sendReply();
    await findSyncBadge('1 waiting');
    await findSyncBadge('Synced');

    await restartOffline(`/tickets/${ticket.id}`);

    await screen.findByText(/May be out of date/);
    expect(screen.getAllByText(REPLY_TEXT)).toHaveLength(1);
  });

  test('names its waiting reply in Sync status', async () => {
    phone.network.setOnline(false);
    await sendReply();

    await pressButton('Sync status: 1 waiting');

    expect(await screen.findByText('1 reply')).toBeVisible();
    expect(screen.getByText(TICKET_SUBJECT)).toBeVisible();
  });

  test('keeps a reply in the box if it cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    phone.network.setOnline(false);
    phone.services.databases.setReadOnly(true);

    await sendReply();

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue(REPLY_TEXT);
  });

  test('asks before discarding a typed reply', async () => {
    await fillField('Reply', REPLY_TEXT);
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('can be closed', async () => {
    await pressButton('Close ticket');
    await confirmDialog('Close ticket');

    await screen.findByText('This ticket is closed.');
    expect((await fetchTicket(admin, ticket.id)).status).toBe('closed');
  });

  test('says that closing needs a connection', async () => {
    phone.network.setOnline(false);

    await pressButton('Close ticket');
    await confirmDialog('Close ticket');

    expect(await screen.findByText(/Can't reach the server/)).toBeVisible();
  });
});

describe('an answer that arrives while Today is open', () => {
  const ANSWERED_TAB_LABEL = 'More, 1 answered ticket';
  let ticket;

  beforeEach(async () => {
    ticket = await postTicket(technician);
    phone = await launchSignedIn(technician);
    await createTicketMessage({
      client: admin.client,
      path: { id: ticket.id },
      body: { text: REPLY_TEXT },
    });
    await waitFor(async () =>
      expect(await listPersistedKeys(technician)).toContainEqual(
        expect.stringContaining(ticket.id),
      ),
    );
  });

  async function openAnswer() {
    await openTab(ANSWERED_TAB_LABEL);
    await pressButton(/The office answered 1 ticket/);
    await pressButton(TICKET_SUBJECT);
  }

  test('is marked on the More tab', async () => {
    expect(await screen.findByLabelText(ANSWERED_TAB_LABEL)).toBeVisible();
  });

  test('is not downloaded again after a restart', async () => {
    phone.network.requestLog.length = 0;

    await launchApp(phone);
    await screen.findByLabelText(ANSWERED_TAB_LABEL);
    await findSyncBadge('Synced');

    expect(phone.network.requestLog).not.toContain(`GET /tickets/${ticket.id}`);
  });

  test('can be read offline', async () => {
    await restartOffline('/');

    await openAnswer();

    expect(await screen.findByText(REPLY_TEXT)).toBeVisible();
  });

  test('is no longer marked once a reply is queued', async () => {
    phone.network.setOnline(false);
    await openAnswer();

    await sendReply();
    await pressButton('Back');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /Ask the office/ }),
    ).toBeVisible();
    expect(screen.queryByLabelText(ANSWERED_TAB_LABEL)).toBeNull();
  });
});

test('an unknown ticket shows as missing', async () => {
  await launchSignedIn(technician, `/tickets/${randomUUID()}`);

  expect(
    await screen.findByText('This ticket no longer exists.'),
  ).toBeVisible();
});

describe('the inbox', () => {
  const CLOSED_SUBJECT = 'Key safe code';

  beforeEach(async () => {
    await postTicket(technician);
    const { id } = await postTicket(technician, CLOSED_SUBJECT);
    await closeTicket({ client: admin.client, path: { id } });
  });

  test('starts with the tickets to answer', async () => {
    await launchSignedIn(admin, '/admin/tickets');

    expect(await screen.findByText(TICKET_SUBJECT)).toBeVisible();
    expect(screen.queryByText(CLOSED_SUBJECT)).toBeNull();
  });

  test('filters by a status chip', async () => {
    await launchSignedIn(admin, '/admin/tickets');

    await pressRadio('Closed');

    expect(await screen.findByText(CLOSED_SUBJECT)).toBeVisible();
  });

  test('does not persist a search', async () => {
    phone = await launchSignedIn(admin, '/admin/tickets');
    await screen.findByText(TICKET_SUBJECT);

    await fillField('Search by subject, person or lift', 'escalator');
    await screen.findByText('No matches');
    await restartOffline('/admin/tickets');

    const keys = await listPersistedKeys(admin);
    expect(keys.filter((key) => key.includes('tickets'))).toEqual([
      expect.not.stringContaining('escalator'),
    ]);
  });
});
