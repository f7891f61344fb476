import type { Session } from '../recording/session';
import { getSessionDirectory } from '../recording/sessionFiles';
import type { ShareCopy } from '../recording/sharedCopies';
import type { Clock } from '../runtime/clock';
import { readChunks, type FileStore, type FileWriter } from '../runtime/fileStore';
import type { LeanZero } from '../vehicles/vehicles';

/** The ride CSV has no column for the zero, so the file's name carries it, also when it is shared. */
const FILE_NAME_PATTERN = /^sensors((?:\.up_[-\d._]+)?\.csv)$/;
const LINE_FEED = 10;

interface RawLog {
  filePath: string;
  fileSizeBytes: number;
  /** Ends the name of the file and of its shared copy. */
  extension: string;
}

export interface RawLogLibrary {
  findRawLog: (sessionId: string) => RawLog | null;
  shareRawLog: (session: Session, rawLog: RawLog) => Promise<void>;
}

export function getRawLogPath(sessionId: string, zero: LeanZero | null): string {
  const zeroSuffix = zero === null ? '' : `.up_${zero.up.map((value) => value.toFixed(4)).join('_')}`;
  return `${getSessionDirectory(sessionId)}/sensors${zeroSuffix}.csv`;
}

/** Omits a last row that a kill or a full disk truncated, whose last number would be wrong. */
function createWholeRowCopier(writer: FileWriter): (chunk: Uint8Array) => void {
  let incompleteRow: Uint8Array = new Uint8Array();
  return (chunk) => {
    const rowsEndOffset = chunk.lastIndexOf(LINE_FEED) + 1;
    if (rowsEndOffset === 0) return;
    writer.writeBytes(incompleteRow);
    writer.writeBytes(chunk.subarray(0, rowsEndOffset));
    incompleteRow = chunk.slice(rowsEndOffset);
  };
}

interface RawLogLibraryDependencies {
  clock: Clock;
  fileStore: FileStore;
  shareCopy: ShareCopy;
}

export function createRawLogLibrary({ clock, fileStore, shareCopy }: RawLogLibraryDependencies): RawLogLibrary {
  return {
    findRawLog(sessionId) {
      const directory = getSessionDirectory(sessionId);
      for (const fileName of fileStore.listDirectory(directory)) {
        const match = FILE_NAME_PATTERN.exec(fileName);
        if (match === null) continue;
        const filePath = `${directory}/${fileName}`;
        return { filePath, fileSizeBytes: fileStore.getFileSize(filePath) ?? 0, extension: match[1] };
      }
      return null;
    },
    shareRawLog: (session, { filePath, extension }) =>
      shareCopy(session, {
        extension,
        mimeType: 'text/csv',
        writeContent: (writer) => readChunks(fileStore.openReader(filePath), clock, createWholeRowCopier(writer)),
      }),
  };
}
