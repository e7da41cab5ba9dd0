import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, useTint, type ColorRole } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A status is always an icon, a word and a colour. */
export interface StatusAppearance {
  label: string;
  icon: IconName;
  colorRole: ColorRole;
}

export function Badge({ label, icon, colorRole }: StatusAppearance): ReactNode {
  const backgroundColor = useTint(colorRole);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={12} color={colorRole} />
      <Text variant="badge" color={colorRole} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
