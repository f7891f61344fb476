import type { LapKind } from '../../telemetry/lap';
import type { GatePass } from './gateLine';

/** Pit lanes are measured at 0.16 to 0.3 of the racing speed, and cool-down laps on the track from 0.5. */
const PIT_SPEED_FRACTION = 0.45;
/** Away from the racing line, a smaller loss of speed indicates the pit lane. */
const OFFSET_PIT_SPEED_FRACTION = 0.7;
const MIN_PIT_OFFSET_M = 12;
/** A shorter stop is a spin or a stall, which belongs to the lap. */
const MIN_PIT_STOP_MS = 30_000;
/** Whole laps differ by up to 4 % in length. */
const LENGTH_TOLERANCE = 0.07;
const MAX_EXTRA_LENGTH_FRACTION = 0.2;
/** The relative error of a distance that was estimated across a GPS gap. */
const GAP_DISTANCE_ERROR = 0.6;
/** A longer gap could hide a pass. The limit is higher when the lap's length can be checked. */
const MAX_GAP_MS = { withLength: 30_000, withoutLength: 10_000 } as const;
const MAX_GOOD_ACCURACY_M = 10;
const MAX_TIME_UNCERTAINTY_S = 0.3;

/** Two consecutive passes through the gate, and those beside it in between. */
export interface LapSpan {
  start: GatePass;
  end: GatePass;
  bypasses: GatePass[];
}

/** What a normal lap of this session looks like. */
export interface LapNorms {
  fastestPass: Pick<GatePass, 'speedMps' | 'offsetM'>;
  /** NaN before the first uninterrupted lap. */
  lengthM: number;
}

/** True when the position is too uncertain for a time in tenths of a second. An unknown accuracy is not poor. */
export function isGpsPoor(accuracyM: number, speedMps: number): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M && accuracyM / speedMps > MAX_TIME_UNCERTAINTY_S;
}

const getLengthM = ({ start, end }: LapSpan): number => end.totalDistanceM - start.totalDistanceM;

function getTotal({ start, end }: LapSpan, field: 'totalGapMs' | 'totalStoppedMs' | 'jumpCount'): number {
  return end.after[field] - start.before[field];
}

/** The most common length. A tie goes to the longer one, so that a shortcut is never taken for the circuit. */
function findUsualLengthM(lengthsM: number[]): number {
  const countLapsNear = (lengthM: number): number =>
    lengthsM.filter((otherM) => Math.abs(otherM / lengthM - 1) <= LENGTH_TOLERANCE / 2).length;
  // A lap of twice the length missed the gate once, which supports the shorter length.
  const candidates = lengthsM.map((lengthM) => ({
    lengthM,
    voteCount: countLapsNear(lengthM) + countLapsNear(2 * lengthM),
  }));
  candidates.sort((first, second) => second.voteCount - first.voteCount || second.lengthM - first.lengthM);
  return candidates[0]?.lengthM ?? NaN;
}

export function estimateNorms(spans: readonly LapSpan[]): LapNorms {
  const passes = spans.flatMap(({ start, end }) => [start, end]).filter(({ isInGap }) => !isInGap);
  return {
    fastestPass: passes.sort((first, second) => second.speedMps - first.speedMps)[0] ?? { speedMps: 0, offsetM: 0 },
    lengthM: findUsualLengthM(spans.filter((span) => getTotal(span, 'totalGapMs') === 0).map(getLengthM)),
  };
}

function isInPitLane({ speedMps, offsetM }: GatePass, { fastestPass }: LapNorms): boolean {
  const isOffLine = Math.abs(offsetM - fastestPass.offsetM) > MIN_PIT_OFFSET_M;
  return speedMps < (isOffLine ? OFFSET_PIT_SPEED_FRACTION : PIT_SPEED_FRACTION) * fastestPass.speedMps;
}

function hasPitStop(span: LapSpan, norms: LapNorms): boolean {
  // Another part of the track can also pass beside the gate, but only the pit lane does so after one whole lap of two.
  const isHalfway = ({ totalDistanceM }: GatePass): boolean =>
    Math.abs((2 * (totalDistanceM - span.start.totalDistanceM)) / getLengthM(span) - 1) < LENGTH_TOLERANCE / 2;
  return (
    getTotal(span, 'totalStoppedMs') >= MIN_PIT_STOP_MS ||
    span.bypasses.some((pass) => isInPitLane(pass, norms) && isHalfway(pass))
  );
}

function hasUnreliableFixes(span: LapSpan, lengthError: number): boolean {
  // A stray position jumps out and back. A jump that stays means that time or distance is missing.
  if (getTotal(span, 'jumpCount') % 2 === 1) return true;
  const gapMs = getTotal(span, 'totalGapMs');
  if (Number.isNaN(lengthError))
    return gapMs > MAX_GAP_MS.withoutLength || span.bypasses.some(({ isInGap }) => isInGap);
  const tolerance = LENGTH_TOLERANCE + (GAP_DISTANCE_ERROR * gapMs) / (span.end.timeMs - span.start.timeMs);
  return gapMs > MAX_GAP_MS.withLength || (gapMs > 0 && Math.abs(lengthError) > tolerance);
}

function hasPoorGps({ before, after, speedMps }: GatePass): boolean {
  return isGpsPoor((before.accuracyM + after.accuracyM) / 2, speedMps);
}

export function classifyLap(span: LapSpan, norms: LapNorms): LapKind {
  const { start, end } = span;
  if (start.isInGap || end.isInGap) return 'gpsGap';
  if (isInPitLane(start, norms)) return isInPitLane(end, norms) ? 'pit' : 'out';
  if (isInPitLane(end, norms)) return 'in';
  if (hasPitStop(span, norms)) return 'pit';
  const lengthError = getLengthM(span) / norms.lengthM - 1;
  if (hasUnreliableFixes(span, lengthError)) return 'gpsGap';
  if (getTotal(span, 'totalGapMs') === 0) {
    if (lengthError < -LENGTH_TOLERANCE) return 'partial';
    if (lengthError > MAX_EXTRA_LENGTH_FRACTION) return 'pit';
  }
  return hasPoorGps(start) || hasPoorGps(end) ? 'poorGps' : 'timed';
}
