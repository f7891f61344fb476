import { FormatError } from '../formatError';
import { assertLineCount } from '../limits';
import type { LogReader } from '../logReader';
import { parseDecimalCells } from '../numberText';
import { parseRegularRows } from '../regularRows';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { addMetadataLine, parseMetadata, type MetadataEntries } from '../table/metadata';
import { CELSIUS, KMH, METERS, MILLISECONDS, type Quantity, type Unit } from '../table/quantities';
import {
  addColumn,
  attachValues,
  commitRow,
  createRowBuffer,
  skipDamagedRow,
  type RowBuffer,
} from '../table/rowBuffer';
import { buildTelemetryFile } from '../table/telemetryFile';
import { createLineChunker } from '../textChunker';
import { MS_PER_DAY } from '../timeText';
import { interpretStartLine, MINUTES_PER_DEG_EAST, MINUTES_PER_DEG_NORTH } from './vboGate';

const IMPLIED_UNITS = { speed: KMH, length: METERS, temperature: CELSIUS };
const FIXED_UNITS: Partial<Record<Quantity, Unit>> = {
  timeMs: MILLISECONDS,
  latitudeDeg: { names: [], scale: 1 / MINUTES_PER_DEG_NORTH },
  longitudeDeg: { names: [], scale: 1 / MINUTES_PER_DEG_EAST },
};
/** Satellites, time, latitude, longitude, velocity, heading and height, which `[channel units]` omits. */
const STANDARD_COLUMN_COUNT = 7;
/** In characters. Bounds the memory for the sections other than `[data]`. */
const MAX_PREAMBLE_LENGTH = 200_000;
const HEADER_UNIT_PATTERN = / (kmh|km\/h|kph|mph|knots|kts|m\/s|ft|feet)$/;

/** The lines before `[data]`, by lowercase section name. */
type Sections = Map<string, string[]>;

/** The part of a file that has been read. */
interface VboContent {
  readonly sections: Sections;
  sectionName: string;
  preambleLength: number;
  lineCount: number;
  readonly rows: RowBuffer;
  columns: LabeledColumn[];
  readonly cellIndexes: number[];
  previousCellCount: number;
  expectedCellCount: number;
}

/** `[column names]` gives the order. Units are in `[header]`, and in `[channel units]` for the last columns. */
function selectColumns(sections: Sections): LabeledColumn[] {
  const headerLines = sections.get('header') ?? [];
  const names = sections.get('column names')?.join(' ').split(/\s+/) ?? headerLines;
  const channelUnits = sections.get('channel units') ?? [];
  const unitByName = new Map(
    headerLines.map((line) => line.toLowerCase().split(HEADER_UNIT_PATTERN)).map(([name, unit]) => [name, unit]),
  );
  const labels = names.map((name, index) => {
    const channelUnit = index < STANDARD_COLUMN_COUNT ? '' : channelUnits[index - names.length + channelUnits.length];
    return `${name} (${unitByName.get(name.toLowerCase()) ?? channelUnit ?? ''})`;
  });
  const columns = findColumns(labels, IMPLIED_UNITS);
  if (columns[0]?.quantity !== 'timeMs') {
    throw new FormatError('invalidContent', 'the [column names] section of the VBO file has no time column');
  }
  return columns.map((column) => ({ ...column, unit: FIXED_UNITS[column.quantity] ?? column.unit }));
}

/** Converts `HHMMSS.ss` in place to the nearest such time after or before `startEpochMs`, and across midnight. */
function unwrapTimesOfDay(times: Float64Array, startEpochMs: number): void {
  let previousMs = startEpochMs;
  for (let index = 0; index < times.length; index++) {
    const time = times[index];
    if (!(time >= 0 && time < 240_000)) {
      times[index] = NaN;
      continue;
    }
    const timeOfDayMs = Math.round(
      (Math.floor(time / 10_000) * 3600 + (Math.floor(time / 100) % 100) * 60 + (time % 100)) * 1000,
    );
    previousMs = timeOfDayMs + Math.round((previousMs - timeOfDayMs) / MS_PER_DAY) * MS_PER_DAY;
    times[index] = previousMs;
  }
}

function listMetadataEntries(sections: Sections): MetadataEntries {
  const entries: MetadataEntries = new Map();
  for (const line of ['', 'comments', 'session data'].flatMap((name) => sections.get(name) ?? [])) {
    addMetadataLine(entries, line.replace(/^(file created on|name) (?!:)/i, '$1: '));
  }
  return entries;
}

