// A user's changes to a ticket. Each is committed to the outbox before it returns.
import type { TicketResponse, UserResponse } from '@/api/generated';
import { enqueueMutation, listOutboxRows } from '@/db/outbox';
import { storeTicket } from '@/db/tickets';
import type { TicketDetails } from '@/domain/mutations';

import { getScreenshotPath } from './file-paths';
import type { SyncEngine } from './sync-engine';

interface NewTicket extends Omit<
  TicketDetails,
  'authorUid' | 'authorName' | 'createdAt'
> {
  id: string;
  author: UserResponse;
  screenshotFileId: string | null;
}

interface NewReply {
  ticketId: string;
  author: UserResponse;
  text: string;
  /** Stored with the reply, so that Sync status can name the ticket. */
  fetchedTicket?: TicketResponse;
}

export function createTicket(
  engine: SyncEngine,
  { id, author, screenshotFileId, ...values }: NewTicket,
): void {
  const { database, files, userId } = engine.context;
  // A double tap submits the same id twice.
  if (listOutboxRows(database, id).length > 0) return;

  const ticket = {
    ...values,
    authorUid: author.uid,
    authorName: author.displayName,
    createdAt: engine.getTimestamp(),
  };
  engine.commitWrite(() => {
    enqueueMutation(database, id, { type: 'createTicket', ticket });
    if (!screenshotFileId) return;
    const filePath = getScreenshotPath(userId, screenshotFileId);
    enqueueMutation(database, id, {
      type: 'addScreenshot',
      fileId: screenshotFileId,
      filePath,
      byteCount: files.getFileBlob(filePath).size,
    });
  });
}

export function addReply(
  engine: SyncEngine,
  { ticketId, author, text, fetchedTicket }: NewReply,
): void {
  const { database, createId } = engine.context;
  const message = {
    id: createId(),
    uid: author.uid,
    authorName: author.displayName,
    text,
    at: engine.getTimestamp(),
  };
  engine.commitWrite(() => {
    enqueueMutation(database, ticketId, { type: 'addReply', message });
    if (fetchedTicket) storeTicket(database, fetchedTicket);
  });
}
