import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

export function acquireWakeLock(): () => void {
  lockCount += 1;
  const tag = `screen-${lockCount}`;
  // Android rejects both calls while the app has no activity, when no lock is needed.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
