import fs from 'node:fs';
import path from 'node:path';

import { openFileReader } from '../../companion/files/nodeFileReader';
import type { FileStore } from '../../src/core/runtime/fileStore';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (relativePath: string): string => path.join(rootDirectory, relativePath);

  function syncFile(filePath: string): void {
    const descriptor = fs.openSync(resolvePath(filePath), 'r+');
    try {
      fs.fsyncSync(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  return {
    openWriter(filePath) {
      fs.mkdirSync(path.dirname(resolvePath(filePath)), { recursive: true });
      const descriptor = fs.openSync(resolvePath(filePath), 'a');
      return { writeBytes: (bytes) => fs.appendFileSync(descriptor, bytes), close: () => fs.closeSync(descriptor) };
    },
    openReader: (filePath) => openFileReader(resolvePath(filePath)),
    openRandomAccess(filePath) {
      const descriptor = fs.openSync(resolvePath(filePath), 'r+');
      return {
        readBytesAt(offsetBytes, byteCount) {
          const bytes = Buffer.allocUnsafeSlow(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offsetBytes));
        },
        writeBytesAt(offsetBytes, bytes) {
          for (let index = 0; index < bytes.length;) {
            index += fs.writeSync(descriptor, bytes, index, bytes.length - index, offsetBytes + index);
          }
        },
        close: () => fs.closeSync(descriptor),
      };
    },
    getFileSize(filePath) {
      const stats = fs.statSync(resolvePath(filePath), { throwIfNoEntry: false });
      return stats?.isFile() ? stats.size : null;
    },
    listDirectory: (directoryPath) =>
      fs.existsSync(resolvePath(directoryPath)) ? fs.readdirSync(resolvePath(directoryPath)) : [],
    syncFile,
    syncFileAsync: (filePath) => new Promise((resolve) => resolve(syncFile(filePath))),
    renameFile(sourcePath, targetPath) {
      fs.mkdirSync(path.dirname(resolvePath(targetPath)), { recursive: true });
      fs.renameSync(resolvePath(sourcePath), resolvePath(targetPath));
    },
    deletePath: (deletedPath) => fs.rmSync(resolvePath(deletedPath), { recursive: true, force: true }),
    getFreeBytes: () => null,
  };
}
