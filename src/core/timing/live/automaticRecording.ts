import type { StoreApi } from 'zustand/vanilla';

import type { Recorder } from '../../recording/recorder';
import { runIsolated, type Logger } from '../../runtime/logger';
import { combineSubscriptions, type Unsubscribe } from '../../runtime/subscription';
import { MAX_RESTING_SPEED_KMH, MIN_RIDING_SPEED_KMH, REST_TIMEOUT_MS } from '../../telemetry/ridingSpeed';
import type { Sample, Sampler } from '../../telemetry/sampler';

const RIDING_DURATION_MS = 3000;
/** After the speed was lost while riding, the ride ends when neither lean nor rpm has changed for this long. */
export const LOST_SPEED_TIMEOUT_MS = 5 * 60_000;
const MIN_RIDING_CHANGES = [
  ['leanDeg', 15],
  ['rpm', 1500],
] as const;

interface AutomaticRecordingDependencies {
  sampler: Sampler;
  recorder: Recorder;
  /**
   * Set to whether reaching riding speed would start a recording. After STOP or a refused start, that needs a rest
   * first.
   */
  isArmedStore: StoreApi<boolean>;
  logger: Logger;
}

/** Starts a recording at riding speed. Stops one, however it was started, after riding and then a long rest. */
export function recordAutomatically(dependencies: AutomaticRecordingDependencies): Unsubscribe {
  const { sampler, recorder, isArmedStore, logger } = dependencies;
  let motion: 'riding' | 'rolling' | 'resting' | 'lost' = 'resting';
  let motionStartMs = 0;
  let hasRidden = false;
  const valuesAtLastChange = { leanDeg: 0, rpm: 0 };

  function classifySpeed(speedKmh: number | null): typeof motion {
    // GPS ends at a low speed in a garage, but lean and OBD are still worth recording when it ends while riding.
    if (speedKmh === null) return motion === 'riding' || motion === 'lost' ? 'lost' : 'resting';
    if (speedKmh < MAX_RESTING_SPEED_KMH) return 'resting';
    return speedKmh < MIN_RIDING_SPEED_KMH ? 'rolling' : 'riding';
  }

  function detectRidingWithoutSpeed({ timeMs, values }: Sample): void {
    for (const [channel, minChange] of MIN_RIDING_CHANGES) {
      const value = values[channel];
      if (value !== null && Math.abs(value - valuesAtLastChange[channel]) >= minChange)
        [valuesAtLastChange[channel], motionStartMs] = [value, timeMs];
    }
  }

  function handleSample(sample: Sample): void {
    const currentMotion = classifySpeed(sample.values.speedKmh);
    if (currentMotion !== motion) [motion, motionStartMs] = [currentMotion, sample.timeMs];
    if (motion === 'lost') detectRidingWithoutSpeed(sample);
    const durationMs = sample.timeMs - motionStartMs;
    const isRiding = motion === 'riding' && durationMs >= RIDING_DURATION_MS;
    const hasRideEnded =
      (motion === 'resting' && durationMs >= REST_TIMEOUT_MS) ||
      (motion === 'lost' && durationMs >= LOST_SPEED_TIMEOUT_MS);
    if (recorder.store.getState().recording !== null) {
      hasRidden ||= isRiding;
      if (hasRidden && hasRideEnded) void recorder.stopRecording();
    } else if (motion === 'resting' || hasRideEnded) {
      isArmedStore.setState(true);
    } else if (isRiding && isArmedStore.getState()) {
      isArmedStore.setState(false);
      runIsolated(logger, 'Starting a recording automatically', recorder.startRecording);
    }
  }

  isArmedStore.setState(true);
  return combineSubscriptions(
    sampler.displayStore.subscribe(handleSample),
    recorder.store.subscribe(({ recording }, previous) => {
      if (recording === previous.recording) return;
      hasRidden = false;
      isArmedStore.setState(false);
    }),
    () => isArmedStore.setState(false),
  );
}
