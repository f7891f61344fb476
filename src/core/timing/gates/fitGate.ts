import { roundGate } from '../../formats/srt/srtRounding';
import type { Gate, GatePlacement } from '../../telemetry/lap';
import { TRACK_HALF_WIDTH_M } from '../paths/routeComparison';
import { createGateLine, measurePass, type CrossingStep } from './gateLine';
import { MIN_RACING_SPEED_FRACTION } from './lapClassifier';

const WIDTH_MARGIN_M = 3;
/** Fast passes that are further apart belong to different straights. */
const MAX_LINE_SPREAD_M = 18;
/** Of the ride's top speed. It rejects the pit lane when there is no faster pass yet. */
const MIN_TOP_SPEED_FRACTION = 1 / 3;
/** This many passes without a fast one are a slow corner, not the pit lane. */
const MIN_SLOW_CORNER_PASS_COUNT = 3;

/** The offsets of the fast passes on the straight nearest to the placement, ascending. */
function listRacingOffsetsM(placement: GatePlacement, steps: readonly CrossingStep[]): number[] {
  const line = createGateLine(placement);
  const passes = steps.map((step) => measurePass(line, step)).filter(({ isInGap }) => !isInGap);
  const topSpeedFraction = passes.length < MIN_SLOW_CORNER_PASS_COUNT ? MIN_TOP_SPEED_FRACTION : 0;
  const minSpeedMps = Math.max(
    ...passes.map(({ speedMps, after }) =>
      Math.max(MIN_RACING_SPEED_FRACTION * speedMps, topSpeedFraction * after.topSpeedMps),
    ),
  );
  const offsetsM = passes.filter(({ speedMps }) => speedMps >= minSpeedMps).map(({ offsetM }) => offsetM);
  const straights = offsetsM
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .map((centerM) => offsetsM.filter((offsetM) => Math.abs(offsetM - centerM) <= MAX_LINE_SPREAD_M));
  // A straight that is passed on every lap is at most one pass behind any other.
  const minPassCount = Math.max(...straights.map(({ length }) => length)) - 1;
  return straights.find(({ length }) => length >= minPassCount)?.sort((first, second) => first - second) ?? [];
}

/** Slides a gate without a width along its line onto the racing line, and sizes it. Rounds as an SRT file does. */
export function fitGate(placement: GatePlacement, steps: readonly CrossingStep[]): Gate {
  const { headingDeg, halfWidthM } = placement;
  if (halfWidthM !== undefined) return roundGate({ ...placement, halfWidthM });
  const offsetsM = listRacingOffsetsM(placement, steps);
  const medianM = (offsetsM[offsetsM.length >> 1] + offsetsM[(offsetsM.length - 1) >> 1]) / 2 || 0;
  return roundGate({
    ...createGateLine(placement).getPointAtOffset(medianM),
    headingDeg,
    halfWidthM: Math.max(
      TRACK_HALF_WIDTH_M,
      ...offsetsM.map((offsetM) => Math.abs(offsetM - medianM) + WIDTH_MARGIN_M),
    ),
  });
}

/** Widens a fitted gate for a pass at racing speed that GPS drift has put just beside it. */
export function widenGate(gate: Gate, step: CrossingStep, racingSpeedMps: number): Gate {
  const { offsetM, speedMps, isInGap } = measurePass(createGateLine(gate), step);
  const distanceM = Math.abs(offsetM);
  const isRacing = !isInGap && speedMps >= MIN_RACING_SPEED_FRACTION * racingSpeedMps;
  const isWithinSpread = distanceM > gate.halfWidthM && distanceM <= MAX_LINE_SPREAD_M;
  return isRacing && isWithinSpread ? roundGate({ ...gate, halfWidthM: distanceM + WIDTH_MARGIN_M }) : gate;
}
