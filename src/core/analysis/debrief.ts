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
const LINE_LENGTH_NOISE_FRACTION = 0.01;
/** Where speed changes, a position error is also a speed error. */
const SPEED_GRADIENT_KMH_PER_M = { accelerating: 0.5, braking: 1.2 } as const;

/** Lean is absent on purpose: a debrief must never suggest more of it. */
export type DebriefMeasure = Exclude<keyof PassMeasures, 'peakLeanDeg'>;

export interface Difference {
  measure: DebriefMeasure;
  /** The lap's value minus the best pass's, in the measure's unit. */
  amount: number;
}

export interface Finding {
  corner: Corner;
  lossMs: number;
  /** The lap with the rider's best pass through the corner. */
  bestLap: AnalyzedLap;
  /** The most telling first. */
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

/** The differences that exceed the noise. Those that can only gain time are left out, because they explain no loss. */
export function listDifferences(pass: PassMeasures, bestPass: PassMeasures, noise: GpsNoise): Difference[] {
  const computeNoiseM = (speedKmh: number, noiseS: number): number =>
    noise.positionM + (speedKmh / KMH_PER_MPS) * noiseS;
  const brakingNoiseM = computeNoiseM(pass.approachSpeedKmh, noise.onsetS);
  const acceleratingNoiseKmh = noise.speedKmh + SPEED_GRADIENT_KMH_PER_M.accelerating * noise.positionM;
  const brakingNoiseKmh = noise.speedKmh + SPEED_GRADIENT_KMH_PER_M.braking * noise.positionM;
  const omittedRanges: [DebriefMeasure, minAmount: number, maxAmount: number][] = [
    ['brakingPointM', -brakingNoiseM, brakingNoiseM],
    ['minSpeedKmh', -noise.speedKmh, noise.speedKmh],
    ['throttlePickupM', -Infinity, computeNoiseM(pass.minSpeedKmh, THROTTLE_NOISE_S)],
    ['exitSpeedKmh', -acceleratingNoiseKmh, Infinity],
    ['straightSpeedKmh', -acceleratingNoiseKmh, Infinity],
    ['approachSpeedKmh', -acceleratingNoiseKmh, Infinity],
    ['entrySpeedKmh', -brakingNoiseKmh, Infinity],
    ['lineLengthM', -Infinity, noise.positionM + LINE_LENGTH_NOISE_FRACTION * pass.lineLengthM],
  ];
  return omittedRanges.flatMap(([measure, minAmount, maxAmount]) => {
    const amount = (pass[measure] ?? NaN) - (bestPass[measure] ?? NaN);
    return amount < minAmount || amount > maxAmount ? [{ measure, amount }] : [];
  });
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
  const getPaceMsPerM = (pointIndex: number): number => (1000 * KMH_PER_MPS) / layout.meanSpeedKmh[pointIndex];
  const { startIndex, endIndex } = corner.segment;
  const noiseMs = noise.positionM * Math.hypot(getPaceMsPerM(startIndex), getPaceMsPerM(endIndex));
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
