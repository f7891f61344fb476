import { FormatError } from './formatError';

const MS_PER_HOUR = 3_600_000;

/** Holds our own SRT file of MAX_DURATION_H. */
export const MAX_FILE_BYTES = 500_000_000;
export const MAX_DURATION_H = 36;
export const MAX_DURATION_MS = MAX_DURATION_H * MS_PER_HOUR;
/** A reader downsamples a file with more values, so that it fits in a phone's memory. Each takes 8 bytes. */
export const MAX_VALUE_COUNT = 2_500_000;
/** Bounds a reader's time. Holds 8 hours at 100 Hz. */
const MAX_ROW_COUNT = 3_000_000;
/** Without it, two rows could become an SRT file of 100 MB. */
const MAX_MEAN_INTERVAL_MS = 60_000;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new FormatError('tooLarge', `the file is larger than the limit of ${MAX_FILE_BYTES / 1e6} MB`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new FormatError('tooLarge', `the file has more than the limit of ${MAX_ROW_COUNT / 1e6} million rows`);
}

/** Headers, comments and empty lines can be as many again as the rows. */
export function assertLineCount(lineCount: number): void {
  assertRowCount(lineCount - MAX_ROW_COUNT);
}

export function assertDuration(durationMs: number, sampleCount: number): void {
  const span = `the timestamps span ${(durationMs / MS_PER_HOUR).toFixed(1)} hours`;
  if (durationMs > MAX_DURATION_MS)
    throw new FormatError('tooLarge', `${span}, more than the limit of ${MAX_DURATION_H}`);
  if (durationMs <= sampleCount * MAX_MEAN_INTERVAL_MS) return;
  const message = `${sampleCount} samples span ${Math.round(durationMs / 1000)} s, expected at least one per minute`;
  throw new FormatError('invalidTimes', message);
}
