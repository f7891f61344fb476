import { ABSENT_TEXT } from '../telemetry/formatting';
import { convertSpeed, type SpeedUnit } from '../telemetry/units';

/** Null and NaN are absent. A value that rounds to zero has no sign. */
export function formatDecimal(value: number | null, decimalCount = 0): string {
  if (value === null || Number.isNaN(value)) return ABSENT_TEXT;
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount).replace('-', '−');
}

export function formatSpeed(speedKmh: number | null, speedUnit: SpeedUnit): string {
  return formatDecimal(convertSpeed(speedKmh ?? NaN, speedUnit));
}

export function formatLeanWithSide(leanDeg: number): string {
  return `${formatDecimal(Math.abs(leanDeg))}°${[' L', '', ' R'][Math.sign(Math.round(leanDeg)) + 1]}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
