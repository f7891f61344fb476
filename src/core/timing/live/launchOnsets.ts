import { SAMPLE_INTERVAL_MS } from '../../telemetry/sample';
import type { Sample } from '../../telemetry/sampler';
import { KMH_PER_MPS } from '../../telemetry/units';
import { MIN_MOVING_SPEED_MPS } from '../gates/timingPoint';

const ACCEL_CHANNELS = ['accelXMps2', 'accelYMps2', 'accelZMps2'] as const;
/** One second on each side of an onset. */
const WINDOW_SAMPLE_COUNT = 10;
const MIN_STEP_MPS2 = 2;
const MAX_ONSET_COUNT = 100;

/** Finds launches with the accelerometer, because a phone's live positions give them only to within seconds. */
export interface LaunchOnsets {
  pushSample: (sample: Sample) => void;
  /** The first onset within `toleranceMs` of `timeMs`. */
  findOnsetMs: (timeMs: number, toleranceMs: number) => number | undefined;
}

/** An onset is where the mean acceleration of the next second differs most from that of a second at rest. */
export function createLaunchOnsets(): LaunchOnsets {
  const samples: Sample[] = [];
  const onsets: { timeMs: number; stepMps2: number }[] = [];

  const measureStepMps2 = (channel: (typeof ACCEL_CHANNELS)[number]): number =>
    samples.reduce(
      (sum, { values }, index) => sum + (index < WINDOW_SAMPLE_COUNT ? -1 : 1) * (values[channel] ?? NaN),
      0,
    ) / WINDOW_SAMPLE_COUNT;

  return {
    pushSample(sample) {
      if (samples.push(sample) <= 2 * WINDOW_SAMPLE_COUNT) return;
      samples.shift();
      if (!((samples[0].values.speedKmh ?? 0) / KMH_PER_MPS < MIN_MOVING_SPEED_MPS)) return;
      const stepMps2 = Math.hypot(...ACCEL_CHANNELS.map(measureStepMps2));
      if (!(stepMps2 >= MIN_STEP_MPS2)) return;
      // A sample holds the mean of the interval that ends at it.
      const onset = { timeMs: samples[WINDOW_SAMPLE_COUNT - 1].timeMs, stepMps2 };
      const latest = onsets.at(-1);
      if (latest === undefined || onset.timeMs - latest.timeMs > WINDOW_SAMPLE_COUNT * SAMPLE_INTERVAL_MS) {
        if (onsets.push(onset) > MAX_ONSET_COUNT) onsets.shift();
      } else if (stepMps2 > latest.stepMps2) Object.assign(latest, onset);
    },
    findOnsetMs: (timeMs, toleranceMs) =>
      onsets.find((onset) => Math.abs(onset.timeMs - timeMs) <= toleranceMs)?.timeMs,
  };
}
