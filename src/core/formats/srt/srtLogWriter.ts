import { PUBLIC_CHANNELS } from '../../telemetry/channels';
import { ABSENT_VALUES } from '../../telemetry/latestValues';
import { getLapEndMs, type Lap } from '../../telemetry/lap';
import { createChannelInterpolator } from '../../telemetry/logInterpolation';
import { SAMPLE_INTERVAL_MS, type GnssFix } from '../../telemetry/sample';
import { findFloorIndex, type FixColumns, type TelemetryLog } from '../../telemetry/telemetryLog';
import { createFixSchedule } from '../fixSchedule';
import { createRunningLapFinder } from '../lapRecord';
import type { TextBuffer } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';
import { createSrtAppender } from './srtWriter';

/** A little over one block, so that 10 Hz fixes with jitter all get a block. */
const MAX_FIX_WAIT_MS = 120;

function replaceNaNWithNull(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

function getFix(fixes: FixColumns, index: number): GnssFix {
  return {
    timeMs: fixes.timeMs[index],
    latitudeDeg: fixes.latitudeDeg[index],
    longitudeDeg: fixes.longitudeDeg[index],
    altitudeM: replaceNaNWithNull(fixes.altitudeM[index]),
    speedKmh: replaceNaNWithNull(fixes.speedKmh[index]),
    headingDeg: replaceNaNWithNull(fixes.headingDeg[index]),
    accuracyM: replaceNaNWithNull(fixes.accuracyM[index]),
    source: 'external',
  };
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

/** Resamples a log's channels to 100 ms blocks. Positions are not resampled: each keeps its time in `fix_age_ms`. */
export function buildSrtDocument(log: TelemetryLog): TextDocument {
  const blockTimesMs = listBlockTimesMs(log);
  const blockCount = blockTimesMs.length;
  const start = { startEpochMs: log.startEpochMs ?? 0, utcOffsetMin: log.utcOffsetMin ?? 0 };
  const scheduleFix = createFixSchedule(log.fixes, MAX_FIX_WAIT_MS);
  const findRunningLap = createRunningLapFinder(log);
  const lapByBlock = assignRecordBlocks(blockTimesMs, [...log.laps, ...(log.replacedLaps ?? [])]);
  const flashMsByBlock = new Map(
    log.flashTimesMs.map((flashMs) => [Math.min(blockCount - 1, Math.round(flashMs / SAMPLE_INTERVAL_MS)), flashMs]),
  );
  const channels = PUBLIC_CHANNELS.filter((channel) => channel === 'speedKmh' || log.channels[channel] !== undefined);
  const interpolators = channels.map((channel) => createChannelInterpolator(log, channel));
  const appendBlock = createSrtAppender(start, {
    gate: log.gate,
    durationMs: blockCount * SAMPLE_INTERVAL_MS,
    channels,
  });
  const values = { ...ABSENT_VALUES };

  function appendRecord(buffer: TextBuffer, index: number): void {
    const timeMs = blockTimesMs[index];
    const fixIndex = scheduleFix(timeMs);
    const fix = fixIndex < 0 ? null : getFix(log.fixes, fixIndex);
    values.fix = fix;
    for (let channelIndex = 0; channelIndex < channels.length; channelIndex++)
      values[channels[channelIndex]] = interpolators[channelIndex](timeMs);
    values.speedKmh = fix?.speedKmh ?? values.speedKmh;
    appendBlock(buffer, {
      index,
      values,
      fixAgeMs: fix && timeMs - fix.timeMs,
      runningLap: findRunningLap(timeMs),
      closedLap: lapByBlock.get(index) ?? null,
      flashMs: flashMsByBlock.get(index) ?? null,
    });
  }

  return { head: '', recordCount: blockCount, encodeRecords: createRecordEncoder(appendRecord), tail: '' };
}
