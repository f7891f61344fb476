import { RAD_PER_DEG } from '../telemetry/units';
import type { Color, DisplayList, DrawCommand, Rect, Size } from './displayList';
import { PALETTE } from './palette';

/** The scale is true to the angle: 45° of lean is drawn 45° from the vertical. */
const SCALE_LIMIT_DEG = 70;
const TICK_ANGLES_DEG = [-60, -45, -30, -15, 15, 30, 45, 60];

/** In units of the scale's radius. */
const DIAL = { width: 2.1, height: 1.36, bandWidth: 0.13, topMargin: 0.15, captionHeight: 0.26 } as const;
const VALUE_BOX = { top: 0.55, width: 1.52, height: 0.52 } as const;

export interface LeanDialLayout {
  centerX: number;
  centerY: number;
  radius: number;
  /** Where the caller shows the number, and the line under it. */
  valueBox: Rect;
  captionBox: Rect;
}

interface LeanDialReading {
  /** Left is negative. */
  leanDeg: number | null;
  /** Signed like `leanDeg`. */
  peaksDeg: readonly number[];
  color: Color;
}

export function layOutLeanDial({ width, height }: Size): LeanDialLayout {
  const radius = Math.min(width / DIAL.width, height / DIAL.height);
  const top = (height - DIAL.height * radius) / 2;
  const buildBox = (boxTop: number, boxWidth: number, boxHeight: number): Rect => ({
    x: (width - boxWidth * radius) / 2,
    y: top + boxTop * radius,
    width: boxWidth * radius,
    height: boxHeight * radius,
  });
  return {
    centerX: width / 2,
    centerY: top + (DIAL.topMargin + 1) * radius,
    radius,
    valueBox: buildBox(VALUE_BOX.top, VALUE_BOX.width, VALUE_BOX.height),
    captionBox: buildBox(DIAL.height - DIAL.captionHeight, DIAL.width, DIAL.captionHeight),
  };
}

function buildBand(
  { centerX, centerY, radius }: LeanDialLayout,
  fromDeg: number,
  toDeg: number,
  color: Color,
): DrawCommand {
  return {
    kind: 'arc',
    x: centerX,
    y: centerY,
    radius,
    startDeg: Math.min(fromDeg, toDeg) - 90,
    sweepDeg: Math.abs(toDeg - fromDeg),
    strokeWidth: DIAL.bandWidth * radius,
    color,
  };
}

/** A polygon on the scale at `angleDeg`. Each vertex is [clockwise, outward] from that point, in radii. */
function buildMarker(
  { centerX, centerY, radius }: LeanDialLayout,
  angleDeg: number,
  vertices: readonly (readonly [number, number])[],
  color: Color,
): DrawCommand {
  const [sine, cosine] = [Math.sin(angleDeg * RAD_PER_DEG), Math.cos(angleDeg * RAD_PER_DEG)];
  const points = vertices.flatMap(([clockwise, outward]) => [
    centerX + radius * ((1 + outward) * sine + clockwise * cosine),
    centerY - radius * ((1 + outward) * cosine - clockwise * sine),
  ]);
  return { kind: 'polyline', points, color };
}

function buildBarVertices(halfWidth: number, halfLength: number): [number, number][] {
  return [
    [-halfWidth, -halfLength],
    [-halfWidth, halfLength],
    [halfWidth, halfLength],
    [halfWidth, -halfLength],
  ];
}

const TICK_VERTICES = buildBarVertices(0.01, 0.07);
const NEEDLE_VERTICES = buildBarVertices(0.035, 0.13);
const PEAK_VERTICES = [
  [0, 0.03],
  [-0.07, 0.14],
  [0.07, 0.14],
] as const;

function buildScale(layout: LeanDialLayout, fill: DrawCommand[]): DrawCommand[] {
  return [
    buildBand(layout, -SCALE_LIMIT_DEG, SCALE_LIMIT_DEG, PALETTE.rule),
    ...fill,
    ...TICK_ANGLES_DEG.map((angleDeg) => buildMarker(layout, angleDeg, TICK_VERTICES, PALETTE.background)),
    buildMarker(layout, 0, TICK_VERTICES, PALETTE.secondaryText),
  ];
}

export function buildLeanDial(layout: LeanDialLayout, { leanDeg, peaksDeg, color }: LeanDialReading): DisplayList {
  return [
    ...buildScale(layout, leanDeg === null ? [] : [buildBand(layout, 0, leanDeg, color)]),
    ...peaksDeg.map((peakDeg) => buildMarker(layout, peakDeg, PEAK_VERTICES, PALETTE.text)),
    ...(leanDeg === null ? [] : [buildMarker(layout, leanDeg, NEEDLE_VERTICES, color)]),
  ];
}

/** The scale fills from both ends, and closes at 0° when `fraction` reaches 1. */
export function buildZeroProgress(layout: LeanDialLayout, fraction: number): DisplayList {
  return buildScale(
    layout,
    [-SCALE_LIMIT_DEG, SCALE_LIMIT_DEG].map((endDeg) =>
      buildBand(layout, endDeg, endDeg * (1 - fraction), PALETTE.text),
    ),
  );
}
