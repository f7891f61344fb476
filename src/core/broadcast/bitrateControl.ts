import { clampValue } from '../runtime/clampValue';
import type { SendStatistics } from './ports';

export const MIN_VIDEO_BITRATE_BPS = 300_000;
const CONGESTED_BUFFER_SECONDS = 1;
const EMPTY_BUFFER_SECONDS = 0.3;
/** A queue that shrinks by this much per report needs no further reduction. A full queue neither grows nor shrinks. */
const MIN_DRAIN_SECONDS = 0.2;
/** A reduction targets this fraction of the throughput, which leaves bandwidth for audio and for the queue to drain. */
const THROUGHPUT_RATIO = 0.7;
const REDUCTION_RATIOS = { min: 0.5, max: 0.75 };
const EMPTY_REPORTS_BEFORE_INCREASE = 5;
/** Of the maximum bitrate, per report. */
const INCREASE_RATIO = 0.05;

export interface BitrateState {
  bitrateBps: number;
  bufferSeconds: number;
  /** Consecutive reports with an empty queue. */
  emptyReportCount: number;
}

export function createBitrateState(bitrateBps: number): BitrateState {
  return { bitrateBps, bufferSeconds: 0, emptyReportCount: 0 };
}

/** Applies one of the reports that arrive each second. */
export function adaptBitrate(state: BitrateState, statistics: SendStatistics, maxBitrateBps: number): BitrateState {
  const { bufferSeconds, sentBitrateBps } = statistics;
  const emptyReportCount = bufferSeconds <= EMPTY_BUFFER_SECONDS ? state.emptyReportCount + 1 : 0;
  let { bitrateBps } = state;
  if (bufferSeconds > CONGESTED_BUFFER_SECONDS && state.bufferSeconds - bufferSeconds < MIN_DRAIN_SECONDS) {
    const ratio = (sentBitrateBps * THROUGHPUT_RATIO) / bitrateBps;
    bitrateBps *= clampValue(ratio, REDUCTION_RATIOS.min, REDUCTION_RATIOS.max);
  } else if (emptyReportCount >= EMPTY_REPORTS_BEFORE_INCREASE) {
    bitrateBps += maxBitrateBps * INCREASE_RATIO;
  }
  bitrateBps = Math.round(clampValue(bitrateBps, MIN_VIDEO_BITRATE_BPS, maxBitrateBps));
  return { bitrateBps, bufferSeconds, emptyReportCount };
}
