import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { PickedDocument } from '../../core/exchange/ports';
import type { ExchangePorts } from '../../services/exchangeServices';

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
  const file = new File(asset.uri);
  return {
    fileName: asset.name,
    sizeBytes: file.size,
    openReader() {
      const handle = file.open(FileMode.ReadOnly);
      return { readBytes: (maxByteCount) => handle.readBytes(maxByteCount), close: () => handle.close() };
    },
    release: deletePickedCopies,
  };
}

export function createExchangePorts(): ExchangePorts {
  return { documentPicker: { pickDocument } };
}
