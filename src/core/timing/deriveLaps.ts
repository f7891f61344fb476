import { roundGate } from '../formats/srt/srtRounding';
import { scaleComputation, type Computation } from '../runtime/computation';
import {
  containsMidpoint,
  findBestLap,
  getLapEndMs,
  type Gate,
  type Lap,
  type LapInterval,
  type RunningLap,
} from '../telemetry/lap';
import { TIMING_METHODS, type LapEdits, type TimingMethod } from '../telemetry/lapEdits';
import type { EstimatedLog } from '../telemetry/trajectory';
import { replayFixes, replayLog } from './gates/timeLaps';
import { keepLiveNumbers } from './lapNumbers';
import { isLapUncertain } from './lapText';
import { applyResolution, applyUncertainty } from './lapUncertainty';
import { buildLapPath } from './paths/lapPath';
import { TRACK_HALF_WIDTH_M } from './paths/routeComparison';
import { buildPressedLaps, classifyPressedLaps, isTimedManually } from './pressedLaps';
import { markSlowDownLap } from './race';
import { classifyLoggerLaps, findFileGates } from './tracks/loggerLaps';
import type { TrackDraft, TrackGates } from './tracks/track';
import { buildTrackRoute } from './tracks/trackRecognition';

const LAPS_PER_STEP = 10;

export interface SessionLaps {
  /** Null for a session without a lap. */
  method: TimingMethod | null;
  laps: Lap[];
  bestLap: Lap | null;
  /** The line at which `laps` start. For pressed laps, it is that of GPS timing. */
  gate: Gate | null;
  /** The lap that was still running at the end of the log. */
  runningLap: RunningLap | null;
  /** Has only the methods that give a lap. */
  lapsByMethod: Partial<Record<TimingMethod, Lap[]>>;
}

type MethodTiming = Pick<SessionLaps, 'gate' | 'runningLap'> & { laps: readonly Lap[] };

function applyExclusions(lap: Lap, intervals: readonly LapInterval[]): Lap {
  const isExcluded = intervals.some((interval) => containsMidpoint(lap, interval));
  return isExcluded && lap.kind === 'timed' ? { ...lap, kind: 'excluded' } : lap;
}

function* timeByGps(log: EstimatedLog, track: TrackDraft | TrackGates | null): Computation<MethodTiming> {
  const trackRoute = track !== null && 'centerline' in track ? buildTrackRoute(track) : null;
  const tracker = yield* track === null ? replayLog(log) : replayFixes(log.trajectory, { ...track, trackRoute });
  const { gate = null, laps: trackedLaps = [], runningLap = null } = tracker.getTiming() ?? {};
  const ratedLaps: Lap[] = [];
  for (const lap of trackedLaps) if (ratedLaps.push(applyUncertainty(lap, log)) % LAPS_PER_STEP === 0) yield 1;
  const laps = markSlowDownLap(keepLiveNumbers(ratedLaps, log.liveLaps ?? []));
  return { gate, laps, runningLap: runningLap && { ...runningLap, index: laps.length + 1 } };
}

/** An SRT file has its own kinds. */
function* readFileTiming(
  { format, timeMs, trajectory, laps, gate }: EstimatedLog,
  gates: TrackGates | null,
): Computation<MethodTiming> {
  return {
    gate: gate ?? (gates && roundGate({ ...gates.gate, halfWidthM: TRACK_HALF_WIDTH_M })),
    laps: format === 'srt' ? laps : yield* classifyLoggerLaps(trajectory, applyResolution(laps, timeMs), gates),
    runningLap: null,
  };
}

/**
 * The only source of a session's laps. `track` can be bare gates, as a command line gives them. Without one, GPS
 * timing uses the file's gate or detects one.
 */
export function* deriveLaps(
  log: EstimatedLog,
  track: TrackDraft | TrackGates | null,
  edits: LapEdits,
): Computation<SessionLaps> {
  const fileGates = findFileGates(log.trajectory, log);
  const gps = yield* scaleComputation(timeByGps(log, track ?? (fileGates?.finishGate ? fileGates : null)), 0, 0.7);
  const { laps: pressedLaps, runningLap } = buildPressedLaps(edits.presses, edits.minLapMs);
  const timings: Record<TimingMethod, MethodTiming> = {
    gps,
    pressed: {
      gate: gps.gate,
      laps: classifyPressedLaps(pressedLaps, gps.laps, (lap) => buildLapPath(log.trajectory, lap)),
      runningLap,
    },
    file: yield* scaleComputation(readFileTiming(log, fileGates), 0.7, 1),
  };
  const lapsByMethod: SessionLaps['lapsByMethod'] = {};
  for (const name of TIMING_METHODS) {
    if (timings[name].laps.length > 0)
      lapsByMethod[name] = timings[name].laps.map((lap) => applyExclusions(lap, edits.excludedIntervals));
  }
  const isFileCoarse = timings.file.laps.some(isLapUncertain) && !log.laps.some(isLapUncertain);
  const preferences = [
    edits.timingMethod,
    isFileCoarse ? null : 'file',
    isTimedManually(timings.pressed.laps, gps.laps) ? 'pressed' : 'gps',
    'file',
  ] as const;
  const method = preferences.find((name) => name !== null && name in lapsByMethod) ?? null;
  const laps = lapsByMethod[method ?? 'gps'] ?? [];
  const timing = timings[method ?? (runningLap === null ? 'gps' : 'pressed')];
  return { ...timing, method, laps, bestLap: findBestLap(laps), lapsByMethod };
}

/** The log as it is exported and rendered: with the derived laps and their gate. */
export function applyTiming(log: EstimatedLog, { laps, gate, runningLap }: SessionLaps): EstimatedLog {
  const runningLaps = laps.map((lap) => ({ index: lap.index, startMs: lap.startMs, endMs: getLapEndMs(lap) }));
  if (runningLap !== null) runningLaps.push({ ...runningLap, endMs: log.durationMs });
  return { ...log, laps, replacedLaps: [], runningLaps, gate };
}
