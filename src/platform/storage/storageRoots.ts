import { Directory, Paths } from 'expo-file-system';

import { SystemCalls } from '../../../modules/system-calls';
import type { PhoneOs } from '../phoneOs';
import { convertUriToPath, type StorageRoots } from './fileUris';

/** Android's exclusion from backup is `allowBackup` in app.json. */
export function prepareStorageRoots(os: PhoneOs): StorageRoots {
  const dataDirectory = new Directory(Paths.document, 'trackside');
  if (!dataDirectory.exists) dataDirectory.create();
  if (os === 'ios') SystemCalls.excludeFromBackup(convertUriToPath(dataDirectory.uri));
  return { dataUri: dataDirectory.uri, cacheUri: Paths.cache.uri };
}
