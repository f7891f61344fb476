import { clampValue } from '../../src/core/runtime/clampValue';
import { GRAVITY_MPS2, RAD_PER_DEG } from '../../src/core/telemetry/units';
import { buildCenterline, type Centerline, type Corner } from './track';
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
const GRID_DISTANCE_M = 60;
export const START_WAIT_S = 8;
const RUN_RETURN = { brakingM: 90, speedLimitMps: 9 } as const;

/** Returns a factor on the speed through one corner. Lap 0 is the out lap. */
export type GetCornerPace = (lapIndex: number, cornerIndex: number) => number;

/** One session from standstill to standstill, with points about 1 m apart. */
export interface Trajectory {
  eastM: Float64Array;
  northM: Float64Array;
  /** Positive turning right. */
  curvaturePerM: Float64Array;
  speedMps: Float64Array;
  timeS: Float64Array;
  /** When each lap ends and the next starts, or alternately when each run starts and ends. */
  crossingTimesS: number[];
  /** The bike waits for START_WAIT_S at each of these points. No time includes the waits. */
  launchIndexes: number[];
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

export interface SessionPlan {
  /** Replaces the track on single laps. Lap 0 is the out lap, and every lap begins with the same straight. */
  cornersByLap?: Partial<Record<number, readonly Corner[]>>;
  /** `race` starts on the grid at the end of the out lap. `runs` stops at the line, and is slow after `finishM`. */
  format?: 'practice' | 'race' | 'runs';
  finishM?: number;
}

/** Makes `centerline` coincide with `main` around the line, where a step of a few centimeters would be a sharp corner. */
function blendEnds(centerline: Centerline, main: Centerline): Centerline {
  const [eastM, northM] = (['eastM', 'northM'] as const).map((axis) =>
    centerline[axis].map((valueM, index, { length }) => {
      const fromLineM = index < length / 2 ? index : index - length;
      return (
        valueM + (((main[axis].at(fromLineM) ?? valueM) - valueM) * computePitOffsetM(fromLineM)) / PIT_LANE.offsetM
      );
    }),
  );
  return { ...centerline, eastM, northM };
}

function listLapPoints(
  { eastM, northM, apexIndexes }: Centerline,
  paces: number[],
): { eastM: number; northM: number; pace: number }[] {
  return eastM.map((_, pointIndex) => {
    const distancesM = apexIndexes.map((apexIndex) => Math.abs(apexIndex - pointIndex));
    return {
      eastM: eastM[pointIndex],
      northM: northM[pointIndex],
      pace: paces[distancesM.indexOf(Math.min(...distancesM))],
    };
  });
}

/** `lapCount` runs, or laps between an out lap and an in lap. */
export function buildTrajectory(
  mainCenterline: Centerline,
  lapCount: number,
  random: Random,
  getCornerPace: GetCornerPace = () => 1 + random.drawNormal(PACE_DEVIATION),
  { cornersByLap, format = 'practice', finishM = 0 }: SessionPlan = {},
): Trajectory {
  const isRuns = format === 'runs';
  const centerlines = Array.from({ length: lapCount + (isRuns ? 0 : 2) }, (_, lapIndex) => {
    const corners = cornersByLap?.[lapIndex];
    return corners === undefined ? mainCenterline : blendEnds(buildCenterline(corners), mainCenterline);
  });
  // The pit box is past the line, so the session ends on one more lap.
  const laps = [...centerlines, centerlines[0]].map((centerline, lapIndex) => {
    const isSlow = !isRuns && (lapIndex === 0 || lapIndex >= centerlines.length - 1);
    const paces = centerline.apexIndexes.map((_, cornerIndex) =>
      isSlow ? OUT_AND_IN_LAP_PACE : getCornerPace(lapIndex, cornerIndex),
    );
    return listLapPoints(centerline, paces);
  });
  const points = laps.flat();
  let lastLineM = 0;
  const linesM = centerlines.map(({ eastM }) => (lastLineM += eastM.length)).slice(0, -1);
  const startM = { practice: PIT_LANE.boxM, race: linesM[0] - GRID_DISTANCE_M, runs: 0 }[format];
  const pointCount = lastLineM + (isRuns ? 0 : PIT_LANE.boxM) - startM + 1;
  const getPitDistanceM = (distanceM: number): number =>
    isRuns ? Infinity : Math.min(distanceM, Math.abs(lastLineM - distanceM));

  const linePhaseRad = 2 * Math.PI * random.drawUniform();
  const [eastM, northM] = [new Float64Array(pointCount), new Float64Array(pointCount)];
  for (let index = 0; index < pointCount; index++) {
    const distanceM = index + startM;
    const [point, next] = [points[distanceM], points[distanceM + 1]];
    const lineOffsetM = LINE_DEVIATION_M * Math.sin(distanceM / 97 + linePhaseRad);
    const leftOffsetM = computePitOffsetM(getPitDistanceM(distanceM)) + lineOffsetM;
    eastM[index] = point.eastM - leftOffsetM * (next.northM - point.northM);
    northM[index] = point.northM + leftOffsetM * (next.eastM - point.eastM);
  }

  const launchIndexes = { practice: [], race: [0], runs: [0, ...linesM] }[format];
  const curvaturePerM = computeCurvatures(eastM, northM);
  const speedMps = curvaturePerM.map((curvature, index) => {
    if (getPitDistanceM(index + startM) <= PIT_LANE.halfLengthM) return PIT_LANE.speedLimitMps;
    if (isRuns && index % laps[0].length > finishM + RUN_RETURN.brakingM) return RUN_RETURN.speedLimitMps;
    return points[index + startM].pace * Math.sqrt(MAX_LATERAL_MPS2 / Math.abs(curvature));
  });
  for (const index of launchIndexes) speedMps[index] = 0;
  const crossingIndexes = isRuns
    ? launchIndexes.flatMap((index) => [index, index + finishM])
    : linesM.map((lineM, lapIndex) => launchIndexes.at(lapIndex) ?? lineM - startM);
  const trajectory = { eastM, northM, curvaturePerM, speedMps, timeS: new Float64Array(pointCount), launchIndexes };
  applyDynamics(trajectory);
  return { ...trajectory, crossingTimesS: crossingIndexes.map((index) => trajectory.timeS[index]) };
}
