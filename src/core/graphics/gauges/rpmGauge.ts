import { ABSENT_TEXT } from '../../telemetry/formatting';
import type { Color, DrawCommand } from '../displayList';
import { PALETTE } from '../palette';
import type { GaugeDesign } from './gauge';
import { buildLabel, buildPanel, buildText, GAUGE_COLORS, SLANT_RATIO } from './gaugeStyle';

const SIZE = { width: 522, height: 84 };
/** Indented, so that the speed gauge above continues its slanted edge. */
const PANEL = { x: 0, y: 0, width: 500, height: SIZE.height };
const BAR = { x: 26, bottomY: 50, width: 352, minHeight: 14, maxHeight: 40 };
const SEGMENT_COUNT = 22;
const SEGMENT_PITCH = BAR.width / SEGMENT_COUNT;
const SEGMENT_WIDTH = SEGMENT_PITCH - 4;
const MAX_SCALE_INTERVAL_COUNT = 8;
const INACTIVE_REDLINE_COLOR = `${GAUGE_COLORS.accent}80`;
const READOUT_STEP_RPM = 10;

/** The segments between two fractions of full scale, as one polygon that joins them along their common base line. */
function buildSegments(startRatio: number, endRatio: number, color: Color): DrawCommand[] {
  if (endRatio <= startRatio) return [];
  const start = startRatio * SEGMENT_COUNT;
  const end = endRatio * SEGMENT_COUNT;
  const points: number[] = [];
  for (let index = Math.floor(start); index < end; index++) {
    const leftX = BAR.x + index * SEGMENT_PITCH + Math.max(0, start - index) * SEGMENT_WIDTH;
    const rightX = BAR.x + index * SEGMENT_PITCH + Math.min(1, end - index) * SEGMENT_WIDTH;
    const height = BAR.minHeight + (BAR.maxHeight - BAR.minHeight) * (index / (SEGMENT_COUNT - 1)) ** 2;
    const slant = height * SLANT_RATIO;
    const topY = BAR.bottomY - height;
    points.push(leftX, BAR.bottomY, leftX + slant, topY, rightX + slant, topY, rightX, BAR.bottomY);
  }
  return [{ kind: 'polyline', points, color }];
}

function buildScale(maxRpm: number): DrawCommand[] {
  const stepRpm = [1000, 2000].find((step) => maxRpm / step <= MAX_SCALE_INTERVAL_COUNT) ?? 5000;
  return Array.from({ length: Math.floor(maxRpm / stepRpm) + 1 }, (_, index) => {
    const rpm = index * stepRpm;
    return buildLabel(String(rpm / 1000), { x: BAR.x + (rpm / maxRpm) * BAR.width - 4, y: 76, align: 'center' });
  });
}

export const RPM_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers({ maxRpm, redlineRpm }) {
    const redlineRatio = Math.min(1, redlineRpm / maxRpm);
    return {
      staticLayer: [
        buildPanel(PANEL),
        ...buildSegments(0, redlineRatio, GAUGE_COLORS.inactive),
        ...buildSegments(redlineRatio, 1, INACTIVE_REDLINE_COLOR),
        ...buildScale(maxRpm),
        buildLabel('RPM', { x: 470, y: 76, align: 'right' }),
      ],
      buildDynamicLayer({ rpm }) {
        const ratio = Math.min(1, (rpm ?? 0) / maxRpm);
        const text = rpm === null ? ABSENT_TEXT : String(Math.round(rpm / READOUT_STEP_RPM) * READOUT_STEP_RPM);
        const textColor = ratio > redlineRatio ? PALETTE.recording : GAUGE_COLORS.text;
        return [
          ...buildSegments(0, Math.min(ratio, redlineRatio), GAUGE_COLORS.text),
          ...buildSegments(redlineRatio, ratio, GAUGE_COLORS.accent),
          buildText(text, { x: 480, y: 44, fontSize: 35, align: 'right' }, textColor),
        ];
      },
    };
  },
};
