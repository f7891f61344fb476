import { addScaled, computeCross, computeDot, computeNorm, normalizeVector, ZERO_VECTOR } from '../lean/vector';
import type { Clock } from '../runtime/clock';
import type { MotionBatch, MotionSample, MotionSource, Vector3 } from '../telemetry/motion';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../telemetry/units';
import { evaluateRequirements, measureMaxGapMs, type Check, type CheckContext } from './check';

const SENSOR_START_TIMEOUT_MS = 2000;
const RATE_DURATION_MS = 3000;
/** The specified 50 Hz, less the tolerance of a sensor's oscillator. */
const MIN_RATE_HZ = 47;
const MAX_GAP_MS = 200;
const MAX_GRAVITY_ERROR_G = 0.1;

/** Averages out an idling engine and a hand's tremor. */
const MEAN_WINDOW_MS = 500;
const MIN_TILT_DEG = 20;
const TILT_TIMEOUT_MS = 15_000;
/** Wide enough for a gyroscope's bias, and narrow enough to detect a wrong sign, axis or unit. */
const GYRO_TILT_RATIO = { min: 0.5, max: 1.6 } as const;
/** Sine of 30°. When the screen's face or top points down more steeply, the accelerometer may be inverted. */
const MAX_DIP_SINE = 0.5;

const REV_DURATION_S = 10;
/** Peaks are then about 4 g, the full scale of some phones' accelerometers. */
const MAX_VIBRATION_G = 2.5;
/** The limit for setting the zero. A higher measured rate on a parked bike for a whole second indicates aliasing. */
const MAX_DRIFT_DEG_PER_SEC = 5;

const SENSOR_ADVICE =
  'Lean needs an accelerometer and a gyroscope. Turn off “Sensors off” if it is on, and restart the phone. Lap timing works without them.';
const WRONG_LEAN_ADVICE = 'If it fails again, lean is wrong on this phone: share this report with the developers.';
const THROTTLING_ADVICE = 'Turn off battery saver, close other apps, and check again.';

/** Resolves at the first batch, to the running totals of all batches. */
async function collectMotion(motion: MotionSource, context: CheckContext): Promise<MotionBatch> {
  const totals: MotionBatch = { samples: [], eventCount: 0, accelSquareSum: 0 };
  function addBatch({ samples, eventCount, accelSquareSum }: MotionBatch): void {
    totals.samples.push(...samples);
    totals.eventCount += eventCount;
    totals.accelSquareSum += accelSquareSum;
  }
  context.addDisposers(motion.watchMotion(addBatch, context.reportError));
  if (await context.waitUntil(() => totals.samples.length > 0, SENSOR_START_TIMEOUT_MS)) return totals;
  throw new Error(`No motion sample within ${SENSOR_START_TIMEOUT_MS} ms`);
}

/** The mean over the last `windowMs` of `samples`, which must not be empty. */
function computeRecentMean(samples: MotionSample[], field: 'accelMps2' | 'gyroRadPerSec', windowMs: number): Vector3 {
  const startMs = samples[samples.length - 1].sensorTimeMs - windowMs;
  const recentSamples = samples.filter(({ sensorTimeMs }) => sensorTimeMs > startMs);
  return recentSamples.reduce((mean, sample) => addScaled(mean, sample[field], 1 / recentSamples.length), ZERO_VECTOR);
}

function integrateRotationDeg(samples: MotionSample[], axis: Vector3): number {
  const stepsRad = samples
    .slice(1)
    .map(
      ({ sensorTimeMs, gyroRadPerSec }, index) =>
        (computeDot(gyroRadPerSec, axis) * (sensorTimeMs - samples[index].sensorTimeMs)) / 1000,
    );
  return stepsRad.reduce((sumRad, stepRad) => sumRad + stepRad, 0) / RAD_PER_DEG;
}

function formatTilt(tiltDeg: number): string {
  return `${Math.abs(tiltDeg).toFixed(0)}° ${tiltDeg > 0 ? 'right' : 'left'}`;
}

export function createMotionRateCheck(clock: Clock, motion: MotionSource): Check {
  return {
    id: 'motion',
    title: 'Motion sensors',
    errorAdvice: SENSOR_ADVICE,
    async run(context) {
      context.showInstruction('Hold the phone still.');
      const totals = await collectMotion(motion, context);
      const [startMs, startSampleCount, startEventCount] = [
        clock.getMonotonicMs(),
        totals.samples.length,
        totals.eventCount,
      ];
      await context.waitFor(RATE_DURATION_MS);
      const endMs = clock.getMonotonicMs();
      const rateHz = (1000 * (totals.samples.length - startSampleCount)) / (endMs - startMs);
      const eventRateHz = (1000 * (totals.eventCount - startEventCount)) / (endMs - startMs);
      // Timestamps that are not on the monotonic clock also give a gap.
      const maxGapMs = measureMaxGapMs(
        totals.samples.map(({ sensorTimeMs }) => sensorTimeMs),
        startMs,
        endMs,
      );
      const gravityG = computeNorm(computeRecentMean(totals.samples, 'accelMps2', Infinity)) / GRAVITY_MPS2;
      return evaluateRequirements(
        `${rateHz.toFixed(0)} Hz from ${eventRateHz.toFixed(0)} readings a second, longest gap ${maxGapMs.toFixed(0)} ms, gravity ${gravityG.toFixed(2)} g`,
        [rateHz >= MIN_RATE_HZ, `The sensors are too slow for lean. ${THROTTLING_ADVICE}`],
        [maxGapMs <= MAX_GAP_MS, `The sensors pause. ${THROTTLING_ADVICE}`],
        [Math.abs(gravityG - 1) <= MAX_GRAVITY_ERROR_G, `Lay the phone down and check again. ${WRONG_LEAN_ADVICE}`],
      );
    },
  };
}

