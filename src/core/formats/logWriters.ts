import type { TelemetryLog } from '../telemetry/telemetryLog';
import type { EstimatedLog } from '../telemetry/trajectory';
import { buildCsvDocument } from './csv/csvWriter';
import { buildGpxDocument } from './gpx/gpxWriter';
import { buildSrtDocument, listBlockTimesMs } from './srt/srtLogWriter';
import { SRT_MIME_TYPE } from './srt/srtWriter';
import type { TextDocument } from './textDocument';
import { buildVboDocument } from './vbo/vboWriter';

export type OutputFormat = 'srt' | 'csv' | 'gpx' | 'vbo';

interface LogWriter {
  /** Includes its dot. */
  extension: string;
  mimeType: string;
  /** The times at which the format holds a position of the trajectory. */
  listFixTimesMs: (log: EstimatedLog) => Float64Array;
  /** Throws a FormatError when the format cannot hold the log. */
  buildDocument: (log: TelemetryLog, sessionName: string) => TextDocument;
}

function listTrajectoryTimesMs({ trajectory }: EstimatedLog): Float64Array {
  return trajectory.timeMs;
}

export const LOG_WRITERS: Record<OutputFormat, LogWriter> = {
  srt: {
    extension: '.SRT',
    mimeType: SRT_MIME_TYPE,
    listFixTimesMs: listBlockTimesMs,
    buildDocument: buildSrtDocument,
  },
  csv: {
    extension: '.csv',
    mimeType: 'text/csv',
    listFixTimesMs: (log) => log.timeMs,
    buildDocument: buildCsvDocument,
  },
  gpx: {
    extension: '.gpx',
    mimeType: 'application/gpx+xml',
    listFixTimesMs: listTrajectoryTimesMs,
    buildDocument: buildGpxDocument,
  },
  vbo: {
    extension: '.vbo',
    mimeType: 'application/octet-stream',
    listFixTimesMs: listTrajectoryTimesMs,
    buildDocument: buildVboDocument,
  },
};
