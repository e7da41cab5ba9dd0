import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  textStyles,
  usePalette,
  type ColorName,
  type TextVariant,
} from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      // Unlike View, the native Text ignores `aria-live`.
      accessibilityLiveRegion={
        props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
