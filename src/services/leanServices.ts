import { createLeanMonitor, type LeanMonitor } from '../core/lean/leanMonitor';
import { createMotionFeed } from '../core/lean/motionFeed';
import { createRawLogLibrary, type RawLogLibrary } from '../core/lean/rawLogFiles';
import { rawLogSettingsSchema, startRawLog, type RawLogSettings } from '../core/lean/rawLogRecorder';
import { recordSessionZero } from '../core/lean/sessionZero';
import { createZeroHold, type ZeroHold } from '../core/lean/zeroHold';
import type { SettingsGroup } from '../core/runtime/settings';
import { createTrajectoryMonitor, type TrajectoryMonitor } from '../core/trajectory/trajectoryMonitor';
import type { BasePorts } from './baseServices';
import type { SharedServices } from './recordingServices';

export interface LeanServices {
  leanMonitor: LeanMonitor;
  trajectoryMonitor: TrajectoryMonitor;
  zeroHold: ZeroHold;
  rawLogSettings: SettingsGroup<RawLogSettings>;
  rawLogLibrary: RawLogLibrary;
}

type Dependencies = Pick<
  SharedServices,
  | 'clock'
  | 'logger'
  | 'sampler'
  | 'fixFeed'
  | 'sensorReferences'
  | 'vehicles'
  | 'shareCopy'
  | 'openSettings'
  | 'recorder'
  | 'addDisposers'
>;

export function createLeanServices({ fileStore, motion }: BasePorts, services: Dependencies): LeanServices {
  const { clock, logger, sampler, fixFeed, sensorReferences, vehicles, shareCopy } = services;
  const onMotion = createMotionFeed(motion, logger);
  const leanMonitor = createLeanMonitor({ clock, onMotion, sampler, sensorReferences, vehicles, logger });
  const trajectoryMonitor = createTrajectoryMonitor({
    clock,
    onMotion,
    onFix: fixFeed.onFix,
    sampler,
    sensorReferences,
    vehicles,
    logger,
  });
  const zeroHold = createZeroHold({ clock, motion, onMotion, sampler, setZero: leanMonitor.setZero, logger });
  const rawLogSettings = services.openSettings('rawLog', rawLogSettingsSchema);

  services.recorder.addHook(leanMonitor.resetPeak);
  services.recorder.addHook((recording) => recordSessionZero(vehicles, recording));
  services.recorder.addHook((recording) =>
    rawLogSettings.store.getState().isEnabled
      ? startRawLog({ clock, fileStore, onMotion, fixFeed, sampler, vehicles, logger }, recording)
      : undefined,
  );
  services.addDisposers(leanMonitor.dispose, trajectoryMonitor.dispose, zeroHold.cancelHold);
  return {
    leanMonitor,
    trajectoryMonitor,
    zeroHold,
    rawLogSettings,
    rawLogLibrary: createRawLogLibrary({ clock, fileStore, shareCopy }),
  };
}
