// Changes and reads tickets through the API, as another phone would.
import * as api from '@/api/generated';

import type { TestUser } from './test-firm';

export const TICKET_SUBJECT = 'Label will not scan';
export const TICKET_BODY = 'The label in the motor room is torn.';
export const REPLY_TEXT = 'A new one is in the post.';

export function postTicket(
  { client }: TestUser,
  subject = TICKET_SUBJECT,
): Promise<api.TicketResponse> {
  return api.createTicket({ client, body: { subject, body: TICKET_BODY } });
}

export function fetchTicket(
  { client }: TestUser,
  id: string,
): Promise<api.TicketResponse> {
  return api.getTicket({ client, path: { id } });
}

export async function fetchTickets({
  client,
}: TestUser): Promise<api.TicketSummary[]> {
  return (await api.listTickets({ client })).items;
}
