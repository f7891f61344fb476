import type { StoreApi } from 'zustand/vanilla';

import type { CaptureError } from '../capture/captureState';
import type { ConnectionError } from './connectionState';

export type BroadcastStatus = 'idle' | 'connecting' | 'live' | 'reconnecting' | 'ended' | 'error';

export type BroadcastError = ConnectionError | CaptureError;

export interface BroadcastState {
  /** Of the connection. A `live` one has no picture while the capture is interrupted. */
  status: BroadcastStatus;
  /** Set exactly while `status` is `error`. */
  error: BroadcastError | null;
  /** When this broadcast first went live, on the monotonic clock. */
  liveSinceMs: number | null;
  /** Lasts through Retry, and ends with the broadcast. */
  isMuted: boolean;
  /** Null until the current connection has reported. */
  sentBitrateBps: number | null;
  isConnectionWeak: boolean;
  isPreviewOpen: boolean;
  previewError: CaptureError | null;
}

export type BroadcastStore = StoreApi<BroadcastState>;

export const IDLE_BROADCAST_STATE: BroadcastState = {
  status: 'idle',
  error: null,
  liveSinceMs: null,
  isMuted: false,
  sentBitrateBps: null,
  isConnectionWeak: false,
  isPreviewOpen: false,
  previewError: null,
};

export function isBroadcasting({ status }: BroadcastState): boolean {
  return status === 'connecting' || status === 'live' || status === 'reconnecting';
}
