import { getLapEndMs, type Gate } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { numberLaps, type LapRecord } from '../lapRecord';
import type { InputFormat, TelemetryFile, YieldToEventLoop } from '../logReader';
import { listRateParts, MAX_LISTED_GAP_COUNT, type MissingPart } from '../missingParts';
import { parseDateTime, type DateTime } from '../timeParsers';
import { getTimeOfDayMs, MS_PER_DAY } from '../timeText';
import { locateGate, orientGate } from './loggedGate';
import { listLoggedLaps, type StatedLap } from './loggedLaps';
import { extractMeasurements, type Measurements } from './measurements';
import { parseMetadata, type Metadata, type MetadataEntries, type RecordingMetadata } from './metadata';
import type { Unit } from './quantities';
import type { ReadLosses } from './rowBuffer';
import { buildSampleTable, type RawColumn, type SampleTable } from './sampleTable';

/** Our GPX and VBO have rows only where there are fixes. Beyond this margin, the rows define the recording. */
const MAX_UNSAMPLED_MARGIN_MS = 5000;
const MS_PER_HOUR = 3_600_000;
/** A header's time is rounded, and from another clock than the rows. */
const HEADER_TIME_TOLERANCE_MS = 5 * 60_000;
const NO_LOSSES: ReadLosses = { damageRowIndexes: [], invalidValueCount: 0, mergedRowCount: 0 };

/** What a format's reader takes from a file. */
interface FileContent {
  format: InputFormat;
  columns: readonly RawColumn[];
  entries: MetadataEntries;
  losses?: ReadLosses;
  /** The first text of each time column. */
  timeTexts?: readonly string[];
  defaultSpeedUnit?: Unit;
  statedLaps?: readonly StatedLap[];
  /** Interprets the format's own record of the start/finish line. */
  findGate?: (fixes: FixColumns) => Gate | null;
}

/** The recording's extent and events on the table's time axis. */
interface Timeline {
  startMs: number;
  endMs: number;
  /** The time of the last row that the header implies. */
  statedEndMs: number | null;
  laps: LapRecord[];
  /** The laps that the header lists after the last row. */
  missingLapCount: number;
  flashTimesMs: number[];
  gate: Gate | null;
  isGateInferred: boolean;
}

/** Rows may have been deleted since the export, so events outside the remaining rows are dropped. */
function buildOwnTimeline(
  { timeMs, axisEpochMs }: SampleTable,
  recording: RecordingMetadata,
  format: InputFormat,
): Timeline {
  const originMs = axisEpochMs === 0 ? (recording.startEpochMs ?? 0) : 0;
  const getMarginMs = (marginMs: number): number => (Math.abs(marginMs) <= MAX_UNSAMPLED_MARGIN_MS ? marginMs : 0);
  const lastRowMs = timeMs[timeMs.length - 1];
  const startMs = Math.min(lastRowMs, timeMs[0] - getMarginMs(timeMs[0] - originMs));
  const endMs = lastRowMs + Math.max(0, getMarginMs(originMs + recording.durationMs - lastRowMs));
  const isInside = (eventMs: number): boolean => eventMs >= startMs && eventMs <= endMs;
  return {
    startMs,
    endMs,
    statedEndMs: originMs + (format === 'csv' ? recording.durationMs : recording.lastFixMs),
    missingLapCount: recording.laps.filter((lap) => originMs + getLapEndMs(lap) > endMs + MAX_FIX_GAP_MS).length,
    laps: recording.laps
      .map((lap) => ({ ...lap, startMs: originMs + lap.startMs }))
      .filter((lap) => isInside(getLapEndMs(lap))),
    flashTimesMs: recording.flashTimesMs.map((flashMs) => originMs + flashMs).filter(isInside),
    gate: recording.gate,
    isGateInferred: false,
  };
}

async function buildLoggerTimeline(
  table: SampleTable,
  metadata: Metadata,
  { fixes, path }: Measurements,
  { findGate, statedLaps }: FileContent,
  yieldToEventLoop: YieldToEventLoop,
): Promise<Timeline> {
  const { laps, missingLapCount } = await listLoggedLaps(table, metadata, path, statedLaps, yieldToEventLoop);
  await yieldToEventLoop();
  const statedGate = findGate?.(fixes) ?? (metadata.gatePoint && orientGate(fixes, metadata.gatePoint));
  return {
    startMs: table.timeMs[0],
    endMs: table.timeMs[table.timeMs.length - 1],
    statedEndMs: metadata.statedDurationMs === undefined ? null : table.timeMs[0] + metadata.statedDurationMs,
    laps,
    missingLapCount,
    flashTimesMs: [],
    gate: statedGate ?? locateGate(fixes, laps),
    isGateInferred: !statedGate,
  };
}

/** An axis without a date counts from the start of the log, or from midnight if its first time follows the header's. */
function applyHeaderTime(headerTime: DateTime, firstRowMs: number): DateTime {
  const delayMs = getTimeOfDayMs(firstRowMs - headerTime.epochMs + HEADER_TIME_TOLERANCE_MS) - HEADER_TIME_TOLERANCE_MS;
  const maxDelayMs = firstRowMs > 3 * MS_PER_HOUR ? MS_PER_DAY / 2 : MS_PER_HOUR;
  const isTimeOfDay = firstRowMs > HEADER_TIME_TOLERANCE_MS && firstRowMs < MS_PER_DAY && delayMs <= maxDelayMs;
  return { ...headerTime, epochMs: headerTime.epochMs + (isTimeOfDay ? delayMs : 0) };
}

