import { findBestLap, getLapEndMs, type Lap } from '../../telemetry/lap';
import { interpolateColumn } from '../../telemetry/logInterpolation';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { startsAtGate } from '../gates/gateLine';
import type { GateTiming } from '../gates/gateTimer';
import type { LapTracker } from '../gates/lapTracker';
import type { TimingPoint } from '../gates/timingPoint';
import { interpolateAtDistance, type LapPath } from '../paths/lapPath';
import type { DeltaReference, TimingSettings } from '../timingSettings';
import { locateSectorEndsM } from '../tracks/trackGeometry';
import { createDeltaFollower } from './deltaFollower';
import { createSectorTimer, type CompletedSector } from './sectorTimer';

/** Centering the gate moves a lap's start by a few milliseconds. */
const SAME_LAP_TOLERANCE_MS = 500;
/** With a less accurate receiver, extrapolation adds more noise than it removes lag. */
const MAX_EXTRAPOLATED_ACCURACY_M = 5;

export interface LiveDeltaState {
  /** The running lap against the reference lap at the same position; negative is faster. Null while unknown. */
  deltaMs: number | null;
  /** The reference lap's time plus `deltaMs`. */
  predictedLapMs: number | null;
  /** The lap that is in use, which is another one while the rider's preference does not exist at this track. */
  reference: DeltaReference | null;
  lastSector: CompletedSector | null;
}

export const NO_DELTA: LiveDeltaState = { deltaMs: null, predictedLapMs: null, reference: null, lastSector: null };

/** A prediction is from the latest fix, so the running time can overtake it. */
export function getValidPredictionMs({ predictedLapMs }: LiveDeltaState, elapsedMs: number): number | null {
  return predictedLapMs !== null && predictedLapMs >= elapsedMs ? predictedLapMs : null;
}

type ReferencePaths = Partial<Record<DeltaReference, LapPath | null>>;

/** Resolves to the reference laps that stored sessions have at the track. Never rejects. */
export type LoadReferencePaths = (
  trackId: string,
  selectedLap: TimingSettings['selectedLap'],
) => Promise<ReferencePaths>;

/** The fastest candidate is the reference, so a lap of this session replaces a slower record. */
const CANDIDATES: Record<DeltaReference, DeltaReference[]> = {
  session: ['session'],
  today: ['today', 'session'],
  allTime: ['allTime', 'session'],
  selected: ['selected'],
};

function selectReference(
  paths: ReferencePaths,
  preference: DeltaReference,
): { reference: DeltaReference; path: LapPath } | undefined {
  const listAvailable = (references: DeltaReference[]): { reference: DeltaReference; path: LapPath }[] =>
    references.flatMap((reference) => (paths[reference] ? [{ reference, path: paths[reference] }] : []));
  const candidates = listAvailable(CANDIDATES[preference]).sort((a, b) => a.path.durationMs - b.path.durationMs);
  return candidates.at(0) ?? listAvailable(['session', 'allTime']).at(0);
}

interface LiveDeltaDependencies {
  tracker: LapTracker;
  getSettings: () => Pick<TimingSettings, 'deltaReference' | 'selectedLap'>;
  loadReferencePaths: LoadReferencePaths;
}

interface Comparison {
  reference: DeltaReference;
  path: LapPath;
  startMs: number;
  latest?: { point: TimingPoint; deltaMs: number | null };
  followPoint: ReturnType<typeof createDeltaFollower>;
  timeSector: ReturnType<typeof createSectorTimer>;
}

/** The riding since a point, which is about a second old on a phone. */
interface Extrapolation {
  durationMs: number;
  meanSpeedMps: number;
}

/** The time lost since the point at `referenceMs` of `path`. 0 near the line, where the delta has its own prediction. */
function extrapolateLossMs(path: LapPath, referenceMs: number, { durationMs, meanSpeedMps }: Extrapolation): number {
  if (durationMs > MAX_FIX_GAP_MS || path.durationMs - referenceMs < MAX_FIX_GAP_MS) return 0;
  const startM = interpolateColumn(path.elapsedMs, path.distanceM, referenceMs, Infinity) ?? NaN;
  const endM = startM + (meanSpeedMps * durationMs) / 1000;
  if (Number.isNaN(endM)) return 0;
  return Math.round(durationMs - (interpolateAtDistance(path, path.elapsedMs, endM) - referenceMs));
}

