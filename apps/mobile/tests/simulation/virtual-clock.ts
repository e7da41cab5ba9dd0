import { setImmediate as flushPromises } from 'node:timers/promises';

export const DAY_MS = 86_400_000;

/**
 * Replaces the app's timers and `Date`. Time jumps from one timer to the next, and
 * stands still while the real server works, so a run does not depend on its speed.
 */
export class VirtualClock {
  private readonly operations: (() => Promise<void>)[] = [];

  constructor() {
    jest.useFakeTimers({
      // In the past, so that the server never caps a device's time at its own.
      now: Date.now() - 3 * DAY_MS,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  }

  /** Runs `operation`, which calls the server, alone and before the next timer. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve) => {
      this.operations.push(() => operation().then(resolve));
    });
  }

  scheduleOperation(delayMs: number, operation: () => Promise<unknown>) {
    setTimeout(() => this.runExclusive(operation), delayMs);
  }

  /** Rejects if an operation rejects. */
  async advanceTime(durationMs: number) {
    let isElapsed = false;
    setTimeout(() => (isElapsed = true), durationMs);
    await this.runOperations();
    while (!isElapsed) {
      jest.advanceTimersToNextTimer();
      await this.runOperations();
    }
  }

  private async runOperations() {
    await flushPromises();
    while (this.operations.length > 0) {
      await this.operations.shift()();
      await flushPromises();
    }
  }
}
