import prettyBytes from 'pretty-bytes';

import type { SecureStorage } from '../broadcast/ports';
import { MIN_FREE_BYTES_TO_START } from '../recording/freeSpace';
import type { Clock } from '../runtime/clock';
import { readWholeFile, replaceFile, type FileStore } from '../runtime/fileStore';
import type { SettingsRepository } from '../runtime/settings';
import { evaluateRequirements, type Check } from './check';

const DIRECTORY = 'self-test';
/** Has the characters that a URI must encode, as a shared session's name can. */
const FILE_PATH = `${DIRECTORY}/Rider's [wet] 100% 🏍.bin`;
const FILE_SIZE_BYTES = 16_384;
const ENTRY_NAME = 'selfTest';
const FREE_SPACE_ADVICE = 'Delete old sessions, videos or other apps to free up space.';
const MISMATCH_ADVICE =
  'What was saved did not read back. Do not rely on this phone, and share this report with the developers.';

export function createFileCheck(clock: Clock, fileStore: FileStore): Check {
  return {
    id: 'files',
    title: 'Storage',
    errorAdvice: `The phone could not save a file. ${FREE_SPACE_ADVICE}`,
    async run() {
      const bytes = new Uint8Array(FILE_SIZE_BYTES).map((_, index) => index % 251);
      const startMs = clock.getMonotonicMs();
      try {
        // The second rename replaces an existing file.
        for (const content of [bytes.slice(1), bytes]) {
          await replaceFile(fileStore, FILE_PATH, (writer) => Promise.resolve(writer.writeBytes(content)));
        }
        const storedBytes = readWholeFile(fileStore, FILE_PATH);
        const freeBytes = fileStore.getFreeBytes();
        const freeText = freeBytes === null ? 'free space unknown' : `${prettyBytes(freeBytes)} free`;
        return evaluateRequirements(
          `${freeText}, saved and read in ${Math.round(clock.getMonotonicMs() - startMs)} ms`,
          [
            storedBytes.length === bytes.length && storedBytes.every((byte, index) => byte === bytes[index]),
            MISMATCH_ADVICE,
          ],
          [(freeBytes ?? Infinity) >= MIN_FREE_BYTES_TO_START, FREE_SPACE_ADVICE],
        );
      } finally {
        fileStore.deletePath(DIRECTORY);
      }
    },
  };
}

export function createDatabaseCheck(settingsRepository: SettingsRepository, createId: () => string): Check {
  return {
    id: 'database',
    title: 'Database',
    run() {
      const values = { token: createId() };
      settingsRepository.writeGroup(ENTRY_NAME, values);
      const isEqual = JSON.stringify(settingsRepository.readGroup(ENTRY_NAME)) === JSON.stringify(values);
      return Promise.resolve(evaluateRequirements('', [isEqual, MISMATCH_ADVICE]));
    },
  };
}

export function createSecureStorageCheck(secureStorage: SecureStorage, createId: () => string): Check {
  const advice = 'The stream key cannot be saved. Restart the phone and check again. Recording is not affected.';
  return {
    id: 'secureStorage',
    title: 'Secure storage',
    errorAdvice: advice,
    async run() {
      const token = createId();
      await secureStorage.writeSecret(ENTRY_NAME, token);
      const storedToken = await secureStorage.readSecret(ENTRY_NAME);
      await secureStorage.deleteSecret(ENTRY_NAME);
      return evaluateRequirements('', [storedToken === token, advice]);
    },
  };
}
