import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CapturePermissionStatus } from '../../src/core/capture/ports';

/** `weak` is below the lowest bitrate that the app sends, so the queue never drains. */
export const UPLINKS_BPS = { good: 20_000_000, weak: 400_000 };

/** What the panel and the tests control. */
export interface StreamConditions extends CapturePermissionStatus {
  isKeyRefused: boolean;
  isNetworkLost: boolean;
  uplinkBps: number;
  isUsbAttached: boolean;
  isUsbFrozen: boolean;
  /** Another app holds the camera. */
  isCameraInUse: boolean;
  isFileEncoderFailing: boolean;
  isPhotoLibraryGranted: boolean;
}

export function createStreamConditions(): StoreApi<StreamConditions> {
  return createStore<StreamConditions>(() => ({
    isCameraGranted: true,
    isMicrophoneGranted: true,
    isKeyRefused: false,
    isNetworkLost: false,
    uplinkBps: UPLINKS_BPS.good,
    isUsbAttached: false,
    isUsbFrozen: false,
    isCameraInUse: false,
    isFileEncoderFailing: false,
    isPhotoLibraryGranted: true,
  }));
}
