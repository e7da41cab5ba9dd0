import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticKind } from '../types';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor rejects, which must not fail the tap.
  HAPTICS[kind]().catch(() => undefined);
}
