import { computeNmeaChecksum } from '../../src/core/gnss/nmeaDecoder';
import type { RawFix } from '../../src/core/gnss/ports';
import {
  computeRaceBoxChecksum,
  RACEBOX_FRAME_BYTES,
  RACEBOX_HEADER,
  RACEBOX_OFFSETS,
} from '../../src/core/gnss/raceBoxDecoder';
import { padInteger } from '../../src/core/telemetry/formatting';
import { KMH_PER_MPS } from '../../src/core/telemetry/units';

const KMH_PER_KNOT = 1.852;
const DEFAULT_ACCURACY_M = 0.9;

export function encodeRaceBoxFrame(fix: RawFix): Uint8Array {
  const frame = new Uint8Array(RACEBOX_FRAME_BYTES);
  const payload = new DataView(frame.buffer, RACEBOX_HEADER.length);
  const offsets = RACEBOX_OFFSETS;
  const date = new Date(fix.epochMs);
  frame.set(RACEBOX_HEADER);
  payload.setUint16(offsets.year, date.getUTCFullYear(), true);
  frame.set(
    [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours(), date.getUTCMinutes(), date.getUTCSeconds()],
    RACEBOX_HEADER.length + offsets.month,
  );
  payload.setUint8(offsets.validityFlags, 0b111);
  payload.setInt32(offsets.nanoseconds, date.getUTCMilliseconds() * 1e6, true);
  payload.setUint8(offsets.fixType, 3);
  payload.setUint8(offsets.fixFlags, 1);
  payload.setInt32(offsets.longitude, Math.round(fix.longitudeDeg * 1e7), true);
  payload.setInt32(offsets.latitude, Math.round(fix.latitudeDeg * 1e7), true);
  payload.setInt32(offsets.seaLevelAltitude, Math.round((fix.altitudeM ?? 0) * 1000), true);
  payload.setUint32(offsets.horizontalAccuracy, Math.round((fix.accuracyM ?? DEFAULT_ACCURACY_M) * 1000), true);
  payload.setInt32(offsets.speed, Math.round(((fix.speedKmh ?? 0) / KMH_PER_MPS) * 1000), true);
  payload.setInt32(offsets.heading, Math.round((fix.headingDeg ?? 0) * 1e5), true);
  payload.setUint16(offsets.checksum, computeRaceBoxChecksum(frame), true);
  return frame;
}

/** Adds `$`, the checksum and CRLF. */
export function formatNmeaSentence(body: string): string {
  return `$${body}*${computeNmeaChecksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function formatCoordinate(valueDeg: number, degreeDigitCount: number, hemispheres: 'NS' | 'EW'): string {
  const totalMinutes = Math.round(Math.abs(valueDeg) * 60e5) / 1e5;
  const degrees = padInteger(Math.floor(totalMinutes / 60), degreeDigitCount);
  return `${degrees}${(totalMinutes % 60).toFixed(5).padStart(8, '0')},${hemispheres[Number(valueDeg < 0)]}`;
}

/** RMC and then GGA, as a u-blox receiver sends them. */
export function formatNmeaFix(fix: RawFix): [rmc: string, gga: string] {
  const [year, month, day, ...timeFields] = new Date(fix.epochMs).toISOString().split(/[-T:Z]/);
  const [date, time] = [day + month + year.slice(2), timeFields.join('')];
  const position = `${formatCoordinate(fix.latitudeDeg, 2, 'NS')},${formatCoordinate(fix.longitudeDeg, 3, 'EW')}`;
  const speedKnots = fix.speedKmh === null ? '' : (fix.speedKmh / KMH_PER_KNOT).toFixed(3);
  return [
    formatNmeaSentence(`GNRMC,${time},A,${position},${speedKnots},${fix.headingDeg?.toFixed(2) ?? ''},${date},,,A`),
    formatNmeaSentence(`GNGGA,${time},${position},1,12,0.80,${fix.altitudeM?.toFixed(1) ?? ''},M,47.0,M,,`),
  ];
}
