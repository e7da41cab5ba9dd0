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
  /** Badges to show under the subtitle. */
  children?: ReactNode;
}

export function TitleBlock({
  label,
  title,
  subtitle,
  children,
}: TitleBlockProps): ReactNode {
  const largeVariant = label ? 'title' : 'heading';
  const isLong = title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.block}>
      {label ? (
        <Text variant="label" color="accent" numberOfLines={2}>
          {label}
        </Text>
      ) : null}
      <Text role="heading" variant={isLong ? 'header' : largeVariant}>
        {title}
      </Text>
      {subtitle ? <Text color="neutral">{subtitle}</Text> : null}
      {children ? <View style={styles.badges}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2 },
  badges: { paddingTop: space.sm },
});
