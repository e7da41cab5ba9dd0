import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import type { TicketView } from '@/domain/ticket-view';

import { MessageBubble } from './message-bubble';
import { ScreenshotThumbnail } from './screenshot-thumbnail';

/** A ticket's body, screenshot and replies, oldest first. */
export function Conversation({ ticket }: { ticket: TicketView }): ReactNode {
  const { authorUid, authorName, createdAt, sendState, screenshot } = ticket;
  const origin = { uid: authorUid, authorName, at: createdAt };
  return (
    <>
      <MessageBubble message={{ ...origin, sendState }}>
        <Text selectable>{ticket.body}</Text>
      </MessageBubble>
      {screenshot && (
        <MessageBubble message={{ ...origin, sendState: screenshot.sendState }}>
          <ScreenshotThumbnail
            ticketId={ticket.id}
            fileId={screenshot.fileId}
          />
        </MessageBubble>
      )}
      {ticket.messages.map((message) => (
        <MessageBubble key={message.id} message={message}>
          <Text selectable>{message.text}</Text>
        </MessageBubble>
      ))}
    </>
  );
}
