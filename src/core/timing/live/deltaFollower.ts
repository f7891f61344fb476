import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { isGpsPoor } from '../gates/lapClassifier';
import { getTravelHeadingDeg, type TimingPoint } from '../gates/timingPoint';
import { interpolateAtDistance, type LapPath } from '../paths/lapPath';
import { MAX_LINE_OFFSET_M, PathMatcher } from '../paths/pathMatcher';

/** A search of the whole path costs as much as fifty windowed ones. */
const SEARCH_INTERVAL_MS = 1000;
/** A larger delta is a stop, and does not measure pace. */
const MAX_DELTA_MS = 99_000;
const SPEED_BASELINE_M = 5;

/**
 * The time that will be lost between the lap's last fix and the line, if the speed stays in the same ratio to the
 * reference's. At 1 Hz, a rider who shuts off early loses half a second there. 0 while another fix will come first.
 */
function predictFinalLossMs(reference: LapPath, distanceM: number, speedMps: number, fixIntervalMs: number): number {
  const remainingM = reference.lengthM - distanceM;
  if (remainingM <= 0 || remainingM >= (speedMps * Math.min(fixIntervalMs, MAX_FIX_GAP_MS)) / 1000) return 0;
  const referenceMs = interpolateAtDistance(reference, reference.elapsedMs, distanceM);
  const baselineMs = referenceMs - interpolateAtDistance(reference, reference.elapsedMs, distanceM - SPEED_BASELINE_M);
  const referenceSpeedMps = (1000 * SPEED_BASELINE_M) / baselineMs;
  return (reference.durationMs - referenceMs) * (referenceSpeedMps / speedMps - 1);
}

/**
 * Returns a function that takes each point of the lap that began at `startMs`, and returns its time minus the
 * reference's at the same position. That is null off the reference's line, past its end, and with poor GPS.
 */
export function createDeltaFollower(reference: LapPath, startMs: number): (point: TimingPoint) => number | null {
  const matcher = new PathMatcher(reference);
  let previousDistanceM: number | undefined;
  let previousTimeMs = startMs;
  let nextSearchMs = -Infinity;

  return (point) => {
    const elapsedMs = point.timeMs - startMs;
    const fixIntervalMs = point.timeMs - previousTimeMs;
    previousTimeMs = point.timeMs;
    const eastM = reference.projection.getEastM(point.longitudeDeg);
    const northM = reference.projection.getNorthM(point.latitudeDeg);
    previousDistanceM ??= point.totalDistanceM - (point.speedMps * elapsedMs) / 1000;
    const followedM = matcher.followPosition(eastM, northM, point.totalDistanceM - previousDistanceM);
    previousDistanceM = point.totalDistanceM;
    if (matcher.offsetM <= MAX_LINE_OFFSET_M) {
      // One outlier must not start a search, which could match it to another part of the track.
      nextSearchMs = point.timeMs + 2 * SEARCH_INTERVAL_MS;
    } else if (point.timeMs >= nextSearchMs) {
      nextSearchMs = point.timeMs + SEARCH_INTERVAL_MS;
      matcher.locatePosition(eastM, northM, getTravelHeadingDeg(point));
      if (matcher.offsetM > MAX_LINE_OFFSET_M / 2) matcher.distanceM = followedM;
      return null;
    }
    if (matcher.offsetM > MAX_LINE_OFFSET_M || followedM > reference.lengthM + MAX_LINE_OFFSET_M) return null;
    const finalLossMs = predictFinalLossMs(reference, followedM, point.speedMps, fixIntervalMs);
    const deltaMs = Math.round(
      elapsedMs - interpolateAtDistance(reference, reference.elapsedMs, followedM) + finalLossMs,
    );
    return Math.abs(deltaMs) > MAX_DELTA_MS || isGpsPoor(point.accuracyM, point.speedMps) ? null : deltaMs;
  };
}
