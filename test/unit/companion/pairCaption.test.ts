import { expect, test } from 'vitest';

import { buildCaption } from '../../../companion/compare/pairLayers';

const TEXT =
  'Turn 11, Schumacher Esses: 1.0 s gained. On the blue lap, you were 22 km/h slower at your slowest point, opened the throttle 43 m later and ended the next straight 27 km/h slower.';

test.each([
  { width: 1520, height: 284 },
  { width: 1080, height: 284 },
])('the longest finding fits a caption of %o, with each number beside its unit', (size) => {
  const lines = buildCaption(TEXT, size);
  expect(lines.map(({ text }) => text).join(' ')).toBe(TEXT);
  expect(lines.at(-1).y).toBeLessThan(size.height);
  expect(lines.filter(({ text }) => /\d$/.test(text))).toEqual([]);
});
