import { expect, test } from 'vitest';

import { isMisdirectedDoubleTap } from '../../../src/ui/hooks/touchGuard';

const FIRST_TAP = { x: 30, y: 30, timeMs: 0, control: {}, meaning: 'REC' };

test.each([
  ['the same meaning, as on a stepper', {}, false],
  ['a pending action, such as a share', { isPending: true }, true],
  ['a pending action, after a pause', { isPending: true, timeMs: 700 }, false],
  ['a new meaning, anywhere on the control', { meaning: 'STOP', x: 170 }, true],
  ['a new meaning, after a pause', { meaning: 'STOP', timeMs: 700 }, false],
  ['another control at the same position', { control: {}, x: 60 }, true],
  ['another control elsewhere', { control: {}, x: 100 }, false],
  ['another control, from a screen reader', { control: {}, x: NaN, y: NaN }, false],
])('a second tap with %s (%j) is misdirected: %s', (_name, secondTap, expected) => {
  expect(isMisdirectedDoubleTap(FIRST_TAP, { ...FIRST_TAP, timeMs: 300, ...secondTap })).toBe(expected);
});
