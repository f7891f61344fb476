export const SETTINGS_TABLES: readonly string[] = [
  'CREATE TABLE settings (groupName TEXT PRIMARY KEY, valuesJson TEXT NOT NULL)',
];
