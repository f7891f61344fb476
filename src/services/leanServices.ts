import { createLeanMonitor, type LeanMonitor } from '../core/lean/leanMonitor';
import { createMotionFeed } from '../core/lean/motionFeed';
import { createRawLogLibrary, type RawLogLibrary } from '../core/lean/rawLogFiles';
import { rawLogSettingsSchema, startRawLog, type RawLogSettings } from '../core/lean/rawLogRecorder';
import { createZeroHold, type ZeroHold } from '../core/lean/zeroHold';
import type { ActiveRecording } from '../core/recording/recorder';
import type { SettingsGroup } from '../core/runtime/settings';
import type { Unsubscribe } from '../core/runtime/subscription';
import { createTrajectoryMonitor, type TrajectoryMonitor } from '../core/trajectory/trajectoryMonitor';
import { selectActiveLeanZero, type Vehicles } from '../core/vehicles/vehicles';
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

/** Keeps a session's `leanZeroOffsetDeg` equal to that of the latest zero that it was recorded with. */
function recordSessionZero(vehicles: Vehicles, { updateDocument }: ActiveRecording): Unsubscribe {
  function storeOffset(): void {
    const zero = selectActiveLeanZero(vehicles.store.getState());
    if (zero !== null) updateDocument({ leanZeroOffsetDeg: zero.leanZeroOffsetDeg });
  }
  storeOffset();
  return vehicles.store.subscribe(storeOffset);
}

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
