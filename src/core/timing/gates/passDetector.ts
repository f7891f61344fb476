import { roundGate } from '../../formats/srt/srtRounding';
import { clampValue } from '../../runtime/clampValue';
import { findMedian } from '../../runtime/statistics';
import { wrapAngleDeg } from '../../telemetry/geodesy';
import type { Gate, GatePlacement } from '../../telemetry/lap';
import { MAX_PIT_LANE_SPEED_MPS, MIN_RACING_SPEED_FRACTION, TRACK_HALF_WIDTH_M } from '../paths/routeComparison';
import { createGateLine, measurePass, type GatePass } from './gateLine';
import { PIT_SPEED_FRACTION, type LapBoundary } from './lapClassifier';
import {
  computeSeparationM,
  getTravelHeadingDeg,
  MIN_ERRATIC_SCATTER_M,
  MIN_MOVING_SPEED_MPS,
  type TimingPoint,
} from './timingPoint';

/** Rejects a road that crosses the track at the gate. Real passes of a gate in a corner are measured up to 40°. */
export const MAX_HEADING_ERROR_DEG = 65;
/** Fast passes that are further apart belong to different straights. The limit grows with the position scatter. */
const LINE_SPREAD = { minM: 18, scatterFactor: 4, maxM: 70 } as const;
/** A slow pass further from the racing line is in the pit lane. */
const RACING_LINE_HALF_WIDTH_M = 9;
const WIDTH_MARGIN_M = 3;
/** Measured on the worst phone. */
const MAX_DISPLACEMENT_M = 200;
const MAX_LAP_LENGTH_ERROR = 0.25;
/** Of the ride's top speed. It rejects the pit lane when there is no faster pass yet. */
const MIN_TOP_SPEED_FRACTION = 1 / 3;
/** This many passes without a fast one are a slow corner, not the pit lane. */
const MIN_SLOW_CORNER_PASS_COUNT = 3;
/** The gate follows GPS drift with this many latest passes. */
const MAX_FITTED_PASS_COUNT = 9;

/** Finds the passes of one gate. Without a width, the gate slides along its line onto the racing line. */
export interface PassDetector {
  /** Takes each pair of consecutive points. Returns a pass through the gate or near it, with its offset from the placement. */
  pushStep: (before: TimingPoint, after: TimingPoint) => GatePass | null;
  /** A later pass can move the gate, and change the result. */
  isThroughGate: (pass: LapBoundary) => boolean;
  getGate: () => Gate;
}

function getSpreadM({ after }: LapBoundary): number {
  return clampValue(LINE_SPREAD.scatterFactor * after.scatterM, LINE_SPREAD.minM, LINE_SPREAD.maxM);
}

/** The fast passes on the straight nearest to the placement. */
function selectRacingPasses(allPasses: readonly GatePass[]): GatePass[] {
  const passes = allPasses.filter(({ isInGap, after }) => !isInGap && after.shift === null);
  const topSpeedFraction = passes.length < MIN_SLOW_CORNER_PASS_COUNT ? MIN_TOP_SPEED_FRACTION : 0;
  const minSpeedMps = Math.max(
    ...passes.map(({ speedMps, after }) =>
      Math.max(MIN_RACING_SPEED_FRACTION * speedMps, topSpeedFraction * after.topSpeedMps),
    ),
  );
  const fastPasses = passes.filter(({ speedMps }) => speedMps >= minSpeedMps);
  const straights = fastPasses
    .sort((first, second) => Math.abs(first.offsetM) - Math.abs(second.offsetM))
    .map((center) => fastPasses.filter((pass) => Math.abs(pass.offsetM - center.offsetM) <= getSpreadM(pass)));
  // A straight that is passed on every lap is at most one pass behind any other.
  const minPassCount = Math.max(...straights.map(({ length }) => length)) - 1;
  return straights.find(({ length }) => length >= minPassCount) ?? [];
}

