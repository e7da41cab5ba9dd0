import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: FileStorage = {
  async moveFile(sourceUri, path) {
    await new File(sourceUri).move(prepareDestination(path));
  },
  async writeBase64File(base64, path) {
    prepareDestination(path).write(base64, { encoding: 'base64' });
  },
  async downloadFile({ uri, headers }, path, signal) {
    // On Android, an interrupted download leaves a partial file at its destination.
    const temporaryFile = new File(Paths.cache, Paths.basename(path));
    await File.downloadFileAsync(uri, temporaryFile, {
      headers,
      signal,
      idempotent: true,
    });
    await temporaryFile.move(prepareDestination(path));
  },
  listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => `${directoryPath}/${name}`);
  },
  findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  getFileBlob: (path) => new File(Paths.document, path),
  deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  deleteTemporaryFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
