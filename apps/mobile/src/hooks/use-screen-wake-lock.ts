import { useFocusEffect } from 'expo-router';

import { useServices } from '@/services/context';

/** Keeps the screen on while the calling screen has focus. */
export function useScreenWakeLock(): void {
  useFocusEffect(useServices().acquireWakeLock);
}
