import { formatDuration } from '../../src/core/telemetry/formatting';
import {
  rankByCameraClock,
  type Alignment,
  type AlignmentStatus,
  type Candidate,
  type SyncPoint,
  type Observations,
  type SyncLog,
  type VideoClock,
} from './alignment';
import { isSpeedChanged, listCodeSequences, selectMinLatencyReadings } from './codeSyncPoints';
import { fitCandidate, isConsistent } from './fitCandidate';
import type { Pulse } from './flashDetector';
import { findLargestMatches, listFlashPairings, selectProbableFlashes } from './flashSyncPoints';

const CODE_TOLERANCE_MS = 200;
/** Offsets that differ by less than this are not a flash interval apart, so they indicate lost frames. */
const MAX_DISCONTINUITY_MS = 10_000;

function buildFailure(status: AlignmentStatus, candidates: Candidate[] = []): Alignment {
  return { status, candidates, warnings: [] };
}

/** A flash that `match` leaves unexplained in both the footage and the file, with a slightly different offset. */
function findDisplacedFlash(match: readonly SyncPoint[], pairings: readonly SyncPoint[]): SyncPoint | undefined {
  return pairings.find(
    (pairing) =>
      isConsistent(pairing, match[0], MAX_DISCONTINUITY_MS) &&
      match.every(({ videoMs, telemetryMs }) => videoMs !== pairing.videoMs && telemetryMs !== pairing.telemetryMs),
  );
}

function buildSuccess(match: readonly SyncPoint[], pairings: readonly SyncPoint[], video: VideoClock): Alignment {
  const warnings: string[] = [];
  const displacedFlash = findDisplacedFlash(match, pairings);
  if (displacedFlash !== undefined) {
    const time = formatDuration(displacedFlash.videoMs);
    warnings.push(`The flash at ${time} does not fit: the footage may have a discontinuity (a cut or lost frames).`);
  }
  if (match.length === 1 && match[0].kind === 'flash') {
    warnings.push(`Only one flash was found. Check that the phone flashes at ${formatDuration(match[0].videoMs)}.`);
  }
  return { status: 'aligned', candidates: [fitCandidate(match, video.durationMs)], warnings };
}

function matchCodes(
  readings: readonly SyncPoint[],
  pulses: readonly Pulse[],
  log: SyncLog,
  video: VideoClock,
): Alignment {
  const segments: SyncPoint[][] = [];
  readings.forEach((reading, index) => {
    if (index === 0 || !isConsistent(reading, readings[index - 1], CODE_TOLERANCE_MS)) segments.push([]);
    segments[segments.length - 1].push(reading);
  });
  const pairings = listFlashPairings(selectProbableFlashes(pulses), log.flashTimesMs);
  const matches = segments.map((segment) => [
    ...segment,
    ...pairings.filter((pairing) => segment.every((reading) => isConsistent(pairing, reading, CODE_TOLERANCE_MS))),
  ]);
  if (matches.length === 1) return buildSuccess(matches[0], pairings, video);
  return buildFailure(
    'discontinuous',
    matches.map((match) => fitCandidate(match, video.durationMs)),
  );
}

function matchFlashes(pulses: readonly Pulse[], log: SyncLog, video: VideoClock): Alignment {
  const flashes = selectProbableFlashes(pulses);
  if (flashes.length === 0) return buildFailure('noFlashFound');
  if (log.flashTimesMs.length === 0) return buildFailure('noFlashLogged');
  const pairings = listFlashPairings(flashes, log.flashTimesMs);
  const matches = findLargestMatches(pairings);
  if (matches.length === 1) return buildSuccess(matches[0], pairings, video);
  const displacedMatches = matches.filter((match) => findDisplacedFlash(match, pairings) !== undefined);
  const isDiscontinuous = displacedMatches.length > 0;
  const candidates = (isDiscontinuous ? displacedMatches : matches)
    .map((match) => fitCandidate(match, video.durationMs))
    .sort((a, b) => Math.abs(a.offsetMs) - Math.abs(b.offsetMs));
  return buildFailure(isDiscontinuous ? 'discontinuous' : 'ambiguous', rankByCameraClock(candidates, log, video));
}

/** Codes identify each flash. Without them, an offset is accepted only when no other explains as many flashes. */
export function matchObservations({ pulses, codes }: Observations, log: SyncLog, video: VideoClock): Alignment {
  if (codes.length === 0) return matchFlashes(pulses, log, video);
  const sequences = listCodeSequences(codes, log.startEpochMs);
  if (sequences.length === 0) return buildFailure('otherRecording');
  if (sequences.some(isSpeedChanged)) return buildFailure('speedChanged');
  return matchCodes(sequences.flatMap(selectMinLatencyReadings), pulses, log, video);
}
