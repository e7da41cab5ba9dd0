import { listDefectPhotoIds } from '@/features/defects/repository';
import { listUploadedPhotos } from '@/features/jobs/repository';
import type { Session } from '@/features/session/session';
import type { AppServices } from '@/services/types';
import {
  getPhotoPath,
  getThumbnailDirectory,
  getThumbnailPath,
} from '@/sync/file-paths';

import { getPhotoApiPath, getRemoteFile } from './use-image-source';

/** Returns the photos of the lifts' defects, and those that another phone added to the user's jobs. */
export function listPhotoIdsToCache(
  { files }: AppServices,
  { database, userId }: Session,
  liftIds: string[],
): string[] {
  const remotePhotoIds = listUploadedPhotos(database)
    .filter(
      ({ id, jobId }) => !files.findFileUri(getPhotoPath(userId, jobId, id)),
    )
    .map(({ id }) => id);
  return [...remotePhotoIds, ...listDefectPhotoIds(database, liftIds)];
}

/** Downloads a thumbnail unless the phone has it. Never rejects. */
export async function prefetchThumbnail(
  { apiUrl, files }: AppServices,
  { queryClient, token, userId }: Session,
  photoId: string,
): Promise<void> {
  const path = getThumbnailPath(userId, photoId);
  if (files.findFileUri(path)) return;
  const source = getRemoteFile(
    apiUrl,
    token,
    getPhotoApiPath(photoId, 'thumbnail'),
  );
  // A query, so that concurrent calls share one download and sign-out aborts it.
  await queryClient.prefetchQuery({
    queryKey: ['thumbnail', photoId],
    queryFn: ({ signal }) =>
      files.downloadFile(source, path, signal).then(() => path),
  });
}

export function deleteOtherThumbnails(
  { files }: AppServices,
  { userId }: Session,
  retainedPhotoIds: string[],
): void {
  const retainedPaths = new Set(
    retainedPhotoIds.map((id) => getThumbnailPath(userId, id)),
  );
  for (const path of files.listFiles(getThumbnailDirectory(userId))) {
    if (!retainedPaths.has(path)) files.deleteFile(path);
  }
}