function parseStartLine(sections: Sections): number[] | undefined {
  const line = sections.get('laptiming')?.find((candidate) => /^start\s/i.test(candidate));
  return line?.split(/\s+/).slice(1, 5).map(Number);
}

function omitEmptyCells(cells: string[]): string[] {
  if (cells[cells.length - 1] === '') cells.pop();
  for (let index = 0; index < cells.length; index++)
    if (cells[index].length === 0) return cells.filter((cell) => cell.length > 0);
  return cells;
}

function readDataRow(content: VboContent, cells: string[]): void {
  const { rows, cellIndexes } = content;
  if (cellIndexes.length === 0) {
    content.columns = selectColumns(content.sections);
    for (const { quantity, cellIndex } of content.columns) cellIndexes[addColumn(rows, quantity)] = cellIndex;
  }
  const isComplete = parseDecimalCells(cells, cellIndexes, rows.row);
  const hasTime = !Number.isNaN(rows.row[0]);
  // A power loss leaves a truncated line, or two lines joined. A new cell count is valid from its second line.
  if (hasTime && (cells.length === content.previousCellCount || rows.length === 0))
    content.expectedCellCount = cells.length;
  content.previousCellCount = cells.length;
  if (!hasTime || cells.length !== content.expectedCellCount) return skipDamagedRow(rows);
  for (let index = 1; !isComplete && index < cellIndexes.length; index++) {
    const cell = cells[cellIndexes[index]] ?? '';
    if (Number.isNaN(rows.row[index]) && !/^[+-]?nan$/i.test(cell)) rows.losses.invalidValueCount++;
  }
  commitRow(rows);
}

function readPreambleLine(content: VboContent, line: string): void {
  const { sections, sectionName } = content;
  if (line[0] === '[' && line.endsWith(']')) content.sectionName = line.slice(1, -1).toLowerCase();
  else if (sectionName === 'data') skipDamagedRow(content.rows);
  else if ((content.preambleLength += sectionName.length + line.length) > MAX_PREAMBLE_LENGTH) return;
  else if (sections.has(sectionName)) sections.get(sectionName)?.push(line);
  else sections.set(sectionName, [line]);
}

/** Each of `lines` is split at every space. */
function readLines(content: VboContent, lines: readonly string[][]): void {
  assertLineCount((content.lineCount += lines.length));
  for (let index = 0; index < lines.length; index++) {
    const cells = omitEmptyCells(lines[index]);
    if (cells.length === 0) continue;
    if (content.sectionName === 'data' && cells[0][0] !== '[') readDataRow(content, cells);
    else readPreambleLine(content, lines[index].join(' ').trim());
  }
}

function readText(content: VboContent, text: string): void {
  const spacedText = text.includes('\t') ? text.replace(/\t/g, ' ') : text;
  const { rows, remainder } = parseRegularRows(spacedText, ' ');
  readLines(content, rows);
  if (remainder !== '')
    readLines(
      content,
      remainder.split(/\r?\n/).map((line) => line.split(' ')),
    );
}

/** Reads Racelogic's VBOX text format, as VBOX loggers, RaceBox, RaceChrono and Trackside write it. */
export function createVboReader(maxValueCount: number): LogReader {
  const chunker = createLineChunker();
  const content: VboContent = {
    sections: new Map(),
    sectionName: '',
    preambleLength: 0,
    lineCount: 0,
    rows: createRowBuffer([], maxValueCount),
    columns: [],
    cellIndexes: [],
    previousCellCount: 0,
    expectedCellCount: 0,
  };
  return {
    pushChunk: (chunk) => readText(content, chunker.decodeChunk(chunk)),
    finishFile(yieldToEventLoop) {
      readText(content, chunker.decodeRemainder());
      const { sections, rows, columns } = content;
      if (rows.length === 0) throw new FormatError('noSamples', 'the VBO file has no valid row in a [data] section');
      const rawColumns = attachValues(rows, columns);
      const entries = listMetadataEntries(sections);
      unwrapTimesOfDay(rawColumns[0].values, parseMetadata(entries).headerTime?.epochMs ?? 0);
      const startLine = parseStartLine(sections);
      return buildTelemetryFile(
        {
          format: 'vbo',
          columns: rawColumns,
          losses: rows.losses,
          entries,
          findGate: startLine && ((fixes) => interpretStartLine(fixes, startLine)),
        },
        yieldToEventLoop,
      );
    },
  };
}
