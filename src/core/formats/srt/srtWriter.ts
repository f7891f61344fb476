import { CHANNELS, LOG_CHANNELS, type LogChannel } from '../../telemetry/channels';
import { LAP_KINDS, LAP_SOURCES, type Gate, type Lap, type RunningLap } from '../../telemetry/lap';
import { SAMPLE_INTERVAL_MS, type ChannelValues } from '../../telemetry/sample';
import { defineField, encodeLiteral, type NumberField, type TextBuffer } from '../textBuffer';
import { appendClockTime, appendDateTime } from '../timeText';
import { roundCoordinate } from './srtRounding';

export const SRT_MIME_TYPE = 'application/x-subrip';

/** The lap keys of one block. Times are in recording time. */
interface BlockLaps {
  runningLap: RunningLap | null;
  /** The first block after a lap closes carries its record. */
  closedLap: Lap | null;
}

export interface SrtBlock extends BlockLaps {
  /** Starts at 0. The block covers 100 ms from `index` × 100 ms. */
  index: number;
  values: ChannelValues;
  /** The block's time minus the time at which `values.fix` was measured. */
  fixAgeMs: number | null;
  /** Onset of a sync flash in recording time. */
  flashMs: number | null;
}

export interface RecordingStart {
  startEpochMs: number;
  utcOffsetMin: number;
}

function definePair(key: string, decimalCount = 0): NumberField {
  return defineField(`[${key}: `, decimalCount, '] ');
}

const BLOCK_NUMBER = defineField('', 0, '\n');
const COMMA = encodeLiteral(',');
const ARROW = encodeLiteral(' --> ');
const FRAME_COUNT = defineField('\n<font size="28">FrameCnt: ', 0, `, DiffTime: ${SAMPLE_INTERVAL_MS}ms\n`);
const LATITUDE = definePair('latitude', 6);
const LONGITUDE = definePair('longitude', 6);
const RELATIVE_ALTITUDE = defineField('[rel_alt: ', 1, ' ');
const ALTITUDE = defineField('abs_alt: ', 1, '] ');
const LAP_NUMBER = defineField('[lap: ', 0, '] [laptime: ');
const LAP_TIME = defineField('] [laptime_ms: ', 0, '] ');
/** Without this key, dji_srt_parser replaces the speed with one derived from repeated positions. */
const SPEED_2D = definePair('speed_twod', 1);
const HEADING = definePair('heading', 1);
const FIX_AGE = definePair('fix_age_ms');
const FIX_ACCURACY = definePair('fix_accuracy', 1);
const BLOCK_END = encodeLiteral('</font>\n\n');

/** The specification puts these before the lap keys, in this order. */
const LEADING_CHANNELS: readonly LogChannel[] = ['speedKmh', 'rpm', 'leanDeg'];

type ChannelPair = { channel: LogChannel; field: NumberField };

function defineChannelPair(channel: LogChannel): ChannelPair {
  return { channel, field: definePair(CHANNELS[channel].srtKey, CHANNELS[channel].srtDecimalCount) };
}

function appendChannelPairs(buffer: TextBuffer, pairs: readonly ChannelPair[], values: ChannelValues): void {
  for (let index = 0; index < pairs.length; index++)
    buffer.appendField(pairs[index].field, values[pairs[index].channel]);
}

function appendLapPairs(buffer: TextBuffer, blockTimeMs: number, { runningLap, closedLap }: BlockLaps): void {
  if (runningLap !== null) {
    const elapsedMs = Math.max(0, blockTimeMs - runningLap.startMs);
    buffer.appendField(LAP_NUMBER, runningLap.index);
    appendClockTime(buffer, elapsedMs);
    buffer.appendField(LAP_TIME, elapsedMs);
  }
  if (closedLap !== null) {
    buffer.appendText(`[last_lap_start_ms: ${closedLap.startMs}] [last_lap_ms: ${closedLap.durationMs}] `);
    buffer.appendText(`[last_lap_kind: ${LAP_KINDS.indexOf(closedLap.kind)}] `);
    buffer.appendText(`[last_lap_source: ${LAP_SOURCES.indexOf(closedLap.source)}] `);
  }
}

