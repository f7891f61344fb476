/** NaN for no values. */
export function findMedian(values: ArrayLike<number>): number {
  const sorted = new Float64Array(values).sort();
  return (sorted[sorted.length >> 1] + sorted[(sorted.length - 1) >> 1]) / 2;
}
