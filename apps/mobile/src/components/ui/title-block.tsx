import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

// A longer title would fill a small screen in large type.
const MAX_LARGE_TITLE_LENGTH = 60;

interface TitleBlockProps {
  label?: string;
  title: string;
  subtitle?: string;
  /** Limits the lines of `title` and `subtitle`, which another screen must show in full. */
  isTruncated?: boolean;
  /** Badges to show under the subtitle. */
  children?: ReactNode;
}

export function TitleBlock({
  label,
  title,
  subtitle,
  isTruncated,
  children,
}: TitleBlockProps): ReactNode {
  const largeVariant = label ? 'title' : 'heading';
  const numberOfLines = isTruncated ? 2 : undefined;
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.block}>
      {label ? (
        <Text variant="label" color="accent" numberOfLines={2}>
          {label}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={isLong ? 'header' : largeVariant}
        numberOfLines={numberOfLines}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text color="neutral" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      ) : null}
      {children ? <View style={styles.badges}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  badges: { paddingTop: space.sm },
});
