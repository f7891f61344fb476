import Papa from 'papaparse';

import { hasAnyValue, type FixColumns, type TelemetryLog } from '../../telemetry/telemetryLog';
import { listExportedChannels } from '../exportedChannels';
import { createFixSchedule } from '../fixSchedule';
import { createRunningLapFinder } from '../lapRecord';
import { formatFixed } from '../numberText';
import { formatMetadataLines } from '../table/metadata';
import type { TextDocument } from '../textDocument';

interface ValueColumn {
  csvLabel: string;
  values: Float64Array;
  decimalCount: number;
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
function formatCell(value: number, decimalCount: number): string {
  return Number.isNaN(value) ? ',' : `,${formatFixed(value, decimalCount)}`;
}

function formatCells(columns: readonly ValueColumn[], index: number): string {
  let text = '';
  for (const { values, decimalCount } of columns) text += formatCell(index < 0 ? NaN : values[index], decimalCount);
  return text;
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
  const channelColumns = listExportedChannels(log);
  const labels = [
    ...['Time', ...(startEpochMs === null ? [] : ['UTC Time']), 'Lap', 'GPS_Update', 'GPS_Delay'],
    ...fixColumns.map(({ csvLabel }) => csvLabel),
    'Speed (Km/h)',
    ...channelColumns.map(({ csvLabel }) => csvLabel),
  ];
  const scheduleFix = createFixSchedule(fixes, Infinity);
  const findRunningLap = createRunningLapFinder(log);
  let previousFixIndex = -1;
  let fixCells = formatCells(fixColumns, -1);

  function formatRecord(index: number): string {
    const timeMs = log.timeMs[index];
    const fixIndex = scheduleFix(timeMs);
    const hasFixChanged = fixIndex !== previousFixIndex;
    if (hasFixChanged) fixCells = formatCells(fixColumns, fixIndex);
    previousFixIndex = fixIndex;
    const fixSpeedKmh = fixIndex < 0 ? NaN : fixes.speedKmh[fixIndex];
    return (
      formatFixed(timeMs / 1000, 3) +
      (startEpochMs === null ? '' : formatCell((startEpochMs + timeMs) / 1000, 3)) +
      `,${findRunningLap(timeMs)?.index ?? 0},${hasFixChanged && fixIndex >= 0 ? 1 : 0}` +
      formatCell(fixIndex < 0 ? 0 : (timeMs - fixes.timeMs[fixIndex]) / 1000, 3) +
      fixCells +
      formatCell(Number.isNaN(fixSpeedKmh) ? (log.channels.speedKmh?.[index] ?? NaN) : fixSpeedKmh, 2) +
      `${formatCells(channelColumns, index)}\n`
    );
  }

  const head = `${formatComments(formatMetadataLines(log, sessionName))}\n${labels.join(',')}\n`;
  return { head, recordCount: log.timeMs.length, formatRecord, tail: '' };
}
