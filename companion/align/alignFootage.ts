import type { Footage } from '../video/footage';
import { clipRange } from '../video/timeRange';
import type { Alignment, CodeReading, Observations, SyncLog } from './alignment';
import { coversTickInterval, listCodeSequences } from './codeSyncPoints';
import { getOffsetMs } from './fitCandidate';
import { selectProbableFlashes } from './flashSyncPoints';
import { matchObservations } from './matchObservations';
import { scanFootage, type ScanOptions } from './scanFootage';

/** Three frames of any two seconds, each at another phase of the code's 100 ms. */
const SPARSE_CODE_INTERVAL_MS = 625;
const DENSE_CODE_INTERVAL_MS = 25;
/** Shorter footage is decoded whole at once. */
const MIN_KEYFRAME_SCAN_DURATION_MS = 120_000;
/** Keyframes that are further apart can miss a code. Cameras write one or two a second. */
const MAX_KEYFRAME_INTERVAL_MS = 1200;
/** A logged flash is looked for when a code was read within this time of it. */
const MAX_CODE_TO_FLASH_MS = 30_000;
const FLASH_SCAN_MARGIN_MS = 1500;
const MAX_DENSE_SCAN_COUNT = 4;

type AlignOptions = Pick<ScanOptions, 'signal' | 'onProgress'>;
type Interval = [startMs: number, endMs: number];

async function scanIntervals(footage: Footage, intervals: Interval[], options: ScanOptions): Promise<Observations> {
  const observations: Observations = { pulses: [], codes: [] };
  for (const range of intervals.flatMap((interval) => clipRange(footage, ...interval) ?? [])) {
    const { pulses, codes } = await scanFootage(footage, { ...options, range });
    observations.pulses.push(...pulses);
    observations.codes.push(...codes);
  }
  return observations;
}

function buildFlashInterval(onsetMs: number): Interval {
  return [onsetMs - FLASH_SCAN_MARGIN_MS, onsetMs + FLASH_SCAN_MARGIN_MS];
}

function predictFlashIntervals(codes: readonly CodeReading[], log: SyncLog): Interval[] {
  const readings = listCodeSequences(codes, log.startEpochMs).flat();
  return log.flashTimesMs.flatMap((flashMs) => {
    const reading = readings.find(({ telemetryMs }) => Math.abs(telemetryMs - flashMs) <= MAX_CODE_TO_FLASH_MS);
    return reading === undefined ? [] : [buildFlashInterval(flashMs - getOffsetMs(reading))];
  });
}

/** Decodes only the keyframes, and then the flashes that their codes predict. Null when that could miss evidence. */
async function scanByKeyframes(log: SyncLog, footage: Footage, options: AlignOptions): Promise<Observations | null> {
  if (footage.durationMs < MIN_KEYFRAME_SCAN_DURATION_MS) return null;
  const scanOptions = { signal: options.signal, codeIntervalMs: SPARSE_CODE_INTERVAL_MS };
  const { codes, searchedFrameCount } = await scanFootage(footage, {
    ...options,
    ...scanOptions,
    isKeyframesOnly: true,
  });
  if (codes.length === 0 || footage.durationMs / searchedFrameCount > MAX_KEYFRAME_INTERVAL_MS) return null;
  const atFlashes = await scanIntervals(footage, predictFlashIntervals(codes, log), scanOptions);
  return { pulses: atFlashes.pulses, codes: [...codes, ...atFlashes.codes] };
}

/** Where reading the code in every frame can refine the offset, or identify the flash that was filmed. */
function listUncertainIntervals({ pulses, codes }: Observations, alignment: Alignment, log: SyncLog): Interval[] {
  const { status, candidates, warnings } = alignment;
  const sequences = listCodeSequences(codes, log.startEpochMs);
  const isConclusive = status === 'aligned' && warnings.length === 0 && candidates[0].method !== 'qr';
  // With several sequences, the drift can depend on the codes.
  if (isConclusive && sequences.length < 2) return [];
  if (codes.length === 0) return selectProbableFlashes(pulses).map(({ onsetMs }) => buildFlashInterval(onsetMs));
  return sequences
    .filter((sequence) => !coversTickInterval(sequence))
    .map(([{ videoMs }]) => [videoMs - SPARSE_CODE_INTERVAL_MS, videoMs + SPARSE_CODE_INTERVAL_MS]);
}

/** `onProgress` starts again from 0 when the keyframes were not enough. */
export async function alignFootage(log: SyncLog, footage: Footage, options: AlignOptions = {}): Promise<Alignment> {
  const observations =
    (await scanByKeyframes(log, footage, options)) ??
    (await scanFootage(footage, { ...options, codeIntervalMs: SPARSE_CODE_INTERVAL_MS }));
  const intervals = listUncertainIntervals(observations, matchObservations(observations, log, footage), log);
  // The first and the last decide the drift.
  intervals.splice(MAX_DENSE_SCAN_COUNT / 2, intervals.length - MAX_DENSE_SCAN_COUNT);
  const dense = await scanIntervals(footage, intervals, {
    signal: options.signal,
    codeIntervalMs: DENSE_CODE_INTERVAL_MS,
  });
  return matchObservations({ ...observations, codes: [...observations.codes, ...dense.codes] }, log, footage);
}
