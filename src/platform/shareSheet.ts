import Share from 'react-native-share';

import type { ShareSheet } from '../core/runtime/devicePorts';
import { resolveFileUri, type StorageRoots } from './storage/fileUris';

export function createShareSheet(roots: StorageRoots): ShareSheet {
  return {
    async shareFile(filePath, mimeType) {
      return (await Share.open({ url: resolveFileUri(roots, filePath), type: mimeType, failOnCancel: false })).success;
    },
    async shareFiles(filePaths, mimeType) {
      const urls = filePaths.map((filePath) => resolveFileUri(roots, filePath));
      await Share.open({ urls, type: mimeType, failOnCancel: false });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
