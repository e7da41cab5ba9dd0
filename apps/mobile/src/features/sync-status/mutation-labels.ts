import type { IconName } from '@/components/ui';
import type { OutboxRow } from '@/db/outbox';
import { groupBy } from '@/domain/collections';
import type { Mutation } from '@/domain/mutations';
import { formatCount } from '@/domain/text';

export const MUTATION_LABELS: Record<
  Mutation['type'],
  { noun: string; icon: IconName }
> = {
  startJob: { noun: 'job start', icon: 'play' },
  saveResult: { noun: 'check', icon: 'list' },
  addPhoto: { noun: 'photo', icon: 'images' },
  deletePhoto: { noun: 'photo removal', icon: 'trash' },
  addContact: { noun: 'contact', icon: 'person' },
  submitJob: { noun: 'job sheet', icon: 'document-text' },
  signJob: { noun: 'signature', icon: 'pencil' },
};

/** Returns "9 checks, 2 photos". */
export function describeRows(rows: OutboxRow[]): string {
  return [...groupBy(rows, (row) => row.mutation.type)]
    .map(([type, rowsOfType]) =>
      formatCount(rowsOfType.length, MUTATION_LABELS[type].noun),
    )
    .join(', ');
}

/** Returns the server's reason for a refused row, or says that an upload failed. */
export function describeFailure({ refusal, mutation }: OutboxRow): string {
  return (
    refusal?.message ??
    `A ${MUTATION_LABELS[mutation.type].noun} failed to upload.`
  );
}
