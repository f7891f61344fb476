/** Long enough to cover several headings of the track, and short against the minute over which a receiver drifts. */
const SHIFT_TIME_CONSTANT_S = 10;
/** Regularizes the shift along a long straight, where no lateral offset measures it. In seconds of offsets. */
const SHIFT_PRIOR_S = 0.5;
/** Longer than a phone's position scatter lasts, and shorter than a turn, whose choice of line changes its length. */
const FUSION_TIME_CONSTANT_S = 3;
const JUMP_WINDOW_MS = 2000;
/** Without a jump, a lap's largest disagreement in that window is about this many standard deviations of a position. */
const JUMP_Z_SCORE = 4;

/** A lap's samples, at equal time intervals, against the centerline. */
export interface CenterlineMatch {
  intervalMs: number;
  /** The unit vector along the centerline. */
  tangentEast: Float64Array;
  tangentNorth: Float64Array;
  /** Positive to the right. NaN for a sample that is not on the track. */
  offsetM: Float64Array;
}

/** At each index, the time integral of `values` under a two-sided exponential window. NaN counts as 0. */
function integrateUnderWindow(values: Float64Array, intervalMs: number, timeConstantS: number): Float64Array {
  const intervalS = intervalMs / 1000;
  const decay = Math.exp(-intervalS / timeConstantS);
  const integrals = new Float64Array(values.length);
  for (let index = 0, sum = 0; index < values.length; index++) {
    sum = decay * sum + (values[index] || 0) * intervalS;
    integrals[index] = sum;
  }
  for (let index = values.length - 1, sum = 0; index > 0; index--) {
    sum = decay * (sum + (values[index] || 0) * intervalS);
    integrals[index - 1] += sum;
  }
  return integrals;
}

/**
 * The slowly changing shift of a lap's positions, by local least squares. A choice of line lasts for one turn, whereas
 * drift moves the lap to the same compass side of the centerline at every heading.
 */
export function estimateShift(match: CenterlineMatch): Record<'eastM' | 'northM', Float64Array> {
  const { intervalMs, tangentEast, tangentNorth, offsetM } = match;
  const products = Array.from({ length: 5 }, () => new Float64Array(offsetM.length));
  for (let index = 0; index < offsetM.length; index++) {
    if (Number.isNaN(offsetM[index])) continue;
    const normalEast = tangentNorth[index];
    const normalNorth = -tangentEast[index];
    products[0][index] = normalEast * normalEast;
    products[1][index] = normalEast * normalNorth;
    products[2][index] = normalNorth * normalNorth;
    products[3][index] = normalEast * offsetM[index];
    products[4][index] = normalNorth * offsetM[index];
  }
  const [eastEast, eastNorth, northNorth, eastM, northM] = products.map((values) =>
    integrateUnderWindow(values, intervalMs, SHIFT_TIME_CONSTANT_S),
  );
  for (let index = 0; index < offsetM.length; index++) {
    const eastWeight = eastEast[index] + SHIFT_PRIOR_S;
    const northWeight = northNorth[index] + SHIFT_PRIOR_S;
    const determinant = eastWeight * northWeight - eastNorth[index] * eastNorth[index];
    const shiftEastM = (northWeight * eastM[index] - eastNorth[index] * northM[index]) / determinant;
    northM[index] = (eastWeight * northM[index] - eastNorth[index] * eastM[index]) / determinant;
    eastM[index] = shiftEastM;
  }
  return { eastM, northM };
}

/**
 * A complementary filter: the result follows `odometerM` within FUSION_TIME_CONSTANT_S, and `matchedM` over longer times. It
 * never decreases. `matchedM` is NaN where there is no match.
 */
export function fuseDistances(matchedM: Float64Array, odometerM: Float64Array, intervalMs: number): Float64Array {
  const residualsM = matchedM.map((distanceM, index) => distanceM - odometerM[index]);
  const [distancesM, weights] = [residualsM, residualsM.map((residualM) => (Number.isNaN(residualM) ? 0 : 1))].map(
    (values) => integrateUnderWindow(values, intervalMs, FUSION_TIME_CONSTANT_S),
  );
  for (let index = 0, previousM = -Infinity; index < distancesM.length; previousM = distancesM[index++])
    distancesM[index] = Math.max(previousM, odometerM[index] + (distancesM[index] / weights[index] || 0));
  return distancesM;
}

/**
 * `positionSigmaM`, raised around a position jump: an advance of `riddenM` that `odometerM` lacks, or the reverse.
 * `fuseDistances` spreads such a jump over the neighboring turns, where it would be measured as a shorter line.
 */
export function raiseSigmaAtJumps(
  positionSigmaM: Float64Array,
  riddenM: Float64Array,
  odometerM: Float64Array,
  intervalMs: number,
): Float64Array {
  const halfCount = Math.round(JUMP_WINDOW_MS / 2 / intervalMs);
  const decay = Math.exp(-intervalMs / 1000 / FUSION_TIME_CONSTANT_S);
  const raisedM = positionSigmaM.slice();
  for (let center = halfCount; center < riddenM.length - halfCount; center++) {
    const first = center - halfCount;
    const last = center + halfCount;
    const jumpM = Math.abs(riddenM[last] - riddenM[first] - odometerM[last] + odometerM[first]);
    const jumpSigmaM = jumpM - JUMP_Z_SCORE * positionSigmaM[center];
    for (let index = center, sigmaM = jumpSigmaM; sigmaM > raisedM[index]; sigmaM *= decay) raisedM[index--] = sigmaM;
    for (let index = center + 1, sigmaM = jumpSigmaM; sigmaM > raisedM[index]; sigmaM *= decay)
      raisedM[index++] = sigmaM;
  }
  return raisedM;
}
