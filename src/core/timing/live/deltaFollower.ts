import { isGpsPoor } from '../gates/lapClassifier';
import type { TrackPoint } from '../gates/trackPoint';
import { interpolateAtDistance, type LapPath } from '../paths/lapPath';
import { MAX_LINE_OFFSET_M, PathMatcher } from '../paths/pathMatcher';

/** A search of the whole path costs as much as fifty windowed ones. */
const SEARCH_INTERVAL_MS = 1000;
/** A larger delta is a stop, and says nothing about pace. */
const MAX_DELTA_MS = 99_000;

/**
 * Returns a function that takes each point of the lap that began at `startMs`, and returns its time minus the
 * reference's at the same position. That is null off the reference's line, past its end, and with poor GPS.
 */
export function createDeltaFollower(reference: LapPath, startMs: number): (point: TrackPoint) => number | null {
  const matcher = new PathMatcher(reference);
  let previousDistanceM: number | undefined;
  let nextSearchMs = -Infinity;

  return (point) => {
    const elapsedMs = point.timeMs - startMs;
    const eastM = reference.projection.getEastM(point.longitudeDeg);
    const northM = reference.projection.getNorthM(point.latitudeDeg);
    previousDistanceM ??= point.totalDistanceM - (point.speedMps * elapsedMs) / 1000;
    const followedM = matcher.followPosition(eastM, northM, point.totalDistanceM - previousDistanceM);
    previousDistanceM = point.totalDistanceM;
    if (matcher.offsetM <= MAX_LINE_OFFSET_M) {
      // One stray position must not start a search, which could match it to another part of the circuit.
      nextSearchMs = point.timeMs + 2 * SEARCH_INTERVAL_MS;
    } else if (point.timeMs >= nextSearchMs) {
      nextSearchMs = point.timeMs + SEARCH_INTERVAL_MS;
      matcher.locatePosition(eastM, northM, point.headingDeg);
      if (matcher.offsetM > MAX_LINE_OFFSET_M / 2) matcher.distanceM = followedM;
      return null;
    }
    if (matcher.offsetM > MAX_LINE_OFFSET_M || followedM > reference.lengthM + MAX_LINE_OFFSET_M) return null;
    const deltaMs = Math.round(elapsedMs - interpolateAtDistance(reference, reference.elapsedMs, followedM));
    return Math.abs(deltaMs) > MAX_DELTA_MS || isGpsPoor(point.accuracyM, point.speedMps) ? null : deltaMs;
  };
}
