import { clampValue } from '../../src/core/runtime/clampValue';
import type { LapInterval } from '../../src/core/telemetry/lap';
import { interpolateColumn, type Interpolator } from '../../src/core/telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../src/core/telemetry/sample';
import { findFloorIndex, type FixColumns } from '../../src/core/telemetry/telemetryLog';
import { createOutlierFilter } from '../../src/core/timing/gates/outlierFilter';
import { getTimingFix, type TimingPoint } from '../../src/core/timing/gates/timingPoint';
import { createDeltaFollower } from '../../src/core/timing/live/deltaFollower';
import { buildLapPath } from '../../src/core/timing/paths/lapPath';

function listLapPoints(fixes: FixColumns, { startMs, durationMs }: LapInterval): TimingPoint[] {
  const points: TimingPoint[] = [];
  const pushFix = createOutlierFilter((point) => points.push(point));
  for (let index = findFloorIndex(fixes.timeMs, startMs) + 1; fixes.timeMs[index] <= startMs + durationMs; index++) {
    pushFix(getTimingFix(fixes, index));
  }
  return points;
}

/** The Console's delta of `lap` against `referenceLap`, interpolated between the fixes and held to the lap's ends. */
export function createDeltaInterpolator(
  fixes: FixColumns,
  lap: LapInterval,
  referenceLap: LapInterval,
): Interpolator<number> {
  const referencePath = buildLapPath(fixes, referenceLap);
  const points = listLapPoints(fixes, lap);
  if (referencePath === null || points.length === 0) return () => null;
  const followPoint = createDeltaFollower(referencePath, lap.startMs);
  const timesMs = Float64Array.from(points, (point) => point.timeMs);
  const deltasMs = Float64Array.from(points, (point) => followPoint(point) ?? NaN);
  return (timeMs) => {
    const clampedMs = clampValue(timeMs, timesMs[0], timesMs[timesMs.length - 1]);
    return interpolateColumn(timesMs, deltasMs, clampedMs, MAX_FIX_GAP_MS);
  };
}
