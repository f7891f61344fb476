import { Asset, requestPermissionsAsync } from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { NativeStreamPublisher } from '../../../modules/stream-publisher';
import { SystemCalls } from '../../../modules/system-calls';
import type { SecureStorage } from '../../core/broadcast/ports';
import { loadOverlayRasterizer } from '../../rendering/appPainter';
import type { BroadcastPorts } from '../../services/broadcastServices';
import { convertUriToPath, resolveFileUri, type StorageRoots } from '../storage/fileUris';
import { capturePermissions } from './capturePermissions';
import { createStreamPublisher } from './streamPublisher';

/** From Android 11, adding media needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

/** Readable while the phone is locked, and never restored to another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: SecureStorage = {
  readSecret: (name) => SecureStore.getItemAsync(name, KEYCHAIN_OPTIONS),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, KEYCHAIN_OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, KEYCHAIN_OPTIONS),
};

async function saveToPhotoLibrary(fileUri: string): Promise<boolean> {
  const isWriteOnly = true;
  const needsPermission = Platform.OS !== 'android' || Platform.Version < SCOPED_STORAGE_API_LEVEL;
  if (needsPermission && !(await requestPermissionsAsync(isWriteOnly)).granted) return false;
  await Asset.create(fileUri);
  return true;
}

export function createBroadcastPorts(roots: StorageRoots): BroadcastPorts {
  const resolveUri = (filePath: string): string => resolveFileUri(roots, filePath);
  return {
    streamPublisher: createStreamPublisher(NativeStreamPublisher, {
      resolveAbsolutePath: (filePath) => convertUriToPath(resolveUri(filePath)),
      getSystemMonotonicMs: () => SystemCalls.getMonotonicMs(),
    }),
    secureStorage,
    capturePermissions,
    loadOverlayRasterizer,
    photoLibrary: { saveVideo: (filePath) => saveToPhotoLibrary(resolveUri(filePath)) },
    getPlaybackUri: resolveUri,
  };
}
