export function clampValue(value: number, minValue: number, maxValue: number): number {
  return Math.min(maxValue, Math.max(minValue, value));
}

export function clampMagnitude(value: number, maxMagnitude: number): number {
  return clampValue(value, -maxMagnitude, maxMagnitude);
}
