import { SAMPLE_INTERVAL_MS } from '../../src/core/telemetry/sample';
import type { CodeReading, SyncPoint } from './alignment';
import { getOffsetMs } from './fitCandidate';

/** The minimum age of a code: the phone draws it a display frame after its tick, and the camera waits half a frame. */
const MIN_CODE_AGE_MS = 30;
const MAX_SEQUENCE_GAP_MS = 5000;
/** Drift is negligible within this time. */
const MAX_SEQUENCE_DURATION_MS = 60_000;
/** A smaller step of the offset can be a stall of the phone's display. */
const MAX_OFFSET_STEP_MS = 700;
const MIN_SPEED_CHANGE_FRACTION = 0.4;

/** Consecutive readings of distinct codes, from one time that the phone was held to the camera. */
type CodeSequence = SyncPoint[];

function splitSequence(
  readings: readonly SyncPoint[],
  isBoundary: (reading: SyncPoint, previous: SyncPoint, first: SyncPoint) => boolean,
): CodeSequence[] {
  const sequences: CodeSequence[] = [];
  readings.forEach((reading, index) => {
    const sequence = sequences.at(-1);
    if (sequence === undefined || isBoundary(reading, readings[index - 1], sequence[0])) sequences.push([reading]);
    else sequence.push(reading);
  });
  return sequences;
}

/** Only codes of the recording that started at `startEpochMs` count, each at its first appearance. */
export function listCodeSequences(codes: readonly CodeReading[], startEpochMs: number | null): CodeSequence[] {
  const readings = codes
    .filter((code) => code.startEpochMs === startEpochMs)
    .sort((a, b) => a.videoMs - b.videoMs)
    .filter((code, index, sorted) => code.elapsedMs !== sorted[index - 1]?.elapsedMs)
    .map(({ videoMs, elapsedMs }): SyncPoint => ({ kind: 'qr', videoMs, telemetryMs: elapsedMs + MIN_CODE_AGE_MS }));
  return splitSequence(
    readings,
    ({ videoMs }, previous, first) =>
      videoMs - previous.videoMs > MAX_SEQUENCE_GAP_MS || videoMs - first.videoMs > MAX_SEQUENCE_DURATION_MS,
  );
}

/** A code is only ever late, so the reading with the largest offset is the best. A cut gives one for each side. */
export function selectMinLatencyReadings(sequence: CodeSequence): SyncPoint[] {
  return splitSequence(
    sequence,
    (reading, previous) => Math.abs(getOffsetMs(reading) - getOffsetMs(previous)) > MAX_OFFSET_STEP_MS,
  ).map((readings) => readings.reduce((best, reading) => (getOffsetMs(reading) > getOffsetMs(best) ? reading : best)));
}

/** True when the readings' ages cover most of one tick and no more, so that one of them has the minimum age. */
export function coversTickInterval(sequence: CodeSequence): boolean {
  const offsetsMs = sequence.map(getOffsetMs);
  const tickFraction = (Math.max(...offsetsMs) - Math.min(...offsetsMs)) / SAMPLE_INTERVAL_MS;
  return tickFraction >= 0.55 && tickFraction <= 1.25;
}

/** True for time lapse and slow motion: the offset changes throughout the sequence, not at one cut. */
export function isSpeedChanged(sequence: CodeSequence): boolean {
  const [first, last] = [sequence[0], sequence[sequence.length - 1]];
  const stepsMs = sequence.slice(1).map((reading, index) => getOffsetMs(reading) - getOffsetMs(sequence[index]));
  const changeMs = Math.abs(getOffsetMs(last) - getOffsetMs(first));
  return (
    changeMs > MIN_SPEED_CHANGE_FRACTION * (last.videoMs - first.videoMs) &&
    changeMs - Math.max(0, ...stepsMs.map(Math.abs)) > 2 * SAMPLE_INTERVAL_MS
  );
}
