import { findQuantile } from '../../src/core/runtime/statistics';
import { measureDistanceM } from '../../src/core/telemetry/geodesy';
import { createChannelInterpolator, interpolatePosition } from '../../src/core/telemetry/logInterpolation';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import type { Alignment, Candidate } from './alignment';
import {
  correlateSignals,
  findCorrelationPeaks,
  listKnownIndexes,
  refineLag,
  sampleSignal,
  SIGNAL_INTERVAL_MS,
  smoothSignal,
  type Signal,
} from './signals';

const MIN_CORRELATION = 0.9;
/** How far a phone's clock can be from GPS time. */
const MAX_CLOCK_ERROR_MS = 3000;
const MAX_DISTANCE_M = 40;
/** Without a clock to confirm it, a match needs this correlation, and a fraction of any other lap's residual. */
const MIN_UNCONFIRMED_CORRELATION = 0.997;
const MAX_RESIDUAL_RATIO = 0.25;

export function buildSpeedSignal(log: TelemetryLog): Signal {
  return smoothSignal(sampleSignal(log.durationMs, createChannelInterpolator(log, 'speedKmh')));
}

/** The median distance between the two receivers. Infinite when they never have a position simultaneously. */
function measureSeparationM({ fixes }: TelemetryLog, { trajectory }: EstimatedLog, offsetMs: number): number {
  const distancesM = [...fixes.timeMs].flatMap((timeMs) => {
    const [camera, session] = [interpolatePosition(fixes, timeMs), interpolatePosition(trajectory, timeMs + offsetMs)];
    return camera && session ? [measureDistanceM(camera, session)] : [];
  });
  return distancesM.length === 0 ? Infinity : findQuantile(distancesM, 0.5);
}

/** GPS time selects the lap, speed gives the offset, and the positions confirm it. `cameraLog` is in footage time. */
export function matchGps(cameraLog: TelemetryLog, log: EstimatedLog): Alignment | null {
  const [cameraSpeed, sessionSpeed] = [cameraLog, log].map(buildSpeedSignal);
  const indexes = listKnownIndexes(cameraSpeed);
  const correlateAt = (lag: number): number => correlateSignals(cameraSpeed, sessionSpeed, indexes, lag) || 0;
  const buildCandidate = (lag: number): Candidate & { correlation: number } => ({
    ...{ offsetMs: Math.round(lag * SIGNAL_INTERVAL_MS), driftPpm: 0, evidence: [] },
    method: 'gps',
    correlation: correlateAt(lag),
  });
  const refineCandidate = (lag: number): ReturnType<typeof buildCandidate> =>
    buildCandidate(refineLag(lag, (trialLag) => -correlateAt(trialLag)));
  const isNear = ({ offsetMs }: Candidate): boolean => measureSeparationM(cameraLog, log, offsetMs) <= MAX_DISTANCE_M;
  const buildAlignment = (status: Alignment['status'], candidates: Candidate[]): Alignment => ({
    ...{ status, candidates, warnings: [] },
    signal: { kind: 'speed', values: cameraSpeed },
  });

  const clockOffsetMs = (cameraLog.startEpochMs ?? NaN) - (log.startEpochMs ?? NaN);
  const peaks = findCorrelationPeaks([[cameraSpeed, sessionSpeed]], MIN_CORRELATION)
    .map(refineCandidate)
    .filter(isNear)
    .sort((a, b) => b.correlation - a.correlation);
  const confirmed = peaks.find(({ offsetMs }) => Math.abs(offsetMs - clockOffsetMs) <= MAX_CLOCK_ERROR_MS);
  if (confirmed !== undefined) return buildAlignment('aligned', [confirmed]);
  const [best = 0, second = 0] = peaks.map(({ correlation }) => correlation);
  const hasMinDuration = indexes.length * SIGNAL_INTERVAL_MS >= 60_000;
  if (hasMinDuration && best >= MIN_UNCONFIRMED_CORRELATION && 1 - best <= MAX_RESIDUAL_RATIO * (1 - second)) {
    return buildAlignment('aligned', [peaks[0]]);
  }
  // At a steady speed, or with little overlap, the offset comes from the clocks alone.
  const byClock = buildCandidate(clockOffsetMs / SIGNAL_INTERVAL_MS);
  const candidates = Number.isFinite(clockOffsetMs) && isNear(byClock) ? [byClock] : peaks.slice(0, 1);
  return candidates.length === 0 ? null : buildAlignment('doubtful', candidates);
}
