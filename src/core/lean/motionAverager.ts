import type { MotionSample, Vector3 } from '../telemetry/motion';
import { computeSquaredNorm } from './vector';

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
    computeSquaredNorm(gyroRadPerSec) < MAX_RATE_RAD_PER_SEC * MAX_RATE_RAD_PER_SEC &&
    computeSquaredNorm(accelMps2) < MAX_ACCEL_MPS2 * MAX_ACCEL_MPS2
  );
}

/** Integrates every sample, so that vibration cancels instead of aliasing into a lower step rate. */
export class MotionAverager {
  durationS = 0;
  /** The integrals since the last step. On Hermes, a field is several times faster to update than an array element. */
  private xRad = 0;
  private yRad = 0;
  private zRad = 0;
  private xMps = 0;
  private yMps = 0;
  private zMps = 0;

  addSample({ accelMps2, gyroRadPerSec }: MotionSample, intervalS: number): void {
    this.durationS += intervalS;
    this.xRad += gyroRadPerSec[0] * intervalS;
    this.yRad += gyroRadPerSec[1] * intervalS;
    this.zRad += gyroRadPerSec[2] * intervalS;
    this.xMps += accelMps2[0] * intervalS;
    this.yMps += accelMps2[1] * intervalS;
    this.zMps += accelMps2[2] * intervalS;
  }

  /** Since the last step. */
  getRotationRad(unitAxis: Vector3): number {
    return this.xRad * unitAxis[0] + this.yRad * unitAxis[1] + this.zRad * unitAxis[2];
  }

  takeStep(): MotionStep {
    const { durationS } = this;
    const factor = 1 / durationS;
    const accelMps2: Vector3 = [this.xMps * factor, this.yMps * factor, this.zMps * factor];
    const gyroRadPerSec: Vector3 = [this.xRad * factor, this.yRad * factor, this.zRad * factor];
    this.clearSamples();
    return { durationS, accelMps2, gyroRadPerSec };
  }

  clearSamples(): void {
    this.durationS = this.xRad = this.yRad = this.zRad = this.xMps = this.yMps = this.zMps = 0;
  }
}
