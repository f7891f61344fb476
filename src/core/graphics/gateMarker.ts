import { computeHeadingDeg, type LocalProjection } from '../telemetry/geodesy';
import type { GatePlacement } from '../telemetry/lap';
import { RAD_PER_DEG } from '../telemetry/units';
import type { DisplayList, DrawCommand } from './displayList';
import type { MapTransform } from './fitMap';
import { PALETTE } from './palette';
import type { MapProjection } from './trackMap';

const SQUARES_PER_SIDE = 3;
const SQUARES_TO_ARROW_TIP = 5;
const LABEL = { radius: 12, fontSize: 15 } as const;

export type TrackMarker = { placement: GatePlacement } & (
  { kind: 'start' | 'finish' } | { kind: 'label'; text: string; isSelected?: boolean }
);

export function listGateMarkers({
  gate,
  finishGate,
}: {
  gate: GatePlacement;
  finishGate: GatePlacement | null;
}): TrackMarker[] {
  return [
    { placement: gate, kind: 'start' },
    ...(finishGate === null ? [] : [{ placement: finishGate, kind: 'finish' } as const]),
  ];
}

/** `headingDeg` is clockwise from the top of the view. */
function buildCheckeredLine(x: number, y: number, headingDeg: number, radius: number, hasArrow: boolean): DisplayList {
  const squareSize = radius / SQUARES_TO_ARROW_TIP;
  const sine = squareSize * Math.sin(headingDeg * RAD_PER_DEG);
  const cosine = squareSize * Math.cos(headingDeg * RAD_PER_DEG);
  const buildPolygon = (color: string, ...corners: [right: number, ahead: number][]): DrawCommand => ({
    kind: 'polyline',
    points: corners.flatMap(([right, ahead]) => [x + right * cosine + ahead * sine, y + right * sine - ahead * cosine]),
    color,
  });
  const buildBox = (color: string, left: number, back: number, width: number, length: number): DrawCommand =>
    buildPolygon(color, [left, back], [left + width, back], [left + width, back + length], [left, back + length]);
  return [
    buildBox(PALETTE.text, -SQUARES_PER_SIDE - 0.25, -1.25, 2 * SQUARES_PER_SIDE + 0.5, 2.5),
    ...Array.from({ length: 2 * SQUARES_PER_SIDE }, (_, index) =>
      buildBox(PALETTE.background, index - SQUARES_PER_SIDE, -(index % 2), 1, 1),
    ),
    ...(hasArrow ? [buildPolygon(PALETTE.text, [-1.5, 2.4], [1.5, 2.4], [0, SQUARES_TO_ARROW_TIP])] : []),
  ];
}

/** A checkered line across the track, and an arrow in the direction of travel, within `radius` pixels of the gate. */
export function buildGateMarker(gate: GatePlacement, { getX, getY }: MapProjection, radius: number): DisplayList {
  return buildCheckeredLine(getX(gate.longitudeDeg), getY(gate.latitudeDeg), gate.headingDeg, radius, true);
}

/** For a map that can be rotated. A finish has no arrow. */
export function buildTrackMarker(
  marker: TrackMarker,
  projection: LocalProjection,
  { getX, getY }: MapTransform,
  radius: number,
): DisplayList {
  const { latitudeDeg, longitudeDeg, headingDeg } = marker.placement;
  const [eastM, northM] = [projection.getEastM(longitudeDeg), projection.getNorthM(latitudeDeg)];
  const [x, y] = [getX(eastM, northM), getY(eastM, northM)];
  if (marker.kind !== 'label') {
    const northDeg = computeHeadingDeg(getX(eastM, northM + 1) - x, y - getY(eastM, northM + 1));
    return buildCheckeredLine(x, y, northDeg + headingDeg, radius, marker.kind === 'start');
  }
  const [fillColor, color] = marker.isSelected
    ? [PALETTE.text, PALETTE.background]
    : [PALETTE.background, PALETTE.text];
  return [
    { kind: 'circle', x, y, radius: LABEL.radius + 1.5, color: PALETTE.text },
    { kind: 'circle', x, y, radius: LABEL.radius, color: fillColor },
    { kind: 'text', text: marker.text, x, y: y + LABEL.fontSize / 3, fontSize: LABEL.fontSize, align: 'center', color },
  ];
}
