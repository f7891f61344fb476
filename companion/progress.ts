import type { ReportProgress } from '../src/core/runtime/computation';

const REPORT_INTERVAL_MS = 250;
const MIN_ESTIMATE_DURATION_MS = 1500;

export interface TaskControls {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. A task that has several passes counts each from 0. */
  onProgress: ReportProgress;
}

export interface TaskProgress {
  fraction: number;
  /** Null until there is enough progress for an estimate. */
  remainingMs: number | null;
}

/** Throttles a task's progress, and adds the time remaining. */
export function createProgressEstimator(reportProgress: (progress: TaskProgress) => void): TaskControls['onProgress'] {
  let startMs = performance.now();
  let reportedMs = -Infinity;
  let reportedFraction = 0;
  return (fraction) => {
    const nowMs = performance.now();
    if (nowMs - reportedMs < REPORT_INTERVAL_MS) return;
    if (fraction < reportedFraction) startMs = reportedMs;
    [reportedMs, reportedFraction] = [nowMs, fraction];
    const hasEstimate = fraction > 0 && nowMs - startMs >= MIN_ESTIMATE_DURATION_MS;
    reportProgress({ fraction, remainingMs: hasEstimate ? (nowMs - startMs) * (1 / fraction - 1) : null });
  };
}
