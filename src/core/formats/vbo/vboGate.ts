import { computeHeadingDeg, createLocalProjection, wrapAngleDeg, type GeoPoint } from '../../telemetry/geodesy';
import type { Gate } from '../../telemetry/lap';
import type { FixColumns } from '../../telemetry/telemetryLog';
import { orientGate } from '../table/loggedGate';

/** VBO coordinates are arc minutes, with west positive. */
export const MINUTES_PER_DEG_NORTH = 60;
export const MINUTES_PER_DEG_EAST = -60;

/** Two points within this angle of the direction of travel lie along the track. */
const MAX_ALONG_TRACK_DEG = 45;
const MIN_HALF_WIDTH_M = 1;

function convertToGeoPoint(latitudeMinutes: number, longitudeMinutes: number): GeoPoint {
  return {
    latitudeDeg: latitudeMinutes / MINUTES_PER_DEG_NORTH,
    longitudeDeg: longitudeMinutes / MINUTES_PER_DEG_EAST,
  };
}

/** Of the two directions along `axisDeg`, the one nearer to `travelDeg`. */
export function alignHeadingDeg(axisDeg: number, travelDeg: number): number {
  return Math.abs(wrapAngleDeg(axisDeg - travelDeg)) < 90 ? axisDeg : (axisDeg + 180) % 360;
}

function buildGateFromEnds(fixes: FixColumns, firstEnd: GeoPoint, secondEnd: GeoPoint): Gate | null {
  const { getEastM, getNorthM, getGeoPoint } = createLocalProjection(firstEnd);
  const [eastM, northM] = [getEastM(secondEnd.longitudeDeg), getNorthM(secondEnd.latitudeDeg)];
  const gate = orientGate(fixes, getGeoPoint(eastM / 2, northM / 2));
  const halfWidthM = Math.hypot(eastM, northM) / 2;
  if (gate === null || halfWidthM < MIN_HALF_WIDTH_M) return gate;
  return { ...gate, headingDeg: alignHeadingDeg(computeHeadingDeg(northM, -eastM), gate.headingDeg), halfWidthM };
}

/** Null unless `trackPoint` lies along the direction of travel from `center`. */
function buildGateFromCenter(fixes: FixColumns, center: GeoPoint, trackPoint: GeoPoint): Gate | null {
  const gate = orientGate(fixes, center);
  if (gate === null) return null;
  const { getEastM, getNorthM } = createLocalProjection(center);
  const axisDeg = computeHeadingDeg(getEastM(trackPoint.longitudeDeg), getNorthM(trackPoint.latitudeDeg));
  const headingDeg = alignHeadingDeg(axisDeg, gate.headingDeg);
  return Math.abs(wrapAngleDeg(headingDeg - gate.headingDeg)) <= MAX_ALONG_TRACK_DEG ? { ...gate, headingDeg } : null;
}

/**
 * Interprets the four numbers of a `[laptiming]` start line; the path shows which convention they follow.
 * Racelogic and RaceChrono give longitude first: the center, then a point behind it along the track.
 * RaceBox gives latitude first: the two ends. Some converters give the two ends with longitude first.
 */
export function interpretStartLine(fixes: FixColumns, [a, b, c, d]: readonly number[]): Gate | null {
  const [firstPoint, secondPoint] = [convertToGeoPoint(b, a), convertToGeoPoint(d, c)];
  return (
    buildGateFromCenter(fixes, firstPoint, secondPoint) ??
    buildGateFromEnds(fixes, convertToGeoPoint(a, b), convertToGeoPoint(c, d)) ??
    buildGateFromEnds(fixes, firstPoint, secondPoint)
  );
}
