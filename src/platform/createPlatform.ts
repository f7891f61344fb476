import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform as ReactNativePlatform } from 'react-native';

import { getSpeechOutput } from '../../modules/speech-output';
import type { Platform } from '../services/createServices';
import { createBroadcastPorts } from './broadcast/broadcastPorts';
import { createClock } from './clock';
import { createDevicePorts } from './devices/devicePorts';
import { createDisplay } from './display/display';
import { createExchangePorts } from './exchange/exchangePorts';
import { createHaptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { createLocationSource } from './location/locationSource';
import { createMotionSource } from './motion/motionSource';
import { createPowerMonitor } from './powerMonitor';
import { createShareSheet } from './shareSheet';
import { createSpeech } from './speech';
import { openDatabase } from './storage/database';
import { createFileStore, prepareStorageRoots } from './storage/fileStore';

function describeDevice(): string {
  const systemText =
    ReactNativePlatform.OS === 'android'
      ? `${ReactNativePlatform.constants.Manufacturer} ${ReactNativePlatform.constants.Model}, Android ${ReactNativePlatform.constants.Release}`
      : `iOS ${ReactNativePlatform.Version}`;
  return `${systemText}, Trackside ${Constants.expoConfig?.version}`;
}

/** Throws when the storage is unusable. Storage is opened first, so that such a failure leaves no subscription. */
export function createPlatform(): Platform {
  const os = ReactNativePlatform.OS === 'ios' ? 'ios' : 'android';
  const storageRoots = prepareStorageRoots(os);
  const fileStore = createFileStore(storageRoots);
  const database = openDatabase(storageRoots, fileStore);
  const clock = createClock();
  const lifecycle = createLifecycle(['background']);
  return {
    clock,
    createId: randomUUID,
    deviceDescription: describeDevice(),
    database,
    fileStore,
    lifecycle,
    location: createLocationSource(os, clock, lifecycle),
    motion: createMotionSource(os, clock),
    display: createDisplay(os, lifecycle),
    haptics: createHaptics(os),
    shareSheet: createShareSheet(storageRoots),
    powerMonitor: createPowerMonitor(),
    speech: createSpeech(getSpeechOutput, clock),
    ...createDevicePorts(os),
    ...createBroadcastPorts(storageRoots),
    ...createExchangePorts(os, lifecycle),
  };
}
