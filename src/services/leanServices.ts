import { createLeanMonitor, type LeanMonitor } from '../core/lean/leanMonitor';
import { createMotionFeed } from '../core/lean/motionFeed';
import { createRawLogLibrary, type RawLogLibrary } from '../core/lean/rawLogFiles';
import { rawLogSettingsSchema, startRawLog, type RawLogSettings } from '../core/lean/rawLogRecorder';
import { recordSessionZero } from '../core/lean/sessionZero';
import { createZeroHold, type ZeroHold } from '../core/lean/zeroHold';
import type { SettingsGroup } from '../core/runtime/settings';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface LeanServices {
  leanMonitor: LeanMonitor;
  zeroHold: ZeroHold;
  rawLogSettings: SettingsGroup<RawLogSettings>;
  rawLogLibrary: RawLogLibrary;
}

export function createLeanServices(ports: BasePorts, services: SharedServices): LeanServices {
  const dependencies = { ...ports, ...services, onMotion: createMotionFeed(ports.motion, services.logger) };
  const leanMonitor = createLeanMonitor(dependencies);
  const zeroHold = createZeroHold({ ...dependencies, setZero: leanMonitor.setZero });
  const rawLogSettings = services.openSettings('rawLog', rawLogSettingsSchema);

  services.recorder.addHook(leanMonitor.resetPeak);
  services.recorder.addHook(({ session }) => recordSessionZero(dependencies, session.id));
  services.recorder.addHook((recording) =>
    rawLogSettings.store.getState().isEnabled ? startRawLog(dependencies, recording) : undefined,
  );
  services.addDisposers(leanMonitor.dispose, zeroHold.cancelHold);
  return { leanMonitor, zeroHold, rawLogSettings, rawLogLibrary: createRawLogLibrary(dependencies) };
}
