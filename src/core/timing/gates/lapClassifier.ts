import { findMedian } from '../../runtime/statistics';
import type { LapKind } from '../../telemetry/lap';
import {
  getOdometerLengthM,
  hasRepeatedRoute,
  measurePitLaneMs,
  MIN_RACING_SPEED_FRACTION,
  TRACK_HALF_WIDTH_M,
  type RoutePath,
} from '../paths/routeComparison';
import type { GainRating } from '../paths/sectionGains';
import type { GatePass } from './gateLine';
import { addToRouteGroup, compareGroups, createRouteGroup, type RouteGroup } from './routeGroups';
import { MIN_ERRATIC_SCATTER_M } from './timingPoint';

/** Pit lanes are measured at 0.16 to 0.3 of the racing speed, and cool-down laps on the track from 0.5. */
export const PIT_SPEED_FRACTION = 0.45;
/** A shorter stop is a spin or a stall, which belongs to the lap. */
export const MIN_PIT_STOP_MS = 30_000;
/** A shorter detour is a track excursion, which belongs to the lap. */
const MIN_PIT_LANE_MS = 6000;
const MAX_EXTRA_LENGTH_FRACTION = 0.2;
/** A lap needs positions for more than the rest of its time. */
const MAX_GAP_FRACTION = 0.4;
const MAX_GOOD_ACCURACY_M = 10;
const MAX_TIME_UNCERTAINTY_S = 0.3;
/** From this scatter and this many shifts, and one a lap, shifts are the receiver's noise and mark no lap. */
const POOR_RECEIVER = { scatterM: 2, shiftCount: 5 } as const;
/** In laps. One lap of another route is a shortcut or a detour, and two outweigh a saved track that has no lap. */
const TRACK_WEIGHT = 1.5;
/** This many laps of one route make it a track of its own. */
const MIN_OTHER_TRACK_LAP_COUNT = 3;
/** Of the median lap time. A lap below `timed` can have taken a shortcut, and one above `missedPass` is two laps. */
const DURATION_FRACTIONS = { whole: 0.85, timed: 0.95, missedPass: 1.5 } as const;

export type LapBoundary = Omit<GatePass, 'headingDeg'> & { isLaunch?: boolean };
type PassPace = Pick<GatePass, 'speedMps' | 'offsetM'>;

/** The riding from one pass or launch to the next pass. */
export interface LapSpan {
  start: LapBoundary;
  end: LapBoundary;
}

export interface ClassifierOptions {
  /** The saved track's centerline. */
  trackRoute?: RoutePath | null;
  /** Each lap multiplies the weight of the earlier ones by this, in choosing the session's route. Default: 1. */
  routeDecay?: number;
}

/** Determines which laps can be the best. A later lap can change the kind of an earlier one. */
export interface LapClassifier {
  /** `path` is null for a lap that is longer than the point history. */
  pushLap: (span: LapSpan, path: RoutePath | null) => void;
  /** `route` is that of the laps that count, and null while there is none. */
  classifyLaps: () => { kinds: LapKind[]; route: RoutePath | null };
}

interface LapEntry extends LapSpan {
  hasPoorPosition: boolean;
  isShifted: boolean;
  /** From the lap alone. */
  ownKind: LapKind;
  /** From its speeds against another lap's. */
  paceKind: LapKind;
  group: RouteGroup | null;
  /** `kind` applies while the rating is implausible. */
  gain: { rating: GainRating; kind: LapKind } | null;
  scatterM: number;
}

interface PacedLap {
  entry: LapEntry;
  path: RoutePath;
}

/** True when the position is too uncertain for a time in tenths of a second. An unknown accuracy is not poor. */
export function isGpsPoor(accuracyM: number, speedMps: number): boolean {
  return accuracyM > MAX_GOOD_ACCURACY_M && accuracyM / speedMps > MAX_TIME_UNCERTAINTY_S;
}

function isInPitLane(pass: LapBoundary, racingPass: PassPace): boolean {
  const isOffLine = !pass.after.isScattered && Math.abs(pass.offsetM - racingPass.offsetM) > TRACK_HALF_WIDTH_M;
  return pass.speedMps < (isOffLine ? MIN_RACING_SPEED_FRACTION : PIT_SPEED_FRACTION) * racingPass.speedMps;
}

