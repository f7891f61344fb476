import type { MotionSample, Vector3 } from '../telemetry/motion';
import { computeDot, scaleVector } from './vector';

/** Time-weighted means of consecutive samples. */
export interface MotionStep {
  durationS: number;
  accelMps2: Vector3;
  gyroRadPerSec: Vector3;
}

/** A longer interval between two samples is a gap, and is not integrated. */
export const MAX_SAMPLE_INTERVAL_S = 0.25;

/** Beyond the full scale of any phone's sensors: 4000°/s and 32 g on each axis. */
const MAX_RATE_RAD_PER_SEC = 125;
const MAX_ACCEL_MPS2 = 550;

/** False for NaN, and for a value that no sensor can report. */
export function isValidMotionSample({ sensorTimeMs, accelMps2, gyroRadPerSec }: MotionSample): boolean {
  return (
    Number.isFinite(sensorTimeMs) &&
    computeDot(gyroRadPerSec, gyroRadPerSec) < MAX_RATE_RAD_PER_SEC * MAX_RATE_RAD_PER_SEC &&
    computeDot(accelMps2, accelMps2) < MAX_ACCEL_MPS2 * MAX_ACCEL_MPS2
  );
}

/** Integrates every sample, so that vibration cancels instead of aliasing into a lower step rate. */
export class MotionAverager {
  durationS = 0;
  /** The gyroscope's integral since the last step. */
  rotationRad: [number, number, number] = [0, 0, 0];
  private velocityMps: [number, number, number] = [0, 0, 0];

  addSample({ accelMps2, gyroRadPerSec }: MotionSample, intervalS: number): void {
    const { rotationRad, velocityMps } = this;
    this.durationS += intervalS;
    for (let axis = 0; axis < 3; axis++) {
      rotationRad[axis] += gyroRadPerSec[axis] * intervalS;
      velocityMps[axis] += accelMps2[axis] * intervalS;
    }
  }

  takeStep(): MotionStep {
    const { durationS } = this;
    const accelMps2 = scaleVector(this.velocityMps, 1 / durationS);
    const gyroRadPerSec = scaleVector(this.rotationRad, 1 / durationS);
    this.clearSamples();
    return { durationS, accelMps2, gyroRadPerSec };
  }

  clearSamples(): void {
    this.durationS = 0;
    for (let axis = 0; axis < 3; axis++) this.rotationRad[axis] = this.velocityMps[axis] = 0;
  }
}
