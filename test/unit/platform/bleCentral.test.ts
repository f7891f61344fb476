import { setImmediate as settlePromises } from 'node:timers/promises';
import BleManager from 'react-native-ble-manager';
import { beforeEach, expect, test, vi } from 'vitest';

import { createBleCentral } from '../../../src/platform/devices/bleCentral';

const nativeEvents = await vi.hoisted(async () => new (await import('node:events')).EventEmitter());

vi.mock('react-native', () => ({ Platform: { Version: 34 } }));
vi.mock('react-native-ble-manager', () => {
  const createSubscriber = (eventName) => (listener) => {
    nativeEvents.on(eventName, listener);
    return { remove: () => nativeEvents.off(eventName, listener) };
  };
  const manager = new Proxy(
    {},
    {
      get: (methods, name: string) =>
        (methods[name] ??= /^on[A-Z]/.test(name) ? createSubscriber(name) : vi.fn(async () => ({}))),
    },
  );
  return { default: manager, BleScanMode: {}, ConnectionPriority: {} };
});

const DEVICE_ID = '00:11:22:33:44:55';

function openConnection() {
  const central = createBleCentral('android');
  const listener = { onConnected: vi.fn(), onSubscribed: vi.fn(), onBytes: vi.fn(), onError: vi.fn() };
  return { central, listener, connection: central.connect(DEVICE_ID, listener) };
}

beforeEach(() => {
  vi.clearAllMocks();
  nativeEvents.removeAllListeners();
});

test('a scan that starts together with a connection reaches the library first', async () => {
  openConnection().central.scan(vi.fn(), vi.fn());
  await settlePromises();
  expect(BleManager.scan).toHaveBeenCalledBefore(vi.mocked(BleManager.connect));
});

test('a connection that is closed immediately is never opened', async () => {
  openConnection().connection.close();
  await settlePromises();
  expect(BleManager.connect).not.toHaveBeenCalled();
});

test("a device that refuses the MTU still delivers its own bytes, under Android's long UUID, until the close", async () => {
  const characteristics = [{ service: 'fff0', characteristic: 'fff1', properties: { Notify: 'Notify' } }];
  vi.mocked(BleManager.retrieveServices).mockResolvedValueOnce({ characteristics });
  vi.mocked(BleManager.requestMTU).mockRejectedValueOnce('Request MTU failed');
  const { connection, listener } = openConnection();
  await settlePromises();
  connection.subscribe(listener.onConnected.mock.lastCall[0][0]);
  for (const peripheral of [DEVICE_ID, '66:77:88:99:AA:BB']) {
    const notification = { peripheral, characteristic: '0000fff1-0000-1000-8000-00805f9b34fb', value: [62] };
    nativeEvents.emit('onDidUpdateValueForCharacteristic', notification);
  }
  connection.close();
  expect(listener.onBytes.mock.calls).toEqual([[Uint8Array.of(62)]]);
  expect(nativeEvents.eventNames()).toEqual([]);
});
