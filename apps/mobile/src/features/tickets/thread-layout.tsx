import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, Screen, useRefreshControl } from '@/components/ui';
import { useRefresh } from '@/features/session/use-refresh';
import { SyncBadge } from '@/features/sync-status/sync-badge';
import { contentColumn, space } from '@/theme';

interface ThreadLayoutProps {
  replyBox: ReactNode;
  children: ReactNode;
}

/**
 * Keeps `replyBox` above the keyboard and the end of `children` above `replyBox`.
 * The footer of `Screen` would slide over the newest message instead.
 */
export function ThreadLayout({
  replyBox,
  children,
}: ThreadLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useRefresh());
  const scrollRef = useRef<ScrollView>(null);

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        // The view measures itself from its parent, which starts below the top inset.
        keyboardVerticalOffset={insets.top}
        style={styles.fill}
      >
        <Header title="Ticket" action={<SyncBadge />} />
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToEnd}
          onContentSizeChange={scrollToEnd}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[contentColumn, styles.content]}
        >
          {children}
        </ScrollView>
        {replyBox}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});
