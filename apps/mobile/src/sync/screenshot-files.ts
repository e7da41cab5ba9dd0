// A screenshot's file exists from when the user picks it until the server has it.
import { listOutboxRowsOfType } from '@/db/outbox';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';

import type { SyncContext } from './context';
import { getScreenshotDirectory, getScreenshotPath } from './file-paths';

/** Stores a resized copy of `sourceUri`, and returns its file id. */
export async function storeScreenshotFile(
  { files, images, userId, createId }: SyncContext,
  sourceUri: string,
): Promise<string> {
  const { uri } = await images.resizePhoto(sourceUri, MAX_PHOTO_EDGE_PIXELS);
  files.deleteTemporaryFile(sourceUri);
  const fileId = createId();
  await files.moveFile(uri, getScreenshotPath(userId, fileId));
  return fileId;
}

export function deleteScreenshotFile(
  { files, userId }: SyncContext,
  fileId: string,
): void {
  files.deleteFile(getScreenshotPath(userId, fileId));
}

/** Deletes the files that a terminated process left. No ticket form may be open. */
export function purgeScreenshotFiles({
  database,
  files,
  userId,
}: SyncContext): void {
  if (listOutboxRowsOfType(database, 'addScreenshot').length === 0)
    files.deleteDirectory(getScreenshotDirectory(userId));
}
