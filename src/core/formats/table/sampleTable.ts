import { hasAnyValue } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import type { YieldToEventLoop } from '../logReader';
import { removeClockSteps } from './clockSteps';
import { QUANTITIES, TIME_QUANTITIES, type Quantity, type Unit } from './quantities';
import { orderRows } from './rowOrder';

/** 1990. A smaller time counts from the start of the log or of the day. */
const MIN_EPOCH_MS = 631_152_000_000;
/** More rows than this per timestamp mean that the timestamps were rounded. */
const MAX_ROWS_PER_TIME = 60;

/** A column as its file has it. NaN is an absent value. */
export interface RawColumn {
  quantity: Quantity;
  unit: Unit | null;
  values: Float64Array;
}

type QuantityColumns = Partial<Record<Quantity, Float64Array>>;

/** Rows in strictly increasing time. Columns are in our units, except those whose stated unit is null. */
export interface SampleTable {
  /** Integers on the file's own time axis. */
  timeMs: Float64Array;
  /** The UTC time of the axis's zero, when a column tells it. */
  axisEpochMs: number | null;
  /** Where the time axis was corrected. */
  clockStepTimesMs: number[];
  columns: QuantityColumns;
  statedUnits: Partial<Record<Quantity, Unit | null>>;
}

/** Converts `values` to our unit in place. */
export function convertColumn(values: Float64Array, quantity: Quantity, { scale, zero = 0 }: Unit): void {
  const [minValue, maxValue] = QUANTITIES[quantity].range;
  const isTime = QUANTITIES[quantity].dimension === 'time';
  for (let index = 0; index < values.length; index++) {
    let value = (values[index] - zero) * scale;
    // Only a Unix time in milliseconds is this large, whatever its label says.
    if (isTime) value = Math.round(values[index] >= MIN_EPOCH_MS ? values[index] : value);
    values[index] = value >= minValue && value <= maxValue ? value : NaN;
  }
}

async function convertColumns(
  rawColumns: readonly RawColumn[],
  yieldToEventLoop: YieldToEventLoop,
): Promise<QuantityColumns> {
  const columns: QuantityColumns = {};
  for (const { quantity, unit, values } of rawColumns) {
    const firstValue = values.find((value) => !Number.isNaN(value));
    if (unit !== null) convertColumn(values, quantity, unit);
    if (hasAnyValue(values)) {
      columns[quantity] = values;
    } else if (firstValue !== undefined && (quantity === 'latitudeDeg' || quantity === 'longitudeDeg')) {
      throw new FormatError('ambiguousUnit', `a coordinate is ${firstValue}, expected decimal degrees`);
    }
    await yieldToEventLoop();
  }
  return columns;
}

function countTimeChanges(timesMs: Float64Array): number {
  let changeCount = 0;
  for (let index = 1; index < timesMs.length; index++) {
    if (Math.abs(timesMs[index] - timesMs[index - 1]) > 0) changeCount++;
  }
  return changeCount;
}

/** A spreadsheet rounds a Unix time to whole seconds or worse, but leaves an elapsed time beside it intact. */
function selectTimeAxis(timeColumns: readonly Float64Array[]): Float64Array {
  if (timeColumns.length === 0) throw new FormatError('invalidContent', 'the file has no data with a timestamp');
  const changeCounts = timeColumns.map(countTimeChanges);
  const maxChangeCount = Math.max(...changeCounts);
  const rowCount = timeColumns[0].length;
  if (rowCount > (maxChangeCount + 1) * MAX_ROWS_PER_TIME) {
    const message = `the timestamps are rounded or missing: they change ${maxChangeCount} times in ${rowCount} rows`;
    throw new FormatError('invalidContent', message);
  }
  return timeColumns[changeCounts.findIndex((changeCount) => changeCount >= 0.9 * maxChangeCount)];
}

/** Rows with one time become one row, with each column's last value. */
function mergeRows(values: Float64Array, axisMs: Float64Array, rowIndexes: Uint32Array): Float64Array {
  const mergedValues = new Float64Array(rowIndexes.length);
  let rowCount = 0;
  for (let index = 0; index < rowIndexes.length; index++) {
    const rowIndex = rowIndexes[index];
    if (index === 0 || axisMs[rowIndex] !== axisMs[rowIndexes[index - 1]]) mergedValues[rowCount++] = values[rowIndex];
    else if (!Number.isNaN(values[rowIndex])) mergedValues[rowCount - 1] = values[rowIndex];
  }
  return mergedValues.subarray(0, rowCount);
}

function isIncreasing(timesMs: Float64Array): boolean {
  for (let index = 1; index < timesMs.length; index++) if (!(timesMs[index] > timesMs[index - 1])) return false;
  return true;
}

/** Overwrites the values of `rawColumns`. */
export async function buildSampleTable(
  rawColumns: readonly RawColumn[],
  yieldToEventLoop: YieldToEventLoop,
): Promise<SampleTable> {
  const columns = await convertColumns(rawColumns, yieldToEventLoop);
  const timeColumns = TIME_QUANTITIES.map((quantity) => columns[quantity]).filter((column) => column !== undefined);
  const axisMs = selectTimeAxis(timeColumns);
  const { latitudeDeg: latitudesDeg, longitudeDeg: longitudesDeg } = columns;
  const clockStepTimesMs =
    latitudesDeg && longitudesDeg ? removeClockSteps({ timesMs: axisMs, latitudesDeg, longitudesDeg }) : [];
  await yieldToEventLoop();
  const rowIndexes = orderRows(axisMs);
  const epochColumn = [axisMs, ...timeColumns].find((column) => column[rowIndexes[0]] >= MIN_EPOCH_MS);
  const isInOrder = rowIndexes.length === axisMs.length && isIncreasing(axisMs);
  const orderColumn = (values: Float64Array): Float64Array =>
    isInOrder ? values : mergeRows(values, axisMs, rowIndexes);
  const orderedColumns: QuantityColumns = {};
  for (const [quantity, values] of Object.entries(columns)) {
    if (!timeColumns.includes(values)) orderedColumns[quantity as Quantity] = orderColumn(values);
    await yieldToEventLoop();
  }
  return {
    timeMs: orderColumn(axisMs),
    clockStepTimesMs,
    statedUnits: Object.fromEntries(rawColumns.map(({ quantity, unit }) => [quantity, unit])),
    axisEpochMs: epochColumn === undefined ? null : epochColumn[rowIndexes[0]] - axisMs[rowIndexes[0]],
    columns: orderedColumns,
  };
}
