import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findMedian, findQuantile } from '../../../src/core/runtime/statistics';

test('a median and a quantile equal those of the sorted values, with NaN last', () => {
  const value = fc.oneof(fc.integer(), fc.integer({ min: 1, max: 3 }), fc.constantFrom(NaN, Infinity, -Infinity));
  fc.assert(
    fc.property(fc.array(value, { size: 'medium' }), fc.nat(20), (values, twentieths) => {
      const column = new Float64Array(values);
      const sorted = column.slice().sort();
      const fraction = twentieths / 20;
      expect(findMedian(column)).toBe((sorted[values.length >> 1] + sorted[(values.length - 1) >> 1]) / 2);
      expect(findQuantile(column, fraction)).toBe(sorted[Math.floor(fraction * values.length)] ?? NaN);
      expect([...column]).toEqual(values);
    }),
    { numRuns: 1000 },
  );
});
