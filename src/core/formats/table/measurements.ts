import { PUBLIC_CHANNELS } from '../../telemetry/channels';
import { FIX_RANGES } from '../../telemetry/fixRanges';
import { wrapAngleDeg } from '../../telemetry/geodesy';
import { findMaxValue, hasAnyValue, type TelemetryLog } from '../../telemetry/telemetryLog';
import { FormatError } from '../formatError';
import type { YieldToEventLoop } from '../logReader';
import { orientAccelerations } from './accelerations';
import { findFixes, pickValues } from './fixRows';
import { deriveMotion, type Motion, type Path } from './path';
import { clearValuesOutside, FEET, KMH, METERS, MPH, type Unit } from './quantities';
import { convertColumn, type SampleTable } from './sampleTable';
import { inferSpeedUnit } from './speedUnit';

const SOUTH_SECTOR_DEG = 20;
/** Positions that move faster show that a speed of 0 in every row is a placeholder. */
const MAX_DRIFT_SPEED_KMH = 20;

export interface Measurements extends Pick<TelemetryLog, 'channels' | 'fixes'> {
  path: Path;
}

/** Converts the speed and the altitude in place when their labels had no unit. */
async function resolveUnits(
  { columns, statedUnits }: SampleTable,
  findSpeedUnit: () => Promise<Unit | undefined>,
): Promise<void> {
  let speedUnit = statedUnits.speedKmh;
  if (columns.speedKmh !== undefined && speedUnit === null) {
    speedUnit = findMaxValue(columns.speedKmh) === 0 ? KMH : await findSpeedUnit();
    if (speedUnit === undefined) {
      const cause = 'the unit of the speed column is ambiguous, and the positions do not show it';
      throw new FormatError('ambiguousUnit', `${cause}: name it "Speed (km/h)", "Speed (mph)" or "Speed (m/s)"`);
    }
    convertColumn(columns.speedKmh, 'speedKmh', speedUnit);
  }
  // RaceBox has one setting for both.
  if (columns.altitudeM !== undefined && statedUnits.altitudeM === null) {
    convertColumn(columns.altitudeM, 'altitudeM', speedUnit === MPH ? FEET : METERS);
  }
}

/** Phones write −1 for no heading. AiM writes ±180°, and interpolates across that wrap when travelling south. */
async function normalizeHeadings(headingsDeg: Float64Array, getMotion: () => Promise<Motion>): Promise<Float64Array> {
  if (!headingsDeg.some((headingDeg) => headingDeg < -1)) {
    clearValuesOutside(headingsDeg, FIX_RANGES.headingDeg);
    return headingsDeg;
  }
  const derivedHeadingsDeg = (await getMotion()).headingDeg;
  return headingsDeg.map((headingDeg, index) => {
    const derivedDeg = derivedHeadingsDeg[index];
    const isAcrossWrap =
      Math.abs(derivedDeg - 180) < SOUTH_SECTOR_DEG &&
      Math.abs(wrapAngleDeg(headingDeg - derivedDeg)) > SOUTH_SECTOR_DEG;
    return isAcrossWrap ? derivedDeg : (headingDeg + 360) % 360;
  });
}

function scatterValues(values: Float64Array, rowIndexes: Uint32Array, rowCount: number): Float64Array {
  if (rowIndexes.length === rowCount) return values;
  const column = new Float64Array(rowCount).fill(NaN);
  for (let index = 0; index < rowIndexes.length; index++) column[rowIndexes[index]] = values[index];
  return column;
}

/**
 * Splits a table into fixes and channels, on its own time axis. A missing speed or heading comes from the positions.
 * `defaultSpeedUnit` applies to a speed without a unit in our own export, and when the positions do not show it.
 */
export async function extractMeasurements(
  table: SampleTable,
  { defaultSpeedUnit, isOwnExport }: { defaultSpeedUnit?: Unit; isOwnExport: boolean },
  yieldToEventLoop: YieldToEventLoop,
): Promise<Measurements> {
  const { columns } = table;
  const { fixRows, positions, path } = await findFixes(table, yieldToEventLoop);
  let motion: Promise<Motion> | undefined;
  const getMotion = (): Promise<Motion> => (motion ??= deriveMotion(path, yieldToEventLoop));
  const pickAtFixes = (values: Float64Array | undefined): Float64Array => pickValues(values, fixRows);
  if (findMaxValue(columns.speedKmh) === 0 && (findMaxValue((await getMotion()).speedKmh) ?? 0) > MAX_DRIFT_SPEED_KMH)
    delete columns.speedKmh;
  await resolveUnits(
    table,
    async () =>
      (isOwnExport ? defaultSpeedUnit : undefined) ??
      inferSpeedUnit(pickAtFixes(columns.speedKmh), (await getMotion()).speedKmh) ??
      defaultSpeedUnit,
  );
  await yieldToEventLoop();

  const fixes = {
    ...positions,
    speedKmh: columns.speedKmh ? pickAtFixes(columns.speedKmh) : (await getMotion()).speedKmh,
    headingDeg: columns.headingDeg
      ? await normalizeHeadings(pickAtFixes(columns.headingDeg), getMotion)
      : (await getMotion()).headingDeg,
    altitudeM: pickAtFixes(columns.altitudeM),
    accuracyM: pickAtFixes(columns.accuracyM),
  };
  columns.speedKmh ??=
    fixRows.length > 0 ? scatterValues(fixes.speedKmh, fixRows, table.timeMs.length) : columns.speedObdKmh;
  if (!isOwnExport) orientAccelerations(table, fixes);
  const channels: TelemetryLog['channels'] = {};
  for (const channel of PUBLIC_CHANNELS) {
    const values = columns[channel];
    if (values !== undefined && hasAnyValue(values)) channels[channel] = values;
  }
  return { fixes, channels, path };
}
