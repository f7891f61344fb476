import { expect, test, vi } from 'vitest';

import { FAST_ADAPTER, FIXED_ADAPTER } from '../../../dev/devices/adapterModels';
import { connectGpsReceiver } from '../../../dev/devices/deviceFakes';
import { BleError } from '../../../src/core/bluetooth/ports';
import { createDeviceTestApp } from '../../support/deviceTestApp';
import { parseSrt } from '../../support/testApp';

async function createConnectedApp(...parameters) {
  const app = await createDeviceTestApp(...parameters);
  app.services.obdAdapter.connectDevice(FIXED_ADAPTER);
  connectGpsReceiver(app.services);
  app.clock.advanceBy(2000);
  return app;
}

const listStatuses = ({ obdAdapter, externalReceiver }) =>
  [obdAdapter, externalReceiver].map(({ store }) => store.getState().status);
const listSavedIds = ({ simulator }) =>
  simulator.platform.database.executeSql('SELECT id FROM devices ORDER BY id').map(({ id }) => id);

test('without a saved device, a launch and a recording never call the Bluetooth port', async () => {
  const callBluetooth = vi.fn();
  const app = await createDeviceTestApp({}, (platform) => ({
    ...platform,
    bleCentral: new Proxy({}, { get: () => callBluetooth }),
  }));
  await app.recordSession(1000);
  expect(callBluetooth).not.toHaveBeenCalled();
});

test('saved devices reconnect at launch, and forgotten ones do not', async () => {
  const app = await (await createConnectedApp()).relaunchApp();
  app.clock.advanceBy(1000);
  expect(listStatuses(app.services)).toEqual(['connected', 'connected']);
  app.services.obdAdapter.forgetDevice();
  app.services.externalReceiver.forgetDevice();
  expect(app.simulator.devices.ble.getOpenResourceCount()).toBe(0);
  expect(listSavedIds(app)).toEqual([]);
  expect(listStatuses((await app.relaunchApp()).services)).toEqual(['none', 'none']);
});

test('a lost adapter is retried every 5 s while the recording continues without its values', async () => {
  const attemptTimesMs = [];
  const { services, clock, devices, recordSession, readText } = await createConnectedApp({}, (platform) => {
    const connect = (...parameters) => {
      attemptTimesMs.push(platform.clock.getMonotonicMs());
      return platform.bleCentral.connect(...parameters);
    };
    return { ...platform, bleCentral: { ...platform.bleCentral, connect } };
  });
  const startMs = clock.getMonotonicMs();
  attemptTimesMs.length = 0;
  const statuses = [];
  services.obdAdapter.store.subscribe(({ status }) => statuses.push(status));
  clock.setTimer(() => devices.adapterPower.setState(false), 2000);
  clock.setTimer(() => devices.adapterPower.setState(true), 15_000);
  const session = await recordSession(20_000);
  const { rpm } = parseSrt(readText(session.filePath)).channels;

  expect(attemptTimesMs.map((timeMs) => timeMs - startMs)).toEqual([7000, 12_000, 17_000]);
  expect(statuses).toEqual(['lost', 'connected']);
  expect([rpm.slice(0, 20), rpm.slice(21, 170), rpm.slice(180, 200)].map((part) => [...new Set(part)])).toEqual([
    [1726],
    [NaN],
    [1726],
  ]);
  expect(session).toMatchObject({ state: 'finished', sampleCount: 200, obdAdapterId: FIXED_ADAPTER.id });
});

test('a session names an adapter that connects after REC', async () => {
  const { services, clock, recordSession } = await createDeviceTestApp();
  expect((await recordSession(1000)).obdAdapterId).toBeNull();
  clock.setTimer(() => services.obdAdapter.connectDevice(FIXED_ADAPTER), 500);
  expect((await recordSession(1000)).obdAdapterId).toBe(FIXED_ADAPTER.id);
});

test('reconnection continues when the OS has stopped the timers', async () => {
  const { services, clock, devices } = await createConnectedApp({}, (platform) => ({
    ...platform,
    clock: { ...platform.clock, setTimer: () => () => {} },
  }));
  for (const isPowered of [false, true]) {
    devices.adapterPower.setState(isPowered);
    devices.receiverPower.setState(isPowered);
    clock.advanceBy(8000);
    expect(listStatuses(services)).toEqual(Array(2).fill(isPowered ? 'connected' : 'lost'));
  }
});

test('turning Bluetooth off loses both devices, and turning it on reconnects them immediately', async () => {
  const { services, clock, devices } = await createConnectedApp();
  devices.ble.stateStore.setState('off');
  expect(listStatuses(services)).toEqual(['lost', 'lost']);
  devices.ble.stateStore.setState('on');
  clock.advanceBy(500);
  expect(listStatuses(services)).toEqual(['connected', 'connected']);
});

