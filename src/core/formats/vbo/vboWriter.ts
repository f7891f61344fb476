import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { createLocalProjection, wrapAngleDeg, type GeoPoint } from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import { createChannelInterpolator, interpolatePosition } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../../telemetry/sample';
import { hasAnyValue, type TelemetryLog } from '../../telemetry/telemetryLog';
import { RAD_PER_DEG } from '../../telemetry/units';
import { assertHasFixes, listExportedChannels } from '../exportedChannels';
import { formatFixed } from '../numberText';
import { flattenName, formatMetadataLines } from '../table/metadata';
import type { TextDocument } from '../textDocument';
import { formatClockTime, getTimeOfDayMs } from '../timeText';
import { MINUTES_PER_DEG_EAST, MINUTES_PER_DEG_NORTH } from './vboGate';

/** Phones report no satellite count, and VBO readers take a count of 0 for "no fix". */
const NOMINAL_SATELLITE_COUNT = '010';

/** A row's time, and where it lies between the fix at or before it and the next. */
interface Row {
  timeMs: number;
  fixIndex: number;
  fraction: number;
}

interface VboColumn {
  headerName: string;
  columnName: string;
  formatCell: (row: Row) => string;
}

/** Pads with zeros to `width` characters, as VBOX loggers do. An absent value is "NaN". */
function formatUnsigned(value: number, width: number, decimalCount: number): string {
  return Number.isNaN(value) ? 'NaN' : formatFixed(Math.abs(value), decimalCount).padStart(width, '0');
}

function formatSigned(value: number, width: number, decimalCount: number): string {
  return Number.isNaN(value) ? 'NaN' : (value < 0 ? '-' : '+') + formatUnsigned(value, width, decimalCount);
}

function formatLatitude({ latitudeDeg }: GeoPoint): string {
  return formatSigned(latitudeDeg * MINUTES_PER_DEG_NORTH, 11, 6);
}

function formatLongitude({ longitudeDeg }: GeoPoint): string {
  return formatSigned(longitudeDeg * MINUTES_PER_DEG_EAST, 12, 6);
}

/** Racelogic's convention: the center, then a point behind it, with longitude first. */
function formatStartLine(gate: Gate): string {
  const headingRad = gate.headingDeg * RAD_PER_DEG;
  const distanceM = -2 * gate.halfWidthM;
  const behind = createLocalProjection(gate).getGeoPoint(
    distanceM * Math.sin(headingRad),
    distanceM * Math.cos(headingRad),
  );
  const points = [gate, behind].map((point) => `${formatLongitude(point)} ${formatLatitude(point)}`);
  return `Start   ${points.join(' ')} ¬ Start / Finish`;
}

/** Every fix, and the samples between fixes, so that lean and engine channels keep their rate beside 1 Hz GPS. */
function listRowTimesMs({ timeMs: sampleTimesMs, fixes }: TelemetryLog): Float64Array {
  const minIntervalMs = SAMPLE_INTERVAL_MS / 2;
  const rowTimesMs = new ColumnBuilder();
  let sampleIndex = 0;
  fixes.timeMs.forEach((fixTimeMs) => {
    const intervalMs = fixTimeMs - rowTimesMs.getLastValue();
    const hasRowsBetween = intervalMs > SAMPLE_INTERVAL_MS + minIntervalMs && intervalMs <= MAX_FIX_GAP_MS;
    for (
      ;
      sampleIndex < sampleTimesMs.length && sampleTimesMs[sampleIndex] < fixTimeMs - minIntervalMs;
      sampleIndex++
    ) {
      const timeMs = sampleTimesMs[sampleIndex];
      if (hasRowsBetween && timeMs - rowTimesMs.getLastValue() >= minIntervalMs) rowTimesMs.pushValue(timeMs);
    }
    rowTimesMs.pushValue(fixTimeMs);
  });
  return rowTimesMs.getValues();
}

function interpolateFixValue(values: Float64Array, { fixIndex, fraction }: Row, isAngle = false): number {
  if (fraction === 0) return values[fixIndex];
  const step = values[fixIndex + 1] - values[fixIndex];
  return isAngle ? (values[fixIndex] + fraction * wrapAngleDeg(step) + 360) % 360 : values[fixIndex] + fraction * step;
}

