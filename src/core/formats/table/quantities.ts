import { FIX_RANGES, type Range } from '../../telemetry/fixRanges';
import { CHANNELS, PUBLIC_CHANNELS, type Dimension, type PublicChannel } from '../../telemetry/channels';
import { GRAVITY_MPS2, KMH_PER_MPH, KMH_PER_MPS, METERS_PER_FOOT, RAD_PER_DEG } from '../../telemetry/units';

/** A value in our unit is (value − `zero`) × `scale`. */
export interface Unit {
  /** In lowercase letters, with "per" as "p". */
  names: readonly string[];
  scale: number;
  zero?: number;
}

export const KMH: Unit = { names: ['kmh', 'kmph', 'kph', 'kmphr'], scale: 1 };
export const MPH: Unit = { names: ['mph', 'miph'], scale: KMH_PER_MPH };
export const MPS: Unit = { names: ['mps', 'ms', 'meterspsecond'], scale: KMH_PER_MPS };
export const KNOTS: Unit = { names: ['knots', 'kts', 'kt', 'kn'], scale: 1.852 };
export const METERS: Unit = { names: ['m', 'meters', 'metres'], scale: 1 };
export const FEET: Unit = { names: ['ft', 'feet'], scale: METERS_PER_FOOT };
export const CELSIUS: Unit = { names: ['c', 'degc', 'celsius'], scale: 1 };
export const KILOPASCALS: Unit = { names: ['kpa'], scale: 0.01 };
export const MILLISECONDS: Unit = { names: ['ms', 'msec', 'millisecond', 'milliseconds'], scale: 1 };
const SECONDS: Unit = { names: ['s', 'sec', 'seconds'], scale: 1000 };
const DEGREES: Unit = { names: ['deg', 'degrees'], scale: 1 };
const PERCENT: Unit = { names: ['pct', 'percent'], scale: 1 };
/** Percent, unless no value exceeds 1. */
export const UNSTATED_FRACTION: Unit = { names: [''], scale: 1 };
const STANDARD_GRAVITY: Unit = { names: ['', 'g'], scale: 1 };
/** For values that need no conversion. */
export const OWN_UNIT: Unit = { names: [], scale: 1 };

/** Without a `defaultUnit`, a column's unit must be stated, or follow from the format or from the data. */
export const DIMENSIONS: Record<Dimension, { units: readonly Unit[]; defaultUnit?: Unit }> = {
  time: { units: [SECONDS, MILLISECONDS, { names: ['min'], scale: 60_000 }], defaultUnit: SECONDS },
  angle: { units: [DEGREES, { names: ['rad'], scale: 1 / RAD_PER_DEG }], defaultUnit: DEGREES },
  speed: { units: [KMH, MPH, MPS, KNOTS] },
  length: { units: [METERS, FEET, { names: ['cm'], scale: 0.01 }, { names: ['mm'], scale: 0.001 }] },
  temperature: { units: [CELSIUS, { names: ['f', 'degf', 'fahrenheit'], scale: 1 / 1.8, zero: 32 }] },
  fraction: { units: [PERCENT, UNSTATED_FRACTION] },
  acceleration: { units: [STANDARD_GRAVITY, { names: ['mps2', 'mpsps', 'mps'], scale: 1 / GRAVITY_MPS2 }] },
  pressure: {
    units: [
      { names: ['bar'], scale: 1 },
      KILOPASCALS,
      { names: ['mpa'], scale: 10 },
      { names: ['psi'], scale: 0.0689476 },
    ],
  },
  count: { units: [], defaultUnit: OWN_UNIT },
};

type QuantityDefinition = Pick<(typeof CHANNELS)[PublicChannel], 'dimension' | 'range' | 'columnNames'>;

/** Up to the year 2286, in milliseconds. */
const TIME_RANGE_MS = [-1e10, 1e13] as const;

/** What a column of a CSV or VBO file, or an element of a GPX point, can hold. */
export const QUANTITIES = {
  timeMs: { dimension: 'time', range: TIME_RANGE_MS, columnNames: 't absolutetime timestamp time devicetime' },
  elapsedTimeMs: { dimension: 'time', range: TIME_RANGE_MS, columnNames: 'elapsedtime elapsed sessiontime interval' },
  utcTimeMs: { dimension: 'time', range: TIME_RANGE_MS, columnNames: 'utctime timeutc utc datetime' },
  dateMs: { dimension: 'time', range: TIME_RANGE_MS, columnNames: 'date utcdate dateutc' },
  lapTimeMs: { dimension: 'time', range: [0, 1e8], columnNames: 'timelap currentlaptime' },
  fixAgeMs: { dimension: 'time', range: [-60_000, 60_000], columnNames: 'gps:delay' },
  // Absent in a row that repeats the last fix.
  isNewFix: { dimension: 'count', range: [1, 1], columnNames: 'gps:update' },
  fixRateHz: { dimension: 'count', range: [0.1, 1000], columnNames: 'gps:deviceupdaterate deviceupdaterate' },
  latitudeDeg: { dimension: 'angle', range: [-90, 90], columnNames: 'latitude lat' },
  longitudeDeg: { dimension: 'angle', range: [-180, 180], columnNames: 'longitude long lon lng' },
  altitudeM: { dimension: 'length', range: FIX_RANGES.altitudeM, columnNames: 'altitude elevation height ele alt' },
  headingDeg: { dimension: 'angle', range: [-180, 360], columnNames: 'heading bearing course' },
  accuracyM: {
    dimension: 'length',
    range: FIX_RANGES.accuracyM,
    columnNames: 'accuracy posaccuracy horizontalaccuracy',
  },
  lapNumber: { dimension: 'count', range: [0, 1e6], columnNames: 'lapnumber lap lapindex currentlap lapcount' },
  // A sensor's own axes, whose directions depend on the logger and its mount.
  axisXG: { dimension: 'acceleration', range: CHANNELS.lateralG.range, columnNames: 'gforcex accelx gfx x' },
  axisYG: { dimension: 'acceleration', range: CHANNELS.lateralG.range, columnNames: 'gforcey accely gfy y' },
  ...(Object.fromEntries(PUBLIC_CHANNELS.map((channel) => [channel, CHANNELS[channel]])) as Pick<
    typeof CHANNELS,
    PublicChannel
  >),
} as const satisfies Record<string, QuantityDefinition>;

export type Quantity = keyof typeof QUANTITIES;

/** The columns that can be a table's time axis, best first. */
export const TIME_QUANTITIES: readonly Quantity[] = ['timeMs', 'elapsedTimeMs', 'utcTimeMs', 'dateMs'];

/** Replaces each value outside the range with NaN, in place. */
export function clearValuesOutside(values: Float64Array, [minValue, maxValue]: Range): void {
  for (let index = 0, { length } = values; index < length; index++) {
    const value = values[index];
    if (value < minValue || value > maxValue) values[index] = NaN;
  }
}
