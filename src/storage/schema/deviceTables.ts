export const DEVICE_TABLES: readonly string[] = [];
