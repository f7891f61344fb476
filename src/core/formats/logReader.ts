import type { Clock } from '../runtime/clock';
import type { TelemetryLog } from '../telemetry/telemetryLog';

export type InputFormat = 'srt' | 'csv' | 'gpx' | 'vbo' | 'nmea';

export interface TelemetryFile {
  log: TelemetryLog;
  /** The name of the session or its track, when the file has one. */
  name: string | null;
  /** True when `log.startEpochMs` is a local time of an unknown zone, read as UTC. */
  isStartLocal: boolean;
  /** True for our own formats, which state each lap's kind. */
  hasLapKinds: boolean;
}

export type YieldToEventLoop = Clock['yieldToEventLoop'];

/** Both methods can throw a FormatError. */
export interface LogReader {
  /** A chunk can end at any byte. */
  pushChunk: (chunk: Uint8Array) => void;
  finishFile: (yieldToEventLoop: YieldToEventLoop) => TelemetryFile | Promise<TelemetryFile>;
}
