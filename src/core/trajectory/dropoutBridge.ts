import { createLocalProjection, measureDistanceM } from '../telemetry/geodesy';
import { computeSplineOffset } from '../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS, type GnssFix } from '../telemetry/sample';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';

const BRIDGE_INTERVAL_MS = 1000;
/** A bridge with a larger error in its end or its length did not follow the route that was ridden. */
const MAX_CLOSING_ERROR = { distanceM: 8, sigmaFactor: 3 } as const;
/** The standard deviation of the acceleration that a spline omits, per axis. */
const SPLINE_SIGMA_MPS2 = 3;
/** A spline that is this many times less accurate than the fixes would degrade the lap times. */
const MAX_SPLINE_SIGMA_FACTOR = 1.5;

const getSpeedMps = ({ speedKmh }: GnssFix): number => (speedKmh ?? NaN) / KMH_PER_MPS;
const getMaxErrorM = ({ positionSigmaM = 0 }: GnssFix): number =>
  MAX_CLOSING_ERROR.distanceM + MAX_CLOSING_ERROR.sigmaFactor * positionSigmaM;

/** The fractions of a dropout at which it gets a fix. */
function listFractions(durationMs: number): number[] {
  const stepCount = Math.round(durationMs / BRIDGE_INTERVAL_MS);
  return Array.from({ length: stepCount - 1 }, (_, index) => (index + 1) / stepCount);
}

/** Spreads the predictions' error at `after` over the dropout. Null when that error is too large. */
function correctPredictions(before: GnssFix, predictions: readonly GnssFix[], after: GnssFix): GnssFix[] | null {
  const durationMs = after.timeMs - before.timeMs;
  const findPrediction = (timeMs: number): GnssFix | undefined =>
    predictions.find((prediction) => Math.abs(prediction.timeMs - timeMs) <= SAMPLE_INTERVAL_MS);
  const last = findPrediction(after.timeMs);
  if (last === undefined) return null;
  const advanceM = (getSpeedMps(last) * (after.timeMs - last.timeMs)) / 1000;
  const headingRad = (last.headingDeg ?? 0) * RAD_PER_DEG;
  const { getEastM, getNorthM } = createLocalProjection(last);
  const eastErrorM = getEastM(after.longitudeDeg) - advanceM * Math.sin(headingRad);
  const northErrorM = getNorthM(after.latitudeDeg) - advanceM * Math.cos(headingRad);
  if (!(Math.hypot(eastErrorM, northErrorM) <= getMaxErrorM(after))) return null;

  return listFractions(durationMs).flatMap((fraction) => {
    const prediction = findPrediction(before.timeMs + fraction * durationMs);
    if (prediction === undefined) return [];
    const position = createLocalProjection(prediction).getGeoPoint(fraction * eastErrorM, fraction * northErrorM);
    return { ...prediction, ...position };
  });
}

/** A cubic spline with the velocities of both fixes. Null when it is too uncertain, or its length contradicts the speeds. */
function interpolateFixes(before: GnssFix, after: GnssFix): GnssFix[] | null {
  const { positionSigmaM = 0 } = after;
  const durationMs = after.timeMs - before.timeMs;
  const splineSigmaM = (SPLINE_SIGMA_MPS2 * (durationMs / 1000) ** 2) / 8;
  if (splineSigmaM > MAX_SPLINE_SIGMA_FACTOR * positionSigmaM) return null;
  const { getEastM, getNorthM, getGeoPoint } = createLocalProjection(before);
  const getTangentLengthM = (fix: GnssFix): number => (getSpeedMps(fix) * durationMs) / 1000;

  function interpolateAxisM(fraction: number, chordM: number, getComponent: (angleRad: number) => number): number {
    const [startM, endM] = [before, after].map(
      (fix) => getTangentLengthM(fix) * getComponent((fix.headingDeg ?? NaN) * RAD_PER_DEG),
    );
    return fraction * chordM + computeSplineOffset(fraction, chordM, startM, endM);
  }

  const fixes = listFractions(durationMs).map((fraction) => ({
    ...after,
    ...getGeoPoint(
      interpolateAxisM(fraction, getEastM(after.longitudeDeg), Math.sin),
      interpolateAxisM(fraction, getNorthM(after.latitudeDeg), Math.cos),
    ),
    timeMs: Math.round(before.timeMs + fraction * durationMs),
    speedKmh: ((1 - fraction) * getSpeedMps(before) + fraction * getSpeedMps(after)) * KMH_PER_MPS,
    headingDeg: null,
    positionSigmaM: Math.hypot(positionSigmaM, splineSigmaM),
    isInterpolated: true,
  }));
  const lengthM = [...fixes, after].reduce(
    (sum, fix, index) => sum + measureDistanceM(fixes[index - 1] ?? before, fix),
    0,
  );
  return Math.abs(lengthM - (getTangentLengthM(before) + getTangentLengthM(after)) / 2) <= getMaxErrorM(after)
    ? fixes
    : null;
}

/**
 * Fixes for the dropout between `before` and `after`, from the filter's `predictions` at each tick of it. Without a
 * gyroscope these miss a corner, and a spline replaces them. Empty without a dropout, and when neither is accurate enough.
 */
export function bridgeDropout(before: GnssFix, predictions: readonly GnssFix[], after: GnssFix): GnssFix[] {
  if (after.timeMs - before.timeMs <= MAX_FIX_GAP_MS) return [];
  return correctPredictions(before, predictions, after) ?? interpolateFixes(before, after) ?? [];
}
