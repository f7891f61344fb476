import type { ShareSheet } from '../runtime/devicePorts';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import { createTaskQueue } from '../runtime/taskQueue';
import type { SecureStorage } from './ports';
import { findFieldErrors, findShareableLink, normalizeStreamFields, type StreamFields } from './streamFields';
import type { StreamSettings } from './streamSettings';

const SECRET_NAME = 'streamKey';

/** Keeps the key in secure storage, and the ingest URL and the watch link in the settings. */
export interface StreamProfile {
  /** The fields as last entered. The key is empty when secure storage cannot be read. */
  readFields: () => Promise<StreamFields>;
  /** An invalid field could contain the key, so it is kept only in memory. */
  saveFields: (fields: StreamFields) => Promise<void>;
  shareWatchLink: (fields: StreamFields) => Promise<void>;
}

interface StreamProfileDependencies {
  secureStorage: SecureStorage;
  streamSettings: SettingsGroup<StreamSettings>;
  shareSheet: ShareSheet;
  logger: Logger;
}

export function createStreamProfile(dependencies: StreamProfileDependencies): StreamProfile {
  const { secureStorage, streamSettings, shareSheet, logger } = dependencies;
  const enqueueTask = createTaskQueue();
  let enteredFields: StreamFields | null = null;
  /** Empty after a failed read, so that saving the empty field does not delete the unread key. */
  let storedKey = '';

  async function readStoredFields(): Promise<StreamFields> {
    try {
      storedKey = (await secureStorage.readSecret(SECRET_NAME)) ?? '';
    } catch (error) {
      logger.error('Reading the stream key failed', error);
    }
    const { ingestUrl, watchLink } = streamSettings.store.getState();
    return { ingestUrl, streamKey: storedKey, watchLink };
  }

  async function writeStreamKey(streamKey: string): Promise<void> {
    if (streamKey === storedKey) return;
    try {
      await (streamKey === ''
        ? secureStorage.deleteSecret(SECRET_NAME)
        : secureStorage.writeSecret(SECRET_NAME, streamKey));
    } catch {
      // The cause is dropped because its message can quote the value.
      throw new Error('Secure storage could not write the stream key');
    }
    storedKey = streamKey;
  }

  async function writeValidFields(fields: StreamFields): Promise<void> {
    const errors = findFieldErrors(fields);
    if (fields.streamKey === '' || errors.streamKey === null) await writeStreamKey(fields.streamKey);
    const stored = streamSettings.store.getState();
    const ingestUrl = fields.ingestUrl === '' || errors.ingestUrl === null ? fields.ingestUrl : stored.ingestUrl;
    const watchLink = errors.watchLink === null ? fields.watchLink : '';
    if (ingestUrl !== stored.ingestUrl || watchLink !== stored.watchLink) {
      streamSettings.updateValues({ ingestUrl, watchLink });
    }
  }

  return {
    readFields: () => enqueueTask(SECRET_NAME, () => enteredFields ?? readStoredFields()),
    saveFields(typedFields) {
      const fields = normalizeStreamFields(typedFields);
      enteredFields = fields;
      return enqueueTask(SECRET_NAME, () => writeValidFields(fields));
    },
    async shareWatchLink(fields) {
      const watchLink = findShareableLink(fields);
      if (watchLink === null) throw new Error('watchLink is empty or invalid');
      await shareSheet.shareText(watchLink);
    },
  };
}
