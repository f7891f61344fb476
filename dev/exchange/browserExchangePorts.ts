import type { PickedDocument } from '../../src/core/exchange/ports';
import { MAX_FILE_BYTES } from '../../src/core/formats/limits';
import type { ExchangePorts } from '../../src/services/exchangeServices';
import { createMemoryDocument } from './exchangeFakes';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    document.body.append(input);
    input.click();
  });
}

async function pickDocument(): Promise<PickedDocument | null> {
  const file = await chooseFile();
  if (file === null) return null;
  // The app refuses a larger file by its size alone.
  const bytes = file.size > MAX_FILE_BYTES ? new Uint8Array(0) : new Uint8Array(await file.arrayBuffer());
  return { ...createMemoryDocument(file.name, bytes, () => undefined), sizeBytes: file.size };
}

export function createBrowserExchangePorts(): Partial<ExchangePorts> {
  return { documentPicker: { pickDocument } };
}
