import type { LapKind } from '../../telemetry/lap';
import type { LapPath } from '../paths/lapPath';
import { compareRoutes, hasRepeatedRoute, TRACK_HALF_WIDTH_M } from '../paths/routeComparison';
import type { GatePass } from './gateLine';

/** Pit lanes are measured at 0.16 to 0.3 of the racing speed, and cool-down laps on the track from 0.5. */
const PIT_SPEED_FRACTION = 0.45;
/** Away from the racing line, a smaller loss of speed indicates the pit lane. */
export const MIN_RACING_SPEED_FRACTION = 0.7;
/** Just above 80 km/h, the highest common limit. */
export const MAX_PIT_LANE_SPEED_MPS = 23;
/** A shorter stop is a spin or a stall, which belongs to the lap. */
const MIN_PIT_STOP_MS = 30_000;
/** A shorter detour is a run wide, which belongs to the lap. */
const MIN_PIT_LANE_MS = 6000;
/** Less is within the error of a phone's positions. */
const MIN_SHORTCUT_M = 40;
/** Whole laps differ by up to 4 % in length. */
const LENGTH_TOLERANCE = 0.07;
const MAX_EXTRA_LENGTH_FRACTION = 0.2;
/** The relative error of a distance that was estimated across a GPS gap. */
const GAP_DISTANCE_ERROR = 0.6;
/** A longer gap could hide a pass. The limit is higher when the lap's length can be checked. */
const MAX_GAP_MS = { withLength: 30_000, withoutLength: 10_000 } as const;
const MAX_GOOD_ACCURACY_M = 10;
const MAX_TIME_UNCERTAINTY_S = 0.3;

export type LapBoundary = Omit<GatePass, 'headingDeg'>;

/** The riding between two consecutive passes through the gate. */
export interface LapSpan {
  start: LapBoundary;
  end: LapBoundary;
  /** Null for a span that is longer than the point history. */
  path: LapPath | null;
}

/** What a normal lap of this session looks like. */
export interface LapBaseline {
  fastestPass: Pick<GatePass, 'speedMps' | 'offsetM'>;
  /** NaN before the first uninterrupted lap. */
  lengthM: number;
  /** The laps whose route the others are compared with, by ascending time. */
  referenceSpans: readonly LapSpan[];
}

/** True when the position is too uncertain for a time in tenths of a second. An unknown accuracy is not poor. */
export function isGpsPoor(accuracyM: number, speedMps: number): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M && accuracyM / speedMps > MAX_TIME_UNCERTAINTY_S;
}

export const getSpanLengthM = ({ start, end }: LapSpan): number => end.totalDistanceM - start.totalDistanceM;
const getDurationMs = ({ start, end }: LapSpan): number => end.timeMs - start.timeMs;

function getTotal({ start, end }: LapSpan, field: 'totalGapMs' | 'totalStoppedMs' | 'jumpCount'): number {
  return end.after[field] - start.before[field];
}

const hasGap = (span: LapSpan): boolean => getTotal(span, 'totalGapMs') > 0;
const hasStepError = ({ after, speedMps }: LapBoundary): boolean => isGpsPoor(after.stepErrorM, speedMps);
const hasPitStop = (span: LapSpan): boolean => getTotal(span, 'totalStoppedMs') >= MIN_PIT_STOP_MS;

