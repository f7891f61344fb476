import type { PointRange } from '../graphics/pointRange';
import { clampValue } from '../runtime/clampValue';
import { KMH_PER_MPS } from '../telemetry/units';
import type { LapPath } from '../timing/paths/lapPath';
import type { TrackGeometry, Turn as TrackTurn } from '../timing/tracks/trackGeometry';

/** A segment starts this long before the mean speed's maximum, so that an early braking point is in it. */
const SEGMENT_LEAD_S = 0.5;

/** The distance axis that laps are compared on: points at equal steps along the centerline, from start to finish. */
export interface TrackGrid {
  path: LapPath;
  isLoop: boolean;
  stepM: number;
  /** The index of the last point. Columns by grid point have one entry more. */
  stepCount: number;
  eastM: Float64Array;
  northM: Float64Array;
  /** Fractional. The last is `stepCount`. */
  sectorEndIndexes: number[];
}

/** Indexes are grid points. */
export interface Turn extends Pick<TrackTurn, 'number' | 'name' | 'direction'> {
  /** The turn's index in riding order. The rider can edit `number`. */
  order: number;
  /** Just before the fastest point ahead of the turn. It starts the segment of every turn but the first. */
  approachIndex: number;
  apexIndex: number;
  /** The curved part. */
  arc: PointRange;
  /** From the fastest point before the turn to the fastest point before the next. The segments cover the lap. */
  segment: PointRange;
}

export interface SegmentedGrid extends TrackGrid {
  turns: Turn[];
}

export function buildTrackGrid({ path, sectorEndsM }: TrackGeometry): TrackGrid {
  const { eastM, northM } = path;
  const stepCount = eastM.length - 1;
  const stepM = path.lengthM / stepCount;
  const sectorEndIndexes = [...sectorEndsM.map((endM) => endM / stepM), stepCount];
  return { path, isLoop: path.isClosed, stepM, stepCount, eastM, northM, sectorEndIndexes };
}

/** Divides the lap among the turns. A slow exit costs time along the straight that follows it. */
export function segmentGrid(grid: TrackGrid, turns: readonly TrackTurn[], meanSpeedKmh: Float64Array): SegmentedGrid {
  const getIndex = (distanceM: number): number => clampValue(Math.round(distanceM / grid.stepM), 0, grid.stepCount);
  function findApproachIndex(order: number): number {
    if (order === turns.length) return grid.stepCount;
    const minIndex = order === 0 ? 0 : getIndex(Math.min(turns[order - 1].endM, turns[order].apexM));
    let fastestIndex = minIndex;
    for (let index = minIndex, maxIndex = getIndex(turns[order].startM); index <= maxIndex; index++)
      if (meanSpeedKmh[index] > meanSpeedKmh[fastestIndex]) fastestIndex = index;
    return Math.max(
      minIndex,
      fastestIndex - getIndex((SEGMENT_LEAD_S * meanSpeedKmh[fastestIndex]) / KMH_PER_MPS || 0),
    );
  }
  return {
    ...grid,
    turns: turns.map(({ number, name, direction, startM, apexM, endM }, order) => ({
      number,
      name,
      direction,
      order,
      approachIndex: findApproachIndex(order),
      apexIndex: getIndex(apexM),
      arc: { startIndex: getIndex(startM), endIndex: getIndex(endM) },
      segment: { startIndex: order === 0 ? 0 : findApproachIndex(order), endIndex: findApproachIndex(order + 1) },
    })),
  };
}
