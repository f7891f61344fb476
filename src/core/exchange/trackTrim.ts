import { numberLaps } from '../formats/lapRecord';
import { createLocalProjection } from '../telemetry/geodesy';
import { findMedianLap, getLapEndMs, isWholeLap, type Lap } from '../telemetry/lap';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { findFloorIndex, hasAnyValue, type FixColumns, type TelemetryLog } from '../telemetry/telemetryLog';

/** The pits and the paddock are within this distance of the rectangle around a lap. */
const PADDOCK_MARGIN_M = 500;
/** Less time away is a GPS error, not a trip. */
const MIN_TIME_AWAY_MS = 5000;

interface TrimmedLog {
  log: TelemetryLog;
  removedMs: number;
}

/** The lap of median duration, which neither a double press nor a lap that ran on into the trip home can be. */
function findTypicalLap(laps: readonly Lap[]): Lap | undefined {
  return findMedianLap(laps.some(isWholeLap) ? laps.filter(isWholeLap) : laps);
}

/** Marks each fix with 1 when it is at the track of `lap`. Null when the lap has no fixes. */
function markFixesAtTrack({ timeMs, latitudeDeg, longitudeDeg }: FixColumns, lap: Lap): Uint8Array | null {
  const startIndex = findFloorIndex(timeMs, lap.startMs) + 1;
  const endIndex = findFloorIndex(timeMs, getLapEndMs(lap)) + 1;
  if (startIndex >= endIndex) return null;
  const origin = { latitudeDeg: latitudeDeg[startIndex], longitudeDeg: longitudeDeg[startIndex] };
  const { getEastM, getNorthM } = createLocalProjection(origin);
  const marks = new Uint8Array(timeMs.length).fill(1);
  for (const offsetsM of [longitudeDeg.map(getEastM), latitudeDeg.map(getNorthM)]) {
    const lapOffsetsM = offsetsM.subarray(startIndex, endIndex);
    const minM = lapOffsetsM.reduce((a, b) => Math.min(a, b)) - PADDOCK_MARGIN_M;
    const maxM = lapOffsetsM.reduce((a, b) => Math.max(a, b)) + PADDOCK_MARGIN_M;
    offsetsM.forEach((offsetM, index) => (marks[index] &= Number(offsetM >= minM && offsetM <= maxM)));
  }
  return marks;
}

/** Each sample takes the mark of the fix before it. */
function markSamples({ timeMs, fixes }: TelemetryLog, fixMarks: Uint8Array): Uint8Array {
  let fixIndex = 0;
  return new Uint8Array(timeMs.length).map((_, sampleIndex) => {
    while (fixes.timeMs[fixIndex + 1] <= timeMs[sampleIndex]) fixIndex++;
    return fixMarks[fixIndex];
  });
}

function keepMarkedRows<Columns extends object>(columns: Columns, marks: Uint8Array): Columns {
  const entries = Object.entries(columns) as [string, Float64Array][];
  const keptEntries = entries.map(([name, values]) => [name, values.filter((_, index) => marks[index] === 1)]);
  return Object.fromEntries(keptEntries) as Columns;
}

/** The marked samples and fixes, with times that count from the first of those samples. */
function extractLog(log: TelemetryLog, sampleMarks: Uint8Array, fixMarks: Uint8Array): TelemetryLog {
  const { timeMs, ...channels } = keepMarkedRows({ timeMs: log.timeMs, ...log.channels }, sampleMarks);
  const fixes = keepMarkedRows(log.fixes, fixMarks);
  const originMs = timeMs[0];
  const endMs = Math.min(log.durationMs, timeMs[timeMs.length - 1] + SAMPLE_INTERVAL_MS);
  const shiftTime = (eventMs: number): number => eventMs - originMs;
  const isKept = (eventMs: number): boolean => eventMs >= originMs && eventMs <= endMs;
  const keepLaps = (laps: readonly Lap[]): Lap[] =>
    numberLaps(
      laps.filter((lap) => isKept(getLapEndMs(lap))).map((lap) => ({ ...lap, startMs: shiftTime(lap.startMs) })),
    );
  return {
    format: log.format,
    startEpochMs: log.startEpochMs === null ? null : log.startEpochMs + originMs,
    utcOffsetMin: log.utcOffsetMin,
    durationMs: endMs - originMs,
    timeMs: timeMs.map(shiftTime),
    channels: Object.fromEntries(Object.entries(channels).filter(([, values]) => hasAnyValue(values))),
    fixes: { ...fixes, timeMs: fixes.timeMs.map(shiftTime) },
    laps: keepLaps(log.laps),
    replacedLaps: keepLaps(log.replacedLaps ?? []),
    flashTimesMs: log.flashTimesMs.filter(isKept).map(shiftTime),
    gate: log.gate,
  };
}

/**
 * Leaves out what was recorded away from the track: before, between and after the laps. Returns null when there is
 * nothing to leave out, and for a log without laps, which has no track.
 */
export function trimToTrack(log: TelemetryLog): TrimmedLog | null {
  const lap = findTypicalLap(log.laps);
  const fixMarks = lap === undefined ? null : markFixesAtTrack(log.fixes, lap);
  if (fixMarks === null) return null;
  const sampleMarks = markSamples(log, fixMarks);
  const removedMs = sampleMarks.reduce(
    (totalMs, mark, index) => totalMs + (1 - mark) * ((log.timeMs[index + 1] ?? log.durationMs) - log.timeMs[index]),
    0,
  );
  if (removedMs < MIN_TIME_AWAY_MS || !sampleMarks.includes(1)) return null;
  return { log: extractLog(log, sampleMarks, fixMarks), removedMs };
}