/** The most common length. A tie goes to the longer one, so that a shortcut is never taken for the track. */
function findModalLengthM(lengthsM: number[]): number {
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

export function estimateBaseline(spans: readonly LapSpan[]): LapBaseline {
  const passes = spans.flatMap(({ start, end }) => [start, end]).filter((pass) => !pass.isInGap && !hasStepError(pass));
  const gapFreeSpans = spans.filter((span) => !hasGap(span) && !hasPitStop(span));
  const baseline = {
    fastestPass: passes.sort((first, second) => second.speedMps - first.speedMps)[0] ?? { speedMps: 0, offsetM: 0 },
    lengthM: findModalLengthM(gapFreeSpans.map(getSpanLengthM)),
    referenceSpans: [],
  };
  const timedSpans = gapFreeSpans
    .filter((span) => classifyLap(span, baseline) === 'timed')
    .sort((first, second) => getDurationMs(first) - getDurationMs(second));
  return { ...baseline, referenceSpans: timedSpans.filter((span) => classifyRoute(span, timedSpans) !== 'pit') };
}

function isInPitLane({ speedMps, offsetM }: LapBoundary, { fastestPass }: LapBaseline): boolean {
  const isOffLine = Math.abs(offsetM - fastestPass.offsetM) > TRACK_HALF_WIDTH_M;
  return speedMps < (isOffLine ? MIN_RACING_SPEED_FRACTION : PIT_SPEED_FRACTION) * fastestPass.speedMps;
}

function isPitLaneSpeed(speedMps: number, racingSpeedMps: number): boolean {
  return speedMps < Math.min(MAX_PIT_LANE_SPEED_MPS, MIN_RACING_SPEED_FRACTION * racingSpeedMps);
}

function compareWithReference(span: LapSpan, reference: LapSpan): LapKind {
  if (span.path === null || reference.path === null) return 'timed';
  const { slowDetourMs, shortcutM } = compareRoutes(span.path, reference.path, isPitLaneSpeed);
  if (slowDetourMs >= MIN_PIT_LANE_MS) return 'pit';
  // The lengths come from the speeds, so they do not share an error of the positions.
  return Math.min(shortcutM, getSpanLengthM(reference) - getSpanLengthM(span)) >= MIN_SHORTCUT_M ? 'partial' : 'timed';
}

/** The two median laps among the others must agree, because either could be the one that left the track. */
function classifyRoute(span: LapSpan, referenceSpans: readonly LapSpan[]): LapKind {
  const others = referenceSpans.filter((other) => other !== span);
  if (others.length === 0) return 'timed';
  const medianIndex = others.length >> 1;
  const kind = compareWithReference(span, others[medianIndex]);
  if (kind === 'timed' || medianIndex === 0) return kind;
  return compareWithReference(span, others[medianIndex - 1]) === 'timed' ? 'timed' : kind;
}

function hasUnreliableFixes(span: LapSpan, lengthError: number): boolean {
  // A run of outliers jumps out and back. A jump that stays means that time or distance is missing.
  if (getTotal(span, 'jumpCount') % 2 === 1) return true;
  const gapMs = getTotal(span, 'totalGapMs');
  if (Number.isNaN(lengthError)) return gapMs > MAX_GAP_MS.withoutLength;
  const tolerance = LENGTH_TOLERANCE + (GAP_DISTANCE_ERROR * gapMs) / getDurationMs(span);
  return gapMs > MAX_GAP_MS.withLength || (gapMs > 0 && Math.abs(lengthError) > tolerance);
}

function hasPoorGps(pass: LapBoundary): boolean {
  return isGpsPoor((pass.before.accuracyM + pass.after.accuracyM) / 2, pass.speedMps) || hasStepError(pass);
}

export function classifyLap(span: LapSpan, baseline: LapBaseline): LapKind {
  const { start, end, path } = span;
  if (start.isInGap || end.isInGap) return 'gpsGap';
  if (isInPitLane(start, baseline)) return isInPitLane(end, baseline) ? 'pit' : 'out';
  if (isInPitLane(end, baseline)) return 'in';
  if (hasPitStop(span)) return 'pit';
  const lengthError = getSpanLengthM(span) / baseline.lengthM - 1;
  if (hasUnreliableFixes(span, lengthError)) return 'gpsGap';
  if (path !== null && hasRepeatedRoute(path)) return hasGap(span) ? 'gpsGap' : 'pit';
  if (!hasGap(span)) {
    if (lengthError < -LENGTH_TOLERANCE) return 'partial';
    if (lengthError > MAX_EXTRA_LENGTH_FRACTION) return 'pit';
    const routeKind = classifyRoute(span, baseline.referenceSpans);
    if (routeKind !== 'timed') return routeKind;
  }
  return hasPoorGps(start) || hasPoorGps(end) ? 'poorGps' : 'timed';
}
