import type {
  TicketMessageResponse,
  TicketResponse,
  TicketStatus,
  TicketSummary,
} from '@/api/generated';

import type { MutationState, QueuedMutation, TicketDetails } from './mutations';

type SendState = MutationState | 'sent';

/** What SQLite holds for one ticket, apart from the query cache. */
export interface LocalTicket {
  id: string;
  storedCopy?: TicketResponse;
  queue: QueuedMutation[];
}

/** A row of `GET /tickets` has no `messages`. */
type ServerCopy = TicketSummary & { messages?: TicketMessageResponse[] };

export interface TicketMessage extends TicketMessageResponse {
  sendState: SendState;
}

/** The server's copy of a ticket with the phone's queued changes applied over it. */
export interface TicketView extends TicketDetails {
  id: string;
  status: TicketStatus;
  updatedAt: string;
  /** The state of the ticket itself, without its screenshot and replies. */
  sendState: SendState;
  /** `fileId` is null once the server has the image. */
  screenshot: { fileId: string | null; sendState: SendState } | null;
  messages: TicketMessage[];
}

export function isNewerCopy(copy: ServerCopy, other: ServerCopy): boolean {
  return Date.parse(copy.updatedAt) > Date.parse(other.updatedAt);
}

/**
 * Applies `queue` over the newer of `storedCopy` and `fetchedCopy`. Returns undefined if
 * there is neither a copy nor a queued creation.
 */
export function buildTicketView(
  { id, storedCopy, queue }: LocalTicket,
  fetchedCopy?: ServerCopy,
): TicketView | undefined {
  const serverCopy = selectNewerCopy(storedCopy, fetchedCopy);
  const view = serverCopy
    ? createSentView(serverCopy)
    : createUnsentView(id, queue);
  if (!view) return undefined;
  for (const queued of queue) applyMutation(view, queued);
  return view;
}

/** Returns the views of `fetchedCopies`, and of the other local tickets by `authorUid`. */
export function buildTicketList(
  localTickets: LocalTicket[],
  fetchedCopies: TicketSummary[],
  authorUid?: string,
): TicketView[] {
  const localById = new Map(localTickets.map((local) => [local.id, local]));
  const fetchedById = new Map(fetchedCopies.map((copy) => [copy.id, copy]));
  const ids = new Set([...fetchedById.keys(), ...localById.keys()]);
  return [...ids]
    .map((id) =>
      buildTicketView(
        localById.get(id) ?? { id, queue: [] },
        fetchedById.get(id),
      ),
    )
    .filter((view) => view !== undefined)
    .filter((view) => fetchedById.has(view.id) || view.authorUid === authorUid)
    .sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
}

/** Returns the most urgent state among the ticket, its screenshot and its replies. */
export function getOverallSendState(view: TicketView): SendState {
  const states = [view, view.screenshot, ...view.messages].map(
    (part) => part?.sendState,
  );
  const statesByUrgency = ['refused', 'failed', 'pending'] as const;
  return statesByUrgency.find((state) => states.includes(state)) ?? 'sent';
}

function selectNewerCopy(
  first?: ServerCopy,
  second?: ServerCopy,
): ServerCopy | undefined {
  if (!first || !second) return first ?? second;
  return isNewerCopy(first, second) ? first : second;
}

function createSentView({
  hasScreenshot,
  messages = [],
  ...ticket
}: ServerCopy): TicketView {
  return {
    ...ticket,
    sendState: 'sent',
    screenshot: hasScreenshot ? { fileId: null, sendState: 'sent' } : null,
    messages: messages.map((message) => ({ ...message, sendState: 'sent' })),
  };
}

function createUnsentView(
  id: string,
  [firstQueued]: QueuedMutation[],
): TicketView | undefined {
  if (firstQueued?.mutation.type !== 'createTicket') return undefined;
  const { ticket } = firstQueued.mutation;
  return {
    ...ticket,
    id,
    status: 'open',
    updatedAt: ticket.createdAt,
    sendState: firstQueued.state,
    screenshot: null,
    messages: [],
  };
}

// The server's copy may already hold a mutation whose response was lost.
function applyMutation(
  view: TicketView,
  { mutation, state }: QueuedMutation,
): void {
  switch (mutation.type) {
    case 'addScreenshot':
      view.screenshot ??= { fileId: mutation.fileId, sendState: state };
      break;
    case 'addReply': {
      const { message } = mutation;
      if (view.messages.some(({ id }) => id === message.id)) break;
      view.messages.push({ ...message, sendState: state });
      view.updatedAt = message.at;
      if (state !== 'refused')
        view.status = message.uid === view.authorUid ? 'open' : 'answered';
      break;
    }
  }
}
