import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/api/errors';
import { runTransaction } from '@/db/database';
import {
  countOutboxRows,
  listOutboxRows,
  listPendingQueueKeys,
  requeueOutboxRows,
} from '@/db/outbox';
import { readPullState, type PullState } from '@/db/pull-state';

import { Backoff } from './backoff';
import type { SyncContext } from './context';
import { pullAndStore } from './pull';
import { pushBatch, selectBatch } from './push';

// Lets a burst of taps or keystrokes travel in one request.
const WRITE_DEBOUNCE_MS = 500;
// Long, because each attempt can send a whole file over mobile data.
const FAILED_UPLOAD_RETRY_MS = 5 * 60_000;
const PULL_BACKOFF_KEY = 'pull';

export interface SyncStatus {
  /** Rows that will be sent without the user's help. */
  pendingCount: number;
  /** Rows that failed or were refused. */
  attentionCount: number;
  /** The outcome of the latest request. */
  connection: 'online' | 'offline' | 'server_error';
  isSyncing: boolean;
  /** The stored fraction of the latest pull. */
  pullProgress: number;
  pullState: PullState | null;
}

/** Commits local writes, and runs the one loop that pushes and then pulls. */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;
  private readonly backoff = new Backoff(() => void this.runSync());
  private currentRun: Promise<void> = Promise.resolve();
  private nextRun: Promise<void> | null = null;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private uploadRetryTimer: ReturnType<typeof setTimeout> | undefined;
  private shouldRetryUploads = false;
  private isStopped = false;

  constructor(readonly context: SyncContext) {
    this.status = createStore<SyncStatus>(() => ({
      ...this.countRows(),
      connection: context.network.isConnected() ? 'online' : 'offline',
      isSyncing: false,
      pullProgress: 0,
      pullState: readPullState(context.database),
    }));
  }

  /** Returns the device's time, corrected by its last known offset from the server's. */
  getTimeMs(): number {
    return (
      this.context.getDeviceTimeMs() +
      (this.status.getState().pullState?.clockOffsetMs ?? 0)
    );
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Commits `write`, updates the screens and schedules a sync. Throws if it cannot commit. */
  commitWrite(write: () => undefined): void {
    runTransaction(this.context.database, write);
    this.publishOutboxChange();
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(
      () => void this.runSync(),
      WRITE_DEBOUNCE_MS,
    );
  }

  /** Resolves after a push and a pull that started after this call. Never rejects. */
  runSync(): Promise<void> {
    this.nextRun ??= this.currentRun.then(() => {
      this.nextRun = null;
      this.currentRun = this.pushThenPull();
      return this.currentRun;
    });
    return this.nextRun;
  }

  /** Like `runSync`, but skips the backoff and also retries failed uploads. */
  async forceSync(): Promise<void> {
    await this.currentRun;
    if (this.isStopped) return;
    this.backoff.resetAll();
    this.shouldRetryUploads = true;
    await this.runSync();
  }

  /** Resolves once the loop no longer uses the database. */
  async stopSync(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.debounceTimer);
    await this.currentRun;
    clearTimeout(this.uploadRetryTimer);
    this.backoff.resetAll();
  }

  private async pushThenPull(): Promise<void> {
    if (this.isStopped) return;
    this.status.setState({ isSyncing: true });
    try {
      if (this.shouldRetryUploads) this.requeueFailedUploads();
      for (const queueKey of listPendingQueueKeys(this.context.database)) {
        await this.attemptWithBackoff(queueKey, () => this.pushQueue(queueKey));
      }
      await this.attemptWithBackoff(PULL_BACKOFF_KEY, () => this.pullChanges());
      this.scheduleUploadRetry();
    } catch (error) {
      // A rejected `currentRun` would end the loop for good.
      console.warn('accessing the outbox failed', error);
    }
    this.status.setState({ isSyncing: false });
  }

  private requeueFailedUploads(): void {
    requeueOutboxRows(this.context.database, ['failed']);
    this.shouldRetryUploads = false;
    clearTimeout(this.uploadRetryTimer);
    this.uploadRetryTimer = undefined;
    this.publishOutboxChange();
  }

  /** An outage of the server ends without a reconnect or a foreground event. */
  private scheduleUploadRetry(): void {
    if (countOutboxRows(this.context.database).failed === 0) return;
    this.uploadRetryTimer ??= setTimeout(
      () => void this.forceSync(),
      FAILED_UPLOAD_RETRY_MS,
    );
  }

  private async attemptWithBackoff(
    key: string,
    operation: () => Promise<void>,
  ): Promise<void> {
    if (this.isStopped || this.backoff.isWaiting(key)) return;
    try {
      await operation();
    } catch (error) {
      this.backoff.recordFailure(key);
      this.status.setState({
        connection: error instanceof ApiError ? 'server_error' : 'offline',
      });
    }
  }

  private async pushQueue(queueKey: string): Promise<void> {
    while (!this.isStopped) {
      const batch = selectBatch(
        listOutboxRows(this.context.database, queueKey),
      );
      if (!batch) return;
      try {
        await pushBatch(this.context, batch);
      } finally {
        this.publishOutboxChange();
      }
      this.recordSuccess(queueKey);
    }
  }

  private async pullChanges(): Promise<void> {
    await pullAndStore(this.context, (pullProgress) =>
      this.status.setState({ pullProgress }),
    );
    this.status.setState({ pullState: readPullState(this.context.database) });
    this.recordSuccess(PULL_BACKOFF_KEY);
  }

  private recordSuccess(key: string): void {
    this.backoff.recordSuccess(key);
    this.status.setState({ connection: 'online' });
  }

  private publishOutboxChange(): void {
    this.status.setState(this.countRows());
    this.context.onChange('work');
  }

  private countRows(): Pick<SyncStatus, 'pendingCount' | 'attentionCount'> {
    const { pending, failed, refused } = countOutboxRows(this.context.database);
    return { pendingCount: pending, attentionCount: failed + refused };
  }
}
