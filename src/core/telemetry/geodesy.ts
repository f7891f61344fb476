import { RAD_PER_DEG } from './units';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 6.69437999014e-3;

export interface GeoPoint {
  latitudeDeg: number;
  longitudeDeg: number;
}

/** Equirectangular east and north coordinates around an origin, for distances of a few kilometers. */
export interface LocalProjection {
  getEastM: (longitudeDeg: number) => number;
  getNorthM: (latitudeDeg: number) => number;
  getGeoPoint: (eastM: number, northM: number) => GeoPoint;
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** Clockwise from north, in [0, 360). */
export function computeHeadingDeg(eastM: number, northM: number): number {
  return (Math.atan2(eastM, northM) / RAD_PER_DEG + 360) % 360;
}

/** False for NaN, for a value out of range, and for 0°, 0°, which receivers report before their first fix. */
export function isValidPosition(latitudeDeg: number, longitudeDeg: number): boolean {
  return Math.abs(latitudeDeg) <= 90 && Math.abs(longitudeDeg) <= 180 && (latitudeDeg !== 0 || longitudeDeg !== 0);
}

export function computeMetersPerDeg(latitudeDeg: number): { eastMPerDeg: number; northMPerDeg: number } {
  const latitudeRad = latitudeDeg * RAD_PER_DEG;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const primeVerticalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (primeVerticalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  return {
    eastMPerDeg: primeVerticalRadiusM * Math.cos(latitudeRad) * RAD_PER_DEG,
    northMPerDeg: meridianRadiusM * RAD_PER_DEG,
  };
}

export function createLocalProjection(origin: GeoPoint): LocalProjection {
  const { eastMPerDeg, northMPerDeg } = computeMetersPerDeg(origin.latitudeDeg);
  return {
    getEastM: (longitudeDeg) => wrapAngleDeg(longitudeDeg - origin.longitudeDeg) * eastMPerDeg,
    getNorthM: (latitudeDeg) => (latitudeDeg - origin.latitudeDeg) * northMPerDeg,
    getGeoPoint: (eastM, northM) => ({
      latitudeDeg: origin.latitudeDeg + northM / northMPerDeg,
      longitudeDeg: wrapAngleDeg(origin.longitudeDeg + eastM / eastMPerDeg),
    }),
  };
}

/** For points up to a few kilometers apart. */
export function measureDistanceM(from: GeoPoint, to: GeoPoint): number {
  const { getEastM, getNorthM } = createLocalProjection(from);
  return Math.hypot(getEastM(to.longitudeDeg), getNorthM(to.latitudeDeg));
}
