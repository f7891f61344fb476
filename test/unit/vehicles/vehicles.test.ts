import { expect, test } from 'vitest';

import { vehicleFormSchema } from '../../../src/core/vehicles/vehicleForm';
import { createTestApp } from '../../support/testApp';

const KART = { name: 'Rotax', kind: 'kart', maxRpm: 15_000, redlineRpm: 14_000 };

test('starts with one motorcycle, which cannot be deleted', async () => {
  const { vehicles } = (await createTestApp()).services;
  expect(() => vehicles.deleteVehicle(vehicles.getActiveVehicle().id)).toThrow();
  expect(vehicles.store.getState().vehicles).toMatchObject([{ kind: 'motorcycle', leanZero: null }]);
});

test('keeps each vehicle’s own values across a relaunch', async () => {
  const app = await createTestApp();
  const { vehicles } = app.services;
  const motorcycle = vehicles.getActiveVehicle();
  const kartId = vehicles.addVehicle(KART);
  vehicles.activateVehicle(kartId);
  vehicles.updateVehicle(kartId, { obdAdapterId: 'adapter' });

  const relaunchedVehicles = (await app.relaunchApp()).services.vehicles;
  expect(relaunchedVehicles.getActiveVehicle()).toMatchObject({ ...KART, obdAdapterId: 'adapter' });
  expect(relaunchedVehicles.store.getState().vehicles[0]).toEqual(motorcycle);
});

test('deleting the active vehicle activates another, and its id is not reused', async () => {
  const { vehicles } = (await createTestApp()).services;
  const kartId = vehicles.addVehicle(KART);
  vehicles.activateVehicle(kartId);
  vehicles.deleteVehicle(kartId);
  expect(vehicles.addVehicle(KART)).not.toBe(kartId);
  expect(vehicles.getActiveVehicle().kind).toBe('motorcycle');
});

test.each(['15000', '15,000', '15.000', ' 15 000 '])('the form reads "%s" as 15000 rpm', (maxRpm) => {
  expect(vehicleFormSchema.parse({ ...KART, maxRpm, redlineRpm: '14000' })).toEqual(KART);
});

test.each([
  ['name', ' '],
  ['maxRpm', '15k'],
  ['redlineRpm', ''],
  ['redlineRpm', '12,5'],
  ['redlineRpm', '15001'],
])('the form refuses %s "%s" at that field', (fieldName, text) => {
  const { error } = vehicleFormSchema.safeParse({ ...KART, maxRpm: '15000', redlineRpm: '14000', [fieldName]: text });
  expect(error.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});