function appendGatePairs(buffer: TextBuffer, gate: Gate): void {
  buffer.appendField(definePair('gate_lat', 6), roundCoordinate(gate.latitudeDeg));
  buffer.appendField(definePair('gate_lon', 6), roundCoordinate(gate.longitudeDeg));
  buffer.appendField(definePair('gate_heading', 1), gate.headingDeg);
  buffer.appendField(definePair('gate_half_width', 1), gate.halfWidthM);
}

/** What is known of a file that is written after its recording. */
interface FileDetails {
  gate?: Gate | null;
  durationMs?: number;
  /** The channels that can have a value. */
  channels?: readonly LogChannel[];
}

/** What the blocks of one recording share. */
export interface SrtLayout extends Omit<FileDetails, 'channels'> {
  localStartMs: number;
  utcOffsetMin: number;
  leadingPairs: ChannelPair[];
  trailingPairs: ChannelPair[];
  firstAltitudeM: number | null;
}

export function createSrtLayout(
  { startEpochMs, utcOffsetMin }: RecordingStart,
  { gate, durationMs, channels = LOG_CHANNELS }: FileDetails = {},
): SrtLayout {
  return {
    gate,
    durationMs,
    localStartMs: startEpochMs + utcOffsetMin * 60_000,
    utcOffsetMin,
    leadingPairs: LEADING_CHANNELS.map(defineChannelPair),
    trailingPairs: channels.filter((channel) => !LEADING_CHANNELS.includes(channel)).map(defineChannelPair),
    firstAltitudeM: null,
  };
}

function appendPositionPairs(buffer: TextBuffer, layout: SrtLayout, { fix }: ChannelValues): void {
  if (fix === null) return;
  buffer.appendField(LATITUDE, roundCoordinate(fix.latitudeDeg));
  buffer.appendField(LONGITUDE, roundCoordinate(fix.longitudeDeg));
  if (fix.altitudeM === null) return;
  layout.firstAltitudeM ??= fix.altitudeM;
  buffer.appendField(RELATIVE_ALTITUDE, fix.altitudeM - layout.firstAltitudeM);
  buffer.appendField(ALTITUDE, fix.altitudeM);
}

/** Must be called with a recording's blocks in order. */
export function appendSrtBlock(buffer: TextBuffer, layout: SrtLayout, block: SrtBlock): void {
  const { index, values, flashMs } = block;
  const timeMs = index * SAMPLE_INTERVAL_MS;
  buffer.appendField(BLOCK_NUMBER, index + 1);
  appendClockTime(buffer, timeMs, COMMA);
  buffer.appendLiteral(ARROW);
  appendClockTime(buffer, timeMs + SAMPLE_INTERVAL_MS, COMMA);
  buffer.appendField(FRAME_COUNT, index + 1);
  appendDateTime(buffer, layout.localStartMs + timeMs, ' ');
  buffer.appendText('\n');
  appendPositionPairs(buffer, layout, values);
  appendChannelPairs(buffer, layout.leadingPairs, values);
  appendLapPairs(buffer, timeMs, block);
  appendChannelPairs(buffer, layout.trailingPairs, values);
  buffer.appendField(SPEED_2D, values.speedKmh);
  if (index === 0) {
    buffer.appendField(definePair('utc_offset_min'), layout.utcOffsetMin);
    buffer.appendField(definePair('duration_ms'), layout.durationMs);
  }
  buffer.appendField(HEADING, values.fix?.headingDeg);
  buffer.appendField(FIX_AGE, block.fixAgeMs);
  buffer.appendField(FIX_ACCURACY, values.fix?.accuracyM);
  if (flashMs !== null) buffer.appendText(`[flash: 1] [flash_ms: ${flashMs}] `);
  if (index === 0 && layout.gate) appendGatePairs(buffer, layout.gate);
  buffer.appendLiteral(BLOCK_END);
}
