import { expect, test } from 'vitest';

import { formatLapGap } from '../../../src/core/timing/lapText';

test.each([
  [42_374, 100, '+0.76'],
  [42_374, 900, '+0.8'],
  [40_640, 900, '−1.0'],
  [61_610, 900, '+20.0'],
])('the gap of %i ms to a lap with uncertaintyMs=%i is %s', (durationMs, uncertaintyMs, expectedText) => {
  expect(formatLapGap({ durationMs, uncertaintyMs: null }, { durationMs: 41_606, uncertaintyMs })).toBe(expectedText);
});
