import { Parser } from 'saxen';

import type { GeoPoint } from '../../telemetry/geodesy';
import { FormatError } from '../formatError';
import type { LogReader } from '../logReader';
import { orientGate } from '../table/loggedGate';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import { MPS } from '../table/quantities';
import { RowBuffer } from '../table/rowBuffer';
import { buildTelemetryFile } from '../table/telemetryFile';
import { createTextChunker } from '../textChunker';
import { createPointCollector, removePrefix } from './pointCollector';

const GREATER_THAN = 62;
/** The parser buffers an incomplete token, and scans it again with each chunk. */
const MAX_TOKEN_BYTES = 2_000_000;
/** Bounds the parser's stack of open elements. */
const MAX_DEPTH = 100;
const POINT_TAG = '<trkpt';
const MAX_ERROR_COUNT = 100;
const BINARY_PATTERN = /\0+|(?:\ufffd[^]{0,3}){8}/;
/** RaceBox stores its start/finish line as a waypoint. */
const GATE_NAME_PATTERN = /^start\W*(finish)?$/i;

/** On Hermes, the pattern takes a fifth of the XML parser's time, so it is applied only where it can match. */
function splitAtBinaryData(text: string): string[] {
  return text.includes('\0') || text.includes('\ufffd') ? text.split(BINARY_PATTERN) : [text];
}

/** Reads GPX 1.0 and 1.1. The points of every track and segment are joined. Invalid XML is skipped up to the next point. */
export function createGpxReader(maxValueCount: number): LogReader {
  const chunker = createTextChunker((bytes) => bytes.lastIndexOf(GREATER_THAN));
  const rows = new RowBuffer([], maxValueCount);
  const points = createPointCollector(rows);
  const entries: MetadataEntries = new Map();
  let parser: Parser | null = createParser();
  let firstError: FormatError | undefined;
  let [pointCount, errorCount] = [0, 0];
  let isClosed = false;
  /** 0 outside a track point. */
  let pointDepth = 0;
  let waypoint: GeoPoint | null = null;
  let gatePoint: GeoPoint | null = null;
  let elementText = '';
  let bytesSinceLastTag = 0;
  let depth = 0;

  function rejectXml(cause: string): never {
    throw new FormatError('invalidContent', `invalid XML after ${rows.length} track points: ${cause}`);
  }

  function openElement(qualifiedName: string, getAttributes: () => Record<string, string | undefined>): void {
    bytesSinceLastTag = 0;
    if (++depth > MAX_DEPTH) rejectXml(`elements are nested more than ${MAX_DEPTH} deep`);
    elementText = '';
    if (pointDepth > 0 && qualifiedName !== 'trkpt') return;
    const name = removePrefix(qualifiedName);
    if (name !== 'trkpt' && name !== 'wpt') return;
    const { lat = '', lon = '' } = getAttributes();
    if (name === 'trkpt') {
      pointDepth = depth;
      pointCount++;
      points.startPoint(lat, lon);
    } else waypoint = { latitudeDeg: Number(lat), longitudeDeg: Number(lon) };
  }

  function readMetadataElement(name: string): void {
    if (name === 'gpx') isClosed = true;
    else if (name === 'wpt') waypoint = null;
    else if (name === 'name' && GATE_NAME_PATTERN.test(elementText.trim())) gatePoint ??= waypoint;
    else if (name === 'desc') for (const line of elementText.split(/[\r\n]/)) addMetadataLine(entries, line);
  }

  function closeElement(qualifiedName: string): void {
    if (pointDepth === 0) readMetadataElement(removePrefix(qualifiedName));
    else if (depth > pointDepth) points.setValue(qualifiedName, elementText);
    else {
      pointDepth = 0;
      points.endPoint();
    }
    depth--;
    elementText = '';
  }

  function createParser(): Parser {
    return new Parser()
      .on('openTag', openElement)
      .on('text', (text, decodeEntities) => (elementText += pointDepth > 0 ? text : decodeEntities(text)))
      .on('cdata', (text) => (elementText += text))
      .on('closeTag', closeElement)
      .on('error', ({ message }) => rejectXml(message));
  }

  function skipDamage(): void {
    if (!isClosed) rows.skipDamagedRow();
    [parser, pointDepth, depth] = [null, 0, 0];
  }

  /** Returns the text after the point at which an error occurred. */
  function parseText(wholeText: string): string {
    const startOffset = parser === null ? wholeText.indexOf(POINT_TAG) : 0;
    if (startOffset < 0) return '';
    const text = wholeText.slice(startOffset);
    const firstPointCount = pointCount;
    try {
      (parser ??= createParser().write('<gpx><trk><trkseg>')).write(text);
      return '';
    } catch (error) {
      if (!(error instanceof FormatError) || error.code !== 'invalidContent') throw error;
      firstError ??= error;
      if (rows.length === 0 || ++errorCount > MAX_ERROR_COUNT) throw firstError;
      skipDamage();
      return ['', ...text.split(POINT_TAG).slice(1 + Math.max(1, pointCount - firstPointCount))].join(POINT_TAG);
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
      bytesSinceLastTag += chunk.length;
      parseChunk(chunker.decodeChunk(chunk));
      if (bytesSinceLastTag > MAX_TOKEN_BYTES) rejectXml('a text, comment or attribute does not end');
    },
    finishFile(yieldToEventLoop) {
      if (!isClosed) rows.skipDamagedRow();
      return buildTelemetryFile(
        {
          format: 'gpx',
          columns: points.finishColumns(),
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
