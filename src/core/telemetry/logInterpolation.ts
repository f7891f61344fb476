import { CHANNELS, type LogChannel } from './channels';
import { wrapAngleDeg, type GeoPoint } from './geodesy';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from './sample';
import { findFloorIndex, hasAnyValue, type FixColumns, type TelemetryLog } from './telemetryLog';

const MAX_SCANNED_ROW_COUNT = 8;

/** Returns null where the log has no value. */
export type Interpolator<Value> = (timeMs: number) => Value | null;

/**
 * Linear between the nearest values on each side, when they are at most `maxGapMs` apart, or the earlier one if `isStep`.
 * Skips NaN.
 */
export function interpolateColumn(
  timesMs: Float64Array,
  values: Float64Array,
  timeMs: number,
  maxGapMs: number,
  isStep = false,
  floorIndex = findFloorIndex(timesMs, timeMs),
): number | null {
  let beforeIndex = floorIndex;
  let afterIndex = beforeIndex + 1;
  while (beforeIndex > 0 && Number.isNaN(values[beforeIndex]) && timeMs - timesMs[beforeIndex] <= maxGapMs)
    beforeIndex--;
  if (beforeIndex < 0 || Number.isNaN(values[beforeIndex])) return null;
  const beforeMs = timesMs[beforeIndex];
  for (; afterIndex < timesMs.length && timesMs[afterIndex] - beforeMs <= maxGapMs; afterIndex++) {
    if (Number.isNaN(values[afterIndex])) continue;
    const fraction = isStep ? 0 : (timeMs - beforeMs) / (timesMs[afterIndex] - beforeMs);
    return values[beforeIndex] + fraction * (values[afterIndex] - values[beforeIndex]);
  }
  // The last value before a gap covers its own sample.
  return timeMs - beforeMs < SAMPLE_INTERVAL_MS ? values[beforeIndex] : null;
}

/** A channel's values, and the row of the last interpolation. */
export interface ColumnCursor {
  readonly channel: LogChannel;
  readonly timesMs: Float64Array;
  readonly values: Float64Array | undefined;
  readonly maxGapMs: number;
  readonly isStep: boolean;
  index: number;
}

type InterpolatedLog = TelemetryLog & { trajectory?: FixColumns };

function createColumnCursor(
  timesMs: Float64Array,
  values: Float64Array | undefined,
  channel: LogChannel,
): ColumnCursor {
  const { maxGapMs, interpolation } = CHANNELS[channel];
  return { channel, timesMs, values, maxGapMs, isStep: interpolation === 'step', index: 0 };
}

export function createChannelCursor(log: TelemetryLog, channel: LogChannel): ColumnCursor {
  return createColumnCursor(log.timeMs, log.channels[channel], channel);
}

/** The speed of the trajectory, else of the fixes. It precedes the samples' speed, which can repeat a late fix. */
export function createFixSpeedCursor(log: InterpolatedLog): ColumnCursor {
  const { timeMs, speedKmh } = log.trajectory ?? log.fixes;
  return createColumnCursor(timeMs, hasAnyValue(speedKmh) ? speedKmh : undefined, 'speedKmh');
}

/** Like `interpolateColumn`. Calls with increasing times need no binary search. */
export function interpolateCursorValue(cursor: ColumnCursor, timeMs: number): number | null {
  const { timesMs, values } = cursor;
  if (values === undefined) return null;
  let { index } = cursor;
  if (timesMs[index] <= timeMs && timeMs < timesMs[index + MAX_SCANNED_ROW_COUNT])
    while (timesMs[index + 1] <= timeMs) index++;
  else index = findFloorIndex(timesMs, timeMs);
  cursor.index = index;
  if (timesMs[index] === timeMs && !Number.isNaN(values[index])) return values[index];
  return interpolateColumn(timesMs, values, timeMs, cursor.maxGapMs, cursor.isStep, index);
}

export function createChannelInterpolator(log: InterpolatedLog, channel: LogChannel): Interpolator<number> {
  const sampleCursor = createChannelCursor(log, channel);
  if (channel !== 'speedKmh') return (timeMs) => interpolateCursorValue(sampleCursor, timeMs);
  const fixCursor = createFixSpeedCursor(log);
  return (timeMs) => interpolateCursorValue(fixCursor, timeMs) ?? interpolateCursorValue(sampleCursor, timeMs);
}