function findStartTime(
  { axisEpochMs }: SampleTable,
  { recording, headerTime }: Metadata,
  startMs: number,
  timeTexts: readonly string[] = [],
): DateTime | null {
  const originEpochMs = axisEpochMs === 0 ? 0 : (recording?.startEpochMs ?? axisEpochMs);
  if (originEpochMs === null)
    return recording === null && headerTime !== null ? applyHeaderTime(headerTime, startMs) : null;
  const rowTime = timeTexts.map((text) => parseDateTime(text)).find((time) => time !== null);
  return {
    epochMs: originEpochMs + startMs,
    // A column of Unix times takes precedence over a later column of text.
    isLocal: (rowTime?.isLocal ?? false) && !/^\d{10}/.test(timeTexts[0]),
    utcOffsetMin: (recording ?? rowTime)?.utcOffsetMin ?? null,
  };
}

function listMissingParts({ timeMs, fileTimesMs }: SampleTable, timeline: Timeline, losses: ReadLosses): MissingPart[] {
  const { startMs, statedEndMs, missingLapCount: lapCount } = timeline;
  const lastRowMs = timeMs[timeMs.length - 1] - startMs;
  const maxIntervalMs = Math.max(MAX_FIX_GAP_MS, (2.5 * lastRowMs) / timeMs.length);
  const innerRowIndexes = losses.damageRowIndexes.filter((rowIndex) => rowIndex < fileTimesMs.length);
  const gaps = innerRowIndexes
    .map((rowIndex) => ({
      kind: 'gap' as const,
      startMs: fileTimesMs[rowIndex - 1] - startMs,
      endMs: fileTimesMs[rowIndex] - startMs,
    }))
    .filter((gap) => gap.endMs - gap.startMs > maxIntervalMs && gap.startMs >= 0 && gap.endMs <= lastRowMs);
  const parts: MissingPart[] = gaps.slice(0, MAX_LISTED_GAP_COUNT);
  const endMs =
    statedEndMs !== null && statedEndMs - startMs - lastRowMs > maxIntervalMs ? statedEndMs - startMs : null;
  if (endMs !== null || lapCount > 0 || innerRowIndexes.length < losses.damageRowIndexes.length) {
    parts.push({ kind: 'end', startMs: lastRowMs, endMs, lapCount });
  }
  const count = losses.invalidValueCount + innerRowIndexes.length - gaps.length;
  if (count > 0) parts.push({ kind: 'values', count });
  return [...parts, ...listRateParts(timeMs.length + losses.mergedRowCount, timeMs.length, lastRowMs)];
}

function shiftTimes(timesMs: Float64Array, offsetMs: number): Float64Array {
  for (let index = 0, { length } = timesMs; index < length; index++) timesMs[index] += offsetMs;
  return timesMs;
}

/** The part of reading that every format but SRT shares. Yields between its passes, and overwrites `columns`. */
export async function buildTelemetryFile(
  content: FileContent,
  yieldToEventLoop: YieldToEventLoop,
): Promise<TelemetryFile> {
  const { format, columns, entries, losses = NO_LOSSES, defaultSpeedUnit } = content;
  const metadata = parseMetadata(entries);
  const { recording } = metadata;
  const isOwnExport = recording !== null;
  const table = await buildSampleTable(columns, isOwnExport, yieldToEventLoop);
  const measurements = await extractMeasurements(table, { defaultSpeedUnit, isOwnExport }, yieldToEventLoop);
  await yieldToEventLoop();
  const { fixes, channels } = measurements;
  if (recording === null && fixes.timeMs.length + Object.keys(channels).length === 0) {
    throw new FormatError('noSamples', 'no row has a position, a speed or an engine value');
  }
  const timeline = isOwnExport
    ? buildOwnTimeline(table, recording, format)
    : await buildLoggerTimeline(table, metadata, measurements, content, yieldToEventLoop);
  await yieldToEventLoop();
  const { startMs, endMs, laps, flashTimesMs, gate } = timeline;
  const startTime = findStartTime(table, metadata, startMs, content.timeTexts);
  return {
    name: metadata.name,
    trackName: metadata.trackName,
    isGateInferred: timeline.isGateInferred,
    missingParts: listMissingParts(table, timeline, losses),
    isStartLocal: startTime?.isLocal ?? false,
    hasLapKinds: isOwnExport,
    log: {
      format,
      startEpochMs: startTime?.epochMs ?? null,
      utcOffsetMin: startTime?.utcOffsetMin ?? null,
      durationMs: endMs - startMs,
      timeMs: shiftTimes(table.timeMs, -startMs),
      channels,
      fixes: { ...fixes, timeMs: shiftTimes(fixes.timeMs, -startMs) },
      laps: numberLaps(laps.map((lap) => ({ ...lap, startMs: lap.startMs - startMs }))),
      flashTimesMs: flashTimesMs.map((flashMs) => flashMs - startMs),
      gate,
    },
  };
}
