import type { Unsubscribe } from '../runtime/subscription';
import type { GnssMeasurement } from '../telemetry/sample';

/** A fix as its source delivers it. */
export interface RawFix extends GnssMeasurement {
  /** When the fix was measured, on the source's own UTC clock. */
  epochMs: number;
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
  watchFixes: (listener: (fix: RawFix) => void, onError: (error: unknown) => void) => Unsubscribe;
  /** Keeps `watchFixes` delivering while the app is in the background. Must be called in the foreground. */
  enableBackgroundUpdates: (onError: (error: unknown) => void) => Unsubscribe;
}
