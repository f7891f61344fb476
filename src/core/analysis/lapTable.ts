import { findExtent, interpolateAtIndex } from '../graphics/pointRange';
import { findPeakLean } from '../lean/peakLean';
import { computeMean } from '../runtime/statistics';
import { findBestLap, getLapEndMs, type Lap, type LapInterval } from '../telemetry/lap';
import { findMaxValue } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import { sliceLap } from './lapSamples';
import type { LapTrace } from './lapTrace';
import type { TrackGrid } from './trackGrid';
import { estimateSigmas } from './turnPasses';

/** A lap slower than this multiple of the best is a warm-up, a cool-down or traffic. */
const MAX_PACE_LAP_FACTOR = 1.07;
export const MIN_SPREAD_LAP_COUNT = 3;

export interface Peaks {
  topSpeedKmh: number | null;
  peakLeanDeg: number | null;
}

export interface LapRow extends Peaks {
  lap: Lap;
  /** Null for a lap that does not cover the track. A sector with an end in a GPS gap is NaN. */
  sectorTimesMs: number[] | null;
  /** A 95 % bound on the error of each of them. */
  sectorUncertaintyMs: number | null;
}

/** The `timed` laps within 107 % of the best. */
export function listPaceLaps<Trace extends LapTrace>(traces: readonly Trace[]): Trace[] {
  const maxDurationMs = MAX_PACE_LAP_FACTOR * (findBestLap(traces.map(({ lap }) => lap))?.durationMs ?? 0);
  return traces.filter(({ lap }) => lap.kind === 'timed' && lap.durationMs <= maxDurationMs);
}

/** The sample standard deviation. Null for too few durations. */
export function computeSpreadMs(durationsMs: readonly number[]): number | null {
  if (durationsMs.length < MIN_SPREAD_LAP_COUNT) return null;
  const meanMs = computeMean(durationsMs);
  return Math.hypot(...durationsMs.map((durationMs) => durationMs - meanMs)) / Math.sqrt(durationsMs.length - 1);
}

export function measurePeaks(log: EstimatedLog, lap: LapInterval): Peaks {
  const { leftDeg, rightDeg } = findPeakLean(log, lap.startMs, getLapEndMs(lap));
  return {
    topSpeedKmh: findMaxValue(sliceLap(log.trajectory.timeMs, log.trajectory.speedKmh, lap)),
    peakLeanDeg: leftDeg === null ? rightDeg : Math.max(leftDeg, rightDeg ?? 0),
  };
}

export function measureSectorTimes(
  { sectorEndIndexes }: TrackGrid,
  { samples, sampleIndexes, elapsedMs }: LapTrace,
): number[] {
  const splitsMs = sectorEndIndexes.map((pointIndex, sectorIndex) => {
    const isInGap = Number.isNaN(interpolateAtIndex(samples.speedKmh, sampleIndexes[Math.round(pointIndex)]));
    return isInGap && sectorIndex < sectorEndIndexes.length - 1
      ? NaN
      : Math.round(interpolateAtIndex(elapsedMs, pointIndex));
  });
  return splitsMs.map((splitMs, sectorIndex) => splitMs - (splitsMs[sectorIndex - 1] ?? 0));
}

export function estimateSectorUncertaintyMs(
  { sectorEndIndexes }: TrackGrid,
  { samples, sampleIndexes }: LapTrace,
): number {
  const boundaries = [0, ...sectorEndIndexes].map((pointIndex) => sampleIndexes[Math.round(pointIndex)]);
  const sigmasMs = sectorEndIndexes.map(
    (_, index) =>
      estimateSigmas(samples, { startIndex: boundaries[index], endIndex: boundaries[index + 1] }).durationMs,
  );
  return 2 * findExtent([sigmasMs]).maxValue;
}

/** Among the `timed` laps. Infinity for a sector that none has. */
export function findBestSectorTimes({ sectorEndIndexes }: TrackGrid, rows: readonly LapRow[]): number[] {
  const timedRows = rows.filter(({ lap }) => lap.kind === 'timed');
  return sectorEndIndexes.map(
    (_, index) => findExtent([timedRows.map(({ sectorTimesMs }) => sectorTimesMs?.[index] ?? NaN)]).minValue,
  );
}
