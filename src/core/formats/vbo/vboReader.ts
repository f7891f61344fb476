import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { FormatError, quoteText } from '../formatError';
import { assertRowCount } from '../limits';
import type { LogReader } from '../logReader';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { addMetadataLine, parseMetadata, type MetadataEntries } from '../table/metadata';
import { CELSIUS, KMH, METERS, MILLISECONDS, type Quantity, type Unit } from '../table/quantities';
import type { RawColumn } from '../table/sampleTable';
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
/** Satellites, time, latitude, longitude, velocity, heading and height, which `[channel units]` leaves out. */
const STANDARD_COLUMN_COUNT = 7;
/** In characters. Bounds the memory for the sections other than `[data]`. */
const MAX_PREAMBLE_LENGTH = 200_000;
const HEADER_UNIT_PATTERN = / (kmh|km\/h|kph|mph|knots|kts|m\/s|ft|feet)$/;

/** The lines before `[data]`, by lowercase section name. */
type Sections = Map<string, string[]>;
type VboColumn = LabeledColumn & { name: string; builder: ColumnBuilder };

/** `[column names]` gives the order. Units are in `[header]`, and in `[channel units]` for the last columns. */
function selectColumns(sections: Sections): VboColumn[] {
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
  return columns.map((column) => ({ ...column, name: names[column.cellIndex], builder: new ColumnBuilder() }));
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

/** Leaves one space between cells, because splitting each line at a pattern is slow. */
function splitNormalizedLines(text: string): string[] {
  return text.replace(/[ \t]{2,}|\t/g, ' ').split('\n');
}

/** Reads Racelogic's VBOX text format, as VBOX loggers, RaceBox, RaceChrono and Trackside write it. */
export function createVboReader(): LogReader {
  const chunker = createLineChunker();
  const sections: Sections = new Map();
  let sectionName = '';
  let columns: VboColumn[] | undefined;
  let previousCellCount = 0;
  let lineNumber = 0;
  let preambleLength = 0;

  function readDataLine(line: string): void {
    const cells = line.split(' ');
    columns ??= selectColumns(sections);
    // A logger that loses power leaves a cut line.
    const isCut = cells.length < previousCellCount;
    previousCellCount = cells.length;
    if (isCut) return;
    for (let index = 0; index < columns.length; index++) {
      const { name, cellIndex, builder } = columns[index];
      const value = Number(cells[cellIndex]);
      if (!Number.isFinite(value) && !/^[+-]?nan$/i.test(cells[cellIndex])) {
        const message = `${quoteText(name)} in line ${lineNumber} is ${quoteText(cells[cellIndex] ?? '')}, expected a number`;
        throw new FormatError('invalidContent', message);
      }
      builder.pushValue(value);
    }
  }

  function readLine(paddedLine: string): void {
    const line = paddedLine.trim();
    assertRowCount(++lineNumber);
    if (line === '') return;
    if (line[0] === '[' && line.endsWith(']')) sectionName = line.slice(1, -1).toLowerCase();
    else if (sectionName === 'data') readDataLine(line);
    else if ((preambleLength += sectionName.length + line.length) > MAX_PREAMBLE_LENGTH) return;
    else if (sections.has(sectionName)) sections.get(sectionName)?.push(line);
    else sections.set(sectionName, [line]);
  }

  return {
    pushChunk: (chunk) => splitNormalizedLines(chunker.decodeChunk(chunk)).slice(0, -1).forEach(readLine),
    finishFile(yieldToEventLoop) {
      splitNormalizedLines(chunker.decodeRemainder()).forEach(readLine);
      if (columns === undefined)
        throw new FormatError('invalidContent', 'the VBO file has no rows in a [data] section');
      const rawColumns = columns.map(({ quantity, unit, builder }): RawColumn => ({
        quantity,
        unit: FIXED_UNITS[quantity] ?? unit,
        values: builder.getValues(),
      }));
      const entries = listMetadataEntries(sections);
      unwrapTimesOfDay(rawColumns[0].values, parseMetadata(entries).headerTime?.epochMs ?? 0);
      const startLine = parseStartLine(sections);
      return buildTelemetryFile(
        {
          format: 'vbo',
          columns: rawColumns,
          entries,
          findGate: startLine && ((fixes) => interpretStartLine(fixes, startLine)),
        },
        yieldToEventLoop,
      );
    },
  };
}
