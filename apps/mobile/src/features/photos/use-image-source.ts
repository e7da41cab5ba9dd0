import type { ImageSource } from 'expo-image';

import { useSession } from '@/features/session/context';
import { useServices } from '@/services/context';
import { getPhotoPath, getScreenshotPath } from '@/sync/file-paths';

/** Returns the phone's copy at `filePath` if it exists, or else the server's at `apiPath`. */
export function useImageSource(
  filePath: string | null,
  apiPath: string,
): ImageSource {
  const { files, apiUrl } = useServices();
  const { token } = useSession();
  const fileUri = filePath && files.findFileUri(filePath);
  return fileUri
    ? { uri: fileUri }
    : { uri: apiUrl + apiPath, headers: { Authorization: `Bearer ${token}` } };
}

export function usePhotoSource(
  jobId: string,
  photoId: string,
  size: 'full' | 'thumbnail',
): ImageSource {
  const { userId } = useSession();
  return useImageSource(
    getPhotoPath(userId, jobId, photoId),
    `/photos/${photoId}?size=${size}`,
  );
}

/** `fileId` names the phone's copy, which exists only until it is uploaded. */
export function useScreenshotSource(
  ticketId: string,
  fileId: string | null,
): ImageSource {
  const { userId } = useSession();
  return useImageSource(
    fileId && getScreenshotPath(userId, fileId),
    `/tickets/${ticketId}/screenshot`,
  );
}
