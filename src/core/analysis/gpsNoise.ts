import { sliceLap } from './lapSamples';
import type { LapTrace } from './lapTrace';

/** Each term is its value for a fast receiver, plus what one second between fixes adds. */
const NOISE_TERMS = {
  positionM: [1, 1.5],
  speedKmh: [1.5, 1.5],
  onsetS: [0.1, 0.15],
} as const;
/** A receiver reports the radius of 68 % of its errors, which is 1.5 standard deviations along one axis. */
const ACCURACY_PER_DEVIATION = 1.5;

/** The differences that the GPS alone can cause. `onsetS` is that of the moment at which braking starts. */
export type GpsNoise = Record<keyof typeof NOISE_TERMS, number>;

function measureFixQuality({ log: { fixes }, lap }: LapTrace): { intervalS: number; accuracyM: number } {
  const allAccuraciesM = sliceLap(fixes.timeMs, fixes.accuracyM, lap);
  const knownAccuraciesM = allAccuraciesM.filter((accuracyM) => accuracyM > 0).sort();
  return {
    intervalS: lap.durationMs / 1000 / allAccuraciesM.length,
    accuracyM: knownAccuraciesM[knownAccuraciesM.length >> 1] ?? 0,
  };
}

/** That of the worst of `traces`. */
export function estimateGpsNoise(traces: readonly LapTrace[]): GpsNoise {
  const qualities = traces.map(measureFixQuality);
  const intervalS = Math.max(...qualities.map((quality) => quality.intervalS));
  const accuracyM = Math.max(...qualities.map((quality) => quality.accuracyM));
  const computeTerm = (name: keyof GpsNoise): number => NOISE_TERMS[name][0] + NOISE_TERMS[name][1] * intervalS;
  return {
    positionM: Math.max(computeTerm('positionM'), accuracyM / ACCURACY_PER_DEVIATION),
    speedKmh: computeTerm('speedKmh'),
    onsetS: computeTerm('onsetS'),
  };
}
