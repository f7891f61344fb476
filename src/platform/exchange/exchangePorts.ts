import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { PickedDocument } from '../../core/exchange/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import type { ExchangePorts } from '../../services/exchangeServices';
import type { PhoneOs } from '../phoneOs';
import { createIncomingDocuments, wrapDocumentCopy } from './incomingDocuments';

export function createExchangePorts(os: PhoneOs, lifecycle: AppLifecycle): ExchangePorts {
  const unreleasedUris = new Set<string>();

  /** The last release also deletes the copies that a kill during an earlier import left. */
  function releaseCopy(uri: string): void {
    unreleasedUris.delete(uri);
    // Both platforms use this directory name.
    const entry = unreleasedUris.size > 0 ? new File(uri) : new Directory(Paths.cache, 'DocumentPicker');
    if (entry.exists) entry.delete();
  }

  async function pickCopies(multiple: boolean): Promise<PickedDocument[]> {
    // Neither OS has a type for VBO or NMEA files, so a filter would hide them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, multiple });
    return (assets ?? []).map(({ uri, name }) => {
      unreleasedUris.add(uri);
      return wrapDocumentCopy(new File(uri), name, () => releaseCopy(uri));
    });
  }

  return {
    documentPicker: {
      pickDocument: async () => (await pickCopies(false)).at(0) ?? null,
      pickDocuments: () => pickCopies(true),
    },
    incomingDocuments: createIncomingDocuments(os, lifecycle),
  };
}
