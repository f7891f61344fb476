import { buildCenterline, BUILT_IN_CORNERS } from './track';
import { generateRide, type GeneratedRide } from './generateRide';
import { createRandom } from './random';
import { buildTrajectory } from './trajectory';

/** Maps a turn's index to the factor on its speed. */
export type SlowTurns = ReadonlyMap<number, number>;

interface RideWithLosses extends GeneratedRide {
  /** For each lap, by turn index: what slowing that turn alone adds to a lap's time. */
  lossesMs: Map<number, number>[];
}

/** One whole lap for each entry of `slowTurnsByLap`. Every other turn is ridden at full pace. */
export function generateRideWithLosses(slowTurnsByLap: readonly SlowTurns[], seed: number): RideWithLosses {
  const centerline = buildCenterline(BUILT_IN_CORNERS);
  function computeLapMs(slowTurnIndex: number, pace: number): number {
    const { crossingTimesS } = buildTrajectory(centerline, 2, createRandom(seed), (lapIndex, turnIndex) =>
      lapIndex === 2 && turnIndex === slowTurnIndex ? pace : 1,
    );
    return 1000 * (crossingTimesS[2] - crossingTimesS[1]);
  }
  const fullPaceMs = computeLapMs(0, 1);
  return {
    ...generateRide({
      seed,
      lapCount: slowTurnsByLap.length,
      getCornerPace: (lapIndex, turnIndex) => slowTurnsByLap[lapIndex - 1].get(turnIndex) ?? 1,
    }),
    lossesMs: slowTurnsByLap.map(
      (slowTurns) => new Map([...slowTurns].map(([index, pace]) => [index, computeLapMs(index, pace) - fullPaceMs])),
    ),
  };
}
