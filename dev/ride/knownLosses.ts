import { buildCenterline, BUILT_IN_CORNERS } from './track';
import { generateRide, type GeneratedRide } from './generateRide';
import { createRandom } from './random';
import { buildTrajectory, type GetCornerPace } from './trajectory';

const LAP_COUNT = 3;
/** The middle lap. The other two are ridden at full pace. */
export const SLOW_LAP_INDEX = 2;

/** Maps a corner's index to the factor on its speed in the slow lap. */
export type SlowCorners = ReadonlyMap<number, number>;

interface RideWithLosses extends GeneratedRide {
  /** By corner index: what slowing that corner alone adds to the slow lap's time. */
  lossesMs: Map<number, number>;
}

export function generateRideWithLosses(slowCorners: SlowCorners, seed: number): RideWithLosses {
  const createPace =
    (corners: SlowCorners): GetCornerPace =>
    (lapIndex, cornerIndex) =>
      lapIndex === SLOW_LAP_INDEX ? (corners.get(cornerIndex) ?? 1) : 1;
  const centerline = buildCenterline(BUILT_IN_CORNERS);
  function computeLapMs(corners: SlowCorners): number {
    const { crossingTimesS } = buildTrajectory(centerline, LAP_COUNT, createRandom(seed), createPace(corners));
    return 1000 * (crossingTimesS[SLOW_LAP_INDEX] - crossingTimesS[SLOW_LAP_INDEX - 1]);
  }
  const fullPaceMs = computeLapMs(new Map());
  return {
    ...generateRide({ seed, lapCount: LAP_COUNT, getCornerPace: createPace(slowCorners) }),
    lossesMs: new Map([...slowCorners].map((entry) => [entry[0], computeLapMs(new Map([entry])) - fullPaceMs])),
  };
}
