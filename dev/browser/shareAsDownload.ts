import type { FileStore } from '../../src/core/runtime/fileStore';
import { showToast } from '../../src/ui/components/toasts';
import type { SharedItem } from '../simulator/fakePhone';
import { readWholeFile } from '../../src/core/runtime/fileStore';

/** The browser's share sheet: a file is downloaded, and a text is shown. */
export function presentSharedItem(fileStore: FileStore, item: SharedItem): void {
  if ('text' in item) return showToast(`Shared: ${item.text}`);
  const bytes = readWholeFile(fileStore, item.filePath);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: item.mimeType }));
  link.download = item.filePath.slice(item.filePath.lastIndexOf('/') + 1);
  link.click();
  URL.revokeObjectURL(link.href);
}
