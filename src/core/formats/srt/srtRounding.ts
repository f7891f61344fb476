import type { Gate } from '../../telemetry/lap';
import { roundFixed } from '../numberText';

/**
 * The coordinate after a round trip through the file. Other readers interpret an exact zero as a missing coordinate,
 * so it becomes the smallest nonzero value (0.11 m).
 */
export function roundCoordinate(coordinateDeg: number): number {
  return roundFixed(coordinateDeg, 6) || 1e-6;
}

/** The speed, accuracy, heading or width after a round trip through the file. NaN for an absent one. */
function roundMeasurement(value: number | null): number {
  return value === null ? NaN : roundFixed(value, 1);
}

/** The gate after a round trip through the file. */
export function roundGate(gate: Gate): Gate {
  return {
    latitudeDeg: roundCoordinate(gate.latitudeDeg),
    longitudeDeg: roundCoordinate(gate.longitudeDeg),
    headingDeg: roundMeasurement(((gate.headingDeg % 360) + 360) % 360),
    halfWidthM: roundMeasurement(gate.halfWidthM),
  };
}
