import type { LapInterval } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { measureChordM, type Path } from './path';
import type { SampleTable } from './sampleTable';

/** A lap column changes at the first fix after the crossing. */
const MAX_LAP_COLUMN_DELAY_MS = MAX_FIX_GAP_MS;
/** A row's time and its lap time are rounded separately, to centiseconds at worst. */
const MAX_ROUNDING_ERROR_MS = 10;
const MAX_CLOSING_DISTANCE_M = 20;
const MAX_CLOSING_ERROR_M = 1;

/** The rows from `firstIndex` to `lastIndex` have one lap number. 0 is no lap. */
interface LapRows {
  lapNumber: number;
  firstIndex: number;
  lastIndex: number;
}

/**
 * An empty cell continues the lap in a sparse column, between equal numbers, and on its own. Other runs of empty cells
 * are no lap. A single different number between equal ones is a wrong value.
 */
function groupLapRows(lapNumbers: Float64Array): LapRows[] {
  const { length } = lapNumbers;
  let [valueCount, isolatedCount] = [0, 0];
  for (let index = 0; index < length; index++) {
    if (Number.isNaN(lapNumbers[index])) continue;
    valueCount++;
    if (Number.isNaN(lapNumbers[index + 1])) isolatedCount++;
  }
  const isSparse = isolatedCount > valueCount / 2;
  const groups: LapRows[] = [];
  for (let firstIndex = 0, endIndex = 1; firstIndex < length; firstIndex = endIndex++) {
    const value = lapNumbers[firstIndex];
    while (endIndex < length && Object.is(lapNumbers[endIndex], value)) endIndex++;
    const group: LapRows | undefined = groups[groups.length - 1];
    const [isSingle, isEnclosed] = [endIndex - firstIndex === 1, lapNumbers[endIndex] === group?.lapNumber];
    const isContinued = Number.isNaN(value) ? isSparse || isSingle || isEnclosed : isSingle && isEnclosed;
    if (group !== undefined && (isContinued || (value || 0) === group.lapNumber)) group.lastIndex = endIndex - 1;
    else groups.push({ lapNumber: value || 0, firstIndex, lastIndex: endIndex - 1 });
  }
  return groups;
}

/**
 * A lap time column holds either the time since the lap's start, or the lap's duration. The other field is NaN. The
 * lap's first and last rows with a value decide.
 */
function readLapTimes({ timeMs, columns: { lapTimeMs } }: SampleTable, rows: LapRows): LapInterval {
  if (lapTimeMs === undefined) return { startMs: NaN, durationMs: NaN };
  let { firstIndex, lastIndex } = rows;
  while (firstIndex < lastIndex && Number.isNaN(lapTimeMs[firstIndex])) firstIndex++;
  while (lastIndex > firstIndex && Number.isNaN(lapTimeMs[lastIndex])) lastIndex--;
  const startMs = timeMs[firstIndex] - lapTimeMs[firstIndex];
  const isRunning =
    lapTimeMs[lastIndex] > lapTimeMs[firstIndex] &&
    Math.abs(timeMs[lastIndex] - lapTimeMs[lastIndex] - startMs) <= MAX_LAP_COLUMN_DELAY_MS;
  if (!isRunning) return { startMs: NaN, durationMs: lapTimeMs[firstIndex] };
  const isAtFirstRow = Math.abs(timeMs[rows.firstIndex] - startMs) <= MAX_LAP_COLUMN_DELAY_MS;
  return { startMs: isAtFirstRow ? startMs : NaN, durationMs: NaN };
}

/** True when the fix at `endMs` is on the line through the fix at `startMs`, as in an export of whole laps. */
function endsAtStartLine(path: Path, startMs: number, endMs: number): boolean {
  const [first, last] = [startMs, endMs].map((timeMs) => findFloorIndex(path.timeMs, timeMs));
  const projectM = (valuesM: Float64Array): number =>
    (valuesM[last] - valuesM[first]) * (valuesM[last - 1] - valuesM[last - 2]);
  const alongM = (projectM(path.eastM) + projectM(path.northM)) / measureChordM(path, last - 2, last - 1);
  return Math.abs(alongM) <= MAX_CLOSING_ERROR_M && measureChordM(path, first, last) <= MAX_CLOSING_DISTANCE_M;
}

function preferStated(columnMs: number, statedMs = NaN): number {
  return Math.abs(statedMs - columnMs) <= MAX_LAP_COLUMN_DELAY_MS ? statedMs : columnMs;
}

/** A lap is complete when the column changes at both of its ends, or a lap time shows that the file has all of it. */
export function listColumnLaps(
  table: SampleTable,
  durationMsByLapNumber: Map<number, number>,
  path: Path,
): LapInterval[] {
  const { timeMs, columns } = table;
  const groups = columns.lapNumber === undefined ? [] : groupLapRows(columns.lapNumber);
  let previousEndMs = durationMsByLapNumber.get(0);
  return groups.flatMap((group, groupIndex) => {
    if (group.lapNumber === 0) return [];
    const stated = readLapTimes(table, group);
    const startMs = Number.isNaN(stated.startMs)
      ? preferStated(timeMs[group.firstIndex], previousEndMs)
      : stated.startMs;
    const nextGroup: LapRows | undefined = groups[groupIndex + 1];
    const lastRowMs = timeMs[group.lastIndex];
    let endMs = nextGroup ? preferStated(timeMs[nextGroup.firstIndex], readLapTimes(table, nextGroup).startMs) : NaN;
    const isFollowed = endMs - lastRowMs <= MAX_LAP_COLUMN_DELAY_MS;
    const startsAtRow = Math.abs(stated.startMs - timeMs[group.firstIndex]) <= MAX_ROUNDING_ERROR_MS;
    if (!isFollowed && startsAtRow && endsAtStartLine(path, timeMs[group.firstIndex], lastRowMs)) endMs = lastRowMs;
    const statedMs = durationMsByLapNumber.get(group.lapNumber) ?? stated.durationMs;
    const durationMs = preferStated((Number.isNaN(endMs) ? lastRowMs : endMs) - startMs, statedMs);
    const hasBothEnds = (groupIndex > 0 || !Number.isNaN(stated.startMs)) && !Number.isNaN(endMs);
    if (!hasBothEnds && durationMs !== statedMs) return [];
    previousEndMs = startMs + durationMs;
    return { startMs, durationMs };
  });
}
