import { padInteger } from '../telemetry/formatting';

const ISO_TIME_PATTERN =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d?):(\d\d):(\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d(?::?\d\d)?))?$/i;
const CLOCK_TIME_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d+)(?:[.,](\d+))?$/;
const MONTH_PREFIXES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TWO_DIGIT_TEXTS = Array.from({ length: 100 }, (_, value) => padInteger(value, 2));
const THREE_DIGIT_TEXTS = Array.from({ length: 1000 }, (_, value) => padInteger(value, 3));

export const MS_PER_DAY = 86_400_000;

function parseFractionMs(digits = '0'): number {
  return Math.round(Number(`0.${digits}`) * 1000);
}

/** The numeric zone at the end of an ISO 8601 time, as local time minus UTC. */
export function parseUtcOffsetMin(text: string): number | null {
  const match = /([+-])(\d\d):?(\d\d)?$/.exec(text);
  if (match === null) return null;
  const offsetMin = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? 0 - offsetMin : offsetMin;
}

/** Returns epoch milliseconds, or NaN. Unlike `Date.parse`, it reads a time without a zone as UTC. */
export function parseIsoTimeMs(text: string): number {
  if (text.length === 24 && text[10] === 'T' && text[19] === '.' && text[23] === 'Z') return Date.parse(text);
  const match = ISO_TIME_PATTERN.exec(text);
  if (match === null) return NaN;
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map(Number);
  const utcMinute = minute - (parseUtcOffsetMin(match[8] ?? '') ?? 0);
  return Date.UTC(year, month - 1, day, hour, utcMinute, second, parseFractionMs(match[7]));
}

/** `h:mm:ss.f`, `m:ss.f` or `s.f`. Returns NaN for any other text. */
export function parseClockTimeMs(text: string): number {
  const match = CLOCK_TIME_PATTERN.exec(text);
  if (match === null) return NaN;
  const minutes = Number(match[1] ?? 0) * 60 + Number(match[2] ?? 0);
  return (minutes * 60 + Number(match[3])) * 1000 + parseFractionMs(match[4]);
}

function parseDateMs(text: string, isDayFirst: boolean): number {
  const yearFirst = /\b(\d{4})[-/.](\d\d?)[-/.](\d\d?)/.exec(text)?.map(Number);
  if (yearFirst !== undefined) return Date.UTC(yearFirst[1], yearFirst[2] - 1, yearFirst[3]);
  const yearLast = /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4})/.exec(text)?.map(Number);
  if (yearLast !== undefined) {
    const [, first, second, year] = yearLast;
    if (second > 12) return Date.UTC(year, first - 1, second);
    return isDayFirst || first > 12 || first === second ? Date.UTC(year, second - 1, first) : NaN;
  }
  const monthIndex = MONTH_PREFIXES.findIndex((prefix) => text.toLowerCase().includes(prefix));
  const dayAndYear = /\b(\d\d?)\b\D+(\d{4})\b/.exec(text)?.map(Number);
  return monthIndex < 0 || dayAndYear === undefined ? NaN : Date.UTC(dayAndYear[2], monthIndex, dayAndYear[1]);
}

/**
 * Reads a header's date and time of day as UTC, such as "Sunday, June 19, 2022 3:42 PM" or "31/12/2025 @ 02:54".
 * Returns null for no date, and for one like 03/04/2026 unless `isDayFirst`.
 */
export function parseHeaderTimeMs(text: string, isDayFirst: boolean): number | null {
  const dateMs = parseDateMs(text, isDayFirst);
  if (Number.isNaN(dateMs)) return null;
  const match = /(\d\d?):(\d\d)(?::(\d\d))?\s?([ap]m)?/.exec(text.toLowerCase());
  if (match === null) return dateMs;
  const hour = match[4] === undefined ? Number(match[1]) : (Number(match[1]) % 12) + (match[4] === 'pm' ? 12 : 0);
  return dateMs + ((hour * 60 + Number(match[2])) * 60 + Number(match[3] ?? 0)) * 1000;
}

/** `HH:MM:SS.mmm` for a `timeMs` of 0 or more. Truncates. */
export function formatClockTime(timeMs: number, decimalSeparator: ',' | '.', fieldSeparator = ':'): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  return (
    (TWO_DIGIT_TEXTS[hours] ?? hours) +
    (fieldSeparator + TWO_DIGIT_TEXTS[totalMinutes % 60]) +
    (fieldSeparator + TWO_DIGIT_TEXTS[totalSeconds % 60]) +
    (decimalSeparator + THREE_DIGIT_TEXTS[Math.floor(timeMs - totalSeconds * 1000)])
  );
}

export function getTimeOfDayMs(epochMs: number): number {
  return epochMs - Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
}

/** Returns a function like `toISOString` without the zone, which is quick for a time on the same day as the last. */
export function createDateTimeFormatter(separator: 'T' | ' '): (epochMs: number) => string {
  let formattedDayIndex = NaN;
  let dateText = '';
  return (epochMs) => {
    const dayIndex = Math.floor(epochMs / MS_PER_DAY);
    if (dayIndex !== formattedDayIndex)
      dateText = new Date(dayIndex * MS_PER_DAY).toISOString().split('T')[0] + separator;
    formattedDayIndex = dayIndex;
    return dateText + formatClockTime(getTimeOfDayMs(epochMs), '.');
  };
}
