import { z } from 'zod';

import type { Alignment } from '../align/alignment';
import { timeMappingSchema, type TimeMapping } from '../align/timeMapping';
import type { DaySummary } from '../day/pairDay';
import type { NamedPath } from '../files/fileNames';
import { gaugeSettingsSchema } from '../gauges/gaugeLayers';
import type { TaskProgress } from '../progress';
import type { ExportResult } from '../render/exportScenes';
import type { Footage } from '../video/footage';

/** Null before the job starts and after it is cancelled. */
export type JobState<Result> =
  | ({ status: 'running' } & TaskProgress)
  | { status: 'done'; result: Result }
  | { status: 'failed'; message: string }
  | null;

export interface ChosenFile {
  /** Changes with each choice, so that the browser never shows a cached response for an earlier file. */
  id: string;
  name: string;
  directoryPath: string;
}

export type ChosenFootage = ChosenFile & Footage;

/** A session and its video. */
export interface SourceState {
  telemetry: ChosenFile | null;
  footage: ChosenFootage | null;
  alignmentJob: JobState<Alignment>;
  /** The offsets that the user set, the current one last. */
  manualMappings: TimeMapping[];
}

/** The server holds this, so a reload of the page loses nothing. The second source is for a comparison. */
export interface ProjectState {
  sources: SourceState[];
  dayJob: JobState<DaySummary>;
  exportJob: JobState<ExportResult>;
}

/** Null until the alignment or the user has decided. */
export function getMapping({ manualMappings, alignmentJob: job }: SourceState): TimeMapping | null {
  return (
    manualMappings.at(-1) ??
    (job?.status === 'done' && job.result.status === 'aligned' ? job.result.candidates[0] : null)
  );
}

export const listingRequestSchema = z.object({
  kind: z.enum(['telemetry', 'video', 'directory']),
  /** Can also name a file. Empty for the initial directory. */
  directoryPath: z.string().default(''),
});
export type ListingRequest = z.infer<typeof listingRequestSchema>;

export interface DirectoryListing {
  directoryPath: string;
  /** The file that the request named. The listing is then of its directory. */
  filePath: string | null;
  parentPath: string | null;
  shortcuts: NamedPath[];
  directories: NamedPath[];
  files: (NamedPath & { byteCount: number; modifiedEpochMs: number })[];
}

const sourceSchema = z.object({ sourceIndex: z.int().min(0).max(1) });
const fileSchema = sourceSchema.extend({ filePath: z.string() });
const outputSchema = z.object({
  outputDirectory: z.string(),
  isVertical: z.boolean(),
  gaugeSettings: gaugeSettingsSchema,
});

/** The body of each `POST api/NAME`. */
export const COMMAND_SCHEMAS = {
  openTelemetry: fileSchema,
  /** Also opens the file's other chapters. */
  openFootage: fileSchema,
  appendChapter: fileSchema,
  removeFootage: sourceSchema,
  startAlignment: sourceSchema,
  cancelAlignment: sourceSchema,
  setMapping: sourceSchema.extend({ mapping: timeMappingSchema }),
  undoMapping: sourceSchema,
  saveGaugeSettings: gaugeSettingsSchema,
  startExport: outputSchema.extend({
    ...sourceSchema.shape,
    /** Null is the whole video. */
    lapIndex: z.int().nullable(),
    isOverlayOnly: z.boolean(),
    /** The lap to show beside it. */
    reference: sourceSchema.extend({ lapIndex: z.int() }).nullable(),
  }),
  cancelExport: z.object({}),
  startPairing: z.object({ inputPaths: z.array(z.string()) }),
  cancelPairing: z.object({}),
  exportBestLaps: outputSchema,
};
export type CommandName = keyof typeof COMMAND_SCHEMAS;
export type CommandBody<Name extends CommandName> = z.infer<(typeof COMMAND_SCHEMAS)[Name]>;

/** JSON has neither typed arrays nor NaN, which it writes as null. */
export function serializeMessage(message: unknown): string {
  return JSON.stringify(message, (_key, value: unknown) =>
    ArrayBuffer.isView(value) ? { column: [...(value as Float64Array)] } : value,
  );
}

export function parseMessage<Message>(text: string): Message {
  return JSON.parse(text, (_key, value: { column?: (number | null)[] } | null) =>
    value?.column === undefined ? value : Float64Array.from(value.column, (entry) => entry ?? NaN),
  ) as Message;
}
