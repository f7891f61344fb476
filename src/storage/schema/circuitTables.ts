export const CIRCUIT_TABLES: readonly string[] = [];
