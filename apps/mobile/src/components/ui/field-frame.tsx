import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from './announcements';
import { Text } from './text';

export interface FieldFrameProps {
  label: string;
  /** The control still carries the label for screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
}

/** The label above a form control, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="neutral">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
