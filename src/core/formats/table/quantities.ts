import { FIX_RANGES, type Range } from '../../gnss/fixRanges';
import { KMH_PER_MPH, KMH_PER_MPS, METERS_PER_FOOT, RAD_PER_DEG } from '../../telemetry/units';

/** A value in our unit is (value − `zero`) × `scale`. */
export interface Unit {
  /** In lowercase letters, with "per" as "p". */
  names: readonly string[];
  scale: number;
  zero?: number;
}

export const KMH: Unit = { names: ['kmh', 'kmph', 'kph', 'kmphr'], scale: 1 };
export const MPH: Unit = { names: ['mph', 'miph'], scale: KMH_PER_MPH };
export const MPS: Unit = { names: ['mps', 'ms'], scale: KMH_PER_MPS };
export const KNOTS: Unit = { names: ['knots', 'kts', 'kt', 'kn'], scale: 1.852 };
export const METERS: Unit = { names: ['m', 'meters', 'metres'], scale: 1 };
export const FEET: Unit = { names: ['ft', 'feet'], scale: METERS_PER_FOOT };
export const CELSIUS: Unit = { names: ['c', 'degc', 'celsius'], scale: 1 };
export const MILLISECONDS: Unit = { names: ['ms', 'msec', 'millisecond', 'milliseconds'], scale: 1 };
const SECONDS: Unit = { names: ['s', 'sec', 'seconds'], scale: 1000 };
const DEGREES: Unit = { names: ['deg', 'degrees'], scale: 1 };
const PERCENT: Unit = { names: ['', 'pct', 'percent'], scale: 1 };
/** For values that need no conversion. */
export const OWN_UNIT: Unit = { names: [], scale: 1 };

export type Dimension = 'time' | 'angle' | 'speed' | 'length' | 'temperature' | 'fraction' | 'count';

/** Without a `defaultUnit`, a column's unit must be stated, or follow from the format or from the data. */
export const DIMENSIONS: Record<Dimension, { units: readonly Unit[]; defaultUnit?: Unit }> = {
  time: { units: [SECONDS, MILLISECONDS, { names: ['min'], scale: 60_000 }], defaultUnit: SECONDS },
  angle: { units: [DEGREES, { names: ['rad'], scale: 1 / RAD_PER_DEG }], defaultUnit: DEGREES },
  speed: { units: [KMH, MPH, MPS, KNOTS] },
  length: { units: [METERS, FEET, { names: ['cm'], scale: 0.01 }, { names: ['mm'], scale: 0.001 }] },
  temperature: { units: [CELSIUS, { names: ['f', 'degf', 'fahrenheit'], scale: 1 / 1.8, zero: 32 }] },
  fraction: { units: [PERCENT] },
  count: { units: [], defaultUnit: OWN_UNIT },
};

interface QuantityDefinition {
  dimension: Dimension;
  /** A value outside this range, in our unit, is absent. Loggers write such values for "no reading". */
  range: Range;
  /**
   * Column names in lowercase letters and digits, best first. The prefix `gps:` or `vehicle:` restricts a name to a
   * column whose label names that source.
   */
  names: string;
}

/** Up to the year 2286, in milliseconds. */
const TIME_RANGE_MS = [-1e10, 1e13] as const;
const TEMPERATURE_RANGE_C = [-60, 300] as const;

/** What a column of a CSV or VBO file, or an element of a GPX point, can hold. */
export const QUANTITIES = {
  timeMs: { dimension: 'time', range: TIME_RANGE_MS, names: 't absolutetime timestamp time' },
  elapsedTimeMs: { dimension: 'time', range: TIME_RANGE_MS, names: 'elapsedtime elapsed sessiontime' },
  utcTimeMs: { dimension: 'time', range: TIME_RANGE_MS, names: 'utctime timeutc utc datetime' },
  fixAgeMs: { dimension: 'time', range: [-60_000, 60_000], names: 'gps:delay' },
  // Absent in a row that repeats the last fix.
  isNewFix: { dimension: 'count', range: [1, 1], names: 'gps:update' },
  latitudeDeg: { dimension: 'angle', range: [-90, 90], names: 'latitude lat' },
  longitudeDeg: { dimension: 'angle', range: [-180, 180], names: 'longitude long lon lng' },
  altitudeM: { dimension: 'length', range: FIX_RANGES.altitudeM, names: 'altitude elevation height ele alt' },
  headingDeg: { dimension: 'angle', range: [-180, 360], names: 'heading bearing course' },
  accuracyM: { dimension: 'length', range: FIX_RANGES.accuracyM, names: 'accuracy posaccuracy horizontalaccuracy' },
  lapNumber: { dimension: 'count', range: [1, 1e6], names: 'lapnumber lap' },
  speedKmh: { dimension: 'speed', range: FIX_RANGES.speedKmh, names: 'gps:speed speed velocity kph kmh kmph mph mps' },
  speedObdKmh: {
    dimension: 'speed',
    range: FIX_RANGES.speedKmh,
    names: 'vehicle:speed vehiclespeed vehspeed indicatedvehiclespeed wheelspeed',
  },
  leanDeg: { dimension: 'angle', range: [-90, 90], names: 'leanangle lean' },
  rpm: { dimension: 'count', range: [0, 30_000], names: 'rpm enginerpm enginespeed engine' },
  throttlePct: {
    dimension: 'fraction',
    range: [-10, 110],
    names:
      'throttle throttleposition throttlepos tps acceleratorpos acceleratorposition acceleratorpedal ' +
      'acceleratorpedalposition pedalposition pps',
  },
  coolantC: {
    dimension: 'temperature',
    range: TEMPERATURE_RANGE_C,
    names:
      'coolant coolanttemp coolanttemperature enginecoolanttemp enginecoolanttemperature ect watertemp ' +
      'watertemperature',
  },
  intakeC: {
    dimension: 'temperature',
    range: TEMPERATURE_RANGE_C,
    names: 'intake intaketemp intaketemperature intakeairtemp intakeairtemperature iat',
  },
} as const satisfies Record<string, QuantityDefinition>;

export type Quantity = keyof typeof QUANTITIES;

/** The columns that can be a table's time axis, best first. */
export const TIME_QUANTITIES: readonly Quantity[] = ['timeMs', 'elapsedTimeMs', 'utcTimeMs'];

/** Replaces each value outside the range with NaN, in place. */
export function clearValuesOutside(values: Float64Array, [minValue, maxValue]: Range): void {
  for (let index = 0; index < values.length; index++) {
    if (values[index] < minValue || values[index] > maxValue) values[index] = NaN;
  }
}
