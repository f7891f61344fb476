import { computeHeadingDeg, createLocalProjection } from '../telemetry/geodesy';
import { findBestLap, type GatePlacement, type Lap } from '../telemetry/lap';
import { interpolatePosition } from '../telemetry/logInterpolation';
import type { FixColumns } from '../telemetry/telemetryLog';

const HEADING_INTERVAL_MS = 500;

/** Where the best lap began. For pressed laps and a logger's laps, that is not the track's gate. */
export function findStartLine(fixes: FixColumns, laps: readonly Lap[]): GatePlacement | null {
  const lap = findBestLap(laps);
  const start = lap && interpolatePosition(fixes, lap.startMs);
  const ahead = lap && interpolatePosition(fixes, lap.startMs + HEADING_INTERVAL_MS);
  if (start === null || ahead === null) return null;
  const { getEastM, getNorthM } = createLocalProjection(start);
  return { ...start, headingDeg: computeHeadingDeg(getEastM(ahead.longitudeDeg), getNorthM(ahead.latitudeDeg)) };
}
