import type { Lap, RunningLap } from '../telemetry/lap';

export type LapButton = 'start' | 'lap' | 'finish';

/** Times are on the monotonic clock. */
export interface LapTimerState {
  /** `manual` from START until a recording begins with the timer idle. */
  mode: 'manual' | 'automatic';
  /** Null while the timer is idle. */
  runningLap: RunningLap | null;
  /** Complete laps since the last START, or since REC in automatic mode. */
  laps: readonly Lap[];
}

export const IDLE_LAP_TIMER_STATE: LapTimerState = { mode: 'automatic', runningLap: null, laps: [] };

export function isManualLapRunning({ mode, runningLap }: LapTimerState): boolean {
  return mode === 'manual' && runningLap !== null;
}

/** Returns `state` itself for a press that is ignored. */
export function applyButtonPress(
  state: LapTimerState,
  button: LapButton,
  pressedAtMs: number,
  minLapMs: number,
): LapTimerState {
  const { mode, runningLap, laps } = state;
  if (mode === 'automatic' || runningLap === null) {
    return button === 'start' ? { mode: 'manual', runningLap: { index: 1, startMs: pressedAtMs }, laps: [] } : state;
  }
  const durationMs = pressedAtMs - runningLap.startMs;
  const isTooShort = durationMs < minLapMs;
  if (button === 'start' || (button === 'lap' && isTooShort)) return state;
  return {
    mode,
    runningLap: button === 'lap' ? { index: runningLap.index + 1, startMs: pressedAtMs } : null,
    laps: [...laps, { ...runningLap, durationMs, kind: isTooShort ? 'partial' : 'timed', source: 'manual' }],
  };
}
