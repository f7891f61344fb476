import type { Ride } from '../../src/core/formats/ride';
import { convertToFiniteOrNull } from '../../src/core/runtime/finiteNumber';
import { createLocalProjection, wrapAngleDeg } from '../../src/core/telemetry/geodesy';
import type { GnssMeasurement } from '../../src/core/telemetry/sample';
import { findFloorIndex } from '../../src/core/telemetry/telemetryLog';
import { KMH_PER_MPS, RAD_PER_DEG } from '../../src/core/telemetry/units';
import { createRandom, type Random } from './random';

const FIX_INTERVAL_MS = 1000;
const DROPOUT_PERIOD_MS = 60_000;
/** Velocity noise is proportional to the speed below this. */
const FULL_NOISE_SPEED_MPS = 15;
const MAX_HISTORY_LENGTH = 1000;

/** A first-order Gauss-Markov process on the east and north axes. `sigma` is per axis. */
interface NoiseProcess {
  sigma: number;
  correlationMs: number;
}

/** The errors of a phone's GPS receiver. */
export interface PhoneModel {
  driftM: NoiseProcess;
  scatterM: NoiseProcess;
  velocityMps: NoiseProcess;
  speedLagMs: number;
  headingLagMs: number;
  /** Once a minute. */
  dropoutMs: number;
  statedAccuracyM: number;
}

/** docs/methods/trajectory.md lists the recordings from which these were measured. */
export const PHONE_MODELS: Record<'good' | 'poor', PhoneModel> = {
  good: {
    driftM: { sigma: 1.5, correlationMs: 60_000 },
    scatterM: { sigma: 0.2, correlationMs: 2000 },
    velocityMps: { sigma: 0.15, correlationMs: 1000 },
    speedLagMs: 500,
    headingLagMs: 500,
    dropoutMs: 0,
    statedAccuracyM: 3.5,
  },
  poor: {
    driftM: { sigma: 3, correlationMs: 100_000 },
    scatterM: { sigma: 6, correlationMs: 2000 },
    velocityMps: { sigma: 2.3, correlationMs: 1000 },
    speedLagMs: 1500,
    headingLagMs: 1000,
    dropoutMs: 3000,
    statedAccuracyM: 8,
  },
};

export function scaleLags(model: PhoneModel, speedFactor: number, headingFactor = speedFactor): PhoneModel {
  return { ...model, speedLagMs: model.speedLagMs * speedFactor, headingLagMs: model.headingLagMs * headingFactor };
}

/** Returns a function that advances the process to `timeMs`, and returns its east and north values. */
function createNoiseProcess({ sigma, correlationMs }: NoiseProcess, random: Random): (timeMs: number) => number[] {
  let [values, previousMs] = [[0, 0], -Infinity];
  return (timeMs) => {
    const decay = Math.exp((previousMs - timeMs) / correlationMs);
    previousMs = timeMs;
    return (values = values.map((value) => value * decay + random.drawNormal(sigma * Math.sqrt(1 - decay ** 2))));
  };
}

/**
 * Returns a function that takes every true fix in time order, at 10 Hz or more, and returns what the phone would
 * measure at that time, or null in a dropout. The caller reduces the rate.
 */
