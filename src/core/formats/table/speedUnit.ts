import { MAX_SPEED_KMH } from '../../telemetry/fixRanges';
import { KMH, KNOTS, MPH, MPS, type Unit } from './quantities';

/** Slower displacement is mostly position noise. */
const MIN_SAMPLE_SPEED_KMH = 3;
const MIN_SAMPLE_COUNT = 2;
/** As the logarithm of a ratio. */
const MAX_SCALE_ERROR = 0.2;

/**
 * Compares a speed column that has no unit with the speed of the positions. Returns null when no unit matches, and
 * when knots match best, because position noise makes mph indistinguishable from knots.
 */
export function inferSpeedUnit(statedSpeeds: Float64Array, derivedSpeedsKmh: Float64Array): Unit | null {
  let [productSum, squareSum, sampleCount] = [0, 0, 0];
  for (let index = 0; index < statedSpeeds.length; index++) {
    const speed = statedSpeeds[index];
    if (!(derivedSpeedsKmh[index] >= MIN_SAMPLE_SPEED_KMH && speed > 0 && speed <= MAX_SPEED_KMH)) continue;
    productSum += derivedSpeedsKmh[index] * speed;
    squareSum += speed * speed;
    sampleCount++;
  }
  if (sampleCount < MIN_SAMPLE_COUNT) return null;
  const getError = ({ scale }: Unit): number => Math.abs(Math.log(productSum / squareSum / scale));
  const [bestUnit] = [KMH, MPH, MPS, KNOTS].sort((a, b) => getError(a) - getError(b));
  return bestUnit !== KNOTS && getError(bestUnit) <= MAX_SCALE_ERROR ? bestUnit : null;
}
