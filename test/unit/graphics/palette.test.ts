import { expect, test } from 'vitest';

import { PALETTE } from '../../../src/core/graphics/palette';

/** WCAG 2 relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const textColorNames = Object.keys(PALETTE).filter((name) => !['background', 'surface', 'rule'].includes(name));

test.each(textColorNames)('%s has a contrast of 7:1 on the lightest background', (name) => {
  expect((computeLuminance(PALETTE[name]) + 0.05) / (computeLuminance(PALETTE.surface) + 0.05)).toBeGreaterThanOrEqual(
    7,
  );
});
