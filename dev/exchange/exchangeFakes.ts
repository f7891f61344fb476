import type { PickedDocument } from '../../src/core/exchange/ports';
import type { ExchangePorts } from '../../src/services/exchangeServices';
import { createByteReader } from '../../src/core/runtime/fileStore';

export interface ExchangeFakes {
  ports: ExchangePorts;
  /** The rider picks this file the next time the picker opens. Without one, the rider cancels. */
  offerDocument: (fileName: string, bytes: Uint8Array) => void;
  /** The picked documents that the app has not released. */
  getCopyCount: () => number;
}

export function createMemoryDocument(fileName: string, bytes: Uint8Array, release: () => void): PickedDocument {
  return { fileName, sizeBytes: bytes.length, openReader: () => createByteReader(bytes), release };
}

export function createExchangeFakes(): ExchangeFakes {
  const offeredDocuments: PickedDocument[] = [];
  let copyCount = 0;
  return {
    ports: {
      documentPicker: {
        pickDocument() {
          if (offeredDocuments.length > 0) copyCount++;
          return Promise.resolve(offeredDocuments.shift() ?? null);
        },
      },
    },
    offerDocument: (fileName, bytes) => offeredDocuments.push(createMemoryDocument(fileName, bytes, () => copyCount--)),
    getCopyCount: () => copyCount,
  };
}
