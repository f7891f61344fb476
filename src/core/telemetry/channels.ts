import { FIX_RANGES, type Range } from './fixRanges';

/** Displays and readers bridge a GPS gap up to this long. */
export const MAX_FIX_GAP_MS = 2500;

/** Selects the units that a column of a file can have. */
export type Dimension =
  'time' | 'angle' | 'speed' | 'length' | 'temperature' | 'fraction' | 'acceleration' | 'pressure' | 'count';

/** What every channel has. With nothing more, a channel is internal: recorded, but not listed, shared or exported. */
interface ChannelDefinition {
  srtKey: string;
  srtDecimalCount: number;
  /** A value outside this range is absent. Loggers write such values for "no reading". */
  range: Range;
  /** How long displays hold a value, and the longest gap that interpolation bridges. */
  maxGapMs: number;
  /** A `step` channel holds each value until the next. The default is `linear`. */
  interpolation?: 'linear' | 'step';
}

interface PublicChannelDefinition extends ChannelDefinition {
  /** Shown to the rider. */
  label: string;
  dimension: Dimension;
  /** As RaceRender names it. */
  csvLabel: string;
  /** The name of a VBO column and of a GPX element. */
  identifier: string;
  /** In CSV, GPX and VBO. */
  decimalCount: number;
  /**
   * Column names in other loggers' files, in lowercase letters and digits, best first. The prefix `gps:` or `vehicle:`
   * restricts a name to a column whose label names that source. They must cover `csvLabel` and `identifier`.
   */
  columnNames: string;
}

/** Temperatures are polled rarely on a slow OBD link. */
const TEMPERATURE = { dimension: 'temperature', range: [-60, 300], maxGapMs: 10_000 } as const;
const SPEED = { dimension: 'speed', range: FIX_RANGES.speedKmh, maxGapMs: MAX_FIX_GAP_MS } as const;
const PERCENTAGE = { dimension: 'fraction', range: [-10, 110], maxGapMs: 2500 } as const;
const G_FORCE = { dimension: 'acceleration', range: [-8, 8], maxGapMs: MAX_FIX_GAP_MS } as const;
const MEAN_ACCELERATION = { srtDecimalCount: 2, range: [-320, 320], maxGapMs: 200 } as const;
const MEAN_ANGULAR_RATE = { srtDecimalCount: 3, range: [-70, 70], maxGapMs: 200 } as const;

