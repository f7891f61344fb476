import { findMaxValue, hasAnyValue } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import type { YieldToEventLoop } from '../logReader';
import { MS_PER_DAY } from '../timeText';
import { repairSecondsField, repairTruncatedSeconds, unwrapMidnight } from './clockJitter';
import { removeClockSteps } from './clockSteps';
import {
  clearValuesOutside,
  QUANTITIES,
  TIME_QUANTITIES,
  UNSTATED_FRACTION,
  type Quantity,
  type Unit,
} from './quantities';
import { orderRows } from './rowOrder';

/** 1990. A smaller time counts from the start of the log or of the day. */
const MIN_EPOCH_MS = 631_152_000_000;
/** More rows than this per timestamp mean that the timestamps were rounded. */
const MAX_ROWS_PER_TIME = 60;
/** Every clock error that can be corrected causes a longer step, or one that is not positive. */
const MAX_REGULAR_STEP_MS = 1500;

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
  /** The same axis in the file's row order. It can be the same array as `timeMs`. */
  fileTimesMs: Float64Array;
  /** The UTC time of the axis's zero, when a column provides it. */
  axisEpochMs: number | null;
  /** Where the time axis was corrected. */
  clockStepTimesMs: number[];
  columns: QuantityColumns;
  statedUnits: Partial<Record<Quantity, Unit | null>>;
}

/** Converts `values` to our unit in place. */
export function convertColumn(values: Float64Array, quantity: Quantity, { scale, zero = 0 }: Unit): void {
  const { range, dimension } = QUANTITIES[quantity];
  const { length } = values;
  if (dimension === 'time') {
    // Only a Unix time in milliseconds is this large, regardless of its label.
    for (let index = 0; index < length; index++)
      values[index] = Math.round(values[index] >= MIN_EPOCH_MS ? values[index] : values[index] * scale);
  } else if (scale !== 1 || zero !== 0) {
    for (let index = 0; index < length; index++) values[index] = (values[index] - zero) * scale;
  }
  clearValuesOutside(values, range);
}

/** Loggers write 0 in every row for a sensor that is not connected. A time, and a speed at rest, can really be 0. */
function isPlaceholder({ quantity, values }: RawColumn): boolean {
  const canBeZero = TIME_QUANTITIES.includes(quantity) || quantity === 'speedKmh';
  return !canBeZero && !values.some((value) => Math.abs(value) > 0);
}

