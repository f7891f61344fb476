import { MAX_SPEED_KMH } from '../../telemetry/fixRanges';
import { isValidPosition, measureDistanceM, type GeoPoint } from '../../telemetry/geodesy';
import { findMaxValue } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import type { YieldToEventLoop } from '../logReader';
import { measureChordM, projectPath, type Path, type Positions } from './path';
import { visitRowBlocks } from './rowBlocks';
import type { SampleTable } from './sampleTable';

/** An unchanged position is a held value, unless the speed in any unit is below this or it is this old. */
const MAX_STANDSTILL_SPEED = 10;
const MAX_HELD_POSITION_MS = 2000;
const MAX_POSITION_ERROR_M = 100;
const MAX_BRAKING_MPS2 = 12;
const SPEED_NOISE_MPS = 3;
/** Above this rate, interpolated positions are as good as the fixes. */
const MAX_LOW_RATE_HZ = 6;

/** Returns `values` itself when every row is picked. */
export function pickValues(values: Float64Array | undefined, rowIndexes: Uint32Array): Float64Array {
  if (values?.length === rowIndexes.length) return values;
  const pickedValues = new Float64Array(rowIndexes.length);
  if (values === undefined) return pickedValues.fill(NaN);
  for (let index = 0; index < rowIndexes.length; index++) pickedValues[index] = values[rowIndexes[index]];
  return pickedValues;
}

/** The time at which each row's position was measured. */
function listPositionTimesMs({ timeMs, columns: { fixAgeMs } }: SampleTable): Float64Array {
  return fixAgeMs === undefined ? timeMs.slice() : timeMs.map((rowMs, index) => rowMs - (fixAgeMs[index] || 0));
}

interface Fixes {
  fixRows: Uint32Array;
  positions: Positions;
  path: Path;
}

async function pickFixes(
  table: SampleTable,
  positionTimesMs: Float64Array,
  rowIndexes: Uint32Array,
  yieldToEventLoop: YieldToEventLoop,
): Promise<Fixes> {
  const positions = {
    timeMs: pickValues(positionTimesMs, rowIndexes),
    latitudeDeg: pickValues(table.columns.latitudeDeg, rowIndexes),
    longitudeDeg: pickValues(table.columns.longitudeDeg, rowIndexes),
  };
  return { fixRows: rowIndexes, positions, path: await projectPath(positions, yieldToEventLoop) };
}

/**
 * RaceChrono interpolates the positions of a slow receiver at the times of its other sensors, and repeats the heading. A
 * heading can also repeat by chance, or at a standstill.
 */
function isInterpolated(
  { timeMs, columns }: SampleTable,
  rateHz: number,
  rowIndex: number,
  fixRowIndex: number,
): boolean {
  const maxAgeMs = Math.min(MAX_HELD_POSITION_MS, (columns.headingDeg ? 2000 : 1000) / rateHz);
  return (
    Object.is(columns.headingDeg?.[rowIndex], columns.headingDeg?.[fixRowIndex]) &&
    timeMs[rowIndex] - timeMs[fixRowIndex] < maxAgeMs
  );
}

/** The first `fixCount` of `rowIndexes` are the rows so far that have a new position. */
interface PositionSearch {
  readonly table: SampleTable;
  readonly positionTimesMs: Float64Array;
  readonly rateHz: number;
  readonly rowIndexes: Uint32Array;
  fixCount: number;
}

