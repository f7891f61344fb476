import { createChannelInterpolator } from '../../src/core/telemetry/logInterpolation';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { Footage } from '../video/footage';
import { clipRange } from '../video/timeRange';
import type { Alignment, CodeReading, Observations, SyncLog } from './alignment';
import { coversTickInterval, listCodeSequences } from './codeSyncPoints';
import { getOffsetMs } from './fitCandidate';
import { selectProbableFlashes } from './flashSyncPoints';
import { matchObservations } from './matchObservations';
import { scanFootage, type ScanOptions } from './scanFootage';
import { getTelemetryMs, getVideoMs, type TimeMapping } from './timeMapping';

/** Three frames of any two seconds, each at another phase of the code's 100 ms. */
export const SPARSE_CODE_INTERVAL_MS = 625;
const DENSE_CODE_INTERVAL_MS = 25;
/** Keyframes that are further apart can miss a code. Cameras write one or two a second. */
const MAX_KEYFRAME_INTERVAL_MS = 1200;
/** A logged flash is searched for when a code was read within this time of it. */
const MAX_CODE_TO_FLASH_MS = 30_000;
const FLASH_SCAN_MARGIN_MS = 1500;
/** A match of the motion is off by the lag of the phone's GPS. */
const MOTION_SCAN_MARGIN_MS = 2500;
/** The Sync screen is not searched for above this speed. */
const MAX_SYNC_SPEED_KMH = 10;
const STOP_SEARCH_INTERVAL_MS = 2000;
const MAX_DENSE_SCAN_COUNT = 4;

export type AlignOptions = Pick<ScanOptions, 'signal' | 'onProgress'>;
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

function buildFlashInterval(onsetMs: number, marginMs = FLASH_SCAN_MARGIN_MS): Interval {
  return [onsetMs - marginMs, onsetMs + marginMs];
}

/** The first and the last determine the drift. */
function selectOuterIntervals(intervals: Interval[]): Interval[] {
  return intervals.toSpliced(MAX_DENSE_SCAN_COUNT / 2, intervals.length - MAX_DENSE_SCAN_COUNT);
}

function predictFlashIntervals(codes: readonly CodeReading[], log: SyncLog): Interval[] {
  const readings = listCodeSequences(codes, log.startEpochMs).flat();
  return log.flashTimesMs.flatMap((flashMs) => {
    const reading = readings.find(({ telemetryMs }) => Math.abs(telemetryMs - flashMs) <= MAX_CODE_TO_FLASH_MS);
    return reading === undefined ? [] : [buildFlashInterval(flashMs - getOffsetMs(reading))];
  });
}

/**
 * Decodes only the keyframes, and then the flashes that their codes predict. Null when that could miss a sync point.
 */
async function scanByKeyframes(log: SyncLog, footage: Footage, options: AlignOptions): Promise<Observations | null> {
  if (log.startEpochMs === null) return null;
  const scanOptions = { signal: options.signal, codeIntervalMs: SPARSE_CODE_INTERVAL_MS };
  const { codes, searchedFrameCount } = await scanFootage(footage, {
    ...options,
    ...scanOptions,
    isKeyframesOnly: true,
  });
  const hasOwnCode = codes.some(({ startEpochMs }) => startEpochMs === log.startEpochMs);
  if (!hasOwnCode || footage.durationMs / searchedFrameCount > MAX_KEYFRAME_INTERVAL_MS) return null;
  const atFlashes = await scanIntervals(footage, predictFlashIntervals(codes, log), scanOptions);
  return { pulses: atFlashes.pulses, codes: [...codes, ...atFlashes.codes] };
}

/** Decodes the logged flashes, and the keyframes of each stop. */
async function scanByMapping(
  log: TelemetryLog,
  footage: Footage,
  mapping: TimeMapping,
  options: AlignOptions,
): Promise<Observations> {
  const interpolateSpeed = createChannelInterpolator(log, 'speedKmh');
  const stops: Interval[] = [];
  for (let timeMs = 0; log.format === 'srt' && timeMs < footage.durationMs; timeMs += STOP_SEARCH_INTERVAL_MS) {
    const telemetryMs = getTelemetryMs(mapping, timeMs + STOP_SEARCH_INTERVAL_MS / 2);
    const isRecorded = telemetryMs > -STOP_SEARCH_INTERVAL_MS && telemetryMs < log.durationMs + STOP_SEARCH_INTERVAL_MS;
    if (!isRecorded || (interpolateSpeed(telemetryMs) ?? 0) > MAX_SYNC_SPEED_KMH) continue;
    if (stops.at(-1)?.[1] !== timeMs) stops.push([timeMs, timeMs]);
    stops[stops.length - 1][1] += STOP_SEARCH_INTERVAL_MS;
  }
  const scanOptions = { signal: options.signal, codeIntervalMs: SPARSE_CODE_INTERVAL_MS };
  const { codes } = await scanIntervals(footage, stops, { ...options, ...scanOptions, isKeyframesOnly: true });
  const loggedIntervals = log.flashTimesMs
    .map((flashMs) => buildFlashInterval(getVideoMs(mapping, flashMs), MOTION_SCAN_MARGIN_MS))
    .filter((interval) => clipRange(footage, ...interval) !== null);
  const flashIntervals = codes.length > 0 ? predictFlashIntervals(codes, log) : selectOuterIntervals(loggedIntervals);
  const atFlashes = await scanIntervals(footage, flashIntervals, scanOptions);
  return { pulses: atFlashes.pulses, codes: [...codes, ...atFlashes.codes] };
}

/** Searches for the Sync screen without decoding every frame. Null when a full scan is required. */
export function searchSyncScreen(
  log: TelemetryLog,
  footage: Footage,
  approximateMapping: TimeMapping | null,
  options: AlignOptions,
): Promise<Observations | null> {
  return approximateMapping === null
    ? scanByKeyframes(log, footage, options)
    : scanByMapping(log, footage, approximateMapping, options);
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

export async function matchSyncScreen(
  observations: Observations,
  log: SyncLog,
  footage: Footage,
  options: AlignOptions,
): Promise<Alignment> {
  const intervals = listUncertainIntervals(observations, matchObservations(observations, log, footage), log);
  const dense = await scanIntervals(footage, selectOuterIntervals(intervals), {
    signal: options.signal,
    codeIntervalMs: DENSE_CODE_INTERVAL_MS,
  });
  return matchObservations({ ...observations, codes: [...observations.codes, ...dense.codes] }, log, footage);
}
