export function getUserDirectory(userId: string): string {
  return `media/${userId}`;
}

/** Returns the directory of a job's files. */
export function getQueueDirectory(userId: string, queueKey: string): string {
  return `${getUserDirectory(userId)}/${queueKey}`;
}

export function getPhotoPath(
  userId: string,
  jobId: string,
  photoId: string,
): string {
  return `${getQueueDirectory(userId, jobId)}/${photoId}.jpg`;
}

export function getSignaturePath(
  userId: string,
  jobId: string,
  signatureId: string,
): string {
  return `${getQueueDirectory(userId, jobId)}/${signatureId}.png`;
}

export function getScreenshotDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/screenshots`;
}

export function getScreenshotPath(userId: string, fileId: string): string {
  return `${getScreenshotDirectory(userId)}/${fileId}.jpg`;
}

/** Returns the directory of the thumbnails that are downloaded for use offline. */
export function getThumbnailDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/thumbnails`;
}

export function getThumbnailPath(userId: string, photoId: string): string {
  return `${getThumbnailDirectory(userId)}/${photoId}.jpg`;
}
