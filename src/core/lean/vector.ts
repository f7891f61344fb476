import type { Vector3 } from '../telemetry/motion';

export const ZERO_VECTOR: Vector3 = [0, 0, 0];

export function computeDot(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCross(a: Vector3, b: Vector3): Vector3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** An object pattern, because an array pattern runs an iterator on Hermes. */
export function computeSquaredNorm({ 0: x, 1: y, 2: z }: Vector3): number {
  return x * x + y * y + z * z;
}

export function computeNorm(vector: Vector3): number {
  return Math.sqrt(computeSquaredNorm(vector));
}

export function computeAngleRad(a: Vector3, b: Vector3): number {
  return Math.atan2(computeNorm(computeCross(a, b)), computeDot(a, b));
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns a + factor · b. */
export function addScaled(a: Vector3, b: Vector3, factor: number): Vector3 {
  return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / computeNorm(vector));
}

/** The part of `vector` that is perpendicular to `unitAxis`. */
export function projectOntoPlane(vector: Vector3, unitAxis: Vector3): Vector3 {
  return addScaled(vector, unitAxis, -computeDot(vector, unitAxis));
}

/** The weight of a new value in a first-order low-pass filter. */
export function computeLowPassWeight(durationS: number, timeConstantS: number): number {
  return durationS / (durationS + timeConstantS);
}

export function interpolateVector(a: Vector3, b: Vector3, fraction: number): Vector3 {
  return [a[0] + fraction * (b[0] - a[0]), a[1] + fraction * (b[1] - a[1]), a[2] + fraction * (b[2] - a[2])];
}

/** Returns the equivalent angle from −π to π. */
export function wrapAngleRad(angleRad: number): number {
  return angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
}
