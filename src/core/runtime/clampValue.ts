export function clampValue(value: number, minValue: number, maxValue: number): number {
  // On Hermes, the comparisons are much faster than the two calls.
  return value > minValue && value < maxValue ? value : Math.min(maxValue, Math.max(minValue, value));
}

export function clampMagnitude(value: number, maxMagnitude: number): number {
  return value < maxMagnitude && value > -maxMagnitude ? value : clampValue(value, -maxMagnitude, maxMagnitude);
}
