import { clampValue } from '../../src/core/runtime/clampValue';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../src/core/telemetry/units';
import type { Centerline } from './track';
import type { Random } from './random';

const MAX_LATERAL_MPS2 = GRAVITY_MPS2 * Math.tan(42 * RAD_PER_DEG);
const MAX_BRAKING_MPS2 = 7.5;
const MAX_DRIVE_MPS2 = 6;
const POWER_W_PER_KG = 270;
const DRAG_PER_M = 0.0008;
const PACE_DEVIATION = 0.025;
const OUT_AND_IN_LAP_PACE = 0.85;
const LINE_DEVIATION_M = 0.8;

/** The pit lane lies to the left of the main straight. Distances are from the start/finish line. */
const PIT_LANE = { offsetM: 17, halfLengthM: 130, rampLengthM: 100, boxM: 30, speedLimitMps: 11 } as const;

/** Returns a factor on the speed through one corner. Lap 0 is the out lap. */
export type GetCornerPace = (lapIndex: number, cornerIndex: number) => number;

/** One session from the pit box back to it, with points about 1 m apart. */
export interface Trajectory {
  eastM: Float64Array;
  northM: Float64Array;
  /** Positive turning right. */
  curvaturePerM: Float64Array;
  speedMps: Float64Array;
  timeS: Float64Array;
  /** When the bike passes the start/finish line on the track. */
  crossingTimesS: number[];
}

function computePitOffsetM(distanceFromLineM: number): number {
  const rampFraction = (Math.abs(distanceFromLineM) - PIT_LANE.halfLengthM) / PIT_LANE.rampLengthM;
  const fraction = clampValue(rampFraction, 0, 1);
  // This ramp's curvature is zero at both ends, so the lean does not jump.
  return PIT_LANE.offsetM * (1 - fraction + Math.sin(2 * Math.PI * fraction) / (2 * Math.PI));
}

function computeCurvatures(eastM: Float64Array, northM: Float64Array): Float64Array {
  return eastM.map((_, index) => {
    if (index === 0 || index === eastM.length - 1) return 0;
    const [inEastM, inNorthM] = [eastM[index] - eastM[index - 1], northM[index] - northM[index - 1]];
    const [outEastM, outNorthM] = [eastM[index + 1] - eastM[index], northM[index + 1] - northM[index]];
    return (inNorthM * outEastM - inEastM * outNorthM) / Math.hypot(inEastM, inNorthM) ** 3;
  });
}

/** Lowers the speed limits to what braking, power and the friction circle allow, and fills in the times. */
function applyDynamics({ eastM, northM, curvaturePerM, speedMps, timeS }: Omit<Trajectory, 'crossingTimesS'>): void {
  const stepsM = eastM.map((_, index) =>
    Math.hypot(eastM[index] - eastM[index - 1], northM[index] - northM[index - 1]),
  );
  const getGripFraction = (index: number): number =>
    Math.sqrt(Math.max(0.02, 1 - ((speedMps[index] ** 2 * curvaturePerM[index]) / MAX_LATERAL_MPS2) ** 2));
  speedMps[0] = speedMps[speedMps.length - 1] = 0;
  for (let index = speedMps.length - 1; index > 0; index--) {
    const entryMps = Math.sqrt(speedMps[index] ** 2 + 2 * MAX_BRAKING_MPS2 * getGripFraction(index) * stepsM[index]);
    speedMps[index - 1] = Math.min(speedMps[index - 1], entryMps);
  }
  for (let index = 1; index < speedMps.length; index++) {
    const previousMps = speedMps[index - 1];
    const engineMps2 = POWER_W_PER_KG / previousMps - DRAG_PER_M * previousMps ** 2;
    const driveMps2 = Math.min(MAX_DRIVE_MPS2 * getGripFraction(index - 1), engineMps2);
    speedMps[index] = Math.min(speedMps[index], Math.sqrt(previousMps ** 2 + 2 * driveMps2 * stepsM[index]));
    timeS[index] = timeS[index - 1] + (2 * stepsM[index]) / (previousMps + speedMps[index]);
  }
}

/** An out lap, `lapCount` whole laps and an in lap. */
export function buildTrajectory(
  centerline: Centerline,
  lapCount: number,
  random: Random,
  getCornerPace: GetCornerPace = () => 1 + random.drawNormal(PACE_DEVIATION),
): Trajectory {
  const { apexIndexes } = centerline;
  const lapPointCount = centerline.eastM.length;
  const lastLineIndex = (lapCount + 2) * lapPointCount;
  const paces = Array.from({ length: lapCount + 3 }, (_, lapIndex) =>
    apexIndexes.map((_apex, cornerIndex) =>
      lapIndex === 0 || lapIndex > lapCount ? OUT_AND_IN_LAP_PACE : getCornerPace(lapIndex, cornerIndex),
    ),
  );
  const nearestCorners = centerline.eastM.map((_, pointIndex) => {
    const distancesM = apexIndexes.map((apexIndex) => Math.abs(apexIndex - pointIndex));
    return distancesM.indexOf(Math.min(...distancesM));
  });
  const getPitDistanceM = (distanceM: number): number => Math.min(distanceM, Math.abs(lastLineIndex - distanceM));

  const linePhaseRad = 2 * Math.PI * random.drawUniform();
  const eastM = new Float64Array(lastLineIndex + 1);
  const northM = new Float64Array(lastLineIndex + 1);
  for (let index = 0; index <= lastLineIndex; index++) {
    const distanceM = index + PIT_LANE.boxM;
    const [pointIndex, nextIndex] = [distanceM % lapPointCount, (distanceM + 1) % lapPointCount];
    const lineOffsetM = LINE_DEVIATION_M * Math.sin(distanceM / 97 + linePhaseRad);
    const leftOffsetM = computePitOffsetM(getPitDistanceM(distanceM)) + lineOffsetM;
    eastM[index] =
      centerline.eastM[pointIndex] - leftOffsetM * (centerline.northM[nextIndex] - centerline.northM[pointIndex]);
    northM[index] =
      centerline.northM[pointIndex] + leftOffsetM * (centerline.eastM[nextIndex] - centerline.eastM[pointIndex]);
  }

  const curvaturePerM = computeCurvatures(eastM, northM);
  const speedMps = curvaturePerM.map((curvature, index) => {
    const distanceM = index + PIT_LANE.boxM;
    if (getPitDistanceM(distanceM) <= PIT_LANE.halfLengthM) return PIT_LANE.speedLimitMps;
    const pace = paces[Math.floor(distanceM / lapPointCount)][nearestCorners[distanceM % lapPointCount]];
    return pace * Math.sqrt(MAX_LATERAL_MPS2 / Math.abs(curvature));
  });
  const columns = { eastM, northM, curvaturePerM, speedMps, timeS: new Float64Array(lastLineIndex + 1) };
  applyDynamics(columns);
  return {
    ...columns,
    crossingTimesS: Array.from(
      { length: lapCount + 1 },
      (_, index) => columns.timeS[(index + 1) * lapPointCount - PIT_LANE.boxM],
    ),
  };
}
