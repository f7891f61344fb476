import type { Recorder } from '../../recording/recorder';
import { runIsolated, type Logger } from '../../runtime/logger';
import { combineSubscriptions, type Unsubscribe } from '../../runtime/subscription';
import { MIN_RIDING_SPEED_KMH } from '../../telemetry/ridingSpeed';
import type { Sample, Sampler } from '../../telemetry/sampler';

const RIDING_DURATION_MS = 3000;
/** Walking pace counts as rest. */
const RESTING_SPEED_KMH = 8;
export const AUTOMATIC_STOP_DELAY_MS = 3 * 60_000;

interface AutomaticRecordingDependencies {
  sampler: Sampler;
  recorder: Recorder;
  logger: Logger;
}

/** Starts a recording on riding off. Stops one, however it was started, after riding and then a long rest. */
export function recordAutomatically({ sampler, recorder, logger }: AutomaticRecordingDependencies): Unsubscribe {
  let motion: 'riding' | 'rolling' | 'resting' = 'resting';
  let motionStartMs = 0;
  /** After STOP or a refused start, the bike must come to rest before another start. */
  let canStart = true;
  let hasRidden = false;

  function handleSample({ timeMs, values: { speedKmh } }: Sample): void {
    // GPS ends slowly in a garage, but lean and OBD are still worth recording when it ends at speed.
    if (speedKmh === null && motion === 'riding') return;
    const isResting = (speedKmh ?? 0) < RESTING_SPEED_KMH;
    const currentMotion = isResting ? 'resting' : (speedKmh ?? 0) < MIN_RIDING_SPEED_KMH ? 'rolling' : 'riding';
    if (currentMotion !== motion) [motion, motionStartMs] = [currentMotion, timeMs];
    const isRiding = motion === 'riding' && timeMs - motionStartMs >= RIDING_DURATION_MS;
    if (recorder.store.getState().recording !== null) {
      hasRidden ||= isRiding;
      if (hasRidden && isResting && timeMs - motionStartMs >= AUTOMATIC_STOP_DELAY_MS) void recorder.stopRecording();
    } else if (isResting) {
      canStart = true;
    } else if (isRiding && canStart) {
      canStart = false;
      runIsolated(logger, 'Starting a recording automatically', recorder.startRecording);
    }
  }

  return combineSubscriptions(
    sampler.displayStore.subscribe(handleSample),
    recorder.store.subscribe(({ recording }, previous) => {
      if (recording !== previous.recording) canStart = hasRidden = false;
    }),
  );
}