async function convertColumns(
  rawColumns: readonly RawColumn[],
  yieldToEventLoop: YieldToEventLoop,
): Promise<QuantityColumns> {
  const columns: QuantityColumns = {};
  for (const { quantity, unit, values } of rawColumns) {
    const firstValue = values.find((value) => !Number.isNaN(value));
    const isRatio = unit === UNSTATED_FRACTION && (findMaxValue(values) ?? 0) <= 1;
    if (unit !== null) convertColumn(values, quantity, isRatio ? { names: [], scale: 100 } : unit);
    if (hasAnyValue(values)) {
      columns[quantity] = values;
    } else if (firstValue !== undefined && (quantity === 'latitudeDeg' || quantity === 'longitudeDeg')) {
      throw new FormatError('invalidCoordinates', `a coordinate is ${firstValue}, expected decimal degrees`);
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
  if (timeColumns.length === 0) throw new FormatError('invalidTimes', 'the file has no data with a timestamp');
  const changeCounts = timeColumns.map(countTimeChanges);
  const maxChangeCount = Math.max(...changeCounts);
  const rowCount = timeColumns[0].length;
  if (rowCount > (maxChangeCount + 1) * MAX_ROWS_PER_TIME) {
    const message = `the timestamps are rounded or missing: they change ${maxChangeCount} times in ${rowCount} rows`;
    throw new FormatError('invalidTimes', message);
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

function isIncreasing(timesMs: Float64Array, maxStepMs = Infinity): boolean {
  for (let index = 1, { length } = timesMs; index < length; index++) {
    const stepMs = timesMs[index] - timesMs[index - 1];
    if (!(stepMs > 0 && stepMs <= maxStepMs)) return false;
  }
  return true;
}

/** Selects the time axis, and corrects its clock errors in place. `rowIndexes` is null when the rows are in order. */
async function prepareTimeAxis(
  timeColumns: readonly Float64Array[],
  { latitudeDeg: latitudesDeg, longitudeDeg: longitudesDeg }: QuantityColumns,
  isOwnExport: boolean,
  yieldToEventLoop: YieldToEventLoop,
): Promise<{ axisMs: Float64Array; clockStepTimesMs: number[]; rowIndexes: Uint32Array | null }> {
  if (timeColumns.length > 0 && isIncreasing(timeColumns[0], MAX_REGULAR_STEP_MS))
    return { axisMs: timeColumns[0], clockStepTimesMs: [], rowIndexes: null };
  const axisMs = selectTimeAxis(timeColumns);
  await yieldToEventLoop();
  const positions = latitudesDeg && longitudesDeg && { timesMs: axisMs, latitudesDeg, longitudesDeg };
  if (!isIncreasing(axisMs)) {
    unwrapMidnight(axisMs);
    repairSecondsField(axisMs);
  }
  if (positions && !isOwnExport) repairTruncatedSeconds(positions);
  await yieldToEventLoop();
  const clockStepTimesMs = positions ? removeClockSteps(positions) : [];
  await yieldToEventLoop();
  const rowIndexes = orderRows(axisMs);
  await yieldToEventLoop();
  const isInOrder = rowIndexes.length === axisMs.length && isIncreasing(axisMs);
  return { axisMs, clockStepTimesMs, rowIndexes: isInOrder ? null : rowIndexes };
}

/** A logger without a fix has no UTC time yet, so the first row that has one counts. A date alone starts at midnight. */
function findAxisEpochMs(
  timeColumns: Float64Array[],
  datesMs: Float64Array | undefined,
  rowIndexes: Uint32Array | null,
): number | null {
  const [axisMs] = timeColumns;
  for (const timesMs of timeColumns) {
    const rowIndex =
      rowIndexes === null
        ? timesMs.findIndex((timeMs) => timeMs >= MIN_EPOCH_MS)
        : (rowIndexes.find((index) => timesMs[index] >= MIN_EPOCH_MS) ?? -1);
    if (rowIndex < 0) continue;
    const isDateOnly = timesMs !== axisMs && timesMs === datesMs && timesMs[rowIndex] % MS_PER_DAY === 0;
    return timesMs[rowIndex] - (isDateOnly ? 0 : axisMs[rowIndex]);
  }
  return null;
}

/** Overwrites the values of `rawColumns`. Our own exports have no placeholder columns and no truncated times. */
export async function buildSampleTable(
  rawColumns: readonly RawColumn[],
  isOwnExport: boolean,
  yieldToEventLoop: YieldToEventLoop,
): Promise<SampleTable> {
  const columns = await convertColumns(
    rawColumns.filter((column) => isOwnExport || !isPlaceholder(column)),
    yieldToEventLoop,
  );
  const timeColumns = TIME_QUANTITIES.map((quantity) => columns[quantity]).filter((column) => column !== undefined);
  const { axisMs, clockStepTimesMs, rowIndexes } = await prepareTimeAxis(
    timeColumns,
    columns,
    isOwnExport,
    yieldToEventLoop,
  );
  const orderColumn = (values: Float64Array): Float64Array =>
    rowIndexes === null ? values : mergeRows(values, axisMs, rowIndexes);
  const orderedColumns: QuantityColumns = {};
  for (const [quantity, values] of Object.entries(columns)) {
    if (!timeColumns.includes(values)) orderedColumns[quantity as Quantity] = orderColumn(values);
    await yieldToEventLoop();
  }
  return {
    timeMs: orderColumn(axisMs),
    clockStepTimesMs,
    statedUnits: Object.fromEntries(rawColumns.map(({ quantity, unit }) => [quantity, unit])),
    axisEpochMs: findAxisEpochMs([axisMs, ...timeColumns], columns.dateMs, rowIndexes),
    fileTimesMs: axisMs,
    columns: orderedColumns,
  };
}
