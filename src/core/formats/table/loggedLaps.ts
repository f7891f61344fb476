import { getLapEndMs, type LapInterval, type LapKind } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import type { LapRecord } from '../lapRecord';
import type { YieldToEventLoop } from '../logReader';
import { listColumnLaps } from './lapColumn';
import type { Metadata } from './metadata';
import { measureChordM, type Path } from './path';
import type { SampleTable } from './sampleTable';

/** AiM's last marker is the end of the session, rounded. */
const SESSION_END_TOLERANCE_MS = 1000;
const MIN_LAP_MS = 1000;
const MAX_GROUP_RATIO = 1.03;
const MIN_DISTANCE_FRACTION = 0.94;
/** A gap at the line makes a lap time uncertain. Elsewhere, a gap this long can be a step of the logger's clock. */
const MAX_INNER_GAP_MS = 20_000;

/** A lap as a logger lists it, on the table's time axis. */
export type StatedLap = LapInterval & { isExcluded?: boolean };
type MeasuredLap = StatedLap & { distanceM: number; hasGap: boolean };

function listBeaconIntervals(timeMs: Float64Array, { beaconTimesMs, statedDurationMs }: Metadata): LapInterval[] {
  const endMs = Math.max(timeMs[timeMs.length - 1], timeMs[0] + (statedDurationMs ?? 0)) - SESSION_END_TOLERANCE_MS;
  const crossingsMs = beaconTimesMs
    .filter((beaconMs) => beaconMs > timeMs[0] && beaconMs < endMs)
    .sort((a, b) => a - b);
  return crossingsMs.slice(1).map((crossingMs, index) => ({
    startMs: crossingsMs[index],
    durationMs: crossingMs - crossingsMs[index],
  }));
}

function listIntervals(table: SampleTable, metadata: Metadata, path: Path): LapInterval[] {
  if (metadata.beaconTimesMs.length > 0) return listBeaconIntervals(table.timeMs, metadata);
  return listColumnLaps(table, metadata.durationMsByLapNumber, path);
}

function measureLap(path: Path, lap: StatedLap): MeasuredLap {
  const { startMs, durationMs } = lap;
  const { timeMs } = path;
  const endMs = startMs + durationMs;
  let distanceM = 0;
  let hasGap = false;
  let index = Math.max(0, findFloorIndex(timeMs, startMs - 1));
  for (const { length } = timeMs; index + 1 < length && timeMs[index] < endMs; index++) {
    distanceM += measureChordM(path, index, index + 1);
    const isAtLine = timeMs[index] < startMs || timeMs[index + 1] >= endMs;
    if (timeMs[index + 1] - timeMs[index] > (isAtLine ? MAX_FIX_GAP_MS : MAX_INNER_GAP_MS)) hasGap = true;
  }
  return { ...lap, distanceM, hasGap };
}

/** The shortest lap of the largest group of laps that are about equally long. */
function findLapOfModalLength(laps: readonly MeasuredLap[]): MeasuredLap {
  const sortedLaps = [...laps].sort((a, b) => a.distanceM - b.distanceM);
  const distancesM = sortedLaps.map(({ distanceM }) => distanceM);
  const groupSizes = distancesM.map(
    (distanceM, index) => findFloorIndex(distancesM, distanceM * MAX_GROUP_RATIO) - index,
  );
  return sortedLaps[groupSizes.indexOf(groupSizes.reduce((a, b) => Math.max(a, b), 0))];
}

function classifyLoggedLap(lap: MeasuredLap, typicalLap: MeasuredLap, clockStepTimesMs: readonly number[]): LapKind {
  if (lap.isExcluded) return 'excluded';
  const hasClockStep = clockStepTimesMs[findFloorIndex(clockStepTimesMs, lap.startMs) + 1] < getLapEndMs(lap);
  if (lap.hasGap || hasClockStep) return 'gpsGap';
  const isShort = lap.distanceM < MIN_DISTANCE_FRACTION * typicalLap.distanceM;
  return isShort && lap.durationMs < typicalLap.durationMs ? 'partial' : 'timed';
}

/**
 * The complete laps that another logger recorded, on the table's time axis, and the count of those that it lists after
 * the last row. A false trigger gives no best lap.
 */
export async function listLoggedLaps(
  table: SampleTable,
  metadata: Metadata,
  path: Path,
  statedLaps: readonly StatedLap[] | undefined,
  yieldToEventLoop: YieldToEventLoop,
): Promise<{ laps: LapRecord[]; missingLapCount: number }> {
  const lastRowMs = table.timeMs[table.timeMs.length - 1];
  const intervals = (statedLaps ?? listIntervals(table, metadata, path)).filter(
    ({ durationMs }) => durationMs >= MIN_LAP_MS,
  );
  await yieldToEventLoop();
  const laps = intervals
    .filter((lap) => getLapEndMs(lap) <= lastRowMs + MAX_FIX_GAP_MS)
    .map((lap) => measureLap(path, lap));
  const typicalLap = findLapOfModalLength(laps);
  const lastLapNumber = table.columns.lapNumber?.[table.timeMs.length - 1] || Infinity;
  const isLastLapWhole = laps.some((lap) => getLapEndMs(lap) >= lastRowMs - MAX_FIX_GAP_MS);
  const laterLapNumbers = [...metadata.durationMsByLapNumber.keys()].filter(
    (lapNumber) => lapNumber >= lastLapNumber + Number(isLastLapWhole),
  );
  return {
    laps: laps.map((lap) => ({
      startMs: lap.startMs,
      durationMs: lap.durationMs,
      kind: classifyLoggedLap(lap, typicalLap, table.clockStepTimesMs),
      source: 'automatic',
    })),
    missingLapCount: intervals.length - laps.length + laterLapNumbers.length,
  };
}
