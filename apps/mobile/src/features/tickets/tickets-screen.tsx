import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState, Header, Screen } from '@/components/ui';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { TicketList } from './ticket-list';

export function TicketsScreen(): ReactNode {
  return (
    <Screen
      footer={
        <Button
          label="New ticket"
          icon="add"
          variant="primary"
          onPress={() => router.navigate('/tickets/new')}
        />
      }
    >
      <Header title="Your tickets" action={<SyncBadge />} />
      <TicketList
        filter={{ author: 'me' }}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            title="No tickets yet."
            message="Ask the office a question or report a problem. You can write one without a signal."
          />
        }
      />
    </Screen>
  );
}
