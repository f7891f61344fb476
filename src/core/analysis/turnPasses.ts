import {
  findExtent,
  findFractionalIndex,
  interpolateAtIndex,
  sliceRange,
  type PointRange,
} from '../graphics/pointRange';
import { computeMean } from '../runtime/statistics';
import { KMH_PER_MPS } from '../telemetry/units';
import { createPickupFinder, findBrakingEvent, findDriveStart } from './controlPoints';
import { getSampleTimeMs, type LapSamples } from './lapSamples';
import { getLoopDistanceM, type LapTrace } from './lapTrace';
import type { SegmentedGrid, Turn } from './trackGrid';

const MIN_STRAIGHT_M = 40;
/** The error that a different choice of line adds to a distance along the centerline. */
const MIN_DISTANCE_SIGMA_M = 0.4;
/** Position errors this close in time are correlated, and partly cancel in a duration. */
const ERROR_TIME_CONSTANT_MS = 7000;
/** Below this, a position does not determine a time. The ends of a run have the run's own times. */
const MIN_MOVING_SPEED_KMH = 15;
/** Bounds the time per meter at a standing start. */
const MIN_BOUNDARY_SPEED_KMH = 30;

/** A point of a turn, in meters after the apex, and the range in which it lies for nearby thresholds. */
export interface ControlPoint {
  distanceM: number;
  minDistanceM: number;
  maxDistanceM: number;
}

/** Null is a value that the pass lacks, such as the braking of a flat-out bend. Lean is in `leanMeasures.ts`. */
export interface PassMeasures {
  /** At the line, for a first turn that a straight leads to. */
  startSpeedKmh: number | null;
  approachSpeedKmh: number;
  braking: { onset: ControlPoint; releaseM: number; releaseMs: number; peakG: number } | null;
  /** At the start of the arc. */
  entrySpeedKmh: number;
  /** In the arc. */
  minSpeedKmh: number;
  apexSpeedKmh: number;
  /** From the brake release to the start of the drive. */
  coastingMs: number | null;
  driveStart: ControlPoint | null;
  /** Distance after the apex; negative before it. */
  throttlePickupM: number | null;
  /** At the end of the arc. */
  exitSpeedKmh: number;
  /** At the next turn's approach, when a straight leads there. */
  straightSpeedKmh: number | null;
  /** At the line, for a last turn that a straight follows. */
  finishSpeedKmh: number | null;
  /** The length of the ridden line through the segment. */
  lineLengthM: number;
  /** The recording times at the start, the apex and the end of the arc. */
  timesMs: Record<'entry' | 'apex' | 'exit', number>;
  /** One standard deviation of the pass's duration, of a distance along the track, and of a speed. */
  sigma: Record<'durationMs' | 'distanceM' | 'speedKmh', number>;
}

/** One lap through one turn. */
export interface TurnPass {
  /** Through the turn's segment. A lap's passes add up to its duration. */
  durationMs: number;
  /** Null when the segment has a GPS gap, leaves the track, includes the pit lane or a race's start, or has a stop at one end. `durationMs` is then an estimate. */
  measures: PassMeasures | null;
}

function roundOutward({ startIndex, endIndex }: PointRange): PointRange {
  return { startIndex: Math.floor(startIndex), endIndex: Math.ceil(endIndex) };
}

/** `range` has fractional indexes. */
function interpolateEnds(column: Float64Array, { startIndex, endIndex }: PointRange): [start: number, end: number] {
  return [interpolateAtIndex(column, startIndex), interpolateAtIndex(column, endIndex)];
}

/** A duration is wrong by the time that it takes to cover the position errors at the segment's two ends. */
export function estimateSigmas(samples: LapSamples, segment: PointRange): PassMeasures['sigma'] {
  const { maxValue } = findExtent([sliceRange(samples.positionSigmaM, roundOutward(segment))]);
  const distanceM = Math.hypot(MIN_DISTANCE_SIGMA_M, maxValue);
  const correlation = Math.exp(((segment.startIndex - segment.endIndex) * samples.intervalMs) / ERROR_TIME_CONSTANT_MS);
  const msPerM = interpolateEnds(samples.speedKmh, segment).map(
    (endSpeedKmh) => (1000 * KMH_PER_MPS) / Math.max(MIN_BOUNDARY_SPEED_KMH, endSpeedKmh),
  );
  return {
    durationMs: distanceM * Math.hypot(...msPerM) * Math.sqrt(1 - correlation),
    distanceM,
    speedKmh: computeMean(sliceRange(samples.speedSigmaKmh, roundOutward(segment))),
  };
}

