import type { TelemetryLog } from '../telemetry/telemetryLog';
import { buildCsvDocument } from './csv/csvWriter';
import { buildGpxDocument } from './gpx/gpxWriter';
import { buildSrtDocument } from './srt/srtLogWriter';
import { SRT_MIME_TYPE } from './srt/srtWriter';
import type { TextDocument } from './textDocument';
import { buildVboDocument } from './vbo/vboWriter';

export type OutputFormat = 'srt' | 'csv' | 'gpx' | 'vbo';

interface LogWriter {
  /** Includes its dot. */
  extension: string;
  mimeType: string;
  /** Throws a FormatError when the format cannot hold the log. */
  buildDocument: (log: TelemetryLog, sessionName: string) => TextDocument;
}

export const LOG_WRITERS: Record<OutputFormat, LogWriter> = {
  srt: { extension: '.SRT', mimeType: SRT_MIME_TYPE, buildDocument: buildSrtDocument },
  csv: { extension: '.csv', mimeType: 'text/csv', buildDocument: buildCsvDocument },
  gpx: { extension: '.gpx', mimeType: 'application/gpx+xml', buildDocument: buildGpxDocument },
  vbo: { extension: '.vbo', mimeType: 'application/octet-stream', buildDocument: buildVboDocument },
};
