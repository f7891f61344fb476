/** The released schema of format 1. Never edit it. */
export const FORMAT_1_SCHEMA: readonly string[] = [
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    utcOffsetMin INTEGER NOT NULL,
    state TEXT NOT NULL,
    origin TEXT NOT NULL,
    filePath TEXT NOT NULL,
    fileSizeBytes INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    sampleCount INTEGER NOT NULL,
    flashCount INTEGER NOT NULL,
    lapCount INTEGER NOT NULL,
    bestLapMs INTEGER,
    leanZeroOffsetDeg REAL,
    obdAdapterId TEXT,
    vehicleId TEXT,
    circuitId TEXT,
    note TEXT NOT NULL
  )`,
  'CREATE INDEX sessionsByStart ON sessions (startedAt, id)',
  'CREATE INDEX sessionsByCircuit ON sessions (circuitId, bestLapMs)',
  `CREATE TABLE laps (
    sessionId TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    kind TEXT NOT NULL,
    source TEXT NOT NULL,
    isBest INTEGER NOT NULL,
    PRIMARY KEY (sessionId, "index")
  )`,
  'CREATE TABLE settings (groupName TEXT PRIMARY KEY, valuesJson TEXT NOT NULL)',
  `CREATE TABLE devices (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    serviceUuid TEXT NOT NULL,
    notifyCharUuid TEXT NOT NULL,
    writeCharUuid TEXT,
    lastConnectedAt TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  )`,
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
  `CREATE TABLE circuitCorners (
    circuitId TEXT PRIMARY KEY REFERENCES circuits (id) ON DELETE CASCADE,
    cornersJson TEXT NOT NULL
  )`,
];