function getTotal(
  { start, end }: LapSpan,
  field: 'totalGapMs' | 'totalStoppedMs' | 'jumpCount' | 'shiftCount',
): number {
  return end.after[field] - start.before[field];
}

function hasPoorPosition({ before, after, speedMps, isLaunch, isDisplaced }: LapBoundary): boolean {
  return isDisplaced === true || (!isLaunch && isGpsPoor((before.accuracyM + after.accuracyM) / 2, speedMps));
}

/** True when the lap starts or ends in a position shift, or contains a permanent one. */
function isShifted(span: LapSpan): boolean {
  const isInShift = ({ before, after }: LapBoundary): boolean => before.shift !== null || after.shift !== null;
  return (
    isInShift(span.start) ||
    isInShift(span.end) ||
    (span.end.after.scatterM < POOR_RECEIVER.scatterM && getTotal(span, 'shiftCount') % 2 === 1)
  );
}

function classifyWithoutReference(span: LapSpan, path: RoutePath | null): LapKind {
  const gapMs = getTotal(span, 'totalGapMs');
  if (getTotal(span, 'totalStoppedMs') >= MIN_PIT_STOP_MS) return 'pit';
  // A sequence of outliers jumps out and back. A jump that is not reversed means that time or distance is missing.
  if (getTotal(span, 'jumpCount') % 2 === 1 || gapMs > MAX_GAP_FRACTION * getDurationMs(span)) return 'gpsGap';
  if (path !== null && hasRepeatedRoute(path)) return gapMs > 0 ? 'gpsGap' : 'pit';
  return 'timed';
}

function updatePaceKind({ entry, path }: PacedLap, reference: PacedLap): void {
  entry.paceKind = measurePitLaneMs(path, reference.path) >= MIN_PIT_LANE_MS ? 'pit' : 'timed';
}

function rateGain({ entry, path }: PacedLap, group: RouteGroup): LapEntry['gain'] {
  const { isScattered } = entry.end.after;
  const kind = path.isMeasured.includes(0) ? 'gpsGap' : isScattered ? 'poorGps' : 'partial';
  return { rating: group.rateGains(path, isScattered), kind };
}

function classifyRoute(group: RouteGroup, mainGroup: RouteGroup): LapKind {
  const relation = compareGroups(group, mainGroup);
  if (relation === 'same') return 'timed';
  if (relation === 'different' || group.lapCount >= MIN_OTHER_TRACK_LAP_COUNT) return 'otherTrack';
  if (relation === 'shorter') return 'partial';
  const lengthRatio = getOdometerLengthM(group.reference) / getOdometerLengthM(mainGroup.reference);
  if (lengthRatio > 1 + MAX_EXTRA_LENGTH_FRACTION) return 'otherTrack';
  return relation === 'longerWithCut' ? 'partial' : 'timed';
}

const getDurationMs = ({ start, end }: LapSpan): number => end.timeMs - start.timeMs;

/** For an erratic receiver, whose lap times are more reliable than its routes and speeds. */
function classifyByDuration(span: LapSpan, medianMs: number): LapKind {
  const fraction = getDurationMs(span) / medianMs;
  if (getTotal(span, 'totalStoppedMs') >= MIN_PIT_STOP_MS) return 'pit';
  if (span.start.isInGap || span.end.isInGap || fraction > DURATION_FRACTIONS.missedPass) return 'gpsGap';
  return fraction < DURATION_FRACTIONS.whole ? 'partial' : fraction < DURATION_FRACTIONS.timed ? 'poorGps' : 'timed';
}

