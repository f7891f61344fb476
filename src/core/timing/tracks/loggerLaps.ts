import { getLapEndMs, type GatePlacement, type Lap } from '../../telemetry/lap';
import { MAX_FIX_GAP_MS } from '../../telemetry/sample';
import type { FixColumns, TelemetryLog } from '../../telemetry/telemetryLog';
import { fitGate } from '../gates/fitGate';
import { createGateLine } from '../gates/gateLine';
import { classifyLap, estimateBaseline, type LapBoundary, type LapSpan } from '../gates/lapClassifier';
import { createOutlierFilter } from '../gates/outlierFilter';
import { createPointHistory } from '../gates/pointHistory';
import { getTimingFix } from '../gates/timingPoint';
import { buildLapPath, getPlacementAtDistance } from '../paths/lapPath';
import { buildTypicalLapPath } from './trackRecognition';

/** Estimating the baseline takes quadratic time. */
const MAX_BASELINE_LAP_COUNT = 100;

/** Returns a function that takes ascending times, and returns null for one that has no fixes around it. */
function createBoundaryReader(fixes: FixColumns, placement: GatePlacement): (timeMs: number) => LapBoundary | null {
  const { getOffsetM } = createGateLine(placement);
  const history = createPointHistory();
  const pushFix = createOutlierFilter(history.pushPoint);
  let fixIndex = 0;
  return (timeMs) => {
    while (fixes.timeMs[fixIndex] <= timeMs + MAX_FIX_GAP_MS) pushFix(getTimingFix(fixes, fixIndex++));
    const points = history.listPoints(timeMs - MAX_FIX_GAP_MS);
    if (points.length < 2) return null;
    const afterIndex = 1 + points.slice(1, -1).filter((point) => point.timeMs < timeMs).length;
    const [before, after] = [points[afterIndex - 1], points[afterIndex]];
    const { speedMps } = after;
    const totalDistanceM = after.totalDistanceM - (speedMps * (after.timeMs - timeMs)) / 1000;
    const isInGap = after.totalGapMs > before.totalGapMs;
    return { before, after, timeMs, offsetM: getOffsetM(after), speedMps, totalDistanceM, isInGap };
  };
}

/** Classifies the laps that the logger counts, by the rules for our own. */
function classifyLoggerLaps({ fixes, laps }: TelemetryLog, placement: GatePlacement): Lap[] {
  const readBoundary = createBoundaryReader(fixes, placement);
  const isCounted = ({ kind, source }: Lap): boolean => kind === 'timed' && source === 'automatic';
  const spans = new Map<Lap, LapSpan>();
  for (const lap of laps.filter(isCounted)) {
    const [start, end] = [readBoundary(lap.startMs), readBoundary(getLapEndMs(lap))];
    if (start !== null && end !== null) spans.set(lap, { start, end, path: buildLapPath(fixes, lap) });
  }
  const baseline = estimateBaseline([...spans.values()].slice(0, MAX_BASELINE_LAP_COUNT));
  return laps.map((lap) => {
    const span = spans.get(lap);
    return isCounted(lap) ? { ...lap, kind: span === undefined ? 'gpsGap' : classifyLap(span, baseline) } : lap;
  });
}

/**
 * Keeps another logger's lap times, because its export can begin and end exactly on its own line. Puts the gate where
 * those laps start, and marks those that cannot be the best. Null when the log has no whole lap with positions.
 */
export function adoptLoggerLaps(log: TelemetryLog): Pick<TelemetryLog, 'gate' | 'laps'> | null {
  const typicalPath = buildTypicalLapPath(log.fixes, log.laps);
  if (typicalPath === null) return null;
  const placement = getPlacementAtDistance(typicalPath, 0);
  const laps = classifyLoggerLaps(log, placement);
  // Runs from a standing start to a separate finish would all be out laps.
  const isPointToPoint = laps.every(({ kind }) => kind === 'out');
  return { gate: log.gate ?? fitGate(placement, []), laps: isPointToPoint ? log.laps : laps };
}
