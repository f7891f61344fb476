import { clampValue } from '../runtime/clampValue';
import { KMH_PER_MPS } from '../telemetry/units';
import type { PassMeasures } from './cornerPasses';
import type { Corner } from './corners';
import { estimateGpsNoise, type GpsNoise } from './gpsNoise';
import type { AnalyzedLap, SessionAnalysis } from './sessionAnalysis';

const MAX_FINDING_COUNT = 3;
const MAX_DIFFERENCE_COUNT = 3;
/** A smaller loss would be shown as 0.0 s. */
const MIN_LOSS_MS = 50;
/** The interval between two throttle readings on a slow OBD adapter. */
const THROTTLE_NOISE_S = 0.4;
/** Two standard deviations of the sum of four position errors: one at each end of a segment, on each of two laps. */
const MAX_DRIFT_FACTOR = 4;
/** Where speed changes, a position error is also a speed error. */
const SPEED_GRADIENT_KMH_PER_M = { accelerating: 0.5, braking: 1.2 } as const;

interface Difference {
  measure: keyof PassMeasures;
  /** The lap's value minus the best pass's, in the measure's unit. */
  amount: number;
}

export interface Finding {
  corner: Corner;
  lossMs: number;
  /** The lap with the rider's best pass through the corner. */
  bestLap: AnalyzedLap;
  /** The most significant first. */
  differences: Difference[];
}

export interface Debrief {
  /** The largest loss first. */
  findings: Finding[];
  /** False when the session has no other lap that counts. */
  hasOtherLaps: boolean;
  /** The corners in which the lap has a GPS gap or leaves the course. */
  unmeasuredCorners: Corner[];
}

/** False for a bend that is ridden accelerating or braking throughout, whose minimum speed is at one of its ends. */
function hasSlowestPoint({ entrySpeedKmh, minSpeedKmh, exitSpeedKmh }: PassMeasures): boolean {
  return minSpeedKmh < Math.min(entrySpeedKmh, exitSpeedKmh);
}

/** The differences that exceed the noise. Those that can only gain time are left out, because they explain no loss. */
function listDifferences(pass: PassMeasures, bestPass: PassMeasures, noise: GpsNoise): Difference[] {
  const computeNoiseM = (speedKmh: number, noiseS: number): number =>
    noise.positionM + (speedKmh / KMH_PER_MPS) * noiseS;
  const brakingNoiseM = computeNoiseM(pass.approachSpeedKmh, noise.onsetS);
  const acceleratingNoiseKmh = noise.speedKmh + SPEED_GRADIENT_KMH_PER_M.accelerating * noise.positionM;
  const brakingNoiseKmh = noise.speedKmh + SPEED_GRADIENT_KMH_PER_M.braking * noise.positionM;
  const omittedRanges: [measure: keyof PassMeasures, minAmount: number, maxAmount: number][] = [
    ['brakingPointM', -brakingNoiseM, brakingNoiseM],
    [pass, bestPass].every(hasSlowestPoint)
      ? ['minSpeedKmh', -noise.speedKmh, noise.speedKmh]
      : ['apexSpeedKmh', -acceleratingNoiseKmh, acceleratingNoiseKmh],
    ['throttlePickupM', -Infinity, computeNoiseM(pass.minSpeedKmh, THROTTLE_NOISE_S)],
    ['exitSpeedKmh', -acceleratingNoiseKmh, Infinity],
    ['straightSpeedKmh', -brakingNoiseKmh, Infinity],
    ['approachSpeedKmh', -brakingNoiseKmh, Infinity],
    ['entrySpeedKmh', -brakingNoiseKmh, Infinity],
    ['lineLengthM', -Infinity, MAX_DRIFT_FACTOR * noise.positionM],
  ];
  return omittedRanges.flatMap(([measure, minAmount, maxAmount]) => {
    const amount = (pass[measure] ?? NaN) - (bestPass[measure] ?? NaN);
    return amount < minAmount || amount > maxAmount ? [{ measure, amount }] : [];
  });
}

/**
 * Position drift moves a segment's ends. That looks like a longer line, because a line's length comes from the speed,
 * which does not drift. The time of as much `extraLengthM` as drift can explain is therefore noise too.
 */
function computeLossNoiseMs(
  meanSpeedKmh: Float64Array,
  { segment }: Corner,
  extraLengthM: number,
  { positionM }: GpsNoise,
): number {
  const [startMsPerM, endMsPerM] = [segment.startIndex, segment.endIndex].map(
    (index) => (1000 * KMH_PER_MPS) / meanSpeedKmh[index],
  );
  const driftM = clampValue(extraLengthM, 0, MAX_DRIFT_FACTOR * positionM);
  return positionM * Math.hypot(startMsPerM, endMsPerM) + (driftM * (startMsPerM + endMsPerM)) / 2;
}

function findLoss({ layout, laps }: SessionAnalysis, analyzedLap: AnalyzedLap, cornerIndex: number): Finding | null {
  const pass = analyzedLap.passes[cornerIndex];
  let [bestLap, bestPass] = [analyzedLap, pass];
  for (const candidate of laps) {
    const candidatePass = candidate.passes[cornerIndex];
    if (
      candidate.lap.kind === 'timed' &&
      candidatePass.measures !== null &&
      candidatePass.durationMs < bestPass.durationMs
    )
      [bestLap, bestPass] = [candidate, candidatePass];
  }
  if (pass.measures === null || bestPass.measures === null) return null;
  const lossMs = pass.durationMs - bestPass.durationMs;

  const corner = layout.corners[cornerIndex];
  const noise = estimateGpsNoise([analyzedLap, bestLap]);
  const extraLengthM = pass.measures.lineLengthM - bestPass.measures.lineLengthM;
  const noiseMs = computeLossNoiseMs(layout.meanSpeedKmh, corner, extraLengthM, noise);
  if (!(lossMs >= Math.max(MIN_LOSS_MS, noiseMs))) return null;
  const differences = listDifferences(pass.measures, bestPass.measures, noise).slice(0, MAX_DIFFERENCE_COUNT);
  return { corner, lossMs, bestLap, differences };
}

/** The lap's largest losses against the session's best pass through each corner. */
export function buildDebrief(analysis: SessionAnalysis, analyzedLap: AnalyzedLap): Debrief {
  const { corners } = analysis.layout;
  return {
    findings: corners
      .flatMap((_, cornerIndex) => findLoss(analysis, analyzedLap, cornerIndex) ?? [])
      .sort((first, second) => second.lossMs - first.lossMs)
      .slice(0, MAX_FINDING_COUNT),
    hasOtherLaps: analysis.laps.some((other) => other !== analyzedLap && other.lap.kind === 'timed'),
    unmeasuredCorners: corners.filter((_, cornerIndex) => analyzedLap.passes[cornerIndex].measures === null),
  };
}
