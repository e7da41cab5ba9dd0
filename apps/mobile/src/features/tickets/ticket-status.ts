import type { TicketStatus } from '@/api/generated';
import type { StatusAppearance } from '@/components/ui';
import type { MutationState } from '@/domain/mutations';
import { getOverallSendState, type TicketView } from '@/domain/ticket-view';

const STATUS_APPEARANCES: Record<TicketStatus, StatusAppearance> = {
  open: { label: 'Open', icon: 'chatbubble', colorRole: 'info' },
  answered: { label: 'Answered', icon: 'chatbubbles', colorRole: 'success' },
  closed: { label: 'Closed', icon: 'checkmark-done', colorRole: 'neutral' },
};

export const UNSENT_APPEARANCES: Record<MutationState, StatusAppearance> = {
  pending: { label: 'Waiting to send', icon: 'time', colorRole: 'warning' },
  failed: { label: 'Upload failed', icon: 'alert-circle', colorRole: 'danger' },
  refused: { label: 'Not sent', icon: 'alert-circle', colorRole: 'danger' },
};

export function getTicketAppearance(ticket: TicketView): StatusAppearance {
  const sendState = getOverallSendState(ticket);
  if (sendState === 'sent') return STATUS_APPEARANCES[ticket.status];
  const appearance = UNSENT_APPEARANCES[sendState];
  const isPartlySent = ticket.sendState === 'sent' && sendState !== 'pending';
  return isPartlySent ? { ...appearance, label: 'Partly sent' } : appearance;
}
