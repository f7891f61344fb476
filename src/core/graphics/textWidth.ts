/** The advance of a digit in the bundled font. */
const CHARACTER_WIDTH_EM = 0.51;

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}