export function createTiltCheck(motion: MotionSource): Check {
  return {
    id: 'tilt',
    title: 'Lean direction',
    errorAdvice: SENSOR_ADVICE,
    async run(context) {
      await context.promptRider('Hold the phone in front of you, as it sits on the upright bike.', ['Ready']);
      context.showInstruction('Hold it still.');
      const rotationRad = motion.getScreenRotationDeg() * RAD_PER_DEG;
      const { samples } = await collectMotion(motion, context);
      await context.waitFor(MEAN_WINDOW_MS);
      const measureUp = (): Vector3 => normalizeVector(computeRecentMean(samples, 'accelMps2', MEAN_WINDOW_MS));
      const [startUp, startIndex] = [measureUp(), samples.length - 1];
      const screenRight: Vector3 = [Math.cos(rotationRad), -Math.sin(rotationRad), 0];
      const screenTop: Vector3 = [Math.sin(rotationRad), Math.cos(rotationRad), 0];
      const forward = normalizeVector(computeCross(startUp, screenRight));
      function measureTiltDeg(): number {
        const up = measureUp();
        return Math.atan2(computeDot(computeCross(up, startUp), forward), computeDot(up, startUp)) / RAD_PER_DEG;
      }

      context.showInstruction('Tilt it about 30° to the left, as in a left turn, and hold it there.');
      const hasTilted = await context.waitUntil(() => Math.abs(measureTiltDeg()) >= MIN_TILT_DEG, TILT_TIMEOUT_MS);
      await context.waitFor(2 * MEAN_WINDOW_MS);
      const tiltDeg = measureTiltDeg();
      const gyroTiltDeg = integrateRotationDeg(samples.slice(startIndex), forward);
      const gyroRatio = gyroTiltDeg / tiltDeg;
      // The rotation during a gap is unknown, and gaps fail the rate check.
      const hasGap = samples
        .slice(1)
        .some(({ sensorTimeMs }, index) => sensorTimeMs - samples[index].sensorTimeMs >= MAX_GAP_MS);
      return evaluateRequirements(
        `${formatTilt(tiltDeg)} by gravity, ${formatTilt(gyroTiltDeg)} by the gyroscope`,
        [
          Math.min(startUp[2], computeDot(startUp, screenTop)) > -MAX_DIP_SINE,
          `The phone seems upside down. Hold it with the screen upright, and check again. ${WRONG_LEAN_ADVICE}`,
        ],
        [hasTilted, 'The phone did not tilt far enough. Check again, and lower its left edge further.'],
        [tiltDeg < 0, `That read as a tilt to the right. Check again, and lower the left edge. ${WRONG_LEAN_ADVICE}`],
        [
          hasGap || (gyroRatio >= GYRO_TILT_RATIO.min && gyroRatio <= GYRO_TILT_RATIO.max),
          `The two sensors disagree. Check again with one smooth tilt. ${WRONG_LEAN_ADVICE}`,
        ],
      );
    },
  };
}

export function createVibrationCheck(motion: MotionSource): Check {
  return {
    id: 'vibration',
    title: 'Vibration in the mount',
    optionalHint: 'Needs the bike, with its engine running',
    errorAdvice: SENSOR_ADVICE,
    async run(context) {
      await context.promptRider('Put the phone in its mount. Start the engine in neutral, in the open air.', ['Ready']);
      context.showInstruction(`Keep the bike still. Rev slowly up and down for ${REV_DURATION_S} seconds.`);
      const totals = await collectMotion(motion, context);
      let driftDegPerSec = 0;
      for (let elapsedS = 0; elapsedS < REV_DURATION_S; elapsedS++) {
        await context.waitFor(1000);
        const meanRateRadPerSec = computeNorm(computeRecentMean(totals.samples, 'gyroRadPerSec', 1000));
        driftDegPerSec = Math.max(driftDegPerSec, meanRateRadPerSec / RAD_PER_DEG);
      }
      const meanAccelMps2 = computeNorm(computeRecentMean(totals.samples, 'accelMps2', Infinity));
      const vibrationG =
        Math.sqrt(Math.max(0, totals.accelSquareSum / totals.eventCount - meanAccelMps2 ** 2)) / GRAVITY_MPS2;
      return evaluateRequirements(`vibration ${vibrationG.toFixed(1)} g, drift up to ${driftDegPerSec.toFixed(1)}°/s`, [
        vibrationG <= MAX_VIBRATION_G && driftDegPerSec <= MAX_DRIFT_DEG_PER_SEC,
        'This can spoil lean and damage the phone’s camera. Tighten the mount, shorten its arm, or fit a vibration damper.',
      ]);
    },
  };
}