// prettier-ignore
const PUBLIC_DEFINITIONS = {
  /** GPS speed, or OBD speed after MAX_FIX_GAP_MS without one. */
  speedKmh: {
    ...SPEED, label: 'Speed', srtKey: 'speed', srtDecimalCount: 1,
    csvLabel: 'Speed (Km/h)', identifier: 'velocity', decimalCount: 2,
    columnNames: 'gps:speed speed groundspeed velocity kph kmh kmph mph mps',
  },
  rpm: {
    dimension: 'count', range: [0, 30_000], maxGapMs: 1000, label: 'RPM', srtKey: 'rpm', srtDecimalCount: 0,
    csvLabel: 'Engine Speed (RPM)', identifier: 'rpm', decimalCount: 0,
    columnNames: 'rpm enginerpm enginespeed engine',
  },
  /** Negative to the left. */
  leanDeg: {
    dimension: 'angle', range: [-90, 90], maxGapMs: 1000, label: 'Lean', srtKey: 'lean', srtDecimalCount: 1,
    csvLabel: 'Lean Angle (deg)', identifier: 'lean_angle', decimalCount: 1,
    columnNames: 'leanangle lean',
  },
  throttlePct: {
    ...PERCENTAGE, label: 'Throttle', srtKey: 'throttle', srtDecimalCount: 0,
    csvLabel: 'Throttle Position (%)', identifier: 'throttle_pct', decimalCount: 1,
    columnNames: 'throttle throttleposition throttlepos tps acceleratorpos acceleratorposition acceleratorpedal ' +
      'acceleratorpedalposition pedalposition pps',
  },
  coolantC: {
    ...TEMPERATURE, label: 'Coolant', srtKey: 'coolant', srtDecimalCount: 0,
    csvLabel: 'Engine Coolant Temp (C)', identifier: 'coolant_temp_c', decimalCount: 1,
    columnNames: 'coolant coolanttemp coolanttemperature enginecoolanttemp enginecoolanttemperature ect watertemp ' +
      'watertemperature',
  },
  intakeC: {
    ...TEMPERATURE, label: 'Intake air', srtKey: 'intake', srtDecimalCount: 0,
    csvLabel: 'Intake Air Temp (C)', identifier: 'intake_temp_c', decimalCount: 1,
    columnNames: 'intake intaketemp intaketemperature intakeairtemp intakeairtemperature iat',
  },
  speedObdKmh: {
    ...SPEED, label: 'OBD speed', srtKey: 'speed_obd', srtDecimalCount: 0,
    csvLabel: 'Vehicle Speed (km/h)', identifier: 'vehicle_speed_kmh', decimalCount: 1,
    columnNames: 'vehicle:speed vehiclespeed vehspeed indicatedvehiclespeed wheelspeed',
  },
  /** Positive when accelerating. */
  longitudinalG: {
    ...G_FORCE, label: 'Acceleration and braking g', srtKey: 'g_long', srtDecimalCount: 2,
    csvLabel: 'Longitudinal Acceleration (G)', identifier: 'longacc_g', decimalCount: 2,
    columnNames: 'calculated:longacc longitudinalacceleration longitudinalacc longitudinalaccel longacc lonacc ' +
      'longaccel inlineacc gforcelong longitudinalg linealg longg',
  },
  /** In the horizontal plane. Negative to the left, like lean. */
  lateralG: {
    ...G_FORCE, label: 'Cornering g', srtKey: 'g_side', srtDecimalCount: 2,
    csvLabel: 'Lateral Acceleration (G)', identifier: 'latacc_g', decimalCount: 2,
    columnNames: 'calculated:latacc lateralacceleration lateralacc lateralaccel latacc lataccel gforcelat lateralg latg',
  },
  /** 0 is neutral. */
  gear: {
    dimension: 'count', range: [0, 10], maxGapMs: 2500, interpolation: 'step', label: 'Gear',
    srtKey: 'gear', srtDecimalCount: 0, csvLabel: 'Gear', identifier: 'gear', decimalCount: 0,
    columnNames: 'gear gearposition gearpos currentgear calculatedgear',
  },
  brakePct: {
    ...PERCENTAGE, label: 'Brake', srtKey: 'brake', srtDecimalCount: 0,
    csvLabel: 'Brake Position (%)', identifier: 'brake_pct', decimalCount: 1,
    columnNames: 'brakeposition brakepos brakepedal brakepedalposition brake',
  },
  brakePressureBar: {
    dimension: 'pressure', range: [-5, 400], maxGapMs: 2500, label: 'Brake pressure',
    srtKey: 'brake_pressure', srtDecimalCount: 1,
    csvLabel: 'Brake Pressure (bar)', identifier: 'brake_pressure_bar', decimalCount: 1,
    columnNames: 'brakepressure brakepress brakepres frontbrakepressure frontbrakepress brakepressurefront ' +
      'brakepresfront frontbrake',
  },
} as const satisfies Record<string, PublicChannelDefinition>;

/** Means over one sample, in the device frame of `MotionSample`. */
const INTERNAL_DEFINITIONS = {
  accelXMps2: { ...MEAN_ACCELERATION, srtKey: 'ax' },
  accelYMps2: { ...MEAN_ACCELERATION, srtKey: 'ay' },
  accelZMps2: { ...MEAN_ACCELERATION, srtKey: 'az' },
  gyroXRadPerSec: { ...MEAN_ANGULAR_RATE, srtKey: 'gx' },
  gyroYRadPerSec: { ...MEAN_ANGULAR_RATE, srtKey: 'gy' },
  gyroZRadPerSec: { ...MEAN_ANGULAR_RATE, srtKey: 'gz' },
  /** Not a mean: a code of LEAN_FLAGS, while lean needs a correction after the ride. */
  leanFlag: { srtKey: 'lean_flag', srtDecimalCount: 0, range: [1, 2], maxGapMs: 200, interpolation: 'step' },
} as const satisfies Record<string, ChannelDefinition>;

export type PublicChannel = keyof typeof PUBLIC_DEFINITIONS;
export type LogChannel = PublicChannel | keyof typeof INTERNAL_DEFINITIONS;
/** A channel that a producer sets in the sampler. */
export type SensorChannel = Exclude<LogChannel, 'speedKmh'>;

/** The types, the sampler, every reader and writer, interpolation and the labels all follow from this table. */
export const CHANNELS: Record<PublicChannel, PublicChannelDefinition> & Record<LogChannel, ChannelDefinition> = {
  ...PUBLIC_DEFINITIONS,
  ...INTERNAL_DEFINITIONS,
};

export const PUBLIC_CHANNELS = Object.keys(PUBLIC_DEFINITIONS) as readonly PublicChannel[];
export const LOG_CHANNELS = Object.keys(CHANNELS) as readonly LogChannel[];
