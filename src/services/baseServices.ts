import { z, type ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createFixFeed, type FixFeed } from '../core/gnss/fixFeed';
import { createPhoneGps, type PhoneGps } from '../core/gnss/phoneGps';
import type { LocationSource } from '../core/gnss/ports';
import type { Clock } from '../core/runtime/clock';
import type {
  AppLifecycle,
  Display,
  Haptics,
  PowerMonitor,
  PowerStatus,
  ShareSheet,
} from '../core/runtime/devicePorts';
import { openDocumentCollection, type DocumentCollection } from '../core/runtime/documents';
import type { FileStore } from '../core/runtime/fileStore';
import { openSettingsGroup, type SettingsGroup, type SettingsRepository } from '../core/runtime/settings';
import { createReferenceCounter, type ReferenceCounter, type ReadonlyStore } from '../core/runtime/store';
import type { Unsubscribe } from '../core/runtime/subscription';
import type { MotionSource } from '../core/telemetry/motion';
import { createSampler, type Sampler } from '../core/telemetry/sampler';
import type { UnitSettings } from '../core/telemetry/units';
import {
  createVehicles,
  VEHICLES_DIRECTORY,
  vehicleSchema,
  vehicleSelectionSchema,
  type Vehicle,
  type Vehicles,
} from '../core/vehicles/vehicles';
import { migrateStorage } from '../storage/migrations';
import { createRollingLog, type RollingLog } from '../storage/rollingLog';
import { createSettingsRepository } from '../storage/settingsRepository';
import type { SqlDatabase } from '../storage/sqlDatabase';

const unitSettingsSchema = z.object({
  speedUnit: z.enum(['kmh', 'mph']).default('kmh'),
  tempUnit: z.enum(['celsius', 'fahrenheit']).default('celsius'),
}) satisfies ZodType<UnitSettings>;

export interface BasePorts {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  database: SqlDatabase;
  fileStore: FileStore;
  lifecycle: AppLifecycle;
  location: LocationSource;
  motion: MotionSource;
  display: Display;
  haptics: Haptics;
  shareSheet: ShareSheet;
  powerMonitor: PowerMonitor;
}

/** The services on which every feature depends. */
export interface BaseServices extends Pick<BasePorts, 'clock' | 'lifecycle' | 'haptics'> {
  logger: RollingLog;
  openSettings: <Values extends object>(groupName: string, schema: ZodType<Values>) => SettingsGroup<Values>;
  unitSettings: SettingsGroup<UnitSettings>;
  settingsRepository: SettingsRepository;
  vehicleDocuments: DocumentCollection<Vehicle>;
  vehicles: Vehicles;
  powerStore: ReadonlyStore<PowerStatus>;
  /** While acquired, the GPS receiver, the motion sensors and the sampler run. */
  sensorReferences: ReferenceCounter;
  /** While acquired, the screen stays awake and the system bars are hidden. */
  sessionModeReferences: ReferenceCounter;
  sampler: Sampler;
  fixFeed: FixFeed;
  phoneGps: PhoneGps;
  /** Registers timers and port subscriptions that `dispose` ends. */
  addDisposers: (...disposers: Unsubscribe[]) => void;
  dispose: () => void;
}

export function createBaseServices(ports: BasePorts): BaseServices {
  const { clock, createId, database, fileStore, lifecycle, location, haptics, shareSheet } = ports;
  const logger = createRollingLog({ clock, fileStore, shareSheet });
  logger.info('App launched');
  migrateStorage({ database, fileStore, createId });
  const settingsRepository = createSettingsRepository(database);
  const openSettings: BaseServices['openSettings'] = (groupName, schema) =>
    openSettingsGroup(settingsRepository, groupName, schema);
  const vehicleDocuments = openDocumentCollection({ fileStore, logger }, VEHICLES_DIRECTORY, vehicleSchema);
  const powerStore = createStore<PowerStatus>(() => ({
    batteryLevel: null,
    isCharging: false,
    thermalState: 'nominal',
  }));
  const sensorReferences = createReferenceCounter();
  const sessionModeReferences = createReferenceCounter();
  const sampler = createSampler({ clock, sensorReferences });
  const fixFeed = createFixFeed({ clock, sampler });
  const phoneGps = createPhoneGps({ location, lifecycle, fixFeed, sensorReferences, logger });
  const disposers = [
    phoneGps.dispose,
    sessionModeReferences.subscribeWhileAcquired(ports.display.enterSessionMode),
    ports.powerMonitor.watchStatus((status) => powerStore.setState(status)),
  ];

  return {
    clock,
    lifecycle,
    haptics,
    logger,
    openSettings,
    unitSettings: openSettings('units', unitSettingsSchema),
    settingsRepository,
    vehicleDocuments,
    vehicles: createVehicles({
      documents: vehicleDocuments,
      selection: openSettings('vehicles', vehicleSelectionSchema),
      createId,
    }),
    powerStore,
    sensorReferences,
    sessionModeReferences,
    sampler,
    fixFeed,
    phoneGps,
    addDisposers: (...newDisposers) => disposers.push(...newDisposers),
    dispose: () =>
      disposers
        .splice(0)
        .reverse()
        .forEach((dispose) => dispose()),
  };
}
