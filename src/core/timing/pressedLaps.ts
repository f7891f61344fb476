import { findMedianLap, isWholeLap, type Lap, type RunningLap } from '../telemetry/lap';
import type { LapPress } from '../telemetry/lapEdits';
import type { LapPath } from './paths/lapPath';
import { MAX_LINE_OFFSET_M } from './paths/pathMatcher';

/** Two presses at one point of the track differ by up to this much riding. */
const MAX_PRESS_ERROR_MS = 1500;
const LENGTH_TOLERANCE = 0.07;
/** A shorter loop is GPS drift at a standstill. */
const MIN_LOOP_LENGTH_M = 150;
/** Without positions, a lap under this fraction of the reference's time is not a whole one. */
const MIN_DURATION_FRACTION = 0.85;

/** Works in any time base. A `start` while a lap runs discards that lap. */
export function buildPressedLaps(
  presses: readonly LapPress[],
  minLapMs: number,
): { laps: Lap[]; runningLap: RunningLap | null } {
  const laps: Lap[] = [];
  let runningLap: RunningLap | null = null;
  for (const { button, timeMs } of presses) {
    if (button !== 'start') {
      if (runningLap === null) continue;
      const durationMs: number = timeMs - runningLap.startMs;
      const isTooShort = durationMs < Math.max(1, minLapMs);
      if (button === 'lap' && isTooShort) continue;
      const kind = isTooShort ? 'partial' : 'timed';
      laps.push({ ...runningLap, durationMs, uncertaintyMs: null, kind, source: 'manual' });
    }
    runningLap = button === 'finish' ? null : { index: laps.length + 1, startMs: timeMs };
  }
  return { laps, runningLap };
}

function isClosed({ eastM, northM, distanceM, elapsedMs, lengthM }: LapPath): boolean {
  const separationM = Math.hypot(eastM[eastM.length - 1] - eastM[0], northM[northM.length - 1] - northM[0]);
  const toleranceM = Math.max(MAX_LINE_OFFSET_M, (MAX_PRESS_ERROR_MS * distanceM[1]) / elapsedMs[1]);
  return lengthM >= MIN_LOOP_LENGTH_M && separationM <= toleranceM;
}

/** In a session that has a lap once around the track, marks each pressed lap that is not once around. */
export function classifyPressedLaps(
  laps: readonly Lap[],
  gpsLaps: readonly Lap[],
  buildPath: (lap: Lap) => LapPath | null,
): Lap[] {
  if (laps.length === 0) return [];
  const paths = laps.map(buildPath);
  const referenceLap =
    findMedianLap(gpsLaps.filter(isWholeLap)) ??
    findMedianLap(laps.filter((_, index) => paths[index] !== null && isClosed(paths[index])));
  if (referenceLap === undefined) return [...laps];
  const reference = buildPath(referenceLap);
  return laps.map((lap, index) => {
    const path = paths[index];
    if (lap.kind !== 'timed') return lap;
    if (path === null || reference === null)
      return lap.durationMs < MIN_DURATION_FRACTION * referenceLap.durationMs ? { ...lap, kind: 'partial' } : lap;
    const lengthError = path.lengthM / reference.lengthM - 1;
    if (Math.abs(lengthError) <= LENGTH_TOLERANCE && (isClosed(path) || !isClosed(reference))) return lap;
    return { ...lap, kind: lengthError < 0 ? 'partial' : 'pit' };
  });
}

/** False for stray presses, which must not hide the GPS laps. `pressedLaps` are classified. */
export function isTimedManually(pressedLaps: readonly Lap[], gpsLaps: readonly Lap[]): boolean {
  return gpsLaps.length === 0 ? pressedLaps.length > 0 : pressedLaps.some(isWholeLap);
}
