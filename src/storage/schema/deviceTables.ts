export const DEVICE_TABLES: readonly string[] = [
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
];
