import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import initSqlJs from 'sql.js';

import { CACHE_DIRECTORY, type FileStore } from '../../src/core/runtime/fileStore';
import type { SqlDatabase, SqlValue } from '../../src/storage/sqlDatabase';
import { createMemoryFileStore, type FileChunks } from '../simulator/memoryFileStore';
import { createSqlJsDatabase } from '../simulator/sqlJsDatabase';

const DATABASE_NAME = 'trackside';

interface StorageSchema extends DBSchema {
  chunks: { key: [filePath: string, index: number]; value: { filePath: string; index: number; bytes: Uint8Array } };
  sqlite: { key: 'image'; value: Uint8Array };
}

/** Files and SQLite are held in memory, and IndexedDB keeps a copy so that they survive a reload. */
export interface BrowserStorage {
  fileStore: FileStore;
  database: SqlDatabase;
  /** Resolves when IndexedDB has every earlier write. A reload aborts those that it has not. */
  waitForStorageWrites: () => Promise<void>;
  eraseStorage: () => Promise<void>;
}

async function openFileStore(indexedDb: IDBPDatabase<StorageSchema>): Promise<FileStore> {
  const files: FileChunks = new Map();
  for (const { filePath, bytes } of await indexedDb.getAll('chunks')) {
    const chunks = files.get(filePath) ?? [];
    chunks.push(bytes);
    files.set(filePath, chunks);
  }
  /** The changed files. All writes of one task share a transaction, because fast playback makes thousands. */
  const unchangedChunkCounts = new Map<string, number>();

  function saveChunks(): void {
    const transaction = indexedDb.transaction('chunks', 'readwrite');
    for (const [filePath, unchangedChunkCount] of unchangedChunkCounts) {
      void transaction.store.delete(IDBKeyRange.bound([filePath, unchangedChunkCount], [filePath, Infinity]));
      const chunks = files.get(filePath) ?? [];
      for (let index = unchangedChunkCount; index < chunks.length; index++) {
        void transaction.store.put({ filePath, index, bytes: chunks[index] });
      }
    }
    transaction.commit();
    unchangedChunkCounts.clear();
  }

  return createMemoryFileStore(files, (filePaths, unchangedChunkCount) => {
    for (const filePath of filePaths.filter((path) => !path.startsWith(`${CACHE_DIRECTORY}/`))) {
      if (unchangedChunkCounts.size === 0) queueMicrotask(saveChunks);
      unchangedChunkCounts.set(filePath, Math.min(unchangedChunkCount, unchangedChunkCounts.get(filePath) ?? Infinity));
    }
  });
}

async function openDatabase(indexedDb: IDBPDatabase<StorageSchema>): Promise<SqlDatabase> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const database = new sqlJs.Database(await indexedDb.get('sqlite', 'image'));
  const { executeSql } = createSqlJsDatabase(database);
  let isSaveQueued = false;

  function saveImage(): void {
    isSaveQueued = false;
    const transaction = indexedDb.transaction('sqlite', 'readwrite');
    void transaction.store.put(database.export(), 'image');
    transaction.commit();
    // export() reopens the connection, which resets its pragmas.
    executeSql('PRAGMA foreign_keys = ON');
  }

  return {
    executeSql<Row>(sql: string, parameters?: SqlValue[]) {
      if (!isSaveQueued && !/^\s*SELECT/.test(sql)) {
        isSaveQueued = true;
        queueMicrotask(saveImage);
      }
      return executeSql<Row>(sql, parameters);
    },
  };
}

export async function openBrowserStorage(): Promise<BrowserStorage> {
  const indexedDb = await openDB<StorageSchema>(DATABASE_NAME, 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('chunks', { keyPath: ['filePath', 'index'] });
      newDatabase.createObjectStore('sqlite');
    },
  });
  return {
    fileStore: await openFileStore(indexedDb),
    database: await openDatabase(indexedDb),
    async waitForStorageWrites() {
      await Promise.all([indexedDb.count('chunks'), indexedDb.count('sqlite')]);
    },
    async eraseStorage() {
      indexedDb.close();
      sessionStorage.clear();
      await deleteDB(DATABASE_NAME);
    },
  };
}
