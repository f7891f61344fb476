import type { FileReader } from '../runtime/fileStore';
import type { Unsubscribe } from '../runtime/subscription';

export interface PickedDocument {
  /** The display name, with its extension. */
  fileName: string;
  sizeBytes: number;
  openReader: () => FileReader;
  /** Deletes the picker's copy of the file. The original is never changed. */
  release: () => void;
}

export interface DocumentPicker {
  /** Resolves to null when the rider cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Lets the rider select several files. Resolves to none when the rider cancels. */
  pickDocuments: () => Promise<PickedDocument[]>;
}

/** The files that the rider opens with this app, or shares to it, from another one. */
export interface IncomingDocuments {
  /** Also delivers the file that launched the app, once. */
  watchDocuments: (listener: (document: PickedDocument) => void, onError: (error: unknown) => void) => Unsubscribe;
}
