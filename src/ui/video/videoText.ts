import type { VideoError } from '../../core/video/videoRecorder';

/** Each fits the Console's status line. */
export const VIDEO_ERROR_TEXTS: Record<VideoError, string> = {
  storageLow: 'Video off: storage low',
  writeFailed: 'Video off: could not save',
  overheated: 'Video off: phone got hot',
  batteryEmpty: 'Video off: battery ran low',
  captureFailed: 'Video off: camera failed',
  cameraDenied: 'Video off: allow the camera',
  microphoneDenied: 'Video off: allow microphone',
};

export function formatRemainingTime(remainingMs: number): string {
  const minuteCount = Math.floor(remainingMs / 60_000);
  return minuteCount > 999 ? '999+ min' : `${minuteCount} min`;
}
