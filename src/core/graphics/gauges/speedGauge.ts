import { ABSENT_TEXT } from '../../telemetry/formatting';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../telemetry/units';
import type { GaugeDesign } from './gauge';
import { buildLabel, buildPanel, buildStripe, buildText, GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 304, height: 108 };

export const SPEED_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers: ({ speedUnit }) => ({
    staticLayer: [
      buildPanel({ x: 0, y: 0, ...SIZE }),
      buildStripe({ x: 0, y: 0, width: 10, height: SIZE.height }, GAUGE_COLORS.accent),
      buildLabel(SPEED_UNIT_LABELS[speedUnit], { x: 216, y: 94, align: 'left' }),
    ],
    buildDynamicLayer({ speedKmh }) {
      const text = speedKmh === null ? ABSENT_TEXT : String(Math.round(convertSpeed(speedKmh, speedUnit)));
      return [buildText(text, { x: 208, y: 94, fontSize: 112, align: 'right' })];
    },
  }),
};
