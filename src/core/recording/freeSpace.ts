import { CodedError } from '../runtime/errors';
import type { FileStore } from '../runtime/fileStore';

export const MIN_FREE_BYTES_TO_START = 50_000_000;

export class RecordingError extends CodedError<'insufficientStorage' | 'fileNotCreated'> {}

/** Passes when the OS does not report the free space. */
export function assertFreeSpace(fileStore: FileStore, requiredBytes: number): void {
  const freeBytes = fileStore.getFreeBytes() ?? Infinity;
  if (freeBytes < requiredBytes) {
    throw new RecordingError('insufficientStorage', `freeBytes is ${freeBytes}, expected at least ${requiredBytes}`);
  }
}

/** Throws when a file of `sizeBytes` would leave too little space to record. */
export function assertSpaceForFile(fileStore: FileStore, sizeBytes: number): void {
  assertFreeSpace(fileStore, sizeBytes + MIN_FREE_BYTES_TO_START);
}
