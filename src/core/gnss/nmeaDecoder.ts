import { GPS, type GGA, type RMC } from 'gps';

import { isValidPosition } from '../telemetry/geodesy';
import type { RawFix } from './ports';

const DOLLAR_SIGN = 0x24;
const ASTERISK = 0x2a;
/** The standard allows 82 bytes; high-precision receivers exceed that. */
const MAX_SENTENCE_BYTES = 160;
const MS_PER_DAY = 86_400_000;
/** Some receivers send GGA less often than RMC. Its altitude and HDOP apply to fixes up to this much later. */
const MAX_GGA_AGE_MS = 2000;
/** NMEA reports no accuracy in meters. This is a consumer receiver's nominal horizontal error at an HDOP of 1. */
const ACCURACY_M_PER_HDOP = 2.5;

interface NmeaDecoder {
  /** `bytes` can end anywhere. */
  pushBytes: (bytes: Uint8Array) => void;
  /** Takes one `$…*hh`. Returns false for an RMC or GGA sentence that is invalid. */
  pushSentence: (text: string) => boolean;
  /** Call at the end of the input: the last fix may be waiting for its second sentence. */
  flush: () => void;
  /** RMC and GGA sentences with a valid checksum, with or without a position. */
  getSentenceCount: () => number;
}

/** The sentences that share one measurement time. */
interface Epoch {
  timeOfDayMs: number;
  rmc: RMC | null;
  gga: GGA | null;
  isEmitted: boolean;
}

/** Passes on each `$…*hh`. A `$` always starts a sentence, so a truncated one corrupts no other. */
function createSentenceSplitter(onSentence: (text: string) => void): NmeaDecoder['pushBytes'] {
  const characterCodes: number[] = [];
  let length = 0;
  return (bytes) => {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index];
      if (byte === DOLLAR_SIGN) length = 0;
      else if (length === 0) continue;
      characterCodes[length++] = byte;
      if (length > 3 && characterCodes[length - 3] === ASTERISK) {
        const text = String.fromCharCode.apply(null, characterCodes.slice(0, length));
        length = 0;
        onSentence(text);
      } else if (length === MAX_SENTENCE_BYTES) {
        length = 0;
      }
    }
  };
}

function parsePositionSentence(text: string): RMC | GGA | null {
  try {
    const sentence = GPS.Parse(text);
    return sentence !== false && sentence.valid ? (sentence as RMC | GGA) : null;
  } catch {
    // GPS.Parse throws on a wrong field count or an unknown enumeration value.
    return null;
  }
}

/** The shortest signed interval between two times of day, so that midnight is crossed correctly. */
function subtractTimesOfDay(laterMs: number, earlierMs: number): number {
  const differenceMs = laterMs - earlierMs;
  return differenceMs - Math.round(differenceMs / MS_PER_DAY) * MS_PER_DAY;
}

function convertToFiniteOrNull(value: number | null | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/**
 * Decodes NMEA 0183 from a receiver or a log file. RMC and GGA of any talker are joined by time, in either order.
 * Only RMC has a date, so positions before the first valid RMC are skipped.
 */
export function createNmeaDecoder(onFix: (fix: RawFix) => void): NmeaDecoder {
  let epoch: Epoch | null = null;
  let lastGga: { sentence: GGA; timeOfDayMs: number } | null = null;
  let isGgaExpected = true;
  let lastFixEpochMs = NaN;
  let sentenceCount = 0;

  function buildFix({ timeOfDayMs, rmc, gga }: Epoch): RawFix | null {
    const position = rmc ?? gga;
    const latitudeDeg = position?.lat ?? NaN;
    const longitudeDeg = position?.lon ?? NaN;
    const epochMs = rmc?.time?.getTime() ?? lastFixEpochMs + subtractTimesOfDay(timeOfDayMs, lastFixEpochMs);
    const hasFix = rmc === null ? gga?.quality !== null : rmc.status === 'active';
    if (!hasFix || !isValidPosition(latitudeDeg, longitudeDeg) || Number.isNaN(epochMs)) return null;
    const isGgaRecent = Math.abs(subtractTimesOfDay(timeOfDayMs, lastGga?.timeOfDayMs ?? NaN)) <= MAX_GGA_AGE_MS;
    const recentGga = isGgaRecent ? lastGga?.sentence : undefined;
    return {
      epochMs,
      latitudeDeg,
      longitudeDeg,
      altitudeM: convertToFiniteOrNull(recentGga?.alt),
      speedKmh: convertToFiniteOrNull(rmc?.speed),
      headingDeg: convertToFiniteOrNull(rmc?.track),
      accuracyM: convertToFiniteOrNull((recentGga?.hdop ?? NaN) * ACCURACY_M_PER_HDOP),
    };
  }

  function flush(): void {
    if (epoch === null || epoch.isEmitted) return;
    epoch.isEmitted = true;
    const fix = buildFix(epoch);
    if (fix === null) return;
    lastFixEpochMs = fix.epochMs;
    onFix(fix);
  }

  function handleSentence(sentence: RMC | GGA): void {
    sentenceCount++;
    const timeOfDayMs = (sentence.time?.getTime() ?? NaN) % MS_PER_DAY;
    if (Number.isNaN(timeOfDayMs)) return;
    if (epoch?.timeOfDayMs !== timeOfDayMs) {
      flush();
      isGgaExpected = epoch?.gga !== null;
      epoch = { timeOfDayMs, rmc: null, gga: null, isEmitted: false };
    }
    if (sentence.type === 'RMC') {
      epoch.rmc = sentence;
    } else {
      epoch.gga = sentence;
      lastGga = sentence.quality === null ? null : { sentence, timeOfDayMs };
    }
    if (epoch.rmc !== null && (epoch.gga !== null || !isGgaExpected)) flush();
  }

  function pushSentence(text: string): boolean {
    if (!text.startsWith('RMC', 3) && !text.startsWith('GGA', 3)) return true;
    const sentence = parsePositionSentence(text);
    if (sentence !== null) handleSentence(sentence);
    return sentence !== null;
  }

  return {
    pushBytes: createSentenceSplitter(pushSentence),
    pushSentence,
    flush,
    getSentenceCount: () => sentenceCount,
  };
}
