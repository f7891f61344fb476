import type { PickedDocument } from '../../src/core/exchange/ports';
import { MAX_FILE_BYTES } from '../../src/core/formats/limits';
import type { ExchangePorts } from '../../src/services/exchangeServices';
import { createMemoryDocument } from './exchangeFakes';

function chooseFiles(multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, multiple });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    document.body.append(input);
    input.click();
  });
}

async function readDocument(file: File): Promise<PickedDocument> {
  // The app refuses a larger file by its size alone.
  const bytes = file.size > MAX_FILE_BYTES ? new Uint8Array(0) : new Uint8Array(await file.arrayBuffer());
  return { ...createMemoryDocument(file.name, bytes, () => undefined), sizeBytes: file.size };
}

export function createBrowserExchangePorts(): Partial<ExchangePorts> {
  const pickFiles = async (multiple: boolean): Promise<PickedDocument[]> =>
    Promise.all((await chooseFiles(multiple)).map(readDocument));
  return {
    documentPicker: {
      pickDocument: async () => (await pickFiles(false)).at(0) ?? null,
      pickDocuments: () => pickFiles(true),
    },
  };
}
