import { createLocalProjection, type GeoPoint } from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import {
  createChannelCursor,
  interpolateCursorValue,
  interpolatePosition,
  type ColumnCursor,
} from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../../telemetry/sample';
import { hasAnyValue, type FixColumns, type TelemetryLog } from '../../telemetry/telemetryLog';
import { RAD_PER_DEG } from '../../telemetry/units';
import { interpolateFixValue } from '../estimatedFixes';
import { assertHasFixes, listExportedChannels } from '../exportedChannels';
import { flattenName, formatMetadataLines } from '../table/metadata';
import { defineField, encodeLiteral, TextBuffer, type NumberField } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';
import { appendClockTime, getTimeOfDayMs, POINT } from '../timeText';
import { MINUTES_PER_DEG_EAST, MINUTES_PER_DEG_NORTH } from './vboGate';

/** Phones report no satellite count, and VBO readers interpret a count of 0 as "no fix". */
const NOMINAL_SATELLITE_CELL = encodeLiteral('010 ');
const NO_SEPARATOR = encodeLiteral('');
const FIX_ROW_END = encodeLiteral(' 1\r\n');
const INTERPOLATED_ROW_END = encodeLiteral(' 0\r\n');
/** VBOX loggers pad with zeros. */
const LATITUDE = defineField('', 6, '', 4);
const LONGITUDE = defineField('', 6, '', 5);

interface VboColumn {
  headerName: string;
  columnName: string;
  /** Includes the space before the cell. */
  field: NumberField;
}

/** A log, and the position that writing has reached in it. */
interface VboExport {
  startEpochMs: number;
  fixes: FixColumns;
  rowTimesMs: Float64Array;
  fixColumns: { column: VboColumn; values: Float64Array }[];
  channelColumns: { column: VboColumn; cursor: ColumnCursor }[];
  fixIndex: number;
}

/** Includes the space before the cell. */
function appendCoordinate(buffer: TextBuffer, minutes: number, field: NumberField): void {
  buffer.appendText(minutes < 0 ? ' -' : ' +');
  buffer.appendField(field, Math.abs(minutes));
}

function appendLatitude(buffer: TextBuffer, { latitudeDeg }: GeoPoint): void {
  appendCoordinate(buffer, latitudeDeg * MINUTES_PER_DEG_NORTH, LATITUDE);
}

function appendLongitude(buffer: TextBuffer, { longitudeDeg }: GeoPoint): void {
  appendCoordinate(buffer, longitudeDeg * MINUTES_PER_DEG_EAST, LONGITUDE);
}

/** Racelogic's convention: the center, then a point behind it, with longitude first. */
function formatStartLine(gate: Gate): string {
  const headingRad = gate.headingDeg * RAD_PER_DEG;
  const distanceM = -2 * gate.halfWidthM;
  const behind = createLocalProjection(gate).getGeoPoint(
    distanceM * Math.sin(headingRad),
    distanceM * Math.cos(headingRad),
  );
  const buffer = new TextBuffer();
  for (const point of [gate, behind]) {
    appendLongitude(buffer, point);
    appendLatitude(buffer, point);
  }
  return `Start  ${buffer.takeText()} ¬ Start / Finish`;
}

/** Every fix, and the samples between fixes, so that lean and engine channels keep their rate beside 1 Hz GPS. */
function listRowTimesMs({ timeMs: sampleTimesMs, fixes }: TelemetryLog): Float64Array {
  const minIntervalMs = SAMPLE_INTERVAL_MS / 2;
  const rowTimesMs = new Float64Array(sampleTimesMs.length + fixes.timeMs.length);
  let [rowCount, sampleIndex, lastRowMs] = [0, 0, NaN];
  for (let fixIndex = 0; fixIndex < fixes.timeMs.length; fixIndex++) {
    const fixTimeMs = fixes.timeMs[fixIndex];
    const intervalMs = fixTimeMs - lastRowMs;
    const hasRowsBetween = intervalMs > SAMPLE_INTERVAL_MS + minIntervalMs && intervalMs <= MAX_FIX_GAP_MS;
    for (; sampleTimesMs[sampleIndex] < fixTimeMs - minIntervalMs; sampleIndex++) {
      const timeMs = sampleTimesMs[sampleIndex];
      if (hasRowsBetween && timeMs - lastRowMs >= minIntervalMs) rowTimesMs[rowCount++] = lastRowMs = timeMs;
    }
    rowTimesMs[rowCount++] = lastRowMs = fixTimeMs;
  }
  return rowTimesMs.subarray(0, rowCount);
}

