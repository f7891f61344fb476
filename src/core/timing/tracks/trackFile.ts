import { z } from 'zod';

import { FormatError } from '../../formats/formatError';
import type { ReadableFile } from '../../runtime/fileStore';
import { measureDistanceM } from '../../telemetry/geodesy';
import { trackSchema, type Track } from './track';
import { findTrackProblem, snapToPath } from './trackEdits';
import { buildCenterlinePath } from './trackPath';

export const TRACK_FILE = { extension: '.track.json', mimeType: 'application/json' } as const;
const FORMAT_NAME = 'trackside-track';
const HEADER_SIZE_BYTES = 256;
const MAX_SIZE_BYTES = 2_000_000;
const MAX_GATE_OFFSET_M = 150;
const MAX_LENGTH_ERROR_FRACTION = 0.25;

const trackFileSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.literal(1), track: trackSchema });

export function formatTrackFile(track: Track): string {
  return JSON.stringify({ format: FORMAT_NAME, version: 1, track });
}

function readText(file: ReadableFile, maxBytes: number): string {
  const reader = file.openReader();
  try {
    return new TextDecoder().decode(reader.readBytes(maxBytes));
  } finally {
    reader.close();
  }
}

export function isTrackFile(file: ReadableFile): boolean {
  return readText(file, HEADER_SIZE_BYTES).includes(`"${FORMAT_NAME}"`);
}

function isConsistent(track: Track): boolean {
  const path = buildCenterlinePath(track);
  return (
    Math.abs(path.lengthM / track.lengthM - 1) <= MAX_LENGTH_ERROR_FRACTION &&
    [track.gate, track.finishGate ?? track.gate].every(
      (gate) => measureDistanceM(gate, snapToPath(path, gate)) <= MAX_GATE_OFFSET_M,
    ) &&
    findTrackProblem(track) !== 'finishBeforeStart'
  );
}

/** Throws a FormatError. */
export function readTrackFile(file: ReadableFile): Track {
  if (file.sizeBytes > MAX_SIZE_BYTES)
    throw new FormatError(
      'invalidContent',
      `the track file has ${file.sizeBytes} bytes, expected at most ${MAX_SIZE_BYTES}`,
    );
  const text = readText(file, MAX_SIZE_BYTES);
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    throw new FormatError('invalidContent', 'the track file is incomplete, or is not JSON');
  }
  const { data, error } = trackFileSchema.safeParse(content);
  if (error)
    throw new FormatError(
      'invalidContent',
      `the track file has an invalid ${error.issues[0].path.join('.') || 'structure'}`,
    );
  if (!isConsistent(data.track))
    throw new FormatError('invalidContent', "the track file's lines or length do not match its centerline");
  return data.track;
}
