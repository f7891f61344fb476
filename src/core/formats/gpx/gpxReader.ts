import { FormatError } from '../formatError';
import type { LogReader } from '../logReader';
import { orientGate } from '../table/loggedGate';
import { MPS } from '../table/quantities';
import { createRowBuffer, skipDamagedRow } from '../table/rowBuffer';
import { buildTelemetryFile } from '../table/telemetryFile';
import { createTextChunker } from '../textChunker';
import { createGpxContent, rejectXml } from './gpxElements';
import { acquireParser, releaseParser, type GpxParser } from './gpxParser';
import { finishColumns } from './pointCollector';

const GREATER_THAN = 62;
/** The parser buffers an incomplete token, and scans it again with each chunk. */
const MAX_TOKEN_BYTES = 2_000_000;
const POINT_TAG = '<trkpt';
const MAX_ERROR_COUNT = 100;
const BINARY_PATTERN = /\0+|(?:\ufffd[^]{0,3}){8}/;

/** On Hermes, the pattern takes a fifth of the XML parser's time, so it is applied only where it can match. */
function splitAtBinaryData(text: string): string[] {
  return text.includes('\0') || text.includes('\ufffd') ? text.split(BINARY_PATTERN) : [text];
}

/** Reads GPX 1.0 and 1.1. The points of every track and segment are joined. Invalid XML is skipped up to the next point. */
export function createGpxReader(maxValueCount: number): LogReader {
  const chunker = createTextChunker((bytes) => bytes.lastIndexOf(GREATER_THAN));
  const rows = createRowBuffer([], maxValueCount);
  const content = createGpxContent(rows);
  let parser: GpxParser | null = acquireParser(content, '');
  let firstError: FormatError | undefined;
  let errorCount = 0;
  let bytesSinceLastTag = 0;

  function skipDamage(): void {
    if (!content.isClosed) skipDamagedRow(rows);
    [parser, content.pointDepth, content.depth] = [null, 0, 0];
  }

  /** Returns the text after the point at which an error occurred. */
  function parseText(wholeText: string): string {
    const startOffset = parser === null ? wholeText.indexOf(POINT_TAG) : 0;
    if (startOffset < 0) return '';
    const text = wholeText.slice(startOffset);
    const firstPointCount = content.pointCount;
    try {
      (parser ??= acquireParser(content, '<gpx><trk><trkseg>')).sax.write(text);
      return '';
    } catch (error) {
      if (!(error instanceof FormatError) || error.code !== 'invalidContent') throw error;
      firstError ??= error;
      if (rows.length === 0 || ++errorCount > MAX_ERROR_COUNT) throw firstError;
      skipDamage();
      return ['', ...text.split(POINT_TAG).slice(1 + Math.max(1, content.pointCount - firstPointCount))].join(
        POINT_TAG,
      );
    }
  }

  function parseChunk(text: string): void {
    splitAtBinaryData(text).forEach((part, partIndex) => {
      if (partIndex > 0) skipDamage();
      for (let remainder = part; remainder !== '';) remainder = parseText(remainder);
    });
  }

  return {
    pushChunk(chunk) {
      const { elementCount } = content;
      parseChunk(chunker.decodeChunk(chunk));
      bytesSinceLastTag = content.elementCount > elementCount ? 0 : bytesSinceLastTag + chunk.length;
      if (bytesSinceLastTag > MAX_TOKEN_BYTES) rejectXml(content, 'a text, comment or attribute does not end');
    },
    finishFile(yieldToEventLoop) {
      const { isClosed, points, entries, gatePoint } = content;
      if (!isClosed) skipDamagedRow(rows);
      if (parser !== null && content.depth === 0) releaseParser(parser);
      return buildTelemetryFile(
        {
          format: 'gpx',
          columns: finishColumns(points),
          losses: rows.losses,
          entries,
          defaultSpeedUnit: MPS,
          findGate: (fixes) => gatePoint && orientGate(fixes, gatePoint),
        },
        yieldToEventLoop,
      );
    },
  };
}
