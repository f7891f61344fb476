import { createStore } from 'zustand/vanilla';

import type { Clock } from '../runtime/clock';
import type { AppLifecycle, Display } from '../runtime/devicePorts';
import type { ReadonlyStore } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import type { ActiveRecording, Recorder } from './recorder';
import { formatSyncCode } from './syncCode';

export const FLASH_INTERVAL_MS = 30_000;
export const FLASH_DURATION_MS = 200;
/** A flash that a stall has delayed by more than this is skipped, so that flashes stay periodic. */
const MAX_FLASH_DELAY_MS = 1000;
/** The code is hidden this long before and after a flash's onset, so any 2 s of the screen still include a code. */
const CODE_HIDDEN_MARGIN_MS = 750;

export interface SyncFlasherState {
  /** Monotonic. Null while the flasher is stopped. */
  nextFlashMs: number | null;
  /** Monotonic onset of the latest flash. Null before the first. */
  lastFlashMs: number | null;
  isWhite: boolean;
  /** Since the flasher started. */
  flashCount: number;
}

export interface SyncFlasher {
  store: ReadonlyStore<SyncFlasherState>;
  /** Raises the brightness and flashes every 30 s until the returned function is called. */
  startFlashing: () => Unsubscribe;
  /** The screen calls this when white is displayed. That time is logged, and the 200 ms count from it. */
  confirmWhiteShown: () => void;
}

interface SyncFlasherDependencies {
  clock: Clock;
  display: Display;
  lifecycle: AppLifecycle;
  recorder: Pick<Recorder, 'markFlash'>;
}

const STOPPED_STATE: SyncFlasherState = { nextFlashMs: null, lastFlashMs: null, isWhite: false, flashCount: 0 };

/** The text of the QR code from the tick at monotonic `tickMs` until the next tick. Null while the code is hidden. */
export function getSyncCodeText(
  { originMs, startEpochMs }: Pick<ActiveRecording, 'originMs' | 'startEpochMs'>,
  { lastFlashMs, nextFlashMs }: Pick<SyncFlasherState, 'lastFlashMs' | 'nextFlashMs'>,
  tickMs: number,
): string | null {
  const isBeforeFlash = nextFlashMs !== null && tickMs + SAMPLE_INTERVAL_MS > nextFlashMs - CODE_HIDDEN_MARGIN_MS;
  const isAfterFlash = lastFlashMs !== null && tickMs < lastFlashMs + CODE_HIDDEN_MARGIN_MS;
  if (isBeforeFlash || isAfterFlash || tickMs < originMs) return null;
  return formatSyncCode({ startEpochMs, elapsedMs: tickMs - originMs });
}

export function createSyncFlasher({ clock, display, lifecycle, recorder }: SyncFlasherDependencies): SyncFlasher {
  const store = createStore<SyncFlasherState>(() => STOPPED_STATE);
  let cancelFlashTimer: Unsubscribe | undefined;
  let cancelWhiteTimer: Unsubscribe | undefined;
  let isConfirmationPending = false;

  function scheduleFlash(flashMs: number): void {
    store.setState({ nextFlashMs: flashMs });
    cancelFlashTimer = clock.setTimer(() => {
      scheduleFlash(flashMs + FLASH_INTERVAL_MS);
      isConfirmationPending =
        lifecycle.getState().isForeground && clock.getMonotonicMs() - flashMs <= MAX_FLASH_DELAY_MS;
      store.setState({ isWhite: isConfirmationPending });
    }, flashMs - clock.getMonotonicMs());
  }

  return {
    store,
    startFlashing() {
      const restoreBrightness = display.overrideBrightness(1);
      scheduleFlash(clock.getMonotonicMs() + FLASH_INTERVAL_MS);
      return () => {
        cancelFlashTimer?.();
        cancelWhiteTimer?.();
        isConfirmationPending = false;
        restoreBrightness();
        store.setState(STOPPED_STATE);
      };
    },
    confirmWhiteShown() {
      if (!isConfirmationPending) return;
      isConfirmationPending = false;
      recorder.markFlash();
      store.setState(({ flashCount }) => ({ flashCount: flashCount + 1, lastFlashMs: clock.getMonotonicMs() }));
      cancelWhiteTimer = clock.setTimer(() => store.setState({ isWhite: false }), FLASH_DURATION_MS);
    },
  };
}
