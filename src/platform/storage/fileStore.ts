import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { SystemCalls } from '../../../modules/system-calls';
import type { FileStore } from '../../core/runtime/fileStore';
import type { PhoneOs } from '../phoneOs';
import { convertUriToPath, resolveFileUri, type StorageRoots } from './fileUris';

/** Android's exclusion from backup is `allowBackup` in app.json. */
export function prepareStorageRoots(os: PhoneOs): StorageRoots {
  const dataDirectory = new Directory(Paths.document, 'trackside');
  if (!dataDirectory.exists) dataDirectory.create();
  if (os === 'ios') SystemCalls.excludeFromBackup(convertUriToPath(dataDirectory.uri));
  return { dataUri: dataDirectory.uri, cacheUri: Paths.cache.uri };
}

export function createFileStore(roots: StorageRoots): FileStore {
  const resolveFile = (path: string): File => new File(resolveFileUri(roots, path));
  const resolveDirectory = (path: string): Directory => new Directory(resolveFileUri(roots, path));
  const resolveAbsolutePath = (path: string): string => convertUriToPath(resolveFileUri(roots, path));

  return {
    openWriter(filePath) {
      const file = resolveFile(filePath);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.Append);
      return { writeBytes: (bytes) => handle.writeBytes(bytes), close: () => handle.close() };
    },
    openReader(filePath) {
      const handle = resolveFile(filePath).open(FileMode.ReadOnly);
      return { readBytes: (maxByteCount) => handle.readBytes(maxByteCount), close: () => handle.close() };
    },
    openRandomAccess(filePath) {
      const handle = resolveFile(filePath).open(FileMode.ReadWrite);
      return {
        readBytesAt(offsetBytes, byteCount) {
          handle.offset = offsetBytes;
          return handle.readBytes(byteCount);
        },
        writeBytesAt(offsetBytes, bytes) {
          handle.offset = offsetBytes;
          handle.writeBytes(bytes);
        },
        close: () => handle.close(),
      };
    },
    getFileSize(filePath) {
      const file = resolveFile(filePath);
      return file.exists ? file.size : null;
    },
    listDirectory(directoryPath) {
      const directory = resolveDirectory(directoryPath);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },
    syncFile: (filePath) => SystemCalls.syncFile(resolveAbsolutePath(filePath)),
    syncFileAsync: (filePath) => SystemCalls.syncFileAsync(resolveAbsolutePath(filePath)),
    renameFile(sourcePath, targetPath) {
      resolveFile(targetPath).parentDirectory.create({ intermediates: true, idempotent: true });
      SystemCalls.renameFile(resolveAbsolutePath(sourcePath), resolveAbsolutePath(targetPath));
    },
    // `exists` is false for an entry of the other type.
    deletePath: (path) => [resolveFile(path), resolveDirectory(path)].find(({ exists }) => exists)?.delete(),
    getFreeBytes: () => Paths.availableDiskSpace ?? null,
  };
}
