import { FIX_RANGES, isInRange, type Range } from '../telemetry/fixRanges';
import { isValidPosition } from '../telemetry/geodesy';
import { getLapEndMs, type Gate, type Lap, type RunningLap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { numberLaps } from './lapRecord';
import { MAX_DURATION_MS } from './limits';
import { QUANTITIES } from './table/quantities';

/** A logger's stated times can differ from its rows by this much. */
const EVENT_TOLERANCE_MS = 5000;
const HALF_WIDTH_RANGE_M: Range = [0.1, 500];
/** Excludes 0, the start with which a log without a date is written. */
const START_RANGE_MS: Range = [1, QUANTITIES.utcTimeMs.range[1]];
const UTC_OFFSET_RANGE_MIN: Range = [-1439, 1439];

function isIntegerInRange(value: number | null, range: Range): boolean {
  return value !== null && Number.isInteger(value) && isInRange(value, range);
}

/** The laps that end within `eventRangeMs`, each after the one before it. */
function selectLaps(laps: readonly Lap[], eventRangeMs: Range): Lap[] {
  const selectedLaps: Lap[] = [];
  let previousEndMs = -Infinity;
  for (const lap of [...laps].sort((a, b) => getLapEndMs(a) - getLapEndMs(b))) {
    const endMs = getLapEndMs(lap);
    if (!isIntegerInRange(lap.durationMs, [1, MAX_DURATION_MS]) || !isIntegerInRange(endMs, eventRangeMs)) continue;
    if (endMs <= previousEndMs || lap.startMs < previousEndMs - EVENT_TOLERANCE_MS) continue;
    selectedLaps.push(lap);
    previousEndMs = endMs;
  }
  return numberLaps(selectedLaps);
}

function isPlausibleRunningLap({ index, startMs }: RunningLap): boolean {
  return (
    isIntegerInRange(index, QUANTITIES.lapNumber.range) &&
    isIntegerInRange(startMs, [-MAX_DURATION_MS, MAX_DURATION_MS])
  );
}

export function isPlausibleGate({ latitudeDeg, longitudeDeg, headingDeg, halfWidthM }: Gate): boolean {
  return (
    isValidPosition(latitudeDeg, longitudeDeg) &&
    isInRange(headingDeg, FIX_RANGES.headingDeg) &&
    isInRange(halfWidthM, HALF_WIDTH_RANGE_M)
  );
}

/** Drops a start, lap, flash or gate that a damaged file states and that no recording can have. */
export function keepPlausibleEvents(log: TelemetryLog): TelemetryLog {
  const { startEpochMs, utcOffsetMin, replacedLaps, runningLaps, gate } = log;
  const eventRangeMs: Range = [-EVENT_TOLERANCE_MS, log.durationMs + EVENT_TOLERANCE_MS];
  const flashTimesMs = new Set(log.flashTimesMs.filter((flashMs) => isIntegerInRange(flashMs, eventRangeMs)));
  return {
    ...log,
    startEpochMs: isIntegerInRange(startEpochMs, START_RANGE_MS) ? startEpochMs : null,
    utcOffsetMin: isIntegerInRange(utcOffsetMin, UTC_OFFSET_RANGE_MIN) ? utcOffsetMin : null,
    laps: selectLaps(log.laps, eventRangeMs),
    replacedLaps: replacedLaps && selectLaps(replacedLaps, eventRangeMs),
    runningLaps: runningLaps?.filter(isPlausibleRunningLap),
    flashTimesMs: [...flashTimesMs].sort((a, b) => a - b),
    gate: gate !== null && isPlausibleGate(gate) ? gate : null,
  };
}