/** Returns a function that takes the latest point of `tracker`, possibly several times. */
export function createLiveDelta(
  dependencies: LiveDeltaDependencies,
): (point: TimingPoint, extrapolation?: Extrapolation) => LiveDeltaState {
  const { tracker, getSettings, loadReferencePaths } = dependencies;
  let timing: GateTiming | null = null;
  let settings = getSettings();
  let sessionBest: { lap: Lap; path: LapPath | null } | null = null;
  let stored: { trackId?: string; selectedLap?: unknown; paths: ReferencePaths } = { paths: {} };
  let hasNewPaths = false;
  let comparison: Comparison | null = null;
  let lastSector: CompletedSector | null = null;

  async function loadStoredPaths(trackId: string | undefined, { gate }: GateTiming): Promise<void> {
    const request = (stored = { trackId, selectedLap: settings.selectedLap, paths: {} });
    if (trackId === undefined) return;
    const entries = Object.entries(await loadReferencePaths(trackId, settings.selectedLap));
    // The track's gate can have moved since the tracker read it.
    request.paths = Object.fromEntries(entries.filter(([, path]) => path && startsAtGate(path, gate)));
    hasNewPaths = true;
  }

  function followPoint(point: TimingPoint): number | null {
    const deltaMs = comparison?.followPoint(point) ?? null;
    if (comparison === null || deltaMs === null) return null;
    // The last sector ends with the lap's own time.
    if (point.timeMs - comparison.startMs - deltaMs < comparison.path.durationMs)
      lastSector = comparison.timeSector(point.timeMs, deltaMs) ?? lastSector;
    return deltaMs;
  }

  function updateComparison(newTiming: GateTiming): void {
    const isSameLap = (lap: Lap, startMs = NaN): boolean => Math.abs(lap.startMs - startMs) <= SAME_LAP_TOLERANCE_MS;
    const lastLap = newTiming.laps.at(-1);
    if (comparison !== null && lastLap?.kind === 'timed' && isSameLap(lastLap, comparison.startMs))
      lastSector = comparison.timeSector(
        getLapEndMs(lastLap),
        getLapEndMs(lastLap) - comparison.startMs - comparison.path.durationMs,
      );
    const lap = findBestLap(newTiming.laps);
    if (lap === null || !isSameLap(lap, sessionBest?.lap.startMs))
      sessionBest = lap && { lap, path: tracker.history.buildPath(lap) };
    const track = tracker.getTrack();
    if (track?.id !== stored.trackId || settings.selectedLap !== stored.selectedLap)
      void loadStoredPaths(track?.id, newTiming);

    const selected = selectReference({ ...stored.paths, session: sessionBest?.path }, settings.deltaReference);
    const startMs = newTiming.runningLap?.startMs;
    if (comparison?.path === selected?.path && comparison?.startMs === startMs) return;
    comparison = null;
    if (selected === undefined || startMs === undefined) return;
    const { path } = selected;
    const splitsMs = locateSectorEndsM(track, path).map((endM) => interpolateAtDistance(path, path.elapsedMs, endM));
    comparison = {
      ...selected,
      startMs,
      followPoint: createDeltaFollower(path, startMs),
      timeSector: createSectorTimer([...splitsMs, path.durationMs], startMs),
    };
    tracker.history.listPoints(startMs).slice(0, -1).forEach(followPoint);
  }

  return (point, extrapolation) => {
    if (hasNewPaths || tracker.getTiming() !== timing || getSettings() !== settings) {
      [hasNewPaths, timing, settings] = [false, tracker.getTiming(), getSettings()];
      if (timing !== null) updateComparison(timing);
    }
    if (comparison === null) return NO_DELTA;
    if (comparison.latest?.point !== point) comparison.latest = { point, deltaMs: followPoint(point) };
    let { deltaMs } = comparison.latest;
    if (deltaMs !== null && extrapolation !== undefined && !(point.accuracyM > MAX_EXTRAPOLATED_ACCURACY_M))
      deltaMs += extrapolateLossMs(comparison.path, point.timeMs - comparison.startMs - deltaMs, extrapolation);
    const predictedLapMs = deltaMs === null ? null : comparison.path.durationMs + deltaMs;
    return { deltaMs, predictedLapMs, reference: comparison.reference, lastSector };
  };
}
