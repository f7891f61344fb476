import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PowerStatus } from '../../src/core/runtime/devicePorts';
import { createEmitter, type Subscribe } from '../../src/core/runtime/subscription';
import type { ScreenRotationDeg } from '../../src/core/telemetry/motion';
import type { BasePorts } from '../../src/services/baseServices';

interface PhoneState {
  screenRotationDeg: ScreenRotationDeg;
  isInSessionMode: boolean;
  isOrientationLocked: boolean;
  /** Null at the rider's own brightness. */
  brightness: number | null;
  hapticCount: number;
}

export type SharedItem = { filePath: string; mimeType: string } | { text: string };

/** The phone's screen, battery, vibration motor, share sheet and app lifecycle. */
export interface FakePhone {
  ports: Pick<BasePorts, 'lifecycle' | 'display' | 'haptics' | 'shareSheet' | 'powerMonitor'>;
  store: StoreApi<PhoneState>;
  lifecycle: StoreApi<{ isForeground: boolean }>;
  power: StoreApi<PowerStatus>;
  onShare: Subscribe<SharedItem>;
}

export function createFakePhone(): FakePhone {
  const store = createStore<PhoneState>(() => ({
    screenRotationDeg: 0,
    isInSessionMode: false,
    isOrientationLocked: false,
    brightness: null,
    hapticCount: 0,
  }));
  const lifecycle = createStore<{ isForeground: boolean }>(() => ({ isForeground: true }));
  const power = createStore<PowerStatus>(() => ({ batteryLevel: 0.9, isCharging: false, thermalState: 'nominal' }));
  const sharedItems = createEmitter<SharedItem>();
  return {
    store,
    lifecycle,
    power,
    onShare: sharedItems.subscribe,
    ports: {
      lifecycle,
      display: {
        enterSessionMode() {
          store.setState({ isInSessionMode: true });
          return () => store.setState({ isInSessionMode: false });
        },
        lockOrientation() {
          store.setState({ isOrientationLocked: true });
          return () => store.setState({ isOrientationLocked: false });
        },
        overrideBrightness(brightness) {
          store.setState({ brightness });
          return () => store.setState({ brightness: null });
        },
      },
      haptics: { playImpact: () => store.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })) },
      shareSheet: {
        shareFile(filePath, mimeType) {
          sharedItems.emit({ filePath, mimeType });
          return Promise.resolve(true);
        },
        shareFiles: (filePaths, mimeType) =>
          Promise.resolve(filePaths.forEach((filePath) => sharedItems.emit({ filePath, mimeType }))),
        shareText: (text) => Promise.resolve(sharedItems.emit({ text })),
      },
      powerMonitor: {
        watchStatus(listener) {
          listener(power.getState());
          return power.subscribe(listener);
        },
      },
    },
  };
}
