import { getLapEndMs, type Gate } from '../../telemetry/lap';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import { numberLaps, type LapRecord } from '../lapRecord';
import type { InputFormat, TelemetryFile, YieldToEventLoop } from '../logReader';
import { locateGate, orientGate } from './loggedGate';
import { listLoggedLaps } from './loggedLaps';
import { extractMeasurements, type Measurements } from './measurements';
import { parseMetadata, type Metadata, type MetadataEntries, type RecordingMetadata } from './metadata';
import type { Unit } from './quantities';
import { buildSampleTable, type RawColumn, type SampleTable } from './sampleTable';

/** Our GPX and VBO have rows only where there are fixes. Beyond this margin, the rows define the recording. */
const MAX_UNSAMPLED_MARGIN_MS = 5000;

/** What a format's reader takes from a file. */
interface FileContent {
  format: InputFormat;
  columns: readonly RawColumn[];
  entries: MetadataEntries;
  hasLocalTimes?: boolean;
  usualSpeedUnit?: Unit;
  /** Interprets the format's own record of the start/finish line. */
  findGate?: (fixes: FixColumns) => Gate | null;
}

/** The recording's extent and events on the table's time axis. */
interface Timeline {
  startMs: number;
  endMs: number;
  laps: LapRecord[];
  flashTimesMs: number[];
  gate: Gate | null;
}

/** Rows may have been deleted since the export, so events outside the remaining rows are dropped. */
function buildOwnTimeline({ timeMs, axisEpochMs }: SampleTable, recording: RecordingMetadata): Timeline {
  const originMs = axisEpochMs === 0 ? (recording.startEpochMs ?? 0) : 0;
  const getMarginMs = (marginMs: number): number => (Math.abs(marginMs) <= MAX_UNSAMPLED_MARGIN_MS ? marginMs : 0);
  const lastRowMs = timeMs[timeMs.length - 1];
  const startMs = Math.min(lastRowMs, timeMs[0] - getMarginMs(timeMs[0] - originMs));
  const endMs = lastRowMs + Math.max(0, getMarginMs(originMs + recording.durationMs - lastRowMs));
  const isInside = (eventMs: number): boolean => eventMs >= startMs && eventMs <= endMs;
  return {
    startMs,
    endMs,
    laps: recording.laps
      .map((lap) => ({ ...lap, startMs: originMs + lap.startMs }))
      .filter((lap) => isInside(getLapEndMs(lap))),
    flashTimesMs: recording.flashTimesMs.map((flashMs) => originMs + flashMs).filter(isInside),
    gate: recording.gate,
  };
}

function buildLoggerTimeline(
  table: SampleTable,
  metadata: Metadata,
  { fixes, path }: Measurements,
  findGate: FileContent['findGate'],
): Timeline {
  const laps = listLoggedLaps(table, metadata, path);
  const statedGate = findGate?.(fixes) ?? (metadata.gatePoint && orientGate(fixes, metadata.gatePoint));
  return {
    startMs: table.timeMs[0],
    endMs: table.timeMs[table.timeMs.length - 1],
    laps,
    flashTimesMs: [],
    gate: statedGate ?? locateGate(fixes, laps),
  };
}

function shiftTimes(timesMs: Float64Array, offsetMs: number): Float64Array {
  for (let index = 0; index < timesMs.length; index++) timesMs[index] += offsetMs;
  return timesMs;
}

/** The part of reading that every format but SRT shares. Yields between its passes, and overwrites `columns`. */
export async function buildTelemetryFile(
  content: FileContent,
  yieldToEventLoop: YieldToEventLoop,
): Promise<TelemetryFile> {
  const { format, columns, entries, hasLocalTimes = false, usualSpeedUnit, findGate } = content;
  const metadata = parseMetadata(entries);
  const { recording, headerTime } = metadata;
  const table = await buildSampleTable(columns, yieldToEventLoop);
  const measurements = await extractMeasurements(table, usualSpeedUnit, yieldToEventLoop);
  await yieldToEventLoop();
  const { fixes, channels } = measurements;
  if (recording === null && fixes.timeMs.length + Object.keys(channels).length === 0) {
    throw new FormatError('invalidContent', 'no row has a position, a speed or an engine value');
  }
  const { startMs, endMs, laps, flashTimesMs, gate } =
    recording === null
      ? buildLoggerTimeline(table, metadata, measurements, findGate)
      : buildOwnTimeline(table, recording);
  const axisEpochMs = table.axisEpochMs === 0 ? 0 : (recording?.startEpochMs ?? table.axisEpochMs);
  const statedTime = recording === null ? headerTime : null;
  const startTime = axisEpochMs === null ? statedTime : { epochMs: axisEpochMs + startMs, isLocal: hasLocalTimes };
  return {
    name: metadata.name,
    isStartLocal: startTime?.isLocal ?? false,
    hasLapKinds: recording !== null,
    log: {
      format,
      startEpochMs: startTime?.epochMs ?? null,
      utcOffsetMin: recording?.utcOffsetMin ?? null,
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
