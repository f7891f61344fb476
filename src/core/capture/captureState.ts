import type { StoreApi } from 'zustand/vanilla';

import type { EncoderSettings, UsbDevices } from './ports';
import type { PowerError, VideoBudget } from './videoBudget';

export type PermissionError = 'cameraDenied' | 'microphoneDenied';

export type CaptureError = PermissionError | PowerError | 'captureFailed';

/** Why the phone's own camera or microphone replaces the selected USB one. */
export type UsbFallback = 'unplugged' | 'failed' | null;

/** The fields that return to `CLOSED_CAMERA_STATE` when the last consumer releases the capture. */
interface CameraState {
  /** Null while the camera is closed. */
  encoderSettings: EncoderSettings | null;
  /** Another app or a call holds the camera or the microphone. */
  isInterrupted: boolean;
  videoFallback: UsbFallback;
  audioFallback: UsbFallback;
  videoReducedBy: VideoBudget['reducedBy'];
}

export interface CaptureState extends CameraState {
  usbDevices: UsbDevices;
  /** From the last check. A denial is checked again whenever the app returns to the foreground. */
  permissionError: PermissionError | null;
}

export type CaptureStore = StoreApi<CaptureState>;

export const CLOSED_CAMERA_STATE: CameraState = {
  encoderSettings: null,
  isInterrupted: false,
  videoFallback: null,
  audioFallback: null,
  videoReducedBy: null,
};

export function isPermissionError(error: string | null): error is PermissionError {
  return error === 'cameraDenied' || error === 'microphoneDenied';
}
