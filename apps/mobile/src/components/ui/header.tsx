import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn, space } from '@/theme';

import { IconButton } from './button';
import { Text } from './text';

// Fits the sync badge at its largest font scale.
const ACTION_WIDTH = 124;

/** Goes back, or to Today if a deep link opened this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({
  title,
  action,
  onBack = navigateBack,
}: HeaderProps & { onBack?: () => void }): ReactNode {
  const hasAction = action !== undefined;
  return (
    <View style={[contentColumn, styles.header]}>
      <View style={[styles.side, hasAction && styles.wideBackSide]}>
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      </View>
      <Text
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={hasAction && styles.titleBesideAction}
      >
        {title}
      </Text>
      <View
        style={[
          styles.side,
          styles.actionSide,
          hasAction && styles.wideActionSide,
        ]}
      >
        {action}
      </View>
    </View>
  );
}

/** For an `action` of buttons with no fill, whose content aligns with the screen margin. */
export function HeaderButtons({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return <View style={styles.buttons}>{children}</View>;
}

export function TabHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <View style={[contentColumn, styles.header, styles.tabHeader]}>
      <Text role="heading" variant="tabTitle" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tabHeader: { minHeight: 60, gap: space.md },
  // Equal bases centre the title. Unlike a browser, Yoga grows a view from its minWidth.
  side: { flexGrow: 1, flexBasis: space.xxxl, flexDirection: 'row' },
  wideBackSide: {
    flexBasis: ACTION_WIDTH,
    flexShrink: 1,
    minWidth: space.xxxl,
  },
  wideActionSide: { flexBasis: ACTION_WIDTH },
  titleBesideAction: { flexShrink: 0, maxWidth: '50%' },
  // Aligns the chevron, rather than its touch target, with the screen margin.
  backButton: { marginLeft: -space.lg },
  buttons: { flexDirection: 'row', marginRight: -14 },
  actionSide: { justifyContent: 'flex-end' },
});
