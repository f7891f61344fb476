import type { DrawCommand } from './displayList';
import { PALETTE } from './palette';

/** The advance of a digit in the bundled font. */
const CHARACTER_WIDTH_EM = 0.51;
const OUTLINE_WIDTH = 3;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

/** Text with a dark outline, which keeps it legible over a line. */
export function buildOutlinedText(text: Omit<Extract<DrawCommand, { kind: 'text' }>, 'kind'>): DrawCommand[] {
  return [
    { kind: 'text', ...text, color: PALETTE.background, strokeWidth: OUTLINE_WIDTH },
    { kind: 'text', ...text },
  ];
}
