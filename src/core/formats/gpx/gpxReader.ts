import { Parser } from 'saxen';

import type { GeoPoint } from '../../telemetry/geodesy';
import { FormatError } from '../formatError';
import type { LogReader } from '../logReader';
import { orientGate } from '../table/loggedGate';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import { MPS } from '../table/quantities';
import { buildTelemetryFile } from '../table/telemetryFile';
import { createTextChunker } from '../textChunker';
import { createPointCollector } from './pointCollector';

const GREATER_THAN = 62;
/** The parser buffers an incomplete token, and scans it again with each chunk. */
const MAX_TOKEN_BYTES = 2_000_000;
/** Bounds the parser's stack of open elements. */
const MAX_DEPTH = 100;
/** RaceBox stores its start/finish line as a waypoint. */
const GATE_NAME_PATTERN = /^start\W*(finish)?$/i;

/** Reads GPX 1.0 and 1.1. The points of every track and segment are joined. */
export function createGpxReader(): LogReader {
  const chunker = createTextChunker((bytes) => bytes.lastIndexOf(GREATER_THAN));
  const parser = new Parser();
  const points = createPointCollector();
  const entries: MetadataEntries = new Map();
  let isInTrackPoint = false;
  let waypoint: GeoPoint | null = null;
  let gatePoint: GeoPoint | null = null;
  let elementText = '';
  let bytesSinceLastTag = 0;
  let depth = 0;
  const removePrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

  function rejectXml(cause: string): never {
    throw new FormatError('invalidContent', `invalid XML after ${points.getPointCount()} track points: ${cause}`);
  }

  parser.on('openTag', (qualifiedName, getAttributes) => {
    bytesSinceLastTag = 0;
    if (++depth > MAX_DEPTH) rejectXml(`elements are nested more than ${MAX_DEPTH} deep`);
    const name = removePrefix(qualifiedName);
    elementText = '';
    if (name !== 'trkpt' && name !== 'wpt') return;
    const { lat = '', lon = '' } = getAttributes();
    isInTrackPoint = name === 'trkpt';
    if (isInTrackPoint) points.startPoint(lat, lon);
    else waypoint = { latitudeDeg: Number(lat), longitudeDeg: Number(lon) };
  });
  parser.on('text', (text, decodeEntities) => (elementText += isInTrackPoint ? text : decodeEntities(text)));
  parser.on('cdata', (text) => (elementText += text));
  parser.on('closeTag', (qualifiedName) => {
    depth--;
    const name = removePrefix(qualifiedName);
    if (name === 'trkpt') isInTrackPoint = false;
    else if (isInTrackPoint) points.setValue(name, elementText);
    else if (name === 'wpt') waypoint = null;
    else if (name === 'name' && GATE_NAME_PATTERN.test(elementText.trim())) gatePoint ??= waypoint;
    else if (name === 'desc') for (const line of elementText.split(/[\r\n]/)) addMetadataLine(entries, line);
    elementText = '';
  });
  parser.on('error', ({ message }) => rejectXml(message));

  return {
    pushChunk(chunk) {
      bytesSinceLastTag += chunk.length;
      parser.write(chunker.decodeChunk(chunk));
      if (bytesSinceLastTag > MAX_TOKEN_BYTES) rejectXml('a text, comment or attribute does not end');
    },
    finishFile(yieldToEventLoop) {
      parser.write(chunker.decodeRemainder()).end();
      return buildTelemetryFile(
        {
          format: 'gpx',
          columns: points.finishColumns(),
          entries,
          usualSpeedUnit: MPS,
          findGate: (fixes) => gatePoint && orientGate(fixes, gatePoint),
        },
        yieldToEventLoop,
      );
    },
  };
}
