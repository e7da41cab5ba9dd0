import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImageViewer } from '@/features/photos/image-viewer';
import { usePhotoSource } from '@/features/photos/use-image-source';

/** Loads no job, because a user may see a defect's photo without access to its job. */
export function DefectPhotoScreen(): ReactNode {
  const { jobId, photoId } = useLocalSearchParams<{
    jobId: string;
    photoId: string;
  }>();
  const source = usePhotoSource(jobId, photoId, 'full');
  return <ImageViewer title="Defect photo" source={source} />;
}
