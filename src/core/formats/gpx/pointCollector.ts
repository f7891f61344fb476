import { FormatError } from '../formatError';
import { parseDecimal } from '../numberText';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { CELSIUS, METERS, MILLISECONDS } from '../table/quantities';
import type { RowBuffer } from '../table/rowBuffer';
import type { RawColumn } from '../table/sampleTable';
import { parseIsoTimeMs } from '../timeParsers';

const IMPLIED_UNITS = { time: MILLISECONDS, length: METERS, temperature: CELSIUS };
/** Bounds the memory for a file with an unlimited number of distinct element names. */
const MAX_NAME_COUNT = 1000;
const TIME_INDEX = 0;

/** Builds rows from track points. A point's children and extensions are matched by name, like a table's columns. */
interface PointCollector {
  startPoint: (latitudeText: string, longitudeText: string) => void;
  setValue: (qualifiedName: string, text: string) => void;
  endPoint: () => void;
  finishColumns: () => RawColumn[];
}

export function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function isAbsent(text: string): boolean {
  return /^\s*(NaN\s*)?$/.test(text);
}

export function createPointCollector(rows: RowBuffer): PointCollector {
  const columns: LabeledColumn[] = [];
  /** −1 for a name that is not read. */
  const columnIndexByName = new Map<string, number>();

  /** The first name that matches a quantity takes precedence. Only <time> is a time. */
  function addName(qualifiedName: string): number {
    const name = removePrefix(qualifiedName);
    const match = findColumns([name], IMPLIED_UNITS).find(
      ({ quantity, unit }) =>
        (unit !== MILLISECONDS || name === 'time') && columns.every((column) => column.quantity !== quantity),
    );
    const columnIndex = match === undefined ? (columnIndexByName.get(name) ?? -1) : rows.addColumn(match.quantity);
    if (match !== undefined) columns.push(match);
    if (match !== undefined || columnIndexByName.size < MAX_NAME_COUNT)
      columnIndexByName.set(name, columnIndex).set(qualifiedName, columnIndex);
    return columnIndex;
  }

  function setValue(qualifiedName: string, text: string): void {
    const columnIndex = columnIndexByName.get(qualifiedName) ?? (isAbsent(text) ? -1 : addName(qualifiedName));
    if (columnIndex < 0 || !Number.isNaN(rows.row[columnIndex])) return;
    const value = columnIndex === TIME_INDEX ? parseIsoTimeMs(text.trim()) : parseDecimal(text);
    if (Number.isNaN(value) && !isAbsent(text)) rows.losses.invalidValueCount++;
    rows.row[columnIndex] = value;
  }

  addName('time');
  return {
    startPoint(latitudeText, longitudeText) {
      for (let index = 0; index < columns.length; index++) rows.row[index] = NaN;
      setValue('lat', latitudeText);
      setValue('lon', longitudeText);
    },
    setValue,
    endPoint() {
      if (!Number.isNaN(rows.row[TIME_INDEX])) rows.commitRow();
    },
    finishColumns() {
      if (rows.length > 0) return rows.attachValues(columns);
      throw new FormatError(
        'noSamples',
        'the GPX file has no track point with a time in ISO 8601: it is not a recording',
      );
    },
  };
}