/** The columns after the position. */
function listColumns(log: TelemetryLog): VboColumn[] {
  const { speedKmh, headingDeg, altitudeM, accuracyM } = log.fixes;
  const fixColumns: [Float64Array, string, string, (value: number) => string][] = [
    [speedKmh, 'velocity kmh', 'velocity', (value) => formatUnsigned(value, 7, 3)],
    [headingDeg, 'heading', 'heading', (value) => formatUnsigned(value, 6, 2)],
    [altitudeM, 'height', 'height', (value) => formatSigned(value, 8, 2)],
    [accuracyM, 'accuracy', 'accuracy', (value) => formatFixed(value, 1)],
  ];
  return [
    ...fixColumns
      .filter(([values]) => hasAnyValue(values))
      .map(([values, headerName, columnName, formatValue]) => ({
        headerName,
        columnName,
        formatCell: (row: Row) => formatValue(interpolateFixValue(values, row, values === headingDeg)),
      })),
    ...listExportedChannels(log).map(({ channel, identifier, decimalCount }) => {
      const interpolate = createChannelInterpolator(log, channel);
      const formatCell = ({ timeMs }: Row): string => formatFixed(interpolate(timeMs) ?? NaN, decimalCount);
      return { headerName: identifier, columnName: identifier, formatCell };
    }),
    { headerName: 'gps_update', columnName: 'gps_update', formatCell: ({ fraction }) => (fraction === 0 ? '1' : '0') },
  ];
}

function formatHead(log: TelemetryLog, sessionName: string, columns: readonly VboColumn[]): string {
  const [year, month, day, timeOfDay] = new Date(log.startEpochMs ?? 0).toISOString().split(/[-T.]/);
  const sections = [
    [`File created on ${day}/${month}/${year} at ${timeOfDay}`],
    ['[header]', 'satellites', 'time', 'latitude', 'longitude', ...columns.map(({ headerName }) => headerName)],
    ['[comments]', 'Generated by Trackside', ...formatMetadataLines(log, sessionName)],
    ['[session data]', `name ${flattenName(sessionName)}`],
    ...(log.gate === null ? [] : [['[laptiming]', formatStartLine(log.gate)]]),
    ['[column names]', `sats time lat long ${columns.map(({ columnName }) => columnName).join(' ')}`],
    ['[data]'],
  ];
  return sections.map((lines) => `${lines.join('\r\n')}\r\n`).join('\r\n');
}

/** A row between two fixes has an interpolated position, and 0 in `gps_update`. A GPS gap has no rows. */
export function buildVboDocument(log: TelemetryLog, sessionName: string): TextDocument {
  assertHasFixes(log, 'VBO');
  const { fixes } = log;
  const rowTimesMs = listRowTimesMs(log);
  const columns = listColumns(log);
  let fixIndex = 0;

  function formatRecord(index: number): string {
    const timeMs = rowTimesMs[index];
    if (fixes.timeMs[fixIndex + 1] <= timeMs) fixIndex++;
    const fixAgeMs = timeMs - fixes.timeMs[fixIndex];
    const fraction = fixAgeMs && fixAgeMs / (fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex]);
    const fixPosition = { latitudeDeg: fixes.latitudeDeg[fixIndex], longitudeDeg: fixes.longitudeDeg[fixIndex] };
    const position = (fraction > 0 && interpolatePosition(fixes, timeMs)) || fixPosition;
    const timeOfDay = formatClockTime(getTimeOfDayMs((log.startEpochMs ?? 0) + timeMs), '.', '');
    const row = { timeMs, fixIndex, fraction };
    let text = `${NOMINAL_SATELLITE_COUNT} ${timeOfDay} ${formatLatitude(position)} ${formatLongitude(position)}`;
    for (const { formatCell } of columns) text += ` ${formatCell(row)}`;
    return `${text}\r\n`;
  }

  return { head: formatHead(log, sessionName, columns), recordCount: rowTimesMs.length, formatRecord, tail: '' };
}
