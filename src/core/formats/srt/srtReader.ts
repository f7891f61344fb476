import { FIX_RANGES } from '../../telemetry/fixRanges';
import { CHANNELS, LOG_CHANNELS } from '../../telemetry/channels';
import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { isValidPosition } from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import { hasAnyValue, type TelemetryLog } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { listRateParts, MAX_LISTED_GAP_COUNT, type MissingPart } from '../missingParts';
import { clearValuesOutside, QUANTITIES } from '../table/quantities';
import { getChannelValueIndex, SRT_KEY_INDEXES } from './srtKeys';
import { createSrtLapCollector } from './srtLapCollector';
import { createSrtScanner } from './srtScanner';

const KEY = SRT_KEY_INDEXES;
const SPEED_VALUE_INDEX = getChannelValueIndex('speedKmh');

/** In a file without `fix_age_ms`, an unchanged position counts as a new fix after this long. */
const REPEATED_POSITION_INTERVAL_MS = 2000;
const MAX_BLOCK_STEP_MS = 2000;
const MAX_FIX_AGE_MS = QUANTITIES.fixAgeMs.range[1];
const MAX_REVERTED_BLOCK_COUNT = 100;
const SIZE_CHECK_SAMPLE_COUNT = 1024;
const MINUTES_PER_DAY = 1440;
const WALL_CLOCK_PATTERN = /(\d{4})-(\d\d)-(\d\d)[ T](\d\d):(\d\d):(\d\d)(?:[.,](\d{3}))?/;

interface SrtReader {
  /** A chunk can end at any byte. */
  pushChunk: (chunk: Uint8Array) => void;
  getBlockCount: () => number;
  /** Returns every whole block. The log is empty when there is none. */
  finishLog: () => TelemetryLog;
  /** Call after `finishLog`. */
  listMissingParts: () => MissingPart[];
}

function parseWallClockAsUtcMs(text: string): number | null {
  const match = WALL_CLOCK_PATTERN.exec(text);
  if (match === null) return null;
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute, second, Number(match[7] ?? 0));
}

function readGate(values: Float64Array): Gate | null {
  const gate: Gate = {
    latitudeDeg: values[KEY.gate_lat],
    longitudeDeg: values[KEY.gate_lon],
    headingDeg: values[KEY.gate_heading],
    halfWidthM: values[KEY.gate_half_width],
  };
  const isValid = isValidPosition(gate.latitudeDeg, gate.longitudeDeg) && gate.headingDeg >= 0 && gate.halfWidthM > 0;
  return isValid ? gate : null;
}

