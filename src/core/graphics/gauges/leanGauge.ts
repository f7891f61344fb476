import { clampMagnitude } from '../../runtime/clampValue';
import { ABSENT_TEXT } from '../../telemetry/formatting';
import { RAD_PER_DEG } from '../../telemetry/units';
import type { Color, DrawCommand } from '../displayList';
import type { GaugeDesign } from './gauge';
import { buildText, GAUGE_COLORS } from './gaugeStyle';

const SIZE = { width: 244, height: 196 };
/** The tire's contact patch. */
const PIVOT = { x: SIZE.width / 2, y: 130 };
const DIAL_RADIUS = 122;
const SCALE = { radius: 108, strokeWidth: 12, maxDeg: 70, tickAnglesDeg: [-60, -45, -30, -15, 0, 15, 30, 45, 60] };
const READOUT_ROW = { x: 0, y: 140, width: SIZE.width, height: 56 };

/** A point as pixels to the right of the pivot and above it. */
type Offset = readonly [right: number, up: number];

function mirrorOutline(rightHalf: Offset[]): Offset[] {
  return [...rightHalf, ...rightHalf.map(([right, up]): Offset => [-right, up]).reverse()];
}

// A motorcycle and its rider, from behind.
// prettier-ignore
const TIRE: Offset[] = [[0, 6], [0, 22]];
// prettier-ignore
const FAIRING = mirrorOutline([[0, 32], [8, 30], [10, 17], [15, 19], [21, 40], [15, 50], [0, 47]]);
// prettier-ignore
const TORSO = mirrorOutline([[0, 50], [11, 52], [14, 59], [23, 54], [26, 59], [18, 71], [9, 74], [0, 70]]);
const HELMET: Offset[] = [[0, 81]];

/** Rotates clockwise about the pivot, and returns polyline points. */
function rotateOffsets(offsets: readonly Offset[], angleDeg: number): number[] {
  const sine = Math.sin(angleDeg * RAD_PER_DEG);
  const cosine = Math.cos(angleDeg * RAD_PER_DEG);
  const points: number[] = [];
  for (const [right, up] of offsets) {
    points.push(PIVOT.x + right * cosine + up * sine, PIVOT.y + right * sine - up * cosine);
  }
  return points;
}

function buildMotorcycle(leanDeg: number, color: Color): DrawCommand[] {
  const [helmetX, helmetY] = rotateOffsets(HELMET, leanDeg);
  return [
    { kind: 'polyline', points: rotateOffsets(TIRE, leanDeg), strokeWidth: 12, color },
    { kind: 'polyline', points: rotateOffsets(FAIRING, leanDeg), color },
    { kind: 'polyline', points: rotateOffsets(TORSO, leanDeg), color },
    { kind: 'circle', x: helmetX, y: helmetY, radius: 8.5, color },
  ];
}

function buildScaleArc(startDeg: number, endDeg: number, color: Color): DrawCommand {
  const { radius, strokeWidth } = SCALE;
  return { kind: 'arc', ...PIVOT, radius, startDeg: startDeg - 90, sweepDeg: endDeg - startDeg, strokeWidth, color };
}

function buildTick(angleDeg: number): DrawCommand {
  const points = [94, 100].flatMap((radius) => rotateOffsets([[0, radius]], angleDeg));
  return { kind: 'polyline', points, strokeWidth: 2.5, color: GAUGE_COLORS.label };
}

function buildDial(): DrawCommand {
  const rim = Array.from({ length: 61 }, (_, index) => rotateOffsets([[0, DIAL_RADIUS]], index * 3 - 90)).flat();
  const bottomY = READOUT_ROW.y - 4;
  return { kind: 'polyline', points: [...rim, SIZE.width, bottomY, 0, bottomY], color: GAUGE_COLORS.panel };
}

/** `direction` is -1 for left and 1 for right. */
function buildArrow(direction: number, color: Color): DrawCommand {
  const baseX = PIVOT.x + direction * 78;
  const y = READOUT_ROW.y + READOUT_ROW.height / 2;
  return { kind: 'polyline', points: [baseX, y - 14, baseX + direction * 22, y, baseX, y + 14], color };
}

export const LEAN_GAUGE: GaugeDesign = {
  ...SIZE,
  createLayers: () => ({
    staticLayer: [
      buildDial(),
      buildScaleArc(-SCALE.maxDeg, SCALE.maxDeg, GAUGE_COLORS.inactive),
      ...SCALE.tickAnglesDeg.map(buildTick),
      { kind: 'rect', ...READOUT_ROW, color: GAUGE_COLORS.panel },
      buildArrow(-1, GAUGE_COLORS.inactive),
      buildArrow(1, GAUGE_COLORS.inactive),
    ],
    buildDynamicLayer({ leanDeg }) {
      const readout = { x: PIVOT.x, y: 187, fontSize: 54, align: 'center' } as const;
      if (leanDeg === null) return [...buildMotorcycle(0, GAUGE_COLORS.inactive), buildText(ABSENT_TEXT, readout)];
      const angleDeg = clampMagnitude(leanDeg, SCALE.maxDeg);
      const magnitudeDeg = Math.round(Math.abs(angleDeg));
      return [
        buildScaleArc(Math.min(0, angleDeg), Math.max(0, angleDeg), GAUGE_COLORS.accent),
        ...buildMotorcycle(angleDeg, GAUGE_COLORS.text),
        ...(magnitudeDeg === 0 ? [] : [buildArrow(Math.sign(angleDeg), GAUGE_COLORS.accent)]),
        buildText(`${magnitudeDeg}°`, { ...readout, x: PIVOT.x + 6 }),
      ];
    },
  }),
};
