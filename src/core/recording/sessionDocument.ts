import { z } from 'zod';

import type { MissingPart } from '../formats/missingParts';
import type { RecordingStart } from '../formats/srt/srtWriter';
import { ID_PATTERN } from '../runtime/documents';
import { formatLocalIsoTime } from '../telemetry/formatting';
import { gatePlacementSchema } from '../telemetry/lap';
import { lapEditsSchema } from '../telemetry/lapEdits';
import { MEASUREMENT_FILE_PATTERN, RECORDING_FILE_NAME } from './sessionFiles';

/** The rider of an import that names none. */
export const UNNAMED_RIDER = 'Friend';

/** What a session's row repeats of its document. */
export const sessionDetailsSchema = z.object({
  id: z.string().regex(ID_PATTERN),
  name: z.string(),
  note: z.string().default(''),
  /** ISO 8601, UTC. */
  startedAt: z.iso.datetime(),
  /** The zone in which it was recorded, so that a session keeps its time of day when the rider travels. */
  utcOffsetMin: z.number(),
  origin: z.enum(['recorded', 'imported']),
  /** `recording` until the measurements are whole. `failed` after a kill or a full disk. */
  state: z.enum(['recording', 'finished', 'failed']),
  /** Null for the phone's owner, whose laps alone count for personal bests. */
  riderName: z.string().nullable().default(null),
  vehicleId: z.string().nullable().default(null),
  /** Null until a track is found. It can name a deleted track, which is then not detected again. */
  trackId: z.string().nullable().default(null),
  leanZeroOffsetDeg: z.number().nullable().default(null),
  obdAdapterId: z.string().nullable().default(null),
});

const missingPartSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('end'), startMs: z.number(), endMs: z.number().nullable(), lapCount: z.number() }),
  z.object({ kind: z.literal('gap'), startMs: z.number(), endMs: z.number() }),
  z.object({ kind: z.literal('values'), count: z.number() }),
  z.object({ kind: z.literal('rate'), sampleCount: z.number(), rateHz: z.number() }),
  z.object({ kind: z.literal('date') }),
]) satisfies z.ZodType<MissingPart>;

/** `session.json`: everything about a session that is not measured and cannot be derived. A new field needs a default. */
export const sessionDocumentSchema = sessionDetailsSchema.extend({
  fileName: z.string().regex(MEASUREMENT_FILE_PATTERN),
  /** The duration that was recorded, against which later damage shows. Null when it is unknown. */
  expectedDurationMs: z.number().nullable().default(null),
  /** What an imported file lacks. */
  missingParts: z.array(missingPartSchema).default([]),
  /** The gates at which the laps were timed during the recording. */
  liveGates: z.object({ gate: gatePlacementSchema, finishGate: gatePlacementSchema.nullable() }).nullable().catch(null),
  /** Null until they are read from the lap records of a file that came without a document. */
  lapEdits: lapEditsSchema.nullable().default(null),
  /**
   * A recording of format 1 holds its final laps. They apply while its track has this timing version, or while it has
   * no track and this is empty. Null for every other session.
   */
  fileLapsVersion: z.string().nullable().default(null),
});

export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
export type SessionDocument = z.infer<typeof sessionDocumentSchema>;
export type SessionPatch = Partial<Omit<SessionDocument, 'id'>>;

/** The local start time, and a part of `uuid` that makes it unique across phones. */
export function buildSessionId({ startEpochMs, utcOffsetMin }: RecordingStart, uuid: string): string {
  return `${formatLocalIsoTime(startEpochMs, utcOffsetMin).slice(0, 19).replace(/[-:]/g, '')}-${uuid.slice(0, 8)}`;
}

export function buildSessionDocument(id: string, start: RecordingStart, fileName: string): SessionDocument {
  const localTime = formatLocalIsoTime(start.startEpochMs, start.utcOffsetMin);
  return sessionDocumentSchema.parse({
    id,
    name: `Session ${localTime.slice(0, 10)} ${localTime.slice(11, 13)}.${localTime.slice(14, 16)}`,
    startedAt: new Date(start.startEpochMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin,
    state: 'recording',
    fileName,
    ...(fileName === RECORDING_FILE_NAME ? { origin: 'recorded' } : { origin: 'imported', riderName: UNNAMED_RIDER }),
  });
}
