import type { ReactNode } from 'react';

import { ImageViewer } from '@/features/photos/image-viewer';
import { useScreenshotSource } from '@/features/photos/use-image-source';

interface ScreenshotScreenProps {
  ticketId: string;
  /** Null once the server has the image. */
  fileId: string | null;
}

export function ScreenshotScreen({
  ticketId,
  fileId,
}: ScreenshotScreenProps): ReactNode {
  const source = useScreenshotSource(ticketId, fileId);
  return <ImageViewer title="Screenshot" source={source} />;
}
