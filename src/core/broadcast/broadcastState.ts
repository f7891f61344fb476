import type { StoreApi } from 'zustand/vanilla';

import type { ConnectionError } from './connectionState';
import type { UsbDevices } from './ports';
import type { PowerError, VideoBudget } from './videoBudget';

export type BroadcastStatus = 'idle' | 'connecting' | 'live' | 'reconnecting' | 'ended' | 'error';

export type BroadcastError = ConnectionError | PowerError | 'cameraDenied' | 'microphoneDenied' | 'captureFailed';

/** Why the phone's own camera or microphone replaces the selected USB one. */
export type UsbFallback = 'unplugged' | 'failed' | null;

/** The fields that return to `CLOSED_CAMERA_STATE` when a preview or a broadcast ends. */
interface CameraState {
  isCameraOpen: boolean;
  /** Another app or a call holds the camera or the microphone. */
  isInterrupted: boolean;
  videoFallback: UsbFallback;
  audioFallback: UsbFallback;
  videoReducedBy: VideoBudget['reducedBy'];
  /** Null until the current connection has reported. */
  sentBitrateBps: number | null;
  isConnectionWeak: boolean;
}

export interface BroadcastState extends CameraState {
  status: BroadcastStatus;
  /** Set exactly while `status` is `error`. */
  error: BroadcastError | null;
  /** When this broadcast first went live, on the monotonic clock. */
  liveSinceMs: number | null;
  isMuted: boolean;
  usbDevices: UsbDevices;
}

export type BroadcastStore = StoreApi<BroadcastState>;

export const CLOSED_CAMERA_STATE: CameraState = {
  isCameraOpen: false,
  isInterrupted: false,
  videoFallback: null,
  audioFallback: null,
  videoReducedBy: null,
  sentBitrateBps: null,
  isConnectionWeak: false,
};

export const IDLE_BROADCAST_STATE: BroadcastState = {
  ...CLOSED_CAMERA_STATE,
  status: 'idle',
  error: null,
  liveSinceMs: null,
  isMuted: false,
  usbDevices: { hasCamera: false, hasMicrophone: false },
};

export function isBroadcasting({ status }: BroadcastState): boolean {
  return status === 'connecting' || status === 'live' || status === 'reconnecting';
}
