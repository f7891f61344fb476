import { assertRowCount } from '../limits';

const INITIAL_CAPACITY = 1024;
const GROWTH_FACTOR = 4;
const MAX_COLUMN_COUNT = 64;
/** The columns that are derived later, such as the trajectory's, do not depend on how few the file has. */
const MIN_COUNTED_COLUMN_COUNT = 12;
const MAX_DAMAGE_COUNT = 10_000;

/** What a reader could not keep of a file. */
export interface ReadLosses {
  /** The index of the row that follows each run of unreadable rows. It is the row count at the end of the file. */
  damageRowIndexes: number[];
  invalidValueCount: number;
  /** The rows that downsampling removed. */
  mergedRowCount: number;
}

/**
 * Collects a file's rows as columns. Whenever they exceed `maxValueCount` values, it halves the row rate, and keeps the
 * rows that start a lap or have a new fix in preference to their neighbors.
 */
export interface RowBuffer {
  /** The next row. `commitRow` leaves it unchanged. */
  readonly row: Float64Array;
  readonly losses: ReadLosses;
  readonly columns: Float64Array[];
  readonly quantities: (string | undefined)[];
  readonly maxValueCount: number;
  length: number;
  capacity: number;
  maxRowCount: number;
  rowsPerGroup: number;
  groupRowCount: number;
}

export function createRowBuffer(columns: readonly { quantity?: string }[], maxValueCount: number): RowBuffer {
  const rows: RowBuffer = {
    row: new Float64Array(MAX_COLUMN_COUNT).fill(NaN),
    losses: { damageRowIndexes: [], invalidValueCount: 0, mergedRowCount: 0 },
    columns: [],
    quantities: [],
    maxValueCount,
    length: 0,
    capacity: INITIAL_CAPACITY,
    maxRowCount: Infinity,
    rowsPerGroup: 1,
    groupRowCount: 0,
  };
  for (const { quantity } of columns) addColumn(rows, quantity);
  return rows;
}

/** Returns the column's index in `rows.row`. Its earlier values are NaN. */
export function addColumn(rows: RowBuffer, quantity: string | undefined): number {
  rows.columns.push(new Float64Array(rows.capacity).fill(NaN, 0, rows.length));
  rows.maxRowCount = Math.floor(rows.maxValueCount / Math.max(MIN_COUNTED_COLUMN_COUNT, rows.columns.length));
  return rows.quantities.push(quantity) - 1;
}

export function commitRow(rows: RowBuffer): void {
  const { columns, row } = rows;
  if (rows.length === rows.capacity) growColumns(rows);
  // The newest row is merged only when another follows, so that the file's last time is kept.
  if (rows.rowsPerGroup > 1 && rows.groupRowCount++ % rows.rowsPerGroup > 0) {
    mergeRowPair(rows, rows.length - 2, rows.length - 2);
    rows.length--;
  }
  const rowIndex = rows.length++;
  for (let index = 0; index < columns.length; index++) columns[index][rowIndex] = row[index];
  assertRowCount(rows.length + rows.losses.mergedRowCount);
  if (rows.length > rows.maxRowCount) halveRate(rows);
}

/** Records an unreadable row before the next one. */
export function skipDamagedRow({ losses: { damageRowIndexes }, length }: RowBuffer): void {
  const damageCount = damageRowIndexes.length;
  if (damageRowIndexes[damageCount - 1] !== length && damageCount < MAX_DAMAGE_COUNT) damageRowIndexes.push(length);
}

/** Adds its values, without a copy, to each of `columns`. */
export function attachValues<Column>(
  rows: RowBuffer,
  columns: readonly Column[],
): (Column & { values: Float64Array })[] {
  return columns.map((column, index) => ({ ...column, values: rows.columns[index].subarray(0, rows.length) }));
}

function growColumns(rows: RowBuffer): void {
  rows.capacity = Math.min(GROWTH_FACTOR * rows.capacity, Math.max(rows.length, rows.maxRowCount) + 1);
  rows.columns.forEach((values, index) => (rows.columns[index] = new Float64Array(rows.capacity)).set(values));
}

function findColumn({ columns, quantities }: RowBuffer, quantity: string): Float64Array | undefined {
  const columnIndex = quantities.indexOf(quantity);
  return columnIndex < 0 ? undefined : columns[columnIndex];
}

function getPriority(rows: RowBuffer, rowIndex: number): number {
  const lapNumbers = findColumn(rows, 'lapNumber');
  const isLapStart =
    lapNumbers !== undefined && lapNumbers[rowIndex] >= 0 && lapNumbers[rowIndex] !== lapNumbers[rowIndex - 1];
  const hasFix =
    !Number.isNaN(findColumn(rows, 'latitudeDeg')?.[rowIndex]) && findColumn(rows, 'isNewFix')?.[rowIndex] !== 0;
  return 2 * Number(isLapStart) + Number(hasFix);
}

/** The row of lower priority supplies the other's absent values, but no position, which belongs to its own time. */
function mergeRowPair(rows: RowBuffer, firstIndex: number, targetIndex: number): void {
  const keptOffset = Number(getPriority(rows, firstIndex + 1) > getPriority(rows, firstIndex));
  const latitudesDeg = findColumn(rows, 'latitudeDeg');
  for (let index = 0; index < rows.columns.length; index++) {
    const values = rows.columns[index];
    const value = values[firstIndex + keptOffset];
    values[targetIndex] = Number.isNaN(value) && values !== latitudesDeg ? values[firstIndex + 1 - keptOffset] : value;
  }
  rows.losses.mergedRowCount++;
}

function halveRate(rows: RowBuffer): void {
  const pairCount = (rows.length - 1) >> 1;
  for (let index = 0; index < pairCount; index++) mergeRowPair(rows, 2 * index, index);
  for (const values of rows.columns) values.copyWithin(pairCount, 2 * pairCount, rows.length);
  rows.length -= pairCount;
  rows.losses.damageRowIndexes = rows.losses.damageRowIndexes.map((rowIndex) => (rowIndex + 1) >> 1);
  rows.rowsPerGroup *= 2;
  rows.groupRowCount = 0;
}
