import {
  findExtent,
  findFractionalIndex,
  interpolateAtIndex,
  sliceRange,
  type PointRange,
} from '../graphics/pointRange';
import { KMH_PER_MPS } from '../telemetry/units';
import { createPickupFinder, findBrakingOnset } from './controlPoints';
import type { Corner } from './corners';
import type { Course } from './course';
import type { LapSamples } from './lapSamples';
import { getLoopDistanceM, type LapTrace } from './lapTrace';

const MIN_STRAIGHT_M = 80;

/**
 * What a debrief can state. Lean is absent on purpose: a debrief must never suggest more of it.
 * Null is a value that the pass lacks, such as the braking point of a flat-out bend.
 */
export interface PassMeasures {
  /** At the start of the segment. */
  approachSpeedKmh: number;
  /** Distance before the apex. */
  brakingPointM: number | null;
  /** At the start of the arc. */
  entrySpeedKmh: number;
  /** In the arc. */
  minSpeedKmh: number;
  apexSpeedKmh: number;
  /** Distance after the apex; negative before it. */
  throttlePickupM: number | null;
  /** At the end of the arc. */
  exitSpeedKmh: number;
  /** At the end of the segment, when a straight leads there. */
  straightSpeedKmh: number | null;
  /** The length of the ridden line through the segment. */
  lineLengthM: number;
}

/** One lap through one corner. */
export interface CornerPass {
  /** Through the corner's segment. A lap's passes add up to its duration. */
  durationMs: number;
  /** Null when the segment has a GPS gap or leaves the course. `durationMs` is then an estimate. */
  measures: PassMeasures | null;
}

/** Integrates the speed between two fractional sample indexes. A sum of chords would add the position noise. */
function integrateDistanceM({ speedKmh, intervalMs }: LapSamples, { startIndex, endIndex }: PointRange): number {
  let sumKmh = 0;
  for (let fromIndex = startIndex; fromIndex < endIndex; fromIndex = Math.floor(fromIndex) + 1) {
    const toIndex = Math.min(endIndex, Math.floor(fromIndex) + 1);
    sumKmh += (toIndex - fromIndex) * interpolateAtIndex(speedKmh, (fromIndex + toIndex) / 2);
  }
  return (sumKmh * intervalMs) / (1000 * KMH_PER_MPS);
}

function roundOutward({ startIndex, endIndex }: PointRange): PointRange {
  return { startIndex: Math.floor(startIndex), endIndex: Math.ceil(endIndex) };
}

/** The range has the arc's fractional sample indexes. */
function measureArcSpeeds(
  speedKmh: Float64Array,
  { startIndex, endIndex }: PointRange,
): Pick<PassMeasures, 'entrySpeedKmh' | 'minSpeedKmh' | 'exitSpeedKmh'> {
  const entrySpeedKmh = interpolateAtIndex(speedKmh, startIndex);
  const exitSpeedKmh = interpolateAtIndex(speedKmh, endIndex);
  const { minValue } = findExtent([speedKmh.subarray(Math.ceil(startIndex), Math.floor(endIndex) + 1)]);
  return { entrySpeedKmh, minSpeedKmh: Math.min(entrySpeedKmh, minValue, exitSpeedKmh), exitSpeedKmh };
}

/** Parallel to `corners`. */
export function measureCornerPasses(course: Course, corners: readonly Corner[], trace: LapTrace): CornerPass[] {
  const { samples, elapsedMs } = trace;
  const findPickup = createPickupFinder(trace);

  function measurePass({ apexIndex, arc, segment }: Corner, previousApexIndex: number): PassMeasures | null {
    const apexM = getLoopDistanceM(course, trace.loopStartM, apexIndex);
    const findSamples = ({ startIndex, endIndex }: PointRange): PointRange => ({
      startIndex: findFractionalIndex(samples.distanceM, apexM + (startIndex - apexIndex) * course.stepM),
      endIndex: findFractionalIndex(samples.distanceM, apexM + (endIndex - apexIndex) * course.stepM),
    });
    const [segmentSamples, arcSamples] = [findSamples(segment), findSamples(arc)];
    if (sliceRange(samples.speedKmh, roundOutward(segmentSamples)).includes(NaN)) return null;

    const brakingIndex = findBrakingOnset(
      samples,
      roundOutward(findSamples({ startIndex: previousApexIndex, endIndex: apexIndex })),
    );
    const pickupIndex = findPickup(
      roundOutward({ ...segmentSamples, startIndex: brakingIndex ?? arcSamples.startIndex }),
    );
    const hasStraight = (segment.endIndex - arc.endIndex) * course.stepM >= MIN_STRAIGHT_M;
    return {
      approachSpeedKmh: interpolateAtIndex(samples.speedKmh, segmentSamples.startIndex),
      apexSpeedKmh: interpolateAtIndex(samples.speedKmh, findFractionalIndex(samples.distanceM, apexM)),
      brakingPointM: brakingIndex === null ? null : apexM - interpolateAtIndex(samples.distanceM, brakingIndex),
      throttlePickupM: pickupIndex === null ? null : interpolateAtIndex(samples.distanceM, pickupIndex) - apexM,
      straightSpeedKmh: hasStraight ? interpolateAtIndex(samples.speedKmh, segmentSamples.endIndex) : null,
      lineLengthM: integrateDistanceM(samples, segmentSamples),
      ...measureArcSpeeds(samples.speedKmh, arcSamples),
    };
  }

  return corners.map((corner, index) => ({
    durationMs: elapsedMs[corner.segment.endIndex] - elapsedMs[corner.segment.startIndex],
    measures: measurePass(
      corner,
      corners[index - 1]?.apexIndex ?? corners[corners.length - 1].apexIndex - course.stepCount,
    ),
  }));
}
