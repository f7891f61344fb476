import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { Candidate } from '../align/alignment';
import type { TimeMapping } from '../align/timeMapping';

/** A match of the picture is certain only when every other session leaves this many times its residual. */
const MIN_RESIDUAL_RATIO = 2;
/** Two logs that give the footage the same date and time, within this, are one ride on two devices. */
const MAX_CLOCK_DIFFERENCE_MS = 5000;

/** An offset at which one video may show a session. */
export interface SessionMatch extends Pick<Candidate, 'correlation'> {
  session: { log: Pick<TelemetryLog, 'durationMs' | 'startEpochMs'> };
  mapping: TimeMapping;
  /** `saved` is an offset that the user set in the page. */
  method: Candidate['method'] | 'saved';
}

/** The other methods identify the session, and so outrank any match of the picture. */
export function getResidual({ method, correlation = 0 }: SessionMatch): number {
  return method === 'motion' ? 1 - correlation ** 2 : 0;
}

/** True when the two put different rides on the same part of the video. */
function areExclusive(first: SessionMatch, second: SessionMatch): boolean {
  const [firstLog, secondLog] = [first.session.log, second.session.log];
  const secondStartMs = first.mapping.offsetMs - second.mapping.offsetMs;
  const clockDifferenceMs = (secondLog.startEpochMs ?? NaN) - (firstLog.startEpochMs ?? NaN) - secondStartMs;
  const isSameRide = firstLog === secondLog || Math.abs(clockDifferenceMs) <= MAX_CLOCK_DIFFERENCE_MS;
  return !isSameRide && secondStartMs < firstLog.durationMs && -secondStartMs < secondLog.durationMs;
}

/** A consistent rider's laps resemble those of another session, even one whose own match is not certain. */
export function hasCompetingMatch(match: SessionMatch, matches: readonly SessionMatch[]): boolean {
  return matches.some(
    (other) => areExclusive(match, other) && getResidual(other) < MIN_RESIDUAL_RATIO * getResidual(match),
  );
}
