import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';

import { nameFileInErrors } from '../commandLine';
import type { DirectoryListing, ListingRequest, NamedPath } from './protocol';

const FILE_NAME_PATTERNS: Record<ListingRequest['kind'], RegExp | null> = {
  telemetry: /\.(srt|csv|gpx|vbo|nmea|nme|log|txt)(\.gz)?$/i,
  video: /\.(mp4|mov|m4v|mkv|webm|avi|mts|m2ts|mxf)$/i,
  directory: null,
};
const HOME_SUBDIRECTORIES = ['Desktop', 'Downloads', 'Movies', 'Videos'];
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export async function listVisibleEntries(directoryPath: string): Promise<NamedPath[]> {
  const names = (await readdir(directoryPath)).filter((name) => !name.startsWith('.'));
  return names.sort(NAME_COLLATOR.compare).map((name) => ({ name, path: path.join(directoryPath, name) }));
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
  const directoryPath = path.resolve(request.directoryPath);
  const parentPath = path.dirname(directoryPath);
  const entries = await nameFileInErrors(directoryPath, () => listVisibleEntries(directoryPath));
  const entryStats = await Promise.all(entries.map((entry) => stat(entry.path).catch(() => null)));
  return {
    directoryPath,
    parentPath: parentPath === directoryPath ? null : parentPath,
    shortcuts: await listShortcuts(),
    directories: entries.filter((_, index) => entryStats[index]?.isDirectory()),
    files: entries.flatMap((entry, index) => {
      const stats = entryStats[index];
      const isListed = stats?.isFile() && FILE_NAME_PATTERNS[request.kind]?.test(entry.name);
      return stats && isListed ? [{ ...entry, byteCount: stats.size, modifiedEpochMs: stats.mtimeMs }] : [];
    }),
  };
}
