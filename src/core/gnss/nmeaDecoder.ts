import { GPS } from 'gps';

import { convertToFiniteOrNull } from '../runtime/finiteNumber';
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

type RmcSentence = ReturnType<typeof GPS.parsers.RMC>;
type GgaSentence = ReturnType<typeof GPS.parsers.GGA>;

/** The sentences that share one measurement time. */
interface Epoch {
  timeOfDayMs: number;
  rmc: RmcSentence | null;
  gga: GgaSentence | null;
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

/** `body` is the text between `$` and `*`. */
export function computeNmeaChecksum(body: string): number {
  let checksum = 0;
  for (let index = 0, { length } = body; index < length; index++) checksum ^= body.charCodeAt(index);
  return checksum;
}

/** `GPS.Parse` copies each result into an object of a new V8 hidden class, which takes three times as long. */
function parseSentence<Sentence>(
  text: string,
  parseFields: (text: string, fields: string[]) => Sentence,
): Sentence | null {
  const body = text.slice(1, -3);
  const checksumText = text.slice(-2);
  if (!/^[\da-f]{2}$/i.test(checksumText) || computeNmeaChecksum(body) !== parseInt(checksumText, 16)) return null;
  const fields = body.split(',');
  fields.push(checksumText);
  try {
    return parseFields(text, fields);
  } catch {
    // It throws on a wrong field count or an unknown enumeration value.
    return null;
  }
}

/** The shortest signed interval between two times of day, so that midnight is crossed correctly. */
function subtractTimesOfDay(laterMs: number, earlierMs: number): number {
  const differenceMs = laterMs - earlierMs;
  return differenceMs - Math.round(differenceMs / MS_PER_DAY) * MS_PER_DAY;
}

/**
 * Decodes NMEA 0183 from a receiver or a log file. RMC and GGA of any talker are joined by time, in either order.
 * Only RMC has a date, so positions before the first valid RMC are skipped.
 */
export function createNmeaDecoder(onFix: (fix: RawFix) => void): NmeaDecoder {
  let epoch: Epoch | null = null;
  let lastGga: { sentence: GgaSentence; timeOfDayMs: number } | null = null;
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

  function handleSentence(sentence: RmcSentence | GgaSentence): void {
    sentenceCount++;
    const timeOfDayMs = (sentence.time?.getTime() ?? NaN) % MS_PER_DAY;
    if (Number.isNaN(timeOfDayMs)) return;
    if (epoch?.timeOfDayMs !== timeOfDayMs) {
      flush();
      isGgaExpected = epoch?.gga !== null;
      epoch = { timeOfDayMs, rmc: null, gga: null, isEmitted: false };
    }
    if ('status' in sentence) {
      epoch.rmc = sentence;
    } else {
      epoch.gga = sentence;
      lastGga = sentence.quality === null ? null : { sentence, timeOfDayMs };
    }
    if (epoch.rmc !== null && (epoch.gga !== null || !isGgaExpected)) flush();
  }

  function pushSentence(text: string): boolean {
    const type = text.slice(3, 6);
    if (type !== 'RMC' && type !== 'GGA') return true;
    const sentence = type === 'RMC' ? parseSentence(text, GPS.parsers.RMC) : parseSentence(text, GPS.parsers.GGA);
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
