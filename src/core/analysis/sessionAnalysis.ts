import { scaleComputation, type Computation } from '../runtime/computation';
import { findBestLap, type Lap } from '../telemetry/lap';
import type { EstimatedLog } from '../telemetry/trajectory';
import type { TrackDraft } from '../timing/tracks/track';
import { buildTrackGeometry } from '../timing/tracks/trackGeometry';
import { buildDebrief, type AnalyzedSession, type Debrief } from './debrief';
import { sumLossesMs, type AnalyzedLap } from './findings';
import {
  estimateSectorUncertaintyMs,
  findBestSectorTimes,
  listPaceLaps,
  measurePeaks,
  measureSectorTimes,
  type LapRow,
} from './lapTable';
import { computeMeanSpeeds, traceLap, type LapTrace } from './lapTrace';
import { buildTrackGrid, segmentGrid, type SegmentedGrid } from './trackGrid';
import { measureTurnPasses } from './turnPasses';

/** The segments follow the mean speed of at most this many laps. */
const MEAN_LAP_COUNT = 8;
const TRACING_PROGRESS_FRACTION = 0.8;

export interface SessionAnalysis extends AnalyzedSession {
  /** One for each of the session's laps. */
  rows: LapRow[];
  bestSectorTimesMs: number[];
  bestLap: Lap | null;
  /** Against the fastest pass through each turn on a `timed` lap. */
  debrief: Debrief;
  /** The best lap without its findings. A sum of best sectors would also collect each one's lowest error. */
  optimalLapMs: number | null;
}

/** `timed` laps first, then by duration. */
export function sortByRank<Trace extends LapTrace>(traces: readonly Trace[]): Trace[] {
  const getKindRank = ({ lap }: Trace): number => (lap.kind === 'timed' ? 0 : 1);
  return [...traces].sort((a, b) => getKindRank(a) - getKindRank(b) || a.lap.durationMs - b.lap.durationMs);
}

function addPasses(grid: SegmentedGrid, trace: LapTrace): AnalyzedLap {
  return { ...trace, passes: measureTurnPasses(grid, trace) };
}

/** Measures laps of another session on `grid`. Omits those that do not cover its track. */
export function* analyzeLaps(grid: SegmentedGrid, log: EstimatedLog, laps: readonly Lap[]): Computation<AnalyzedLap[]> {
  const analyzedLaps: AnalyzedLap[] = [];
  for (const [index, lap] of laps.entries()) {
    yield index / laps.length;
    const trace = traceLap(grid, log, lap);
    if (trace !== null) analyzedLaps.push(addPasses(grid, trace));
  }
  return analyzedLaps;
}

/** Returns null when none of `laps` covers `track`. */
export function* analyzeSession(
  log: EstimatedLog,
  track: TrackDraft,
  laps: readonly Lap[],
): Computation<SessionAnalysis | null> {
  const geometry = buildTrackGeometry(track);
  const trackGrid = buildTrackGrid(geometry);
  const traces: LapTrace[] = [];
  const rows: LapRow[] = [];
  for (const lap of laps) {
    yield (TRACING_PROGRESS_FRACTION * rows.length) / laps.length;
    const trace = traceLap(trackGrid, log, lap);
    if (trace !== null) traces.push(trace);
    rows.push({
      lap,
      sectorTimesMs: trace && measureSectorTimes(trackGrid, trace),
      sectorUncertaintyMs: trace && estimateSectorUncertaintyMs(trackGrid, trace),
      ...measurePeaks(log, lap),
    });
  }
  if (traces.length === 0) return null;
  yield TRACING_PROGRESS_FRACTION;
  const grid = segmentGrid(trackGrid, geometry.turns, computeMeanSpeeds(sortByRank(traces).slice(0, MEAN_LAP_COUNT)));
  const analyzedLaps: AnalyzedLap[] = [];
  for (const trace of traces) {
    yield TRACING_PROGRESS_FRACTION + ((1 - TRACING_PROGRESS_FRACTION) * analyzedLaps.length) / traces.length;
    analyzedLaps.push(addPasses(grid, trace));
  }

  const bestLap = findBestLap(laps);
  const session = { grid, laps: analyzedLaps, paceLaps: listPaceLaps(analyzedLaps) };
  const timedLaps = analyzedLaps.filter(({ lap }) => lap.kind === 'timed');
  const debrief = yield* scaleComputation(buildDebrief(session, timedLaps), 1, 1);
  const analyzedBestLap = analyzedLaps.find(({ lap }) => lap === bestLap);
  return {
    ...session,
    rows,
    bestSectorTimesMs: findBestSectorTimes(grid, rows),
    bestLap,
    debrief,
    optimalLapMs: analyzedBestLap
      ? analyzedBestLap.lap.durationMs - sumLossesMs(debrief.findingsByLap.get(analyzedBestLap) ?? [])
      : null,
  };
}
