import { z } from 'zod';

import type { SettingsGroup } from '../runtime/settings';
import type { ReadonlyStore } from '../runtime/store';

export const vehicleSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(40),
  kind: z.enum(['motorcycle', 'car', 'kart']),
  /** Full scale of the rpm bar and gauge. */
  maxRpm: z.int().min(1000).max(25_000).default(14_000),
  redlineRpm: z.int().min(1000).max(25_000).default(12_500),
  obdAdapterId: z.string().nullable().default(null),
});

export type Vehicle = z.infer<typeof vehicleSchema>;

const DEFAULT_VEHICLE = vehicleSchema.parse({ id: 'default', name: 'My motorcycle', kind: 'motorcycle' });

export const vehicleSettingsSchema = z.object({
  vehicles: z.array(vehicleSchema).min(1).default([DEFAULT_VEHICLE]),
  activeVehicleId: z.string().default(DEFAULT_VEHICLE.id),
});

export type VehicleSettings = z.infer<typeof vehicleSettingsSchema>;

export function selectActiveVehicle({ vehicles, activeVehicleId }: VehicleSettings): Vehicle {
  return vehicles.find(({ id }) => id === activeVehicleId) ?? vehicles[0];
}

export interface Vehicles {
  store: ReadonlyStore<VehicleSettings>;
  getActiveVehicle: () => Vehicle;
  updateVehicle: (vehicleId: string, patch: Partial<Omit<Vehicle, 'id'>>) => void;
}

export function createVehicles({ store, updateValues }: SettingsGroup<VehicleSettings>): Vehicles {
  return {
    store,
    getActiveVehicle: () => selectActiveVehicle(store.getState()),
    updateVehicle(vehicleId, patch) {
      const { vehicles } = store.getState();
      updateValues({
        vehicles: vehicles.map((vehicle) => (vehicle.id === vehicleId ? { ...vehicle, ...patch } : vehicle)),
      });
    },
  };
}
