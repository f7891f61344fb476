import { getErrorMessage } from '../runtime/errors';
import type { Unsubscribe } from '../runtime/subscription';
import type { BackgroundClock } from './backgroundClock';
import { BleError, type BleCentral, type GattCharacteristic } from './ports';
import type { SerialProfile } from './serialProfiles';

/** Covers connection, service discovery and a pairing dialog. iOS has no timeout of its own. */
const SETUP_TIMEOUT_MS = 30_000;

/** The interface of a connection for its protocol. */
export interface SerialPort {
  writeBytes: (bytes: Uint8Array) => void;
  /** The device has answered in this protocol. Repeated calls do nothing. */
  confirmDevice: () => void;
  /** Closes the connection. `reason` is for the log. */
  reportUnresponsive: (reason: string) => void;
}

export interface ProtocolSession {
  pushBytes: (bytes: Uint8Array) => void;
  stop: Unsubscribe;
}

export type StartProtocol = (serialPort: SerialPort) => ProtocolSession;

interface SerialConnectionOptions {
  bleCentral: BleCentral;
  clock: BackgroundClock;
  deviceId: string;
  selectProfile: (characteristics: GattCharacteristic[]) => SerialProfile | undefined;
  startProtocol: StartProtocol;
  onConfirmed: (profile: SerialProfile) => void;
  /** Called at most once, after the connection is closed. */
  onFailure: (error: BleError) => void;
}

/** One connection attempt, and the protocol session on it. */
export function openSerialConnection(options: SerialConnectionOptions): Unsubscribe {
  const { bleCentral, clock } = options;
  let profile: SerialProfile | undefined;
  let writeCharacteristic: GattCharacteristic | undefined;
  let session: ProtocolSession | undefined;
  let isConfirmed = false;
  let isClosed = false;

  function closeConnection(): void {
    if (isClosed) return;
    isClosed = true;
    cancelSetupTimer();
    connection.close();
    session?.stop();
  }

  function handleError(error: BleError): void {
    if (isClosed) return;
    closeConnection();
    options.onFailure(error);
  }

  const serialPort: SerialPort = {
    writeBytes(bytes) {
      if (!isClosed && writeCharacteristic !== undefined) connection.writeBytes(writeCharacteristic, bytes);
    },
    confirmDevice() {
      if (isConfirmed || isClosed || profile === undefined) return;
      isConfirmed = true;
      options.onConfirmed(profile);
    },
    reportUnresponsive: (reason) => handleError(new BleError('unresponsive', reason)),
  };

  const cancelSetupTimer = clock.setTimer(
    () => handleError(new BleError('disconnected', `No connection within ${SETUP_TIMEOUT_MS} ms`)),
    SETUP_TIMEOUT_MS,
  );
  const connection = bleCentral.connect(options.deviceId, {
    onConnected(characteristics) {
      profile = options.selectProfile(characteristics);
      const inService = characteristics.filter(({ serviceUuid }) => serviceUuid === profile?.serviceUuid);
      const notifyCharacteristic = inService.find(({ uuid }) => uuid === profile?.notifyCharUuid);
      writeCharacteristic = inService.find(({ uuid }) => uuid === profile?.writeCharUuid);
      if (notifyCharacteristic === undefined) serialPort.reportUnresponsive('The device has no serial service');
      else connection.subscribe(notifyCharacteristic);
    },
    onSubscribed() {
      cancelSetupTimer();
      session = options.startProtocol(serialPort);
    },
    onBytes(bytes) {
      try {
        session?.pushBytes(bytes);
      } catch (error) {
        // The session may have lost its next step, and a new connection starts a new one.
        handleError(new BleError('disconnected', `The protocol session threw: ${getErrorMessage(error)}`));
      }
      clock.fireOverdueTimers();
    },
    onError: handleError,
  });
  return closeConnection;
}
