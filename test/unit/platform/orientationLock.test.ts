import { setImmediate as settlePromises } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createOrientationLock } from '../../../src/platform/display/orientationLock';

test('a lock keeps its first orientation across a resume, and an immediate release leaves no lock', async () => {
  const lifecycle = createStore(() => ({ isForeground: true }));
  const screen = { orientation: 'landscape', lock: null };
  const lockOrientation = createOrientationLock(
    {
      readCurrentLock: async () => screen.orientation,
      applyLock: async (lock) => void (screen.lock = lock),
      removeLock: async () => void (screen.lock = null),
    },
    lifecycle,
  );

  const releaseLock = lockOrientation();
  await settlePromises();
  lifecycle.setState({ isForeground: false });
  Object.assign(screen, { orientation: 'portrait', lock: null });
  lifecycle.setState({ isForeground: true });
  await settlePromises();
  expect(screen.lock).toBe('landscape');

  releaseLock();
  lockOrientation()();
  await settlePromises();
  expect(screen.lock).toBeNull();
});
