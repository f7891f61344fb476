import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { PickedDocument } from '../../core/exchange/ports';
import type { AppLifecycle } from '../../core/runtime/devicePorts';
import type { ExchangePorts } from '../../services/exchangeServices';
import type { PhoneOs } from '../phoneOs';
import { createIncomingDocuments, wrapDocumentCopy } from './incomingDocuments';

/** Also deletes the copy that a kill during an earlier import left. Both platforms use this directory name. */
function deletePickedCopies(): void {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  if (directory.exists) directory.delete();
}

async function pickDocument(): Promise<PickedDocument | null> {
  // Neither OS has a type for VBO or NMEA files, so a filter would hide them.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (asset === undefined) return null;
  return wrapDocumentCopy(new File(asset.uri), asset.name, deletePickedCopies);
}

export function createExchangePorts(os: PhoneOs, lifecycle: AppLifecycle): ExchangePorts {
  return { documentPicker: { pickDocument }, incomingDocuments: createIncomingDocuments(os, lifecycle) };
}
