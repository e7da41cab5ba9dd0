import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  Picture,
  Touchable,
  type StatusAppearance,
} from '@/components/ui';
import type { JobPhoto } from '@/domain/job-view';
import { useSyncStatus } from '@/features/session/context';
import { ColorSchemeContext, fixedColors, radii, usePalette } from '@/theme';

import { usePhotoSource } from './use-image-source';

export const THUMBNAIL_SIZE = 60;

export const UPLOAD_APPEARANCES: Record<
  JobPhoto['uploadState'],
  StatusAppearance
> = {
  pending: { label: 'Waiting to upload', icon: 'time', colorRole: 'warning' },
  uploaded: { label: 'Uploaded', icon: 'cloud-done', colorRole: 'success' },
  failed: { label: 'Upload failed', icon: 'alert-circle', colorRole: 'danger' },
};

export function PhotoPreview({
  jobId,
  photoId,
}: {
  jobId: string;
  photoId: string;
}): ReactNode {
  const palette = usePalette();
  const source = usePhotoSource(jobId, photoId, 'thumbnail');
  const connection = useSyncStatus((status) => status.connection);
  return (
    <Picture
      source={source}
      label="Photo"
      retryKey={connection}
      style={[styles.picture, { backgroundColor: palette.control }]}
    />
  );
}

/** Shows a photo with its upload state, and opens it full size. */
export function PhotoThumbnail({
  jobId,
  photo,
}: {
  jobId: string;
  photo: JobPhoto;
}): ReactNode {
  const { label, icon, colorRole } = UPLOAD_APPEARANCES[photo.uploadState];
  return (
    <Touchable
      aria-label={`Photo: ${label}`}
      onPress={() =>
        router.navigate(`/jobs/${jobId}/photo?photoId=${photo.id}`)
      }
    >
      <PhotoPreview jobId={jobId} photoId={photo.id} />
      <View style={styles.uploadState}>
        <ColorSchemeContext value="dark">
          <Icon name={icon} size={14} color={colorRole} />
        </ColorSchemeContext>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
  },
  uploadState: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
});
