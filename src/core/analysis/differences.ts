import { GRAVITY_MPS2, KMH_PER_MPS } from '../telemetry/units';
import type { ControlPoint, PassMeasures } from './turnPasses';

/** In standard deviations. It is lower than a loss's, because only the turns that have a loss are tested. */
const MIN_Z_SCORE = 2.5;
/** Smaller differences are real on a logger, but a rider cannot act on them. */
const MIN_AMOUNTS = { speedKmh: 2, distanceM: 5, lineLengthM: 3, brakingG: 0.1 } as const;
/** The timing error of a control point: a floor, plus the time in which a moderate acceleration covers the speed's error. */
const CONTROL_SIGMA = { minS: 0.04, perKmhS: 0.1 } as const;
/** The interval between two throttle readings on a slow OBD adapter. */
const THROTTLE_INTERVAL_S = 0.4;
const MIN_DRIVE_DELAY_FRACTION = 0.25;
/** Where speed changes, a distance error is also a speed error. */
const TYPICAL_ACCELERATION_G = { level: 0, accelerating: 0.45, braking: 1 } as const;

/** What a debrief can state. Lean is deliberately omitted: a debrief must never suggest more of it. */
export type Measure =
  | 'startSpeedKmh'
  | 'approachSpeedKmh'
  | 'brakingPointM'
  | 'peakBrakingG'
  | 'entrySpeedKmh'
  | 'minSpeedKmh'
  | 'apexSpeedKmh'
  | 'driveStartM'
  | 'throttlePickupM'
  | 'exitSpeedKmh'
  | 'straightSpeedKmh'
  | 'finishSpeedKmh'
  | 'lineLengthM';

export interface Difference {
  measure: Measure;
  /** The lap's value minus the reference's, in the measure's unit. A negative distance is earlier. */
  amount: number;
}

/** False for a bend that is ridden accelerating or braking throughout, whose minimum speed is at one of its ends. */
function hasSlowestPoint({ entrySpeedKmh, minSpeedKmh, exitSpeedKmh }: PassMeasures): boolean {
  return minSpeedKmh < Math.min(entrySpeedKmh, exitSpeedKmh);
}

/**
 * True when the two decelerations overlap on the track. Otherwise one is a brief deceleration that the other lap lacks.
 */
function isBrakingPaired({ braking: first }: PassMeasures, { braking: second }: PassMeasures): boolean {
  return (
    first !== null &&
    second !== null &&
    first.onset.distanceM < second.releaseM &&
    second.onset.distanceM < first.releaseM
  );
}

/** False when the order of the two points depends on the threshold that defines them. */
function arePointsDistinct(
  point: ControlPoint | null | undefined,
  reference: ControlPoint | null | undefined,
): boolean {
  if (!point || !reference) return false;
  return point.minDistanceM > reference.maxDistanceM || reference.minDistanceM > point.maxDistanceM;
}

/** The value of `pass` minus that of `reference`. NaN where either has none. */
export function subtractMeasures(pass: PassMeasures, reference: PassMeasures): Record<Measure, number> {
  const subtractValues = (getValue: (measures: PassMeasures) => number | null | undefined): number =>
    (getValue(pass) ?? NaN) - (getValue(reference) ?? NaN);
  const isPaired = isBrakingPaired(pass, reference);
  return {
    startSpeedKmh: subtractValues(({ startSpeedKmh }) => startSpeedKmh),
    approachSpeedKmh: pass.approachSpeedKmh - reference.approachSpeedKmh,
    brakingPointM: isPaired ? subtractValues(({ braking }) => braking?.onset.distanceM) : NaN,
    peakBrakingG: isPaired ? subtractValues(({ braking }) => braking?.peakG) : NaN,
    entrySpeedKmh: pass.entrySpeedKmh - reference.entrySpeedKmh,
    minSpeedKmh: [pass, reference].every(hasSlowestPoint) ? pass.minSpeedKmh - reference.minSpeedKmh : NaN,
    apexSpeedKmh: pass.apexSpeedKmh - reference.apexSpeedKmh,
    driveStartM: subtractValues(({ driveStart }) => driveStart?.distanceM),
    throttlePickupM: subtractValues(({ throttlePickupM }) => throttlePickupM),
    exitSpeedKmh: pass.exitSpeedKmh - reference.exitSpeedKmh,
    straightSpeedKmh: subtractValues(({ straightSpeedKmh }) => straightSpeedKmh),
    finishSpeedKmh: subtractValues(({ finishSpeedKmh }) => finishSpeedKmh),
    lineLengthM: pass.lineLengthM - reference.lineLengthM,
  };
}

