import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { registerFooter } from '@/store/toast';
import { contentColumn, space, usePalette } from '@/theme';

import { Divider } from './card';
import { useRefreshControl } from './use-refresh-control';

// A taller footer above the keyboard would leave no room for the focused input.
const MAX_STICKY_FOOTER_FRACTION = 0.25;

const FooterHeightContext = createContext(0);

interface ScreenProps {
  children: ReactNode;
  /** The main action, kept under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** On a tab, the tab bar supplies the bottom inset. */
  isTab?: boolean;
}

export function Screen({ children, footer, isTab }: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useEffect(() => {
    if (isFocused) return registerFooter(footerHeight);
  }, [isFocused, footerHeight]);

  const { height: windowHeight } = useWindowDimensions();
  const isSticky = footerHeight <= windowHeight * MAX_STICKY_FOOTER_FRACTION;
  // A footer that grows to show an error must not drop behind an open keyboard.
  useEffect(() => {
    if (isFocused && !isSticky) Keyboard.dismiss();
  }, [isFocused, isSticky]);

  const canvasStyle = { backgroundColor: palette.canvas };
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, canvasStyle, insetStyle]}>
      <View style={styles.fill}>
        <FooterHeightContext value={isSticky ? footerHeight : 0}>
          {children}
        </FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          enabled={isSticky}
          offset={{ opened: insets.bottom }}
          style={canvasStyle}
          onLayout={(event) =>
            setMeasuredHeight(event.nativeEvent.layout.height)
          }
        >
          <Divider />
          <View style={[contentColumn, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Keeps the focused input clear of the keyboard and of the screen's footer. */
export function KeyboardScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactNode {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + space.xxxl}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
  isCentered?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({
  ref,
  children,
  isCentered,
  onRefresh,
}: ScrollContentProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardScrollView
      ref={ref}
      refreshControl={refreshControl}
      contentContainerStyle={[
        contentColumn,
        styles.content,
        isCentered && styles.centered,
      ]}
    >
      {children}
    </KeyboardScrollView>
  );
}

/** Holds the search field and the filters that stay above a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={[contentColumn, styles.toolbar]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingVertical: space.md, gap: space.sm },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
  centered: { justifyContent: 'center' },
  toolbar: { gap: space.sm, paddingBottom: space.sm },
});
