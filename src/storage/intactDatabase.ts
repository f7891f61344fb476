import { getErrorMessage } from '../core/runtime/errors';
import type { FileStore } from '../core/runtime/fileStore';
import type { SqlDatabase } from './sqlDatabase';

export const DATABASE_FILE_NAME = 'index.sqlite';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. A full disk or an I/O error is not corruption. */
const CORRUPTION_MESSAGE_PATTERN = /malformed|not a database/;

export interface SqlConnection extends SqlDatabase {
  close: () => void;
}

function isCorrupt(database: SqlDatabase): boolean {
  try {
    return database.executeSql<{ quick_check: string }>('PRAGMA quick_check(1)')[0].quick_check !== 'ok';
  } catch (error) {
    return CORRUPTION_MESSAGE_PATTERN.test(getErrorMessage(error));
  }
}

/** Renames a corrupt database and opens an empty one, which the services fill again from the files. */
export function openIntactDatabase(fileStore: FileStore, openConnection: () => SqlConnection): SqlDatabase {
  const connection = openConnection();
  if (!isCorrupt(connection)) return connection;
  connection.close();
  fileStore.deletePath(`${DATABASE_FILE_NAME}-journal`);
  fileStore.renameFile(DATABASE_FILE_NAME, `${DATABASE_FILE_NAME}.corrupt`);
  return openConnection();
}
