import { padInteger } from '../../telemetry/formatting';
import { LAP_KINDS, LAP_SOURCES, type Gate, type Lap, type RunningLap } from '../../telemetry/lap';
import { SAMPLE_INTERVAL_MS, type ChannelValues } from '../../telemetry/sample';
import { createIsoTimeFormatter } from '../timeText';

export const SRT_MIME_TYPE = 'application/x-subrip';

/** The lap keys of one block. Times are in recording time. */
export interface BlockLaps {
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

/** Never returns a negative zero. */
function formatDecimal(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  return value < 0 && value > -1 && Number(text) === 0 ? text.slice(1) : text;
}

/** Other readers take an exact zero for a missing coordinate, so it becomes the smallest nonzero value (0.11 m). */
export function formatCoordinate(coordinateDeg: number): string {
  const text = formatDecimal(coordinateDeg, 6);
  return text === '0.000000' ? '0.000001' : text;
}

function formatPair(key: string, value: number | null, decimalCount = 0): string {
  return value === null ? '' : `[${key}: ${formatDecimal(value, decimalCount)}] `;
}

function formatTimecode(timeMs: number, decimalSeparator: ',' | '.'): string {
  const hours = padInteger(Math.floor(timeMs / 3_600_000), 2);
  const minutes = padInteger(Math.floor(timeMs / 60_000) % 60, 2);
  const seconds = padInteger(Math.floor(timeMs / 1000) % 60, 2);
  return `${hours}:${minutes}:${seconds}${decimalSeparator}${padInteger(timeMs % 1000, 3)}`;
}

/** Each pair ends in a space. */
export function formatLapPairs(blockTimeMs: number, { runningLap, closedLap }: BlockLaps): string {
  let text = '';
  if (runningLap !== null) {
    const elapsedMs = Math.max(0, blockTimeMs - runningLap.startMs);
    text += `[lap: ${runningLap.index}] [laptime: ${formatTimecode(elapsedMs, '.')}] [laptime_ms: ${elapsedMs}] `;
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
    formatPair('gate_heading', gate.headingDeg, 1) +
    formatPair('gate_half_width', gate.halfWidthM, 1)
  );
}

/** Returns a function that formats one recording's blocks, which it must be given in order. */
export function createSrtFormatter(
  { startEpochMs, utcOffsetMin }: RecordingStart,
  gate: Gate | null = null,
): (block: SrtBlock) => string {
  const localStartMs = startEpochMs + utcOffsetMin * 60_000;
  const formatIsoTime = createIsoTimeFormatter();
  let firstAltitudeM: number | undefined;

  function formatPositionPairs({ fix }: ChannelValues): string {
    if (fix === null) return '';
    const text = `[latitude: ${formatCoordinate(fix.latitudeDeg)}] [longitude: ${formatCoordinate(fix.longitudeDeg)}] `;
    if (fix.altitudeM === null) return text;
    firstAltitudeM ??= fix.altitudeM;
    const relativeAltitude = formatDecimal(fix.altitudeM - firstAltitudeM, 1);
    return `${text}[rel_alt: ${relativeAltitude} abs_alt: ${formatDecimal(fix.altitudeM, 1)}] `;
  }

  return function formatBlock(block) {
    const { index, values, flashMs } = block;
    const timeMs = index * SAMPLE_INTERVAL_MS;
    const isoTime = formatIsoTime(localStartMs + timeMs);
    return (
      `${index + 1}\n${formatTimecode(timeMs, ',')} --> ${formatTimecode(timeMs + SAMPLE_INTERVAL_MS, ',')}\n` +
      `<font size="28">FrameCnt: ${index + 1}, DiffTime: ${SAMPLE_INTERVAL_MS}ms\n` +
      `${isoTime.slice(0, 10)} ${isoTime.slice(11, 23)}\n` +
      formatPositionPairs(values) +
      formatPair('speed', values.speedKmh, 1) +
      formatPair('rpm', values.rpm) +
      formatPair('lean', values.leanDeg, 1) +
      formatLapPairs(timeMs, block) +
      formatPair('throttle', values.throttlePct) +
      formatPair('coolant', values.coolantC) +
      formatPair('intake', values.intakeC) +
      formatPair('speed_obd', values.speedObdKmh) +
      // Without this key, dji_srt_parser replaces the speed with one derived from repeated positions.
      formatPair('speed_twod', values.speedKmh, 1) +
      formatPair('utc_offset_min', index === 0 ? utcOffsetMin : null) +
      formatPair('heading', values.fix?.headingDeg ?? null, 1) +
      formatPair('fix_age_ms', block.fixAgeMs) +
      formatPair('fix_accuracy', values.fix?.accuracyM ?? null, 1) +
      (flashMs === null ? '' : `[flash: 1] [flash_ms: ${flashMs}] `) +
      (index === 0 && gate !== null ? formatGatePairs(gate) : '') +
      '</font>\n\n'
    );
  };
}
