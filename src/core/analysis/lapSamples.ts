import { interpolateAtIndex } from '../graphics/pointRange';
import { getLapEndMs, type Lap } from '../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import { findFloorIndex, type FixColumns } from '../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../telemetry/units';
import { buildLapPath, getPlacementAtDistance, type LapPath } from '../timing/paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M, PathMatcher } from '../timing/paths/pathMatcher';
import type { Course } from './course';

/** Covers a braking point before the line, and an early or late LAP press. */
const MARGIN_MS = 8000;
const MAX_LENGTH_ERROR_FRACTION = 0.1;
/** A lap with more of its distance away from the course is on another track or layout. */
const MAX_OFF_COURSE_FRACTION = 0.05;

/** A lap and MARGIN_MS on each side of it, at equal time intervals. */
export interface LapSamples {
  /** The recording time of sample 0. */
  startMs: number;
  intervalMs: number;
  eastM: Float64Array;
  northM: Float64Array;
  /** Along the course. Never decreases: it is negative before the line, and exceeds the length in the next lap. */
  distanceM: Float64Array;
  /** NaN in a GPS gap and away from the course. */
  speedKmh: Float64Array;
  /** The value of `distanceM` at the lap's start, within half a lap of 0. */
  lapStartDistanceM: number;
}

/** Uses the path's own speed where the fixes have none. */
function sampleSpeeds(fixes: FixColumns, path: LapPath, startMs: number): Float64Array {
  const speedKmh = new Float64Array(path.elapsedMs.length).fill(NaN);
  let fixIndex = findFloorIndex(fixes.timeMs, startMs);
  for (let index = 0; index < speedKmh.length; index++) {
    const timeMs = startMs + path.elapsedMs[index];
    while (fixIndex + 1 < fixes.timeMs.length && fixes.timeMs[fixIndex + 1] < timeMs) fixIndex++;
    const fixIntervalMs = fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex];
    if (!(fixIntervalMs <= MAX_FIX_GAP_MS)) continue;
    speedKmh[index] = interpolateAtIndex(fixes.speedKmh, fixIndex + (timeMs - fixes.timeMs[fixIndex]) / fixIntervalMs);
    if (!Number.isNaN(speedKmh[index])) continue;
    const riddenM = path.distanceM[index + 1] - path.distanceM[index - 1];
    speedKmh[index] = (riddenM * 1000 * KMH_PER_MPS) / (path.elapsedMs[index + 1] - path.elapsedMs[index - 1]);
  }
  return speedKmh;
}

/** Matches the lap to the course by position. Returns null unless it goes once around, wherever it starts. */
export function sampleLap({ path: coursePath }: Course, fixes: FixColumns, lap: Lap): LapSamples | null {
  const { lengthM, projection } = coursePath;
  const startMs = lap.startMs - MARGIN_MS;
  const path = buildLapPath(fixes, { startMs, durationMs: lap.durationMs + 2 * MARGIN_MS }, projection);
  if (path === null) return null;
  const { eastM, northM, distanceM: riddenM } = path;
  const intervalMs = path.elapsedMs[1];
  const firstIndex = Math.round(MARGIN_MS / intervalMs);
  const lastIndex = riddenM.length - 1 - firstIndex;
  const locatedM = locatePlacement(coursePath, getPlacementAtDistance(path, riddenM[firstIndex])).distanceM;
  const matcher = new PathMatcher(coursePath, locatedM - lengthM * Math.round(locatedM / lengthM));

  // The margin before the lap may be in the pit lane, so it keeps the ridden distance instead of being matched.
  const distanceM = riddenM.map((sampleM) => matcher.distanceM + sampleM - riddenM[firstIndex]);
  const speedKmh = sampleSpeeds(fixes, path, startMs);
  let offCourseM = 0;
  for (let index = firstIndex + 1; index < riddenM.length; index++) {
    const advanceM = riddenM[index] - riddenM[index - 1];
    distanceM[index] = matcher.followPosition(eastM[index], northM[index], advanceM);
    if (matcher.offsetM <= MAX_LINE_OFFSET_M || Number.isNaN(speedKmh[index])) continue;
    speedKmh[index] = NaN;
    if (index <= lastIndex) offCourseM += advanceM;
  }

  const lengthErrorM = Math.abs(distanceM[lastIndex] - distanceM[firstIndex] - lengthM);
  if (lengthErrorM > MAX_LENGTH_ERROR_FRACTION * lengthM || offCourseM > MAX_OFF_COURSE_FRACTION * lengthM) return null;
  const lapStartDistanceM = interpolateAtIndex(distanceM, MARGIN_MS / intervalMs);
  return { startMs, intervalMs, eastM, northM, distanceM, speedKmh, lapStartDistanceM };
}

export function getSampleTimeMs({ startMs, intervalMs }: LapSamples, sampleIndex: number): number {
  return startMs + sampleIndex * intervalMs;
}

/** A view of the entries of `column` whose times, in the parallel `timesMs`, are in the lap. */
export function sliceLap(timesMs: Float64Array, column: Float64Array, lap: Lap): Float64Array {
  return column.subarray(findFloorIndex(timesMs, lap.startMs) + 1, findFloorIndex(timesMs, getLapEndMs(lap)) + 1);
}
