import { padInteger } from '../telemetry/formatting';

/** The payload of the Sync screen's QR code. */
export interface SyncCode {
  /** Identifies the recording. */
  startEpochMs: number;
  /** The recording time of the tick that displayed the code. */
  elapsedMs: number;
}

/** Distinguishes a sync code from any other QR code in the footage. */
const FORMAT_PREFIX = '8701';
const EPOCH_DIGIT_COUNT = 13;
const ELAPSED_DIGIT_COUNT = 9;
const CODE_PATTERN = new RegExp(`^${FORMAT_PREFIX}(\\d{${EPOCH_DIGIT_COUNT}})(\\d{${ELAPSED_DIGIT_COUNT}})$`);

/** Digits only: 27 of them fit the smallest QR code, 21 × 21 modules, with 25 % error correction. */
export function formatSyncCode({ startEpochMs, elapsedMs }: SyncCode): string {
  return FORMAT_PREFIX + padInteger(startEpochMs, EPOCH_DIGIT_COUNT) + padInteger(elapsedMs, ELAPSED_DIGIT_COUNT);
}

export function parseSyncCode(text: string): SyncCode | null {
  const match = CODE_PATTERN.exec(text);
  return match === null ? null : { startEpochMs: Number(match[1]), elapsedMs: Number(match[2]) };
}