/** Halves the sample rate whenever the log exceeds `maxValueCount` values. */
export function createSrtReader(maxValueCount = Infinity): SrtReader {
  const timeMs = new ColumnBuilder();
  const channelColumns = LOG_CHANNELS.map((channel) => ({
    channel,
    valueIndex: getChannelValueIndex(channel),
    range: CHANNELS[channel].range,
    column: new ColumnBuilder(),
  }));
  const fixes = {
    timeMs: new ColumnBuilder(),
    latitudeDeg: new ColumnBuilder(),
    longitudeDeg: new ColumnBuilder(),
    speedKmh: new ColumnBuilder(),
    headingDeg: new ColumnBuilder(),
    altitudeM: new ColumnBuilder(),
    accuracyM: new ColumnBuilder(),
  };
  const flashTimesMs = new ColumnBuilder();
  const lapCollector = createSrtLapCollector();
  const allColumns = [timeMs, flashTimesMs, ...channelColumns.map(({ column }) => column), ...Object.values(fixes)];
  /** The columns' lengths before the last jump forward in time. */
  let lengthsBeforeJump: number[] | null = null;
  let firstWallClockMs: number | null = null;
  let utcOffsetMin: number | null = null;
  let gate: Gate | null = null;
  let durationMs = 0;
  let statedDurationMs = NaN;
  let isLastBlockWhole = true;
  let [blocksPerSample, skippedBlockCount] = [1, 0];

  function handleFirstBlockText(text: string): void {
    if (/\bGPS ?\(/.test(text)) {
      throw new FormatError(
        'unsupportedDialect',
        'the older DJI "GPS(...)" SRT dialect is not supported, because its coordinate order differs between models',
      );
    }
    firstWallClockMs ??= parseWallClockAsUtcMs(text);
  }

  function readFix(blockTimeMs: number, values: Float64Array): void {
    const latitudeDeg = values[KEY.latitude];
    const longitudeDeg = values[KEY.longitude];
    const fixAgeMs = values[KEY.fix_age_ms];
    const fixTimeMs = blockTimeMs - Math.round(fixAgeMs || 0);
    // After a fix with a future time, every fix up to that time would be rejected as out of order.
    if (fixAgeMs > MAX_FIX_AGE_MS || fixAgeMs < -MAX_BLOCK_STEP_MS) return;
    const intervalMs = fixTimeMs - fixes.timeMs.getLastValue();
    if (intervalMs <= 0 || !isValidPosition(latitudeDeg, longitudeDeg)) return;
    const isUnchanged =
      latitudeDeg === fixes.latitudeDeg.getLastValue() && longitudeDeg === fixes.longitudeDeg.getLastValue();
    if (Number.isNaN(fixAgeMs) && isUnchanged && intervalMs < REPEATED_POSITION_INTERVAL_MS) return;
    fixes.timeMs.pushValue(fixTimeMs);
    fixes.latitudeDeg.pushValue(latitudeDeg);
    fixes.longitudeDeg.pushValue(longitudeDeg);
    fixes.speedKmh.pushValue(values[SPEED_VALUE_INDEX]);
    fixes.headingDeg.pushValue(values[KEY.heading]);
    fixes.altitudeM.pushValue(values[KEY.abs_alt]);
    fixes.accuracyM.pushValue(values[KEY.fix_accuracy]);
  }

  /** After blocks with an invalid future time, every block up to that time would be rejected as out of order. */
  function revertInvalidJump(nextStartMs: number): boolean {
    if (lengthsBeforeJump === null || timeMs.getLastValue() - nextStartMs <= MAX_BLOCK_STEP_MS) return false;
    const [blockCount] = lengthsBeforeJump;
    const timesMs = timeMs.getValues();
    const isInsideJump = !(nextStartMs <= timesMs[blockCount - 1]) && nextStartMs < timesMs[blockCount];
    if (!isInsideJump || timeMs.length - blockCount > MAX_REVERTED_BLOCK_COUNT) return false;
    lengthsBeforeJump.forEach((length, index) => (allColumns[index].length = length));
    lengthsBeforeJump = null;
    return true;
  }

  function halveRate(): void {
    skippedBlockCount += timeMs.length >> 1;
    const hasSparseFixes = fixes.timeMs.length <= timeMs.length / 2;
    for (const column of [
      timeMs,
      ...channelColumns.map(({ column }) => column),
      ...(hasSparseFixes ? [] : Object.values(fixes)),
    ])
      column.halveRate();
    blocksPerSample *= 2;
    lengthsBeforeJump = null;
  }

  function addSample(startMs: number, values: Float64Array): void {
    if (
      timeMs.length % SIZE_CHECK_SAMPLE_COUNT === 0 &&
      allColumns.reduce((sum, { length }) => sum + length, 0) > maxValueCount
    )
      halveRate();
    timeMs.pushValue(startMs);
    for (let index = 0; index < channelColumns.length; index++) {
      const { column, valueIndex, range } = channelColumns[index];
      const value = values[valueIndex];
      // A column is padded only up to its last value, so that an absent channel takes no memory.
      if (!(value >= range[0] && value <= range[1])) continue;
      if (column.length !== timeMs.length - 1) column.setLength(timeMs.length - 1);
      column.pushValue(value);
    }
    readFix(startMs, values);
  }

  function handleBlock(startMs: number, endMs: number, values: Float64Array): void {
    const stepMs = startMs - timeMs.getLastValue();
    if (endMs < startMs || (stepMs <= 0 && !revertInvalidJump(startMs))) return;
    if (!(stepMs <= MAX_BLOCK_STEP_MS)) lengthsBeforeJump = allColumns.map(({ length }) => length);
    if (timeMs.length === 0) {
      utcOffsetMin ??= Math.abs(values[KEY.utc_offset_min]) < MINUTES_PER_DAY ? values[KEY.utc_offset_min] : null;
      gate ??= readGate(values);
      statedDurationMs = values[KEY.duration_ms];
    }
    if ((timeMs.length + skippedBlockCount) % blocksPerSample === 0) addSample(startMs, values);
    else skippedBlockCount++;
    durationMs = Math.min(endMs, startMs + MAX_BLOCK_STEP_MS);
    if (values[KEY.flash] === 1)
      flashTimesMs.pushValue(Number.isNaN(values[KEY.flash_ms]) ? startMs : values[KEY.flash_ms]);
    lapCollector.readBlock(startMs, durationMs, values);
  }

  const scanner = createSrtScanner({ handleBlock, handleFirstBlockText });

  return {
    pushChunk: scanner.pushChunk,
    getBlockCount: () => timeMs.length + skippedBlockCount,
    listMissingParts() {
      const parts: MissingPart[] = [];
      const maxStepMs = Math.max(MAX_BLOCK_STEP_MS, (2.5 * durationMs) / timeMs.length);
      const timesMs = timeMs.getValues();
      for (let index = 1; index < timesMs.length && parts.length < MAX_LISTED_GAP_COUNT; index++) {
        if (timesMs[index] - timesMs[index - 1] > maxStepMs)
          parts.push({ kind: 'gap', startMs: timesMs[index - 1], endMs: timesMs[index] });
      }
      const endMs = statedDurationMs > durationMs ? statedDurationMs : null;
      if (endMs !== null || !isLastBlockWhole) parts.push({ kind: 'end', startMs: durationMs, endMs, lapCount: 0 });
      return [...parts, ...listRateParts(timeMs.length + skippedBlockCount, timeMs.length, durationMs)];
    },
    finishLog() {
      isLastBlockWhole = scanner.finishInput();
      for (const column of allColumns) column.trimCapacity();
      const channels: TelemetryLog['channels'] = {};
      for (const { channel, column } of channelColumns) {
        if (column.length > 0) column.setLength(timeMs.length);
        if (hasAnyValue(column.getValues())) channels[channel] = column.getValues();
      }
      for (const [field, range] of Object.entries(FIX_RANGES)) {
        clearValuesOutside(fixes[field as keyof typeof FIX_RANGES].getValues(), range);
      }
      const firstBlockMs = timeMs.getValues()[0] ?? 0;
      return {
        format: 'srt',
        startEpochMs: firstWallClockMs === null ? null : firstWallClockMs - firstBlockMs - (utcOffsetMin ?? 0) * 60_000,
        utcOffsetMin,
        durationMs,
        timeMs: timeMs.getValues(),
        channels,
        fixes: {
          timeMs: fixes.timeMs.getValues(),
          latitudeDeg: fixes.latitudeDeg.getValues(),
          longitudeDeg: fixes.longitudeDeg.getValues(),
          speedKmh: fixes.speedKmh.getValues(),
          headingDeg: fixes.headingDeg.getValues(),
          altitudeM: fixes.altitudeM.getValues(),
          accuracyM: fixes.accuracyM.getValues(),
        },
        ...lapCollector.finishLaps(durationMs),
        flashTimesMs: [...flashTimesMs.getValues()],
        gate,
      };
    },
  };
}
