import { wrapAngleDeg } from '../../telemetry/geodesy';
import type { GatePlacement } from '../../telemetry/lap';
import { SAMPLE_INTERVAL_MS, type GnssFix } from '../../telemetry/sample';
import { KMH_PER_MPS } from '../../telemetry/units';
import { createGateLine } from '../gates/gateLine';
import type { GateTiming } from '../gates/gateTimer';
import { PIT_SPEED_FRACTION } from '../gates/lapClassifier';
import { MAX_HEADING_ERROR_DEG } from '../gates/passDetector';
import { MAX_PIT_LANE_SPEED_MPS, TRACK_HALF_WIDTH_M } from '../paths/routeComparison';
import type { TrackGates } from '../tracks/track';
import type { GpsLapFeed } from './gpsLaps';

/** A slower pass is a launch or walking pace, which the tracker may not count. */
const MIN_PASS_SPEED_MPS = 7;
/** A correction of the filter can move its position this far past the line at once. */
const MAX_PASS_AGE_MS = 500;
/** A pass that the tracker has not timed this long afterwards did not count. */
const CONFIRMATION_TIMEOUT_MS = 1500;
const OFFSET_SIGMA_FACTOR = 2;
/** Earlier in a lap, the estimate crosses the gate's line on a neighboring part of the track. */
const MIN_LAP_FRACTION = 0.9;

/** The lap as it is at the present moment. `endMs` is set once a run has passed its finish. */
export interface PredictedLap {
  index: number;
  startMs: number;
  endMs?: number;
}

export interface PassPredictor {
  /** Takes the live filter's estimate for each tick. `timedUntilMs` is the time of the tracker's latest point. */
  pushEstimate: (estimate: GnssFix | null, timedUntilMs: number) => void;
  /** Null unless a gate has been passed that the tracker's fixes have not reached. */
  getLap: () => PredictedLap | null;
}

const linesByGate = new WeakMap<GatePlacement, ReturnType<typeof createGateLine>>();

/** The time at which `estimate` passes `gate`, if that is before the next tick or has just been. Else NaN. */
function predictPassMs(estimate: GnssFix, gate: GatePlacement): number {
  let line = linesByGate.get(gate);
  if (line === undefined) linesByGate.set(gate, (line = createGateLine(gate)));
  const speedMps = (estimate.speedKmh ?? 0) / KMH_PER_MPS;
  const ageMs = (1000 * line.getAlongM(estimate)) / speedMps;
  const maxOffsetM = (gate.halfWidthM ?? TRACK_HALF_WIDTH_M) + OFFSET_SIGMA_FACTOR * (estimate.positionSigmaM ?? 0);
  const isPass =
    speedMps >= MIN_PASS_SPEED_MPS &&
    ageMs > -SAMPLE_INTERVAL_MS &&
    ageMs <= MAX_PASS_AGE_MS &&
    Math.abs(line.getOffsetM(estimate)) <= maxOffsetM &&
    Math.abs(wrapAngleDeg((estimate.headingDeg ?? NaN) - gate.headingDeg)) <= MAX_HEADING_ERROR_DEG;
  return isPass ? Math.round(estimate.timeMs - ageMs) : NaN;
}

/**
 * A phone reports a pass about a second late, and a video frame cannot be corrected afterwards. `listGates` returns the
 * candidate gates of the tracker.
 */
export function createPassPredictor(
  { getTiming, getSpeedMps, getLapFraction }: GpsLapFeed,
  listGates: () => TrackGates[],
): PassPredictor {
  let prediction: { lap: PredictedLap; passMs: number; timing: GateTiming | null } | null = null;

  function predictLap(
    estimate: GnssFix,
    timedUntilMs: number,
    { gate, finishGate, isStandingStart }: TrackGates,
  ): PredictedLap | null {
    const { laps = [], runningLap = null } = getTiming() ?? {};
    const isFinish = finishGate !== null && runningLap !== null;
    const passMs = isFinish || !isStandingStart ? predictPassMs(estimate, isFinish ? finishGate : gate) : NaN;
    if (!(passMs - (runningLap?.startMs ?? -Infinity) > CONFIRMATION_TIMEOUT_MS)) return null;
    const speedMps = (estimate.speedKmh ?? 0) / KMH_PER_MPS;
    if (getLapFraction((speedMps * (passMs - timedUntilMs)) / 1000) < MIN_LAP_FRACTION) return null;
    if (isFinish) return { ...runningLap, endMs: passMs };
    // The tracker may not count a pass at the pit exit.
    if (runningLap === null)
      return speedMps > MAX_PIT_LANE_SPEED_MPS ? { index: laps.length + 1, startMs: passMs } : null;
    const isOutLap = laps.length === 0 && getSpeedMps(runningLap.startMs) < PIT_SPEED_FRACTION * speedMps;
    return { index: runningLap.index + (isOutLap ? 0 : 1), startMs: passMs };
  }

  return {
    pushEstimate(estimate, timedUntilMs) {
      if (prediction !== null && timedUntilMs > prediction.passMs + CONFIRMATION_TIMEOUT_MS) prediction = null;
      if (prediction !== null || estimate === null) return;
      for (const gates of listGates()) {
        const lap = predictLap(estimate, timedUntilMs, gates);
        if (lap !== null) prediction = { lap, passMs: lap.endMs ?? lap.startMs, timing: getTiming() };
      }
    },
    getLap: () => (prediction !== null && prediction.timing === getTiming() ? prediction.lap : null),
  };
}