export function createPhoneReceiver(
  model: PhoneModel,
  seed: number,
): <Fix extends GnssMeasurement>(fix: Fix, timeMs: number) => Fix | null {
  const random = createRandom(seed);
  const [advanceDrift, advanceScatter, advanceVelocity] = [model.driftM, model.scatterM, model.velocityMps].map(
    (noiseProcess) => createNoiseProcess(noiseProcess, random),
  );
  const dropoutPhaseMs = DROPOUT_PERIOD_MS * random.drawUniform();
  const history = { timeMs: [] as number[], speedKmh: [] as number[], headingDeg: [] as number[] };

  function interpolateHistory(column: 'speedKmh' | 'headingDeg', timeMs: number): number {
    const index = Math.max(0, findFloorIndex(history.timeMs, timeMs));
    const fraction = (timeMs - history.timeMs[index]) / (history.timeMs[index + 1] - history.timeMs[index]);
    const [value, nextValue] = history[column].slice(index, index + 2);
    const change = column === 'headingDeg' ? wrapAngleDeg(nextValue - value) : nextValue - value;
    return fraction > 0 ? value + fraction * change : value;
  }

  return (fix, timeMs) => {
    if (history.timeMs.length === MAX_HISTORY_LENGTH)
      for (const column of Object.values(history)) column.splice(0, MAX_HISTORY_LENGTH / 2);
    history.timeMs.push(timeMs);
    history.speedKmh.push(fix.speedKmh ?? NaN);
    history.headingDeg.push(fix.headingDeg ?? NaN);
    if ((timeMs + dropoutPhaseMs) % DROPOUT_PERIOD_MS < model.dropoutMs) return null;

    const [driftM, scatterM] = [advanceDrift(timeMs), advanceScatter(timeMs)];
    const [eastMps, northMps] = advanceVelocity(timeMs);
    const speedMps = interpolateHistory('speedKmh', timeMs - model.speedLagMs) / KMH_PER_MPS;
    const headingRad = interpolateHistory('headingDeg', timeMs - model.headingLagMs) * RAD_PER_DEG;
    const [sine, cosine] = Number.isNaN(headingRad) ? [0, 1] : [Math.sin(headingRad), Math.cos(headingRad)];
    const noiseDivisorMps = Math.max(speedMps, FULL_NOISE_SPEED_MPS);
    const speedKmh = Math.abs(speedMps * (1 + (eastMps * sine + northMps * cosine) / noiseDivisorMps)) * KMH_PER_MPS;
    const headingDeg = (headingRad + Math.atan((eastMps * cosine - northMps * sine) / noiseDivisorMps)) / RAD_PER_DEG;
    return {
      ...fix,
      ...createLocalProjection(fix).getGeoPoint(driftM[0] + scatterM[0], driftM[1] + scatterM[1]),
      speedKmh: convertToFiniteOrNull(speedKmh),
      headingDeg: Number.isNaN(headingDeg) ? null : (headingDeg + 720) % 360,
      accuracyM: model.statedAccuracyM,
    };
  };
}

/** A copy of a 10 to 25 Hz `ride` with the 1 Hz fixes that the phone would have measured. */
export function applyPhoneModel(ride: Ride, model: PhoneModel, seed: number): Ride {
  const measureFix = createPhoneReceiver(model, seed);
  const result = { ...ride };
  for (const column of [
    'latitude_deg',
    'longitude_deg',
    'speed_mps',
    'heading_deg',
    'altitude_m',
    'accuracy_m',
  ] as const)
    result[column] = new Float64Array(ride.t_ms.length).fill(NaN);
  let nextFixMs = 0;
  ride.t_ms.forEach((timeMs, row) => {
    if (Number.isNaN(ride.latitude_deg[row])) return;
    const trueFix: GnssMeasurement = {
      latitudeDeg: ride.latitude_deg[row],
      longitudeDeg: ride.longitude_deg[row],
      speedKmh: ride.speed_mps[row] * KMH_PER_MPS,
      headingDeg: ride.heading_deg[row],
      altitudeM: null,
      accuracyM: null,
    };
    const fix = measureFix(trueFix, timeMs);
    if (timeMs < nextFixMs) return;
    nextFixMs = (Math.floor(timeMs / FIX_INTERVAL_MS) + 1) * FIX_INTERVAL_MS;
    if (fix === null) return;
    result.latitude_deg[row] = fix.latitudeDeg;
    result.longitude_deg[row] = fix.longitudeDeg;
    result.speed_mps[row] = (fix.speedKmh ?? NaN) / KMH_PER_MPS;
    result.heading_deg[row] = fix.headingDeg ?? NaN;
    result.altitude_m[row] = ride.altitude_m[row];
    result.accuracy_m[row] = model.statedAccuracyM;
  });
  return result;
}
