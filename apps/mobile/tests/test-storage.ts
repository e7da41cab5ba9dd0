import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { DatabaseService, FileStorage } from '@/services/types';
import { createTestPng } from '@dev/testing/images';

import type { TestNetwork } from './test-network';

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

  constructor(private readonly network: TestNetwork) {}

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

  async downloadFile({ uri, headers }, path: string, signal: AbortSignal) {
    const response = await this.network.fetch(new Request(uri, { headers }), {
      signal,
    });
    if (!response.ok)
      throw new Error(`download failed with status ${response.status}`);
    this.contents.set(path, Buffer.from(await response.arrayBuffer()));
  }

  listFiles(directoryPath: string) {
    return [...this.contents.keys()].filter((path) =>
      path.startsWith(`${directoryPath}/`),
    );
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
    for (const path of this.listFiles(directoryPath)) this.deleteFile(path);
  }
}
