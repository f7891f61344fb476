import type { DisplayList, DrawCommand, Size } from './displayList';
import { PALETTE } from './palette';

const RPM_PER_SEGMENT = 500;
const SEGMENT_GAP_PX = 2;
/** The first segment's height, as a fraction of the last one's. */
const MIN_HEIGHT_FRACTION = 0.55;
const UNLIT_REDLINE_COLOR = `${PALETTE.warning}66`;

interface RpmBarState {
  maxRpm: number;
  redlineRpm: number;
  litSegmentCount: number;
  isAtRedline: boolean;
}

/** The bar changes only when this count does. */
export function countRpmSegments(rpm: number): number {
  return Math.ceil(rpm / RPM_PER_SEGMENT);
}

/** A rising row of segments. At the redline the whole bar changes color, which is visible in peripheral vision. */
export function buildRpmBar(
  { width, height }: Size,
  { maxRpm, redlineRpm, litSegmentCount, isAtRedline }: RpmBarState,
): DisplayList {
  const segmentCount = countRpmSegments(maxRpm);
  const pitchPx = (width + SEGMENT_GAP_PX) / segmentCount;
  const litColor = isAtRedline ? PALETTE.warning : PALETTE.text;
  return Array.from({ length: segmentCount }, (_, index): DrawCommand => {
    const x = Math.round(index * pitchPx);
    const segmentHeight = height * (MIN_HEIGHT_FRACTION + ((1 - MIN_HEIGHT_FRACTION) * index) / (segmentCount - 1));
    const unlitColor = index * RPM_PER_SEGMENT >= redlineRpm ? UNLIT_REDLINE_COLOR : PALETTE.rule;
    return {
      kind: 'rect',
      x,
      y: height - segmentHeight,
      width: Math.round((index + 1) * pitchPx) - SEGMENT_GAP_PX - x,
      height: segmentHeight,
      color: index < litSegmentCount ? litColor : unlitColor,
    };
  });
}
