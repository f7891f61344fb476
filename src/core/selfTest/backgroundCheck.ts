import type { PhoneGps } from '../gnss/phoneGps';
import { setRepeatingTimer, type Clock } from '../runtime/clock';
import type { AppLifecycle } from '../runtime/devicePorts';
import { writeText, type FileStore } from '../runtime/fileStore';
import type { Subscribe } from '../runtime/subscription';
import type { Speech } from '../timing/live/lapAnnouncer';
import { evaluateRequirements, measureMaxGapMs, type Check } from './check';

const FILE_PATH = 'self-test.tmp';
const WRITE_INTERVAL_MS = 500;
/** Long enough for two fixes, which shows the sources that work before the screen is locked. */
const BASELINE_DURATION_MS = 2500;
const REQUESTED_LOCK_MS = 15_000;
const MIN_LOCK_MS = 10_000;
const MAX_GAP_MS = 2500;

const LOCK_INSTRUCTION = `Lock the screen. Unlock it after ${REQUESTED_LOCK_MS / 1000} seconds, or when the phone tells you to.`;
const RESTRICTION_ADVICE =
  'The phone pauses Trackside. In its settings, set Trackside’s battery use to Unrestricted, and turn off battery saver or Low Power Mode.';

interface BackgroundCheckDependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  fileStore: FileStore;
  phoneGps: Pick<PhoneGps, 'acquireBackgroundUpdates' | 'permissionStore'>;
  speech: Speech;
  /** Keyed by display name. */
  sources: Record<string, Subscribe<unknown>>;
}

/** Holds what a recording holds, without creating a session. A source that already fails has a line of its own. */
export function createBackgroundCheck(dependencies: BackgroundCheckDependencies): Check {
  const { clock, lifecycle, fileStore, phoneGps, speech, sources } = dependencies;

  const onWrite: Subscribe<void> = (listener) => {
    function appendLine(): void {
      try {
        const writer = fileStore.openWriter(FILE_PATH);
        try {
          writeText(writer, '\n');
        } finally {
          writer.close();
        }
        listener();
      } catch {
        // A failed write is measured as a gap.
      }
    }
    return setRepeatingTimer(clock, appendLine, WRITE_INTERVAL_MS);
  };

  return {
    id: 'background',
    title: 'Recording with the screen locked',
    async run(context) {
      const series = Object.entries({ ...sources, saving: onWrite }).map(([name, subscribe]) => {
        const timesMs: number[] = [];
        context.addDisposers(subscribe(() => timesMs.push(clock.getMonotonicMs())));
        return { name, timesMs };
      });
      context.addDisposers(phoneGps.acquireBackgroundUpdates(), () => fileStore.deletePath(FILE_PATH));
      await context.waitFor(BASELINE_DURATION_MS);
      const workingSeries = series.filter(({ timesMs }) => timesMs.length > 1);
      if (workingSeries.length === 0) return { status: 'skipped', measurement: 'there is nothing to record' };

      let [startMs, endMs] = [NaN, NaN];
      let cancelReminder = (): void => {};
      function handleLifecycle({ isForeground }: { isForeground: boolean }): void {
        cancelReminder();
        if (isForeground) {
          endMs = clock.getMonotonicMs();
          if (endMs - startMs < MIN_LOCK_MS) context.showInstruction(`That was too short. ${LOCK_INSTRUCTION}`);
        } else {
          startMs = clock.getMonotonicMs();
          cancelReminder = clock.setTimer(() => speech.speakText('Unlock the phone.'), REQUESTED_LOCK_MS);
        }
      }
      context.addDisposers(lifecycle.subscribe(handleLifecycle), () => cancelReminder());
      context.showInstruction(LOCK_INSTRUCTION);
      await context.waitUntil(() => endMs - startMs >= MIN_LOCK_MS, Infinity);

      const gaps = workingSeries.map(({ name, timesMs }) => ({
        name,
        gapMs: measureMaxGapMs(timesMs, startMs, endMs),
      }));
      const gapTexts = gaps.map(({ name, gapMs }) => `${name} ${(gapMs / 1000).toFixed(1)} s`);
      const isLocationGranted = phoneGps.permissionStore.getState() === 'granted';
      return evaluateRequirements(
        `longest gaps in ${((endMs - startMs) / 1000).toFixed(0)} s were ${gapTexts.join(', ')}`,
        [
          gaps.every(({ gapMs }) => gapMs <= MAX_GAP_MS),
          isLocationGranted
            ? RESTRICTION_ADVICE
            : 'Allow precise location, which keeps Trackside running, and check again.',
        ],
      );
    },
  };
}
