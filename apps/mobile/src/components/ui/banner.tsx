import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { minHeights, radii, space, useTint, type ColorRole } from '@/theme';

import { useAnnouncement } from './announcements';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  title: string;
  detail?: string | null;
  icon: IconName;
  colorRole: ColorRole;
  /** The banner is the result of the user's action, so a screen reader speaks it. */
  isAlert?: boolean;
  onPress?: () => void;
}

export function Banner({
  title,
  detail,
  icon,
  colorRole,
  isAlert,
  onPress,
}: BannerProps): ReactNode {
  useAnnouncement(isAlert ? title : null);
  const style = [styles.banner, { backgroundColor: useTint(colorRole) }];
  const content = (
    <>
      <Icon name={icon} size={22} color={colorRole} />
      <View style={styles.text}>
        <Text variant={detail ? 'rowTitle' : 'bodyStrong'} color={colorRole}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="neutral">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!onPress)
    return (
      <View aria-live={isAlert ? 'off' : 'polite'} style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} color={colorRole} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: minHeights.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
