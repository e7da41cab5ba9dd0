import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseService, FileStorage } from '@/services/types';
import { createTestPng } from '@dev/testing/images';

/** SQLite databases that outlive `close`, as files do. */
export class TestDatabases implements DatabaseService {
  readonly connections = new Map();

  async openDatabase(name: string) {
    const { Database } = await initSqlJs();
    if (!this.connections.has(name)) this.connections.set(name, new Database());
    return {
      database: drizzle(this.connections.get(name)),
      close: async () => undefined,
    };
  }

  async deleteDatabase(name: string) {
    this.connections.delete(name);
  }

  /** Makes every write throw, as on a full disk. */
  setReadOnly(isReadOnly: boolean) {
    for (const connection of this.connections.values())
      connection.run(`PRAGMA query_only = ${isReadOnly}`);
  }
}

export class TestFiles implements FileStorage {
  readonly contents = new Map<string, Buffer>();
  readonly deletedTemporaryUris: string[] = [];
  private isReadOnly = false;

  /** Makes every write throw, as on a full disk. */
  setReadOnly(isReadOnly: boolean) {
    this.isReadOnly = isReadOnly;
  }

  moveFile(_sourceUri: string, path: string) {
    return this.writeBase64File(createTestPng().toString('base64'), path);
  }

  async writeBase64File(base64: string, path: string) {
    if (this.isReadOnly) throw new Error(`no space left to write ${path}`);
    this.contents.set(path, Buffer.from(base64, 'base64'));
  }

  findFileUri(path: string) {
    return this.contents.has(path) ? `file:///documents/${path}` : null;
  }

  getFileBlob(path: string) {
    const content = this.contents.get(path);
    if (!content) throw new Error(`file not found: ${path}`);
    return new Blob([content]);
  }

  deleteFile(path: string) {
    this.contents.delete(path);
  }

  deleteTemporaryFile(uri: string) {
    this.deletedTemporaryUris.push(uri);
  }

  deleteDirectory(directoryPath: string) {
    for (const path of this.contents.keys()) {
      if (path.startsWith(`${directoryPath}/`)) this.deleteFile(path);
    }
  }
}
