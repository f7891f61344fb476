import { wrapAngleDeg } from '../../telemetry/geodesy';
import {
  isWholeLap,
  type Gate,
  type GatePlacement,
  type Lap,
  type LapInterval,
  type RunningLap,
} from '../../telemetry/lap';
import type { LapPath } from '../paths/lapPath';
import { TRACK_HALF_WIDTH_M } from '../paths/routeComparison';
import { fitGate, widenGate } from './fitGate';
import { createGateLine, measurePass, type CrossingStep, type GatePass } from './gateLine';
import {
  classifyLap,
  estimateBaseline,
  getSpanLengthM,
  MAX_PIT_LANE_SPEED_MPS,
  type LapBaseline,
  type LapSpan,
} from './lapClassifier';
import type { PointHistory } from './pointHistory';
import { computeSeparationM, getTravelHeadingDeg, MIN_MOVING_SPEED_MPS, type TimingPoint } from './timingPoint';

/** A gate can be placed 20 m beside the racing line, which itself varies. The next straight can be 31 m away. */
const SEARCH_HALF_WIDTH_M = 30;
/** Rejects a road that crosses the track at the gate. Real passes of a gate in a corner are measured up to 40°. */
const MAX_HEADING_ERROR_DEG = 65;
/** Two passes make a lap only with this much riding between them, which also went this far from the first. */
const MIN_LAP_LENGTH_M = 100;
const MIN_DEPARTURE_M = 20;
/** After this many whole laps, the gate, the baseline and those laps are final, which bounds the work per pass. */
const CALIBRATION_LAP_COUNT = 8;

export interface GateTiming {
  gate: Gate;
  laps: readonly Lap[];
  runningLap: RunningLap | null;
}

/** Times laps at one gate. An early pass can move the gate onto the racing line, which revises the laps before it. */
export interface GateTimer {
  /** Takes each pair of consecutive points. Returns true when the timing has changed. */
  pushStep: (before: TimingPoint, after: TimingPoint) => boolean;
  /** True once the vehicle has passed through the gate or beside it. */
  hasPass: () => boolean;
  getTiming: () => GateTiming;
  /** Of the latest whole lap, or 0. */
  getLapLengthM: () => number;
}

interface RecordedStep extends CrossingStep {
  /** How many times the vehicle had left the line's surroundings before this step. */
  departureCount: number;
  /** Of the lap that ends here. It is kept because the history can be shorter than the calibration. */
  route?: { startPoint: TimingPoint; path: LapPath | null };
}

function getInterval({ start, end }: Pick<LapSpan, 'start' | 'end'>): LapInterval {
  return { startMs: start.timeMs, durationMs: end.timeMs - start.timeMs };
}

/** `lastIndex` is that of the pass that began the running lap, or -1. */
function pairPasses(
  gate: Gate,
  steps: readonly RecordedStep[],
  history: PointHistory,
): { spans: LapSpan[]; passes: GatePass[]; lastIndex: number } {
  const line = createGateLine(gate);
  const passes = steps.map((step) => measurePass(line, step));
  const spans: LapSpan[] = [];
  let lastIndex = -1;
  passes.forEach((end, index) => {
    if (Math.abs(end.offsetM) > gate.halfWidthM) return;
    if (lastIndex >= 0) {
      const start = passes[lastIndex];
      const step = steps[index];
      const hasDeparted = step.departureCount > steps[lastIndex].departureCount;
      if (!hasDeparted || end.totalDistanceM - start.totalDistanceM < MIN_LAP_LENGTH_M) return;
      if (step.route?.startPoint !== start.before)
        step.route = { startPoint: start.before, path: history.buildPath(getInterval({ start, end })) };
      spans.push({ start, end, path: step.route.path });
    }
    lastIndex = index;
  });
  return { spans, passes, lastIndex };
}

/** `history` must already hold each point that is pushed. */
export function createGateTimer(placement: GatePlacement, history: PointHistory): GateTimer {
  const placedLine = createGateLine(placement);
  const searchHalfWidthM = Math.max(SEARCH_HALF_WIDTH_M, placement.halfWidthM ?? 0);
  let timing: GateTiming = { gate: fitGate(placement, []), laps: [], runningLap: null };
  let calibration: { gate: Gate; baseline: LapBaseline; laps: readonly Lap[] } | null = null;
  let steps: RecordedStep[] = [];
  let lapLengthM = 0;
  let departureCount = 0;
  let departureOrigin: TimingPoint | null = null;
  let previousAlongM: number | undefined;

  function isForwardPass(step: CrossingStep): boolean {
    const { offsetM, headingDeg, speedMps, isInGap } = measurePass(placedLine, step);
    // One step's direction is noisy, and the smoothed one lags in a corner.
    const isOblique = [headingDeg, getTravelHeadingDeg(step.after)].every(
      (estimateDeg) => Math.abs(wrapAngleDeg(estimateDeg - placement.headingDeg)) > MAX_HEADING_ERROR_DEG,
    );
    const isJump = step.after.jumpCount > step.before.jumpCount;
    return (
      Math.abs(offsetM) <= searchHalfWidthM && speedMps >= MIN_MOVING_SPEED_MPS && !isJump && (isInGap || !isOblique)
    );
  }

  /** With nothing to compare it to yet, a slow pass well beside the placement is most likely the pit exit. */
  function isLeavingPits({ speedMps, after }: GatePass): boolean {
    const halfWidthM = placement.halfWidthM ?? TRACK_HALF_WIDTH_M;
    return speedMps < MAX_PIT_LANE_SPEED_MPS && Math.abs(placedLine.getOffsetM(after)) > halfWidthM;
  }

  function updateTiming(): void {
    const gate = calibration?.gate ?? fitGate(placement, steps);
    const { spans, passes, lastIndex } = pairPasses(gate, steps, history);
    const baseline = calibration?.baseline ?? estimateBaseline(spans);
    const laps = [...(calibration?.laps ?? [])];
    for (const span of spans) {
      laps.push({
        index: laps.length + 1,
        ...getInterval(span),
        uncertaintyMs: null,
        kind: classifyLap(span, baseline),
        source: 'automatic',
      });
      if (isWholeLap(laps[laps.length - 1])) lapLengthM = getSpanLengthM(span);
    }
    const isRunning = lastIndex >= 0 && (laps.length > 0 || !isLeavingPits(passes[lastIndex]));
    timing = {
      gate,
      laps,
      runningLap: isRunning ? { index: laps.length + 1, startMs: passes[lastIndex].timeMs } : null,
    };
    if (calibration !== null || laps.filter(isWholeLap).length >= CALIBRATION_LAP_COUNT) {
      calibration = { gate, baseline, laps };
      steps = steps.slice(lastIndex);
    }
  }

  return {
    pushStep(before, after) {
      if (departureOrigin !== null && computeSeparationM(departureOrigin, after) > MIN_DEPARTURE_M) {
        departureOrigin = null;
        departureCount++;
      }
      const beforeM = previousAlongM ?? placedLine.getAlongM(before);
      previousAlongM = placedLine.getAlongM(after);
      if (!(beforeM < 0 && previousAlongM >= 0) || !isForwardPass({ before, after })) return false;
      steps.push({ before, after, departureCount });
      departureOrigin ??= after;
      if (calibration !== null && placement.halfWidthM === undefined)
        calibration.gate = widenGate(calibration.gate, { before, after }, calibration.baseline.fastestPass.speedMps);
      updateTiming();
      return true;
    },
    hasPass: () => steps.length > 0,
    getTiming: () => timing,
    getLapLengthM: () => lapLengthM,
  };
}
