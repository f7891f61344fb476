import type { Unsubscribe } from '../runtime/subscription';
import type { BackgroundClock } from './backgroundClock';
import type { BleCentral, BleError, GattCharacteristic } from './ports';
import { openSerialConnection, type StartProtocol } from './serialConnection';
import { isSameProfile, listSerialProfiles, type SerialProfile } from './serialProfiles';

const RETRY_INTERVAL_MS = 5000;
/** Both systems report a closed connection asynchronously, and that report would fail an immediate new attempt. */
const MIN_RETRY_DELAY_MS = 500;

export interface SerialProtocol {
  isWriteRequired: boolean;
  start: StartProtocol;
}

interface ReconnectionOptions {
  bleCentral: BleCentral;
  clock: BackgroundClock;
  protocol: SerialProtocol;
  deviceId: string;
  /** The profile on which this device has answered before, if any. */
  getConfirmedProfile: () => SerialProfile | null;
  onConfirmed: (profile: SerialProfile) => void;
  onFailure: (error: BleError) => void;
}

/**
 * Connects, and retries every 5 s. An unknown device is tried on each candidate profile. The retries end when the
 * rider has to act: the device needs pairing, or has never answered on any profile.
 */
export function maintainConnection(options: ReconnectionOptions): Unsubscribe {
  const { clock, protocol, getConfirmedProfile } = options;
  let candidateProfiles: SerialProfile[] = [];
  let candidateIndex = 0;
  let cancelStep: Unsubscribe;

  function selectProfile(characteristics: GattCharacteristic[]): SerialProfile | undefined {
    const confirmedProfile = getConfirmedProfile();
    const profiles = listSerialProfiles(characteristics, protocol.isWriteRequired);
    const isStillOffered =
      confirmedProfile !== null && profiles.some((other) => isSameProfile(other, confirmedProfile));
    candidateProfiles = isStillOffered ? [confirmedProfile] : profiles;
    return candidateProfiles[candidateIndex];
  }

  function handleFailure(error: BleError, attemptDurationMs: number): void {
    if (error.code === 'unresponsive') {
      if (++candidateIndex < candidateProfiles.length) return scheduleAttempt(0);
      candidateIndex = 0;
    }
    const isFinal = error.code === 'pairingRequired' || (error.code === 'unresponsive' && !getConfirmedProfile());
    if (!isFinal) scheduleAttempt(RETRY_INTERVAL_MS - attemptDurationMs);
    options.onFailure(error);
  }

  function scheduleAttempt(delayMs: number): void {
    cancelStep = clock.setTimer(startAttempt, Math.max(MIN_RETRY_DELAY_MS, delayMs));
  }

  function startAttempt(): void {
    const startMs = clock.getMonotonicMs();
    let isConfirmed = false;
    cancelStep = openSerialConnection({
      ...options,
      selectProfile,
      startProtocol: protocol.start,
      onConfirmed(profile) {
        isConfirmed = true;
        candidateProfiles = [profile];
        candidateIndex = 0;
        options.onConfirmed(profile);
      },
      onFailure: (error) => handleFailure(error, isConfirmed ? 0 : clock.getMonotonicMs() - startMs),
    });
  }

  startAttempt();
  return () => cancelStep();
}