/** Parallel to the grid's turns. */
export function measureTurnPasses(grid: SegmentedGrid, trace: LapTrace): TurnPass[] {
  const { samples, elapsedMs } = trace;
  const { turns, stepM, stepCount, isLoop } = grid;
  const findPickup = createPickupFinder(trace);

  function measurePass({ approachIndex, apexIndex, arc, segment, order }: Turn): PassMeasures | null {
    const { kind } = trace.lap;
    const isLastTurn = order === turns.length - 1;
    if ((order === 0 && (kind === 'out' || kind === 'standing')) || (isLastTurn && kind === 'in')) return null;
    const apexM = getLoopDistanceM(grid, trace.loopStartM, apexIndex);
    const findSample = (pointIndex: number): number =>
      findFractionalIndex(samples.distanceM, apexM + (pointIndex - apexIndex) * stepM);
    const [segmentSamples, arcSamples] = [segment, arc].map(({ startIndex, endIndex }) => ({
      startIndex: findSample(startIndex),
      endIndex: findSample(endIndex),
    }));
    if (sliceRange(samples.speedKmh, roundOutward(segmentSamples)).includes(NaN)) return null;
    const [startSpeedKmh, endSpeedKmh] = interpolateEnds(samples.speedKmh, segmentSamples);
    const isStoppedAt = (pointIndex: number, speedKmh: number): boolean =>
      speedKmh < MIN_MOVING_SPEED_KMH && (isLoop || pointIndex % stepCount > 0);
    if (isStoppedAt(segment.startIndex, startSpeedKmh) || isStoppedAt(segment.endIndex, endSpeedKmh)) return null;
    const getAfterApexM = (sampleIndex: number): number => interpolateAtIndex(samples.distanceM, sampleIndex) - apexM;
    const buildControlPoint = (sampleIndex: number, { startIndex, endIndex }: PointRange): ControlPoint => ({
      distanceM: getAfterApexM(sampleIndex),
      minDistanceM: getAfterApexM(startIndex),
      maxDistanceM: getAfterApexM(endIndex),
    });

    const apexSample = findSample(apexIndex);
    const previousApexIndex =
      turns[order - 1]?.apexIndex ?? (isLoop ? turns[turns.length - 1].apexIndex - stepCount : 0);
    const braking = findBrakingEvent(
      samples,
      roundOutward({ startIndex: findSample(previousApexIndex), endIndex: apexSample }),
    );
    const driveRange = roundOutward({ ...segmentSamples, startIndex: braking?.onsetIndex ?? arcSamples.startIndex });
    const drive = findDriveStart(samples, driveRange);
    const pickupIndex = findPickup(driveRange);
    const [entrySpeedKmh, exitSpeedKmh] = interpolateEnds(samples.speedKmh, arcSamples);
    const [startOdometerM, endOdometerM] = interpolateEnds(samples.odometerM, segmentSamples);
    const { minValue } = findExtent([
      samples.speedKmh.subarray(Math.ceil(arcSamples.startIndex), arcSamples.endIndex + 1),
    ]);
    const hasExitStraight = (segment.endIndex - arc.endIndex) * stepM >= MIN_STRAIGHT_M;
    return {
      startSpeedKmh: (approachIndex - segment.startIndex) * stepM >= MIN_STRAIGHT_M ? startSpeedKmh : null,
      approachSpeedKmh: interpolateAtIndex(samples.speedKmh, findSample(approachIndex)),
      braking: braking && {
        onset: buildControlPoint(braking.onsetIndex, braking.onsetRange),
        releaseM: getAfterApexM(braking.releaseIndex),
        releaseMs: getSampleTimeMs(samples, braking.releaseIndex),
        peakG: braking.peakG,
      },
      entrySpeedKmh,
      minSpeedKmh: Math.min(entrySpeedKmh, minValue, exitSpeedKmh),
      apexSpeedKmh: interpolateAtIndex(samples.speedKmh, apexSample),
      coastingMs: braking && drive && (drive.index - braking.releaseIndex) * samples.intervalMs,
      driveStart: drive && buildControlPoint(drive.index, drive.range),
      throttlePickupM: pickupIndex === null ? null : getAfterApexM(pickupIndex),
      exitSpeedKmh,
      straightSpeedKmh: hasExitStraight && !isLastTurn ? endSpeedKmh : null,
      finishSpeedKmh: hasExitStraight && isLastTurn ? endSpeedKmh : null,
      lineLengthM: endOdometerM - startOdometerM,
      timesMs: {
        entry: getSampleTimeMs(samples, arcSamples.startIndex),
        apex: getSampleTimeMs(samples, apexSample),
        exit: getSampleTimeMs(samples, arcSamples.endIndex),
      },
      sigma: estimateSigmas(samples, segmentSamples),
    };
  }

  return turns.map((turn) => ({
    durationMs: elapsedMs[turn.segment.endIndex] - elapsedMs[turn.segment.startIndex],
    measures: measurePass(turn),
  }));
}
