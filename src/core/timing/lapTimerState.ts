import { getLapEndMs, isWholeLap, type Lap, type RunningLap } from '../telemetry/lap';
import type { LapPress } from '../telemetry/lapEdits';
import type { LapPath } from './paths/lapPath';
import { buildPressedLaps, classifyPressedLaps, isTimedManually } from './pressedLaps';

export type LapButton = LapPress['button'];

/** A rider who times by hand presses LAP up to this long after the gate. */
const MAX_PRESS_DELAY_MS = 3000;

/** Times are on the monotonic clock. */
interface LiveLaps {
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
  /** `buildPath` returns null for a lap whose positions are missing, or have not arrived yet. */
  gps: LiveLaps & { buildPath: (lap: Lap) => LapPath | null };
}

export const NO_GPS_LAPS: LapTimerInputs['gps'] = { runningLap: null, laps: [], buildPath: () => null };

export function isManualLapRunning({ mode, runningLap }: LapTimerState): boolean {
  return mode === 'manual' && runningLap !== null;
}

export function isPressAccepted(state: LapTimerState, { button, timeMs }: LapPress, minLapMs: number): boolean {
  if (state.mode === 'automatic' || state.runningLap === null) return button === 'start';
  return button === 'finish' || (button === 'lap' && timeMs - state.runningLap.startMs >= minLapMs);
}

/** `strayTimeoutAtMs` is when the running pressed lap counts as a stray touch, because GPS timed a whole lap in it. */
export function computeLapTimerState(inputs: LapTimerInputs): { state: LapTimerState; strayTimeoutAtMs: number } {
  const { presses, minLapMs, isPressedLapDiscarded, gps } = inputs;
  const pressed = buildPressedLaps(presses, minLapMs);
  const laps = classifyPressedLaps(pressed.laps, gps.laps, gps.buildPath);
  const runningLap = isPressedLapDiscarded ? null : pressed.runningLap;
  if (isTimedManually(laps, gps.laps))
    return { state: { mode: 'manual', runningLap, laps }, strayTimeoutAtMs: Infinity };
  if (runningLap === null)
    return { state: { mode: 'automatic', runningLap: gps.runningLap, laps: gps.laps }, strayTimeoutAtMs: Infinity };
  const earlierLaps = gps.laps.filter(({ startMs }) => startMs < runningLap.startMs);
  const enclosedLap = gps.laps.slice(earlierLaps.length).find(isWholeLap);
  return {
    state: { mode: 'manual', runningLap, laps: earlierLaps },
    strayTimeoutAtMs: enclosedLap === undefined ? Infinity : getLapEndMs(enclosedLap) + MAX_PRESS_DELAY_MS,
  };
}
