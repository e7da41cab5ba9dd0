import {
  buildTicketList,
  buildTicketView,
  getOverallSendState,
} from './ticket-view';

const TICKET = {
  id: 'ticket',
  authorUid: 'technician',
  status: 'open',
  hasScreenshot: false,
  createdAt: '2027-01-08T09:00:00Z',
  updatedAt: '2027-01-08T09:00:00Z',
  messages: [],
};
const ADMIN_REPLY = { id: 'reply', uid: 'admin', at: '2027-01-08T09:05:00Z' };
const ANSWERED_TICKET = {
  ...TICKET,
  status: 'answered',
  updatedAt: ADMIN_REPLY.at,
  messages: [ADMIN_REPLY],
};
const QUEUED_CREATION = {
  mutation: { type: 'createTicket', ticket: TICKET },
  state: 'pending',
};

function createQueuedReply(message, state = 'pending') {
  return { mutation: { type: 'addReply', message }, state };
}

function createLocalTicket(values) {
  return { id: TICKET.id, queue: [], ...values };
}

test.each([
  ['stored', ANSWERED_TICKET, TICKET],
  ['fetched', TICKET, ANSWERED_TICKET],
])(
  'the %s copy is shown when it is newer',
  (_name, storedCopy, fetchedCopy) => {
    const view = buildTicketView(
      createLocalTicket({ storedCopy }),
      fetchedCopy,
    );

    expect(view.status).toBe('answered');
  },
);

test('a queued reply that the server already holds shows once', () => {
  const local = createLocalTicket({ queue: [createQueuedReply(ADMIN_REPLY)] });

  expect(buildTicketView(local, ANSWERED_TICKET).messages).toMatchObject([
    { id: 'reply', sendState: 'sent' },
  ]);
});

test.each([
  ['pending', 'technician', 'open'],
  ['pending', 'admin', 'answered'],
  ['refused', 'admin', 'closed'],
])(
  'a %s reply by the %s leaves a closed ticket %s',
  (state, uid, expectedStatus) => {
    const queue = [createQueuedReply({ ...ADMIN_REPLY, uid }, state)];

    const view = buildTicketView(createLocalTicket({ queue }), {
      ...TICKET,
      status: 'closed',
    });

    expect(view.status).toBe(expectedStatus);
  },
);

test('a refused reply takes precedence over a pending one', () => {
  const queue = [
    createQueuedReply(ADMIN_REPLY),
    createQueuedReply({ ...ADMIN_REPLY, id: 'second' }, 'refused'),
  ];

  const view = buildTicketView(createLocalTicket({ queue }), TICKET);

  expect(getOverallSendState(view)).toBe('refused');
});

test('a queued ticket that the server already lists shows once', () => {
  const local = createLocalTicket({ queue: [QUEUED_CREATION] });

  expect(buildTicketList([local], [TICKET], 'technician')).toHaveLength(1);
});

test('a queued ticket is listed before older tickets', () => {
  const local = createLocalTicket({ queue: [QUEUED_CREATION] });
  const olderTicket = {
    ...TICKET,
    id: 'older',
    updatedAt: '2027-01-07T09:00:00Z',
  };

  const views = buildTicketList([local], [olderTicket], 'technician');

  expect(views.map((view) => view.id)).toEqual(['ticket', 'older']);
});

test("an admin's own list excludes a ticket that they only answered", () => {
  const local = createLocalTicket({ storedCopy: ANSWERED_TICKET });

  expect(buildTicketList([local], [], 'admin')).toEqual([]);
});
