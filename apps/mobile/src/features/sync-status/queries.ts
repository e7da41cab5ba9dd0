import { useSession } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';

import { summarizeOutbox, type OutboxSummary } from './repository';

/** Summarizes the rows of `queueKey`, or the whole outbox. */
export function useOutboxSummary(queueKey?: string): OutboxSummary {
  const { database } = useSession();
  return useLocalQuery({
    key: ['outbox', queueKey],
    topics: ['work'],
    read: () => summarizeOutbox(database, queueKey),
  });
}
