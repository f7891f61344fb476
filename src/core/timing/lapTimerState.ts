import { findBestLap, getLapEndMs, isWholeLap, type Lap, type RunningLap } from '../telemetry/lap';
import type { LapPress } from '../telemetry/lapEdits';

export type LapButton = LapPress['button'];

/** A rider who times by hand presses LAP up to this long after the gate. */
const MAX_PRESS_DELAY_MS = 3000;

/** Times are on the monotonic clock. */
export interface LiveLaps {
  runningLap: RunningLap | null;
  laps: readonly Lap[];
}

/** What the Console shows of the two timings that run side by side. */
export interface LapTimerState extends LiveLaps {
  mode: 'manual' | 'automatic';
}

export interface LapTimerInputs {
  /** The accepted presses since REC, or without a recording since START. */
  presses: readonly LapPress[];
  minLapMs: number;
  /** True when the lap that the last press began was discarded. */
  isPressedLapDiscarded: boolean;
  gps: LiveLaps;
}

export const NO_LAPS: LiveLaps = { runningLap: null, laps: [] };

export function isManualLapRunning({ mode, runningLap }: LapTimerState): boolean {
  return mode === 'manual' && runningLap !== null;
}

export function isPressAccepted(state: LapTimerState, { button, timeMs }: LapPress, minLapMs: number): boolean {
  if (state.mode === 'automatic' || state.runningLap === null) return button === 'start';
  return button === 'finish' || (button === 'lap' && timeMs - state.runningLap.startMs >= minLapMs);
}

function buildPressedLaps(presses: readonly LapPress[], minLapMs: number): LiveLaps {
  const laps: Lap[] = [];
  let runningLap: RunningLap | null = null;
  for (const { button, timeMs } of presses) {
    if (runningLap !== null && button !== 'start') {
      const durationMs = timeMs - runningLap.startMs;
      laps.push({
        ...runningLap,
        durationMs,
        uncertaintyMs: null,
        kind: durationMs < minLapMs ? 'partial' : 'timed',
        source: 'manual',
      });
    }
    runningLap = button === 'finish' ? null : { index: laps.length + 1, startMs: timeMs };
  }
  return { runningLap, laps };
}

/** `strayTimeoutAtMs` is when the running pressed lap counts as a stray touch, because GPS timed a whole lap in it. */
export function computeLapTimerState(inputs: LapTimerInputs): { state: LapTimerState; strayTimeoutAtMs: number } {
  const { presses, minLapMs, isPressedLapDiscarded, gps } = inputs;
  const pressed = buildPressedLaps(presses, minLapMs);
  const runningLap = isPressedLapDiscarded ? null : pressed.runningLap;
  if (findBestLap(pressed.laps) !== null || (pressed.laps.length > 0 && gps.laps.length === 0))
    return { state: { mode: 'manual', runningLap, laps: pressed.laps }, strayTimeoutAtMs: Infinity };
  if (runningLap === null)
    return { state: { mode: 'automatic', runningLap: gps.runningLap, laps: gps.laps }, strayTimeoutAtMs: Infinity };
  const enclosedLap = gps.laps.find((lap) => lap.startMs >= runningLap.startMs && isWholeLap(lap));
  return {
    state: { mode: 'manual', runningLap, laps: gps.laps.filter(({ startMs }) => startMs < runningLap.startMs) },
    strayTimeoutAtMs: enclosedLap === undefined ? Infinity : getLapEndMs(enclosedLap) + MAX_PRESS_DELAY_MS,
  };
}
