import { defineField, encodeLiteral, type TextBuffer } from './textBuffer';

export const MS_PER_DAY = 86_400_000;

export function getTimeOfDayMs(epochMs: number): number {
  return epochMs - Math.floor(epochMs / MS_PER_DAY) * MS_PER_DAY;
}

const HOURS = defineField('', 0, '', 2);
const COLON = encodeLiteral(':');
export const POINT = encodeLiteral('.');

/** Appends `HH:MM:SS.mmm` for a `timeMs` of 0 or more. Truncates. */
export function appendClockTime(
  buffer: TextBuffer,
  timeMs: number,
  decimalSeparator = POINT,
  fieldSeparator = COLON,
): void {
  const totalSeconds = Math.floor(timeMs / 1000);
  const totalMinutes = Math.floor(totalSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  buffer.appendField(HOURS, hours);
  buffer.appendDigits(fieldSeparator, totalMinutes - hours * 60, 2);
  buffer.appendDigits(fieldSeparator, totalSeconds - totalMinutes * 60, 2);
  buffer.appendDigits(decimalSeparator, timeMs - totalSeconds * 1000, 3);
}

/** Consecutive rows nearly always have the same date. */
let cachedDate = { dayIndex: 0, text: encodeLiteral('1970-01-01') };

/** Appends the UTC date as `YYYY-MM-DD`, `separator`, and the clock time. */
export function appendDateTime(buffer: TextBuffer, epochMs: number, separator: string): void {
  const dayIndex = Math.floor(epochMs / MS_PER_DAY);
  if (dayIndex !== cachedDate.dayIndex)
    cachedDate = { dayIndex, text: encodeLiteral(new Date(dayIndex * MS_PER_DAY).toISOString().split('T')[0]) };
  buffer.appendLiteral(cachedDate.text);
  buffer.appendText(separator);
  appendClockTime(buffer, epochMs - dayIndex * MS_PER_DAY);
}
