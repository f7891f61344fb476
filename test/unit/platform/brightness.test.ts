import fc from 'fast-check';
import { setImmediate as settlePromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createBrightnessOverride } from '../../../src/platform/display/brightnessOverride';

const RIDER_LEVEL = 0.4;

function createFixture() {
  const lifecycle = createStore(() => ({ isForeground: true }));
  const screen = { level: RIDER_LEVEL };
  const control = {
    setBrightness: async (level) => void (screen.level = level),
    async saveBrightness() {
      const savedLevel = screen.level;
      return () => control.setBrightness(savedLevel);
    },
  };
  async function readLevel() {
    await settlePromises();
    return screen.level;
  }
  return { lifecycle, screen, readLevel, overrideBrightness: createBrightnessOverride(control, lifecycle) };
}

test('an override is suspended in the background, and a level that the rider sets there is kept', async () => {
  const { lifecycle, screen, readLevel, overrideBrightness } = createFixture();
  const endOverride = overrideBrightness(1);
  expect(await readLevel()).toBe(1);
  lifecycle.setState({ isForeground: false });
  expect(await readLevel()).toBe(RIDER_LEVEL);
  screen.level = 0.7;
  lifecycle.setState({ isForeground: true });
  expect(await readLevel()).toBe(1);
  endOverride();
  expect(await readLevel()).toBe(0.7);
});

test("after any sequence, the level is the latest override's or the rider's own", async () => {
  const step = fc.record({ action: fc.constantFrom(0, 1, 'endOldest', 'toggleForeground'), isChecked: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { lifecycle, readLevel, overrideBrightness } = createFixture();
      const overrides = [];
      for (const { action, isChecked } of steps) {
        if (action === 'endOldest') overrides.shift()?.endOverride();
        else if (action === 'toggleForeground') lifecycle.setState((state) => ({ isForeground: !state.isForeground }));
        else overrides.push({ level: action, endOverride: overrideBrightness(action) });
        const activeOverride = lifecycle.getState().isForeground ? overrides.at(-1) : undefined;
        if (isChecked) expect(await readLevel()).toBe(activeOverride?.level ?? RIDER_LEVEL);
      }
    }),
  );
});
