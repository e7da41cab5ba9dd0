import { Tabs, type BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useIsAdmin } from '@/features/session/context';
import { useAnsweredTicketCount } from '@/features/tickets/queries';
import { minHeights, space, textStyles, usePalette } from '@/theme';

function getTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={25} color={focused ? 'accent' : 'muted'} />
    ),
  };
}

function getMoreTabOptions(answeredCount: number): BottomTabNavigationOptions {
  const options = getTabOptions('More', 'ellipsis-horizontal-circle-sharp');
  if (answeredCount === 0) return options;
  return {
    ...options,
    tabBarBadge: answeredCount,
    tabBarAccessibilityLabel: `More, ${formatCount(answeredCount, 'answered ticket')}`,
  };
}

export function TabsLayout(): ReactNode {
  const palette = usePalette();
  const isAdmin = useIsAdmin();
  const answeredCount = useAnsweredTicketCount();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        // The bar's height is fixed, so a scaled label would clip.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // The navigator's own weight would make Android fall back to Roboto.
        tabBarLabelStyle: { ...textStyles.badge, fontWeight: 'normal' },
        tabBarBadgeStyle: {
          end: -space.sm,
          fontFamily: textStyles.badge.fontFamily,
          fontSize: textStyles.badge.fontSize,
          backgroundColor: palette.success,
          color: palette.onSuccess,
        },
        tabBarStyle: {
          height: minHeights.tabBar + insets.bottom,
          backgroundColor: palette.canvas,
          borderTopColor: palette.divider,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={getTabOptions('Today', 'today')} />
      <Tabs.Screen name="scan" options={getTabOptions('Scan', 'qr-code')} />
      <Tabs.Screen name="lifts" options={getTabOptions('Lifts', 'business')} />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen
          name="admin"
          options={getTabOptions('Admin', 'briefcase')}
        />
      </Tabs.Protected>
      <Tabs.Screen name="more" options={getMoreTabOptions(answeredCount)} />
    </Tabs>
  );
}
