import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { createLocalProjection, type GeoPoint } from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import { createChannelInterpolator, interpolatePosition } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS } from '../../telemetry/sample';
import { hasAnyValue, type TelemetryLog } from '../../telemetry/telemetryLog';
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
/** VBOX loggers pad with zeros. */
const LATITUDE = defineField('', 6, '', 4);
const LONGITUDE = defineField('', 6, '', 5);

interface VboColumn {
  headerName: string;
  columnName: string;
  /** Includes the space before the cell. */
  field: NumberField;
  /** `fraction` is where the row lies between fix `fixIndex` and the next. An absent value is written as "NaN". */
  getValue: (timeMs: number, fixIndex: number, fraction: number) => number;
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

/** The columns after the position. */
function listColumns(log: TelemetryLog): VboColumn[] {
  const { speedKmh, headingDeg, altitudeM, accuracyM } = log.fixes;
  const fixColumns: [Float64Array, headerName: string, decimalCount: number, minDigitCount: number][] = [
    [speedKmh, 'velocity kmh', 3, 3],
    [headingDeg, 'heading', 2, 3],
    [altitudeM, 'height', 2, 5],
    [accuracyM, 'accuracy', 1, 1],
  ];
  const defineColumn = (
    headerName: string,
    decimalCount: number,
    getValue: VboColumn['getValue'],
    minDigitCount = 1,
  ): VboColumn => ({
    headerName,
    columnName: headerName.split(' ')[0],
    field: defineField(' ', decimalCount, '', minDigitCount),
    getValue,
  });
  return [
    ...fixColumns
      .filter(([values]) => hasAnyValue(values))
      .map(([values, headerName, decimalCount, minDigitCount]) =>
        defineColumn(
          headerName,
          decimalCount,
          (_, fixIndex, fraction) => interpolateFixValue(values, fixIndex, fraction, values === headingDeg),
          minDigitCount,
        ),
      ),
    ...listExportedChannels(log).map(({ channel, identifier, decimalCount }) => {
      const interpolate = createChannelInterpolator(log, channel);
      return defineColumn(identifier, decimalCount, (timeMs) => interpolate(timeMs) ?? NaN);
    }),
    defineColumn('gps_update', 0, (_timeMs, _fixIndex, fraction) => Number(fraction === 0)),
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

  function appendRecord(buffer: TextBuffer, index: number): void {
    const timeMs = rowTimesMs[index];
    if (fixes.timeMs[fixIndex + 1] <= timeMs) fixIndex++;
    const fixAgeMs = timeMs - fixes.timeMs[fixIndex];
    const fraction = fixAgeMs && fixAgeMs / (fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex]);
    const fixPosition = { latitudeDeg: fixes.latitudeDeg[fixIndex], longitudeDeg: fixes.longitudeDeg[fixIndex] };
    const position = (fraction > 0 && interpolatePosition(fixes, timeMs)) || fixPosition;
    buffer.appendLiteral(NOMINAL_SATELLITE_CELL);
    appendClockTime(buffer, getTimeOfDayMs((log.startEpochMs ?? 0) + timeMs), POINT, NO_SEPARATOR);
    appendLatitude(buffer, position);
    appendLongitude(buffer, position);
    for (let columnIndex = 0; columnIndex < columns.length; columnIndex++) {
      const { field, getValue } = columns[columnIndex];
      const value = getValue(timeMs, fixIndex, fraction);
      if (Number.isNaN(value)) buffer.appendText(' NaN');
      else buffer.appendField(field, value);
    }
    buffer.appendText('\r\n');
  }

  return {
    head: formatHead(log, sessionName, columns),
    recordCount: rowTimesMs.length,
    encodeRecords: createRecordEncoder(appendRecord),
    tail: '',
  };
}
