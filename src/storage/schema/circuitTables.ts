export const CIRCUIT_TABLES: readonly string[] = [
  `CREATE TABLE circuits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    latitudeDeg REAL NOT NULL,
    longitudeDeg REAL NOT NULL,
    headingDeg REAL NOT NULL,
    lengthM REAL NOT NULL,
    checkpointsJson TEXT NOT NULL
  )`,
  'CREATE INDEX circuitsByPosition ON circuits (latitudeDeg, longitudeDeg)',
  'CREATE TABLE retimingQueue (sessionId TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE)',
];
