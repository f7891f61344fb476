import type { PhoneGps } from '../gnss/phoneGps';
import type { LocationPermission, LocationSource, PhoneFix } from '../gnss/ports';
import type { Clock } from '../runtime/clock';
import { computeMean } from '../runtime/statistics';
import { evaluateRequirements, type Check } from './check';

const FIRST_FIX_TIMEOUT_MS = 45_000;
const MEASUREMENT_DURATION_MS = 8000;
/** Allows one missed fix of a 1 Hz receiver. */
const MIN_RATE_HZ = 0.8;
const MAX_DELAY_MS = 1000;
const MAX_ACCURACY_M = 10;

const SKY_ADVICE = 'Go outside, away from roofs and walls, and check again.';
const PERMISSION_TEXTS: Record<Exclude<LocationPermission, 'granted'>, { measurement: string; advice: string }> = {
  undetermined: { measurement: 'location is not allowed yet', advice: 'Check again, and allow precise location.' },
  denied: { measurement: 'location is not allowed', advice: 'Allow location for Trackside in the phone’s settings.' },
  approximate: {
    measurement: 'location is only approximate',
    advice: 'Turn on precise location for Trackside in the phone’s settings.',
  },
  servicesOff: { measurement: 'location is off', advice: 'Turn on location in the phone’s settings.' },
};

export function createGpsCheck(
  clock: Clock,
  location: LocationSource,
  phoneGps: Pick<PhoneGps, 'requestPermission'>,
): Check {
  return {
    id: 'gps',
    title: 'GPS',
    async run(context) {
      await phoneGps.requestPermission();
      // From the port, because phoneGps only logs a failure.
      const permission = await location.getPermission();
      if (permission !== 'granted') return { status: 'failed', ...PERMISSION_TEXTS[permission] };
      context.showInstruction('Waiting for satellites. Stand under the open sky.');
      const fixes: (PhoneFix & { delayMs: number })[] = [];
      function addFix(fix: PhoneFix): void {
        const delayMs =
          fix.monotonicMs === undefined ? clock.getEpochMs() - fix.epochMs : clock.getMonotonicMs() - fix.monotonicMs;
        if (fix.epochMs > (fixes.at(-1)?.epochMs ?? -Infinity)) fixes.push({ ...fix, delayMs });
      }
      context.addDisposers(location.watchFixes(addFix, context.reportError));
      // The first fix can be a cached one, and is not measured.
      if (!(await context.waitUntil(() => fixes.length > 1, FIRST_FIX_TIMEOUT_MS))) {
        return { status: 'failed', measurement: `no position in ${FIRST_FIX_TIMEOUT_MS / 1000} s`, advice: SKY_ADVICE };
      }
      fixes.shift();
      context.showInstruction('Measuring GPS…');
      await context.waitFor(MEASUREMENT_DURATION_MS);

      const { epochMs, accuracyM, speedAccuracyMps } = fixes[fixes.length - 1];
      const spanMs = Math.max(epochMs - fixes[0].epochMs, MEASUREMENT_DURATION_MS - 1000);
      const rateHz = (1000 * (fixes.length - 1)) / spanMs;
      const meanDelayMs = computeMean(fixes.map(({ delayMs }) => delayMs));
      const texts = [
        `${rateHz.toFixed(1)} Hz`,
        `${(meanDelayMs / 1000).toFixed(1)} s late`,
        accuracyM !== null && `position ±${accuracyM.toFixed(0)} m`,
        speedAccuracyMps !== undefined && `speed ±${speedAccuracyMps.toFixed(1)} m/s`,
      ];
      return evaluateRequirements(
        texts.filter(Boolean).join(', '),
        [
          rateHz >= MIN_RATE_HZ,
          'Positions come too rarely to time laps. Turn off battery saver, or use an external GPS.',
        ],
        [
          meanDelayMs <= MAX_DELAY_MS,
          'Positions come late. Turn off battery saver and set the time automatically, or use an external GPS.',
        ],
        [(accuracyM ?? 0) <= MAX_ACCURACY_M, `The position is too rough. ${SKY_ADVICE}`],
      );
    },
  };
}
