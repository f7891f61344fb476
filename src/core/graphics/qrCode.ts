import { encode } from 'uqr';

import type { DisplayList, DrawCommand, Size } from './displayList';
import { PALETTE } from './palette';

const QUIET_ZONE_MODULE_COUNT = 2;
/** Rows overlap, so that antialiasing leaves no seam between them at a fractional pixel ratio. */
const ROW_OVERLAP_PX = 0.3;

/** Black on white, centered, and as large as fits with modules of whole pixels. */
export function buildQrCode(text: string, { width, height }: Size): DisplayList {
  const { data: rows, size: moduleCount } = encode(text, { ecc: 'Q', border: QUIET_ZONE_MODULE_COUNT });
  const modulePx = Math.max(1, Math.floor(Math.min(width, height) / moduleCount));
  const sidePx = modulePx * moduleCount;
  const left = Math.floor((width - sidePx) / 2);
  const top = Math.floor((height - sidePx) / 2);
  const commands: DrawCommand[] = [
    { kind: 'rect', x: left, y: top, width: sidePx, height: sidePx, color: PALETTE.text },
  ];
  rows.forEach((row, rowIndex) => {
    // The quiet zone ends every run of dark modules.
    for (let startIndex = row.indexOf(true); startIndex >= 0;) {
      const endIndex = row.indexOf(false, startIndex);
      commands.push({
        kind: 'rect',
        x: left + startIndex * modulePx,
        y: top + rowIndex * modulePx,
        width: (endIndex - startIndex) * modulePx,
        height: modulePx + ROW_OVERLAP_PX,
        color: PALETTE.background,
      });
      startIndex = row.indexOf(true, endIndex);
    }
  });
  return commands;
}
