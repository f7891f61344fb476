import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';

import { SystemCalls } from '../../../modules/system-calls';
import type { ScreenRotationDeg } from '../../core/telemetry/motion';
import { ignoreRejection } from '../nativeCalls';
import type { PhoneOs } from '../phoneOs';
import { convertIosOrientation } from './motionConversion';

export function createScreenRotationReader(os: PhoneOs): () => ScreenRotationDeg {
  // On Android, expo-screen-orientation reports no turn from one landscape to the other, and its names do not say
  // how a tablet's sensor axes lie.
  if (os === 'android') return () => SystemCalls.getDisplayRotationDeg();

  let orientation = Orientation.UNKNOWN;
  addOrientationChangeListener(({ orientationInfo }) => (orientation = orientationInfo.orientation));
  ignoreRejection(getOrientationAsync().then((initialOrientation) => (orientation = initialOrientation)));
  return () => convertIosOrientation(orientation);
}
