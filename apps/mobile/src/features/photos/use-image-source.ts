import type { ImageSource } from 'expo-image';

import { useSession } from '@/features/session/context';
import { useServices } from '@/services/context';
import { getPhotoPath } from '@/sync/file-paths';

/** Returns the phone's copy at `filePath` if it exists, or else the server's at `apiPath`. */
export function useImageSource(filePath: string, apiPath: string): ImageSource {
  const { files, apiUrl } = useServices();
  const { token } = useSession();
  const fileUri = files.findFileUri(filePath);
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
