import { MS_PER_DAY } from '../timeText';
import { MIN_DEG_PER_MS, type TimedPositions } from './clockSteps';

const SECOND_MS = 1000;
/** An unsynchronized seconds field is detectable only at this row interval or less. */
const MAX_SUBSECOND_INTERVAL_MS = 500;
const MAX_MIDNIGHT_GAP_MS = 60_000;
const MAX_NEIGHBOR_OFFSET = 5;
const MAX_DISPLACEMENT_VARIATION = 0.3;

/** Continues a time of day across midnight, in place. */
export function unwrapMidnight(timesMs: Float64Array): void {
  let offsetMs = 0;
  for (let index = 1; index < timesMs.length; index++) {
    const stepMs = timesMs[index] + offsetMs - timesMs[index - 1];
    if (timesMs[index] < MAX_MIDNIGHT_GAP_MS && Math.abs(stepMs + MS_PER_DAY) < MAX_MIDNIGHT_GAP_MS)
      offsetMs += MS_PER_DAY;
    timesMs[index] += offsetMs;
  }
}

/** A logger that reads seconds and their fraction from two clocks increments the seconds late or early. Repairs that in place. */
export function repairSecondsField(timesMs: Float64Array): void {
  const isRowInterval = (stepMs: number): boolean => stepMs >= 0 && stepMs < MAX_SUBSECOND_INTERVAL_MS;
  for (let index = 1; index < timesMs.length; index++) {
    if (!isRowInterval(timesMs[index] - timesMs[index - 1] + SECOND_MS) || timesMs[index] % SECOND_MS >= SECOND_MS / 2)
      continue;
    let earlyIndex = index - 1;
    while (
      timesMs[earlyIndex] % SECOND_MS > SECOND_MS / 2 &&
      isRowInterval(timesMs[earlyIndex] - timesMs[earlyIndex - 1])
    )
      earlyIndex--;
    const isEarly =
      timesMs[earlyIndex] % SECOND_MS > SECOND_MS / 2 &&
      isRowInterval(timesMs[earlyIndex] - timesMs[earlyIndex - 1] - SECOND_MS);
    if (isEarly) for (; earlyIndex < index; earlyIndex++) timesMs[earlyIndex] -= SECOND_MS;
    else timesMs[index] += SECOND_MS;
  }
}

/**
 * True when the step to row `index` covers as much distance as the nearest steps of one second. Null at a standstill.
 */
function isOneSecondStep({ timesMs, latitudesDeg, longitudesDeg }: TimedPositions, index: number): boolean | null {
  const eastScale = Math.cos((latitudesDeg[index] * Math.PI) / 180);
  const measureStepDeg = (endIndex: number): number =>
    Math.hypot(
      latitudesDeg[endIndex] - latitudesDeg[endIndex - 1],
      (longitudesDeg[endIndex] - longitudesDeg[endIndex - 1]) * eastScale,
    );
  const neighborStepsDeg = [-1, 1].flatMap((direction) => {
    for (let endIndex = index + direction; Math.abs(endIndex - index) <= MAX_NEIGHBOR_OFFSET; endIndex += direction) {
      if (timesMs[endIndex] - timesMs[endIndex - 1] === SECOND_MS) return measureStepDeg(endIndex);
    }
    return [];
  });
  const expectedDeg = neighborStepsDeg.reduce((sum, stepDeg) => sum + stepDeg, 0) / neighborStepsDeg.length;
  if (!(expectedDeg >= MIN_DEG_PER_MS * SECOND_MS)) return null;
  return Math.abs(measureStepDeg(index) / expectedDeg - 1) <= MAX_DISPLACEMENT_VARIATION;
}

/**
 * At 1 Hz, a time of x.999 s that is truncated to seconds repeats one second and later skips one, while the positions
 * advance evenly. Repairs that in place, by at most one second per row.
 */
export function repairTruncatedSeconds(positions: TimedPositions): void {
  const { timesMs } = positions;
  const meanIntervalMs = (timesMs[timesMs.length - 1] - timesMs[0]) / (timesMs.length - 1);
  if (meanIntervalMs < 0.8 * SECOND_MS || timesMs.some((timeMs) => timeMs % SECOND_MS > 0)) return;
  const original = { ...positions, timesMs: timesMs.slice() };
  let correctionMs = 0;
  for (let index = 1; index < timesMs.length; index++) {
    const errorMs = SECOND_MS - (original.timesMs[index] - original.timesMs[index - 1]);
    const isCandidate = Math.abs(errorMs) === SECOND_MS && errorMs !== correctionMs;
    if (isCandidate && (isOneSecondStep(original, index) ?? correctionMs !== 0)) correctionMs += errorMs;
    timesMs[index] += correctionMs;
  }
}
