import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImageViewer } from '@/features/photos/image-viewer';
import { useScreenshotSource } from '@/features/photos/use-image-source';

export function ScreenshotScreen(): ReactNode {
  const { id, fileId } = useLocalSearchParams<{
    id: string;
    fileId?: string;
  }>();
  const source = useScreenshotSource(id, fileId ?? null);
  return <ImageViewer title="Screenshot" source={source} />;
}
