import type { GetAttributes } from 'easysax';

import type { GeoPoint } from '../../telemetry/geodesy';
import { FormatError } from '../formatError';
import { addMetadataLine, type MetadataEntries } from '../table/metadata';
import type { RowBuffer } from '../table/rowBuffer';
import {
  createPointCollector,
  endPoint,
  readPointElement,
  removePrefix,
  startPoint,
  type PointCollector,
} from './pointCollector';

/** Bounds the parser's stack of open elements. */
const MAX_DEPTH = 100;
/** RaceBox stores its start/finish line as a waypoint. */
const GATE_NAME_PATTERN = /^start\W*(finish)?$/i;

/** The part of a file that has been read. */
export interface GpxContent {
  readonly points: PointCollector;
  readonly entries: MetadataEntries;
  gatePoint: GeoPoint | null;
  isClosed: boolean;
  elementCount: number;
  pointCount: number;
  depth: number;
  /** 0 outside a track point. */
  pointDepth: number;
  waypoint: GeoPoint | null;
  elementText: string;
}

export function createGpxContent(rows: RowBuffer): GpxContent {
  return {
    points: createPointCollector(rows),
    entries: new Map(),
    gatePoint: null,
    isClosed: false,
    elementCount: 0,
    pointCount: 0,
    depth: 0,
    pointDepth: 0,
    waypoint: null,
    elementText: '',
  };
}

export function rejectXml({ points }: GpxContent, cause: string): never {
  throw new FormatError('invalidContent', `invalid XML after ${points.rows.length} track points: ${cause}`);
}

export function openElement(content: GpxContent, qualifiedName: string, getAttributes: GetAttributes): void {
  content.elementCount++;
  if (++content.depth > MAX_DEPTH) rejectXml(content, `elements are nested more than ${MAX_DEPTH} deep`);
  content.elementText = '';
  if (content.pointDepth > 0 && qualifiedName !== 'trkpt') return;
  const name = removePrefix(qualifiedName);
  if (name !== 'trkpt' && name !== 'wpt') return;
  const attributes = getAttributes();
  const { lat = '', lon = '' } = attributes === true ? {} : attributes;
  if (name === 'trkpt') {
    content.pointDepth = content.depth;
    content.pointCount++;
    startPoint(content.points, lat, lon);
  } else content.waypoint = { latitudeDeg: Number(lat), longitudeDeg: Number(lon) };
}

function readMetadataElement(content: GpxContent, name: string, text: string): void {
  if (name === 'gpx') content.isClosed = true;
  else if (name === 'wpt') content.waypoint = null;
  else if (name === 'name' && GATE_NAME_PATTERN.test(text.trim())) content.gatePoint ??= content.waypoint;
  else if (name === 'desc') for (const line of text.split(/[\r\n]/)) addMetadataLine(content.entries, line);
}

export function closeElement(content: GpxContent, qualifiedName: string): void {
  const { points, depth, pointDepth, elementText } = content;
  if (pointDepth === 0) readMetadataElement(content, removePrefix(qualifiedName), elementText);
  else if (depth > pointDepth) readPointElement(points, qualifiedName, elementText);
  else {
    content.pointDepth = 0;
    endPoint(points);
  }
  content.depth = depth - 1;
  content.elementText = '';
}