/** A cubic Hermite spline minus its chord, along one axis. The tangents are velocity × the chord's duration. */
export function computeSplineOffset(fraction: number, chord: number, startTangent: number, endTangent: number): number {
  return fraction * (1 - fraction) * ((1 - fraction) * (startTangent - chord) - fraction * (endTangent - chord));
}

/** The spline through fix `index` and the next, with tangents from their neighbors. */
function interpolateCoordinate(
  timesMs: Float64Array,
  coordinatesDeg: Float64Array,
  index: number,
  timeMs: number,
): number {
  const computeSlope = (fromIndex: number, toIndex: number): number =>
    wrapAngleDeg(coordinatesDeg[toIndex] - coordinatesDeg[fromIndex]) / (timesMs[toIndex] - timesMs[fromIndex]);
  const previousIndex = timesMs[index] - timesMs[index - 1] <= MAX_FIX_GAP_MS ? index - 1 : index;
  const followingIndex = timesMs[index + 2] - timesMs[index + 1] <= MAX_FIX_GAP_MS ? index + 2 : index + 1;
  const intervalMs = timesMs[index + 1] - timesMs[index];
  const fraction = (timeMs - timesMs[index]) / intervalMs;
  const chordDeg = wrapAngleDeg(coordinatesDeg[index + 1] - coordinatesDeg[index]);
  const startTangentDeg = computeSlope(previousIndex, index + 1) * intervalMs;
  const endTangentDeg = computeSlope(index, followingIndex) * intervalMs;
  const offsetDeg = computeSplineOffset(fraction, chordDeg, startTangentDeg, endTangentDeg);
  return wrapAngleDeg(coordinatesDeg[index] + fraction * chordDeg + offsetDeg);
}

/** A smooth path through the fixes. Null before the first fix, after the last, and in a gap of more than 2.5 s. */
export function interpolatePosition(fixes: FixColumns, timeMs: number): GeoPoint | null {
  const index = findFloorIndex(fixes.timeMs, timeMs);
  if (index < 0) return null;
  if (fixes.timeMs[index + 1] - fixes.timeMs[index] <= MAX_FIX_GAP_MS) {
    return {
      latitudeDeg: interpolateCoordinate(fixes.timeMs, fixes.latitudeDeg, index, timeMs),
      longitudeDeg: interpolateCoordinate(fixes.timeMs, fixes.longitudeDeg, index, timeMs),
    };
  }
  const isWithinSample = timeMs - fixes.timeMs[index] < SAMPLE_INTERVAL_MS;
  return isWithinSample ? { latitudeDeg: fixes.latitudeDeg[index], longitudeDeg: fixes.longitudeDeg[index] } : null;
}

/** Linear interpolation at increasing `newTimesMs`, between the values that are at most `maxGapMs` apart. Else NaN. */
export function resampleColumn(
  timesMs: Float64Array,
  values: Float64Array | undefined,
  newTimesMs: Float64Array,
  maxGapMs: number,
): Float64Array {
  const count = newTimesMs.length;
  const result = new Float64Array(count).fill(NaN);
  if (values === undefined) return result;
  const endIndex = findFloorIndex(timesMs, newTimesMs[count - 1] + maxGapMs) + 1;
  let [beforeMs, before, newIndex] = [-Infinity, NaN, 0];
  for (let index = Math.max(0, findFloorIndex(timesMs, newTimesMs[0] - maxGapMs)); index < endIndex; index++) {
    const value = values[index];
    if (Number.isNaN(value)) continue;
    const timeMs = timesMs[index];
    const slope = timeMs - beforeMs <= maxGapMs ? (value - before) / (timeMs - beforeMs) : NaN;
    for (; newIndex < count && newTimesMs[newIndex] <= timeMs; newIndex++)
      result[newIndex] = newTimesMs[newIndex] === timeMs ? value : before + slope * (newTimesMs[newIndex] - beforeMs);
    beforeMs = timeMs;
    before = value;
  }
  return result;
}
