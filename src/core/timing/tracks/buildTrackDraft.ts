import type { Computation } from '../../runtime/computation';
import { findMedian } from '../../runtime/statistics';
import { findRepresentativePath } from '../gates/routeGroups';
import { findSegmentIndex, getPlacementAtDistance, measureLine, resamplePath, type LapPath } from '../paths/lapPath';
import { matchPath } from '../paths/pathMatcher';
import type { RoutePath } from '../paths/routeComparison';
import { MAX_LENGTH_M, MAX_TURN_COUNT, type TrackDraft, type TrackGates } from './track';
import { computeStepCount } from './trackPath';
import { detectTurns } from './turnDetection';

const MIN_LENGTH_M = 20;
/** A lap that is further from the reference is on another road. */
const MAX_OFFSET_M = 70;
/** The second pass removes what the first one kept of the representative lap's errors. */
const PASS_COUNT = 2;
const SMOOTHING_HALF_WIDTH = 2;

type MaskedPath = LapPath & Pick<RoutePath, 'isMeasured'>;

/** To about 1 cm. */
const roundCoordinate = (valueDeg: number): number => Math.round(valueDeg * 1e7) / 1e7;

const hasValidLength = ({ lengthM }: LapPath): boolean => lengthM >= MIN_LENGTH_M && lengthM <= MAX_LENGTH_M / 2;

/** Spreads the drift between a lap's start and its end over the whole lap. */
function closeLoop(path: LapPath): LapPath {
  const [eastM, northM] = [path.eastM, path.northM].map((column) =>
    column.map(
      (valueM, index) => valueM - ((column[column.length - 1] - column[0]) * path.distanceM[index]) / path.lengthM,
    ),
  );
  return measureLine({ eastM, northM }, path.projection);
}

/** Appends the lap's measured position at each point of `grid`, which has equal steps, to that point's samples. */
function collectPositions(path: RoutePath, grid: LapPath, samples: { eastM: number[]; northM: number[] }[]): void {
  const { eastM, northM, distanceM, offsetM } = matchPath(path, grid);
  const stepM = grid.lengthM / (grid.eastM.length - 1);
  for (let index = 1; index < eastM.length; index++) {
    const [startM, endM] = [distanceM[index - 1], distanceM[index]];
    if (
      !(path.isMeasured[index - 1] && path.isMeasured[index]) ||
      Math.max(offsetM[index], endM - startM) > MAX_OFFSET_M
    )
      continue;
    for (let gridIndex = Math.ceil(startM / stepM); gridIndex * stepM < endM; gridIndex++) {
      const fraction = (gridIndex * stepM - startM) / (endM - startM);
      const sample = samples.at(grid.isClosed ? gridIndex % samples.length : Math.max(0, gridIndex));
      sample?.eastM.push(eastM[index - 1] + fraction * (eastM[index] - eastM[index - 1]));
      sample?.northM.push(northM[index - 1] + fraction * (northM[index] - northM[index - 1]));
    }
  }
}

/** A moving average, which keeps the ends of an open line. */
function smoothValues(values: readonly number[], isClosed: boolean): Float64Array {
  const count = values.length;
  return new Float64Array(count + Number(isClosed)).map((_, index) => {
    const halfWidth = isClosed ? SMOOTHING_HALF_WIDTH : Math.min(SMOOTHING_HALF_WIDTH, index, count - 1 - index);
    let sum = 0;
    for (let offset = -halfWidth; offset <= halfWidth; offset++) sum += values[(index + offset + count) % count];
    return sum / (2 * halfWidth + 1);
  });
}

/** The median of the laps' lines. `isMeasured` is 0 where none of them was measured. */
function* computeMedianLine(
  reference: LapPath,
  paths: readonly RoutePath[],
  isClosed: boolean,
): Computation<MaskedPath> {
  const stepCount = computeStepCount(reference.lengthM);
  const grid = { ...resamplePath({ ...reference, isClosed }, stepCount), isClosed };
  const samples = Array.from({ length: stepCount + Number(!isClosed) }, () => ({
    eastM: [] as number[],
    northM: [] as number[],
  }));
  for (const path of paths) {
    collectPositions(path, grid, samples);
    yield 0;
  }
  const [eastM, northM] = (['eastM', 'northM'] as const).map((axis) =>
    smoothValues(
      samples.map((sample, index) => (sample[axis].length > 0 ? findMedian(sample[axis]) : grid[axis][index])),
      isClosed,
    ),
  );
  const isMeasured = new Uint8Array(eastM.length).map((_, index) =>
    Number(samples[index % samples.length].eastM.length > 0),
  );
  return { ...measureLine({ eastM, northM }, grid.projection), isClosed, isMeasured };
}

/** Builds a track from laps of one route. Null when there is none, or its length is out of range. */
export function* buildTrackDraft(
  paths: readonly RoutePath[],
  { gate, finishGate, isStandingStart = false }: TrackGates,
): Computation<TrackDraft | null> {
  const representative = findRepresentativePath(paths);
  if (representative === undefined || !hasValidLength(representative)) return null;
  const isClosed = finishGate === null;
  let line: MaskedPath = isClosed ? { ...representative, ...closeLoop(representative) } : representative;
  for (let pass = 0; pass < PASS_COUNT && hasValidLength(line); pass++)
    line = yield* computeMedianLine(line, paths, isClosed);
  // Closing a path that is not a loop can collapse it to a point.
  if (!hasValidLength(line)) return null;
  yield 0;
  const stepCount = computeStepCount(line.lengthM);
  const path = { ...resamplePath(line, stepCount), isClosed };
  const centerline = Array.from({ length: stepCount + Number(!isClosed) }, (_, index) => {
    const distanceM = (index * line.lengthM) / stepCount;
    const { latitudeDeg, longitudeDeg, headingDeg } = getPlacementAtDistance(line, distanceM);
    const point = {
      latitudeDeg: roundCoordinate(latitudeDeg),
      longitudeDeg: roundCoordinate(longitudeDeg),
      headingDeg: Math.round(headingDeg),
    };
    return line.isMeasured[findSegmentIndex(line, distanceM)] ? point : { ...point, isUnmeasured: true };
  });
  yield 1;
  const turns = detectTurns(path).slice(0, MAX_TURN_COUNT);
  return {
    gate,
    finishGate,
    isStandingStart,
    lengthM: path.lengthM,
    centerline,
    sectorEnds: null,
    turns,
    isConfirmed: false,
  };
}
