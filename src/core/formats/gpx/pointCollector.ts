import { FormatError } from '../formatError';
import { parseDecimal } from '../numberText';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { CELSIUS, METERS, MILLISECONDS } from '../table/quantities';
import { addColumn, attachValues, commitRow, type RowBuffer } from '../table/rowBuffer';
import type { RawColumn } from '../table/sampleTable';
import { parseIsoTimeMs } from '../timeParsers';

const IMPLIED_UNITS = { time: MILLISECONDS, length: METERS, temperature: CELSIUS };
/** Bounds the memory for a file with an unlimited number of distinct element names. */
const MAX_NAME_COUNT = 1000;
const [TIME_INDEX, LATITUDE_INDEX, LONGITUDE_INDEX] = [0, 1, 2];
/** On Hermes, each use of a global is a lookup. */
const { isNaN } = Number;

/** Builds rows from track points. A point's children and extensions are matched by name, like a table's columns. */
export interface PointCollector {
  readonly rows: RowBuffer;
  readonly columns: LabeledColumn[];
  /** −1 for a name that is not read. */
  readonly columnIndexByName: Map<string, number>;
  /** The last point's elements. Comparing a name with the expected one is faster than hashing it. */
  readonly elements: { qualifiedName: string; columnIndex: number }[];
  elementIndex: number;
}

export function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function isAbsent(text: string): boolean {
  return /^\s*(NaN\s*)?$/.test(text);
}

/** The first name that matches a quantity takes precedence. Only <time> is a time. */
function addName({ rows, columns, columnIndexByName }: PointCollector, qualifiedName: string): number {
  const name = removePrefix(qualifiedName);
  const match = findColumns([name], IMPLIED_UNITS).find(
    ({ quantity, unit }) =>
      (unit !== MILLISECONDS || name === 'time') && columns.every((column) => column.quantity !== quantity),
  );
  const columnIndex = match === undefined ? (columnIndexByName.get(name) ?? -1) : addColumn(rows, match.quantity);
  if (match !== undefined) columns.push(match);
  if (match !== undefined || columnIndexByName.size < MAX_NAME_COUNT)
    columnIndexByName.set(name, columnIndex).set(qualifiedName, columnIndex);
  return columnIndex;
}

export function createPointCollector(rows: RowBuffer): PointCollector {
  const points: PointCollector = { rows, columns: [], columnIndexByName: new Map(), elements: [], elementIndex: 0 };
  for (const name of ['time', 'lat', 'lon']) addName(points, name);
  return points;
}

function setValue(rows: RowBuffer, columnIndex: number, text: string): void {
  const value = columnIndex === TIME_INDEX ? parseIsoTimeMs(text.trim()) : parseDecimal(text);
  if (isNaN(value) && !isAbsent(text)) rows.losses.invalidValueCount++;
  rows.row[columnIndex] = value;
}

export function startPoint(points: PointCollector, latitudeText: string, longitudeText: string): void {
  const { rows } = points;
  rows.row.fill(NaN);
  points.elementIndex = 0;
  setValue(rows, LATITUDE_INDEX, latitudeText);
  setValue(rows, LONGITUDE_INDEX, longitudeText);
}

export function readPointElement(points: PointCollector, qualifiedName: string, text: string): void {
  const { rows, elements } = points;
  const elementIndex = points.elementIndex;
  if (elementIndex < MAX_NAME_COUNT) points.elementIndex++;
  let element = elements[elementIndex];
  if (element?.qualifiedName !== qualifiedName) {
    const knownIndex = points.columnIndexByName.get(qualifiedName);
    if (knownIndex === undefined && isAbsent(text)) return;
    element = elements[elementIndex] = { qualifiedName, columnIndex: knownIndex ?? addName(points, qualifiedName) };
  }
  const { columnIndex } = element;
  if (columnIndex >= 0 && isNaN(rows.row[columnIndex])) setValue(rows, columnIndex, text);
}

export function endPoint({ rows }: PointCollector): void {
  if (!isNaN(rows.row[TIME_INDEX])) commitRow(rows);
}

export function finishColumns({ rows, columns }: PointCollector): RawColumn[] {
  if (rows.length > 0) return attachValues(rows, columns);
  throw new FormatError('noSamples', 'the GPX file has no track point with a time in ISO 8601: it is not a recording');
}