/** The differences that exceed the noise, causes before effects. Those that can only gain time explain no loss. */
export function listDifferences(pass: PassMeasures, reference: PassMeasures): Difference[] {
  const [distanceSigmaM, speedSigmaKmh] = (['distanceM', 'speedKmh'] as const).map((name) =>
    Math.hypot(pass.sigma[name], reference.sigma[name]),
  );
  const controlSigmaS = CONTROL_SIGMA.minS + CONTROL_SIGMA.perKmhS * speedSigmaKmh;
  const brakingSigmaG = (Math.SQRT2 * speedSigmaKmh) / (KMH_PER_MPS * GRAVITY_MPS2);
  const computeMinM = (speedKmh: number, sigmaS: number): number =>
    Math.max(MIN_AMOUNTS.distanceM, MIN_Z_SCORE * Math.hypot(distanceSigmaM, (speedKmh / KMH_PER_MPS) * sigmaS));
  function computeMinKmh(phase: keyof typeof TYPICAL_ACCELERATION_G, speedKmh: number | null): number {
    const gradientKmhPerM = (TYPICAL_ACCELERATION_G[phase] * GRAVITY_MPS2 * KMH_PER_MPS ** 2) / (speedKmh ?? NaN);
    return Math.max(MIN_AMOUNTS.speedKmh, MIN_Z_SCORE * Math.hypot(speedSigmaKmh, gradientKmhPerM * distanceSigmaM));
  }

  const amounts = subtractMeasures(pass, reference);
  const isOnsetStated = arePointsDistinct(pass.braking?.onset, reference.braking?.onset);
  // A throttle that is held near the threshold crosses it far from where the drive starts.
  const isPickupStated = !(amounts.driveStartM < MIN_DRIVE_DELAY_FRACTION * amounts.throttlePickupM);
  const isDriveStated =
    Number.isNaN(amounts.throttlePickupM) && arePointsDistinct(pass.driveStart, reference.driveStart);
  /** `sign` is that of the amounts that lose time; 0 accepts both. */
  const thresholds: [measure: Measure, sign: -1 | 0 | 1, minAmount: number][] = [
    ['brakingPointM', 0, isOnsetStated ? computeMinM(pass.approachSpeedKmh, controlSigmaS) : Infinity],
    ['minSpeedKmh', 0, computeMinKmh('level', reference.minSpeedKmh)],
    ['apexSpeedKmh', -1, computeMinKmh('accelerating', reference.apexSpeedKmh)],
    ['throttlePickupM', 1, isPickupStated ? computeMinM(pass.minSpeedKmh, THROTTLE_INTERVAL_S / 2) : Infinity],
    ['driveStartM', 1, isDriveStated ? computeMinM(pass.minSpeedKmh, 2 * controlSigmaS) : Infinity],
    ['exitSpeedKmh', -1, computeMinKmh('accelerating', reference.exitSpeedKmh)],
    ['approachSpeedKmh', -1, computeMinKmh('accelerating', reference.approachSpeedKmh)],
    ['entrySpeedKmh', -1, computeMinKmh('braking', reference.entrySpeedKmh)],
    ['straightSpeedKmh', -1, computeMinKmh('accelerating', reference.straightSpeedKmh)],
    ['finishSpeedKmh', -1, computeMinKmh('accelerating', reference.finishSpeedKmh)],
    ['startSpeedKmh', -1, computeMinKmh('accelerating', reference.startSpeedKmh)],
    ['peakBrakingG', -1, Math.max(MIN_AMOUNTS.brakingG, MIN_Z_SCORE * brakingSigmaG)],
    ['lineLengthM', 1, Math.max(MIN_AMOUNTS.lineLengthM, MIN_Z_SCORE * Math.SQRT2 * distanceSigmaM)],
  ];
  return thresholds
    .filter(([measure, sign, minAmount]) => Math.abs(amounts[measure]) > minAmount && amounts[measure] * sign >= 0)
    .map(([measure]) => ({ measure, amount: amounts[measure] }));
}
