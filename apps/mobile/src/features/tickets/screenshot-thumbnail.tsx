import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture, Text, Touchable } from '@/components/ui';
import { THUMBNAIL_SIZE } from '@/features/photos/photo-thumbnail';
import { useScreenshotSource } from '@/features/photos/use-image-source';
import { radii, space, usePalette } from '@/theme';

interface ScreenshotThumbnailProps {
  ticketId: string;
  fileId: string | null;
}

/** Shows a ticket's screenshot, and opens it full size. */
export function ScreenshotThumbnail({
  ticketId,
  fileId,
}: ScreenshotThumbnailProps): ReactNode {
  const palette = usePalette();
  const source = useScreenshotSource(ticketId, fileId);
  return (
    <Touchable
      aria-label="View screenshot"
      onPress={() =>
        router.navigate({
          pathname: '/tickets/[id]/screenshot',
          params: { id: ticketId, fileId: fileId ?? undefined },
        })
      }
      style={styles.row}
    >
      <Picture
        source={source}
        label="Screenshot"
        style={[styles.picture, { backgroundColor: palette.control }]}
      />
      <View style={styles.caption}>
        <Text variant="bodyStrong">Screenshot</Text>
        <Text variant="caption" color="neutral">
          Tap to view
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: {
    width: THUMBNAIL_SIZE,
    // The shape of a phone's screen. A square would crop most of it.
    aspectRatio: 1 / 2,
    borderRadius: radii.badge,
  },
  caption: { flexShrink: 1 },
});
