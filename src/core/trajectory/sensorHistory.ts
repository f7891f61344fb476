import { computeImpliedLeanRad } from '../lean/forwardLearner';
import { CHASSIS_ROLL_FACTOR, type BikeAxes } from '../lean/leanModel';
import { computeDot } from '../lean/vector';
import type { Vector3 } from '../telemetry/motion';
import { SAMPLE_INTERVAL_MS } from '../telemetry/sample';
import { KMH_PER_MPS, RAD_PER_DEG } from '../telemetry/units';

export const ROW_DURATION_S = SAMPLE_INTERVAL_MS / 1000;
/** Motion samples arrive in batches, so a row without one repeats the previous row up to this many times. */
const MAX_REPEATED_ROW_COUNT = 2;

/** The running integral of a 10 Hz vector, in a ring buffer. Row n holds the mean from row n − 1 to row n. */
export class IntegralHistory {
  /** Per row: the three integrals, and the number of absent rows. */
  private readonly sums: Float64Array;
  private readonly capacity: number;
  private readonly totals = { x: 0, y: 0, z: 0, absentCount: 0 };
  private readonly lastVector = { x: NaN, y: NaN, z: NaN };
  private repeatedRowCount = 0;
  private rowCount = 0;

  constructor(capacity: number) {
    this.capacity = capacity;
    this.sums = new Float64Array(4 * capacity);
  }

  /** NaN is absent. */
  pushRow(x: number, y: number, z: number): void {
    const { totals, lastVector, sums } = this;
    this.repeatedRowCount = Number.isNaN(x + y + z) ? this.repeatedRowCount + 1 : 0;
    if (this.repeatedRowCount === 0 || this.repeatedRowCount > MAX_REPEATED_ROW_COUNT) {
      lastVector.x = x;
      lastVector.y = y;
      lastVector.z = z;
    }
    const isAbsent = Number.isNaN(lastVector.x + lastVector.y + lastVector.z);
    const offset = 4 * (this.rowCount++ % this.capacity);
    sums[offset] = totals.x += isAbsent ? 0 : lastVector.x * ROW_DURATION_S;
    sums[offset + 1] = totals.y += isAbsent ? 0 : lastVector.y * ROW_DURATION_S;
    sums[offset + 2] = totals.z += isAbsent ? 0 : lastVector.z * ROW_DURATION_S;
    sums[offset + 3] = totals.absentCount += isAbsent ? 1 : 0;
  }

  /** Writes the integrals between two fractional rows, and the duration, to `result`. False when a row is absent. */
  integrateRows(startRow: number, endRow: number, result: number[]): boolean {
    const { sums, capacity, rowCount } = this;
    if (!(startRow >= 0 && startRow >= rowCount - capacity && endRow <= rowCount - 1)) return false;
    const firstRow = Math.floor(startRow);
    const lastRow = Math.ceil(endRow);
    const firstOffset = 4 * (firstRow % capacity);
    const lastOffset = 4 * (lastRow % capacity);
    if (sums[firstOffset + 3] !== sums[lastOffset + 3]) return false;
    const secondOffset = 4 * ((firstRow + 1) % capacity);
    const penultimateOffset = 4 * ((lastRow - 1) % capacity);
    for (let axis = 0; axis < 3; axis++) {
      const first = sums[firstOffset + axis];
      const last = sums[lastOffset + axis];
      const excess =
        (startRow - firstRow) * (sums[secondOffset + axis] - first) +
        (lastRow - endRow) * (last - sums[penultimateOffset + axis]);
      result[axis] = last - first - excess;
    }
    result[3] = (endRow - startRow) * ROW_DURATION_S;
    return true;
  }
}

/** The values of one 100 ms sample. An absent value is NaN. */
export interface SensorRow {
  accelMps2: Vector3;
  gyroRadPerSec: Vector3;
  leanDeg: number;
  rpm: number;
  speedObdKmh: number;
}

/** The latest `capacity` rows of every sensor but GPS. */
export class SensorHistory {
  readonly acceleration: IntegralHistory;
  /** The terms of the heading rate: the yaw rate, the part that lean adds, and the roll rate that leaks into both. */
  readonly rotation: IntegralHistory;
  rowCount = 0;
  hasRpm = false;
  private readonly originMs: number;
  private readonly rpm: Float64Array;
  private readonly obdSpeedMps: Float64Array;

  /** Row 0 is at `originMs`. */
  constructor(originMs: number, capacity: number) {
    this.originMs = originMs;
    this.acceleration = new IntegralHistory(capacity);
    this.rotation = new IntegralHistory(capacity);
    this.rpm = new Float64Array(capacity);
    this.obdSpeedMps = new Float64Array(capacity);
  }

  getTimeMs(row: number): number {
    return this.originMs + row * SAMPLE_INTERVAL_MS;
  }

  /** Fractional. */
  getRow(timeMs: number): number {
    return (timeMs - this.originMs) / SAMPLE_INTERVAL_MS;
  }

  getRpm(row: number): number {
    return row < 0 || row >= this.rowCount ? NaN : this.rpm[row % this.rpm.length];
  }

  getObdSpeedMps(row: number): number {
    return row < 0 || row >= this.rowCount ? NaN : this.obdSpeedMps[row % this.obdSpeedMps.length];
  }

  /** Without a lean, it assumes that of a motorcycle. The calibration gives that term no weight on a car. */
  pushRow({ accelMps2, gyroRadPerSec, leanDeg, rpm, speedObdKmh }: SensorRow, axes: BikeAxes, speedMps: number): void {
    const yawRate = computeDot(gyroRadPerSec, axes.up);
    const leanRad = Number.isNaN(leanDeg)
      ? CHASSIS_ROLL_FACTOR * computeImpliedLeanRad(speedMps, yawRate)
      : leanDeg * RAD_PER_DEG;
    const leanTerm = yawRate * (1 - Math.cos(leanRad)) - computeDot(gyroRadPerSec, axes.left) * Math.sin(leanRad);
    this.acceleration.pushRow(accelMps2[0], accelMps2[1], accelMps2[2]);
    this.rotation.pushRow(-yawRate, leanTerm, computeDot(gyroRadPerSec, axes.forward));
    const index = this.rowCount++ % this.rpm.length;
    this.rpm[index] = rpm;
    this.hasRpm ||= rpm > 0;
    this.obdSpeedMps[index] = speedObdKmh / KMH_PER_MPS;
  }
}
