import { convertDistance, DISTANCE_UNIT_LABELS, type SpeedUnit } from './units';

/** Shown for an absent value. */
export const ABSENT_TEXT = '–';

export function padInteger(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** `m:ss`, or `h:mm:ss` from one hour. Truncates. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padInteger(totalSeconds % 60, 2);
  if (totalMinutes < 60) return `${totalMinutes}:${seconds}`;
  return `${Math.floor(totalMinutes / 60)}:${padInteger(totalMinutes % 60, 2)}:${seconds}`;
}

/** `m:ss.hh`, rounded. Neither a glove nor a phone's GPS supports a third decimal. */
export function formatLapTime(durationMs: number): string {
  const hundredths = Math.round(durationMs / 10);
  return `${formatDuration(hundredths * 10)}.${padInteger(hundredths % 100, 2)}`;
}

/** `m:ss.t`, truncated. */
export function formatRunningTime(elapsedMs: number): string {
  return `${formatDuration(elapsedMs)}.${Math.floor(elapsedMs / 100) % 10}`;
}

/** Signed seconds with two decimals, or with one from 10 s so that the width stays the same. */
export function formatDelta(deltaMs: number): string {
  const hundredths = Math.round(Math.abs(deltaMs) / 10);
  return `${deltaMs < 0 && hundredths > 0 ? '−' : '+'}${(hundredths / 100).toFixed(hundredths < 1000 ? 2 : 1)}`;
}

export function formatDistance(distanceM: number, speedUnit: SpeedUnit): string {
  return `${Math.round(convertDistance(distanceM, speedUnit))} ${DISTANCE_UNIT_LABELS[speedUnit]}`;
}

/** `YYYY-MM-DDTHH:MM:SS.mmm`, without a zone. */
export function formatLocalIsoTime(epochMs: number, utcOffsetMin: number): string {
  return new Date(epochMs + utcOffsetMin * 60_000).toISOString().slice(0, -1);
}
