import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { AppState } from 'react-native';

import { SystemCalls } from '../../../modules/system-calls';
import type { ScreenRotationDeg } from '../../core/telemetry/motion';
import { ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertIosOrientation } from './motionConversion';

/** With the scene lifecycle, expo-screen-orientation reports UNKNOWN on iOS until the first rotation. */
export function readOrientation(os: PhoneOs): Promise<Orientation> {
  return os === 'ios' ? SystemCalls.readInterfaceOrientation() : getOrientationAsync();
}

export function createScreenRotationReader(os: PhoneOs): () => ScreenRotationDeg {
  // On Android, expo-screen-orientation reports no turn from one landscape to the other, and its names do not identify
  // a tablet's sensor axes.
  if (os === 'android') return () => SystemCalls.getDisplayRotationDeg();

  let orientation = Orientation.UNKNOWN;
  const updateOrientation = (): void => ignoreRejection(readOrientation(os).then((value) => (orientation = value)));
  addOrientationChangeListener(updateOrientation);
  // The listener is not called for a rotation in the background.
  AppState.addEventListener('change', updateOrientation);
  updateOrientation();
  return () => convertIosOrientation(orientation);
}
