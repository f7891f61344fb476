import type { GeoPoint } from '../../telemetry/geodesy';
import { createChannelInterpolator } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { assertHasFixes, listExportedChannels } from '../exportedChannels';
import { formatFixed } from '../numberText';
import { flattenName, formatMetadataLines } from '../table/metadata';
import type { TextBuffer } from '../textBuffer';
import { createRecordEncoder, type TextDocument } from '../textDocument';
import { appendTimeOfDay, createDateFormatter } from '../timeText';

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatPosition({ latitudeDeg, longitudeDeg }: GeoPoint): string {
  return `lat="${formatFixed(latitudeDeg, 7)}" lon="${formatFixed(longitudeDeg, 7)}"`;
}

interface ValueElement {
  openingTag: string;
  closingTag: string;
  decimalCount: number;
}

function defineElement(name: string, decimalCount: number): ValueElement {
  return { openingTag: `<${name}>`, closingTag: `</${name}>`, decimalCount };
}

const ALTITUDE = defineElement('ele', 1);
const HEADING = defineElement('course', 1);
const SPEED = defineElement('speed', 3);
const ACCURACY = defineElement('ts:accuracy_m', 1);

/** Appends nothing for NaN. */
function appendElement(buffer: TextBuffer, element: ValueElement, value: number): void {
  if (Number.isNaN(value)) return;
  buffer.appendText(element.openingTag);
  buffer.appendFixed(value, element.decimalCount);
  buffer.appendText(element.closingTag);
}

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

/** One point per fix, in GPX 1.0, because version 1.1 has no element for speed or course. */
export function buildGpxDocument(log: TelemetryLog, sessionName: string): TextDocument {
  assertHasFixes(log, 'GPX');
  const { fixes } = log;
  const formatDate = createDateFormatter();
  const channels = listExportedChannels(log).map(({ channel, identifier, decimalCount }) => ({
    element: defineElement(`ts:${identifier}`, decimalCount),
    interpolate: createChannelInterpolator(log, channel),
  }));

  function appendRecord(buffer: TextBuffer, index: number): void {
    const timeMs = fixes.timeMs[index];
    const epochMs = (log.startEpochMs ?? 0) + timeMs;
    if (index > 0 && timeMs - fixes.timeMs[index - 1] > MAX_FIX_GAP_MS) buffer.appendText('</trkseg>\n<trkseg>\n');
    buffer.appendText('<trkpt lat="');
    buffer.appendFixed(fixes.latitudeDeg[index], 7);
    buffer.appendText('" lon="');
    buffer.appendFixed(fixes.longitudeDeg[index], 7);
    buffer.appendText('">');
    appendElement(buffer, ALTITUDE, fixes.altitudeM[index]);
    buffer.appendText('<time>');
    buffer.appendText(formatDate(epochMs));
    buffer.appendText('T');
    appendTimeOfDay(buffer, epochMs, ':');
    buffer.appendText('Z</time>');
    // The schema excludes 360.
    appendElement(buffer, HEADING, (Math.round(fixes.headingDeg[index] * 10) % 3600) / 10);
    appendElement(buffer, SPEED, fixes.speedKmh[index] / KMH_PER_MPS);
    appendElement(buffer, ACCURACY, fixes.accuracyM[index]);
    for (const { element, interpolate } of channels) appendElement(buffer, element, interpolate(timeMs) ?? NaN);
    buffer.appendText('</trkpt>\n');
  }

  const tail = '</trkseg>\n</trk>\n</gpx>\n';
  return {
    head: formatHead(log, sessionName),
    recordCount: fixes.timeMs.length,
    encodeRecords: createRecordEncoder(appendRecord),
    tail,
  };
}
