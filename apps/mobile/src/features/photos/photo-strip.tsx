import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { ChecklistEntry } from '@/domain/checklist';
import { MAX_PHOTOS_PER_ITEM } from '@/domain/limits';
import { radii, space, usePalette } from '@/theme';

import { PhotoThumbnail, THUMBNAIL_SIZE } from './photo-thumbnail';

interface PhotoStripProps {
  jobId: string;
  entry: ChecklistEntry;
  isEditable: boolean;
}

function getCaption({
  photos,
  grade,
  requiresPhotoOnFail,
}: ChecklistEntry): string {
  if (photos.length > 0) return `${photos.length} of ${MAX_PHOTOS_PER_ITEM}`;
  return grade === 'fail' && requiresPhotoOnFail
    ? 'Add photo (required)'
    : 'Add photo';
}

export function PhotoStrip({
  jobId,
  entry,
  isEditable,
}: PhotoStripProps): ReactNode {
  const palette = usePalette();
  const { itemId, photos } = entry;
  if (!isEditable && photos.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photos.map((photo) => (
        <PhotoThumbnail key={photo.id} jobId={jobId} photo={photo} />
      ))}
      {isEditable && (
        <Touchable
          aria-label="Add photo"
          disabled={photos.length >= MAX_PHOTOS_PER_ITEM}
          onPress={() =>
            router.navigate(`/jobs/${jobId}/camera?itemId=${itemId}`)
          }
          style={styles.addButton}
        >
          <View style={[styles.addTile, { backgroundColor: palette.control }]}>
            <Icon name="camera" size={22} />
          </View>
          <Text variant="caption" color="muted">
            {getCaption(entry)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  addButton: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  addTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
