import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { minHeights, space, type ColorName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TRUNCATED_LINE_COUNT = 3;

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  /** Limits the lines of `title` and `subtitle`, which another screen must show in full. */
  isTruncated?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  isTruncated,
  leading,
  trailing,
  children,
}: RowContentProps): ReactNode {
  const numberOfLines = isTruncated ? TRUNCATED_LINE_COUNT : undefined;
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </View>
  );
}

/** With `onPress`, it ends in a chevron unless `trailing` is given. */
export function Row({
  onPress,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactNode {
  if (!onPress) return <RowContent {...content} />;
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent
        trailing={<Icon name="chevron-forward" size={18} color="muted" />}
        {...content}
      />
    </Touchable>
  );
}

/** Stands in for the rows of an empty group. */
export function PlaceholderRow({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text color="muted">{text}</Text>
    </View>
  );
}

interface ActionRowProps {
  title: string;
  icon: IconName;
  color?: 'accent' | 'danger';
  onPress: () => void;
}

export function ActionRow({
  title,
  icon,
  color = 'accent',
  onPress,
}: ActionRowProps): ReactNode {
  return (
    <Row
      title={title}
      titleColor={color}
      leading={<Icon name={icon} size={24} color={color} />}
      trailing={null}
      onPress={onPress}
    />
  );
}

const CHOICE_ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<RowContentProps, 'leading'> {
  kind: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  kind,
  isChecked,
  onPress,
  ...content
}: ChoiceRowProps): ReactNode {
  const icon = CHOICE_ICONS[kind][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable role={kind} aria-checked={isChecked} onPress={() => onPress()}>
      <RowContent
        leading={
          <Icon name={icon} size={24} color={isChecked ? 'accent' : 'muted'} />
        }
        {...content}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeights.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
