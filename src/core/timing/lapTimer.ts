import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import type { ReadonlyStore } from '../runtime/store';
import { createEmitter, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import { getLapEndMs, type Lap } from '../telemetry/lap';
import { MAX_RESTING_SPEED_KMH, REST_TIMEOUT_MS } from '../telemetry/ridingSpeed';
import type { Sample, Sampler } from '../telemetry/sampler';
import type { LapPress } from '../telemetry/lapEdits';
import {
  computeLapTimerState,
  isManualLapRunning,
  isPressAccepted,
  NO_GPS_LAPS,
  type LapButton,
  type LapTimerInputs,
  type LapTimerState,
} from './lapTimerState';
import type { TimingSettings } from './timingSettings';

/** Combines the presses and the GPS laps, neither of which stops the other. Times are on the monotonic clock. */
export interface LapTimer {
  store: ReadonlyStore<LapTimerState>;
  /** `ageMs` is the time since the touch. Returns false for a press that is ignored. */
  pressButton: (button: LapButton, ageMs?: number) => boolean;
  /** Fires for each accepted press. */
  onPress: Subscribe<LapPress>;
  /** The start of the running pressed lap, unless a recording that begins now discards it. */
  getPressedLapStartMs: () => number | null;
  /** `gps.laps` can revise earlier laps, which does not close them again. */
  setGpsLaps: (gps: LapTimerInputs['gps']) => void;
  /** Replaces the complete laps until the next press or GPS update. */
  setStoredLaps: (laps: readonly Lap[]) => void;
  /** Removes the complete pressed laps. */
  clearLaps: () => void;
  /** A recording hook that limits the pressed laps to those of the recording. */
  followRecording: () => Unsubscribe;
  /** Fires for each lap that `store` gains. */
  onLapClosed: Subscribe<Lap>;
  dispose: Unsubscribe;
}

interface LapTimerDependencies {
  clock: Clock;
  sampler: Sampler;
  settings: ReadonlyStore<TimingSettings>;
}

export function createLapTimer({ clock, sampler, settings }: LapTimerDependencies): LapTimer {
  const store = createStore<LapTimerState>(() => ({ mode: 'automatic', runningLap: null, laps: [] }));
  const acceptedPresses = createEmitter<LapPress>();
  const closedLaps = createEmitter<Lap>();
  let inputs: LapTimerInputs = { presses: [], minLapMs: 0, isPressedLapDiscarded: false, gps: NO_GPS_LAPS };
  let storedLaps: readonly Lap[] | null = null;
  let strayTimeoutAtMs = Infinity;
  let closedUntilMs = -Infinity;
  let isRecording = false;
  /** True once the running pressed lap includes the end of a recording or a rest of REST_TIMEOUT_MS. */
  let isPressedLapStale = false;
  /** The latest press or movement. */
  let lastActivityMs = 0;
  let cancelRestTimer: Unsubscribe | undefined;

  function emitLap(lap: Lap): void {
    closedUntilMs = getLapEndMs(lap);
    closedLaps.emit(lap);
  }

  function updateInputs(patch: Partial<LapTimerInputs>): void {
    inputs = { ...inputs, ...patch };
    const result = computeLapTimerState(inputs);
    strayTimeoutAtMs = result.strayTimeoutAtMs;
    if (patch.presses !== undefined || patch.gps !== undefined) storedLaps = null;
    store.setState({ ...result.state, laps: storedLaps ?? result.state.laps }, true);
    const lap = result.state.laps.at(-1);
    if (lap?.source === 'automatic' && lap.startMs + lap.durationMs / 2 > closedUntilMs) emitLap(lap);
  }

  const getRemainingRestMs = (): number => lastActivityMs + REST_TIMEOUT_MS - clock.getMonotonicMs();

  function getPressedLapStartMs(): number | null {
    const { mode, runningLap } = store.getState();
    const isKept = mode === 'manual' && runningLap !== null && !isPressedLapStale && getRemainingRestMs() > 0;
    return isKept ? runningLap.startMs : null;
  }

  function clearLaps(): void {
    const timeMs = getPressedLapStartMs();
    cancelRestTimer?.();
    updateInputs({ presses: timeMs === null ? [] : [{ button: 'start', timeMs }] });
  }

  /** Uses a timer, because the sampler stops when the rider leaves the Console. */
  function discardLapAfterRest(): void {
    if (getRemainingRestMs() > 0) cancelRestTimer = clock.setTimer(discardLapAfterRest, getRemainingRestMs());
    else updateInputs({ isPressedLapDiscarded: true });
  }

  function handleSample({ timeMs, values }: Sample): void {
    if (timeMs >= strayTimeoutAtMs) updateInputs({ isPressedLapDiscarded: true });
    if ((values.speedKmh ?? 0) < MAX_RESTING_SPEED_KMH) return;
    isPressedLapStale ||= timeMs - lastActivityMs >= REST_TIMEOUT_MS;
    lastActivityMs = timeMs;
  }

  const unsubscribe = sampler.displayStore.subscribe(handleSample);
  return {
    store,
    pressButton(button, ageMs = 0) {
      const touchMs = sampler.emitDueTicks() - Math.round(ageMs);
      const press = { button, timeMs: Math.max(touchMs, inputs.presses.at(-1)?.timeMs ?? touchMs) };
      const { minLapMs } = settings.getState();
      if (!isPressAccepted(store.getState(), press, minLapMs)) return false;
      cancelRestTimer?.();
      [isPressedLapStale, lastActivityMs] = [false, press.timeMs];
      const earlierPresses = button === 'start' && !isRecording ? [] : inputs.presses;
      updateInputs({ presses: [...earlierPresses, press], minLapMs, isPressedLapDiscarded: false });
      acceptedPresses.emit(press);
      const lap = store.getState().laps.at(-1);
      if (button !== 'start' && lap?.source === 'manual') emitLap(lap);
      return true;
    },
    onPress: acceptedPresses.subscribe,
    getPressedLapStartMs,
    setGpsLaps: (gps) => updateInputs({ gps }),
    setStoredLaps(laps) {
      storedLaps = laps;
      updateInputs({});
    },
    clearLaps,
    followRecording() {
      isRecording = true;
      clearLaps();
      return () => {
        [isRecording, isPressedLapStale] = [false, true];
        lastActivityMs = clock.getMonotonicMs();
        if (isManualLapRunning(store.getState())) discardLapAfterRest();
      };
    },
    onLapClosed: closedLaps.subscribe,
    dispose() {
      unsubscribe();
      cancelRestTimer?.();
    },
  };
}
