import type { FileStore, RandomAccessFile } from '../../src/core/runtime/fileStore';

/** Each file is the list of its writes. */
export type FileChunks = Map<string, Uint8Array[]>;

/** `onWrite` receives the index of the first chunk that a write changed. */
function openChunks(chunks: Uint8Array[], onWrite: (chunkIndex: number) => void): RandomAccessFile {
  /** The parts of the chunks that hold a range of the file, each with its offset in that range. */
  function listViews(
    offsetBytes: number,
    byteCount: number,
  ): { chunkIndex: number; start: number; view: Uint8Array }[] {
    const views = [];
    for (let chunkIndex = 0, start = -offsetBytes; chunkIndex < chunks.length && start < byteCount; chunkIndex++) {
      const chunk = chunks[chunkIndex];
      if (start + chunk.length > 0) {
        const view = chunk.subarray(Math.max(0, -start), byteCount - start);
        views.push({ chunkIndex, start: Math.max(0, start), view });
      }
      start += chunk.length;
    }
    return views;
  }
  const sumLengths = (views: { view: Uint8Array }[]): number => views.reduce((sum, { view }) => sum + view.length, 0);

  return {
    readBytesAt(offsetBytes, byteCount) {
      const views = listViews(offsetBytes, byteCount);
      const bytes = new Uint8Array(sumLengths(views));
      for (const { start, view } of views) bytes.set(view, start);
      return bytes;
    },
    writeBytesAt(offsetBytes, bytes) {
      const views = listViews(offsetBytes, bytes.length);
      const firstChunkIndex = views[0]?.chunkIndex ?? chunks.length;
      for (const { start, view } of views) view.set(bytes.subarray(start, start + view.length));
      if (sumLengths(views) < bytes.length) chunks.push(bytes.slice(sumLengths(views)));
      onWrite(firstChunkIndex);
    },
    close: () => undefined,
  };
}

/** `onChange` names the files that one operation changed, and how many leading chunks it left as they were. */
export function createMemoryFileStore(
  files: FileChunks = new Map(),
  onChange: (filePaths: string[], unchangedChunkCount: number) => void = () => undefined,
): FileStore {
  function getChunks(filePath: string): Uint8Array[] {
    const chunks = files.get(filePath);
    if (chunks === undefined) throw new Error(`File ${filePath} does not exist`);
    return chunks;
  }
  const listDescendants = (path: string): string[] =>
    [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));

  return {
    openWriter(filePath) {
      const chunks = files.get(filePath) ?? [];
      files.set(filePath, chunks);
      const writeBytes = (bytes: Uint8Array): void => onChange([filePath], chunks.push(new Uint8Array(bytes)) - 1);
      if (chunks.length === 0) writeBytes(new Uint8Array(0));
      return { writeBytes, close: () => undefined };
    },
    openReader(filePath) {
      const chunks = getChunks(filePath);
      let chunkIndex = 0;
      let chunkOffset = 0;
      return {
        readBytes(maxByteCount) {
          const bytes = new Uint8Array(maxByteCount);
          let byteCount = 0;
          while (byteCount < maxByteCount && chunkIndex < chunks.length) {
            const part = chunks[chunkIndex].subarray(chunkOffset, chunkOffset + maxByteCount - byteCount);
            bytes.set(part, byteCount);
            byteCount += part.length;
            chunkOffset += part.length;
            if (chunkOffset === chunks[chunkIndex].length) [chunkIndex, chunkOffset] = [chunkIndex + 1, 0];
          }
          return bytes.subarray(0, byteCount);
        },
        close: () => undefined,
      };
    },
    openRandomAccess: (filePath) => openChunks(getChunks(filePath), (chunkIndex) => onChange([filePath], chunkIndex)),
    getFileSize: (filePath) => files.get(filePath)?.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0) ?? null,
    listDirectory: (path) => [
      ...new Set(listDescendants(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0])),
    ],
    syncFile: () => undefined,
    syncFileAsync: () => Promise.resolve(),
    renameFile(sourcePath, targetPath) {
      const descendants = listDescendants(sourcePath);
      const changedPaths = (descendants.length > 0 ? descendants : [sourcePath]).flatMap((filePath) => {
        const newPath = targetPath + filePath.slice(sourcePath.length);
        files.set(newPath, getChunks(filePath));
        files.delete(filePath);
        return [filePath, newPath];
      });
      onChange(changedPaths, 0);
    },
    deletePath(path) {
      onChange(
        [path, ...listDescendants(path)].filter((filePath) => files.delete(filePath)),
        0,
      );
    },
    getFreeBytes: () => null,
  };
}
