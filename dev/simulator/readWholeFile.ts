import type { FileStore } from '../../src/core/runtime/fileStore';

export function readWholeFile(fileStore: FileStore, filePath: string): Uint8Array {
  const reader = fileStore.openReader(filePath);
  try {
    return reader.readBytes(fileStore.getFileSize(filePath) ?? 0);
  } finally {
    reader.close();
  }
}
