import { CHANNELS, LOG_CHANNELS, type LogChannel } from '../../telemetry/channels';
import { LAP_KINDS, LAP_SOURCES, type Gate, type Lap, type RunningLap } from '../../telemetry/lap';
import { SAMPLE_INTERVAL_MS, type ChannelValues } from '../../telemetry/sample';
import { formatFixed } from '../numberText';
import { createDateFormatter, formatClockTime, getTimeOfDayMs } from '../timeText';
import { roundCoordinate } from './srtRounding';

export const SRT_MIME_TYPE = 'application/x-subrip';

/** The lap keys of one block. Times are in recording time. */
interface BlockLaps {
  runningLap: RunningLap | null;
  /** The first block after a lap closes carries its record. */
  closedLap: Lap | null;
}

interface SrtBlock extends BlockLaps {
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

function formatCoordinate(coordinateDeg: number): string {
  return formatFixed(roundCoordinate(coordinateDeg), 6);
}

/** `opening` is the whole text before the value, which saves two concatenations per pair. */
function formatPair(opening: string, value: number | null, decimalCount = 0): string {
  return value === null ? '' : opening + formatFixed(value, decimalCount) + '] ';
}

function createChannelFormatter(channels: readonly LogChannel[]): (values: ChannelValues) => string {
  const openings = channels.map((channel) => `[${CHANNELS[channel].srtKey}: `);
  const decimalCounts = channels.map((channel) => CHANNELS[channel].srtDecimalCount);
  return (values) => {
    let text = '';
    for (let index = 0; index < channels.length; index++) {
      const value = values[channels[index]];
      if (typeof value === 'number') text += formatPair(openings[index], value, decimalCounts[index]);
    }
    return text;
  };
}

/** The specification puts these before the lap keys, in this order. */
const LEADING_CHANNELS: readonly LogChannel[] = ['speedKmh', 'rpm', 'leanDeg'];
const formatLeadingPairs = createChannelFormatter(LEADING_CHANNELS);
const formatTrailingPairs = createChannelFormatter(
  LOG_CHANNELS.filter((channel) => !LEADING_CHANNELS.includes(channel)),
);

/** Each pair ends in a space. */
export function formatLapPairs(blockTimeMs: number, { runningLap, closedLap }: BlockLaps): string {
  let text = '';
  if (runningLap !== null) {
    const elapsedMs = Math.max(0, blockTimeMs - runningLap.startMs);
    text += `[lap: ${runningLap.index}] [laptime: ${formatClockTime(elapsedMs, '.')}] [laptime_ms: ${elapsedMs}] `;
  }
  if (closedLap !== null) {
    text += `[last_lap_start_ms: ${closedLap.startMs}] [last_lap_ms: ${closedLap.durationMs}] `;
    text += `[last_lap_kind: ${LAP_KINDS.indexOf(closedLap.kind)}] `;
    text += `[last_lap_source: ${LAP_SOURCES.indexOf(closedLap.source)}] `;
  }
  return text;
}

/** For the first block. Each pair ends in a space. */
export function formatGatePairs(gate: Gate): string {
  return (
    `[gate_lat: ${formatCoordinate(gate.latitudeDeg)}] [gate_lon: ${formatCoordinate(gate.longitudeDeg)}] ` +
    formatPair('[gate_heading: ', gate.headingDeg, 1) +
    formatPair('[gate_half_width: ', gate.halfWidthM, 1)
  );
}

/** Returns a function that formats one recording's blocks, which it must be given in order. */
export function createSrtFormatter(
  { startEpochMs, utcOffsetMin }: RecordingStart,
  gate: Gate | null = null,
  durationMs: number | null = null,
): (block: SrtBlock) => string {
  const localStartMs = startEpochMs + utcOffsetMin * 60_000;
  const formatDate = createDateFormatter();
  let firstAltitudeM: number | undefined;

  function formatPositionPairs({ fix }: ChannelValues): string {
    if (fix === null) return '';
    const text = `[latitude: ${formatCoordinate(fix.latitudeDeg)}] [longitude: ${formatCoordinate(fix.longitudeDeg)}] `;
    if (fix.altitudeM === null) return text;
    firstAltitudeM ??= fix.altitudeM;
    const relativeAltitude = formatFixed(fix.altitudeM - firstAltitudeM, 1);
    return `${text}[rel_alt: ${relativeAltitude} abs_alt: ${formatFixed(fix.altitudeM, 1)}] `;
  }

  return function formatBlock(block) {
    const { index, values, flashMs } = block;
    const timeMs = index * SAMPLE_INTERVAL_MS;
    return (
      `${index + 1}\n${formatClockTime(timeMs, ',')} --> ${formatClockTime(timeMs + SAMPLE_INTERVAL_MS, ',')}\n` +
      `<font size="28">FrameCnt: ${index + 1}, DiffTime: ${SAMPLE_INTERVAL_MS}ms\n` +
      `${formatDate(localStartMs + timeMs)} ${formatClockTime(getTimeOfDayMs(localStartMs + timeMs), '.')}\n` +
      formatPositionPairs(values) +
      formatLeadingPairs(values) +
      formatLapPairs(timeMs, block) +
      formatTrailingPairs(values) +
      // Without this key, dji_srt_parser replaces the speed with one derived from repeated positions.
      formatPair('[speed_twod: ', values.speedKmh, 1) +
      formatPair('[utc_offset_min: ', index === 0 ? utcOffsetMin : null) +
      formatPair('[duration_ms: ', index === 0 ? durationMs : null) +
      formatPair('[heading: ', values.fix?.headingDeg ?? null, 1) +
      formatPair('[fix_age_ms: ', block.fixAgeMs) +
      formatPair('[fix_accuracy: ', values.fix?.accuracyM ?? null, 1) +
      (flashMs === null ? '' : `[flash: 1] [flash_ms: ${flashMs}] `) +
      (index === 0 && gate !== null ? formatGatePairs(gate) : '') +
      '</font>\n\n'
    );
  };
}
