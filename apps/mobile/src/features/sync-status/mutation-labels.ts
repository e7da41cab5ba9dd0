import type { IconName } from '@/components/ui';
import type { OutboxRow } from '@/db/outbox';
import { groupBy } from '@/domain/collections';
import { isTicketMutation, type Mutation } from '@/domain/mutations';
import { formatCount } from '@/domain/text';

export const MUTATION_LABELS: Record<
  Mutation['type'],
  { noun: string; pluralNoun?: string; icon: IconName }
> = {
  startJob: { noun: 'job start', icon: 'play' },
  saveResult: { noun: 'check', icon: 'list' },
  addPhoto: { noun: 'photo', icon: 'images' },
  deletePhoto: { noun: 'photo removal', icon: 'trash' },
  addContact: { noun: 'contact', icon: 'person' },
  submitJob: { noun: 'job sheet', icon: 'document-text' },
  signJob: { noun: 'signature', icon: 'pencil' },
  createTicket: { noun: 'support ticket', icon: 'chatbubbles' },
  addScreenshot: { noun: 'screenshot', icon: 'images' },
  addReply: { noun: 'reply', pluralNoun: 'replies', icon: 'chatbubble' },
};

/** Returns "9 checks, 2 photos". */
export function describeRows(rows: OutboxRow[]): string {
  return [...groupBy(rows, (row) => row.mutation.type)]
    .map(([type, rowsOfType]) => {
      const { noun, pluralNoun } = MUTATION_LABELS[type];
      return formatCount(rowsOfType.length, noun, pluralNoun);
    })
    .join(', ');
}

/** Returns the server's reason for a refused row, or says that an upload failed. */
export function getUnsentReason({ refusal, mutation }: OutboxRow): string {
  return (
    refusal?.message ??
    `A ${MUTATION_LABELS[mutation.type].noun} failed to upload.`
  );
}

/** Says what is lost by discarding `mutation`, a change to the record named `subject`. */
export function describeDiscard(mutation: Mutation, subject: string): string {
  return isTicketMutation(mutation)
    ? `What you added to "${subject}" has not been sent, and will be lost for good.`
    : `This work on ${subject} exists only on this phone, and will be lost for good. A job sheet that shows it must be signed again.`;
}
