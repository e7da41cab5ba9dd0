import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage, RemoteFile } from '@/services/types';

/** Files in IndexedDB, mirrored in memory because parts of the interface are synchronous. */
export async function createFileStorage(): Promise<FileStorage> {
  const store = createStore('files', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();
  for (const [path, blob] of await entries<string, Blob>(store)) {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function downloadFile(
    { uri, headers }: RemoteFile,
    path: string,
    signal?: AbortSignal,
  ): Promise<void> {
    const response = await fetch(uri, { headers, signal });
    if (!response.ok)
      throw new Error(`download failed with status ${response.status}`);
    const blob = await response.blob();
    await set(path, blob, store);
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function moveFile(uri: string, path: string): Promise<void> {
    return downloadFile({ uri, headers: {} }, path);
  }

  function listFiles(directoryPath: string): string[] {
    return [...files.keys()].filter((path) =>
      path.startsWith(`${directoryPath}/`),
    );
  }

  function deleteFile(path: string): void {
    files.delete(path);
    void del(path, store);
  }

  return {
    moveFile,
    downloadFile,
    listFiles,
    writeBase64File: (base64, path) =>
      moveFile(`data:image/png;base64,${base64}`, path),
    findFileUri: (path) => files.get(path)?.uri ?? null,
    getFileBlob(path) {
      const file = files.get(path);
      if (!file) throw new Error(`file not found: ${path}`);
      return file.blob;
    },
    deleteFile,
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    deleteDirectory: (directoryPath) =>
      listFiles(directoryPath).forEach(deleteFile),
  };
}
