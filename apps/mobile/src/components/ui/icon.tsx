import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette, useTint, type ColorName, type ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}

interface IconTileProps {
  name: IconName;
  colorRole?: ColorRole;
  size?: number;
}

export function IconTile({
  name,
  colorRole = 'neutral',
  size = 36,
}: IconTileProps): ReactNode {
  const backgroundColor = useTint(colorRole);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor,
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={colorRole} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
