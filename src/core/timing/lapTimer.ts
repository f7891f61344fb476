import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../runtime/store';
import { createEmitter, type Subscribe } from '../runtime/subscription';
import { getLapEndMs, type Lap } from '../telemetry/lap';
import type { Sampler } from '../telemetry/sampler';
import { applyButtonPress, IDLE_LAP_TIMER_STATE, type LapButton, type LapTimerState } from './lapTimerState';
import type { TimingSettings } from './timingSettings';

export interface LapTimer {
  store: ReadonlyStore<LapTimerState>;
  /** Returns false for a press that is ignored. */
  pressButton: (button: LapButton) => boolean;
  /** Switches to automatic mode. `laps` can revise earlier ones, which does not close them again. */
  setAutomaticLaps: (timing: Omit<LapTimerState, 'mode'>) => void;
  onLapClosed: Subscribe<Lap>;
}

export function createLapTimer(sampler: Sampler, settings: ReadonlyStore<TimingSettings>): LapTimer {
  const store = createStore<LapTimerState>(() => IDLE_LAP_TIMER_STATE);
  const closedLaps = createEmitter<Lap>();
  return {
    store,
    pressButton(button) {
      const pressedAtMs = sampler.emitDueTicks();
      const previousState = store.getState();
      const state = applyButtonPress(previousState, button, pressedAtMs, settings.getState().minLapMs);
      if (state === previousState) return false;
      store.setState(state, true);
      if (button !== 'start') closedLaps.emit(state.laps[state.laps.length - 1]);
      return true;
    },
    setAutomaticLaps({ runningLap, laps }) {
      const previousLaps = store.getState().laps;
      const closedUntilMs = previousLaps.length === 0 ? -Infinity : getLapEndMs(previousLaps[previousLaps.length - 1]);
      const lastLap = laps[laps.length - 1];
      store.setState({ mode: 'automatic', runningLap, laps }, true);
      if (laps.length > 0 && lastLap.startMs + lastLap.durationMs / 2 > closedUntilMs) closedLaps.emit(lastLap);
    },
    onLapClosed: closedLaps.subscribe,
  };
}
