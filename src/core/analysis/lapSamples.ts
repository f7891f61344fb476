import { interpolateAtIndex } from '../graphics/pointRange';
import { clampValue } from '../runtime/clampValue';
import { getLapEndMs, type LapInterval } from '../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex } from '../telemetry/telemetryLog';
import type { Trajectory } from '../telemetry/trajectory';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../telemetry/units';
import { buildLapPath, getPlacementAtDistance, type LapPath } from '../timing/paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M, PathMatcher } from '../timing/paths/pathMatcher';
import { estimateShift, fuseDistances, raiseSigmaAtJumps, type CenterlineMatch } from './driftRemoval';
import type { TrackGrid } from './trackGrid';

/** Covers a braking point before the line, and an early or late LAP press. */
const MARGIN_MS = 10_000;
const MAX_LENGTH_ERROR_FRACTION = 0.1;
/** A lap with more of its distance away from the centerline is on another track. */
const MAX_OFF_TRACK_FRACTION = 0.05;
/** A larger offset, beyond the position's uncertainty, is the pit lane or a run-off area, and not drift. */
const MAX_DRIFT_OFFSET_M = 12;
/** One interval of a phone's GPS, so that every fix rate measures the same acceleration. */
const ACCELERATION_WINDOW_MS = 1000;

/** A lap and MARGIN_MS on each side of it, at equal time intervals. */
export interface LapSamples {
  /** The recording time of sample 0. */
  startMs: number;
  intervalMs: number;
  /** With the drift removed. */
  eastM: Float64Array;
  northM: Float64Array;
  /** Along the centerline. Never decreases: it is negative before the line, and exceeds the length after the finish. */
  distanceM: Float64Array;
  /** The integral of the speed. A sum of chords would add the position noise. */
  odometerM: Float64Array;
  /** NaN in a GPS gap and away from the track. */
  speedKmh: Float64Array;
  /** The mean over ACCELERATION_WINDOW_MS. Negative under braking. */
  accelerationG: Float64Array;
  positionSigmaM: Float64Array;
  speedSigmaKmh: Float64Array;
  /** The value of `distanceM` at the lap's start, within half a lap of 0. */
  lapStartDistanceM: number;
}

/** The trajectory's fractional index at each of the path's points. NaN in a gap. */
function findRowIndexes({ timeMs }: Trajectory, { elapsedMs }: LapPath, startMs: number): Float64Array {
  const rowIndexes = new Float64Array(elapsedMs.length);
  for (let index = 0, row = findFloorIndex(timeMs, startMs); index < rowIndexes.length; index++) {
    while (timeMs[row + 1] < startMs + elapsedMs[index]) row++;
    const intervalMs = timeMs[row + 1] - timeMs[row];
    rowIndexes[index] =
      intervalMs <= MAX_FIX_GAP_MS ? row + (startMs + elapsedMs[index] - timeMs[row]) / intervalMs : NaN;
  }
  return rowIndexes;
}

/** `column` at each fractional index. NaN where the index is NaN. */
export function interpolateAtIndexes(column: Float64Array, indexes: Float64Array): Float64Array {
  const values = new Float64Array(indexes.length);
  for (let index = 0; index < values.length; index++) values[index] = interpolateAtIndex(column, indexes[index]);
  return values;
}

/** `distanceM` is where each of the path's points is along the centerline, drift included. */
function matchCenterline(
  grid: TrackGrid,
  path: LapPath,
  firstIndex: number,
): CenterlineMatch & { distanceM: Float64Array } {
  const { eastM, northM, distanceM: riddenM } = path;
  const { lengthM } = grid.path;
  const [distanceM, tangentEast, tangentNorth, offsetM] = [0, 0, 0, NaN].map((value) =>
    new Float64Array(riddenM.length).fill(value),
  );
  const locatedM = grid.isLoop
    ? locatePlacement(grid.path, getPlacementAtDistance(path, riddenM[firstIndex])).distanceM
    : 0;
  const startM = locatedM - lengthM * Math.round(locatedM / lengthM);
  const matcher = new PathMatcher(grid.path, (distanceM[0] = startM - riddenM[firstIndex]));
  for (let index = 1; index < riddenM.length; index++) {
    const advanceM = riddenM[index] - riddenM[index - 1];
    // The margin before the lap may be in the paddock, where the match diverges.
    if (index === firstIndex) matcher.distanceM = startM - advanceM;
    const isMatched = grid.isLoop || (matcher.distanceM + advanceM >= 0 && matcher.distanceM + advanceM <= lengthM);
    distanceM[index] = isMatched
      ? matcher.followPosition(eastM[index], northM[index], advanceM)
      : (matcher.distanceM += advanceM);
    if (!isMatched || matcher.offsetM > MAX_LINE_OFFSET_M) continue;
    const unwrappedPoint = Math.floor(distanceM[index] / grid.stepM);
    const point = grid.isLoop
      ? unwrappedPoint - grid.stepCount * Math.floor(unwrappedPoint / grid.stepCount)
      : clampValue(unwrappedPoint, 0, grid.stepCount - 1);
    tangentEast[index] = (grid.eastM[point + 1] - grid.eastM[point]) / grid.stepM;
    tangentNorth[index] = (grid.northM[point + 1] - grid.northM[point]) / grid.stepM;
    offsetM[index] =
      (eastM[index] - grid.eastM[point]) * tangentNorth[index] -
      (northM[index] - grid.northM[point]) * tangentEast[index];
  }
  return { intervalMs: path.elapsedMs[1], distanceM, tangentEast, tangentNorth, offsetM };
}

