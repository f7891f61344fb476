import { open } from '@op-engineering/op-sqlite';

import type { FileStore } from '../../core/runtime/fileStore';
import type { SqlDatabase, SqlValue } from '../../storage/sqlDatabase';
import { convertUriToPath, type StorageRoots } from './fileUris';
import { DATABASE_FILE_NAME, openIntactDatabase } from '../../storage/intactDatabase';

/** Keeps the rollback journal: a WAL database cannot be read on a full disk, when the rider needs Delete. */
export function openDatabase({ dataUri }: StorageRoots, fileStore: FileStore): SqlDatabase {
  return openIntactDatabase(fileStore, () => {
    const connection = open({ name: DATABASE_FILE_NAME, location: convertUriToPath(dataUri) });
    return {
      executeSql: <Row>(sql: string, parameters: SqlValue[] = []) =>
        connection.executeSync(sql, parameters).rows as Row[],
      close: () => connection.close(),
    };
  });
}
