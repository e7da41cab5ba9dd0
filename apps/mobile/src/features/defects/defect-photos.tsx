import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { PhotoPreview } from '@/features/photos/photo-thumbnail';
import { space } from '@/theme';

interface DefectPhotosProps {
  /** The job in whose directory this phone may hold the files. */
  jobId: string;
  photoIds: string[];
}

export function DefectPhotos({
  jobId,
  photoIds,
}: DefectPhotosProps): ReactNode {
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.photos}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={`Defect photo ${index + 1} of ${photoIds.length}`}
          onPress={() =>
            router.navigate(`/defects/photo?jobId=${jobId}&photoId=${photoId}`)
          }
        >
          <PhotoPreview jobId={jobId} photoId={photoId} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
