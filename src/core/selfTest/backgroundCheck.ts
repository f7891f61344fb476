import type { PhoneGps } from '../gnss/phoneGps';
import { setRepeatingTimer, type Clock } from '../runtime/clock';
import type { AppLifecycle } from '../runtime/devicePorts';
import type { Speech } from '../timing/live/lapAnnouncer';
import { evaluateRequirements, measureMaxGapMs, type Check } from './check';
import type { TestRecording } from './testRecording';

const SIZE_POLL_INTERVAL_MS = 250;
/** Long enough for two fixes, which shows the sources that work before the screen is locked. */
const BASELINE_DURATION_MS = 2500;
/** More blocks than one fix fills. */
const MIN_BASELINE_BLOCK_COUNT = 12;
const REQUESTED_LOCK_MS = 15_000;
const MIN_LOCK_MS = 10_000;
const MAX_GAP_MS = 2500;

const LOCK_INSTRUCTION = `Lock the screen. Unlock it after ${REQUESTED_LOCK_MS / 1000} seconds, or when the phone tells you to.`;
const RESTRICTION_ADVICE =
  'The phone pauses Trackside. In its settings, set Trackside’s battery use to Unrestricted, and turn off battery saver or Low Power Mode.';

interface BackgroundCheckDependencies {
  clock: Clock;
  lifecycle: AppLifecycle;
  phoneGps: Pick<PhoneGps, 'acquireBackgroundUpdates' | 'permissionStore'>;
  speech: Speech;
  startRecording: () => TestRecording;
}

/** Records while the screen is locked, and measures the gaps in the file. A source that already fails has a line of its own. */
export function createBackgroundCheck(dependencies: BackgroundCheckDependencies): Check {
  const { clock, lifecycle, phoneGps, speech, startRecording } = dependencies;
  return {
    id: 'background',
    title: 'Recording with the screen locked',
    errorAdvice: 'The test recording could not be saved. Free up space and check again.',
    async run(context) {
      const { originMs, getSizeBytes, readLog, dispose } = startRecording();
      const getRecordingMs = (): number => clock.getMonotonicMs() - originMs;
      const writeTimesMs: number[] = [];
      let sizeBytes = 0;
      function pollFileSize(): void {
        const previousBytes = sizeBytes;
        sizeBytes = getSizeBytes();
        if (sizeBytes > previousBytes) writeTimesMs.push(getRecordingMs());
      }
      context.addDisposers(
        setRepeatingTimer(clock, pollFileSize, SIZE_POLL_INTERVAL_MS),
        phoneGps.acquireBackgroundUpdates(),
        dispose,
      );
      await context.waitFor(BASELINE_DURATION_MS);

      let [startMs, endMs] = [NaN, NaN];
      let cancelReminder = (): void => {};
      function handleLifecycle({ isForeground }: { isForeground: boolean }): void {
        cancelReminder();
        if (isForeground) {
          endMs = getRecordingMs();
          if (endMs - startMs < MIN_LOCK_MS) context.showInstruction(`That was too short. ${LOCK_INSTRUCTION}`);
        } else {
          startMs = getRecordingMs();
          cancelReminder = clock.setTimer(() => speech.speakText('Unlock the phone.'), REQUESTED_LOCK_MS);
        }
      }
      context.addDisposers(lifecycle.subscribe(handleLifecycle), () => cancelReminder());
      context.showInstruction(LOCK_INSTRUCTION);
      await context.waitUntil(() => endMs - startMs >= MIN_LOCK_MS, Infinity);

      const { timeMs, fixes, channels } = await readLog();
      const sources = {
        GPS: [...fixes.timeMs],
        motion: [...timeMs].filter((_, index) => !Number.isNaN(channels.accelXMps2?.[index] ?? NaN)),
      };
      const isInBaseline = (blockMs: number): boolean => blockMs > startMs - BASELINE_DURATION_MS && blockMs <= startMs;
      const workingSources = Object.entries(sources).filter(
        ([, timesMs]) => timesMs.filter(isInBaseline).length >= MIN_BASELINE_BLOCK_COUNT,
      );
      const gaps = [...workingSources, ['saving', writeTimesMs] as const].map(([name, timesMs]) => ({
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
