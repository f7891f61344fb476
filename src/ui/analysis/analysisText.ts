import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { convertSpeed, type SpeedUnit } from '../../core/telemetry/units';

/** Null and NaN are absent. */
export function formatInteger(value: number | null): string {
  return value === null || Number.isNaN(value) ? ABSENT_TEXT : String(Math.round(value)).replace('-', '−');
}

export function formatSpeed(speedKmh: number | null, speedUnit: SpeedUnit): string {
  return formatInteger(convertSpeed(speedKmh ?? NaN, speedUnit));
}

/** "a", "a and b", or "a, b and c". */
export function joinPhrases(phrases: readonly string[]): string {
  return phrases.length < 2 ? phrases.join('') : `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`;
}
