import type { Lap, RunningLap } from '../telemetry/lap';

export type LapButton = 'start' | 'lap' | 'finish';

/** Times are on the monotonic clock. */
export interface LapTimerState {
  /** Null while the timer is idle. */
  runningLap: RunningLap | null;
  /** Complete laps since the last START. */
  laps: readonly Lap[];
}

export const IDLE_LAP_TIMER_STATE: LapTimerState = { runningLap: null, laps: [] };

/** Returns `state` itself for a press that is ignored. */
export function applyButtonPress(
  state: LapTimerState,
  button: LapButton,
  pressedAtMs: number,
  minLapMs: number,
): LapTimerState {
  const { runningLap, laps } = state;
  if (runningLap === null) {
    return button === 'start' ? { runningLap: { index: 1, startMs: pressedAtMs }, laps: [] } : state;
  }
  const durationMs = pressedAtMs - runningLap.startMs;
  const isTooShort = durationMs < minLapMs;
  if (button === 'start' || (button === 'lap' && isTooShort)) return state;
  return {
    runningLap: button === 'lap' ? { index: runningLap.index + 1, startMs: pressedAtMs } : null,
    laps: [...laps, { ...runningLap, durationMs, kind: isTooShort ? 'partial' : 'timed', source: 'manual' }],
  };
}
