import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { nameFileInErrors } from '../commandLine';
import { listVisibleEntries, TELEMETRY_NAME_PATTERN, VIDEO_NAME_PATTERN, type NamedPath } from '../files/fileNames';
import type { DirectoryListing, ListingRequest } from './protocol';

const FILE_NAME_PATTERNS: Record<ListingRequest['kind'], RegExp[]> = {
  telemetry: [TELEMETRY_NAME_PATTERN, /\.mp4$/i],
  video: [VIDEO_NAME_PATTERN],
  directory: [],
};
const HOME_SUBDIRECTORIES = ['Desktop', 'Downloads', 'Movies', 'Videos'];
const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** `npm run` is usually typed in the project's own directory, which has none of the rider's files. */
function getInitialDirectory(): string {
  return path.relative(PROJECT_DIRECTORY, '.') === '' ? homedir() : '.';
}

/** Accepts a path as file managers and shells copy it: in quotes, as a URL, or from `~`. */
function resolveTypedPath(text: string): string {
  const typedPath = text.trim().replace(/^(["'])(.*)\1$/, '$2');
  return typedPath.startsWith('file://')
    ? fileURLToPath(typedPath)
    : path.resolve(typedPath.replace(/^~(?=$|\/)/, homedir));
}

/** Where a camera's card appears on Windows, macOS and Linux. */
async function listDrives(): Promise<NamedPath[]> {
  if (process.platform === 'win32') {
    return [...'CDEFGHIJKLMNOPQRSTUVWXYZ'].map((letter) => ({ name: `${letter}:`, path: `${letter}:\\` }));
  }
  const userName = path.basename(homedir());
  const mountDirectories = ['/Volumes', `/media/${userName}`, `/run/media/${userName}`].filter(existsSync);
  return (await Promise.all(mountDirectories.map(listVisibleEntries))).flat();
}

async function listShortcuts(): Promise<NamedPath[]> {
  const subdirectories = HOME_SUBDIRECTORIES.map((name) => ({ name, path: path.join(homedir(), name) }));
  return [{ name: 'Home', path: homedir() }, ...subdirectories, ...(await listDrives())].filter((entry) =>
    existsSync(entry.path),
  );
}

/** A browser's own file picker withholds the path, which would mean copying gigabytes. The page browses with this. */
export async function listDirectory(request: ListingRequest): Promise<DirectoryListing> {
  const typedPath = resolveTypedPath(request.directoryPath || getInitialDirectory());
  const isFile = (await nameFileInErrors(typedPath, () => stat(typedPath))).isFile();
  const directoryPath = isFile ? path.dirname(typedPath) : typedPath;
  const parentPath = path.dirname(directoryPath);
  const entries = await nameFileInErrors(directoryPath, () => listVisibleEntries(directoryPath));
  const entryStats = await Promise.all(entries.map((entry) => stat(entry.path).catch(() => null)));
  return {
    directoryPath,
    filePath: isFile ? typedPath : null,
    parentPath: parentPath === directoryPath ? null : parentPath,
    shortcuts: await listShortcuts(),
    directories: entries.filter((_, index) => entryStats[index]?.isDirectory()),
    files: entries.flatMap((entry, index) => {
      const stats = entryStats[index];
      const isListed = stats?.isFile() && FILE_NAME_PATTERNS[request.kind].some((pattern) => pattern.test(entry.name));
      return stats && isListed ? [{ ...entry, byteCount: stats.size, modifiedEpochMs: stats.mtimeMs }] : [];
    }),
  };
}
