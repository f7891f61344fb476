import { findFractionalIndex, interpolateAtIndex, type PointRange } from '../graphics/pointRange';
import { findPeakLean } from '../lean/peakLean';
import { createChannelInterpolator } from '../telemetry/logInterpolation';
import { hasAnyValue } from '../telemetry/telemetryLog';
import type { Corner } from './corners';
import { getSampleTimeMs } from './lapSamples';
import type { AnalyzedLap, CourseLayout } from './sessionAnalysis';

const SENSOR_SERIES = ['leanDeg', 'throttlePct', 'rpm'] as const;
/** A corner is shown from this many course points before its segment, so that an early braking point is in view. */
const APPROACH_POINT_COUNT = 15;

export type SeriesName = 'speedKmh' | (typeof SENSOR_SERIES)[number];

export interface ComparedLap extends AnalyzedLap {
  /** By course point, with NaN for an absent value. A series without any value is omitted. */
  series: { speedKmh: Float64Array } & Partial<Record<SeriesName, Float64Array>>;
  /** Parallel to the layout's corners. */
  peakLeansDeg: (number | null)[];
}

export interface LapComparison {
  layout: CourseLayout;
  selected: ComparedLap;
  reference: ComparedLap | null;
  /** Null for the whole lap. */
  corner: Corner | null;
  /** The part of the course that is shown. */
  range: PointRange;
  /** The point at which the two laps are level: the line, or the start of the shown corner's segment. */
  originIndex: number;
  /** At each course point, the time that `selected` has lost since the origin. Null without a reference. */
  deltaMs: Float64Array | null;
}

function findCornerLeanDeg(
  { log, samples, sampleIndexes, elapsedMs }: AnalyzedLap,
  { apexIndex, arc, direction }: Corner,
): number | null {
  const lineMs = getSampleTimeMs(samples, sampleIndexes[apexIndex]) - elapsedMs[apexIndex];
  const { leftDeg, rightDeg } = findPeakLean(log, lineMs + elapsedMs[arc.startIndex], lineMs + elapsedMs[arc.endIndex]);
  return direction === 'left' ? leftDeg : rightDeg;
}

function buildComparedLap({ corners }: CourseLayout, analyzedLap: AnalyzedLap): ComparedLap {
  const { log, samples, sampleIndexes } = analyzedLap;
  const series: ComparedLap['series'] = {
    speedKmh: sampleIndexes.map((sampleIndex) => interpolateAtIndex(samples.speedKmh, sampleIndex)),
  };
  for (const name of SENSOR_SERIES) {
    const getValue = createChannelInterpolator(log, name);
    const values = sampleIndexes.map((sampleIndex) => getValue(getSampleTimeMs(samples, sampleIndex)) ?? NaN);
    if (hasAnyValue(values)) series[name] = values;
  }
  return { ...analyzedLap, series, peakLeansDeg: corners.map((corner) => findCornerLeanDeg(analyzedLap, corner)) };
}

/** Compares the whole laps, or their passes through `corner`. */
export function compareLaps(
  layout: CourseLayout,
  selected: AnalyzedLap,
  reference: AnalyzedLap | null,
  corner: Corner | null = null,
): LapComparison {
  const { startIndex: originIndex, endIndex } = corner?.segment ?? { startIndex: 0, endIndex: layout.stepCount };
  const getSinceOriginMs = ({ elapsedMs }: AnalyzedLap, index: number): number =>
    elapsedMs[index] - elapsedMs[originIndex];
  return {
    layout,
    selected: buildComparedLap(layout, selected),
    reference: reference && buildComparedLap(layout, reference),
    corner,
    range: { startIndex: Math.max(0, originIndex - APPROACH_POINT_COUNT), endIndex },
    originIndex,
    deltaMs:
      reference &&
      selected.elapsedMs.map((_, index) => getSinceOriginMs(selected, index) - getSinceOriginMs(reference, index)),
  };
}

/** Where the reference lap is, as a fractional course point, at the moment when the selected lap is at `index`. */
export function findReferenceIndex({ selected, reference, originIndex }: LapComparison, index: number): number | null {
  if (reference === null) return null;
  const sinceOriginMs = interpolateAtIndex(selected.elapsedMs, index) - selected.elapsedMs[originIndex];
  return findFractionalIndex(reference.elapsedMs, reference.elapsedMs[originIndex] + sinceOriginMs);
}

export interface CornerLoss {
  /** Negative for a gain. */
  lossMs: number;
  /** False when either pass is an estimate. */
  isMeasured: boolean;
}

/** Parallel to the layout's corners. The losses add up to the difference between the two laps' durations. */
export function listCornerLosses(selected: AnalyzedLap, reference: AnalyzedLap): CornerLoss[] {
  return selected.passes.map(({ durationMs, measures }, index) => ({
    lossMs: durationMs - reference.passes[index].durationMs,
    isMeasured: measures !== null && reference.passes[index].measures !== null,
  }));
}
