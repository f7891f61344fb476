import { runToCompletion, type Computation } from '../../runtime/computation';
import { findMedianLap, getLapEndMs, isWholeLap, type Lap } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import { createGateLine, startsAtGate } from '../gates/gateLine';
import { createLapClassifier } from '../gates/lapClassifier';
import { readSpan } from '../gates/readSpan';
import type { TimingColumns } from '../gates/timingPoint';
import { getPlacementAtDistance } from '../paths/lapPath';
import type { TrackGates } from './track';

/** A standstill has no direction, so a standing start's is taken this far into the run. */
const LAUNCH_HEADING_DISTANCE_M = 10;

/** The gates at which a file's own laps start and end. Null when it has no whole lap with positions. */
export function findFileGates(
  fixes: TimingColumns,
  { laps, gate: fileGate }: Pick<TelemetryLog, 'laps' | 'gate'>,
): TrackGates | null {
  const lap = findMedianLap(laps.filter((candidate) => candidate.source === 'automatic' && isWholeLap(candidate)));
  const span = lap && readSpan(fixes, lap);
  if (lap === undefined || !span?.path || span.path.lengthM === 0) return null;
  const { path, start } = span;
  const isContiguous = laps.some((other) => other.startMs === getLapEndMs(lap) || getLapEndMs(other) === lap.startMs);
  const isRun = !path.isClosed || (start.isLaunch === true && !isContiguous);
  const isStandingStart = isRun && start.isLaunch === true;
  const { headingDeg } = getPlacementAtDistance(path, isStandingStart ? LAUNCH_HEADING_DISTANCE_M : 0);
  const gate =
    fileGate !== null && startsAtGate(path, fileGate)
      ? { ...fileGate, halfWidthM: undefined }
      : { ...getPlacementAtDistance(path, 0), headingDeg };
  return { gate, finishGate: isRun ? getPlacementAtDistance(path, path.lengthM) : null, isStandingStart };
}

/**
 * Keeps another logger's lap times, because its export can begin and end exactly on its own line, and marks those that
 * cannot be the best by the rules for our own.
 */
export function* classifyLoggerLaps(
  fixes: TimingColumns,
  laps: readonly Lap[],
  gates: TrackGates | null,
): Computation<Lap[]> {
  if (gates === null) return [...laps];
  const { gate, finishGate } = gates;
  const { getOffsetM } = createGateLine(gate);
  const classifier = createLapClassifier(finishGate !== null, {});
  const isCounted = ({ kind, source }: Lap): boolean => kind === 'timed' && source === 'automatic';
  const kindIndexes = new Map<Lap, number>();
  for (const lap of laps.filter(isCounted)) {
    const span = readSpan(fixes, lap);
    if (span === null) continue;
    const [start, end] = [span.start, span.end].map((pass) => ({ ...pass, offsetM: getOffsetM(pass.after) }));
    // A logger's first lap begins wherever it was switched on, which is not a launch.
    classifier.pushLap({ start: { ...start, isLaunch: finishGate !== null && start.isLaunch }, end }, span.path);
    kindIndexes.set(lap, kindIndexes.size);
    yield kindIndexes.size / laps.length;
  }
  const { kinds } = classifier.classifyLaps();
  return laps.map((lap) => (isCounted(lap) ? { ...lap, kind: kinds[kindIndexes.get(lap) ?? -1] ?? 'gpsGap' } : lap));
}

/** For a log without an estimated trajectory. Null when it has no whole lap with positions. */
export function adoptLoggerLaps(log: TelemetryLog): { laps: Lap[] } | null {
  const gates = findFileGates(log.fixes, log);
  return gates && { laps: runToCompletion(classifyLoggerLaps(log.fixes, log.laps, gates)) };
}
