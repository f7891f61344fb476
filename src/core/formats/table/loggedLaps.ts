import type { LapKind } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import type { LapRecord } from '../lapRecord';
import { findMedian } from './median';
import type { Metadata } from './metadata';
import { measureChordM, type Path } from './path';
import type { SampleTable } from './sampleTable';

/** A lap column changes at the first fix after the crossing. */
const MAX_LAP_COLUMN_DELAY_MS = MAX_FIX_GAP_MS;
/** AiM's last marker is the end of the session, rounded. */
const SESSION_END_TOLERANCE_MS = 1000;
const MIN_LAP_MS = 1000;
const MIN_DISTANCE_FRACTION = 0.94;
/** A gap at the line makes a lap time uncertain. Elsewhere, a gap this long can be a step of the logger's clock. */
const MAX_INNER_GAP_MS = 20_000;

type Interval = Pick<LapRecord, 'startMs' | 'durationMs'>;

function listBeaconIntervals(timeMs: Float64Array, beaconTimesMs: readonly number[]): Interval[] {
  const endMs = timeMs[timeMs.length - 1] - SESSION_END_TOLERANCE_MS;
  const crossingsMs = beaconTimesMs.filter((beaconMs) => beaconMs > timeMs[0] && beaconMs < endMs);
  return crossingsMs.slice(1).map((crossingMs, index) => ({
    startMs: crossingsMs[index],
    durationMs: crossingMs - crossingsMs[index],
  }));
}

/** A lap is complete when the column changes at both of its ends. An absent number, or 0, is no lap. */
function listColumnIntervals(timeMs: Float64Array, lapNumbers: Float64Array): (Interval & { lapNumber: number })[] {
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

function listIntervals({ timeMs, columns }: SampleTable, metadata: Metadata): Interval[] {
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

function measureLap(path: Path, { startMs, durationMs }: Interval): { distanceM: number; hasGap: boolean } {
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
  return { distanceM, hasGap };
}

/** The complete laps that another logger recorded, on the table's time axis. A false trigger gives no best lap. */
export function listLoggedLaps(table: SampleTable, metadata: Metadata, path: Path): LapRecord[] {
  const laps = listIntervals(table, metadata)
    .filter(({ durationMs }) => durationMs >= MIN_LAP_MS)
    .map((interval) => ({ interval, ...measureLap(path, interval) }));
  const medianDistanceM = findMedian(laps.map(({ distanceM }) => distanceM));
  const medianDurationMs = findMedian(laps.map(({ interval }) => interval.durationMs));
  return laps.map(({ interval, distanceM, hasGap }) => {
    const isShort = distanceM < MIN_DISTANCE_FRACTION * medianDistanceM && interval.durationMs < medianDurationMs;
    const kind: LapKind = isShort ? 'partial' : 'timed';
    return { ...interval, kind: hasGap ? 'gpsGap' : kind, source: 'automatic' };
  });
}
