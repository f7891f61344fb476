import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../runtime/subscription';
import type { MotionSample, MotionSource } from '../telemetry/motion';
import type { Sampler } from '../telemetry/sampler';
import type { LeanZero } from '../vehicles/vehicles';
import { measureLeanZero, ZERO_HOLD_MS, type ZeroRefusal } from './leanZero';

/** Above GPS noise. Braking or accelerating in a straight line rotates nothing, but tilts the measured gravity. */
const MAX_SPEED_CHANGE_KMH = 5;

/** One frame of the progress display, which is drawn complete by then. */
const RELEASE_TOLERANCE_MS = 100;

export type ZeroOutcome = 'set' | 'notSaved' | ZeroRefusal;

/** The long-press that sets the zero. */
export interface ZeroHold {
  /** `startMs` is on the monotonic clock, and null while nothing is held. */
  store: ReadonlyStore<{ startMs: number | null }>;
  /** Measures for ZERO_HOLD_MS, unless it is cancelled or started again before. */
  startHold: (onOutcome: (outcome: ZeroOutcome) => void) => void;
  /** Call when the finger lifts. Returns true when that cancels the hold. */
  releaseHold: () => boolean;
  cancelHold: () => void;
}

interface ZeroHoldDependencies {
  clock: Clock;
  motion: Pick<MotionSource, 'getScreenRotationDeg'>;
  onMotion: Subscribe<MotionSample>;
  sampler: Sampler;
  setZero: (zero: LeanZero) => void;
  logger: Logger;
}

export function createZeroHold({ clock, motion, onMotion, sampler, setZero, logger }: ZeroHoldDependencies): ZeroHold {
  const store = createStore<{ startMs: number | null }>(() => ({ startMs: null }));
  const getSpeedKmh = (): number => sampler.displayStore.getState().values.speedKmh ?? NaN;
  let stopMeasuring: Unsubscribe | null = null;

  function cancelHold(): void {
    stopMeasuring?.();
    stopMeasuring = null;
    store.setState({ startMs: null });
  }

  function saveZero(zero: LeanZero): ZeroOutcome {
    try {
      setZero(zero);
      return 'set';
    } catch (error) {
      logger.error('Saving the lean zero failed', error);
      return 'notSaved';
    }
  }

  return {
    store,
    cancelHold,
    releaseHold() {
      const { startMs } = store.getState();
      const isEarly = startMs !== null && clock.getMonotonicMs() - startMs < ZERO_HOLD_MS - RELEASE_TOLERANCE_MS;
      if (isEarly) cancelHold();
      return isEarly;
    },
    startHold(onOutcome) {
      cancelHold();
      const screenRotationDeg = motion.getScreenRotationDeg();
      const startSpeedKmh = getSpeedKmh();
      const samples: MotionSample[] = [];
      function finishHold(): void {
        cancelHold();
        const hasSpeedChanged = Math.abs(getSpeedKmh() - startSpeedKmh) > MAX_SPEED_CHANGE_KMH;
        const result = hasSpeedChanged ? 'moving' : measureLeanZero(samples, screenRotationDeg);
        onOutcome(typeof result === 'string' ? result : saveZero(result));
      }
      stopMeasuring = combineSubscriptions(
        onMotion((sample) => samples.push(sample)),
        clock.setTimer(finishHold, ZERO_HOLD_MS),
      );
      store.setState({ startMs: clock.getMonotonicMs() });
    },
  };
}
