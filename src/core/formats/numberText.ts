const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];
const TENTHS_TEXTS = ['.0', '.1', '.2', '.3', '.4', '.5', '.6', '.7', '.8', '.9'];

/** Like `toFixed` for up to 7 decimals, at several times its speed, and never a negative zero. NaN gives "NaN". */
export function formatFixed(value: number, decimalCount: number): string {
  const scale = POWERS_OF_TEN[decimalCount];
  const scaledValue = Math.round(Math.abs(value) * scale);
  const sign = value < 0 && scaledValue > 0 ? '-' : '';
  if (decimalCount === 0 || Number.isNaN(value)) return sign + scaledValue;
  const integerPart = Math.floor(scaledValue / scale);
  const fraction = scaledValue - integerPart * scale;
  // Adding `scale` keeps the fraction's leading zeros.
  return sign + integerPart + (decimalCount === 1 ? TENTHS_TEXTS[fraction] : '.' + String(fraction + scale).slice(1));
}

/** The number that the text of `formatFixed` denotes. */
export function roundFixed(value: number, decimalCount: number): number {
  const scale = POWERS_OF_TEN[decimalCount];
  const magnitude = Math.round(Math.abs(value) * scale) / scale;
  return value < 0 ? 0 - magnitude : magnitude;
}
