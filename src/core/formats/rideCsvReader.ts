import { CHUNK_BYTES, type ReadableFile } from '../runtime/fileStore';
import { FIX_RANGES, type Range } from '../telemetry/fixRanges';
import { readContentChunks } from './contentChunks';
import type { CsvColumn } from './csv/csvHeader';
import { createCsvTableReader } from './csv/csvTable';
import type { CsvTable } from './csv/rowCollector';
import { FormatError } from './formatError';
import { MAX_DURATION_H, MAX_DURATION_MS } from './limits';
import { RIDE_COLUMNS, type Ride, type RideColumn } from './ride';
import { clearValuesOutside, MPS, QUANTITIES } from './table/quantities';

/** Wider than the full scale of any phone's accelerometer or gyroscope. */
const MOTION_RANGE: Range = [-1000, 1000];
const RANGES: Partial<Record<RideColumn, Range>> = {
  latitude_deg: QUANTITIES.latitudeDeg.range,
  longitude_deg: QUANTITIES.longitudeDeg.range,
  speed_mps: [0, FIX_RANGES.speedKmh[1] / MPS.scale],
  heading_deg: QUANTITIES.headingDeg.range,
  altitude_m: QUANTITIES.altitudeM.range,
  accuracy_m: QUANTITIES.accuracyM.range,
  rpm: QUANTITIES.rpm.range,
  throttle_pct: QUANTITIES.throttlePct.range,
  reference_lean_deg: QUANTITIES.leanDeg.range,
};

function selectColumns(labels: string[]): (CsvColumn & { name: RideColumn })[] | null {
  const names = labels.map((label) =>
    label
      .split('(')[0]
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  if (!names.includes('t_ms')) return null;
  return RIDE_COLUMNS.map((name) => ({ name, cellIndex: names.indexOf(name) })).filter(
    ({ cellIndex }) => cellIndex >= 0,
  );
}

const RIDE_LAYOUT = { selectColumns, noHeaderMessage: 'not a ride CSV: no header row has a t_ms column' };

function assertRideTimes(timesMs: Float64Array): void {
  const disorderedIndex = timesMs.findIndex((timeMs, rowIndex) => timeMs < (rowIndex > 0 ? timesMs[rowIndex - 1] : 0));
  if (disorderedIndex >= 0) {
    throw new FormatError('invalidContent', `t_ms is negative or decreases in data row ${disorderedIndex + 1}`);
  }
  const lastTimeMs = timesMs[timesMs.length - 1];
  if (lastTimeMs > MAX_DURATION_MS) {
    throw new FormatError(
      'tooLarge',
      `the last t_ms is ${lastTimeMs}, expected at most ${MAX_DURATION_H} hours from 0`,
    );
  }
}

function buildRide({
  columns: [timeColumn, ...columns],
  firstError,
}: CsvTable<CsvColumn & { name: RideColumn }>): Ride {
  if (firstError !== null) throw firstError;
  assertRideTimes(timeColumn.values);
  const ride = { t_ms: timeColumn.values } as Ride;
  for (const { name, values } of columns) {
    clearValuesOutside(values, RANGES[name] ?? MOTION_RANGE);
    ride[name] = name === 'heading_deg' ? values.map((angleDeg) => (angleDeg < 0 ? angleDeg + 360 : angleDeg)) : values;
  }
  for (const name of RIDE_COLUMNS) ride[name] ??= new Float64Array(ride.t_ms.length).fill(NaN);
  return ride;
}

/** Reads every column of a ride CSV, in its own units, for a replay. Unlike an import, it reorders and skips nothing. */
export function readRideCsv(file: ReadableFile): Ride {
  const { pushChunk, finishTable } = createCsvTableReader(RIDE_LAYOUT, Infinity);
  for (const { chunk } of readContentChunks(file)) pushChunk(chunk);
  return buildRide(finishTable());
}

/** Like `readRideCsv`, for a text in memory. */
export function parseRideCsv(text: string): Ride {
  const { pushChunk, finishTable } = createCsvTableReader(RIDE_LAYOUT, Infinity);
  const bytes = new TextEncoder().encode(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES)
    pushChunk(bytes.subarray(offset, offset + CHUNK_BYTES));
  return buildRide(finishTable());
}
