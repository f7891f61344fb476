import { findBestLap, getLapEndMs, type Lap } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import { buildLapPath, getPlacementAtDistance, interpolateAtDistance, type LapPath, type PathFixes } from './lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from './pathMatcher';

export type SectorTimesMs = [number, number, number];

interface SessionSectors {
  /** Parallel to the laps. Integers that add up to the lap time. Null for a lap that missed a sector boundary. */
  sectorTimesMs: (SectorTimesMs | null)[];
  /** The best of each sector among the `timed` laps. */
  bestSectorTimesMs: SectorTimesMs | null;
  optimalLapMs: number | null;
}

/** A manual lap can start and end anywhere. */
function hasSameEnds(path: LapPath, otherPath: LapPath): boolean {
  const isSamePoint = (index: number, otherIndex: number): boolean =>
    Math.hypot(path.eastM[index] - otherPath.eastM[otherIndex], path.northM[index] - otherPath.northM[otherIndex]) <=
    MAX_LINE_OFFSET_M;
  return isSamePoint(0, 0) && isSamePoint(path.eastM.length - 1, otherPath.eastM.length - 1);
}

function splitLap(fixes: PathFixes, lap: Lap, referencePath: LapPath): SectorTimesMs | null {
  const path = buildLapPath(fixes, lap, referencePath.projection);
  if (path === null || !hasSameEnds(path, referencePath)) return null;
  const [firstSplitMs, secondSplitMs] = [1 / 3, 2 / 3].map((fraction) => {
    const { distanceM, offsetM } = locatePlacement(
      path,
      getPlacementAtDistance(referencePath, fraction * referencePath.lengthM),
    );
    const splitMs = lap.startMs + Math.round(interpolateAtDistance(path, path.elapsedMs, distanceM));
    const fixIndex = findFloorIndex(fixes.timeMs, splitMs);
    const isMeasured =
      offsetM <= MAX_LINE_OFFSET_M && fixes.timeMs[fixIndex + 1] - fixes.timeMs[fixIndex] <= MAX_FIX_GAP_MS;
    return isMeasured ? splitMs : NaN;
  });
  const timesMs: SectorTimesMs = [
    firstSplitMs - lap.startMs,
    secondSplitMs - firstSplitMs,
    getLapEndMs(lap) - secondSplitMs,
  ];
  return timesMs.every((timeMs) => timeMs > 0) ? timesMs : null;
}

/** Returns a function that splits a lap where it passes one third and two thirds of the best lap's length. */
export function createLapSplitter(fixes: PathFixes, laps: readonly Lap[]): (lap: Lap) => SectorTimesMs | null {
  const bestLap = findBestLap(laps);
  const referencePath = bestLap && buildLapPath(fixes, bestLap);
  return (lap) => referencePath && splitLap(fixes, lap, referencePath);
}

export function findBestSectors(
  laps: readonly Lap[],
  sectorTimesMs: SessionSectors['sectorTimesMs'],
): Pick<SessionSectors, 'bestSectorTimesMs' | 'optimalLapMs'> {
  const bestLap = findBestLap(laps);
  const countedTimesMs = sectorTimesMs
    .filter((_, index) => laps[index].kind === 'timed')
    .filter((timesMs) => timesMs !== null);
  if (bestLap === null || countedTimesMs.length === 0) return { bestSectorTimesMs: null, optimalLapMs: null };
  const [firstMs, secondMs, thirdMs] = [0, 1, 2].map((sectorIndex) =>
    Math.min(...countedTimesMs.map((timesMs) => timesMs[sectorIndex])),
  );
  return {
    bestSectorTimesMs: [firstMs, secondMs, thirdMs],
    // The best lap itself has no sectors when a GPS gap covers a boundary.
    optimalLapMs: Math.min(bestLap.durationMs, firstMs + secondMs + thirdMs),
  };
}
