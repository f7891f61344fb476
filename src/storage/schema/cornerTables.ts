export const CORNER_TABLES: readonly string[] = [
  `CREATE TABLE circuitCorners (
    circuitId TEXT PRIMARY KEY REFERENCES circuits (id) ON DELETE CASCADE,
    cornersJson TEXT NOT NULL
  )`,
];
