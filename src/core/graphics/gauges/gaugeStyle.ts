import type { Color, DrawCommand, Rect } from '../displayList';
import { PALETTE } from '../palette';

export const GAUGE_COLORS = {
  /** Opaque enough that every text color keeps a contrast of 4.5:1 over a white sky. */
  panel: '#08090CDC',
  text: PALETTE.text,
  label: '#C9CDD4',
  /** The unfilled part of a bar or a scale. */
  inactive: '#FFFFFF38',
  accent: '#F0202E',
} as const;

/** Horizontal offset per pixel of height, shared by every slanted edge. */
export const SLANT_RATIO = 0.2;

/** A parallelogram that leans to the right and fits `bounds`. */
export function buildPanel({ x, y, width, height }: Rect, color: Color = GAUGE_COLORS.panel): DrawCommand {
  const slant = height * SLANT_RATIO;
  return {
    kind: 'polyline',
    points: [x + slant, y, x + width, y, x + width - slant, y + height, x, y + height],
    color,
  };
}

/** A slanted stripe whose bottom edge runs from `x` to `x + width`. */
export function buildStripe(bounds: Rect, color: Color): DrawCommand {
  return buildPanel({ ...bounds, width: bounds.width + bounds.height * SLANT_RATIO }, color);
}

type TextCommand = Extract<DrawCommand, { kind: 'text' }>;

export function buildText(
  text: string,
  { x, y, fontSize, align }: Pick<TextCommand, 'x' | 'y' | 'fontSize' | 'align'>,
  color: Color = GAUGE_COLORS.text,
): DrawCommand {
  return { kind: 'text', text, x, y, fontSize, align, color };
}

/** 12 pixels at 480p: the smallest text that is legible after encoding. */
const LABEL_FONT_SIZE = 27;

export function buildLabel(text: string, position: Pick<TextCommand, 'x' | 'y' | 'align'>): DrawCommand {
  return buildText(text, { ...position, fontSize: LABEL_FONT_SIZE }, GAUGE_COLORS.label);
}
