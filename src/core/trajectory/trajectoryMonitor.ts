import { isolateListener } from '../lean/motionFeed';
import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { ReferenceCounter } from '../runtime/store';
import { combineSubscriptions, createEmitter, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { MotionSample } from '../telemetry/motion';
import type { GnssFix } from '../telemetry/sample';
import type { Sampler } from '../telemetry/sampler';
import type { Vehicles } from '../vehicles/vehicles';
import { findGear } from './gears';
import { LiveEstimator } from './liveEstimator';

/** Makes the sampler's position and speed the estimates for each tick's own time, while the sensors run. */
export interface TrajectoryMonitor {
  /** Every fix, at its own time, with the position and velocity that the filter has for that time. A short dropout is bridged. */
  onFilteredFix: Subscribe<GnssFix>;
  dispose: Unsubscribe;
}

interface TrajectoryMonitorDependencies {
  clock: Clock;
  onMotion: Subscribe<MotionSample>;
  onFix: Subscribe<GnssFix>;
  sampler: Sampler;
  sensorReferences: ReferenceCounter;
  vehicles: Pick<Vehicles, 'getActiveVehicle'>;
  logger: Logger;
}

export function createTrajectoryMonitor(dependencies: TrajectoryMonitorDependencies): TrajectoryMonitor {
  const { clock, onMotion, onFix, sampler, sensorReferences, vehicles, logger } = dependencies;
  const filteredFixes = createEmitter<GnssFix>();
  const dispose = sensorReferences.subscribeWhileAcquired(() => {
    const estimator = new LiveEstimator(Math.floor(clock.getMonotonicMs()), filteredFixes.emit);
    return combineSubscriptions(
      onMotion((sample) => estimator.pushMotion(sample)),
      onFix((fix) => estimator.pushFix(fix)),
      sampler.onRawSample(
        isolateListener(logger, 'Estimating the trajectory', (sample) => {
          estimator.refineSample(sample);
          const { rpm, speedKmh, lateralG } = sample.values;
          if (rpm !== null && speedKmh !== null)
            sample.values.gear = findGear(vehicles.getActiveVehicle().gearRatios, rpm, speedKmh, lateralG ?? 0);
        }),
      ),
    );
  });
  return { onFilteredFix: filteredFixes.subscribe, dispose };
}
