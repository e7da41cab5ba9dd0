import type { OutboxRow } from '@/db/outbox';

/** The rows of one request: consecutive results, or a single row of another type. */
export type Batch = [OutboxRow, ...OutboxRow[]];

/** Stores a response. It runs in the transaction that deletes the batch's rows. */
export type StoreResponse = () => void;
