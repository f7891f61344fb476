import { createLocalProjection } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS, SAMPLE_INTERVAL_MS, type GnssFix } from '../telemetry/sample';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';

const BRIDGE_INTERVAL_MS = 1000;
/** A prediction that ends further from the next fix did not follow the route that was ridden. */
const MAX_CLOSING_ERROR = { distanceM: 8, sigmaFactor: 3 } as const;

/**
 * Fixes for the dropout between `before` and `after`, from the filter's `predictions` at each tick of it. Their error at
 * `after` is spread over the dropout. Empty without a dropout, and when that error is too large.
 */
export function bridgeDropout(before: GnssFix, predictions: readonly GnssFix[], after: GnssFix): GnssFix[] {
  const durationMs = after.timeMs - before.timeMs;
  if (durationMs <= MAX_FIX_GAP_MS) return [];
  const findPrediction = (timeMs: number): GnssFix | undefined =>
    predictions.find((prediction) => Math.abs(prediction.timeMs - timeMs) <= SAMPLE_INTERVAL_MS);
  const last = findPrediction(after.timeMs);
  if (last === undefined) return [];
  const advanceM = (((last.speedKmh ?? NaN) / KMH_PER_MPS) * (after.timeMs - last.timeMs)) / 1000;
  const headingRad = (last.headingDeg ?? 0) * RAD_PER_DEG;
  const { getEastM, getNorthM } = createLocalProjection(last);
  const eastErrorM = getEastM(after.longitudeDeg) - advanceM * Math.sin(headingRad);
  const northErrorM = getNorthM(after.latitudeDeg) - advanceM * Math.cos(headingRad);
  const maxErrorM = MAX_CLOSING_ERROR.distanceM + MAX_CLOSING_ERROR.sigmaFactor * (after.positionSigmaM ?? 0);
  if (!(Math.hypot(eastErrorM, northErrorM) <= maxErrorM)) return [];

  const stepCount = Math.round(durationMs / BRIDGE_INTERVAL_MS);
  const fractions = Array.from({ length: stepCount - 1 }, (_, index) => (index + 1) / stepCount);
  return fractions.flatMap((fraction) => {
    const prediction = findPrediction(before.timeMs + fraction * durationMs);
    if (prediction === undefined) return [];
    const position = createLocalProjection(prediction).getGeoPoint(fraction * eastErrorM, fraction * northErrorM);
    return { ...prediction, ...position };
  });
}
