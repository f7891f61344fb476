import { parseDecimal } from './numberText';

const ISO_MINUTE_PATTERN = /^(\d{4})[-/](\d\d)[-/](\d\d)[T ]([01]?\d|2[0-3]):([0-5]\d):/i;
const ISO_SECOND_PATTERN = /^((?:[0-5]\d|60)(?:[.,]\d+)?) ?(?:Z|UTC|([+-]\d\d(?::?\d\d)?))?$/i;
const CLOCK_TIME_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:[.,]\d+)?)(?:\s?([ap])m)?$/i;
/** A time of day within a longer text, and its zone. A zone's abbreviation is ambiguous, so it means local time. */
const TIME_OF_DAY_PATTERN =
  /(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?(?:\s?([ap])\.?m\b)?(?: ?((?:z\b|utc|gmt)?(?:[+-]\d\d:?(?:\d\d)?)?)(?:[a-z]{1,4}t\b(?= \d{4}))?)/;
/** English, German, French, Italian, Spanish, Portuguese, Dutch, the Scandinavian languages and Polish. */
const MONTH_PATTERNS = [
  /^(j[aä]n|gen|ene|sty)/,
  /^(f[eé][bv]|lut)/,
  /^(m[aä]r|maa|mrt|mrz)/,
  /^(a[pvb]r|kwi)/,
  /^(ma[yigj]|mei)/,
  /^(jun|juin|giu|cze)/,
  /^(jul|juil|lug|lip)/,
  /^(aug|ao[uû]|ago|sie)/,
  /^(se[pt]|wrz)/,
  /^(o[cktu]t|paź)/,
  /^(nov|lis)/,
  /^(d[eéi][czs]|gru)/,
];
/** A longer text is not a date, and would make the patterns slow. */
const MAX_DATE_LENGTH = 100;

export interface DateTime {
  epochMs: number;
  /** True for a time without a zone, which is read as UTC. */
  isLocal: boolean;
  /** Null unless the text has a numeric zone. */
  utcOffsetMin: number | null;
}

function parseSecondsMs(text = '0'): number {
  return Math.round(parseDecimal(text.replace(',', '.')) * 1000);
}

/** `halfDay` is "a" or "p" on a 12-hour clock. */
function computeClockTimeMs([, hours = '0', minutes = '0', seconds, halfDay]: readonly (string | undefined)[]): number {
  const hour = halfDay === undefined ? Number(hours) : (Number(hours) % 12) + (halfDay.toLowerCase() === 'p' ? 12 : 0);
  return (hour * 60 + Number(minutes)) * 60_000 + parseSecondsMs(seconds);
}

/** The numeric zone at the end of an ISO 8601 time, as local time minus UTC. */
export function parseUtcOffsetMin(text: string): number | null {
  const match = /([+-])(\d\d):?(\d\d)?$/.exec(text);
  if (match === null) return null;
  const offsetMin = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? 0 - offsetMin : offsetMin;
}

/** NaN for a day that the month does not have. */
function computeDateMs(year: number, month: number, day: number): number {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() : NaN;
}

/** Consecutive rows nearly always have the same date, hour and minute. */
let cachedMinute = { text: '1970-01-01T00:00:', epochMs: 0 };

/** Returns epoch milliseconds, or NaN. Unlike `Date.parse`, it reads a time without a zone as UTC. */
export function parseIsoTimeMs(text: string): number {
  if (text.indexOf(cachedMinute.text) !== 0) {
    const match = ISO_MINUTE_PATTERN.exec(text);
    if (match === null) return NaN;
    const [, year, month, day, hour, minute] = match.map(Number);
    cachedMinute = { text: match[0], epochMs: computeDateMs(year, month, day) + (hour * 60 + minute) * 60_000 };
  }
  const seconds = text[text.length - 1] === 'Z' ? parseDecimal(text.slice(cachedMinute.text.length, -1)) : NaN;
  if (seconds >= 0 && seconds < 60) return cachedMinute.epochMs + Math.round(seconds * 1000);
  const match = ISO_SECOND_PATTERN.exec(text.slice(cachedMinute.text.length));
  if (match === null) return NaN;
  return cachedMinute.epochMs + parseSecondsMs(match[1]) - (match[2] ? (parseUtcOffsetMin(match[2]) ?? 0) * 60_000 : 0);
}

/** `h:mm:ss.f`, `m:ss.f` or `s.f`. Returns NaN for any other text. */
export function parseClockTimeMs(text: string): number {
  const match = CLOCK_TIME_PATTERN.exec(text);
  return match === null ? NaN : computeClockTimeMs(match);
}

function parseMonth(name: string): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name)) + 1;
}

function parseDateMs(text: string, isDayFirst: boolean): number {
  const yearFirst = /\b(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)/.exec(text)?.map(Number);
  if (yearFirst !== undefined) return computeDateMs(yearFirst[1], yearFirst[2], yearFirst[3]);
  const yearLast = /\b(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b/.exec(text);
  if (yearLast !== null) {
    const [, first, , second, year] = yearLast.map(Number);
    if (second > 12) return computeDateMs(year, first, second);
    return isDayFirst || yearLast[2] === '.' || first > 12 || first === second
      ? computeDateMs(year, second, first)
      : NaN;
  }
  const words = text.replace(/\bde\b/g, '').replace(/[-\s.,/]+/g, ' ');
  const dayFirst = /\b(\d\d?) ([^\d ]{3,}) (\d{4}|\d\d)\b/.exec(words);
  if (dayFirst !== null) return computeDateMs(Number(dayFirst[3]), parseMonth(dayFirst[2]), Number(dayFirst[1]));
  const monthFirst = /([^\d ]{3,}) (\d\d?)(?:st|nd|rd|th)? (\d{4})\b/.exec(words);
  return monthFirst === null
    ? NaN
    : computeDateMs(Number(monthFirst[3]), parseMonth(monthFirst[1]), Number(monthFirst[2]));
}

/**
 * Reads a date with an optional time, such as "domenica 19 giugno 2022 15:42", "31/12/2025 @ 02:54", "09-MAY-26" or
 * "Sat May 09 11:00:00 GMT+01:00 2026". Returns null for no date, and for one like 03/04/2026 unless `isDayFirst`.
 */
export function parseDateTime(text: string, isDayFirst = false): DateTime | null {
  const lowercaseText = text.slice(0, MAX_DATE_LENGTH).toLowerCase();
  const match = TIME_OF_DAY_PATTERN.exec(lowercaseText);
  const dateMs = parseDateMs(lowercaseText.replace(TIME_OF_DAY_PATTERN, ' '), isDayFirst);
  if (Number.isNaN(dateMs) || Number(match?.[1]) > 23 || Number(match?.[2]) > 59) return null;
  const zone = match?.[5] ?? '';
  const utcOffsetMin = parseUtcOffsetMin(zone);
  return {
    epochMs: dateMs + computeClockTimeMs(match ?? []) - (utcOffsetMin ?? 0) * 60_000,
    isLocal: zone === '',
    utcOffsetMin,
  };
}
