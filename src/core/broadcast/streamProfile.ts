import type { ShareSheet } from '../runtime/devicePorts';
import type { Logger } from '../runtime/logger';
import type { SettingsGroup } from '../runtime/settings';
import { createTaskQueue } from '../runtime/taskQueue';
import type { SecureStorage } from './ports';
import {
  findFieldErrors,
  findShareableLink,
  getUrlSuffix,
  joinPath,
  moveSuffixToKey,
  normalizeStreamFields,
  type StreamFields,
} from './streamFields';
import type { StreamSettings } from './streamSettings';

const SECRET_NAMES = ['streamKey', 'ingestUrlSuffix'] as const;
type SecretName = (typeof SECRET_NAMES)[number];
const QUEUE_KEY = 'profile';

/** Keeps the key and the ingest URL's suffix in secure storage, and the rest in the settings. */
export interface StreamProfile {
  /** The fields as last entered. The key is empty when secure storage cannot be read. */
  readFields: () => Promise<StreamFields>;
  /** An invalid field could contain the key, so it is kept only in memory, and its stored value remains. */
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
  const secrets: Record<SecretName, string> = { streamKey: '', ingestUrlSuffix: '' };

  async function readStoredFields(): Promise<StreamFields> {
    try {
      for (const name of SECRET_NAMES) secrets[name] = (await secureStorage.readSecret(name)) ?? '';
    } catch (error) {
      logger.error('Reading the stream key failed', error);
    }
    const { ingestUrl, watchLink } = streamSettings.store.getState();
    return { ingestUrl: joinPath(ingestUrl, secrets.ingestUrlSuffix), streamKey: secrets.streamKey, watchLink };
  }

  async function writeSecret(name: SecretName, value: string): Promise<void> {
    if (value === secrets[name]) return;
    try {
      await (value === '' ? secureStorage.deleteSecret(name) : secureStorage.writeSecret(name, value));
    } catch {
      // The cause is dropped because its message can quote the value.
      throw new Error(`Secure storage could not write ${name}`);
    }
    secrets[name] = value;
  }

  async function writeValidFields(fields: StreamFields): Promise<void> {
    const errors = findFieldErrors(fields);
    if (fields.streamKey === '' || errors.streamKey === null) await writeSecret('streamKey', fields.streamKey);
    const isUrlSaved = fields.ingestUrl === '' || errors.ingestUrl === null;
    if (isUrlSaved) await writeSecret('ingestUrlSuffix', getUrlSuffix(fields.ingestUrl));
    const stored = streamSettings.store.getState();
    const ingestUrl = isUrlSaved ? moveSuffixToKey(fields).ingestUrl : stored.ingestUrl;
    // The stored link can contain the new key.
    const storedLink = findShareableLink({ ...fields, watchLink: stored.watchLink }) ?? '';
    const watchLink = errors.watchLink === null ? fields.watchLink : storedLink;
    if (ingestUrl !== stored.ingestUrl || watchLink !== stored.watchLink) {
      streamSettings.updateValues({ ingestUrl, watchLink });
    }
  }

  return {
    readFields: () => enqueueTask(QUEUE_KEY, () => enteredFields ?? readStoredFields()),
    saveFields(typedFields) {
      const fields = normalizeStreamFields(typedFields);
      enteredFields = fields;
      return enqueueTask(QUEUE_KEY, () => writeValidFields(fields));
    },
    async shareWatchLink(fields) {
      const watchLink = findShareableLink(fields);
      if (watchLink === null) throw new Error('watchLink is empty or invalid');
      await shareSheet.shareText(watchLink);
    },
  };
}
