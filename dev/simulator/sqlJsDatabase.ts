import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/storage/sqlDatabase';

export function createSqlJsDatabase(database: Database): SqlDatabase {
  return {
    executeSql<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
