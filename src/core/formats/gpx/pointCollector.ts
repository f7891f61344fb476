import { ColumnBuilder } from '../../telemetry/columnBuilder';
import { FormatError, quoteText } from '../formatError';
import { assertRowCount } from '../limits';
import { findColumns, type LabeledColumn } from '../table/columnLabels';
import { CELSIUS, METERS, MILLISECONDS } from '../table/quantities';
import type { RawColumn } from '../table/sampleTable';
import { parseIsoTimeMs } from '../timeText';

const IMPLIED_UNITS = { time: MILLISECONDS, length: METERS, temperature: CELSIUS };
/** Bounds the memory for a file of ever new element names. */
const MAX_NAME_COUNT = 1000;

/** Builds columns from track points. A point's children and extensions are matched by name, like a table's columns. */
interface PointCollector {
  startPoint: (latitudeText: string, longitudeText: string) => void;
  setValue: (elementName: string, text: string) => void;
  getPointCount: () => number;
  finishColumns: () => RawColumn[];
}

type PointColumn = LabeledColumn & { builder: ColumnBuilder };

function padColumn(builder: ColumnBuilder, length: number): void {
  while (builder.length < length) builder.pushValue(NaN);
}

export function createPointCollector(): PointCollector {
  const columns: PointColumn[] = [];
  const columnByName = new Map<string, PointColumn | null>();
  let pointCount = 0;

  /** The first name of a quantity keeps it. Only <time> is a time. */
  function addName(name: string): PointColumn | null {
    const [match] = findColumns([name], IMPLIED_UNITS).filter(
      ({ quantity, unit }) =>
        (unit !== MILLISECONDS || name === 'time') && columns.every((column) => column.quantity !== quantity),
    );
    const column = match === undefined ? null : { ...match, builder: new ColumnBuilder() };
    if (column !== null) columns.push(column);
    if (column !== null || columnByName.size < MAX_NAME_COUNT) columnByName.set(name, column);
    return column;
  }

  function setValue(name: string, paddedText: string): void {
    const text = paddedText.trim();
    if (text === '' || text === 'NaN') return;
    const knownColumn = columnByName.get(name);
    const column = knownColumn === undefined ? addName(name) : knownColumn;
    if (column === null || column.builder.length === pointCount) return;
    const value = name === 'time' ? parseIsoTimeMs(text) : Number(text);
    if (!Number.isFinite(value)) {
      const expectation = name === 'time' ? 'an ISO 8601 time' : 'a number';
      const message = `${quoteText(name)} of track point ${pointCount} is ${quoteText(text)}, expected ${expectation}`;
      throw new FormatError('invalidContent', message);
    }
    padColumn(column.builder, pointCount - 1);
    column.builder.pushValue(value);
  }

  return {
    startPoint(latitudeText, longitudeText) {
      assertRowCount(++pointCount);
      setValue('lat', latitudeText);
      setValue('lon', longitudeText);
    },
    setValue,
    getPointCount: () => pointCount,
    finishColumns() {
      if (!columnByName.has('time')) {
        throw new FormatError('invalidContent', 'the GPX file has no track point with a time: it is not a recording');
      }
      return columns.map(({ quantity, unit, builder }) => {
        padColumn(builder, pointCount);
        return { quantity, unit, values: builder.getValues() };
      });
    },
  };
}
