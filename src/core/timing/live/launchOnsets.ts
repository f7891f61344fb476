import { computeMean } from '../../runtime/statistics';
import { SAMPLE_INTERVAL_MS } from '../../telemetry/sample';
import type { Sample } from '../../telemetry/sampler';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../telemetry/units';
import { MIN_MOVING_SPEED_MPS } from '../gates/timingPoint';

const ACCEL_CHANNELS = ['accelXMps2', 'accelYMps2', 'accelZMps2'] as const;
/** One second on each side of an onset. */
const WINDOW_SAMPLE_COUNT = 10;
const MIN_STEP_MPS2 = 2;
const MAX_GRAVITY_ERROR_G = 0.05;
const MAX_ONSET_COUNT = 100;

/** Finds launches with the accelerometer, because a phone's live positions give them only to within seconds. */
export interface LaunchOnsets {
  pushSample: (sample: Sample) => void;
  /** The first onset within `toleranceMs` of `timeMs`. */
  findOnsetMs: (timeMs: number, toleranceMs: number) => number | undefined;
}

function computeMeanAccelMps2(samples: readonly Sample[]): number[] {
  return ACCEL_CHANNELS.map((channel) => computeMean(samples.map(({ values }) => values[channel] ?? NaN)));
}

/** An onset is where the mean acceleration of the next second differs most from that of a second at rest. */
export function createLaunchOnsets(): LaunchOnsets {
  const samples: Sample[] = [];
  const onsets: { timeMs: number; stepMps2: number }[] = [];

  return {
    pushSample(sample) {
      if (samples.push(sample) <= 2 * WINDOW_SAMPLE_COUNT) return;
      samples.shift();
      if (!((samples[0].values.speedKmh ?? 0) / KMH_PER_MPS < MIN_MOVING_SPEED_MPS)) return;
      const [before, after] = [0, WINDOW_SAMPLE_COUNT].map((index) =>
        computeMeanAccelMps2(samples.slice(index, index + WINDOW_SAMPLE_COUNT)),
      );
      const stepMps2 = Math.hypot(...after.map((value, axis) => value - before[axis]));
      const isGravity = Math.abs(Math.hypot(...before) / GRAVITY_MPS2 - 1) < MAX_GRAVITY_ERROR_G;
      if (!(isGravity && stepMps2 >= MIN_STEP_MPS2)) return;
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
