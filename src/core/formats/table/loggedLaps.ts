import { getLapEndMs, type LapInterval, type LapKind } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import type { LapRecord } from '../lapRecord';
import type { Metadata } from './metadata';
import { measureChordM, type Path } from './path';
import type { SampleTable } from './sampleTable';

/** A lap column changes at the first fix after the crossing. */
const MAX_LAP_COLUMN_DELAY_MS = MAX_FIX_GAP_MS;
/** AiM's last marker is the end of the session, rounded. */
const SESSION_END_TOLERANCE_MS = 1000;
const MIN_LAP_MS = 1000;
const MAX_GROUP_RATIO = 1.03;
const MIN_DISTANCE_FRACTION = 0.94;
/** A gap at the line makes a lap time uncertain. Elsewhere, a gap this long can be a step of the logger's clock. */
const MAX_INNER_GAP_MS = 20_000;

type MeasuredLap = LapInterval & { distanceM: number; hasGap: boolean };

function listBeaconIntervals(timeMs: Float64Array, beaconTimesMs: readonly number[]): LapInterval[] {
  const endMs = timeMs[timeMs.length - 1] - SESSION_END_TOLERANCE_MS;
  const crossingsMs = beaconTimesMs
    .filter((beaconMs) => beaconMs > timeMs[0] && beaconMs < endMs)
    .sort((a, b) => a - b);
  return crossingsMs.slice(1).map((crossingMs, index) => ({
    startMs: crossingsMs[index],
    durationMs: crossingMs - crossingsMs[index],
  }));
}

/** A lap is complete when the column changes at both of its ends. An absent number, or 0, is no lap. */
function listColumnIntervals(timeMs: Float64Array, lapNumbers: Float64Array): (LapInterval & { lapNumber: number })[] {
  const intervals = [];
  let startMs: number | null = null;
  for (let index = 1; index < timeMs.length; index++) {
    const lapNumber = lapNumbers[index - 1] || 0;
    if (lapNumber === (lapNumbers[index] || 0)) continue;
    if (lapNumber > 0 && startMs !== null) intervals.push({ lapNumber, startMs, durationMs: timeMs[index] - startMs });
    startMs = timeMs[index];
  }
  return intervals;
}

function listIntervals({ timeMs, columns }: SampleTable, metadata: Metadata): LapInterval[] {
  if (metadata.beaconTimesMs.length > 0) return listBeaconIntervals(timeMs, metadata.beaconTimesMs);
  if (columns.lapNumber === undefined) return [];
  const preferStated = (columnMs: number, statedMs = NaN): number =>
    Math.abs(statedMs - columnMs) <= MAX_LAP_COLUMN_DELAY_MS ? statedMs : columnMs;
  let previousEndMs = metadata.durationMsByLapNumber.get(0);
  return listColumnIntervals(timeMs, columns.lapNumber).map((interval) => {
    const startMs = preferStated(interval.startMs, previousEndMs);
    const durationMs = preferStated(interval.durationMs, metadata.durationMsByLapNumber.get(interval.lapNumber));
    previousEndMs = startMs + durationMs;
    return { startMs, durationMs };
  });
}

function measureLap(path: Path, { startMs, durationMs }: LapInterval): MeasuredLap {
  const { timeMs } = path;
  const endMs = startMs + durationMs;
  let distanceM = 0;
  let hasGap = false;
  let index = Math.max(0, findFloorIndex(timeMs, startMs - 1));
  for (; index + 1 < timeMs.length && timeMs[index] < endMs; index++) {
    distanceM += measureChordM(path, index, index + 1);
    const isAtLine = timeMs[index] < startMs || timeMs[index + 1] >= endMs;
    if (timeMs[index + 1] - timeMs[index] > (isAtLine ? MAX_FIX_GAP_MS : MAX_INNER_GAP_MS)) hasGap = true;
  }
  return { startMs, durationMs, distanceM, hasGap };
}

/** The shortest lap of the largest group of laps that are about equally long. */
function findLapOfUsualLength(laps: readonly MeasuredLap[]): MeasuredLap {
  const sortedLaps = [...laps].sort((a, b) => a.distanceM - b.distanceM);
  const distancesM = sortedLaps.map(({ distanceM }) => distanceM);
  const groupSizes = distancesM.map(
    (distanceM, index) => findFloorIndex(distancesM, distanceM * MAX_GROUP_RATIO) - index,
  );
  return sortedLaps[groupSizes.indexOf(groupSizes.reduce((a, b) => Math.max(a, b), 0))];
}

function classifyLoggedLap(lap: MeasuredLap, typicalLap: MeasuredLap, clockStepTimesMs: readonly number[]): LapKind {
  const hasClockStep = clockStepTimesMs[findFloorIndex(clockStepTimesMs, lap.startMs) + 1] < getLapEndMs(lap);
  if (lap.hasGap || hasClockStep) return 'gpsGap';
  const isShort = lap.distanceM < MIN_DISTANCE_FRACTION * typicalLap.distanceM;
  return isShort && lap.durationMs < typicalLap.durationMs ? 'partial' : 'timed';
}

/** The complete laps that another logger recorded, on the table's time axis. A false trigger gives no best lap. */
export function listLoggedLaps(table: SampleTable, metadata: Metadata, path: Path): LapRecord[] {
  const laps = listIntervals(table, metadata)
    .filter(({ durationMs }) => durationMs >= MIN_LAP_MS)
    .map((interval) => measureLap(path, interval));
  const typicalLap = findLapOfUsualLength(laps);
  return laps.map((lap) => ({
    startMs: lap.startMs,
    durationMs: lap.durationMs,
    kind: classifyLoggedLap(lap, typicalLap, table.clockStepTimesMs),
    source: 'automatic',
  }));
}
