import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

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
  return (
    <View style={styles.block}>
      {label ? (
        <Text variant="label" color="accent">
          {label}
        </Text>
      ) : null}
      <Text role="heading" variant={label ? 'title' : 'heading'}>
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
