import type { Lap } from '../../src/core/telemetry/lap';
import { interpolateColumn, type Interpolator } from '../../src/core/telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../src/core/telemetry/sample';
import { findFloorIndex, type FixColumns } from '../../src/core/telemetry/telemetryLog';
import { createTrackPointBuilder } from '../../src/core/timing/gates/trackPoint';
import { createDeltaFollower } from '../../src/core/timing/live/deltaFollower';
import { buildLapPath } from '../../src/core/timing/paths/lapPath';

type LapInterval = Pick<Lap, 'startMs' | 'durationMs'>;

/** The Console's delta of `lap` against `referenceLap`, interpolated between the fixes and held to the lap's ends. */
export function createDeltaInterpolator(
  fixes: FixColumns,
  lap: LapInterval,
  referenceLap: LapInterval,
): Interpolator<number> {
  const referencePath = buildLapPath(fixes, referenceLap);
  const startIndex = findFloorIndex(fixes.timeMs, lap.startMs) + 1;
  const timesMs = fixes.timeMs.subarray(startIndex, findFloorIndex(fixes.timeMs, lap.startMs + lap.durationMs) + 1);
  if (referencePath === null || timesMs.length === 0) return () => null;
  const followPoint = createDeltaFollower(referencePath, lap.startMs);
  const buildPoint = createTrackPointBuilder();
  const deltasMs = timesMs.map((timeMs, lapFixIndex) => {
    const [latitudeDeg, longitudeDeg, speedKmh, headingDeg, accuracyM] = [
      fixes.latitudeDeg,
      fixes.longitudeDeg,
      fixes.speedKmh,
      fixes.headingDeg,
      fixes.accuracyM,
    ].map((column) => column[startIndex + lapFixIndex]);
    return followPoint(buildPoint({ timeMs, latitudeDeg, longitudeDeg, speedKmh, headingDeg, accuracyM })) ?? NaN;
  });
  return (timeMs) => {
    const clampedMs = Math.max(timesMs[0], Math.min(timesMs[timesMs.length - 1], timeMs));
    return interpolateColumn(timesMs, deltasMs, clampedMs, MAX_FIX_GAP_MS);
  };
}
