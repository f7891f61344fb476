import { defineField, encodeLiteral, type Literal, type TextBuffer } from './textBuffer';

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

/** Returns a function that gives the UTC date as `YYYY-MM-DD` between two texts. It caches the last day. */
export function createDateFormatter(prefix: string, suffix: string): (epochMs: number) => Literal {
  let formattedDayIndex = NaN;
  let dateText = encodeLiteral('');
  return (epochMs) => {
    const dayIndex = Math.floor(epochMs / MS_PER_DAY);
    if (dayIndex !== formattedDayIndex)
      dateText = encodeLiteral(prefix + new Date(dayIndex * MS_PER_DAY).toISOString().split('T')[0] + suffix);
    formattedDayIndex = dayIndex;
    return dateText;
  };
}
