import type { GeoPoint } from '../../telemetry/geodesy';
import { createChannelCursor, interpolateCursorValue, type ColumnCursor } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns, TelemetryLog } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { assertHasFixes, listExportedChannels } from '../exportedChannels';
import { formatFixed } from '../numberText';
import { flattenName, formatMetadataLines } from '../table/metadata';
import { defineField, encodeLiteral, type NumberField, type TextBuffer } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';
import { appendDateTime } from '../timeText';

interface GpxExport {
  startEpochMs: number;
  fixes: FixColumns;
  channels: { element: NumberField; cursor: ColumnCursor }[];
}

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatPosition({ latitudeDeg, longitudeDeg }: GeoPoint): string {
  return `lat="${formatFixed(latitudeDeg, 7)}" lon="${formatFixed(longitudeDeg, 7)}"`;
}

function defineElement(name: string, decimalCount: number): NumberField {
  return defineField(`<${name}>`, decimalCount, `</${name}>`);
}

const LATITUDE = defineField('<trkpt lat="', 7, '"');
const LONGITUDE = defineField(' lon="', 7, '">');
const TIME_START = encodeLiteral('<time>');
const TIME_END = encodeLiteral('Z</time>');
const POINT_END = encodeLiteral('</trkpt>\n');
const ALTITUDE = defineElement('ele', 1);
const HEADING = defineElement('course', 1);
const SPEED = defineElement('speed', 3);
const ACCURACY = defineElement('ts:accuracy_m', 1);

function formatHead(log: TelemetryLog, sessionName: string): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.0" creator="Trackside" xmlns="http://www.topografix.com/GPX/1/0" xmlns:ts="urn:trackside:gpx:1">',
    ...(log.gate === null ? [] : [`<wpt ${formatPosition(log.gate)}><name>Start/Finish</name></wpt>`]),
    '<trk>',
    `<name>${escapeXml(flattenName(sessionName))}</name>`,
    `<desc>${escapeXml(formatMetadataLines(log, sessionName).join('\n'))}</desc>`,
    '<trkseg>\n',
  ].join('\n');
}

function appendRecord(buffer: TextBuffer, { startEpochMs, fixes, channels }: GpxExport, index: number): void {
  const timeMs = fixes.timeMs[index];
  if (index > 0 && timeMs - fixes.timeMs[index - 1] > MAX_FIX_GAP_MS) buffer.appendText('</trkseg>\n<trkseg>\n');
  buffer.appendField(LATITUDE, fixes.latitudeDeg[index]);
  buffer.appendField(LONGITUDE, fixes.longitudeDeg[index]);
  buffer.appendField(ALTITUDE, fixes.altitudeM[index]);
  buffer.appendLiteral(TIME_START);
  appendDateTime(buffer, startEpochMs + timeMs, 'T');
  buffer.appendLiteral(TIME_END);
  // The schema excludes 360.
  buffer.appendField(HEADING, (Math.round(fixes.headingDeg[index] * 10) % 3600) / 10);
  buffer.appendField(SPEED, fixes.speedKmh[index] / KMH_PER_MPS);
  buffer.appendField(ACCURACY, fixes.accuracyM[index]);
  for (let channelIndex = 0; channelIndex < channels.length; channelIndex++)
    buffer.appendField(channels[channelIndex].element, interpolateCursorValue(channels[channelIndex].cursor, timeMs));
  buffer.appendLiteral(POINT_END);
}

/** One point per fix, in GPX 1.0, because version 1.1 has no element for speed or course. */
export function buildGpxDocument(log: TelemetryLog, sessionName: string): TextDocument {
  assertHasFixes(log, 'GPX');
  const { fixes } = log;
  const channels = listExportedChannels(log).map(({ channel, identifier, decimalCount }) => ({
    element: defineElement(`ts:${identifier}`, decimalCount),
    cursor: createChannelCursor(log, channel),
  }));

  const tail = '</trkseg>\n</trk>\n</gpx>\n';
  return {
    head: formatHead(log, sessionName),
    recordCount: fixes.timeMs.length,
    encodeRecords: createRecordEncoder(appendRecord, { startEpochMs: log.startEpochMs ?? 0, fixes, channels }),
    tail,
  };
}
