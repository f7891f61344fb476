import { PUBLIC_CHANNELS } from '../../telemetry/channels';
import { ABSENT_VALUES } from '../../telemetry/latestValues';
import { getLapEndMs, type Lap } from '../../telemetry/lap';
import {
  createChannelCursor,
  createFixSpeedCursor,
  interpolateCursorValue,
  type ColumnCursor,
} from '../../telemetry/logInterpolation';
import { SAMPLE_INTERVAL_MS, type ChannelValues } from '../../telemetry/sample';
import { findFloorIndex, getFix, type FixColumns, type TelemetryLog } from '../../telemetry/telemetryLog';
import { createFixSchedule, scheduleFix, type FixSchedule } from '../fixSchedule';
import { createLapCursor, findRunningLap, type LapCursor } from '../lapRecord';
import type { TextBuffer } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';
import { appendSrtBlock, createSrtLayout, type SrtLayout } from './srtWriter';

/** A little over one block, so that 10 Hz fixes with jitter all get a block. */
const MAX_FIX_WAIT_MS = 120;

/** A log, and the position that writing has reached in it. */
interface SrtExport {
  fixes: FixColumns;
  layout: SrtLayout;
  fixSchedule: FixSchedule;
  lapCursor: LapCursor;
  fixSpeedCursor: ColumnCursor;
  channelCursors: ColumnCursor[];
  lapByBlock: Map<number, Lap>;
  flashMsByBlock: Map<number, number>;
  /** Reused for each block. */
  values: ChannelValues;
}

/** A record goes in the first free block after its lap's end, or in an earlier one where the file ends too soon. */
function assignRecordBlocks(blockTimesMs: ArrayLike<number>, laps: readonly Lap[]): Map<number, Lap> {
  let blockIndex = -1;
  return new Map(
    [...laps]
      .sort((first, second) => getLapEndMs(first) - getLapEndMs(second) || first.index - second.index)
      .map((lap, lapIndex) => {
        const dueIndex = Math.max(blockIndex, findFloorIndex(blockTimesMs, getLapEndMs(lap))) + 1;
        blockIndex = Math.min(dueIndex, blockTimesMs.length - laps.length + lapIndex);
        return [blockIndex, lap];
      }),
  );
}

export function listBlockTimesMs({ timeMs, durationMs }: TelemetryLog): Float64Array {
  const endMs = Math.max(durationMs, (timeMs[timeMs.length - 1] ?? 0) + 1);
  return new Float64Array(Math.ceil(endMs / SAMPLE_INTERVAL_MS)).map((_, index) => index * SAMPLE_INTERVAL_MS);
}

function appendRecord(buffer: TextBuffer, source: SrtExport, index: number): void {
  const { values, channelCursors } = source;
  const timeMs = index * SAMPLE_INTERVAL_MS;
  const fixIndex = scheduleFix(source.fixSchedule, timeMs);
  const fix = fixIndex < 0 ? null : getFix(source.fixes, fixIndex, 'external');
  values.fix = fix;
  for (let channelIndex = 0; channelIndex < channelCursors.length; channelIndex++)
    values[channelCursors[channelIndex].channel] = interpolateCursorValue(channelCursors[channelIndex], timeMs);
  values.speedKmh = fix?.speedKmh ?? interpolateCursorValue(source.fixSpeedCursor, timeMs) ?? values.speedKmh;
  appendSrtBlock(buffer, source.layout, {
    index,
    values,
    fixAgeMs: fix && timeMs - fix.timeMs,
    runningLap: findRunningLap(source.lapCursor, timeMs),
    closedLap: source.lapByBlock.get(index) ?? null,
    flashMs: source.flashMsByBlock.get(index) ?? null,
  });
}

/** Resamples a log's channels to 100 ms blocks. Positions are not resampled: each keeps its time in `fix_age_ms`. */
export function buildSrtDocument(log: TelemetryLog): TextDocument {
  const blockTimesMs = listBlockTimesMs(log);
  const blockCount = blockTimesMs.length;
  const start = { startEpochMs: log.startEpochMs ?? 0, utcOffsetMin: log.utcOffsetMin ?? 0 };
  const channels = PUBLIC_CHANNELS.filter((channel) => channel === 'speedKmh' || log.channels[channel] !== undefined);
  const encodeRecords = createRecordEncoder(appendRecord, {
    fixes: log.fixes,
    layout: createSrtLayout(start, { gate: log.gate, durationMs: blockCount * SAMPLE_INTERVAL_MS, channels }),
    fixSchedule: createFixSchedule(log.fixes, MAX_FIX_WAIT_MS),
    lapCursor: createLapCursor(log),
    fixSpeedCursor: createFixSpeedCursor(log),
    channelCursors: channels.map((channel) => createChannelCursor(log, channel)),
    lapByBlock: assignRecordBlocks(blockTimesMs, [...log.laps, ...(log.replacedLaps ?? [])]),
    flashMsByBlock: new Map(
      log.flashTimesMs.map((flashMs) => [Math.min(blockCount - 1, Math.round(flashMs / SAMPLE_INTERVAL_MS)), flashMs]),
    ),
    values: { ...ABSENT_VALUES },
  });
  return { head: '', recordCount: blockCount, encodeRecords, tail: '' };
}
