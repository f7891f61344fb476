import { clampMagnitude } from '../../runtime/clampValue';
import { ABSENT_TEXT, formatDelta } from '../../telemetry/formatting';
import { getDeltaColor, PALETTE } from '../palette';
import type { GaugeDesign } from './gauge';
import { buildLabel, buildPanel, buildStripe, buildText, GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 405, height: 46 };
const BAR = { centerX: 184, halfWidth: 82, y: 14, height: 18 };
const FULL_SCALE_MS = 2000;
const READOUT = { x: 384, y: 36, fontSize: 36, align: 'right' } as const;
/** A larger delta does not fit, and its exact value is of no use. */
const MAX_DISPLAYED_MS = 999_900;

export const DELTA_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers: () => ({
    staticLayer: [
      buildPanel({ x: 0, y: 0, ...SIZE }),
      buildLabel('DELTA', { x: 18, y: 33, align: 'left' }),
      buildStripe({ ...BAR, x: BAR.centerX - BAR.halfWidth, width: 2 * BAR.halfWidth }, GAUGE_COLORS.inactive),
      buildStripe({ x: BAR.centerX - 2.5, y: BAR.y - 5, width: 3, height: BAR.height + 10 }, GAUGE_COLORS.text),
    ],
    buildDynamicLayer({ deltaMs }) {
      if (deltaMs === null) return [buildText(ABSENT_TEXT, READOUT)];
      const text = formatDelta(clampMagnitude(deltaMs, MAX_DISPLAYED_MS));
      const color = PALETTE[getDeltaColor(deltaMs)];
      const offsetX = clampMagnitude(deltaMs / FULL_SCALE_MS, 1) * BAR.halfWidth;
      return [
        buildStripe({ ...BAR, x: BAR.centerX + Math.min(0, offsetX), width: Math.abs(offsetX) }, color),
        buildText(text, READOUT, color),
      ];
    },
  }),
};
