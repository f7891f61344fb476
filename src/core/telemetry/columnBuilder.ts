const INITIAL_CAPACITY = 1024;

/** A Float64Array that grows by doubling. */
export class ColumnBuilder {
  length = 0;
  /** On Hermes, reading a typed array's length is a call. */
  private capacity = INITIAL_CAPACITY;
  private values = new Float64Array(INITIAL_CAPACITY);

  pushValue(value: number): void {
    if (this.length === this.capacity) {
      const grownValues = new Float64Array((this.capacity *= 2));
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }

  /** Truncates, or pads with NaN. */
  setLength(length: number): void {
    while (this.length < length) this.pushValue(NaN);
    this.length = length;
  }

  /** Keeps the values at even indexes. */
  halveRate(): void {
    this.length = Math.ceil(this.length / 2);
    for (let index = 0; index < this.length; index++) this.values[index] = this.values[2 * index];
  }

  /** Releases the unused capacity. */
  trimCapacity(): void {
    this.capacity = Math.max(1, this.length);
    this.values = this.values.slice(0, this.capacity);
  }

  /** NaN when the column is empty. */
  getLastValue(): number {
    return this.length === 0 ? NaN : this.values[this.length - 1];
  }

  /** A view of the values so far, without a copy. */
  getValues(): Float64Array {
    return this.values.subarray(0, this.length);
  }
}
