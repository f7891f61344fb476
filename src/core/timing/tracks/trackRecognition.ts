import { getLapEndMs, isWholeLap, type Lap } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { buildLapPath, type LapPath, type PathFixes } from '../paths/lapPath';

function hasGap({ timeMs }: PathFixes, lap: Lap): boolean {
  const endIndex = findFloorIndex(timeMs, getLapEndMs(lap));
  for (let index = findFloorIndex(timeMs, lap.startMs); index < endIndex; index++) {
    if (timeMs[index + 1] - timeMs[index] > MAX_FIX_GAP_MS) return true;
  }
  return false;
}

/** The path of the whole lap with the median time, among those without a GPS gap if there are any. */
export function buildTypicalLapPath(fixes: PathFixes, laps: readonly Lap[]): LapPath | null {
  const wholeLaps = laps.filter((lap) => lap.source === 'automatic' && isWholeLap(lap));
  const gapFreeLaps = wholeLaps.filter((lap) => !hasGap(fixes, lap));
  const candidates = (gapFreeLaps.length > 0 ? gapFreeLaps : wholeLaps).sort(
    (first, second) => first.durationMs - second.durationMs,
  );
  const path = candidates.length === 0 ? null : buildLapPath(fixes, candidates[candidates.length >> 1]);
  return path !== null && path.lengthM > 0 ? path : null;
}
