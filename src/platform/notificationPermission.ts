import { PermissionsAndroid, Platform } from 'react-native';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** Without it, Android hides a foreground service's notification. The service runs either way. */
export async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}
