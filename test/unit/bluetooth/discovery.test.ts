import { expect, test } from 'vitest';

import { listSerialProfiles } from '../../../src/core/bluetooth/serialProfiles';
import {
  convertAdvertisement,
  convertBleError,
  convertCharacteristic,
} from '../../../src/platform/devices/bleConversion';
import { createDeviceTestApp } from '../../support/deviceTestApp';

const buildCharacteristic = (service, characteristic, ...propertyNames) =>
  convertCharacteristic({
    service,
    characteristic,
    properties: Object.fromEntries(propertyNames.map((name) => [name, name])),
  });

test('likely adapters are listed first, and a device without advertisements expires', async () => {
  const { services, devices, clock } = await createDeviceTestApp();
  const [adapter] = devices.peripherals;
  const unrelatedDevice = { ...adapter, rssiDbm: -30, powerStore: devices.receiverPower };
  devices.peripherals.unshift(
    { ...unrelatedDevice, id: 'nameless', name: null, profile: { serviceUuid: '180d' } },
    { ...unrelatedDevice, id: 'watch', name: 'Helmet intercom', profile: { serviceUuid: '180d' } },
    { ...unrelatedDevice, id: 'printer', name: 'Printer' },
  );
  const listNames = () => services.deviceScanner.store.getState().devices.map(({ name }) => name);
  const stopScan = services.deviceScanner.startScan();
  const otherNames = ['RaceBox Mini 1234567890', 'Printer', 'BLE UART', 'Helmet intercom'];
  expect(listNames()).toEqual(['OBDII fixed reply', 'OBDII fast CAN', 'OBDII K-line clone', ...otherNames]);
  devices.adapterPower.setState(false);
  clock.advanceBy(11_000);
  expect(listNames()).toEqual(otherNames);
  stopScan();
  expect(devices.ble.getOpenResourceCount()).toBe(0);
});

test.each([
  ['FFF0', 'FFF1', 'FFF2'],
  ['ffe0', 'ffe1', 'ffe1'],
  ['000018F0-0000-1000-8000-00805F9B34FB', '2af0', '2af1'],
  ['E7810A71-73AE-499D-8C15-FAA9AEF0C3F2', ...Array(2).fill('BEF8D6C9-9C21-4C9E-B632-BD58C1009F9F')],
])('the known service %s precedes an unknown one', (service, notifyUuid, writeUuid) => {
  const characteristics = [
    buildCharacteristic('abf0', 'abf1', 'Indicate', 'Write'),
    buildCharacteristic(service, notifyUuid, 'Notify', 'Write'),
    buildCharacteristic(service, writeUuid, 'WriteWithoutResponse'),
  ];
  const profiles = listSerialProfiles(characteristics, true);
  expect(profiles[0]).toMatchObject({
    notifyCharUuid: notifyUuid.toLowerCase(),
    writeCharUuid: writeUuid.toLowerCase(),
  });
  expect(profiles.at(-1).serviceUuid).toBe('abf0');
});

test('a service that only notifies is valid for a receiver but not for an adapter', () => {
  const characteristics = [
    buildCharacteristic('180f', '2a19', 'Notify'),
    buildCharacteristic('1101', '1103', 'Notify'),
  ];
  expect(listSerialProfiles(characteristics, true)).toEqual([]);
  expect(listSerialProfiles(characteristics, false)).toEqual([
    { serviceUuid: '1101', notifyCharUuid: '1103', writeCharUuid: null },
  ]);
});

test('an advertised name overrides the cached one, and a beacon is skipped', () => {
  const peripheral = { id: 'A', name: 'Old', rssi: 127, advertising: { localName: 'VEEPEAK', serviceUUIDs: ['FFF0'] } };
  expect(convertAdvertisement(peripheral)).toEqual({ id: 'A', name: 'VEEPEAK', rssiDbm: -100, serviceUuids: ['fff0'] });
  expect(convertAdvertisement({ ...peripheral, advertising: { isConnectable: false } })).toBeNull();
});

test.each([
  ['Error writing descriptor status=5', 'pairingRequired'],
  ['Error writing descriptor status=133', 'disconnected'],
  [{ domain: 'CBATTErrorDomain', code: 5, message: 'Authentication is insufficient.' }, 'pairingRequired'],
  [{ domain: 'CBErrorDomain', code: 5, message: 'The operation was cancelled.' }, 'disconnected'],
  [undefined, 'disconnected'],
])('the rejection %j has the code %s', (rejection, expectedCode) => {
  expect(convertBleError(rejection).code).toBe(expectedCode);
});
