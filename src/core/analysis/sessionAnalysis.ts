import type { CourseLine } from '../graphics/courseProjection';
import type { Clock } from '../runtime/clock';
import type { Lap } from '../telemetry/lap';
import type { TelemetryLog } from '../telemetry/telemetryLog';
import { detectCorners } from './cornerDetection';
import { measureCornerPasses, type CornerPass } from './cornerPasses';
import { buildCorners, type Corner } from './corners';
import { buildCourse, type Course } from './course';
import { buildLapTable, type LapTable } from './lapTable';
import { averageByPoint, traceLap, type LapTrace } from './lapTrace';
import { locateSavedCorners, type SavedCorner } from './savedCorners';
import { createStepMapper } from './stepMapper';

/** The mean line is that of at most this many laps. */
const MEAN_LAP_COUNT = 8;
/** Tracing, measuring the corners, and the lap table. */
const STEPS_PER_LAP = 3;

/** A course with the session's mean line and the corners on it. */
export interface CourseLayout extends Course, CourseLine {
  meanSpeedKmh: Float64Array;
  corners: Corner[];
}

export interface AnalyzedLap extends LapTrace {
  /** Parallel to the layout's corners. */
  passes: CornerPass[];
}

export interface SessionAnalysis {
  layout: CourseLayout;
  /** The whole laps of the course, in order. There is at least one. */
  laps: AnalyzedLap[];
  lapTable: LapTable;
}

interface AnalysisOptions {
  clock: Pick<Clock, 'yieldToEventLoop'>;
  /** Used instead of detected corners when all of them are on the course. */
  savedCorners?: readonly SavedCorner[] | null;
  onProgress?: (fraction: number) => void;
}

/** `timed` laps first, then by duration. */
export function sortByRank<Trace extends LapTrace>(traces: readonly Trace[]): Trace[] {
  const getKindRank = ({ lap }: Trace): number => (lap.kind === 'timed' ? 0 : 1);
  return [...traces].sort((a, b) => getKindRank(a) - getKindRank(b) || a.lap.durationMs - b.lap.durationMs);
}

function buildLayout(
  course: Course,
  traces: readonly LapTrace[],
  savedCorners: AnalysisOptions['savedCorners'],
): CourseLayout {
  const cleanTraces = traces.filter(({ lap, samples }) => lap.kind === 'timed' && !samples.speedKmh.includes(NaN));
  const meanTraces = sortByRank(cleanTraces.length > 0 ? cleanTraces : traces).slice(0, MEAN_LAP_COUNT);
  const eastM = averageByPoint(meanTraces, 'eastM');
  const northM = averageByPoint(meanTraces, 'northM');
  const speedKmh = averageByPoint(meanTraces, 'speedKmh');
  const shapes = (savedCorners && locateSavedCorners(course, savedCorners)) ?? detectCorners({ eastM, northM }, course);
  return { ...course, eastM, northM, meanSpeedKmh: speedKmh, corners: buildCorners(shapes, speedKmh) };
}

function addCornerPasses(layout: CourseLayout, trace: LapTrace): AnalyzedLap {
  return { ...trace, passes: measureCornerPasses(layout, layout.corners, trace) };
}

/** Measures a lap of any session on `layout`. Returns null when it is not a whole lap of that track. */
export function analyzeLap(layout: CourseLayout, log: TelemetryLog, lap: Lap): AnalyzedLap | null {
  const trace = traceLap(layout, log, lap);
  return trace && addCornerPasses(layout, trace);
}

/** Yields to the event loop between laps. Resolves to null when the session has no whole lap of a track. */
export async function analyzeSession(
  log: TelemetryLog,
  laps: readonly Lap[],
  { clock, savedCorners, onProgress }: AnalysisOptions,
): Promise<SessionAnalysis | null> {
  const course = buildCourse(log.fixes, laps);
  if (course === null) return null;
  const mapInSteps = createStepMapper(clock, STEPS_PER_LAP * laps.length, onProgress);
  const traces = (await mapInSteps(laps, (lap) => traceLap(course, log, lap))).filter((trace) => trace !== null);
  if (traces.length === 0) return null;
  const layout = buildLayout(course, traces, savedCorners);
  return {
    layout,
    laps: await mapInSteps(traces, (trace) => addCornerPasses(layout, trace)),
    lapTable: await buildLapTable(log, laps, new Set(traces.map(({ lap }) => lap)), mapInSteps),
  };
}
