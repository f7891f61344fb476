import type { FileStore } from '../../src/core/runtime/fileStore';

/** Each file is the list of its writes. */
export type FileChunks = Map<string, Uint8Array[]>;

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
      const writeBytes = (bytes: Uint8Array): void => onChange([filePath], chunks.push(Uint8Array.from(bytes)) - 1);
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
    getFileSize: (filePath) => files.get(filePath)?.reduce((sizeBytes, chunk) => sizeBytes + chunk.length, 0) ?? null,
    listDirectory: (path) => [
      ...new Set(listDescendants(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0])),
    ],
    syncFile: () => undefined,
    syncFileAsync: () => Promise.resolve(),
    renameFile(sourcePath, targetPath) {
      files.set(targetPath, getChunks(sourcePath));
      files.delete(sourcePath);
      onChange([sourcePath, targetPath], 0);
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
