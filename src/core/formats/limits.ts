import { FormatError } from './formatError';

/** Holds our own SRT file of MAX_DURATION_H. */
export const MAX_FILE_BYTES = 500_000_000;
export const MAX_DURATION_H = 24;
/** Bounds a reader's memory. Holds 8 hours at 100 Hz. */
const MAX_ROW_COUNT = 3_000_000;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new FormatError('tooLarge', `the file is larger than the limit of ${MAX_FILE_BYTES / 1e6} MB`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new FormatError('tooLarge', `the file has more than the limit of ${MAX_ROW_COUNT / 1e6} million rows`);
}

export function assertDuration(durationMs: number): void {
  const durationH = durationMs / 3_600_000;
  if (durationH <= MAX_DURATION_H) return;
  const message = `the timestamps span ${durationH.toFixed(1)} hours, more than the limit of ${MAX_DURATION_H}`;
  throw new FormatError('tooLarge', message);
}
