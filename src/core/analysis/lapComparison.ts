import { findFractionalIndex, interpolateAtIndex, sliceRange, type PointRange } from '../graphics/pointRange';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { hasAnyValue } from '../telemetry/telemetryLog';
import type { AnalyzedLap } from './findings';
import { getSampleTimeMs, interpolateAtIndexes } from './lapSamples';
import { isLeanComparable, measureLean, type LeanMeasures } from './leanMeasures';
import type { SegmentedGrid, Turn } from './trackGrid';

const SENSOR_SERIES = ['longitudinalG', 'leanDeg', 'throttlePct', 'rpm'] as const;
/** A turn is shown from this many grid points before its segment, so that an early braking point is in view. */
const APPROACH_POINT_COUNT = 15;
const MIN_SEPARATION_Z_SCORE = 2;
/** About the width of a bike and its rider. */
const MIN_SEPARATION_M = 1;

export type SeriesName = 'speedKmh' | (typeof SENSOR_SERIES)[number];

export interface ComparedLap extends AnalyzedLap {
  /** By grid point, with NaN for an absent value. A series without any value is omitted. */
  series: { speedKmh: Float64Array } & Partial<Record<SeriesName, Float64Array>>;
  /** The ridden line, by grid point. */
  eastM: Float64Array;
  northM: Float64Array;
}

export interface LapComparison {
  grid: SegmentedGrid;
  selected: ComparedLap;
  reference: ComparedLap | null;
  /** True when both laps have a lean, but not the same quantity. The reference's is then omitted. */
  isReferenceLeanOmitted: boolean;
  /** Null for the whole lap. */
  turn: Turn | null;
  /** The part of the track that is shown. */
  range: PointRange;
  /** The point at which the delta is 0: the line, or the start of the shown turn's segment. */
  originIndex: number;
  /** At each grid point, the time that `selected` has lost since the origin. Null without a reference. */
  deltaMs: Float64Array | null;
}

function buildComparedLap(analyzedLap: AnalyzedLap): ComparedLap {
  const { log, samples, sampleIndexes } = analyzedLap;
  const [speedKmh, eastM, northM] = [samples.speedKmh, samples.eastM, samples.northM].map((column) =>
    interpolateAtIndexes(column, sampleIndexes),
  );
  const series: ComparedLap['series'] = { speedKmh };
  for (const name of SENSOR_SERIES) {
    const getValue = createChannelInterpolator(log, name);
    const values = sampleIndexes.map((sampleIndex) => getValue(getSampleTimeMs(samples, sampleIndex)) ?? NaN);
    if (hasAnyValue(values)) series[name] = values;
  }
  return { ...analyzedLap, series, eastM, northM };
}

/** Compares the whole laps, or their passes through `turn`. */
export function compareLaps(
  grid: SegmentedGrid,
  selectedLap: AnalyzedLap,
  referenceLap: AnalyzedLap | null,
  turn: Turn | null = null,
): LapComparison {
  const { startIndex: originIndex, endIndex } = turn?.segment ?? { startIndex: 0, endIndex: grid.stepCount };
  const getSinceOriginMs = ({ elapsedMs }: AnalyzedLap, index: number): number =>
    elapsedMs[index] - elapsedMs[originIndex];
  const [selected, reference] = [buildComparedLap(selectedLap), referenceLap && buildComparedLap(referenceLap)];
  const isReferenceLeanOmitted =
    selected.series.leanDeg !== undefined &&
    reference?.series.leanDeg !== undefined &&
    !isLeanComparable(selected, reference);
  if (isReferenceLeanOmitted) delete reference.series.leanDeg;
  return {
    grid,
    selected,
    reference,
    isReferenceLeanOmitted,
    turn,
    range: { startIndex: Math.max(0, originIndex - APPROACH_POINT_COUNT), endIndex },
    originIndex,
    deltaMs:
      reference &&
      selected.elapsedMs.map((_, index) => getSinceOriginMs(selected, index) - getSinceOriginMs(reference, index)),
  };
}

/** Where the reference lap is, as a fractional grid point, at the moment when the selected lap is at `index`. */
export function findReferenceIndex({ selected, reference, originIndex }: LapComparison, index: number): number | null {
  if (reference === null) return null;
  const sinceOriginMs = interpolateAtIndex(selected.elapsedMs, index) - selected.elapsedMs[originIndex];
  return findFractionalIndex(reference.elapsedMs, reference.elapsedMs[originIndex] + sinceOriginMs);
}

/** True when, at any point in the shown turn, the two lines are further apart than their positions are uncertain. */
export function areLinesDistinct({ selected, reference, turn }: LapComparison): boolean {
  if (reference === null || turn === null) return false;
  const getSigmaM = ({ samples, sampleIndexes }: ComparedLap, index: number): number =>
    interpolateAtIndex(samples.positionSigmaM, sampleIndexes[index]);
  return sliceRange(selected.eastM, turn.arc).some((eastM, arcIndex) => {
    const index = turn.arc.startIndex + arcIndex;
    const separationM = Math.hypot(eastM - reference.eastM[index], selected.northM[index] - reference.northM[index]);
    const sigmaM = Math.hypot(getSigmaM(selected, index), getSigmaM(reference, index));
    return separationM > Math.max(MIN_SEPARATION_M, MIN_SEPARATION_Z_SCORE * sigmaM);
  });
}

/** The measures of a pass that come from other sensors than the GPS. */
export function measureSensors(
  { log, passes, series }: ComparedLap,
  turn: Turn,
): { lean: LeanMeasures | null; gear: number | null } {
  const { measures } = passes[turn.order];
  if (measures === null) return { lean: null, gear: null };
  return {
    lean: series.leanDeg === undefined ? null : measureLean(log, turn, measures),
    gear: createChannelInterpolator(log, 'gear')(measures.timesMs.apex),
  };
}

export interface TurnLoss {
  /** Negative for a gain. */
  lossMs: number;
  /** False when either pass is an estimate. */
  isMeasured: boolean;
}

/** Parallel to the grid's turns. The losses add up to the difference between the two laps' durations. */
export function listTurnLosses(selected: AnalyzedLap, reference: AnalyzedLap): TurnLoss[] {
  return selected.passes.map(({ durationMs, measures }, index) => ({
    lossMs: durationMs - reference.passes[index].durationMs,
    isMeasured: measures !== null && reference.passes[index].measures !== null,
  }));
}
