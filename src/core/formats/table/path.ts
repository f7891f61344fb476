import { MAX_SPEED_KMH } from '../../telemetry/fixRanges';
import { clampValue } from '../../runtime/clampValue';
import { computeHeadingDeg, computeMetersPerDeg, wrapAngleDeg } from '../../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { GRAVITY_MPS2, KMH_PER_MPS } from '../../telemetry/units';
import type { YieldToEventLoop } from '../logReader';
import { visitRowBlocks } from './rowBlocks';

/** Within this distance north or south of its origin, a local projection's scale is right to about 0.1 %. */
const MAX_PROJECTED_NORTH_M = 5000;
/** A chord spans about twice this, so that position noise at 25 Hz does not dominate it. */
const HALF_CHORD_MS = 200;
const MAX_SPARSE_INTERVAL_MS = 15_000;
const MAX_ACCELERATION_KMH_PER_MS = (1.2 * GRAVITY_MPS2 * KMH_PER_MPS) / 1000;
const SPEED_NOISE_KMH = 3;
const MIN_HEADING_SPEED_KMH = 3;

/** Positions in meters, summed step by step, so that steps keep their length on a trip of any extent. */
export interface Path {
  timeMs: Float64Array;
  eastM: Float64Array;
  northM: Float64Array;
}

export type Motion = Pick<FixColumns, 'speedKmh' | 'headingDeg'>;

export type Positions = Pick<FixColumns, 'timeMs' | 'latitudeDeg' | 'longitudeDeg'>;

/** Returns the index of the projection's origin after the block. */
function projectBlock(
  { latitudeDeg, longitudeDeg }: Positions,
  { eastM, northM }: Path,
  firstOriginIndex: number,
  startIndex: number,
  endIndex: number,
): number {
  let originIndex = firstOriginIndex;
  let scale = computeMetersPerDeg(latitudeDeg[originIndex]);
  for (let index = startIndex; index < endIndex; index++) {
    eastM[index] =
      eastM[originIndex] + wrapAngleDeg(longitudeDeg[index] - longitudeDeg[originIndex]) * scale.eastMPerDeg;
    northM[index] = northM[originIndex] + (latitudeDeg[index] - latitudeDeg[originIndex]) * scale.northMPerDeg;
    if (Math.abs(northM[index] - northM[originIndex]) > MAX_PROJECTED_NORTH_M) {
      originIndex = index;
      scale = computeMetersPerDeg(latitudeDeg[index]);
    }
  }
  return originIndex;
}

export async function projectPath(positions: Positions, yieldToEventLoop: YieldToEventLoop): Promise<Path> {
  const { timeMs } = positions;
  const path = { timeMs, eastM: new Float64Array(timeMs.length), northM: new Float64Array(timeMs.length) };
  let originIndex = 0;
  await visitRowBlocks(timeMs.length, yieldToEventLoop, (startIndex, endIndex) => {
    originIndex = projectBlock(positions, path, originIndex, startIndex, endIndex);
  });
  return path;
}

export function measureChordM({ eastM, northM }: Path, fromIndex: number, toIndex: number): number {
  const eastStepM = eastM[toIndex] - eastM[fromIndex];
  const northStepM = northM[toIndex] - northM[fromIndex];
  return Math.sqrt(eastStepM * eastStepM + northStepM * northStepM);
}

/**
 * An error in a position or a time appears as a speed that takes an impossible acceleration both to reach and, within
 * `maxRowCount` rows, to lose again. The edge of a gap can replace one of the two. Sets such speeds to NaN.
 */
function removeSpeedSpikes(timeMs: Float64Array, speedKmh: Float64Array, maxRowCount: number): void {
  let [riseIndex, edgeIndex] = [-Infinity, 0];
  let previousKmh = speedKmh[0];
  for (let index = 1, { length } = timeMs; index <= length; index++) {
    const stepKmh = speedKmh[index] - previousKmh;
    const maxStepKmh = SPEED_NOISE_KMH + MAX_ACCELERATION_KMH_PER_MS * (timeMs[index] - timeMs[index - 1]);
    const isAfterRise = index - riseIndex <= maxRowCount;
    previousKmh = speedKmh[index];
    if (stepKmh > maxStepKmh && !isAfterRise) riseIndex = index;
    else if (isAfterRise && !(stepKmh >= -maxStepKmh)) speedKmh.fill(NaN, riseIndex, index);
    else if (stepKmh < -maxStepKmh && index - edgeIndex <= maxRowCount) speedKmh.fill(NaN, edgeIndex, index);
    if (Number.isNaN(stepKmh)) edgeIndex = index;
  }
}

/** The last fix's chord, and the most steps that any chord has spanned. */
interface ChordWindow {
  from: number;
  to: number;
  maxStepCount: number;
}

function deriveBlockMotion(
  path: Path,
  motion: Motion,
  chord: ChordWindow,
  startIndex: number,
  endIndex: number,
): ChordWindow {
  const { timeMs, eastM, northM } = path;
  const { speedKmh, headingDeg } = motion;
  const fixCount = timeMs.length;
  const meanIntervalMs = (timeMs[fixCount - 1] - timeMs[0]) / (fixCount - 1);
  const maxIntervalMs = clampValue(3 * meanIntervalMs, MAX_FIX_GAP_MS, MAX_SPARSE_INTERVAL_MS);
  let { from, to, maxStepCount } = chord;
  for (let index = startIndex; index < endIndex; index++) {
    if (index > 0 && timeMs[index] - timeMs[index - 1] > maxIntervalMs) from = index;
    while (from < index && timeMs[index] - timeMs[from + 1] >= HALF_CHORD_MS) from++;
    if (to < index) to = index;
    while (
      to < fixCount - 1 &&
      timeMs[to] - timeMs[index] < HALF_CHORD_MS &&
      timeMs[to + 1] - timeMs[to] <= maxIntervalMs
    )
      to++;
    const speed = (measureChordM(path, from, to) / (timeMs[to] - timeMs[from])) * 1000 * KMH_PER_MPS;
    if (!(speed <= MAX_SPEED_KMH)) continue;
    maxStepCount = Math.max(maxStepCount, to - from);
    speedKmh[index] = speed;
    if (speed >= MIN_HEADING_SPEED_KMH) {
      headingDeg[index] = computeHeadingDeg(eastM[to] - eastM[from], northM[to] - northM[from]);
    }
  }
  return { from, to, maxStepCount };
}

/** Speed and heading from the chord around each fix. No chord spans a gap in the fixes. */
export async function deriveMotion(path: Path, yieldToEventLoop: YieldToEventLoop): Promise<Motion> {
  const fixCount = path.timeMs.length;
  const motion = { speedKmh: new Float64Array(fixCount).fill(NaN), headingDeg: new Float64Array(fixCount).fill(NaN) };
  let chord: ChordWindow = { from: 0, to: 0, maxStepCount: 0 };
  await visitRowBlocks(fixCount, yieldToEventLoop, (startIndex, endIndex) => {
    chord = deriveBlockMotion(path, motion, chord, startIndex, endIndex);
  });
  removeSpeedSpikes(path.timeMs, motion.speedKmh, chord.maxStepCount + 1);
  await yieldToEventLoop();
  return motion;
}
