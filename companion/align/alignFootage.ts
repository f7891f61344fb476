import { scaleProgress } from '../../src/core/runtime/computation';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import type { Footage } from '../video/footage';
import { readGoProGps } from '../video/goProGps';
import { decodeLumaFrames } from '../video/lumaFrames';
import type { Alignment } from './alignment';
import { matchGps } from './matchGps';
import { buildCameraMotion, matchPicture, type CameraMotion } from './matchPicture';
import { createMotionTracker } from './motionTracker';
import { scanFootage } from './scanFootage';
import { buildSessionMotion } from './signals';
import { matchSyncScreen, searchSyncScreen, SPARSE_CODE_INTERVAL_MS, type AlignOptions } from './syncScreenSearch';

/** Shorter footage is decoded whole in one pass. */
const MIN_SAMPLED_DURATION_MS = 300_000;
const WINDOW_COUNT = 8;
const WINDOW_DURATION_MS = 24_000;
/** A flash and the motion can differ by this much, because a phone's GPS lags. */
const MAX_DISAGREEMENT_MS = 2000;

/** With `isExhaustive`, long footage is decoded whole when samples of it give no certain result. */
export type Aligner = (log: EstimatedLog, isExhaustive: boolean) => Promise<Alignment>;

function memoizeResult<Result>(computeResult: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () => (result ??= computeResult());
}

async function sampleCameraMotion(footage: Footage, { signal, onProgress }: AlignOptions): Promise<CameraMotion> {
  const tracker = createMotionTracker(footage);
  for (let index = 0; index < WINDOW_COUNT; index++) {
    const startMs = ((index + 0.5) * footage.durationMs) / WINDOW_COUNT - WINDOW_DURATION_MS / 2;
    await decodeLumaFrames(footage, [tracker.output], { range: { startMs, durationMs: WINDOW_DURATION_MS }, signal });
    onProgress?.((index + 1) / WINDOW_COUNT);
  }
  return buildCameraMotion(tracker.finishSteps());
}

/** The Sync screen is the more exact. The motion identifies the filmed flash, and rejects a false positive. */
function combineAlignments(bySyncScreen: Alignment, byMotion: Alignment | null): Alignment {
  const { status, candidates } = bySyncScreen;
  if (byMotion?.status !== 'aligned') {
    return byMotion !== null && (status === 'noFlashFound' || status === 'noFlashLogged') ? byMotion : bySyncScreen;
  }
  if (status === 'otherRecording') {
    const warning =
      'The video shows the sync code of another recording. That is expected only if this log is from a second device.';
    return { ...byMotion, status: 'doubtful', warnings: [warning] };
  }
  if (candidates.some(({ method }) => method !== 'flash')) return { ...bySyncScreen, signal: byMotion.signal };
  const confirmed = candidates.find(
    ({ offsetMs }) => Math.abs(offsetMs - byMotion.candidates[0].offsetMs) <= MAX_DISAGREEMENT_MS,
  );
  return confirmed === undefined ? byMotion : { ...byMotion, candidates: [confirmed] };
}

/** Tries the Sync screen, the camera's GPS and the picture. What does not depend on the session is decoded once. */
export function createAligner(footage: Footage, options: AlignOptions = {}): Aligner {
  // A damaged GPMF track leaves the other methods.
  const getCameraGps = memoizeResult(() => readGoProGps(footage).catch(() => null));
  const getSampledMotion = memoizeResult(() =>
    sampleCameraMotion(footage, { ...options, onProgress: scaleProgress(options.onProgress, 0, 0.7) }),
  );
  let isFullyScanned = false;
  const getFullScan = memoizeResult(async () => {
    const tracker = createMotionTracker(footage);
    const observations = await scanFootage(footage, { ...options, codeIntervalMs: SPARSE_CODE_INTERVAL_MS }, [
      tracker.output,
    ]);
    isFullyScanned = true;
    return { observations, motion: buildCameraMotion(tracker.finishSteps()) };
  });

  return async (log, isExhaustive) => {
    const cameraGps = await getCameraGps();
    const byGps = cameraGps && matchGps(cameraGps.log, log);
    const sessionMotion = buildSessionMotion(log);
    async function matchMotion(getMotion: () => CameraMotion | Promise<CameraMotion>): Promise<Alignment | null> {
      if (byGps?.status === 'aligned') return byGps;
      const byPicture = matchPicture(await getMotion(), sessionMotion, log, footage);
      return byPicture?.status === 'aligned' ? byPicture : (byGps ?? byPicture);
    }

    if (!isFullyScanned && (footage.durationMs >= MIN_SAMPLED_DURATION_MS || byGps?.status === 'aligned')) {
      const byMotion = await matchMotion(getSampledMotion);
      const mapping = byMotion?.status === 'aligned' ? byMotion.candidates[0] : null;
      if (mapping === null && !isExhaustive)
        return byMotion ?? { status: 'noFlashFound', candidates: [], warnings: [] };
      const searchOptions = { ...options, onProgress: scaleProgress(options.onProgress, 0.7, 1) };
      const observations = await searchSyncScreen(log, footage, mapping, searchOptions);
      if (observations !== null) {
        return combineAlignments(await matchSyncScreen(observations, log, footage, options), byMotion);
      }
    }
    const { observations, motion } = await getFullScan();
    return combineAlignments(
      await matchSyncScreen(observations, log, footage, options),
      await matchMotion(() => motion),
    );
  };
}

/** `onProgress` starts again from 0 when the samples were not enough. */
export function alignFootage(log: EstimatedLog, footage: Footage, options?: AlignOptions): Promise<Alignment> {
  return createAligner(footage, options)(log, true);
}
