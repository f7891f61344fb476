const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];

/** Like `toFixed` for up to 7 decimals, at several times its speed, and never a negative zero. NaN gives "NaN". */
export function formatFixed(value: number, decimalCount: number): string {
  const scale = POWERS_OF_TEN[decimalCount];
  const scaledValue = Math.round(Math.abs(value) * scale);
  const sign = value < 0 && scaledValue > 0 ? '-' : '';
  if (decimalCount === 0 || Number.isNaN(value)) return sign + scaledValue;
  const integerPart = Math.floor(scaledValue / scale);
  // Adding `scale` keeps the fraction's leading zeros.
  return `${sign}${integerPart}.${String(scaledValue - integerPart * scale + scale).slice(1)}`;
}
