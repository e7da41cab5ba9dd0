import { showErrorToast } from '@/store/toast';

export function reportWriteFailure(error: unknown): void {
  console.warn('local write failed', error);
  showErrorToast('Not saved. Free some space on this phone and try again.');
}

/** Returns whether `write` was stored, and tells the user if it was not. */
export function attemptLocalWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    reportWriteFailure(error);
    return false;
  }
}
