import type { SyncCode } from '../../src/core/recording/syncCode';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { VideoProperties } from '../video/probe';
import type { Pulse } from './flashDetector';
import type { Signal } from './signals';
import type { TimeMapping } from './timeMapping';

export type VideoClock = Pick<VideoProperties, 'durationMs' | 'creationEpochMs'>;

/** What matching the Sync screen needs of a telemetry file. */
export type SyncLog = Pick<TelemetryLog, 'startEpochMs' | 'utcOffsetMin' | 'flashTimesMs'>;

export interface CodeReading extends SyncCode {
  videoMs: number;
}

/** What scans found in the footage, in any order. */
export interface Observations {
  pulses: Pulse[];
  codes: CodeReading[];
}

/** One instant, on both clocks. */
export type SyncPoint = { videoMs: number; telemetryMs: number } & (
  | { kind: 'qr' }
  /** `flashNumber` starts at 1, like the count on the Sync screen. */
  | { kind: 'flash'; flashNumber: number }
);

export interface Candidate extends TimeMapping {
  method: 'flash' | 'qr' | 'qr+flash' | 'gps' | 'motion';
  /** In order of time. Empty without the Sync screen. */
  evidence: SyncPoint[];
  /** Of the footage's signal with the session's, for `gps` and `motion`. */
  correlation?: number;
}

export type AlignmentStatus =
  | 'aligned'
  | 'ambiguous'
  | 'doubtful'
  | 'discontinuous'
  | 'noFlashFound'
  | 'noFlashLogged'
  | 'otherRecording'
  | 'speedChanged';

export interface Alignment {
  status: AlignmentStatus;
  /** Exactly one when aligned. Otherwise those that fit, the likeliest first. */
  candidates: Candidate[];
  /** Sentences for the user. */
  warnings: string[];
  /** What was measured in the footage, in footage time. */
  signal?: { kind: 'speed' | 'panRate'; values: Signal };
}

/** A camera writes UTC or local time, at the start or at the end of the video. This takes the closest reading. */
export function rankByCameraClock(
  candidates: readonly Candidate[],
  log: SyncLog,
  { creationEpochMs, durationMs }: VideoClock,
): Candidate[] {
  const zoneMs = (log.utcOffsetMin ?? 0) * 60_000;
  function computeErrorMs({ offsetMs }: Candidate): number {
    const errorMs = (creationEpochMs ?? NaN) - (log.startEpochMs ?? NaN) - offsetMs;
    return Math.min(...[0, zoneMs, durationMs, zoneMs + durationMs].map((shiftMs) => Math.abs(errorMs - shiftMs)));
  }
  return candidates.toSorted((a, b) => computeErrorMs(a) - computeErrorMs(b) || 0);
}

export function getSyncPointName(syncPoint: SyncPoint): string {
  return syncPoint.kind === 'qr' ? 'Sync code' : `Flash ${syncPoint.flashNumber}`;
}
