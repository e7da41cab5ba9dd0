import { isTicketMutation } from '@/domain/mutations';

import type { Batch, StoreResponse } from './batch';
import type { SyncContext } from './context';
import { sendJobBatch } from './job-requests';
import { sendTicketMutation } from './ticket-requests';

export function sendBatch(
  context: SyncContext,
  batch: Batch,
): Promise<StoreResponse> {
  const [{ queueKey, mutation }] = batch;
  return isTicketMutation(mutation)
    ? sendTicketMutation(context, queueKey, mutation)
    : sendJobBatch(context, batch, mutation);
}
