/** Columns hold an absent value as NaN, and objects as null. */
export function convertToFiniteOrNull(value: number | null | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}
