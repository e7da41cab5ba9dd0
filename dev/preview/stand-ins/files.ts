import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '@/services/types';

/** Files in IndexedDB, mirrored in memory because parts of the interface are synchronous. */
export async function createFileStorage(): Promise<FileStorage> {
  const store = createStore('files', 'files');
  const files = new Map<string, { blob: Blob; uri: string }>();
  for (const [path, blob] of await entries<string, Blob>(store)) {
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  async function moveFile(sourceUri: string, path: string): Promise<void> {
    const blob = await (await fetch(sourceUri)).blob();
    await set(path, blob, store);
    files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }

  function deleteFile(path: string): void {
    files.delete(path);
    void del(path, store);
  }

  return {
    moveFile,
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
    deleteDirectory(directoryPath) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directoryPath}/`)) deleteFile(path);
      }
    },
  };
}
