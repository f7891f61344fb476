import { setImmediate } from 'node:timers/promises';

import initSqlJs from 'sql.js';

import type { SqlDatabase } from '../../src/storage/sqlDatabase';
import { generateRide } from '../ride/generateRide';
import { createSimulator, type Simulator } from '../simulator/createSimulator';
import { PHONE_GPS_DELIVERY } from '../simulator/fakeLocation';
import { createMemoryFileStore } from '../simulator/memoryFileStore';
import { createSqlJsDatabase } from '../simulator/sqlJsDatabase';
import { createVirtualClock, type VirtualClock } from '../simulator/virtualClock';
import type { SimulationOptions } from '../simulator/simulationContext';

/** Fixed, so that a ride produces the same file on every run. */
const START_EPOCH_MS = Date.UTC(2026, 5, 14, 12);

export type HeadlessOptions = Partial<SimulationOptions & { database: SqlDatabase }>;

export function createHeadlessClock(): VirtualClock {
  return createVirtualClock({
    startEpochMs: START_EPOCH_MS,
    utcOffsetMin: 120,
    yieldToEventLoop: () => setImmediate(),
  });
}

export async function createMemoryDatabase(): Promise<SqlDatabase> {
  return createSqlJsDatabase(new (await initSqlJs()).Database());
}

/** Defaults to the built-in ride, a phone's GPS, and storage in memory. */
export async function createHeadlessSimulator(options: HeadlessOptions = {}): Promise<Simulator> {
  return createSimulator({
    clock: options.clock ?? createHeadlessClock(),
    ride: options.ride ?? generateRide().ride,
    gpsDelivery: options.gpsDelivery ?? PHONE_GPS_DELIVERY,
    fileStore: options.fileStore ?? createMemoryFileStore(),
    database: options.database ?? (await createMemoryDatabase()),
  });
}
