import { padInteger } from '../telemetry/formatting';
import type { TextBuffer } from './textBuffer';

const TWO_DIGIT_TEXTS = Array.from({ length: 100 }, (_, value) => padInteger(value, 2));
const THREE_DIGIT_TEXTS = Array.from({ length: 1000 }, (_, value) => padInteger(value, 3));

export const MS_PER_DAY = 86_400_000;

/** `HH:MM:SS.mmm` for a `timeMs` of 0 or more. Truncates. */
export function formatClockTime(timeMs: number, decimalSeparator: ',' | '.'): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  return (
    (TWO_DIGIT_TEXTS[hours] ?? hours) +
    (':' + TWO_DIGIT_TEXTS[totalMinutes % 60]) +
    (':' + TWO_DIGIT_TEXTS[totalSeconds % 60]) +
    (decimalSeparator + THREE_DIGIT_TEXTS[Math.floor(timeMs - totalSeconds * 1000)])
  );
}

export function getTimeOfDayMs(epochMs: number): number {
  return epochMs - Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
}

/** Appends the UTC time of day as `HH:MM:SS.mmm`, with `separator` in place of each colon. */
export function appendTimeOfDay(buffer: TextBuffer, epochMs: number, separator: string): void {
  const timeMs = Math.floor(getTimeOfDayMs(epochMs));
  const totalMinutes = Math.floor(timeMs / 60_000);
  buffer.appendFixed(Math.floor(totalMinutes / 60), 0, 2);
  buffer.appendText(separator);
  buffer.appendFixed(totalMinutes % 60, 0, 2);
  buffer.appendText(separator);
  buffer.appendFixed((timeMs - totalMinutes * 60_000) / 1000, 3, 2);
}

/** Returns a function that gives the UTC date as `YYYY-MM-DD`, which is quick for a time on the same day as the last. */
export function createDateFormatter(): (epochMs: number) => string {
  let formattedDayIndex = NaN;
  let dateText = '';
  return (epochMs) => {
    const dayIndex = Math.floor(epochMs / MS_PER_DAY);
    if (dayIndex !== formattedDayIndex) dateText = new Date(dayIndex * MS_PER_DAY).toISOString().split('T')[0];
    formattedDayIndex = dayIndex;
    return dateText;
  };
}
