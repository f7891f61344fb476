import type { BroadcastError, BroadcastStatus } from '../../core/broadcast/broadcastState';
import { MAX_OUTAGE_MS } from '../../core/broadcast/connectionState';
import type { CaptureState } from '../../core/capture/captureState';
import type { PaletteColor } from '../../core/graphics/palette';

/** `paused`: connected, without a picture. */
export type DisplayedStatus = BroadcastStatus | 'paused';

export const STATUS_LABELS: Record<DisplayedStatus, { text: string; color: PaletteColor }> = {
  idle: { text: 'Not live', color: 'secondaryText' },
  connecting: { text: 'Connecting', color: 'text' },
  live: { text: 'Live', color: 'recording' },
  paused: { text: 'Paused', color: 'warning' },
  reconnecting: { text: 'Reconnecting', color: 'warning' },
  ended: { text: 'Stream ended', color: 'secondaryText' },
  error: { text: 'Stream error', color: 'warning' },
};

export const WEAK_CONNECTION_TEXT = 'Weak connection';

export const ERROR_TEXTS: Record<BroadcastError, { title: string; advice: string }> = {
  keyRejected: { title: 'Stream key rejected', advice: 'Copy the key again from your live dashboard.' },
  keyExpired: {
    title: 'Stream key no longer accepted',
    advice:
      'Check in your live dashboard that the broadcast is still open, and copy the key again. Or retry in a minute.',
  },
  unreachable: { title: 'Cannot reach the server', advice: 'Check the ingest URL and your mobile signal.' },
  timedOut: { title: 'The server did not answer', advice: 'Check your signal, the ingest URL and the key.' },
  connectionLost: {
    title: 'Connection lost',
    advice: `It did not return in ${MAX_OUTAGE_MS / 1000} s. To wait longer, turn on Keep reconnecting in Settings.`,
  },
  overheated: { title: 'The phone got too hot', advice: 'Recording still works. Let the phone cool, then retry.' },
  batteryEmpty: { title: 'The battery got too low', advice: 'Recording still works. Plug the phone in, then retry.' },
  cameraDenied: { title: 'Camera is not allowed', advice: 'Allow it for Trackside in the phone’s settings.' },
  microphoneDenied: {
    title: 'Microphone is not allowed',
    advice: 'Video needs a sound track, even when muted. Allow it in the phone’s settings.',
  },
  captureFailed: {
    title: 'The camera did not start',
    advice: 'Close other apps that use the camera or microphone, or choose a lower resolution.',
  },
};

/** The notices about the running capture, most important first. */
export function listNotices({ isInterrupted, videoFallback, audioFallback, videoReducedBy }: CaptureState): string[] {
  return [
    isInterrupted && 'Camera paused: a call or another app has it',
    videoFallback === 'unplugged' && 'USB camera unplugged: using the phone camera',
    videoFallback === 'failed' && 'No picture from the USB camera: using the phone camera',
    audioFallback !== null && 'No camera audio: using the phone microphone',
    videoReducedBy === 'heat' && 'Phone is hot: video quality reduced',
    videoReducedBy === 'battery' && 'Low battery: video quality reduced',
  ].filter((notice) => notice !== false);
}

export function formatBitrate(bitrateBps: number): string {
  return `${(bitrateBps / 1e6).toFixed(1)} Mbps`;
}