function defineColumn(headerName: string, decimalCount: number, minDigitCount = 1): VboColumn {
  return { headerName, columnName: headerName.split(' ')[0], field: defineField(' ', decimalCount, '', minDigitCount) };
}

/** The fix's columns after the position. */
function listFixColumns({ speedKmh, headingDeg, altitudeM, accuracyM }: FixColumns): VboExport['fixColumns'] {
  return [
    { column: defineColumn('velocity kmh', 3, 3), values: speedKmh },
    { column: defineColumn('heading', 2, 3), values: headingDeg },
    { column: defineColumn('height', 2, 5), values: altitudeM },
    { column: defineColumn('accuracy', 1), values: accuracyM },
  ].filter(({ values }) => hasAnyValue(values));
}

function appendCell(buffer: TextBuffer, { field }: VboColumn, value: number): void {
  if (Number.isNaN(value)) buffer.appendText(' NaN');
  else buffer.appendField(field, value);
}

function appendRecord(buffer: TextBuffer, source: VboExport, index: number): void {
  const { fixes, fixColumns, channelColumns } = source;
  const timeMs = source.rowTimesMs[index];
  if (fixes.timeMs[source.fixIndex + 1] <= timeMs) source.fixIndex++;
  const { fixIndex } = source;
  const fixAgeMs = timeMs - fixes.timeMs[fixIndex];
  const fraction = fixAgeMs && fixAgeMs / (fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex]);
  const fixPosition = { latitudeDeg: fixes.latitudeDeg[fixIndex], longitudeDeg: fixes.longitudeDeg[fixIndex] };
  const position = (fraction > 0 && interpolatePosition(fixes, timeMs)) || fixPosition;
  buffer.appendLiteral(NOMINAL_SATELLITE_CELL);
  appendClockTime(buffer, getTimeOfDayMs(source.startEpochMs + timeMs), POINT, NO_SEPARATOR);
  appendLatitude(buffer, position);
  appendLongitude(buffer, position);
  for (let columnIndex = 0; columnIndex < fixColumns.length; columnIndex++) {
    const { column, values } = fixColumns[columnIndex];
    appendCell(buffer, column, interpolateFixValue(values, fixIndex, fraction, values === fixes.headingDeg));
  }
  for (let columnIndex = 0; columnIndex < channelColumns.length; columnIndex++) {
    const { column, cursor } = channelColumns[columnIndex];
    appendCell(buffer, column, interpolateCursorValue(cursor, timeMs) ?? NaN);
  }
  buffer.appendLiteral(fraction === 0 ? FIX_ROW_END : INTERPOLATED_ROW_END);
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
  const fixColumns = listFixColumns(fixes);
  const channelColumns = listExportedChannels(log).map(({ channel, identifier, decimalCount }) => ({
    column: defineColumn(identifier, decimalCount),
    cursor: createChannelCursor(log, channel),
  }));
  const columns = [...fixColumns, ...channelColumns].map(({ column }) => column);
  const source = { startEpochMs: log.startEpochMs ?? 0, fixes, rowTimesMs, fixColumns, channelColumns, fixIndex: 0 };
  return {
    head: formatHead(log, sessionName, [...columns, defineColumn('gps_update', 0)]),
    recordCount: rowTimesMs.length,
    encodeRecords: createRecordEncoder(appendRecord, source),
    tail: '',
  };
}
