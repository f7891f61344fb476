import { clampValue } from '../../src/core/runtime/clampValue';

/** A vertex of the track's polygon, rounded with the given radius. */
export type Corner = readonly [eastM: number, northM: number, radiusM: number];

/** A fictional track. Its main straight runs from the last corner to the first. */
export const BUILT_IN_CORNERS: readonly Corner[] = [
  [400, 0, 42],
  [370, -190, 55],
  [190, -130, 38],
  [150, -370, 48],
  [-90, -400, 95],
  [-150, -150, 34],
  [-330, -290, 50],
  [-440, -160, 85],
  [-380, 0, 62],
];

/** The built-in track with a chicane, `depthM` deep, on the straight after its fifth corner. */
export function addChicane(depthM: number): Corner[] {
  const [[startEastM, startNorthM], [endEastM, endNorthM]] = BUILT_IN_CORNERS.slice(4);
  const lengthM = Math.hypot(endEastM - startEastM, endNorthM - startNorthM);
  const [unitEast, unitNorth] = [(endEastM - startEastM) / lengthM, (endNorthM - startNorthM) / lengthM];
  const chicane = [-1, 0, 1].map((side): Corner => {
    const [alongM, acrossM] = [CHICANE.centerM + side * (CHICANE.halfLengthM + depthM / 2), side === 0 ? depthM : 0];
    return [
      startEastM + alongM * unitEast + acrossM * unitNorth,
      startNorthM + alongM * unitNorth - acrossM * unitEast,
      CHICANE.radiusM,
    ];
  });
  return [...BUILT_IN_CORNERS.slice(0, 5), ...chicane, ...BUILT_IN_CORNERS.slice(5)];
}

/** A fictional hill climb of seven corners, and its return road. The start lies between the last corner and the first. */
export const HILL_CLIMB = {
  corners: [
    [220, 0, 45],
    [300, 130, 30],
    [130, 150, 24],
    [230, 290, 50],
    [380, 330, 28],
    [260, 450, 70],
    [120, 420, 90],
    [-90, 450, 20],
    [-90, 0, 20],
  ] satisfies Corner[],
  finishM: 1020,
} as const;

const CHICANE = { centerM: 130, halfLengthM: 28, radiusM: 20 } as const;
const SMOOTHING_HALF_WINDOW_M = 14;

/** A closed line with points about 1 m apart. Point 0 is the middle of the main straight. */
export interface Centerline {
  eastM: number[];
  northM: number[];
  /** The point in the middle of each corner. */
  apexIndexes: number[];
}

/** A circular moving average. It turns each step in curvature into a gradual transition. */
function smoothLoop(values: number[]): number[] {
  return values.map((_, index) => {
    let sum = 0;
    for (let offset = -SMOOTHING_HALF_WINDOW_M; offset <= SMOOTHING_HALF_WINDOW_M; offset++) {
      sum += values[(index + offset + values.length) % values.length];
    }
    return sum / (2 * SMOOTHING_HALF_WINDOW_M + 1);
  });
}

export function buildCenterline(corners: readonly Corner[]): Centerline {
  const getCorner = (index: number): Corner => corners[(index + corners.length) % corners.length];
  // Edge n ends at corner n. Angles are counterclockwise from east.
  const edges = corners.map(([eastM, northM], index) => {
    const [previousEastM, previousNorthM] = getCorner(index - 1);
    const [deltaEastM, deltaNorthM] = [eastM - previousEastM, northM - previousNorthM];
    return { angleRad: Math.atan2(deltaNorthM, deltaEastM), lengthM: Math.hypot(deltaEastM, deltaNorthM) };
  });

  let distanceM = -edges[0].lengthM / 2;
  const arcs = corners.map(([, , radiusM], index) => {
    const angleChangeRad = edges[(index + 1) % edges.length].angleRad - edges[index].angleRad;
    const turnRad = Math.atan2(Math.sin(angleChangeRad), Math.cos(angleChangeRad));
    const tangentM = radiusM * Math.tan(Math.abs(turnRad) / 2);
    const arc = { startM: distanceM + edges[index].lengthM - tangentM, lengthM: radiusM * Math.abs(turnRad), turnRad };
    distanceM = arc.startM + arc.lengthM - tangentM;
    return arc;
  });

  const lengthM = distanceM + edges[0].lengthM / 2;
  const pointCount = Math.round(lengthM);
  const stepM = lengthM / pointCount;
  const eastM = [(getCorner(-1)[0] + corners[0][0]) / 2];
  const northM = [(getCorner(-1)[1] + corners[0][1]) / 2];
  for (let index = 1; index < pointCount; index++) {
    const angleRad = arcs.reduce(
      (sumRad, arc) => sumRad + arc.turnRad * clampValue(((index - 0.5) * stepM - arc.startM) / arc.lengthM, 0, 1),
      edges[0].angleRad,
    );
    eastM.push(eastM[index - 1] + stepM * Math.cos(angleRad));
    northM.push(northM[index - 1] + stepM * Math.sin(angleRad));
  }
  return {
    eastM: smoothLoop(smoothLoop(eastM)),
    northM: smoothLoop(smoothLoop(northM)),
    apexIndexes: arcs.map((arc) => Math.round((arc.startM + arc.lengthM / 2) / stepM)),
  };
}
