import type { Unsubscribe } from '../runtime/subscription';
import type { GnssMeasurement } from '../telemetry/sample';

/** A fix as its source delivers it. */
export interface RawFix extends GnssMeasurement {
  /** When the fix was measured, on the source's own UTC clock. */
  epochMs: number;
}

/** Only Android reports the optional values. */
export interface PhoneFix extends RawFix {
  /** The same instant on the monotonic clock. */
  monotonicMs?: number;
  /** The receiver's own 68 % bound. */
  speedAccuracyMps?: number;
}

/** `approximate`: granted without precise location. `servicesOff`: granted, but location is off device-wide. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff';

/** The phone's own GPS receiver. */
export interface LocationSource {
  /** Never prompts. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Opens the OS settings page where the rider can change the permission. */
  openSystemSettings: () => void;
  /** May deliver a fix twice. */
  watchFixes: (listener: (fix: PhoneFix) => void, onError: (error: unknown) => void) => Unsubscribe;
  /**
   * Keeps the process running in the background, with its timers, fixes, motion samples and Bluetooth data. Android
   * needs no location permission for it. Called in the background, it takes effect on resume.
   */
  enableBackgroundUpdates: (onError: (error: unknown) => void) => Unsubscribe;
}
