import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DocumentCollection } from '../runtime/documents';
import type { SettingsGroup } from '../runtime/settings';
import type { ReadonlyStore } from '../runtime/store';

const MAX_VEHICLE_NAME_LENGTH = 40;
const RPM_MESSAGE = 'Enter a whole number from 1000 to 25000.';

const rpmSchema = z.int(RPM_MESSAGE).min(1000, RPM_MESSAGE).max(25_000, RPM_MESSAGE);
const unitVectorSchema = z.tuple([z.number(), z.number(), z.number()]).readonly();

/** What the rider enters. */
export const vehicleProfileSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_VEHICLE_NAME_LENGTH, `Use ${MAX_VEHICLE_NAME_LENGTH} characters or fewer.`),
  kind: z.enum(['motorcycle', 'car', 'kart']),
  /** Full scale of the rpm bar and gauge. */
  maxRpm: rpmSchema,
  redlineRpm: rpmSchema,
});

/** The phone's orientation on the bike. The vectors are in the device frame. */
const leanZeroSchema = z.object({
  up: unitVectorSchema,
  forward: unitVectorSchema,
  /** False while `forward` is only assumed from the screen's orientation. */
  isForwardLearned: z.boolean(),
  /** The phone's roll when the zero was set. It is reported, and not used in any computation. */
  leanZeroOffsetDeg: z.number(),
});

/** `vehicles/ID.json`. A new field needs a default. */
export const vehicleSchema = vehicleProfileSchema.extend({
  id: z.string(),
  /** Vehicles are listed by ascending index. */
  sortIndex: z.number().default(0),
  obdAdapterId: z.string().nullable().default(null),
  leanZero: leanZeroSchema.nullable().default(null),
  /** Learned from its sessions: rpm per km/h, from first gear on. */
  gearRatios: z.array(z.number().positive()).readonly().default([]),
});

export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;
export type LeanZero = z.infer<typeof leanZeroSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

export const DEFAULT_RPM_RANGES: Record<Vehicle['kind'], Pick<Vehicle, 'maxRpm' | 'redlineRpm'>> = {
  motorcycle: { maxRpm: 14_000, redlineRpm: 12_500 },
  car: { maxRpm: 8000, redlineRpm: 6500 },
  kart: { maxRpm: 16_000, redlineRpm: 14_000 },
};

export const DEFAULT_PROFILE: VehicleProfile = {
  name: 'My motorcycle',
  kind: 'motorcycle',
  ...DEFAULT_RPM_RANGES.motorcycle,
};

export const VEHICLES_DIRECTORY = 'vehicles';

export const vehicleSelectionSchema = z.object({ activeVehicleId: z.string().nullable().default(null) });
type VehicleSelection = z.infer<typeof vehicleSelectionSchema>;

export interface VehicleSettings extends VehicleSelection {
  /** Never empty. */
  vehicles: Vehicle[];
}

export function selectActiveVehicle({ vehicles, activeVehicleId }: VehicleSettings): Vehicle {
  return vehicles.find(({ id }) => id === activeVehicleId) ?? vehicles[0];
}

/** A car or kart shows and records no lean. */
export function selectHasLean(settings: VehicleSettings): boolean {
  return selectActiveVehicle(settings).kind === 'motorcycle';
}

export function selectActiveLeanZero(settings: VehicleSettings): LeanZero | null {
  return selectHasLean(settings) ? selectActiveVehicle(settings).leanZero : null;
}

/** Every method that changes something throws, and changes nothing, when it cannot be saved. */
export interface Vehicles {
  store: ReadonlyStore<VehicleSettings>;
  getActiveVehicle: () => Vehicle;
  /** The default vehicle is saved only once it is used, so that a restore on a new phone replaces it. */
  ensureSaved: (vehicleId: string) => void;
  activateVehicle: (vehicleId: string) => void;
  /** Returns the new vehicle's id. */
  addVehicle: (profile: VehicleProfile) => string;
  updateVehicle: (vehicleId: string, patch: Partial<Omit<Vehicle, 'id'>>) => void;
  /** Throws for the only vehicle. */
  deleteVehicle: (vehicleId: string) => void;
}

interface VehicleDependencies {
  documents: DocumentCollection<Vehicle>;
  selection: SettingsGroup<VehicleSelection>;
  createId: () => string;
}

export function createVehicles({ documents, selection, createId }: VehicleDependencies): Vehicles {
  const defaultVehicle = vehicleSchema.parse({ ...DEFAULT_PROFILE, id: createId() });
  const store = createStore(readState);
  const refreshState = (): void => store.setState(readState());
  documents.onChange(refreshState);
  selection.store.subscribe(refreshState);

  function readState(): VehicleSettings {
    const vehicles = documents.listItems().sort((first, second) => first.sortIndex - second.sortIndex);
    return { ...selection.store.getState(), vehicles: vehicles.length > 0 ? vehicles : [defaultVehicle] };
  }

  function updateVehicle(vehicleId: string, patch: Partial<Vehicle>): void {
    const vehicle = store.getState().vehicles.find(({ id }) => id === vehicleId);
    if (vehicle !== undefined) documents.saveItem({ ...vehicle, ...patch });
  }

  function ensureSaved(vehicleId: string): void {
    if (documents.findItem(vehicleId) === null) updateVehicle(vehicleId, {});
  }

  return {
    store,
    getActiveVehicle: () => selectActiveVehicle(store.getState()),
    ensureSaved,
    activateVehicle: (vehicleId) => selection.updateValues({ activeVehicleId: vehicleId }),
    addVehicle(profile) {
      const { vehicles } = store.getState();
      const vehicle = vehicleSchema.parse({
        ...profile,
        id: createId(),
        sortIndex: vehicles[vehicles.length - 1].sortIndex + 1,
      });
      ensureSaved(defaultVehicle.id);
      documents.saveItem(vehicle);
      return vehicle.id;
    },
    updateVehicle,
    deleteVehicle(vehicleId) {
      if (store.getState().vehicles.every(({ id }) => id === vehicleId))
        throw new Error(`Vehicle ${vehicleId} is the only one`);
      documents.deleteItem(vehicleId);
    },
  };
}
