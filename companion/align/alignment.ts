import type { SyncCode } from '../../src/core/recording/syncCode';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { Pulse } from './flashDetector';
import type { TimeMapping } from './timeMapping';

/** What alignment needs of a telemetry file. */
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
  method: 'flash' | 'qr' | 'qr+flash';
  /** In order of time. */
  evidence: SyncPoint[];
}

export type AlignmentStatus =
  'aligned' | 'ambiguous' | 'discontinuous' | 'noFlashFound' | 'noFlashLogged' | 'otherRecording' | 'speedChanged';

export interface Alignment {
  status: AlignmentStatus;
  /** Exactly one when aligned. Otherwise those that fit, the likeliest first. */
  candidates: Candidate[];
  /** Sentences for the user. */
  warnings: string[];
}

export function getSyncPointName(evidence: SyncPoint): string {
  return evidence.kind === 'qr' ? 'Sync code' : `Flash ${evidence.flashNumber}`;
}
