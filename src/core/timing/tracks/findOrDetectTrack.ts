import { scaleComputation, type Computation } from '../../runtime/computation';
import { measureDistanceM } from '../../telemetry/geodesy';
import { getLapEndMs, isWholeLap, type GatePlacement, type Lap } from '../../telemetry/lap';
import type { EstimatedLog, Trajectory } from '../../telemetry/trajectory';
import { chooseGatePlacement } from '../gates/chooseGatePlacement';
import type { LapTracker } from '../gates/lapTracker';
import { readSpan } from '../gates/readSpan';
import { replayFixes, replayLog } from '../gates/timeLaps';
import type { RoutePath } from '../paths/routeComparison';
import { buildTrackDraft } from './buildTrackDraft';
import { classifyLoggerLaps, findFileGates } from './loggerLaps';
import type { Track, TrackDraft, TrackGates } from './track';
import { hasSparseCenterline, isSameTrack } from './trackRecognition';

/** The centerline is the median of this many of the fastest laps. */
const MAX_CENTERLINE_LAP_COUNT = 7;
/** An open track's centerline continues for this long beyond each gate, so that the rider can move the gates there. */
const RUN_MARGIN_MS = 6000;
/** One fast stretch and a slow return can be a ride on the road. */
const MIN_DETECTED_RUN_COUNT = 2;
const MIN_WHOLE_LAP_FRACTION = 1 / 3;

interface GatedLaps {
  gates: TrackGates;
  laps: readonly Lap[];
}

const countWholeLaps = (tracker: LapTracker): number => tracker.getTiming()?.laps.filter(isWholeLap).length ?? 0;

/** True when a detected gate with these laps should be replaced. */
export function hasFewWholeLaps(laps: readonly Lap[]): boolean {
  return laps.filter(isWholeLap).length <= MIN_WHOLE_LAP_FRACTION * laps.length;
}

function getGatedLaps(tracker: LapTracker): GatedLaps | null {
  const gates = tracker.getGates();
  return gates && { gates, laps: tracker.getTiming()?.laps ?? [] };
}

function* buildDraft(trajectory: Trajectory, { gates, laps }: GatedLaps): Computation<TrackDraft | null> {
  const marginMs = gates.finishGate === null ? 0 : RUN_MARGIN_MS;
  const leadInMs = gates.isStandingStart ? 0 : marginMs;
  const sortedLaps = [...laps].sort((first, second) => first.durationMs - second.durationMs);
  const wholeLaps = sortedLaps.filter(isWholeLap).slice(0, MAX_CENTERLINE_LAP_COUNT);
  const paths: RoutePath[] = [];
  for (const lap of wholeLaps.length > 0 ? wholeLaps : sortedLaps.slice(0, 1)) {
    const extendedLap = { startMs: lap.startMs - leadInMs, durationMs: leadInMs + lap.durationMs + marginMs };
    const path = (readSpan(trajectory, extendedLap) ?? readSpan(trajectory, lap))?.path;
    if (path) paths.push(path);
    yield 0;
  }
  return yield* buildTrackDraft(paths, gates);
}

/** Another gate for a detected loop, or null. A ride that began on the track shows its pit lane only at its end. */
function proposeGate({ getGates, getTiming, history: { listPoints } }: LapTracker): GatePlacement | null {
  const gates = getGates();
  const laps = getTiming()?.laps ?? [];
  const lastLap = laps.findLast(isWholeLap);
  if (!gates?.fastestGate) return null;
  // An out lap and an in lap have a whole lap only at a gate away from the pits, and reception can be poor near them.
  if (measureDistanceM(gates.gate, gates.fastestGate) > 0) return hasFewWholeLaps(laps) ? gates.fastestGate : null;
  if (lastLap === undefined) return null;
  const endMs = getLapEndMs(lastLap);
  const gate = chooseGatePlacement(listPoints(lastLap.startMs, endMs), {
    pointsAfter: listPoints(endMs),
    fallbackGate: gates.gate,
  });
  return gate === gates.gate ? null : gate;
}

/** Revises a detected loop's gate at the end of the ride, if that loses no lap. */
function* reviseDetectedGate(trajectory: Trajectory, tracker: LapTracker): Computation<LapTracker> {
  const gate = proposeGate(tracker);
  const revised = gate && (yield* replayFixes(trajectory, { gate }));
  return revised !== null && countWholeLaps(revised) >= countWholeLaps(tracker) ? revised : tracker;
}

/** The laps at the gates that the file states or implies. Null when it has none, or they give no lap. */
function* readFileLaps(log: EstimatedLog): Computation<GatedLaps | null> {
  const gates = findFileGates(log.trajectory, log);
  if (gates !== null) return { gates, laps: yield* classifyLoggerLaps(log.trajectory, log.laps, gates) };
  const tracker = log.gate && (yield* replayLog(log));
  return tracker && countWholeLaps(tracker) > 0 ? getGatedLaps(tracker) : null;
}

/**
 * Returns the saved track that the log was ridden on, or a new one: at `gates`, else at the file's, else at detected
 * ones. Null when there is none. A saved track with a sparse centerline is returned as a refined copy.
 */
export function* findOrDetectTrack(
  log: EstimatedLog,
  tracks: readonly Track[],
  gates?: TrackGates,
): Computation<{ track: Track } | { draft: TrackDraft } | null> {
  const { trajectory } = log;
  let recognized: Track | null = null;
  let gatedLaps = gates
    ? getGatedLaps(yield* scaleComputation(replayFixes(trajectory, gates), 0, 0.3))
    : yield* scaleComputation(readFileLaps(log), 0, 0.3);
  if (gatedLaps === null) {
    const replay = replayFixes(trajectory, {
      listNearbyTracks: (point, rangeM) => tracks.filter(({ gate }) => measureDistanceM(point, gate) <= rangeM),
    });
    const tracker = yield* scaleComputation(
      reviseDetectedGate(trajectory, yield* scaleComputation(replay, 0.3, 0.7)),
      0.7,
      0.8,
    );
    recognized = tracker.getTrack();
    const minLapCount = tracker.getGates()?.finishGate ? MIN_DETECTED_RUN_COUNT : 1;
    if (countWholeLaps(tracker) < minLapCount || (recognized !== null && !hasSparseCenterline(recognized)))
      return recognized && { track: recognized };
    gatedLaps = getGatedLaps(tracker);
  }
  const draft = gatedLaps && (yield* scaleComputation(buildDraft(trajectory, gatedLaps), 0.8, 1));
  if (draft === null) return recognized && { track: recognized };
  const track = recognized ?? tracks.find((saved) => isSameTrack(draft, saved));
  if (track === undefined) return { draft };
  const { centerline, lengthM, turns } = draft;
  return { track: hasSparseCenterline(track) ? { ...track, centerline, lengthM, turns: track.turns ?? turns } : track };
}