/** `isRun` is true for an open track, whose gates have no pit lane. */
export function createLapClassifier(isRun: boolean, { trackRoute, routeDecay = 1 }: ClassifierOptions): LapClassifier {
  const entries: LapEntry[] = [];
  const groups = trackRoute ? [createRouteGroup(trackRoute, true)] : [];
  const fastestLaps = new Map<RouteGroup, PacedLap>();
  let areShiftsNoise = false;
  let fastestPass = { speedMps: 0, offsetM: 0 };

  function classifyWithoutRoute({ start, end, ownKind, paceKind }: LapEntry): LapKind {
    if (start.isInGap || end.isInGap) return 'gpsGap';
    const startsInPits = !isRun && isInPitLane(start, fastestPass);
    if (!isRun && isInPitLane(end, fastestPass)) return startsInPits ? 'pit' : 'in';
    if (startsInPits) return start.isLaunch && ownKind === 'timed' ? 'standing' : 'out';
    return ownKind === 'timed' ? paceKind : ownKind;
  }

  /** A tie goes to the longer route, so that a shortcut is never selected as the track. */
  function findMainGroup(): RouteGroup | undefined {
    const weights = new Map(
      groups
        .filter(({ isTrack }) => isTrack)
        .map((group) => [group, TRACK_WEIGHT * routeDecay ** (entries.length - 1)]),
    );
    entries.forEach((entry, index) => {
      if (entry.group !== null && classifyWithoutRoute(entry) === 'timed')
        weights.set(entry.group, (weights.get(entry.group) ?? 0) + routeDecay ** (entries.length - 1 - index));
    });
    const maxWeight = Math.max(...weights.values());
    const tiedGroups = [...weights.keys()].filter((group) => weights.get(group) === maxWeight);
    const isLonger = (group: RouteGroup): boolean =>
      ['longer', 'longerWithCut'].includes(compareGroups(group, tiedGroups[0]));
    return tiedGroups.find(isLonger) ?? tiedGroups.at(0);
  }

  /** A lap is compared with the fastest one of its route, or while it is the only one, with that of the main route. */
  function addToGroup(lap: PacedLap): void {
    const mainGroup = findMainGroup();
    const group = (lap.entry.group = addToRouteGroup(groups, lap.path));
    const fastestLap = fastestLaps.get(group);
    const reference = fastestLap ?? (mainGroup && fastestLaps.get(mainGroup));
    if (reference !== undefined) updatePaceKind(lap, reference);
    if (reference !== undefined && (reference.entry.group?.lapCount ?? 0) <= 2) updatePaceKind(reference, lap);
    if (
      fastestLap?.entry.paceKind !== 'timed' ||
      (lap.entry.paceKind === 'timed' && lap.path.durationMs < fastestLap.path.durationMs)
    )
      fastestLaps.set(group, lap);
    // A shortcut in a dropout can resemble a detour, so each lap that counts on the main route is rated on it.
    const ratedGroup = mainGroup && classifyRoute(group, mainGroup) === 'timed' ? mainGroup : group;
    if (lap.entry.paceKind === 'timed') lap.entry.gain = rateGain(lap, ratedGroup);
  }

  return {
    pushLap(span, path) {
      for (const pass of [span.start, span.end]) {
        if (!pass.isInGap && pass.after.shift === null && pass.speedMps > fastestPass.speedMps) fastestPass = pass;
      }
      const { scatterM, shiftCount } = span.end.after;
      areShiftsNoise =
        scatterM >= POOR_RECEIVER.scatterM && shiftCount >= Math.max(POOR_RECEIVER.shiftCount, entries.length);
      const entry: LapEntry = {
        // A spread would give each entry its own shape in V8, which slows every later pass over the entries.
        start: span.start,
        end: span.end,
        hasPoorPosition: hasPoorPosition(span.start) || hasPoorPosition(span.end),
        isShifted: isShifted(span),
        ownKind: classifyWithoutReference(span, isRun ? null : path),
        paceKind: 'timed',
        group: null,
        gain: null,
        scatterM: path?.scatterM ?? scatterM,
      };
      if (path !== null && classifyWithoutRoute(entry) === 'timed') addToGroup({ entry, path });
      entries.push(entry);
    },
    classifyLaps() {
      const mainGroup = findMainGroup();
      const isErratic = findMedian(entries.map(({ scatterM }) => scatterM)) >= MIN_ERRATIC_SCATTER_M;
      const medianMs = isErratic ? findMedian(entries.map(getDurationMs)) : NaN;
      const kinds = entries.map((entry) => {
        let kind = classifyWithoutRoute(entry);
        if (isErratic && kind !== 'standing') kind = classifyByDuration(entry, medianMs);
        else if (kind === 'timed' && mainGroup !== undefined)
          kind = entry.group === null ? 'gpsGap' : classifyRoute(entry.group, mainGroup);
        if (kind === 'timed' && !isErratic && entry.gain?.rating.isImplausible) kind = entry.gain.kind;
        const isPoor = entry.hasPoorPosition || (!areShiftsNoise && entry.isShifted);
        return kind === 'timed' && isPoor ? 'poorGps' : kind;
      });
      return { kinds, route: mainGroup?.reference ?? null };
    },
  };
}
