import { z } from 'zod';

import { GAUGE_IDS } from '../../src/core/graphics/gauges/gauge';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import { unitSettingsSchema } from '../../src/core/telemetry/unitSettings';
import type { Alignment } from '../align/alignment';
import type { TimeMapping } from '../align/timeMapping';
import type { TaskProgress } from '../progress';
import type { Footage } from '../video/footage';

/** Null before the job starts and after it is cancelled. */
export type JobState<Result> =
  | ({ status: 'running' } & TaskProgress)
  | { status: 'done'; result: Result }
  | { status: 'failed'; message: string }
  | null;

interface ChosenFile {
  /** Changes with each choice, so that the browser never shows a cached response for an earlier file. */
  id: string;
  name: string;
  directoryPath: string;
}

export type ChosenFootage = ChosenFile & Footage;

export interface ExportResult {
  outputPath: string;
  outputName: string;
  warnings: string[];
}

/** The server holds this and sends it on every change, so a reload of the page loses nothing. */
export interface ProjectState {
  telemetry: ChosenFile | null;
  footage: ChosenFootage | null;
  alignmentJob: JobState<Alignment>;
  /** Null until the alignment or the user has decided. */
  mapping: TimeMapping | null;
  exportJob: JobState<ExportResult>;
}

export const listingRequestSchema = z.object({
  kind: z.enum(['telemetry', 'video', 'directory']),
  directoryPath: z.string().default('.'),
});
export type ListingRequest = z.infer<typeof listingRequestSchema>;

export interface NamedPath {
  name: string;
  path: string;
}

export interface DirectoryListing {
  directoryPath: string;
  parentPath: string | null;
  shortcuts: NamedPath[];
  directories: NamedPath[];
  files: (NamedPath & { byteCount: number; modifiedEpochMs: number })[];
}

export const exportRequestSchema = z.object({
  outputDirectory: z.string(),
  /** Null is the whole video. */
  lapIndex: z.int().nullable(),
  isOverlayOnly: z.boolean(),
  gaugeIds: z.array(z.enum(GAUGE_IDS)).readonly(),
  speedUnit: unitSettingsSchema.shape.speedUnit,
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** The body of each `POST /api/NAME`. */
export interface CommandBodies {
  openTelemetry: { filePath: string };
  /** Also opens the file's other chapters. */
  openFootage: { filePath: string };
  appendChapter: { filePath: string };
  removeFootage: undefined;
  startAlignment: undefined;
  cancelAlignment: undefined;
  setMapping: TimeMapping;
  startExport: ExportRequest;
  cancelExport: undefined;
}
export type CommandName = keyof CommandBodies;

/** JSON has neither typed arrays nor NaN, which it writes as null. */
export function serializeLog(log: TelemetryLog): string {
  return JSON.stringify(log, (_key, value: unknown) =>
    value instanceof Float64Array ? { column: [...value] } : value,
  );
}

export function parseLog(text: string): TelemetryLog {
  return JSON.parse(text, (_key, value: { column?: (number | null)[] } | null) =>
    value?.column === undefined ? value : Float64Array.from(value.column, (entry) => entry ?? NaN),
  ) as TelemetryLog;
}
