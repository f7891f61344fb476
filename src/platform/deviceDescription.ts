import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function describeDevice(): string {
  const systemText =
    Platform.OS === 'android'
      ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}, Android ${Platform.constants.Release}`
      : `iOS ${Platform.Version}`;
  return `${systemText}, Trackside ${Constants.expoConfig?.version}`;
}
