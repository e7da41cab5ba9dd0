import type { ImageSource } from 'expo-image';

import { useIsOffline, useSession } from '@/features/session/context';
import { useServices } from '@/services/context';
import type { RemoteFile } from '@/services/types';
import {
  getPhotoPath,
  getScreenshotPath,
  getThumbnailPath,
} from '@/sync/file-paths';

type PhotoSize = 'full' | 'thumbnail';

export function getPhotoApiPath(photoId: string, size: PhotoSize): string {
  return `/photos/${photoId}?size=${size}`;
}

export function getRemoteFile(
  apiUrl: string,
  token: string,
  apiPath: string,
): RemoteFile {
  return {
    uri: apiUrl + apiPath,
    headers: { Authorization: `Bearer ${token}` },
  };
}

/** Returns the first of `filePaths` that exists, or else the server's copy at `apiPath`. */
export function useImageSource(
  filePaths: string[],
  apiPath: string,
): ImageSource {
  const { files, apiUrl } = useServices();
  const { token } = useSession();
  const fileUri = filePaths
    .map((path) => files.findFileUri(path))
    .find(Boolean);
  return fileUri ? { uri: fileUri } : getRemoteFile(apiUrl, token, apiPath);
}

export function usePhotoSource(
  jobId: string,
  photoId: string,
  size: PhotoSize,
): ImageSource {
  const { userId } = useSession();
  const isOffline = useIsOffline();
  const filePaths = [getPhotoPath(userId, jobId, photoId)];
  if (size === 'thumbnail' || isOffline)
    filePaths.push(getThumbnailPath(userId, photoId));
  return useImageSource(filePaths, getPhotoApiPath(photoId, size));
}

/** `fileId` names the phone's copy, which exists only until it is uploaded. */
export function useScreenshotSource(
  ticketId: string,
  fileId: string | null,
): ImageSource {
  const { userId } = useSession();
  return useImageSource(
    fileId ? [getScreenshotPath(userId, fileId)] : [],
    `/tickets/${ticketId}/screenshot`,
  );
}
