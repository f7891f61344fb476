import { convertToFiniteOrNull } from '../runtime/finiteNumber';
import { CHANNELS, PUBLIC_CHANNELS, type LogChannel, type PublicChannel } from './channels';
import type { Gate, Lap, RunningLap } from './lap';
import type { GnssFix } from './sample';

/** What a log can contain, as Session detail and `companion inspect` list it. */
export type ChannelName = 'position' | 'altitudeM' | PublicChannel;

/** Distinct fixes at the times they were measured, strictly increasing. An unknown value is NaN. */
export interface FixColumns {
  timeMs: Float64Array;
  latitudeDeg: Float64Array;
  longitudeDeg: Float64Array;
  speedKmh: Float64Array;
  headingDeg: Float64Array;
  altitudeM: Float64Array;
  accuracyM: Float64Array;
}

/** A loaded session, whatever file it came from. All times are relative to the start of the recording. */
export interface TelemetryLog {
  format: string;
  /** Null when the file has no date. Without `utcOffsetMin`, a local time in the file is read as UTC. */
  startEpochMs: number | null;
  utcOffsetMin: number | null;
  durationMs: number;
  /** One entry per sample, strictly increasing. */
  timeMs: Float64Array;
  /** Parallel to `timeMs`, with NaN for an absent value. A channel without any value is omitted. */
  channels: Partial<Record<LogChannel, Float64Array>>;
  fixes: FixColumns;
  /** The complete laps that the file itself records, in order. */
  laps: Lap[];
  /** Manual laps that the file keeps after it was timed from its positions. */
  replacedLaps?: Lap[];
  /** The lap timer as the samples show it, in order, including a lap that was still running at STOP. */
  runningLaps?: (RunningLap & { endMs: number })[];
  flashTimesMs: number[];
  gate: Gate | null;
}

export function getFix(fixes: FixColumns, index: number, source: GnssFix['source']): GnssFix {
  return {
    timeMs: fixes.timeMs[index],
    latitudeDeg: fixes.latitudeDeg[index],
    longitudeDeg: fixes.longitudeDeg[index],
    altitudeM: convertToFiniteOrNull(fixes.altitudeM[index]),
    speedKmh: convertToFiniteOrNull(fixes.speedKmh[index]),
    headingDeg: convertToFiniteOrNull(fixes.headingDeg[index]),
    accuracyM: convertToFiniteOrNull(fixes.accuracyM[index]),
    source,
  };
}

export function hasAnyValue(column: Float64Array): boolean {
  return column.some((value) => !Number.isNaN(value));
}

export function listChannelNames(log: TelemetryLog): ChannelName[] {
  const names: ChannelName[] = [];
  if (log.fixes.timeMs.length > 0) names.push('position');
  if (hasAnyValue(log.fixes.altitudeM)) names.push('altitudeM');
  return [...names, ...PUBLIC_CHANNELS.filter((channel) => log.channels[channel] !== undefined)];
}

export function getChannelLabel(name: ChannelName): string {
  if (name === 'position') return 'GPS position';
  return name === 'altitudeM' ? 'Altitude' : CHANNELS[name].label;
}

/** Ignores NaN. Returns null when the column has no value. */
export function findMaxValue(column: Float64Array | undefined): number | null {
  if (column === undefined) return null;
  let maxValue = -Infinity;
  for (let index = 0, { length } = column; index < length; index++)
    if (column[index] > maxValue) maxValue = column[index];
  return maxValue === -Infinity ? null : maxValue;
}

/** Index of the last entry of `sortedColumn` that is at most `value`, or -1. */
export function findFloorIndex(sortedColumn: ArrayLike<number>, value: number): number {
  let lowIndex = 0;
  let highIndex = sortedColumn.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (sortedColumn[middleIndex] <= value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}
