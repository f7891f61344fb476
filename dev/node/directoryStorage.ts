import fs from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { nameFileInErrors } from '../../companion/commandLine';
import { writeAtomically } from '../../companion/files/outputFile';
import { CACHE_DIRECTORY, getTemporaryPath, type FileStore } from '../../src/core/runtime/fileStore';
import { DATABASE_FILE_NAME, openIntactDatabase } from '../../src/storage/intactDatabase';
import type { SqlDatabase, SqlValue } from '../../src/storage/sqlDatabase';
import type { FakePhone } from '../simulator/fakePhone';
import { createSqlJsDatabase } from '../simulator/sqlJsDatabase';
import { createNodeFileStore } from './nodeFileStore';

export interface DirectoryStorage {
  fileStore: FileStore;
  database: SqlDatabase;
  /** Deletes the cache, as a phone's OS can at any time. */
  closeStorage: () => void;
}

/** The app's storage in `directoryPath`. sql.js runs in memory, so each committed change replaces the database file. */
export async function openDirectoryStorage(directoryPath: string): Promise<DirectoryStorage> {
  const { Database } = await initSqlJs();
  const fileStore = createNodeFileStore(directoryPath);
  const databasePath = path.join(directoryPath, DATABASE_FILE_NAME);
  fs.mkdirSync(directoryPath, { recursive: true });

  function saveImage(image: Uint8Array): void {
    fs.writeFileSync(getTemporaryPath(databasePath), image);
    fs.renameSync(getTemporaryPath(databasePath), databasePath);
  }

  const database = openIntactDatabase(fileStore, () => {
    const connection = new Database(fs.existsSync(databasePath) ? fs.readFileSync(databasePath) : undefined);
    const { executeSql } = createSqlJsDatabase(connection);
    let transactionDepth = 0;
    return {
      executeSql<Row>(sql: string, parameters?: SqlValue[]) {
        const rows = executeSql<Row>(sql, parameters);
        transactionDepth += Number(sql.startsWith('SAVEPOINT')) - Number(sql.startsWith('RELEASE'));
        if (transactionDepth === 0 && !/^\s*(SELECT|WITH|PRAGMA)/.test(sql)) {
          saveImage(connection.export());
          // export() reopens the connection, which resets its pragmas.
          executeSql('PRAGMA foreign_keys = ON');
        }
        return rows;
      },
      close: () => connection.close(),
    };
  });
  return { fileStore, database, closeStorage: () => fileStore.deletePath(CACHE_DIRECTORY) };
}

export function copyOutputFile(sourcePath: string, outputPath: string): Promise<void> {
  return nameFileInErrors(outputPath, () =>
    writeAtomically(outputPath, (temporaryPath) => fs.promises.copyFile(sourcePath, temporaryPath)),
  );
}

/** Copies the file that `shareFile` gives to the share sheet to `outputPath`. */
export async function saveSharedFile(
  phone: FakePhone,
  shareFile: () => Promise<unknown>,
  { directoryPath, outputPath }: { directoryPath: string; outputPath: string },
): Promise<void> {
  let sharedPath = '';
  const unsubscribe = phone.onShare((item) => 'filePath' in item && (sharedPath = item.filePath));
  await nameFileInErrors(outputPath, shareFile).finally(unsubscribe);
  await copyOutputFile(path.join(directoryPath, sharedPath), outputPath);
}
