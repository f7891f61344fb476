import { FLASH_INTERVAL_MS } from '../../src/core/recording/syncFlasher';
import type { SyncPoint } from './alignment';
import { isConsistent } from './fitCandidate';
import type { Pulse } from './flashDetector';
import { isNearRegion } from './gridRegions';

/** One frame, and the jitter of the phone's timer. */
const PERIOD_TOLERANCE_MS = 60;
/** Also allows for a file without `flash_ms`, whose flashes are rounded to a block. */
const MATCH_TOLERANCE_MS = 130;

/** A faint pulse counts only with a second one, a flash interval away and in the same part of the picture. */
export function selectProbableFlashes(pulses: readonly Pulse[]): Pulse[] {
  const isPair = (a: Pulse, b: Pulse): boolean =>
    Math.abs(Math.abs(a.onsetMs - b.onsetMs) - FLASH_INTERVAL_MS) <= PERIOD_TOLERANCE_MS &&
    isNearRegion(a.region, b.region);
  return pulses.filter((pulse) => pulse.isHighConfidence || pulses.some((other) => isPair(pulse, other)));
}

/** Every pairing of a pulse with a logged flash. */
export function listFlashPairings(pulses: readonly Pulse[], flashTimesMs: readonly number[]): SyncPoint[] {
  return pulses.flatMap(({ onsetMs: videoMs }) =>
    flashTimesMs.map((telemetryMs, index): SyncPoint => ({
      kind: 'flash',
      videoMs,
      telemetryMs,
      flashNumber: index + 1,
    })),
  );
}

/** The largest sets of pairings that agree on an offset. There are several when flashes are periodic. */
export function findLargestMatches(pairings: readonly SyncPoint[]): SyncPoint[][] {
  const matches: SyncPoint[][] = [];
  for (const pairing of pairings) {
    const match = matches.find((members) =>
      members.every((member) => isConsistent(member, pairing, MATCH_TOLERANCE_MS)),
    );
    if (match === undefined) matches.push([pairing]);
    else match.push(pairing);
  }
  const maxCount = matches.reduce((count, match) => Math.max(count, match.length), 0);
  return matches.filter((match) => match.length === maxCount);
}
