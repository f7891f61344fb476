import Papa from 'papaparse';

import { CHANNELS } from '../../telemetry/channels';
import { hasAnyValue, type FixColumns, type TelemetryLog } from '../../telemetry/telemetryLog';
import { listExportedChannels } from '../exportedChannels';
import { createFixSchedule, scheduleFix, type FixSchedule } from '../fixSchedule';
import { createLapCursor, findRunningLap, type LapCursor } from '../lapRecord';
import { formatMetadataLines } from '../table/metadata';
import { defineField, type TextBuffer } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';

const TIME_CELL = defineField('', 3);
const CELL_BY_DECIMAL_COUNT = Array.from({ length: 8 }, (_, decimalCount) => defineField(',', decimalCount));

interface ValueColumn {
  csvLabel: string;
  values: Float64Array;
  decimalCount: number;
}

/** A log, and the position that writing has reached in it. */
interface CsvExport {
  log: TelemetryLog;
  fixColumns: ValueColumn[];
  channelColumns: ValueColumn[];
  fixSchedule: FixSchedule;
  lapCursor: LapCursor;
}

function listFixColumns(fixes: FixColumns): ValueColumn[] {
  return [
    { csvLabel: 'Latitude', values: fixes.latitudeDeg, decimalCount: 7 },
    { csvLabel: 'Longitude', values: fixes.longitudeDeg, decimalCount: 7 },
    { csvLabel: 'Altitude (m)', values: fixes.altitudeM, decimalCount: 1 },
    { csvLabel: 'Heading', values: fixes.headingDeg, decimalCount: 1 },
    { csvLabel: 'Accuracy (m)', values: fixes.accuracyM, decimalCount: 1 },
  ].filter(({ values }) => hasAnyValue(values));
}

/** Includes the delimiter before the cell. */
function appendCell(buffer: TextBuffer, value: number, decimalCount: number): void {
  if (Number.isNaN(value)) buffer.appendText(',');
  else buffer.appendField(CELL_BY_DECIMAL_COUNT[decimalCount], value);
}

function appendCells(buffer: TextBuffer, columns: readonly ValueColumn[], rowIndex: number): void {
  for (let index = 0; index < columns.length; index++) {
    appendCell(buffer, rowIndex < 0 ? NaN : columns[index].values[rowIndex], columns[index].decimalCount);
  }
}

function appendRecord(buffer: TextBuffer, source: CsvExport, index: number): void {
  const { log, fixSchedule } = source;
  const { fixes, startEpochMs } = log;
  const timeMs = log.timeMs[index];
  const previousFixIndex = fixSchedule.fixIndex;
  const fixIndex = scheduleFix(fixSchedule, timeMs);
  const fixSpeedKmh = fixIndex < 0 ? NaN : fixes.speedKmh[fixIndex];
  buffer.appendField(TIME_CELL, timeMs / 1000);
  if (startEpochMs !== null) appendCell(buffer, (startEpochMs + timeMs) / 1000, 3);
  appendCell(buffer, findRunningLap(source.lapCursor, timeMs)?.index ?? 0, 0);
  buffer.appendText(fixIndex > previousFixIndex ? ',1' : ',0');
  appendCell(buffer, fixIndex < 0 ? 0 : (timeMs - fixes.timeMs[fixIndex]) / 1000, 3);
  appendCells(buffer, source.fixColumns, fixIndex);
  appendCell(buffer, Number.isNaN(fixSpeedKmh) ? (log.channels.speedKmh?.[index] ?? NaN) : fixSpeedKmh, 2);
  appendCells(buffer, source.channelColumns, index);
  buffer.appendText('\n');
}

/** Each line is one cell that starts with "#", whatever delimiter a spreadsheet expects, so none becomes a formula. */
function formatComments(lines: readonly string[]): string {
  const rows = lines.map((line) => [`# ${line}`]);
  return Papa.unparse(rows, { quotes: (cell: string) => cell.includes(';'), newline: '\n' });
}

/** One row per sample, in the layout of RaceRender's CSV, in which `GPS_Update` and `GPS_Delay` time each fix. */
export function buildCsvDocument(log: TelemetryLog, sessionName: string): TextDocument {
  const { fixes, startEpochMs } = log;
  const fixColumns = listFixColumns(fixes);
  const channelColumns = listExportedChannels(log).map(({ csvLabel, values, decimalCount }) => ({
    csvLabel,
    values,
    decimalCount,
  }));
  const labels = [
    ...['Time', ...(startEpochMs === null ? [] : ['UTC Time']), 'Lap', 'GPS_Update', 'GPS_Delay'],
    ...fixColumns.map(({ csvLabel }) => csvLabel),
    CHANNELS.speedKmh.csvLabel,
    ...channelColumns.map(({ csvLabel }) => csvLabel),
  ];
  const head = `${formatComments(formatMetadataLines(log, sessionName))}\n${labels.join(',')}\n`;
  const fixSchedule = createFixSchedule(fixes, Infinity);
  const source = { log, fixColumns, channelColumns, fixSchedule, lapCursor: createLapCursor(log) };
  return { head, recordCount: log.timeMs.length, encodeRecords: createRecordEncoder(appendRecord, source), tail: '' };
}
