import { FAST_ADAPTER } from '../../dev/devices/adapterModels';
import { encodeLatin1 } from '../../src/core/bluetooth/latin1';
import { createTestApp } from './testApp';

const PLAIN_REPLIES = {
  ATZ: 'ELM327 v2.1',
  ATE0: 'OK',
  ATL0: 'OK',
  ATSP0: 'OK',
  '0100': '41 00 BE 3E B8 11',
  '010C': '41 0C 1A F8',
  '010D': '41 0D 40',
  '0105': '41 05 7B',
  '010F': '41 0F 4B',
  '0111': '41 11 FF',
};
export const PLAIN_VALUES = { rpm: 1726, speedObdKmh: 64, coolantC: 83, intakeC: 35, throttlePct: 100 };

/**
 * An adapter that answers the plain commands after 50 ms, and `?` to all others. `getReply(command, link)` can
 * return a text to send before the prompt instead, or a list of [delayMs, exact text].
 */
function createScriptedAdapter({ clock, devices }, getReply, commands) {
  return {
    id: 'scripted-adapter',
    name: 'Scripted OBD',
    rssiDbm: -50,
    profile: FAST_ADAPTER.profile,
    maxNotificationBytes: 20,
    powerStore: devices.adapterPower,
    openSession: (link) => ({
      pushBytes(bytes) {
        const command = new TextDecoder().decode(bytes).replace(/\r$/, '');
        commands.push(command);
        const reply = getReply(command, link) ?? PLAIN_REPLIES[command] ?? '?';
        for (const [delayMs, text] of Array.isArray(reply) ? reply : [[50, `${reply}\r\r>`]]) {
          clock.setTimer(() => link.sendBytes(encodeLatin1(text)), delayMs);
        }
      },
      stop() {},
    }),
  };
}

/** The app with a live screen open. Everything that the devices do is synchronous, so tests use `advanceBy`. */
export async function createDeviceTestApp(...parameters: Parameters<typeof createTestApp>) {
  const app = await createTestApp(...parameters);
  const { obdAdapter, sampler, sensorReferences } = app.services;
  const releaseSensors = sensorReferences.acquire();
  const publishedValues = [];
  const { setChannel } = sampler;
  sampler.setChannel = (channel, value) => {
    if (channel !== 'leanDeg' && value !== null) publishedValues.push({ channel, value });
    setChannel(channel, value);
  };
  return {
    ...app,
    devices: app.simulator.devices,
    releaseSensors,
    publishedValues,
    getValues: () => sampler.displayStore.getState().values,
    getObdStatus() {
      const { status } = obdAdapter.store.getState();
      return status === 'connected' ? obdAdapter.engineStore.getState().ecuStatus : status;
    },
    /** Returns the list to which each received command is appended. */
    connectScriptedAdapter(getReply: (command, link) => unknown = () => undefined, overrides = {}) {
      const commands = [];
      const adapter = { ...createScriptedAdapter(app.simulator, getReply, commands), ...overrides };
      app.simulator.devices.peripherals.unshift(adapter);
      obdAdapter.connectDevice(adapter);
      return commands;
    },
  };
}
