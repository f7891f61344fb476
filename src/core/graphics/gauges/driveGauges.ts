import { clampMagnitude, clampValue } from '../../runtime/clampValue';
import { ABSENT_TEXT } from '../../telemetry/formatting';
import type { GaugeDesign } from './gauge';
import { buildLabel, buildPanel, buildStripe, buildText, GAUGE_COLORS } from './gaugeStyle';

const THROTTLE_BAR = { x: 146, y: 8, width: 244, height: 18 };

export const THROTTLE_GAUGE: GaugeDesign = {
  // Wider than its panel, which continues the slanted edges of the rpm gauge above.
  width: 532,
  height: 34,
  createLayers: () => ({
    staticLayer: [
      buildPanel({ x: 0, y: 0, width: 492, height: 34 }),
      buildLabel('THROTTLE', { x: 18, y: 27, align: 'left' }),
      buildStripe(THROTTLE_BAR, GAUGE_COLORS.inactive),
    ],
    buildDynamicLayer({ throttlePct }) {
      const readout = { x: 474, y: 28, fontSize: 29, align: 'right' } as const;
      if (throttlePct === null) return [buildText(ABSENT_TEXT, readout)];
      const percent = clampValue(throttlePct, 0, 100);
      return [
        buildStripe({ ...THROTTLE_BAR, width: (THROTTLE_BAR.width * percent) / 100 }, GAUGE_COLORS.text),
        buildText(`${Math.round(percent)}%`, readout),
      ];
    },
  }),
};

const GEAR_SIZE = { width: 156, height: 72 };

export const GEAR_GAUGE: GaugeDesign = {
  ...GEAR_SIZE,
  createLayers: () => ({
    staticLayer: [buildPanel({ x: 0, y: 0, ...GEAR_SIZE }), buildLabel('GEAR', { x: 18, y: 60, align: 'left' })],
    buildDynamicLayer({ gear }) {
      const text = gear === null ? ABSENT_TEXT : String(Math.round(gear) || 'N');
      return [buildText(text, { x: 113, y: 60, fontSize: 66, align: 'center' })];
    },
  }),
};

/** As wide as the lean gauge above it. */
const ACCELERATION_SIZE = { width: 244, height: 40 };
const ACCELERATION_BAR = { centerX: 82, halfWidth: 72, y: 11, height: 18 };
const FULL_SCALE_G = 1.2;
const MAX_DISPLAYED_G = 9.9;

export const ACCELERATION_GAUGE: GaugeDesign = {
  ...ACCELERATION_SIZE,
  createLayers() {
    const { centerX, halfWidth, y, height } = ACCELERATION_BAR;
    const readout = { x: 236, y: 29, fontSize: 29, align: 'right' } as const;
    return {
      staticLayer: [
        { kind: 'rect', x: 0, y: 0, ...ACCELERATION_SIZE, color: GAUGE_COLORS.panel },
        { kind: 'rect', x: centerX - halfWidth, y, width: 2 * halfWidth, height, color: GAUGE_COLORS.inactive },
        { kind: 'rect', x: centerX - 1.5, y: y - 4, width: 3, height: height + 8, color: GAUGE_COLORS.text },
      ],
      buildDynamicLayer({ longitudinalG }) {
        if (longitudinalG === null) return [buildText(ABSENT_TEXT, readout)];
        const offsetX = clampMagnitude(longitudinalG / FULL_SCALE_G, 1) * halfWidth;
        const color = offsetX < 0 ? GAUGE_COLORS.accent : GAUGE_COLORS.text;
        const roundedG = Math.round(clampMagnitude(longitudinalG, MAX_DISPLAYED_G) * 10) / 10;
        return [
          { kind: 'rect', x: centerX + Math.min(0, offsetX), y, width: Math.abs(offsetX), height, color },
          buildText(`${roundedG < 0 ? '−' : ''}${Math.abs(roundedG).toFixed(1)} g`, readout),
        ];
      },
    };
  },
};