test('the background releases the devices only when nothing has been sampled for 30 s', async () => {
  const { services, simulator, clock, devices, releaseSensors } = await createConnectedApp();
  simulator.phone.lifecycle.setState({ isForeground: false });
  clock.advanceBy(31_000);
  releaseSensors();
  clock.advanceBy(29_000);
  expect(listStatuses(services)).toEqual(['connected', 'connected']);
  clock.advanceBy(1000);
  expect(devices.ble.getOpenResourceCount()).toBe(0);
  simulator.phone.lifecycle.setState({ isForeground: true });
  clock.advanceBy(500);
  expect(listStatuses(services)).toEqual(['connected', 'connected']);
});

test('dispose leaves no connection and no retry', async () => {
  const { services, clock, devices } = await createConnectedApp();
  devices.receiverPower.setState(false);
  const connect = vi.spyOn(devices.ble.port, 'connect');
  services.dispose();
  clock.advanceBy(10_000);
  expect(devices.ble.getOpenResourceCount()).toBe(0);
  expect(connect).not.toHaveBeenCalled();
});

test('each vehicle keeps its own adapter', async () => {
  const app = await createConnectedApp();
  const { vehicles, obdAdapter } = app.services;
  const firstVehicle = vehicles.getActiveVehicle();
  vehicles.activateVehicle(vehicles.addVehicle({ name: 'Kart', kind: 'kart', maxRpm: 9000, redlineRpm: 8000 }));
  expect(listStatuses(app.services)).toEqual(['none', 'connected']);
  obdAdapter.connectDevice(FAST_ADAPTER);
  app.clock.advanceBy(2000);
  expect(app.getValues().rpm).toBe(1400);
  vehicles.activateVehicle(firstVehicle.id);
  app.clock.advanceBy(1000);
  expect(app.getValues().rpm).toBe(1726);
  expect(listSavedIds(app)).toEqual(['fast-adapter', 'fixed-adapter', 'racebox-receiver']);
});

test('a device that is not an adapter is not retried, and does not replace the saved one', async () => {
  const app = await createConnectedApp();
  const commands = app.connectScriptedAdapter(() => []);
  app.clock.advanceBy(30_000);
  expect(app.getObdStatus()).toBe('unresponsive');
  expect(commands).toEqual(['ATZ', 'ATZ']);
  app.services.obdAdapter.restoreSavedDevice();
  app.clock.advanceBy(1000);
  expect(app.services.obdAdapter.store.getState()).toMatchObject({
    status: 'connected',
    device: { id: FIXED_ADAPTER.id },
  });
});

test('an unknown GATT profile is found among other services, and saved', async () => {
  const app = await createDeviceTestApp();
  const profile = { serviceUuid: 'abf0', notifyCharUuid: 'abf2', writeCharUuid: 'abf1' };
  const otherCharacteristics = ['1801', 'fe59', 'aaa0'].map((serviceUuid) => ({
    serviceUuid,
    uuid: 'aaa1',
    canNotify: true,
    writeType: 'withResponse',
  }));
  app.connectScriptedAdapter(undefined, { profile, otherCharacteristics });
  app.clock.advanceBy(10_000);
  expect(app.getObdStatus()).toBe('live');
  expect(app.simulator.platform.database.executeSql('SELECT * FROM devices')).toMatchObject([profile]);
  app.devices.adapterPower.setState(false);
  app.devices.adapterPower.setState(true);
  app.clock.advanceBy(6000);
  expect(app.getObdStatus()).toBe('live');
});

test('insufficient authentication requests pairing instead of retrying', async () => {
  const app = await createDeviceTestApp();
  let isBonded = false;
  const commands = app.connectScriptedAdapter((_, link) => {
    if (!isBonded) app.clock.setTimer(() => link.disconnect(new BleError('pairingRequired', 'status=5')), 10);
    return isBonded ? undefined : [];
  });
  app.clock.advanceBy(20_000);
  expect([app.getObdStatus(), commands]).toEqual(['pairingRequired', ['ATZ']]);
  isBonded = true;
  app.services.obdAdapter.connectDevice(app.services.obdAdapter.store.getState().device);
  app.clock.advanceBy(1000);
  expect(app.getObdStatus()).toBe('live');
});

test('a device that cannot be saved still works, and is shown as unsaved', async () => {
  const app = await createDeviceTestApp();
  app.simulator.platform.database.executeSql('PRAGMA query_only = ON');
  app.services.obdAdapter.connectDevice(FIXED_ADAPTER);
  app.clock.advanceBy(1000);
  expect(app.services.obdAdapter.store.getState()).toMatchObject({ status: 'connected', isSaved: false });
  expect(app.getValues().rpm).toBe(1726);
});
