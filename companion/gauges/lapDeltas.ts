import type { Lap } from '../../src/core/telemetry/lap';
import { interpolateColumn, type Interpolator } from '../../src/core/telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../src/core/telemetry/sample';
import type { FixColumns } from '../../src/core/telemetry/telemetryLog';
import { buildLapPath, interpolateAtDistance } from '../../src/core/timing/paths/lapPath';
import { MAX_LINE_OFFSET_M, PathMatcher } from '../../src/core/timing/paths/pathMatcher';

type LapInterval = Pick<Lap, 'startMs' | 'durationMs'>;

/** Maps a time from the start of `lap` to its delta against `referenceLap` at the same position. Negative is faster. */
export function createDeltaInterpolator(
  fixes: FixColumns,
  lap: LapInterval,
  referenceLap: LapInterval,
): Interpolator<number> {
  const referencePath = buildLapPath(fixes, referenceLap);
  const path = referencePath && buildLapPath(fixes, lap, referencePath.projection);
  if (referencePath === null || path === null) return () => null;
  const matcher = new PathMatcher(referencePath);
  const deltasMs = path.elapsedMs.map((elapsedMs, index) => {
    const advanceM = index === 0 ? 0 : path.distanceM[index] - path.distanceM[index - 1];
    const distanceM = matcher.followPosition(path.eastM[index], path.northM[index], advanceM);
    if (matcher.offsetM > MAX_LINE_OFFSET_M) return NaN;
    return elapsedMs - interpolateAtDistance(referencePath, referencePath.elapsedMs, distanceM);
  });
  return (elapsedMs) => interpolateColumn(path.elapsedMs, deltasMs, elapsedMs, MAX_FIX_GAP_MS);
}
