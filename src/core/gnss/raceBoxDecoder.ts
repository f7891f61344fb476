import { KMH_PER_MPS } from '../telemetry/units';
import type { RawFix } from './ports';

/** Sync bytes, class FF, id 01 and a payload length of 80: the live data message. */
export const RACEBOX_HEADER = Uint8Array.of(0xb5, 0x62, 0xff, 0x01, 0x50, 0x00);
export const RACEBOX_FRAME_BYTES = 88;

/** Offsets from the start of the payload. Every field is little-endian. */
export const RACEBOX_OFFSETS = {
  year: 4,
  /** Followed by day, hour, minute and second, one byte each. */
  month: 6,
  validityFlags: 11,
  nanoseconds: 16,
  fixType: 20,
  fixFlags: 21,
  longitude: 24,
  latitude: 28,
  seaLevelAltitude: 36,
  horizontalAccuracy: 40,
  speed: 48,
  heading: 52,
  positionFlags: 66,
  checksum: 80,
} as const;

const FIX_TYPE_3D = 3;
const DATE_AND_TIME_VALID = 0b11;

interface RaceBoxDecoder {
  /** `bytes` can end anywhere. */
  pushBytes: (bytes: Uint8Array) => void;
  /** Frames with a valid checksum, with or without a position. */
  getFrameCount: () => number;
}

/** The 8-bit Fletcher checksum from the class to the end of the payload, as a little-endian 16-bit value. */
export function computeRaceBoxChecksum(frame: Uint8Array): number {
  let sumA = 0;
  let sumB = 0;
  // The 84 bytes are summed four at a time, because the loop's own overhead dominates on Hermes.
  for (let index = 2; index < RACEBOX_FRAME_BYTES - 2; index += 4) {
    sumB += sumA += frame[index];
    sumB += sumA += frame[index + 1];
    sumB += sumA += frame[index + 2];
    sumB += sumA += frame[index + 3];
  }
  return (sumA & 0xff) | ((sumB & 0xff) << 8);
}

function readFix(payload: DataView): RawFix | null {
  const offsets = RACEBOX_OFFSETS;
  const isValid =
    payload.getUint8(offsets.fixType) === FIX_TYPE_3D &&
    (payload.getUint8(offsets.fixFlags) & 1) === 1 &&
    (payload.getUint8(offsets.positionFlags) & 1) === 0 &&
    (payload.getUint8(offsets.validityFlags) & DATE_AND_TIME_VALID) === DATE_AND_TIME_VALID;
  if (!isValid) return null;
  const secondEpochMs = Date.UTC(
    payload.getUint16(offsets.year, true),
    payload.getUint8(offsets.month) - 1,
    payload.getUint8(offsets.month + 1),
    payload.getUint8(offsets.month + 2),
    payload.getUint8(offsets.month + 3),
    payload.getUint8(offsets.month + 4),
  );
  return {
    epochMs: secondEpochMs + Math.round(payload.getInt32(offsets.nanoseconds, true) / 1e6),
    latitudeDeg: payload.getInt32(offsets.latitude, true) / 1e7,
    longitudeDeg: payload.getInt32(offsets.longitude, true) / 1e7,
    altitudeM: payload.getInt32(offsets.seaLevelAltitude, true) / 1000,
    speedKmh: (payload.getInt32(offsets.speed, true) / 1000) * KMH_PER_MPS,
    headingDeg: payload.getInt32(offsets.heading, true) / 1e5,
    accuracyM: payload.getUint32(offsets.horizontalAccuracy, true) / 1000,
  };
}

/** Decodes the live data of a RaceBox Mini, Mini S or Micro (protocol revision 8), and skips other messages. */
export function createRaceBoxDecoder(onFix: (fix: RawFix) => void): RaceBoxDecoder {
  const frame = new Uint8Array(RACEBOX_FRAME_BYTES);
  const headerLength = RACEBOX_HEADER.length;
  const payload = new DataView(frame.buffer, headerLength);
  let length = 0;
  let frameCount = 0;

  function hasHeader(): boolean {
    for (let index = 0; index < headerLength; index++) if (frame[index] !== RACEBOX_HEADER[index]) return false;
    return true;
  }

  function completeFrame(): void {
    length = 0;
    // After a lost notification, the next frame starts inside this one.
    if (computeRaceBoxChecksum(frame) !== payload.getUint16(RACEBOX_OFFSETS.checksum, true)) {
      return pushBytes(frame.slice(headerLength));
    }
    frameCount++;
    const fix = readFix(payload);
    if (fix !== null) onFix(fix);
  }

  function pushBytes(bytes: Uint8Array): void {
    if (length === 0 && bytes.length === RACEBOX_FRAME_BYTES) {
      // Fast path for a notification that is one whole frame.
      frame.set(bytes);
      if (hasHeader()) return completeFrame();
    }
    let offset = 0;
    while (offset < bytes.length) {
      if (length < headerLength) {
        const byte = bytes[offset++];
        if (byte !== RACEBOX_HEADER[length]) length = 0;
        if (byte === RACEBOX_HEADER[length]) frame[length++] = byte;
      } else {
        const part = bytes.subarray(offset, offset + RACEBOX_FRAME_BYTES - length);
        frame.set(part, length);
        offset += part.length;
        length += part.length;
        if (length === RACEBOX_FRAME_BYTES) completeFrame();
      }
    }
  }

  return { pushBytes, getFrameCount: () => frameCount };
}
