import { createLocalProjection, type GeoPoint } from '../telemetry/geodesy';
import { MAX_FIX_GAP_MS } from '../telemetry/sample';
import type { Color, DisplayList, DrawCommand, Rect } from './displayList';
import { fitMap } from './fitMap';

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
  const line = {
    eastM: Float64Array.from(longitudeDeg).map(local.getEastM),
    northM: Float64Array.from(latitudeDeg).map(local.getNorthM),
  };
  const { getX, getY, getPosition, pixelsPerMeter } = fitMap(line, bounds);
  return {
    getX: (longitude) => getX(local.getEastM(longitude), 0),
    getY: (latitude) => getY(0, local.getNorthM(latitude)),
    getGeoPoint: (x, y) => local.getGeoPoint(...getPosition(x, y)),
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
