import { MAX_FIX_GAP_MS } from '../../telemetry/sample';

/** About 3 m/s. Below it, position noise can equal one more step of the path. */
export const MIN_DEG_PER_MS = 3e-8;
/** At a lower rate, a jump forward can be a logger's automatic pause at a standstill. */
const MAX_INTERVAL_BEFORE_FORWARD_STEP_MS = 250;
const MAX_INTERVAL_VARIATION = 0.25;
const MAX_DISPLACEMENT_VARIATION = 0.5;

export interface TimedPositions {
  timesMs: Float64Array;
  latitudesDeg: Float64Array;
  longitudesDeg: Float64Array;
}

/** True when row `index` continues the motion of the two rows before it, which are `intervalMs` apart. */
function isNextSample(
  { timesMs, latitudesDeg, longitudesDeg }: TimedPositions,
  index: number,
  intervalMs: number,
): boolean {
  const [northDeg, eastDeg] = [latitudesDeg, longitudesDeg].map((values) => values[index - 1] - values[index - 2]);
  const displacementDeg = Math.hypot(northDeg, eastDeg);
  const deviationDeg = Math.hypot(
    latitudesDeg[index] - latitudesDeg[index - 1] - northDeg,
    longitudesDeg[index] - longitudesDeg[index - 1] - eastDeg,
  );
  return (
    Math.abs(timesMs[index + 1] - timesMs[index] - intervalMs) <= MAX_INTERVAL_VARIATION * intervalMs &&
    displacementDeg >= MIN_DEG_PER_MS * intervalMs &&
    deviationDeg <= MAX_DISPLACEMENT_VARIATION * displacementDeg
  );
}

function isFixInterval(intervalMs: number): boolean {
  return intervalMs > 0 && intervalMs <= MAX_FIX_GAP_MS;
}

/**
 * Where the time jumps while the path advances by one sample, the logger's clock has stepped. A step back would
 * shorten a lap, so each such step is removed from `timesMs` in place. Returns the steps' corrected times, in order.
 */
export function removeClockSteps(positions: TimedPositions): number[] {
  const { timesMs } = positions;
  const stepTimesMs: number[] = [];
  let correctionMs = 0;
  let keptJumpMs = 0;
  for (let index = 2; index < timesMs.length; index++) {
    const previousMs = timesMs[index - 1];
    const intervalMs = previousMs - timesMs[index - 2];
    const jumpMs = timesMs[index] + correctionMs - previousMs;
    if (jumpMs < 0 || jumpMs > MAX_FIX_GAP_MS + intervalMs) {
      // The return from a jump that was kept is kept too.
      const canBeStep =
        jumpMs < 0 ? !isFixInterval(jumpMs + keptJumpMs) : intervalMs <= MAX_INTERVAL_BEFORE_FORWARD_STEP_MS;
      if (isFixInterval(timesMs[index] - previousMs)) {
        correctionMs = 0;
      } else if (canBeStep && isFixInterval(intervalMs) && isNextSample(positions, index, intervalMs)) {
        correctionMs += intervalMs - jumpMs;
        stepTimesMs.push(previousMs + intervalMs);
      } else {
        keptJumpMs = jumpMs;
      }
    }
    timesMs[index] += correctionMs;
  }
  return stepTimesMs.sort((a, b) => a - b);
}
