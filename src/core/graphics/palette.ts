/** Every text color has a contrast of 7:1 or more on `background` and on `surface`. Each hue has one meaning. */
export const PALETTE = {
  background: '#000000',
  surface: '#141414',
  /** Rules, inactive tracks and disabled outlines. Never text. */
  rule: '#454545',
  text: '#FFFFFF',
  secondaryText: '#B4B4B4',
  best: '#DC94FF',
  faster: '#3DF07A',
  slower: '#FF9A3C',
  warning: '#FFE53D',
  /** Recording or live. */
  recording: '#FF7A70',
  /** The second lap of a comparison. */
  reference: '#5CD3FF',
} as const;

export type PaletteColor = keyof typeof PALETTE;

/** White for a difference that is displayed as 0.00. */
export function getDeltaColor(deltaMs: number): PaletteColor {
  if (deltaMs >= 5) return 'slower';
  return deltaMs <= -5 ? 'faster' : 'text';
}
