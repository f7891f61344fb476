import type { GatePlacement } from '../telemetry/lap';
import { RAD_PER_DEG } from '../telemetry/units';
import type { DisplayList, DrawCommand } from './displayList';
import { PALETTE } from './palette';
import type { MapProjection } from './trackMap';

const SQUARES_PER_SIDE = 3;
const SQUARES_TO_ARROW_TIP = 5;

/** A checkered line across the track, and an arrow in the direction of travel, within `radius` pixels of the gate. */
export function buildGateMarker(gate: GatePlacement, projection: MapProjection, radius: number): DisplayList {
  const [x, y] = [projection.getX(gate.longitudeDeg), projection.getY(gate.latitudeDeg)];
  const squareSize = radius / SQUARES_TO_ARROW_TIP;
  const sine = squareSize * Math.sin(gate.headingDeg * RAD_PER_DEG);
  const cosine = squareSize * Math.cos(gate.headingDeg * RAD_PER_DEG);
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
    buildPolygon(PALETTE.text, [-1.5, 2.4], [1.5, 2.4], [0, SQUARES_TO_ARROW_TIP]),
  ];
}
