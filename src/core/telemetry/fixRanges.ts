export const MAX_SPEED_KMH = 540;

export type Range = readonly [minValue: number, maxValue: number];

/** A value outside its range is invalid, whether a receiver or a file reports it. */
export const FIX_RANGES = {
  altitudeM: [-1000, 20_000],
  speedKmh: [0, MAX_SPEED_KMH],
  headingDeg: [0, 360],
  accuracyM: [0, 100_000],
} as const satisfies Record<string, Range>;

/** False for NaN. */
export function isInRange(value: number, range: Range): boolean {
  return value >= range[0] && value <= range[1];
}
