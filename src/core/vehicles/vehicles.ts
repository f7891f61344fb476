import { z } from 'zod';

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

/** How the phone sits on the bike. The vectors are in the device frame. */
const leanZeroSchema = z.object({
  up: unitVectorSchema,
  forward: unitVectorSchema,
  /** False while `forward` is only assumed from the screen's orientation. */
  isForwardLearned: z.boolean(),
  /** The phone's roll when the zero was set. It is reported, and not used in any computation. */
  leanZeroOffsetDeg: z.number(),
});

const vehicleSchema = vehicleProfileSchema.extend({
  id: z.string(),
  obdAdapterId: z.string().nullable().default(null),
  leanZero: leanZeroSchema.nullable().default(null),
});

export type VehicleProfile = z.infer<typeof vehicleProfileSchema>;
export type LeanZero = z.infer<typeof leanZeroSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;

export const DEFAULT_RPM_RANGES: Record<Vehicle['kind'], Pick<Vehicle, 'maxRpm' | 'redlineRpm'>> = {
  motorcycle: { maxRpm: 14_000, redlineRpm: 12_500 },
  car: { maxRpm: 8000, redlineRpm: 6500 },
  kart: { maxRpm: 16_000, redlineRpm: 14_000 },
};

const DEFAULT_VEHICLE = vehicleSchema.parse({
  id: 'default',
  name: 'My motorcycle',
  kind: 'motorcycle',
  ...DEFAULT_RPM_RANGES.motorcycle,
});

export const vehicleSettingsSchema = z.object({
  vehicles: z.array(vehicleSchema).min(1).default([DEFAULT_VEHICLE]),
  activeVehicleId: z.string().default(DEFAULT_VEHICLE.id),
  /** An id is never reused, so a new vehicle cannot inherit the best laps of a deleted one. */
  addedVehicleCount: z.int().default(0),
});

export type VehicleSettings = z.infer<typeof vehicleSettingsSchema>;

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
  activateVehicle: (vehicleId: string) => void;
  /** Returns the new vehicle's id. */
  addVehicle: (profile: VehicleProfile) => string;
  updateVehicle: (vehicleId: string, patch: Partial<Omit<Vehicle, 'id'>>) => void;
  /** Throws for the only vehicle. */
  deleteVehicle: (vehicleId: string) => void;
}

export function createVehicles({ store, updateValues }: SettingsGroup<VehicleSettings>): Vehicles {
  return {
    store,
    getActiveVehicle: () => selectActiveVehicle(store.getState()),
    activateVehicle: (vehicleId) => updateValues({ activeVehicleId: vehicleId }),
    addVehicle(profile) {
      const addedVehicleCount = store.getState().addedVehicleCount + 1;
      const vehicle = vehicleSchema.parse({ ...profile, id: `vehicle-${addedVehicleCount}` });
      updateValues({ vehicles: [...store.getState().vehicles, vehicle], addedVehicleCount });
      return vehicle.id;
    },
    updateVehicle(vehicleId, patch) {
      const { vehicles } = store.getState();
      updateValues({
        vehicles: vehicles.map((vehicle) => (vehicle.id === vehicleId ? { ...vehicle, ...patch } : vehicle)),
      });
    },
    deleteVehicle: (vehicleId) =>
      updateValues({ vehicles: store.getState().vehicles.filter(({ id }) => id !== vehicleId) }),
  };
}
