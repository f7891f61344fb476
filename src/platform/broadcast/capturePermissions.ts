import { Camera } from 'expo-camera';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { CapturePermissions } from '../../core/capture/ports';
import { ignoreRejection } from '../nativeCalls';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export const capturePermissions: CapturePermissions = {
  async requestPermissions() {
    const isCameraGranted = (await Camera.requestCameraPermissionsAsync()).granted;
    const isMicrophoneGranted = (await Camera.requestMicrophonePermissionsAsync()).granted;
    const canCapture = isCameraGranted && isMicrophoneGranted;
    if (canCapture && Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
    }
    return { isCameraGranted, isMicrophoneGranted };
  },
  readPermissions: async () => ({
    isCameraGranted: (await Camera.getCameraPermissionsAsync()).granted,
    isMicrophoneGranted: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  openSystemSettings: () => ignoreRejection(Linking.openSettings()),
};
