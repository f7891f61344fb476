import type { GeoPoint } from '../../telemetry/geodesy';
import { createChannelInterpolator } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { KMH_PER_MPS } from '../../telemetry/units';
import { assertHasFixes, listExportedChannels } from '../exportedChannels';
import { formatFixed } from '../numberText';
import { flattenName, formatMetadataLines } from '../table/metadata';
import type { TextDocument } from '../textDocument';
import { createDateTimeFormatter } from '../timeText';

function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function formatPosition({ latitudeDeg, longitudeDeg }: GeoPoint): string {
  return `lat="${formatFixed(latitudeDeg, 7)}" lon="${formatFixed(longitudeDeg, 7)}"`;
}

/** Empty for NaN. */
function formatElement(name: string, value: number, decimalCount: number): string {
  return Number.isNaN(value) ? '' : `<${name}>${formatFixed(value, decimalCount)}</${name}>`;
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
  const formatDateTime = createDateTimeFormatter('T');
  const channels = listExportedChannels(log).map(({ channel, identifier, decimalCount }) => ({
    name: `ts:${identifier}`,
    decimalCount,
    interpolate: createChannelInterpolator(log, channel),
  }));

  function formatRecord(index: number): string {
    const timeMs = fixes.timeMs[index];
    let text =
      (index > 0 && timeMs - fixes.timeMs[index - 1] > MAX_FIX_GAP_MS ? '</trkseg>\n<trkseg>\n' : '') +
      `<trkpt ${formatPosition({ latitudeDeg: fixes.latitudeDeg[index], longitudeDeg: fixes.longitudeDeg[index] })}>` +
      formatElement('ele', fixes.altitudeM[index], 1) +
      `<time>${formatDateTime((log.startEpochMs ?? 0) + timeMs)}Z</time>` +
      // The schema excludes 360.
      formatElement('course', (Math.round(fixes.headingDeg[index] * 10) % 3600) / 10, 1) +
      formatElement('speed', fixes.speedKmh[index] / KMH_PER_MPS, 3) +
      formatElement('ts:accuracy_m', fixes.accuracyM[index], 1);
    for (const { name, decimalCount, interpolate } of channels) {
      text += formatElement(name, interpolate(timeMs) ?? NaN, decimalCount);
    }
    return `${text}</trkpt>\n`;
  }

  const tail = '</trkseg>\n</trk>\n</gpx>\n';
  return { head: formatHead(log, sessionName), recordCount: fixes.timeMs.length, formatRecord, tail };
}
