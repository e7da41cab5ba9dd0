const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff with jitter, kept separately for each key. */
export class Backoff {
  private readonly failureCounts = new Map<string, number>();
  // Timers instead of deadlines, because the device's clock can jump.
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onDelayElapsed: () => void) {}

  isWaiting(key: string): boolean {
    return this.timers.has(key);
  }

  recordFailure(key: string): void {
    const failureCount = this.failureCounts.get(key) ?? 0;
    const baseDelayMs = Math.min(
      MIN_DELAY_MS * 2 ** failureCount,
      MAX_DELAY_MS / 2,
    );
    const timer = setTimeout(
      () => {
        this.timers.delete(key);
        this.onDelayElapsed();
      },
      baseDelayMs * (1 + Math.random()),
    );
    this.failureCounts.set(key, failureCount + 1);
    this.timers.set(key, timer);
  }

  recordSuccess(key: string): void {
    this.failureCounts.delete(key);
  }

  resetAll(): void {
    for (const timer of this.timers.values()) clearTimeout(timer);
    this.timers.clear();
    this.failureCounts.clear();
  }
}
