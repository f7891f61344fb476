import { RAD_PER_DEG } from '../telemetry/units';
import type { PlanarLine } from '../timing/paths/lapPath';
import type { Rect } from './displayList';

/** A smaller extent is GPS drift, which is not magnified into a track. */
const MIN_EXTENT_M = 60;

/** Converts between meters east and north, and pixels. */
export interface MapTransform {
  getX: (eastM: number, northM: number) => number;
  getY: (eastM: number, northM: number) => number;
  getPosition: (x: number, y: number) => [eastM: number, northM: number];
  pixelsPerMeter: number;
}

/** Rotates a line of at least one point clockwise, and centers it in `bounds` at the largest scale that fits. */
export function fitMap({ eastM, northM }: PlanarLine, bounds: Rect, rotationDeg = 0): MapTransform {
  const [sine, cosine] = [Math.sin(rotationDeg * RAD_PER_DEG), Math.cos(rotationDeg * RAD_PER_DEG)];
  let [leftM, rightM, topM, bottomM] = [Infinity, -Infinity, Infinity, -Infinity];
  for (let index = 0; index < eastM.length; index++) {
    const acrossM = eastM[index] * cosine + northM[index] * sine;
    const downM = eastM[index] * sine - northM[index] * cosine;
    if (acrossM < leftM) leftM = acrossM;
    if (acrossM > rightM) rightM = acrossM;
    if (downM < topM) topM = downM;
    if (downM > bottomM) bottomM = downM;
  }
  const scale = Math.max(
    0,
    Math.min(
      bounds.width / Math.max(rightM - leftM, MIN_EXTENT_M),
      bounds.height / Math.max(bottomM - topM, MIN_EXTENT_M),
    ),
  );
  const originX = bounds.x + (bounds.width - (leftM + rightM) * scale) / 2;
  const originY = bounds.y + (bounds.height - (topM + bottomM) * scale) / 2;
  return {
    getX: (pointEastM, pointNorthM) => originX + (pointEastM * cosine + pointNorthM * sine) * scale,
    getY: (pointEastM, pointNorthM) => originY + (pointEastM * sine - pointNorthM * cosine) * scale,
    getPosition: (x, y) => [
      ((x - originX) * cosine + (y - originY) * sine) / scale,
      ((x - originX) * sine - (y - originY) * cosine) / scale,
    ],
    pixelsPerMeter: scale,
  };
}

/** The points of a polyline: x and y of each vertex in turn. */
export function listMapPoints({ eastM, northM }: PlanarLine, { getX, getY }: MapTransform): number[] {
  return Array.from(eastM, (pointEastM, index) => [
    getX(pointEastM, northM[index]),
    getY(pointEastM, northM[index]),
  ]).flat();
}
