import type { Clock } from '../runtime/clock';
import type { ReportProgress } from '../runtime/computation';
import type { ReadableFile } from '../runtime/fileStore';
import type { Gate } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { MissingPart } from './missingParts';

export type InputFormat = 'srt' | 'csv' | 'gpx' | 'vbo' | 'nmea' | 'rcz';

export interface TelemetryFile {
  log: TelemetryLog;
  /** The name of the session or its track, when the file has one. */
  name: string | null;
  trackName?: string;
  /** The lines that end each sector but the last, in the order of travel. */
  splitGates?: Gate[];
  /** True when the file states no line, so that any line follows from its laps. */
  isGateInferred?: boolean;
  /** True when `log.startEpochMs` is a local time of an unknown zone, read as UTC. */
  isStartLocal: boolean;
  /** True for our own formats, which state each lap's kind. */
  hasLapKinds: boolean;
  missingParts: MissingPart[];
}

export type YieldToEventLoop = Clock['yieldToEventLoop'];

export interface ProgressOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  onProgress?: ReportProgress;
}

/** Both methods can throw a FormatError. */
export interface LogReader {
  /** A chunk can end at any byte, and is not retained. */
  pushChunk: (chunk: Uint8Array) => void;
  finishFile: (yieldToEventLoop: YieldToEventLoop) => TelemetryFile | Promise<TelemetryFile>;
}

/** A ZIP archive's directory is at its end, so it is not read in one pass. */
export interface ArchiveReader {
  readArchive: (file: ReadableFile, options: ProgressOptions) => Promise<TelemetryFile>;
}