export function createPassDetector(placement: GatePlacement): PassDetector {
  const { halfWidthM } = placement;
  let gate = roundGate({ ...placement, halfWidthM: halfWidthM ?? TRACK_HALF_WIDTH_M });
  const line = createGateLine(gate);
  let passes: GatePass[] = [];
  let [centerM, racingSpeedMps] = [0, Infinity];
  let maxDisplacementM = MAX_DISPLACEMENT_M;
  let previousAlongM: number | undefined;

  function isForwardPass({ before, after, headingDeg, speedMps, isInGap }: GatePass): boolean {
    // One step's direction is noisy, and the smoothed one lags in a corner.
    const isOblique = [headingDeg, getTravelHeadingDeg(after)].every(
      (estimateDeg) => Math.abs(wrapAngleDeg(estimateDeg - line.headingDeg)) > MAX_HEADING_ERROR_DEG,
    );
    return (
      speedMps >= MIN_MOVING_SPEED_MPS &&
      after.jumpCount === before.jumpCount &&
      (isInGap || after.shift !== before.shift || !isOblique)
    );
  }

  /** True for a fast pass far beside the gate that comes one lap after the last pass, where no other straight runs. */
  function isDisplaced(pass: GatePass): boolean {
    const offsetM = Math.abs(pass.offsetM - centerM);
    const isFast = pass.isInGap || pass.speedMps >= MIN_RACING_SPEED_FRACTION * racingSpeedMps;
    if (halfWidthM !== undefined || offsetM <= getSpreadM(pass) || !isFast) return false;
    const [earlier, last] = passes
      .filter(isThroughGate)
      .slice(-2)
      .map(({ totalDistanceM }) => totalDistanceM);
    const lapFraction = (pass.totalDistanceM - last) / (last - earlier);
    if (
      Math.abs(lapFraction - 1) <= MAX_LAP_LENGTH_ERROR &&
      offsetM <= maxDisplacementM + computeSeparationM(pass.before, pass.after) / 2
    )
      return true;
    if (!(lapFraction > 1) && pass.after.shift === null) maxDisplacementM = Math.min(maxDisplacementM, offsetM / 2);
    return false;
  }

  function isThroughGate(pass: LapBoundary): boolean {
    return pass.isDisplaced === true || Math.abs(pass.offsetM - centerM) <= (halfWidthM ?? getHalfWidthM(pass));
  }

  function getHalfWidthM(pass: LapBoundary): number {
    const { speedMps, after, isLaunch } = pass;
    const speedFraction = speedMps / racingSpeedMps;
    const isFast = speedFraction >= MIN_RACING_SPEED_FRACTION || speedMps > MAX_PIT_LANE_SPEED_MPS;
    if (isFast || after.scatterM >= MIN_ERRATIC_SCATTER_M) return getSpreadM(pass);
    const isPitSpeed = speedFraction < PIT_SPEED_FRACTION;
    if (!after.isScattered) return isPitSpeed ? RACING_LINE_HALF_WIDTH_M : TRACK_HALF_WIDTH_M;
    if (isLaunch) return TRACK_HALF_WIDTH_M;
    // Scatter would accept a pass in the pit lane at random, and so change the numbers of all later laps.
    return isPitSpeed ? -Infinity : getSpreadM(pass);
  }

  function fitGate(): void {
    const racingPasses = selectRacingPasses(passes);
    if (racingPasses.length === 0) return;
    centerM = findMedian(racingPasses.map(({ offsetM }) => offsetM));
    racingSpeedMps = Math.max(...racingPasses.map(({ speedMps }) => speedMps));
    gate = roundGate({
      ...line.getPointAtOffset(centerM),
      headingDeg: gate.headingDeg,
      halfWidthM: Math.max(
        gate.halfWidthM,
        ...racingPasses.map(({ offsetM }) => Math.abs(offsetM - centerM) + WIDTH_MARGIN_M),
      ),
    });
  }

  return {
    pushStep(before, after) {
      const beforeM = previousAlongM ?? line.getAlongM(before);
      previousAlongM = line.getAlongM(after);
      if (!(beforeM < 0 && previousAlongM >= 0)) return null;
      const pass = measurePass(line, { before, after });
      if (!isForwardPass(pass)) return null;
      pass.isDisplaced = isDisplaced(pass);
      // A gate can be placed 20 m beside the racing line, which itself varies. The next straight can be 31 m away.
      if (Math.abs(pass.offsetM) > (halfWidthM ?? TRACK_HALF_WIDTH_M + getSpreadM(pass)) && !isThroughGate(pass))
        return null;
      passes = [...passes.slice(1 - MAX_FITTED_PASS_COUNT), pass];
      if (halfWidthM === undefined) fitGate();
      return pass;
    },
    isThroughGate,
    getGate: () => gate,
  };
}
