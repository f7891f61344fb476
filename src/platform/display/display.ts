import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, Orientation, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { StatusBar } from 'expo-status-bar';

import type { AppLifecycle, Display } from '../../core/runtime/devicePorts';
import { subscribeWhileForeground } from '../../core/runtime/whileForeground';
import { createLifecycle } from '../lifecycle';
import { readOrientation } from '../motion/screenRotation';
import { ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { createBrightnessOverride, type BrightnessControl } from './brightnessOverride';
import { createOrientationLock } from './orientationLock';

const KEEP_AWAKE_TAG = 'session-mode';
/** On Android, 0 is BRIGHTNESS_OVERRIDE_OFF, which turns some backlights off. */
const MIN_BRIGHTNESS = 0.01;
const ORIENTATION_LOCKS: Record<Orientation, OrientationLock> = {
  [Orientation.UNKNOWN]: OrientationLock.DEFAULT,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT,
};

function setSessionMode(os: PhoneOs, isEnabled: boolean): void {
  // Also before activating: a tag that outlived an Android activity would keep the flag off the new window.
  ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
  if (isEnabled) ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  StatusBar.setHidden(isEnabled, 'none');
  if (os === 'android') NavigationBar.setHidden(isEnabled);
}

function createBrightnessControl(os: PhoneOs): BrightnessControl {
  return {
    setBrightness: (level) => setBrightnessAsync(Math.max(level, MIN_BRIGHTNESS)),
    async saveBrightness() {
      if (os === 'android') return restoreSystemBrightnessAsync;
      const level = await getBrightnessAsync();
      return () => setBrightnessAsync(level);
    },
  };
}

export function createDisplay(os: PhoneOs, lifecycle: AppLifecycle): Display {
  // iOS ignores a brightness change from the background, so it is restored as soon as the app is inactive.
  const brightnessLifecycle = createLifecycle(['inactive', 'background']);
  return {
    enterSessionMode: () =>
      subscribeWhileForeground(lifecycle, () => {
        setSessionMode(os, true);
        return () => setSessionMode(os, false);
      }),
    overrideBrightness: createBrightnessOverride(createBrightnessControl(os), brightnessLifecycle),
    lockOrientation: createOrientationLock(
      {
        readCurrentLock: async () => ORIENTATION_LOCKS[await readOrientation(os)],
        applyLock: lockAsync,
        removeLock: unlockAsync,
      },
      lifecycle,
    ),
  };
}
