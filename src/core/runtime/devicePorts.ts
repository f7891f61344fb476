import type { ReadonlyStore } from './store';
import type { Unsubscribe } from './subscription';

export type AppLifecycle = ReadonlyStore<{ isForeground: boolean }>;

export interface Display {
  /** Keeps the screen awake and hides the system bars. The services hold at most one at a time. */
  enterSessionMode: () => Unsubscribe;
  /** `level` is 0 to 1. The returned function restores the rider's own brightness. */
  overrideBrightness: (level: number) => Unsubscribe;
  /** Keeps the current orientation, which braking or cornering could otherwise change. At most one at a time. */
  lockOrientation: () => Unsubscribe;
}

export interface Haptics {
  /** One pulse, strong enough to feel through a glove. */
  playImpact: () => void;
}

export interface ShareSheet {
  /** `filePath` is under CACHE_DIRECTORY and has the shared file's name. False when the rider cancels. */
  shareFile: (filePath: string, mimeType: string) => Promise<boolean>;
  /** Like `shareFile`, for several files of one type. */
  shareFiles: (filePaths: readonly string[], mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface PowerStatus {
  /** 0 to 1, or null when the OS does not report it. */
  batteryLevel: number | null;
  isCharging: boolean;
  /** `serious`: the OS is throttling. `critical`: it is about to stop the camera or shut down. */
  thermalState: 'nominal' | 'serious' | 'critical';
}

export interface PowerMonitor {
  /** Reports the current status, possibly asynchronously, and then each change. */
  watchStatus: (listener: (status: PowerStatus) => void) => Unsubscribe;
}
