import { encodeLatin1 } from '../../src/core/bluetooth/latin1';
import type { RawFix } from '../../src/core/gnss/ports';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../../src/core/runtime/subscription';
import type { SimulationContext } from '../simulator/simulationContext';
import type { SimulatedPeripheral } from './fakeBle';
import { encodeRaceBoxFrame, formatNmeaFix } from './fixEncoders';

/** Shorter than any model's interval between fixes. */
const LATENCY_MS = 30;
/** A ride that is already at the model's rate loses no fix to its own jitter. */
const INTERVAL_TOLERANCE_MS = 5;

const NORDIC_UART_PROFILE = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  notifyCharUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  writeCharUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
};

interface ReceiverModel extends Pick<SimulatedPeripheral, 'id' | 'name' | 'rssiDbm' | 'maxNotificationBytes'> {
  rateHz: number;
  encodeFix: (fix: RawFix) => Uint8Array;
}

export const RACEBOX_RECEIVER: ReceiverModel = {
  id: 'racebox-receiver',
  name: 'RaceBox Mini 1234567890',
  rssiDbm: -52,
  maxNotificationBytes: 244,
  rateHz: 25,
  encodeFix: encodeRaceBoxFrame,
};

/** Its name matches no device kind, so Devices prompts for the kind. */
export const NMEA_RECEIVER: ReceiverModel = {
  id: 'nmea-receiver',
  name: 'BLE UART',
  rssiDbm: -86,
  maxNotificationBytes: 20,
  rateHz: 5,
  encodeFix: (fix) => encodeLatin1(formatNmeaFix(fix).join('')),
};

export function createReceiverPeripheral(
  { clock, player }: Pick<SimulationContext, 'clock' | 'player'>,
  model: ReceiverModel,
  powerStore: ReadonlyStore<boolean>,
): SimulatedPeripheral {
  return {
    ...model,
    profile: NORDIC_UART_PROFILE,
    powerStore,
    openSession(link) {
      let nextFixMs = -Infinity;
      let cancelDelivery: Unsubscribe | undefined;
      const unsubscribe = player.onFix((fix) => {
        if (clock.getMonotonicMs() < nextFixMs) return;
        nextFixMs = clock.getMonotonicMs() + 1000 / model.rateHz - INTERVAL_TOLERANCE_MS;
        cancelDelivery = clock.setTimer(() => link.sendBytes(model.encodeFix(fix)), LATENCY_MS);
      });
      return {
        pushBytes() {
          throw new Error(`The app wrote to ${model.name}, which can misconfigure a real receiver`);
        },
        stop: combineSubscriptions(unsubscribe, () => cancelDelivery?.()),
      };
    },
  };
}
