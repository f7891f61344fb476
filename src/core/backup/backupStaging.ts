import { assertSpaceForFile } from '../recording/freeSpace';
import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import { readJsonDocument } from '../runtime/documents';
import { NewerFormatError } from '../runtime/errors';
import type { FileStore, ReadableFile } from '../runtime/fileStore';
import { ArchiveError, extractZipEntries, listZipEntries, type ZipEntry } from '../runtime/zipArchive';
import {
  BackupError,
  FORMAT_VERSION,
  isBackupPath,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
} from './backupFormat';

/** A backup is extracted here, and verified, before anything else changes. */
export const STAGING_DIRECTORY = 'restore';

const MAX_FILE_BYTES = 1_000_000_000;
const MAX_DOCUMENT_BYTES = 5_000_000;
/** Recordings compress about tenfold. The allowance covers a zero-filled one. */
const MAX_EXPANSION = { ratio: 100, allowanceBytes: 100_000_000 } as const;

export const getStagedPath = (path: string): string => `${STAGING_DIRECTORY}/${path}`;

function assertValidEntries(entries: readonly ZipEntry[], archiveBytes: number, totalBytes: number): void {
  const paths = entries.map(({ path }) => path);
  const foreignPath = paths.find((path) => path !== MANIFEST_PATH && !isBackupPath(path));
  if (!paths.includes(MANIFEST_PATH))
    throw new BackupError('notBackup', `not a Trackside backup: it has no ${MANIFEST_PATH}`);
  if (foreignPath !== undefined) {
    throw new BackupError('unsafePath', `the path ${JSON.stringify(foreignPath.slice(0, 100))} is outside the storage`);
  }
  // A phone's file system can ignore case.
  if (new Set(paths.map((path) => path.toLowerCase())).size < paths.length)
    throw new ArchiveError('damaged', 'a path occurs twice');
  const largeEntry = entries.find(
    ({ path, sizeBytes }) => sizeBytes > (/(?<!original)\.json$/.test(path) ? MAX_DOCUMENT_BYTES : MAX_FILE_BYTES),
  );
  if (largeEntry !== undefined || totalBytes > MAX_EXPANSION.ratio * archiveBytes + MAX_EXPANSION.allowanceBytes) {
    throw new ArchiveError(
      'tooLarge',
      `${largeEntry?.path ?? 'the archive'} is too large: it expands to ${largeEntry?.sizeBytes ?? totalBytes} bytes`,
    );
  }
}

export function readStagedManifest(fileStore: FileStore): Manifest | null {
  return readJsonDocument(fileStore, getStagedPath(MANIFEST_PATH), manifestSchema);
}

/** Extracts a whole, valid backup to STAGING_DIRECTORY, or throws. */
export async function stageBackup(
  { clock, fileStore }: { clock: Clock; fileStore: FileStore },
  archive: ReadableFile,
  onProgress: ReportProgress,
): Promise<void> {
  // Another program that packs the files again adds an entry for each directory.
  const entries = listZipEntries(archive).filter(({ path }) => !path.endsWith('/'));
  const totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  assertValidEntries(entries, archive.sizeBytes, totalBytes);
  assertSpaceForFile(fileStore, totalBytes);
  let extractedBytes = 0;
  await extractZipEntries(archive, entries, {
    clock,
    openWriter: ({ path }) => fileStore.openWriter(getStagedPath(path)),
    onBytes: (byteCount) => onProgress((extractedBytes += byteCount) / totalBytes),
  });
  const { formatVersion = 0, fileCount = 0 } = readStagedManifest(fileStore) ?? {};
  if (formatVersion > FORMAT_VERSION)
    throw new NewerFormatError(
      'newerFormat',
      `the backup has format ${formatVersion}, expected at most ${FORMAT_VERSION}`,
    );
  if (entries.length - 1 < fileCount)
    throw new ArchiveError('damaged', `the backup has ${entries.length - 1} of its ${fileCount} files`);
  for (const { path } of entries) await fileStore.syncFileAsync(getStagedPath(path));
}
