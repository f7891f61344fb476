import { computeMean } from '../../src/core/runtime/statistics';
import type { Candidate, SyncPoint } from './alignment';

/** Several times the error of a camera's crystal. A larger difference is a discontinuity. */
const MAX_DRIFT_PPM = 500;
/** Over a shorter span, one frame of error implies more drift than clocks have. */
const MIN_DRIFT_SPAN_MS = 120_000;
/** Of the footage. Extrapolating further would multiply the error of the sync points. */
const MIN_DRIFT_SPAN_FRACTION = 0.5;
/** Enough for footage of any length. */
const SUFFICIENT_DRIFT_SPAN_MS = 600_000;

export function getOffsetMs({ telemetryMs, videoMs }: SyncPoint): number {
  return telemetryMs - videoMs;
}

/** True when drift and a measurement error of `toleranceMs` explain the difference between the two offsets. */
export function isConsistent(a: SyncPoint, b: SyncPoint, toleranceMs: number): boolean {
  const maxDriftMs = (Math.abs(a.videoMs - b.videoMs) * MAX_DRIFT_PPM) / 1e6;
  return Math.abs(getOffsetMs(a) - getOffsetMs(b)) <= toleranceMs + maxDriftMs;
}

/** The least-squares slope of the offset. Null when the sync points span too little of the footage. */
function fitDriftPpm(syncPoints: readonly SyncPoint[], footageDurationMs: number): number | null {
  if (syncPoints.length < 2) return null;
  const spanMs = syncPoints[syncPoints.length - 1].videoMs - syncPoints[0].videoMs;
  const minSpanMs = Math.min(SUFFICIENT_DRIFT_SPAN_MS, MIN_DRIFT_SPAN_FRACTION * footageDurationMs);
  if (spanMs < Math.max(MIN_DRIFT_SPAN_MS, minSpanMs)) return null;
  const meanVideoMs = computeMean(syncPoints.map(({ videoMs }) => videoMs));
  const covariance = computeMean(syncPoints.map((item) => (item.videoMs - meanVideoMs) * getOffsetMs(item)));
  return (covariance / computeMean(syncPoints.map(({ videoMs }) => (videoMs - meanVideoMs) ** 2))) * 1e6;
}

/** Flashes are more exact than codes and have another latency, so the two kinds are never averaged together. */
export function fitCandidate(unorderedSyncPoints: readonly SyncPoint[], footageDurationMs: number): Candidate {
  const syncPoints = unorderedSyncPoints.toSorted((a, b) => a.videoMs - b.videoMs);
  const flashes = syncPoints.filter(({ kind }) => kind === 'flash');
  const codes = syncPoints.filter(({ kind }) => kind === 'qr');
  const driftPpm = fitDriftPpm(flashes, footageDurationMs) ?? fitDriftPpm(codes, footageDurationMs) ?? 0;
  const offsetMs = computeMean(
    (flashes.length > 0 ? flashes : codes).map((item) => getOffsetMs(item) - (item.videoMs * driftPpm) / 1e6),
  );
  const method = codes.length === 0 ? 'flash' : flashes.length === 0 ? 'qr' : 'qr+flash';
  return { offsetMs: Math.round(offsetMs), driftPpm: Math.round(driftPpm * 10) / 10, method, evidence: syncPoints };
}
