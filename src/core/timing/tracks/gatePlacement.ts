import type { GeoPoint } from '../../telemetry/geodesy';
import type { GnssFix } from '../../telemetry/sample';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { timeLaps } from '../gates/timeLaps';
import { buildLapPath, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';
import { findMedianLap, isWholeLap } from '../../telemetry/lap';

const MIN_PATH_LENGTH_M = 100;

/** The line on which the rider can put the gate: one lap, or the whole ride when no lap is known. */
export function buildPlacementPath({ fixes, laps }: TelemetryLog): LapPath | null {
  const [startMs] = fixes.timeMs;
  const lap = findMedianLap((laps.length > 0 ? laps : (timeLaps(fixes)?.laps ?? [])).filter(isWholeLap));
  const path = buildLapPath(fixes, lap ?? { startMs, durationMs: fixes.timeMs[fixes.timeMs.length - 1] - startMs });
  return path !== null && path.lengthM >= MIN_PATH_LENGTH_M ? path : null;
}

/** The distance along `path` of its nearest point. */
export function snapToPath(path: LapPath, point: GeoPoint): number {
  return locatePlacement(path, { ...point, headingDeg: NaN }).distanceM;
}

/** The distance along `path` that is level with a rider in the pit lane, or null when they are not beside the track. */
export function snapFixToPath(path: LapPath, fix: GnssFix): number | null {
  const { distanceM, offsetM } = locatePlacement(path, { ...fix, headingDeg: NaN });
  return offsetM <= MAX_LINE_OFFSET_M ? distanceM : null;
}