function addNewPositionRows(search: PositionSearch, startIndex: number, endIndex: number): void {
  const { table, positionTimesMs, rateHz, rowIndexes } = search;
  const { latitudeDeg, longitudeDeg, isNewFix, speedKmh } = table.columns;
  if (latitudeDeg === undefined || longitudeDeg === undefined) return;
  let { fixCount } = search;
  let lastRowIndex = fixCount > 0 ? rowIndexes[fixCount - 1] : 0;
  let lastTimeMs = fixCount > 0 ? positionTimesMs[lastRowIndex] : -Infinity;
  const getPoint = (rowIndex: number): GeoPoint => ({
    latitudeDeg: latitudeDeg[rowIndex],
    longitudeDeg: longitudeDeg[rowIndex],
  });

  /** False when the step to the last fix was too fast to end at rest, as where a receiver holds its position in a tunnel. */
  function canHaveStopped(): boolean {
    if (fixCount < 2) return true;
    const intervalS = (positionTimesMs[lastRowIndex] - positionTimesMs[rowIndexes[fixCount - 2]]) / 1000;
    const speedMps = measureDistanceM(getPoint(rowIndexes[fixCount - 2]), getPoint(lastRowIndex)) / intervalS;
    return speedMps <= SPEED_NOISE_MPS + (MAX_BRAKING_MPS2 * intervalS) / 2;
  }

  for (let rowIndex = startIndex; rowIndex < endIndex; rowIndex++) {
    if (Number.isNaN(isNewFix?.[rowIndex]) || !isValidPosition(latitudeDeg[rowIndex], longitudeDeg[rowIndex])) continue;
    const timeMs = positionTimesMs[rowIndex];
    const isHeld =
      isNewFix === undefined &&
      latitudeDeg[rowIndex] === latitudeDeg[lastRowIndex] &&
      longitudeDeg[rowIndex] === longitudeDeg[lastRowIndex] &&
      !((speedKmh?.[rowIndex] ?? NaN) < MAX_STANDSTILL_SPEED) &&
      (timeMs - lastTimeMs < MAX_HELD_POSITION_MS || !canHaveStopped());
    if (isHeld || timeMs <= lastTimeMs) continue;
    if (rateHz <= MAX_LOW_RATE_HZ && fixCount > 0 && isInterpolated(table, rateHz, rowIndex, lastRowIndex)) continue;
    rowIndexes[fixCount++] = rowIndex;
    lastRowIndex = rowIndex;
    lastTimeMs = timeMs;
  }
  search.fixCount = fixCount;
}

function isReachable(path: Path, fromIndex: number, toIndex: number): boolean {
  const intervalS = Math.abs(path.timeMs[toIndex] - path.timeMs[fromIndex]) / 1000;
  return measureChordM(path, fromIndex, toIndex) <= (MAX_SPEED_KMH / KMH_PER_MPS) * intervalS + MAX_POSITION_ERROR_M;
}

function listUnreachableFixes(path: Path, startIndex: number, endIndex: number): number[] {
  const indexes: number[] = [];
  for (let index = Math.max(1, startIndex); index < endIndex; index++)
    if (!isReachable(path, index - 1, index)) indexes.push(index);
  return indexes;
}

/** The longest sequence of fixes without an impossible step. */
async function findLongestSequence(
  path: Path,
  yieldToEventLoop: YieldToEventLoop,
): Promise<{ startIndex: number; fixCount: number }> {
  let longest = { startIndex: 0, fixCount: 0 };
  let startIndex = 0;
  function endSequence(endIndex: number): void {
    if (endIndex - startIndex > longest.fixCount) longest = { startIndex, fixCount: endIndex - startIndex };
    startIndex = endIndex;
  }
  await visitRowBlocks(path.timeMs.length, yieldToEventLoop, (...range) =>
    listUnreachableFixes(path, ...range).forEach(endSequence),
  );
  endSequence(path.timeMs.length);
  return longest;
}

/** Returns the rows that hold a new fix, without positions that no vehicle could have reached. */
export async function findFixes(table: SampleTable, yieldToEventLoop: YieldToEventLoop): Promise<Fixes> {
  const positionTimesMs = listPositionTimesMs(table);
  const rowCount = positionTimesMs.length;
  const rateHz = findMaxValue(table.columns.fixRateHz) ?? Infinity;
  const search = { table, positionTimesMs, rateHz, rowIndexes: new Uint32Array(rowCount), fixCount: 0 };
  await visitRowBlocks(rowCount, yieldToEventLoop, (...range) => addNewPositionRows(search, ...range));
  const rowIndexes = search.rowIndexes.subarray(0, search.fixCount);
  const fixes = await pickFixes(table, positionTimesMs, rowIndexes, yieldToEventLoop);
  const { path } = fixes;
  const { startIndex, fixCount } = await findLongestSequence(path, yieldToEventLoop);
  if (fixCount === rowIndexes.length) return fixes;
  const isAccepted = new Uint8Array(rowIndexes.length);
  for (const step of [1, -1]) {
    let acceptedIndex = startIndex;
    for (let index = startIndex; index >= 0 && index < rowIndexes.length; index += step) {
      if (!isReachable(path, acceptedIndex, index)) continue;
      isAccepted[index] = 1;
      acceptedIndex = index;
    }
  }
  return pickFixes(
    table,
    positionTimesMs,
    rowIndexes.filter((_, index) => isAccepted[index] === 1),
    yieldToEventLoop,
  );
}
