import { getLapEndMs, type LapInterval } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import { findFloorIndex } from '../../telemetry/telemetryLog';
import type { RoutePath } from '../paths/routeComparison';
import type { LapBoundary, LapSpan } from './lapClassifier';
import { createOutlierFilter } from './outlierFilter';
import { createPointHistory } from './pointHistory';
import { getTimingFix, MIN_MOVING_SPEED_MPS, type TimingColumns } from './timingPoint';

/** The fixes of this much time before a lap show whether it starts in a position shift. */
const LEAD_IN_MS = 25_000;
const MAX_CACHED_SPAN_COUNT = 50;

type MeasuredSpan = LapSpan & { path: RoutePath | null };

/** An import reads each lap of its file to classify it, to build the track, and to derive the laps. */
const spansByFixes = new WeakMap<TimingColumns, Map<string, MeasuredSpan | null>>();

function measureSpan(fixes: TimingColumns, lap: LapInterval): MeasuredSpan | null {
  const history = createPointHistory();
  const pushFix = createOutlierFilter(history.pushPoint);
  let fixIndex = findFloorIndex(fixes.timeMs, lap.startMs - LEAD_IN_MS) + 1;

  function readBoundary(timeMs: number): LapBoundary | null {
    while (fixes.timeMs[fixIndex] <= timeMs + MAX_FIX_GAP_MS) pushFix(getTimingFix(fixes, fixIndex++));
    const points = history.listPoints(timeMs - MAX_FIX_GAP_MS);
    if (points.length < 2) return null;
    const afterIndex = 1 + points.slice(1, -1).filter((point) => point.timeMs < timeMs).length;
    const [before, after] = [points[afterIndex - 1], points[afterIndex]];
    const { speedMps, totalDistanceM } = after;
    return {
      before,
      after,
      timeMs,
      offsetM: 0,
      speedMps,
      totalDistanceM,
      isInGap: after.totalGapMs > before.totalGapMs,
      isLaunch: before.speedMps < MIN_MOVING_SPEED_MPS,
    };
  }

  const [start, end] = [readBoundary(lap.startMs), readBoundary(getLapEndMs(lap))];
  if (start === null || end === null) return null;
  // An export of one lap can begin just after the line.
  const startMs = Math.max(lap.startMs, start.before.timeMs);
  return { start, end, path: history.buildPath({ startMs, durationMs: end.timeMs - startMs }) };
}

/**
 * Measures a lap whose times are given, as the tracker measures its own, but with offsets of 0. Null for a lap without
 * fixes around both of its ends.
 */
export function readSpan(fixes: TimingColumns, lap: LapInterval): MeasuredSpan | null {
  const spans = spansByFixes.get(fixes) ?? new Map<string, MeasuredSpan | null>();
  const key = `${lap.startMs} ${lap.durationMs}`;
  const span = spans.get(key) ?? measureSpan(fixes, lap);
  if (spans.size < MAX_CACHED_SPAN_COUNT) spansByFixes.set(fixes, spans.set(key, span));
  return span;
}
