import type { Vehicle } from '../../core/vehicles/vehicles';

export const VEHICLE_KIND_LABELS: Record<Vehicle['kind'], string> = {
  motorcycle: 'Bike',
  car: 'Car',
  kart: 'Kart',
};

export function describeVehicle({ kind, redlineRpm, leanZero, obdAdapterId }: Vehicle): string {
  const parts = [VEHICLE_KIND_LABELS[kind], `redline ${redlineRpm}`];
  if (kind === 'motorcycle') parts.push(leanZero === null ? 'lean not zeroed' : 'lean zeroed');
  if (obdAdapterId !== null) parts.push('OBD paired');
  return parts.join(' · ');
}
