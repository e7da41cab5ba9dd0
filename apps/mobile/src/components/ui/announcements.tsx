import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

/**
 * Makes the screen reader speak `message` when it appears or changes. On a phone the
 * alert role announces nothing, and iOS has no live regions.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Says, above a footer's button, why the button's action was blocked. */
export function FooterAlert({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="captionStrong" color="danger" align="center">
      {message}
    </Text>
  );
}
