import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CapturePermissions } from '../../core/capture/ports';
import { ignoreRejection } from '../nativeCalls';
import { requestNotificationPermission } from '../notificationPermission';

export const capturePermissions: CapturePermissions = {
  async requestPermissions() {
    const isCameraGranted = (await Camera.requestCameraPermissionsAsync()).granted;
    const isMicrophoneGranted = (await Camera.requestMicrophonePermissionsAsync()).granted;
    if (isCameraGranted && isMicrophoneGranted) await requestNotificationPermission();
    return { isCameraGranted, isMicrophoneGranted };
  },
  readPermissions: async () => ({
    isCameraGranted: (await Camera.getCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  openSystemSettings: () => ignoreRejection(Linking.openSettings()),
};
