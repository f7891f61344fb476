/** Ignores NaN. */
export function computeMean(values: ArrayLike<number>): number {
  let [sum, valueCount] = [0, 0];
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    sum += values[index];
    valueCount++;
  }
  return sum / valueCount;
}

/** Ignores NaN. */
export function computeRms(values: ArrayLike<number>): number {
  return Math.sqrt(computeMean(new Float64Array(values).map((value) => value * value)));
}

/** NaN for no values. */
export function findMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return (sorted[sorted.length >> 1] + sorted[(sorted.length - 1) >> 1]) / 2;
}

/** The value with `fraction` of the values before it in ascending order, without interpolation. NaN for no values. */
export function findQuantile(values: ArrayLike<number>, fraction: number): number {
  return new Float64Array(values).sort()[Math.floor(fraction * values.length)] ?? NaN;
}
