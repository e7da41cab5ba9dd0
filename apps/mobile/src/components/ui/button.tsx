import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { minHeights, radii, space, usePalette, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'control', content: 'text' },
  destructive: { fill: 'control', content: 'danger' },
  plain: { fill: null, content: 'neutral' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: palette[fill] },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text variant="rowTitle" color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={styles.rowItem}>{child}</View>,
      )}
    </View>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  isRound?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  isRound,
  isDisabled,
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        isRound && styles.round,
        fill && { backgroundColor: palette[fill] },
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: minHeights.target, paddingHorizontal: space.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  rowItem: { flexGrow: 1, minWidth: '44%' },
  iconButton: {
    width: minHeights.field,
    height: minHeights.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  round: { borderRadius: radii.round },
});