/** Falls back on the path's own length where `speedKmh` is NaN. */
function integrateSpeed(speedKmh: Float64Array, { distanceM, elapsedMs }: LapPath): Float64Array {
  const odometerM = new Float64Array(speedKmh.length);
  for (let index = 1; index < speedKmh.length; index++) {
    const stepM = ((speedKmh[index - 1] + speedKmh[index]) * elapsedMs[1]) / (2000 * KMH_PER_MPS);
    odometerM[index] = odometerM[index - 1] + (stepM >= 0 ? stepM : distanceM[index] - distanceM[index - 1]);
  }
  return odometerM;
}

function differentiateSpeed(speedKmh: Float64Array, intervalMs: number): Float64Array {
  const halfCount = ACCELERATION_WINDOW_MS / 2 / intervalMs;
  const kmhPerG = (ACCELERATION_WINDOW_MS / 1000) * GRAVITY_MPS2 * KMH_PER_MPS;
  return speedKmh.map(
    (_, index) =>
      (interpolateAtIndex(speedKmh, index + halfCount) - interpolateAtIndex(speedKmh, index - halfCount)) / kmhPerG,
  );
}

/** Matches the lap to the grid. Returns null unless it covers the track once; a lap of a loop can start anywhere. */
export function sampleLap(grid: TrackGrid, trajectory: Trajectory, lap: LapInterval): LapSamples | null {
  const { lengthM, projection } = grid.path;
  const startMs = lap.startMs - MARGIN_MS;
  const path = buildLapPath(trajectory, { startMs, durationMs: lap.durationMs + 2 * MARGIN_MS }, projection);
  if (path === null) return null;
  const { eastM, northM } = path;
  const intervalMs = path.elapsedMs[1];
  const firstIndex = Math.round(MARGIN_MS / intervalMs);
  const lastIndex = eastM.length - 1 - firstIndex;
  const rowIndexes = findRowIndexes(trajectory, path, startMs);
  const speedKmh = interpolateAtIndexes(trajectory.speedKmh, rowIndexes);
  const positionSigmaM = interpolateAtIndexes(trajectory.positionSigmaM, rowIndexes);
  const speedSigmaKmh = interpolateAtIndexes(trajectory.speedSigmaKmh, rowIndexes);
  const odometerM = integrateSpeed(speedKmh, path);

  const match = matchCenterline(grid, path, firstIndex);
  const lengthErrorM = Math.abs(match.distanceM[lastIndex] - match.distanceM[firstIndex] - lengthM);
  const shift = estimateShift({
    ...match,
    offsetM: match.offsetM.map((offsetM, index) =>
      Math.abs(offsetM) <= MAX_DRIFT_OFFSET_M + positionSigmaM[index] ? offsetM : NaN,
    ),
  });
  const matchedM = match.distanceM;
  let offTrackM = 0;
  for (let index = 0; index < matchedM.length; index++) {
    eastM[index] -= shift.eastM[index];
    northM[index] -= shift.northM[index];
    matchedM[index] -= shift.eastM[index] * match.tangentEast[index] + shift.northM[index] * match.tangentNorth[index];
    const isGap = Number.isNaN(speedKmh[index]);
    if (!isGap && !Number.isNaN(match.offsetM[index])) continue;
    const isBeyondEnds = !grid.isLoop && (matchedM[index] <= 0 || matchedM[index] >= lengthM);
    matchedM[index] = NaN;
    if (isGap || isBeyondEnds) continue;
    speedKmh[index] = NaN;
    if (index > firstIndex && index <= lastIndex) offTrackM += odometerM[index] - odometerM[index - 1];
  }
  if (lengthErrorM > MAX_LENGTH_ERROR_FRACTION * lengthM || offTrackM > MAX_OFF_TRACK_FRACTION * lengthM) return null;

  const distanceM = fuseDistances(matchedM, odometerM, intervalMs);
  return {
    startMs,
    intervalMs,
    eastM,
    northM,
    distanceM,
    odometerM,
    speedKmh,
    accelerationG: differentiateSpeed(speedKmh, intervalMs),
    positionSigmaM: raiseSigmaAtJumps(positionSigmaM, path.distanceM, odometerM, intervalMs),
    speedSigmaKmh,
    lapStartDistanceM: interpolateAtIndex(distanceM, MARGIN_MS / intervalMs),
  };
}

export function getSampleTimeMs({ startMs, intervalMs }: LapSamples, sampleIndex: number): number {
  return startMs + sampleIndex * intervalMs;
}

/** A view of the entries of `column` whose times, in the parallel `timesMs`, are in the lap. */
export function sliceLap(timesMs: Float64Array, column: Float64Array, lap: LapInterval): Float64Array {
  return column.subarray(findFloorIndex(timesMs, lap.startMs) + 1, findFloorIndex(timesMs, getLapEndMs(lap)) + 1);
}
