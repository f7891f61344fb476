import type { FileReader } from '../runtime/fileStore';

export interface PickedDocument {
  /** As the rider sees it, with its extension. */
  fileName: string;
  sizeBytes: number;
  openReader: () => FileReader;
  /** Deletes the picker's copy of the file. The original is never changed. */
  release: () => void;
}

export interface DocumentPicker {
  /** Resolves to null when the rider cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
