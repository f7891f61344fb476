import type { ZodType } from 'zod';

import { CodedError, getErrorMessage } from './errors';
import { getTemporaryPath, readWholeFile, writeText, type FileStore } from './fileStore';
import { runIsolated, type Logger } from './logger';
import { createEmitter, type Subscribe } from './subscription';

/** An id is a file name, and a backup or a shared file can supply it. */
export const ID_PATTERN = /^\w[\w-]{0,63}$/;

const DOCUMENT_EXTENSION = '.json';

export class DocumentError extends CodedError<'invalidDocument'> {}

/** Returns null when the file does not exist. Throws a DocumentError when it does not match `schema`. */
export function readJsonDocument<Value>(fileStore: FileStore, filePath: string, schema: ZodType<Value>): Value | null {
  if (fileStore.getFileSize(filePath) === null) return null;
  const text = new TextDecoder().decode(readWholeFile(fileStore, filePath));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new DocumentError('invalidDocument', `${filePath} is not a valid document: ${getErrorMessage(error)}`);
  }
}

/** Replaces a small file. After a kill or a power loss, it has either its old or its whole new content. */
export function writeJsonDocument(fileStore: FileStore, filePath: string, value: unknown): void {
  const temporaryPath = getTemporaryPath(filePath);
  fileStore.deletePath(temporaryPath);
  try {
    const writer = fileStore.openWriter(temporaryPath);
    try {
      writeText(writer, JSON.stringify(value));
    } finally {
      writer.close();
    }
    fileStore.syncFile(temporaryPath);
    fileStore.renameFile(temporaryPath, filePath);
  } finally {
    fileStore.deletePath(temporaryPath);
  }
}

export function getDocumentPath(directoryPath: string, id: string): string {
  if (!ID_PATTERN.test(id)) throw new Error(`id is ${JSON.stringify(id)}, expected a match of ${ID_PATTERN}`);
  return `${directoryPath}/${id}${DOCUMENT_EXTENSION}`;
}

/** A directory with one `ID.json` per item, read at its first use. A failed write throws and changes nothing. */
export interface DocumentCollection<Item extends { id: string }> {
  listItems: () => Item[];
  findItem: (id: string) => Item | null;
  /** Inserts or replaces. */
  saveItem: (item: Item) => void;
  deleteItem: (id: string) => void;
  /** Fires with the item's id after each write. */
  onChange: Subscribe<string>;
}

export function openDocumentCollection<Item extends { id: string }>(
  { fileStore, logger }: { fileStore: FileStore; logger: Logger },
  directoryPath: string,
  schema: ZodType<Item>,
): DocumentCollection<Item> {
  const changes = createEmitter<string>();
  let loadedItems: Map<string, Item> | undefined;

  function getItems(): Map<string, Item> {
    if (loadedItems !== undefined) return loadedItems;
    const items = new Map<string, Item>();
    for (const fileName of fileStore.listDirectory(directoryPath).sort()) {
      if (!fileName.endsWith(DOCUMENT_EXTENSION)) continue;
      runIsolated(logger, `Reading ${directoryPath}/${fileName}`, () => {
        const item = readJsonDocument(fileStore, `${directoryPath}/${fileName}`, schema);
        if (item !== null) items.set(item.id, item);
      });
    }
    return (loadedItems = items);
  }

  return {
    listItems: () => [...getItems().values()],
    findItem: (id) => getItems().get(id) ?? null,
    saveItem(item) {
      const validItem = schema.parse(item);
      writeJsonDocument(fileStore, getDocumentPath(directoryPath, item.id), validItem);
      getItems().set(item.id, validItem);
      changes.emit(item.id);
    },
    deleteItem(id) {
      fileStore.deletePath(getDocumentPath(directoryPath, id));
      getItems().delete(id);
      changes.emit(id);
    },
    onChange: changes.subscribe,
  };
}
