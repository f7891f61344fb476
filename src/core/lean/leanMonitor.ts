import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import { runIsolated, type Logger } from '../runtime/logger';
import { subscribeWhile, type ReferenceCounter, type ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { MotionSample, Vector3 } from '../telemetry/motion';
import type { Sample, Sampler } from '../telemetry/sampler';
import {
  selectActiveLeanZero,
  selectActiveVehicle,
  selectHasLean,
  type LeanZero,
  type Vehicles,
  type VehicleSettings,
} from '../vehicles/vehicles';
import { LeanEstimator } from './leanEstimator';
import { isolateListener } from './motionFeed';
import { createPeakTracker, NO_PEAK_LEAN, type PeakLean } from './peakLean';

export interface LeanStatus {
  /** True when the active vehicle is a motorcycle without a zero. */
  isZeroMissing: boolean;
  /** True when lean is clamped, or the phone is not where it was zeroed. */
  isMountSuspect: boolean;
  /** Since the latest REC, zero or change of vehicle. */
  peak: PeakLean;
}

/** Publishes the active motorcycle's lean to the sampler while the sensor reference count is above 0. */
export interface LeanMonitor {
  store: ReadonlyStore<LeanStatus>;
  /** Stores a newly measured zero. Throws, and changes nothing, when it cannot be saved. */
  setZero: (zero: LeanZero) => void;
  resetPeak: () => void;
  dispose: Unsubscribe;
}

interface LeanMonitorDependencies {
  clock: Clock;
  onMotion: Subscribe<MotionSample>;
  sampler: Sampler;
  sensorReferences: ReferenceCounter;
  vehicles: Vehicles;
  logger: Logger;
}

/** Changes when the estimator must start again, which a stored forward axis or a new name does not require. */
function selectCalibrationKey(settings: VehicleSettings): string {
  const { id, kind, leanZero } = selectActiveVehicle(settings);
  return JSON.stringify([id, kind, leanZero?.up]);
}

export function createLeanMonitor(dependencies: LeanMonitorDependencies): LeanMonitor {
  const { clock, onMotion, sampler, sensorReferences, vehicles, logger } = dependencies;
  const store = createStore<LeanStatus>(() => ({ isZeroMissing: false, isMountSuspect: false, peak: NO_PEAK_LEAN }));
  let estimator: LeanEstimator | null = null;
  let pushPeakSample = createPeakTracker();

  function resetPeak(): void {
    pushPeakSample = createPeakTracker();
    store.setState({ peak: NO_PEAK_LEAN });
  }

  function storeForward(zero: LeanZero, forward: Vector3): void {
    const { id } = vehicles.getActiveVehicle();
    runIsolated(logger, `Storing the forward axis of vehicle ${id}`, () =>
      vehicles.updateVehicle(id, { leanZero: { ...zero, forward, isForwardLearned: true } }),
    );
  }

  function createEstimator(isUpright: boolean): LeanEstimator | null {
    const zero = selectActiveLeanZero(vehicles.store.getState());
    if (zero === null) return null;
    const newEstimator = new LeanEstimator(zero, { isUpright, onForwardLearned: (axis) => storeForward(zero, axis) });
    const { fix } = sampler.displayStore.getState().values;
    if (fix !== null) newEstimator.pushFix(fix);
    return newEstimator;
  }

  function applyZero({ isUpright }: { isUpright: boolean }): void {
    estimator = createEstimator(isUpright);
    sampler.setChannel('leanDeg', estimator !== null && isUpright ? 0 : null);
    store.setState({
      isZeroMissing: selectHasLean(vehicles.store.getState()) && estimator === null,
      isMountSuspect: false,
    });
    resetPeak();
  }

  function handleMotion(sample: MotionSample): void {
    if (estimator === null) return;
    const leanDeg = estimator.pushMotion(sample, Math.min(sample.sensorTimeMs, clock.getMonotonicMs()));
    const { isMountSuspect, needsRestart } = estimator;
    if (needsRestart) estimator = createEstimator(false);
    sampler.setChannel('leanDeg', leanDeg);
    if (isMountSuspect !== store.getState().isMountSuspect) store.setState({ isMountSuspect });
  }

  function handleTick({ timeMs, values: { fix, leanDeg, speedKmh, speedObdKmh } }: Sample): void {
    if (estimator === null) return;
    if (fix !== null) estimator.pushFix(fix);
    // The sampler substitutes OBD speed only without GPS, and never a saturated one.
    if (speedKmh !== null && speedKmh === speedObdKmh) estimator.pushObdSpeed(speedKmh, timeMs);
    const peak = pushPeakSample(timeMs, leanDeg ?? NaN, estimator.isRiding ? (speedKmh ?? NaN) : 0);
    if (peak !== store.getState().peak) store.setState({ peak });
  }

  function subscribeToInputs(): Unsubscribe {
    return combineSubscriptions(
      onMotion(isolateListener(logger, 'Estimating lean', handleMotion)),
      sampler.onRawSample(({ values }) => (values.leanFlag = estimator?.leanFlag ?? null)),
      sampler.onSample(isolateListener(logger, 'Applying a tick to lean', handleTick)),
    );
  }

  applyZero({ isUpright: false });
  return {
    store,
    setZero(leanZero) {
      vehicles.updateVehicle(vehicles.getActiveVehicle().id, { leanZero });
      applyZero({ isUpright: true });
    },
    resetPeak,
    dispose: combineSubscriptions(
      vehicles.store.subscribe((settings, previous) => {
        if (selectCalibrationKey(settings) !== selectCalibrationKey(previous)) applyZero({ isUpright: false });
      }),
      subscribeWhile(vehicles.store, selectHasLean, () => sensorReferences.subscribeWhileAcquired(subscribeToInputs)),
    ),
  };
}
