import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Haptics } from '../core/runtime/devicePorts';
import { ignoreRejection } from './nativeCalls';
import type { PhoneOs } from './phoneOs';

const ANDROID_PULSE_MS = 80;

export function createHaptics(os: PhoneOs): Haptics {
  return {
    playImpact() {
      // On Android, expo-haptics' heaviest impact has an amplitude of 70 out of 255.
      if (os === 'android') Vibration.vibrate(ANDROID_PULSE_MS);
      else ignoreRejection(impactAsync(ImpactFeedbackStyle.Heavy));
    },
  };
}
