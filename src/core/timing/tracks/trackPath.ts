import { clampValue } from '../../runtime/clampValue';
import { createLocalProjection, measureDistanceM } from '../../telemetry/geodesy';
import { computeSplineOffset } from '../../telemetry/logInterpolation';
import { RAD_PER_DEG } from '../../telemetry/units';
import { measureLine, resamplePath, wrapDistanceM, type LapPath } from '../paths/lapPath';
import { locatePlacement } from '../paths/pathMatcher';
import { MAX_CENTERLINE_POINT_COUNT, type Track, type TrackDraft } from './track';

const MAX_STEP_M = 4;
const MIN_STEP_COUNT = 400;
/** A centerline is a loop when its ends are at most this many steps apart. */
const MAX_CLOSING_STEP_COUNT = 1.5;

/** The whole centerline, which for an open track can extend beyond the gates. A sparse one is interpolated. */
export function buildCenterlinePath({ centerline, lengthM }: Pick<Track, 'centerline' | 'lengthM'>): LapPath {
  const projection = createLocalProjection(centerline[0]);
  const stepM = lengthM / centerline.length;
  const isClosed = measureDistanceM(centerline[0], centerline[centerline.length - 1]) <= MAX_CLOSING_STEP_COUNT * stepM;
  const points = isClosed ? [...centerline, centerline[0]] : centerline;
  const divisionCount = Math.ceil(MIN_STEP_COUNT / 2 / centerline.length);
  const interpolateAxis = (valuesM: number[], getComponent: (angleRad: number) => number): Float64Array =>
    new Float64Array((points.length - 1) * divisionCount + 1).map((_, pointIndex) => {
      const index = Math.floor(pointIndex / divisionCount);
      const fraction = pointIndex / divisionCount - index;
      if (fraction === 0) return valuesM[index];
      const chordM = valuesM[index + 1] - valuesM[index];
      const [startM, endM] = [index, index + 1].map(
        (end) => stepM * getComponent(points[end].headingDeg * RAD_PER_DEG),
      );
      return valuesM[index] + fraction * chordM + computeSplineOffset(fraction, chordM, startM, endM);
    });
  const eastM = interpolateAxis(
    points.map(({ longitudeDeg }) => projection.getEastM(longitudeDeg)),
    Math.sin,
  );
  const northM = interpolateAxis(
    points.map(({ latitudeDeg }) => projection.getNorthM(latitudeDeg)),
    Math.cos,
  );
  return { ...measureLine({ eastM, northM }, projection), isClosed };
}

export function computeStepCount(lengthM: number): number {
  return clampValue(Math.ceil(lengthM / MAX_STEP_M), MIN_STEP_COUNT, MAX_CENTERLINE_POINT_COUNT - 1);
}

/** The centerline from the start gate to the finish, in equal steps. Its length is 0 if the finish precedes the start. */
export function buildTrackPath(track: TrackDraft): LapPath {
  const centerline = buildCenterlinePath(track);
  const startM = locatePlacement(centerline, track.gate).distanceM;
  const lengthM =
    track.finishGate === null
      ? centerline.lengthM
      : wrapDistanceM(centerline, locatePlacement(centerline, track.finishGate).distanceM - startM);
  const path = resamplePath(centerline, computeStepCount(lengthM), startM, lengthM);
  return { ...path, isClosed: path.isClosed && track.finishGate === null };
}
