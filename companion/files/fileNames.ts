import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

export const TELEMETRY_NAME_PATTERN = /\.(srt|csv|gpx|vbo|nmea|nme|log|txt|rcz)(\.gz)?$/i;
export const VIDEO_NAME_PATTERN = /\.(mp4|mov|m4v|mkv|webm|avi|mts|m2ts|mxf)$/i;

const EXPORT_SUFFIXES = { video: 'with gauges', overlay: 'overlay', sideBySide: 'side by side' } as const;
export const EXPORT_NAME_PATTERN = new RegExp(` (${Object.values(EXPORT_SUFFIXES).join('|')})( \\d+)?\\.\\w+$`);
export type ExportKind = keyof typeof EXPORT_SUFFIXES;

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export interface NamedPath {
  name: string;
  path: string;
}

export async function listVisibleEntries(directoryPath: string): Promise<NamedPath[]> {
  const names = (await readdir(directoryPath)).filter((name) => !name.startsWith('.'));
  return names.sort(NAME_COLLATOR.compare).map((name) => ({ name, path: path.join(directoryPath, name) }));
}

/** Never the path of an existing file. MP4 cannot hold an overlay's transparency. */
export function allocateExportPath(directoryPath: string, stem: string, kind: ExportKind): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const name = `${stem} ${EXPORT_SUFFIXES[kind]}${copyNumber === 1 ? '' : ` ${copyNumber}`}`;
    const outputPath = path.resolve(directoryPath, name + (kind === 'overlay' ? '.mov' : '.mp4'));
    if (!existsSync(outputPath)) return outputPath;
  }
}
