// The request that sends each change to a ticket. Every response is the whole ticket.
import * as api from '@/api/generated';
import { serializeMultipart } from '@/api/multipart';
import { storeTicket } from '@/db/tickets';
import type { TicketMutation } from '@/domain/mutations';

import type { StoreResponse } from './batch';
import type { SyncContext } from './context';

export async function sendTicketMutation(
  context: SyncContext,
  ticketId: string,
  mutation: TicketMutation,
): Promise<StoreResponse> {
  const ticket = await sendRequest(context, ticketId, mutation);
  return () => storeTicket(context.database, ticket);
}

function sendRequest(
  { client, transferClient, files }: SyncContext,
  ticketId: string,
  mutation: TicketMutation,
): Promise<api.TicketResponse> {
  const path = { id: ticketId };
  switch (mutation.type) {
    case 'createTicket': {
      const { subject, body, liftId } = mutation.ticket;
      return api.createTicket({
        client,
        body: { id: ticketId, subject, body, liftId },
      });
    }
    case 'addScreenshot':
      return api.uploadTicketScreenshot({
        client: transferClient,
        bodySerializer: serializeMultipart,
        path,
        body: { image: files.getFileBlob(mutation.filePath) },
      });
    case 'addReply': {
      const { id, text } = mutation.message;
      return api.createTicketMessage({ client, path, body: { id, text } });
    }
  }
}
