import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { getOverallSendState, type TicketView } from '@/domain/ticket-view';
import { requestConfirmation } from '@/store/dialog';

import { useCloseTicket } from './queries';

export function CloseTicketButton({
  ticket,
}: {
  ticket: TicketView;
}): ReactNode {
  const closeRequest = useCloseTicket(ticket.id);
  // A queued reply would arrive after the request, and reopen the ticket.
  if (getOverallSendState(ticket) !== 'sent') return null;

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Close this ticket?',
      message: `“${ticket.subject}” will be marked as dealt with. A new reply reopens it.`,
      confirmLabel: 'Close ticket',
    });
    if (isConfirmed) closeRequest.mutate();
  }

  return (
    <Button
      label="Close ticket"
      icon="checkmark-done"
      variant="plain"
      isCompact
      isBusy={closeRequest.isPending}
      onPress={confirmClosing}
    />
  );
}
