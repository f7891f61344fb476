export type SqlValue = string | number | null;

/** A synchronous SQLite connection. Every query is small and indexed, and none can interleave with a transaction. */
export interface SqlDatabase {
  /** Runs one statement and returns its rows, keyed by column name. */
  executeSql: <Row = never>(sql: string, parameters?: SqlValue[]) => Row[];
}

/** Commits when `runStatements` returns, and rolls back when it throws. Can be nested. */
export function runTransaction(database: SqlDatabase, runStatements: () => void): void {
  database.executeSql('SAVEPOINT trackside');
  try {
    runStatements();
    database.executeSql('RELEASE trackside');
  } catch (error) {
    try {
      database.executeSql('ROLLBACK TO trackside');
      database.executeSql('RELEASE trackside');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and the savepoint no longer exists.
    }
    throw error;
  }
}
