import { createLocalProjection, type GeoPoint } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import type { Color, DisplayList, DrawCommand, Rect } from './displayList';

/** A smaller extent is GPS drift, which is not magnified into a track. */
const MIN_EXTENT_M = 60;
/** Closer points add nothing visible. */
const MIN_POINT_DISTANCE_PX = 1.5;

export interface GeoPath {
  latitudeDeg: ArrayLike<number>;
  longitudeDeg: ArrayLike<number>;
  /** With times, a gap in the fixes is a gap in the outline. */
  timeMs?: ArrayLike<number>;
}

/** North is up. */
export interface MapProjection {
  getX: (longitudeDeg: number) => number;
  getY: (latitudeDeg: number) => number;
  getGeoPoint: (x: number, y: number) => GeoPoint;
  pixelsPerMeter: number;
}

/** Centers `path`, which must have a point, in `bounds` at the largest scale that fits. */
export function fitMapProjection({ latitudeDeg, longitudeDeg }: GeoPath, bounds: Rect): MapProjection {
  const local = createLocalProjection({ latitudeDeg: latitudeDeg[0], longitudeDeg: longitudeDeg[0] });
  let [minEastM, maxEastM, minNorthM, maxNorthM] = [0, 0, 0, 0];
  for (let index = 1; index < latitudeDeg.length; index++) {
    const eastM = local.getEastM(longitudeDeg[index]);
    const northM = local.getNorthM(latitudeDeg[index]);
    minEastM = Math.min(minEastM, eastM);
    maxEastM = Math.max(maxEastM, eastM);
    minNorthM = Math.min(minNorthM, northM);
    maxNorthM = Math.max(maxNorthM, northM);
  }
  const pixelsPerMeter = Math.min(
    bounds.width / Math.max(maxEastM - minEastM, MIN_EXTENT_M),
    bounds.height / Math.max(maxNorthM - minNorthM, MIN_EXTENT_M),
  );
  const originX = bounds.x + bounds.width / 2 - ((minEastM + maxEastM) / 2) * pixelsPerMeter;
  const originY = bounds.y + bounds.height / 2 + ((minNorthM + maxNorthM) / 2) * pixelsPerMeter;
  return {
    getX: (longitude) => originX + local.getEastM(longitude) * pixelsPerMeter,
    getY: (latitude) => originY - local.getNorthM(latitude) * pixelsPerMeter,
    getGeoPoint: (x, y) => local.getGeoPoint((x - originX) / pixelsPerMeter, (originY - y) / pixelsPerMeter),
    pixelsPerMeter,
  };
}

export function buildTrackOutline(
  { latitudeDeg, longitudeDeg, timeMs }: GeoPath,
  projection: MapProjection,
  paint: { color: Color; strokeWidth: number },
): DisplayList {
  const commands: DrawCommand[] = [];
  let points: number[] = [];
  for (let index = 0; index < latitudeDeg.length; index++) {
    const x = projection.getX(longitudeDeg[index]);
    const y = projection.getY(latitudeDeg[index]);
    if (index === 0 || (timeMs !== undefined && timeMs[index] - timeMs[index - 1] > MAX_FIX_GAP_MS)) {
      // A segment of almost no length makes an isolated fix a dot.
      points = [x, y, x + 0.01, y];
      commands.push({ kind: 'polyline', points, ...paint });
    } else if (Math.hypot(x - points[points.length - 2], y - points[points.length - 1]) >= MIN_POINT_DISTANCE_PX) {
      points.push(x, y);
    }
  }
  return commands;
}
