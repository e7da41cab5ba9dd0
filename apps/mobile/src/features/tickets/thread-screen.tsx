import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen, StaleDataBanner } from '@/components/query-content';
import {
  Badge,
  BadgeRow,
  Banner,
  IconTile,
  Row,
  RowGroup,
  TitleBlock,
} from '@/components/ui';
import { useCurrentUser, useSession } from '@/features/session/context';
import { AttentionBanner } from '@/features/sync-status/attention-banner';
import { addReply } from '@/sync/ticket-actions';

import { CloseTicketButton } from './close-ticket-button';
import { Conversation } from './conversation';
import { useTicket } from './queries';
import { ReplyBox } from './reply-box';
import { ThreadLayout } from './thread-layout';
import { getTicketAppearance } from './ticket-status';

export function ThreadScreen({ ticketId }: { ticketId: string }): ReactNode {
  const { engine } = useSession();
  const author = useCurrentUser();
  const query = useTicket(ticketId);
  const { fetchedTicket } = query;

  function queueReply(text: string): void {
    addReply(engine, { ticketId, author, text, fetchedTicket });
  }

  return (
    <QueryScreen title="Ticket" query={query}>
      {(ticket) => (
        <ThreadLayout
          replyBox={
            ticket.sendState !== 'refused' && (
              <ReplyBox
                placeholder={
                  ticket.status === 'closed'
                    ? 'Reply to reopen'
                    : 'Write a reply'
                }
                onSend={queueReply}
              />
            )
          }
        >
          <TitleBlock title={ticket.subject}>
            <BadgeRow>
              <Badge {...getTicketAppearance(ticket)} />
            </BadgeRow>
          </TitleBlock>
          {ticket.liftName !== null && (
            <RowGroup>
              <Row
                leading={<IconTile name="business" />}
                isTruncated
                title={ticket.liftName}
                subtitle={ticket.buildingName}
                onPress={() => router.navigate(`/lifts/${ticket.liftId}`)}
              />
            </RowGroup>
          )}
          <Conversation ticket={ticket} />
          <AttentionBanner queueKey={ticketId} />
          <StaleDataBanner query={query} />
          {ticket.status === 'closed' ? (
            <Banner
              icon="checkmark-done"
              colorRole="neutral"
              title="This ticket is closed."
            />
          ) : (
            <CloseTicketButton ticket={ticket} />
          )}
        </ThreadLayout>
      )}
    </QueryScreen>
  );
}
