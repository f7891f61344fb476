import { createMemoryFileStore } from '../../dev/simulator/memoryFileStore';

/** A file store whose unsynced data a power loss destroys. */
export function createVolatileFileStore(files = new Map()) {
  const fileStore = createMemoryFileStore(files);
  // The key is a file's array of chunks, which a rename keeps.
  const syncedChunkCounts = new Map([...files.values()].map((chunks) => [chunks, chunks.length]));
  const syncFile = (filePath) => void syncedChunkCounts.set(files.get(filePath), files.get(filePath).length);
  return {
    fileStore: { ...fileStore, syncFile, syncFileAsync: async (filePath) => syncFile(filePath) },
    /** With `keepsSizes`, the unsynced part of a file reads as zeros, as when only its metadata was committed. */
    losePower(keepsSizes = false) {
      for (const [filePath, chunks] of files) {
        const lostChunks = chunks.splice(syncedChunkCounts.get(chunks) ?? 0);
        if (keepsSizes) chunks.push(...lostChunks.map((chunk) => chunk.map(() => 0)));
        if (chunks.length === 0) files.delete(filePath);
        syncedChunkCounts.set(chunks, chunks.length);
      }
    },
  };
}

/** Storage ports on which every call throws from the `operationCount`th change on, as after a kill. */
export function killAtOperation({ fileStore, database }, operationCount) {
  const guardOperation =
    (runOperation) =>
    (...parameters) => {
      if (--operationCount <= 0) throw new Error('The process was killed');
      return runOperation(...parameters);
    };
  const openWriter = (filePath) => {
    const writer = fileStore.openWriter(filePath);
    return { ...writer, writeBytes: guardOperation(writer.writeBytes) };
  };
  const operations = Object.entries({ ...fileStore, openWriter }).filter(([name]) =>
    /Writer|sync|rename|delete/.test(name),
  );
  return {
    isKilled: () => operationCount <= 0,
    ports: {
      fileStore: { ...fileStore, ...Object.fromEntries(operations.map(([name, run]) => [name, guardOperation(run)])) },
      database: {
        executeSql: (sql, parameters) =>
          (/^(SELECT|PRAGMA (user_version$|foreign))/.test(sql)
            ? database.executeSql
            : guardOperation(database.executeSql))(sql, parameters),
      },
    },
  };
}
