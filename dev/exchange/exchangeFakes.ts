import type { PickedDocument } from '../../src/core/exchange/ports';
import type { ExchangePorts } from '../../src/services/exchangeServices';
import { createByteReader } from '../../src/core/runtime/fileStore';
import { createEmitter } from '../../src/core/runtime/subscription';

export interface ExchangeFakes {
  ports: ExchangePorts;
  /** The rider picks this file the next time the picker opens. Without one, the rider cancels. */
  offerDocument: (fileName: string, bytes: Uint8Array) => void;
  /** The rider opens this file with the app, from another one. It is held until the app has a listener. */
  openDocument: (fileName: string, bytes: Uint8Array) => void;
  /** The picked or opened documents that the app has not released. */
  getCopyCount: () => number;
}

export function createMemoryDocument(fileName: string, bytes: Uint8Array, release: () => void): PickedDocument {
  return { fileName, sizeBytes: bytes.length, openReader: () => createByteReader(bytes), release };
}

export function createExchangeFakes(): ExchangeFakes {
  const offeredDocuments: PickedDocument[] = [];
  const pendingDocuments: PickedDocument[] = [];
  const openedDocuments = createEmitter<PickedDocument>();
  let copyCount = 0;

  function deliverPendingDocuments(): void {
    if (openedDocuments.getListenerCount() > 0) pendingDocuments.splice(0).forEach(openedDocuments.emit);
  }

  return {
    ports: {
      documentPicker: {
        pickDocument() {
          if (offeredDocuments.length > 0) copyCount++;
          return Promise.resolve(offeredDocuments.shift() ?? null);
        },
        pickDocuments() {
          copyCount += offeredDocuments.length;
          return Promise.resolve(offeredDocuments.splice(0));
        },
      },
      incomingDocuments: {
        watchDocuments(listener) {
          const unsubscribe = openedDocuments.subscribe(listener);
          deliverPendingDocuments();
          return unsubscribe;
        },
      },
    },
    openDocument(fileName, bytes) {
      copyCount++;
      pendingDocuments.push(createMemoryDocument(fileName, bytes, () => copyCount--));
      deliverPendingDocuments();
    },
    offerDocument: (fileName, bytes) => offeredDocuments.push(createMemoryDocument(fileName, bytes, () => copyCount--)),
    getCopyCount: () => copyCount,
  };
}
