import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStore } from '../../src/core/runtime/fileStore';

const FREE_BYTES_BY_LEVEL = { ample: 32e9, low: 40e6, full: 0 } as const;
type StorageLevel = keyof typeof FREE_BYTES_BY_LEVEL;

export interface FakeStorage {
  fileStore: FileStore;
  store: StoreApi<{ level: StorageLevel }>;
}

/** Adds a free-space level to `backingStore`. At `full`, a write stores half of its bytes and throws. */
export function createFakeStorage(backingStore: FileStore): FakeStorage {
  const store = createStore<{ level: StorageLevel }>(() => ({ level: 'ample' }));
  return {
    store,
    fileStore: {
      ...backingStore,
      getFreeBytes: () => FREE_BYTES_BY_LEVEL[store.getState().level],
      openWriter(filePath) {
        const writer = backingStore.openWriter(filePath);
        return {
          close: writer.close,
          writeBytes(bytes) {
            if (store.getState().level !== 'full') return writer.writeBytes(bytes);
            writer.writeBytes(bytes.subarray(0, bytes.length >> 1));
            throw new Error(`No space left to write ${bytes.length} bytes`);
          },
        };
      },
    },
  };
}
