import type { Gate } from '../../telemetry/lap';
import { formatCoordinate } from './srtWriter';

/** The coordinate that a reader gets back from the file. */
export function roundCoordinate(coordinateDeg: number): number {
  return Number(formatCoordinate(coordinateDeg));
}

/** The speed, accuracy, heading or width that a reader gets back from the file. NaN for an absent one. */
export function roundMeasurement(value: number | null): number {
  return value === null ? NaN : Number(value.toFixed(1));
}

/** The gate that a reader gets back from the file. */
export function roundGate(gate: Gate): Gate {
  return {
    latitudeDeg: roundCoordinate(gate.latitudeDeg),
    longitudeDeg: roundCoordinate(gate.longitudeDeg),
    headingDeg: roundMeasurement(((gate.headingDeg % 360) + 360) % 360),
    halfWidthM: roundMeasurement(gate.halfWidthM),
  };
}
