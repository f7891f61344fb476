import { computeHeadingDeg, createLocalProjection } from '../../../src/core/telemetry/geodesy';

const { getGeoPoint } = createLocalProjection({ latitudeDeg: -34.9, longitudeDeg: 138.6 });

export const SPEED_MPS = 30;

/** Two straights joined by half circles. Distance 0 is the middle of the eastbound one, which is at north 0. */
export function createOval(straightM = 400, radiusM = 50) {
  const halfLengthM = straightM + Math.PI * radiusM;
  function getPosition(distanceM) {
    const fromCornerM = (((distanceM + straightM / 2) % (2 * halfLengthM)) + 2 * halfLengthM) % (2 * halfLengthM);
    const [sign, alongM] = [fromCornerM < halfLengthM ? 1 : -1, fromCornerM % halfLengthM];
    const angleRad = Math.max(0, alongM - straightM) / radiusM;
    const eastM = Math.min(alongM, straightM) - straightM / 2 + radiusM * Math.sin(angleRad);
    return [sign * eastM, radiusM - sign * radiusM * Math.cos(angleRad)];
  }
  return { lengthM: 2 * halfLengthM, getPosition };
}

/** Two circles that touch at distance 0, where both are ridden eastbound: the hardest crossover to match. */
export function createFigureOfEight(radiusM = 100) {
  const circleM = 2 * Math.PI * radiusM;
  function getPosition(distanceM) {
    const sign = Math.abs(Math.floor(distanceM / circleM)) % 2 === 0 ? 1 : -1;
    return [radiusM * Math.sin(distanceM / radiusM), sign * radiusM * (1 - Math.cos(distanceM / radiusM))];
  }
  return { lengthM: 2 * circleM, getPosition };
}

export const OVAL = createOval();
export const LAP_MS = (1000 * OVAL.lengthM) / SPEED_MPS;

export const placeGate = (eastM = 0, northM = 0, headingDeg = 90) => ({ ...getGeoPoint(eastM, northM), headingDeg });

/** Fixes from `startM` to `endM` along the track. `stops` holds pairs of a distance and a duration. */
export function generateFixes({
  track = OVAL,
  lapCount = 3,
  startM = -100,
  endM = lapCount * track.lengthM + 100,
  intervalMs = 1000,
  getSpeedMps = (() => SPEED_MPS) as (distanceM: number) => number,
  getErrorM = (() => [0, 0]) as (distanceM: number, timeMs: number) => number[],
  stops = [],
} = {}) {
  const stepMs = 10;
  const fixes = [];
  const pendingStops = [...stops];
  for (let timeMs = 0, distanceM = startM, resumeMs = 0; distanceM < endM; timeMs += stepMs) {
    if (distanceM >= pendingStops[0]?.[0]) resumeMs = timeMs + pendingStops.shift()[1];
    const speedMps = timeMs < resumeMs ? 0 : getSpeedMps(distanceM);
    if (timeMs % intervalMs === 0) {
      const [[eastM, northM], [nextEastM, nextNorthM]] = [distanceM, distanceM + 0.01].map(track.getPosition);
      const [eastErrorM, northErrorM] = getErrorM(distanceM, timeMs);
      fixes.push({
        timeMs,
        ...getGeoPoint(eastM + eastErrorM, northM + northErrorM),
        speedKmh: speedMps * 3.6,
        headingDeg: computeHeadingDeg(nextEastM - eastM, nextNorthM - northM),
        accuracyM: 3,
        distanceM,
      });
    }
    distanceM += (speedMps * stepMs) / 1000;
  }
  return fixes;
}

export function convertToColumns(fixes) {
  const names = ['timeMs', 'latitudeDeg', 'longitudeDeg', 'speedKmh', 'headingDeg', 'altitudeM', 'accuracyM'];
  return Object.fromEntries(names.map((name) => [name, Float64Array.from(fixes, (fix) => fix[name])]));
}

export function buildLog(fixes, fields = {}) {
  const columns = convertToColumns(fixes);
  const { timeMs } = columns;
  const times = { startEpochMs: null, utcOffsetMin: null, durationMs: timeMs.at(-1), timeMs, flashTimesMs: [] };
  return { format: 'csv', ...times, channels: {}, fixes: columns, laps: [], gate: null, ...fields };
}
