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

/** Hoare's selection: the value at `rank` in ascending order, with NaN last. It reorders `values`. */
function selectRank(values: Float64Array, rank: number): number {
  let [low, high] = [0, values.length - 1];
  for (let index = high; index >= 0; index--) {
    if (values[index] <= Infinity) continue;
    values[index] = values[high];
    values[high--] = NaN;
  }
  while (low < high && low <= rank && rank <= high) {
    const pivot = values[rank];
    let [left, right] = [low, high];
    while (left <= right) {
      while (values[left] < pivot) left++;
      while (values[right] > pivot) right--;
      if (left > right) break;
      const value = values[left];
      values[left++] = values[right];
      values[right--] = value;
    }
    if (right < rank) low = left;
    if (rank < left) high = right;
  }
  return values[rank] ?? NaN;
}

/** NaN for no values. */
export function findMedian(values: ArrayLike<number>): number {
  const column = new Float64Array(values);
  return (selectRank(column, values.length >> 1) + selectRank(column, (values.length - 1) >> 1)) / 2;
}

/** The value with `fraction` of the values before it in ascending order, without interpolation. NaN for no values. */
export function findQuantile(values: ArrayLike<number>, fraction: number): number {
  return selectRank(new Float64Array(values), Math.floor(fraction * values.length));
}
