import { assertRowCount } from '../limits';

const INITIAL_CAPACITY = 1024;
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

/** V8 discards a method's optimized code with the last instance, and keeps this function's. */
function storeRow(columns: readonly Float64Array[], rowIndex: number, row: Float64Array): void {
  for (let index = 0; index < columns.length; index++) columns[index][rowIndex] = row[index];
}

/**
 * Collects a file's rows as columns. Whenever they exceed `maxValueCount` values, it halves the row rate, and keeps the
 * rows that start a lap or have a new fix in preference to their neighbors.
 */
export class RowBuffer {
  /** The next row. `commitRow` leaves it unchanged. */
  readonly row = new Float64Array(MAX_COLUMN_COUNT).fill(NaN);
  readonly losses: ReadLosses = { damageRowIndexes: [], invalidValueCount: 0, mergedRowCount: 0 };
  length = 0;
  private capacity = INITIAL_CAPACITY;
  private readonly columns: Float64Array[] = [];
  private readonly quantities: (string | undefined)[] = [];
  private readonly maxValueCount: number;
  private maxRowCount = Infinity;
  private rowsPerGroup = 1;
  private groupRowCount = 0;

  constructor(columns: readonly { quantity?: string }[], maxValueCount: number) {
    this.maxValueCount = maxValueCount;
    for (const { quantity } of columns) this.addColumn(quantity);
  }

  /** Returns the column's index in `row`. Its earlier values are NaN. */
  addColumn(quantity: string | undefined): number {
    this.columns.push(new Float64Array(this.capacity).fill(NaN, 0, this.length));
    this.maxRowCount = Math.floor(this.maxValueCount / Math.max(MIN_COUNTED_COLUMN_COUNT, this.columns.length));
    return this.quantities.push(quantity) - 1;
  }

  commitRow(): void {
    const { columns, row } = this;
    if (this.length === this.capacity) this.growColumns();
    // The newest row is merged only when another follows, so that the file's last time is kept.
    if (this.rowsPerGroup > 1 && this.groupRowCount++ % this.rowsPerGroup > 0) {
      this.mergeRowPair(this.length - 2, this.length - 2);
      this.length--;
    }
    storeRow(columns, this.length, row);
    assertRowCount(++this.length + this.losses.mergedRowCount);
    if (this.length > this.maxRowCount) this.halveRate();
  }

  /** Records an unreadable row before the next one. */
  skipDamagedRow(): void {
    const { damageRowIndexes } = this.losses;
    const damageCount = damageRowIndexes.length;
    if (damageRowIndexes[damageCount - 1] !== this.length && damageCount < MAX_DAMAGE_COUNT)
      damageRowIndexes.push(this.length);
  }

  /** Adds its values, without a copy, to each of `columns`. */
  attachValues<Column>(columns: readonly Column[]): (Column & { values: Float64Array })[] {
    return columns.map((column, index) => ({ ...column, values: this.columns[index].subarray(0, this.length) }));
  }

  private growColumns(): void {
    this.capacity = Math.min(4 * this.capacity, Math.max(this.length, this.maxRowCount) + 1);
    this.columns.forEach((values, index) => (this.columns[index] = new Float64Array(this.capacity)).set(values));
  }

  private findColumn(quantity: string): Float64Array | undefined {
    const columnIndex = this.quantities.indexOf(quantity);
    return columnIndex < 0 ? undefined : this.columns[columnIndex];
  }

  private getPriority(rowIndex: number): number {
    const lapNumbers = this.findColumn('lapNumber');
    const isLapStart =
      lapNumbers !== undefined && lapNumbers[rowIndex] >= 0 && lapNumbers[rowIndex] !== lapNumbers[rowIndex - 1];
    const hasFix =
      !Number.isNaN(this.findColumn('latitudeDeg')?.[rowIndex]) && this.findColumn('isNewFix')?.[rowIndex] !== 0;
    return 2 * Number(isLapStart) + Number(hasFix);
  }

  /** The row of lower priority supplies the other's absent values, but no position, which belongs to its own time. */
  private mergeRowPair(firstIndex: number, targetIndex: number): void {
    const keptOffset = Number(this.getPriority(firstIndex + 1) > this.getPriority(firstIndex));
    const latitudesDeg = this.findColumn('latitudeDeg');
    for (const values of this.columns) {
      const value = values[firstIndex + keptOffset];
      values[targetIndex] =
        Number.isNaN(value) && values !== latitudesDeg ? values[firstIndex + 1 - keptOffset] : value;
    }
    this.losses.mergedRowCount++;
  }

  private halveRate(): void {
    const pairCount = (this.length - 1) >> 1;
    for (let index = 0; index < pairCount; index++) this.mergeRowPair(2 * index, index);
    for (const values of this.columns) values.copyWithin(pairCount, 2 * pairCount, this.length);
    this.length -= pairCount;
    this.losses.damageRowIndexes = this.losses.damageRowIndexes.map((rowIndex) => (rowIndex + 1) >> 1);
    this.rowsPerGroup *= 2;
    this.groupRowCount = 0;
  }
}
