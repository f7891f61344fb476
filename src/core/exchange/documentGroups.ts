import { MANIFEST_PATH } from '../backup/backupFormat';
import { ArchiveError, listZipEntries } from '../runtime/zipArchive';
import { isTrackFile } from '../timing/tracks/trackFile';
import type { PickedDocument } from './ports';

export interface DocumentGroup {
  kind: 'sessions' | 'backup' | 'track';
  documents: PickedDocument[];
}

/** A truncated backup has no directory, but its first entry is the manifest. */
function isBackup(document: PickedDocument): boolean {
  const reader = document.openReader();
  try {
    const head = new TextDecoder().decode(reader.readBytes(100));
    return (
      head.startsWith('PK') &&
      (head.includes(MANIFEST_PATH) || listZipEntries(document).some(({ path }) => path === MANIFEST_PATH))
    );
  } catch (error) {
    if (error instanceof ArchiveError) return false;
    throw error;
  } finally {
    reader.close();
  }
}

/** Groups documents by content, because a messenger can rename a file. The sessions are last, and in one group. */
export function groupDocuments(documents: readonly PickedDocument[]): DocumentGroup[] {
  const groups: DocumentGroup[] = [];
  const sessions: DocumentGroup = { kind: 'sessions', documents: [] };
  for (const document of documents) {
    if (isBackup(document)) groups.push({ kind: 'backup', documents: [document] });
    else if (isTrackFile(document)) groups.push({ kind: 'track', documents: [document] });
    else sessions.documents.push(document);
  }
  return sessions.documents.length > 0 ? [...groups, sessions] : groups;
}
