import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';

interface PictureProps {
  source: ImageSource;
  label: string;
  contentFit?: ImageContentFit;
  style: StyleProp<ViewStyle>;
  /** Shown if the image cannot be loaded. Defaults to an icon. */
  errorContent?: ReactNode;
  /** An image that failed is loaded again when this changes. */
  retryKey?: string;
}

export function Picture({
  source,
  label,
  contentFit = 'cover',
  style,
  errorContent,
  retryKey = '',
}: PictureProps): ReactNode {
  const attemptKey = `${retryKey} ${source.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {failedAttemptKey === attemptKey ? (
        (errorContent ?? <Icon name="cloud-offline" color="muted" />)
      ) : (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit={contentFit}
          recyclingKey={source.uri}
          // The disk cache would keep a firm's images after sign-out.
          cachePolicy="memory"
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
