import { createDeviceLink, type DeviceLink, type DeviceLinkDependencies } from '../bluetooth/deviceLink';
import type { ProtocolSession, SerialPort } from '../bluetooth/serialConnection';
import { setRepeatingTimer, type Clock } from '../runtime/clock';
import type { FixFeed } from './fixFeed';
import { createNmeaDecoder } from './nmeaDecoder';
import type { RawFix } from './ports';
import { createRaceBoxDecoder } from './raceBoxDecoder';

/** A receiver transmits at least once a second, with or without a fix. */
const TIMEOUT_CHECK_INTERVAL_MS = 5000;

/** Listens for both protocols until a checksum confirms one. Never writes: a RaceBox would forward it to its receiver. */
function startReceiverSession(serialPort: SerialPort, clock: Clock, onFix: (fix: RawFix) => void): ProtocolSession {
  const raceBoxDecoder = createRaceBoxDecoder(onFix);
  const nmeaDecoder = createNmeaDecoder(onFix);
  const getMessageCount = (): number => raceBoxDecoder.getFrameCount() + nmeaDecoder.getSentenceCount();
  let checkedMessageCount = 0;

  function checkDataTimeout(): void {
    if (getMessageCount() > checkedMessageCount) checkedMessageCount = getMessageCount();
    else serialPort.reportUnresponsive(`No RaceBox frame or NMEA sentence in ${TIMEOUT_CHECK_INTERVAL_MS} ms`);
  }

  return {
    pushBytes(bytes) {
      if (nmeaDecoder.getSentenceCount() === 0) raceBoxDecoder.pushBytes(bytes);
      if (raceBoxDecoder.getFrameCount() === 0) nmeaDecoder.pushBytes(bytes);
      if (getMessageCount() > 0) serialPort.confirmDevice();
    },
    stop: setRepeatingTimer(clock, checkDataTimeout, TIMEOUT_CHECK_INTERVAL_MS),
  };
}

/** The link to the rider's one GPS receiver, whichever vehicle is active. */
export function createExternalReceiver(dependencies: DeviceLinkDependencies & { fixFeed: FixFeed }): DeviceLink {
  const { clock, deviceRepository, usageStore, fixFeed } = dependencies;

  function pushFix(fix: RawFix): void {
    if (usageStore.getState().isSampling) fixFeed.pushRawFix('external', fix);
  }

  return createDeviceLink(dependencies, {
    kind: 'gnss',
    protocol: { isWriteRequired: false, start: (serialPort) => startReceiverSession(serialPort, clock, pushFix) },
    readSavedDevice: () => deviceRepository.listDevices('gnss')[0] ?? null,
    writeSavedDevice(device) {
      if (device !== null) deviceRepository.saveDevice('gnss', device);
      deviceRepository.deleteDevicesExcept('gnss', device === null ? [] : [device.id]);
    },
  });
}
