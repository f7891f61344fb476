import { addScaled, computeDot, scaleVector, ZERO_VECTOR } from '../../src/core/lean/vector';
import { MOTION_DELIVERY, type MotionBatch, type MotionSample } from '../../src/core/telemetry/motion';

/** Averages and batches sensor events as MotionListener.kt does. */
export function createMotionBatcher(onBatch: (batch: MotionBatch) => void): (event: MotionSample) => void {
  const createBatch = (): MotionBatch => ({ samples: [], eventCount: 0, accelSquareSum: 0 });
  let batch = createBatch();
  let accelSum = ZERO_VECTOR;
  let gyroSum = ZERO_VECTOR;
  let windowEventCount = 0;
  let lastSampleMs = -Infinity;
  let lastBatchMs = -Infinity;
  return ({ sensorTimeMs, accelMps2, gyroRadPerSec }) => {
    accelSum = addScaled(accelSum, accelMps2, 1);
    gyroSum = addScaled(gyroSum, gyroRadPerSec, 1);
    windowEventCount++;
    batch.eventCount++;
    batch.accelSquareSum += computeDot(accelMps2, accelMps2);
    if (sensorTimeMs - lastSampleMs < MOTION_DELIVERY.minSampleIntervalMs) return;
    batch.samples.push({
      sensorTimeMs,
      accelMps2: scaleVector(accelSum, 1 / windowEventCount),
      gyroRadPerSec: scaleVector(gyroSum, 1 / windowEventCount),
    });
    accelSum = gyroSum = ZERO_VECTOR;
    windowEventCount = 0;
    lastSampleMs = sensorTimeMs;
    if (sensorTimeMs - lastBatchMs < MOTION_DELIVERY.minBatchIntervalMs) return;
    const completeBatch = batch;
    batch = createBatch();
    lastBatchMs = sensorTimeMs;
    onBatch(completeBatch);
  };
}
