import { createStore } from 'zustand/vanilla';

import { clampValue } from '../../../src/core/runtime/clampValue';
import type { ChosenFootage } from '../../replay/protocol';
import { INITIAL_PLAYER_STATE, type Player, type PlayerState } from './player';

/** Each seek in converted footage starts an ffmpeg process, so dragging the slider waits for a pause. */
const CONVERSION_DELAY_MS = 120;
const END_TOLERANCE_MS = 500;
/** A seek stalls, so a smaller error is corrected through the playback rate, over this time. */
const RATE_CORRECTION_MS = 300;
const MAX_RATE_CORRECTED_ERROR_MS = 2500;

interface VideoPlayer extends Player {
  /** Call it for each frame of another player that this one follows. */
  syncTo: (timeMs: number) => void;
}

/** Plays the chapters as one video in footage time, and falls back on a converted stream when the browser cannot. */
export function createVideoPlayer(
  { id, chapters, size, durationMs, frameRateHz }: ChosenFootage,
  { isMuted = false } = {},
): VideoPlayer {
  const store = createStore<PlayerState>(() => INITIAL_PLAYER_STATE);
  const video = document.createElement('video');
  const frameIntervalMs = 1000 / frameRateHz;
  /** `originMs` is the footage time of the element's time 0. */
  let loaded = { url: '', originMs: 0, endMs: 0 };
  let conversionTimerId: number | undefined;

  function loadMedia(media: typeof loaded): void {
    loaded = media;
    conversionTimerId = undefined;
    video.src = media.url;
    setPlaying(store.getState().isPlaying);
  }

  function seekInChapter(frameCenterMs: number): void {
    const index = chapters.findLastIndex((chapter) => chapter.startMs <= frameCenterMs);
    const chapter = chapters[index];
    const url = `media/${id}/chapters/${index}`;
    const originMs = chapter.startMs - chapter.firstFrameMs;
    if (url !== loaded.url) loadMedia({ url, originMs, endMs: chapter.startMs + chapter.durationMs });
    video.currentTime = (frameCenterMs - originMs) / 1000;
  }

  function seekTo(requestedMs: number): void {
    const frameIndex = Math.round(Math.min(requestedMs, durationMs - frameIntervalMs) / frameIntervalMs);
    const timeMs = Math.max(0, frameIndex) * frameIntervalMs;
    store.setState({ timeMs });
    if (store.getState().source === 'original') return seekInChapter(timeMs + frameIntervalMs / 2);
    const media = { url: `media/${id}/preview?timeMs=${timeMs}`, originMs: timeMs, endMs: durationMs };
    window.clearTimeout(conversionTimerId);
    conversionTimerId = window.setTimeout(() => loadMedia(media), CONVERSION_DELAY_MS);
  }

  function setPlaying(isPlaying: boolean): void {
    store.setState({ isPlaying });
    // play() rejects when a seek replaces the media. A real failure also fires the error event.
    if (isPlaying) video.play().catch(() => undefined);
    else video.pause();
  }

  /** A converted stream that has played is reopened, because a browser drops the connection during a long pause. */
  function handleFailure(): void {
    const { source, timeMs } = store.getState();
    const canConvert = source === 'original' || timeMs > loaded.originMs + END_TOLERANCE_MS;
    store.setState({ source: canConvert ? 'converted' : 'unavailable' });
    if (canConvert) seekTo(timeMs);
    else setPlaying(false);
  }

  function handleEnd(): void {
    const { source, timeMs } = store.getState();
    if (loaded.endMs < durationMs) seekTo(loaded.endMs);
    else if (source === 'converted' && timeMs < durationMs - END_TOLERANCE_MS) handleFailure();
    else setPlaying(false);
  }

  function subscribeToFrames(): void {
    video.requestVideoFrameCallback((_nowMs, { mediaTime }) => {
      const isSeeking = video.seeking || conversionTimerId !== undefined;
      if (store.getState().source === 'unavailable') store.setState({ source: 'converted' });
      if (!isSeeking) store.setState({ timeMs: Math.max(0, loaded.originMs + mediaTime * 1000) });
      subscribeToFrames();
    });
  }

  function syncTo(targetMs: number): void {
    const { timeMs, isPlaying } = store.getState();
    const errorMs = targetMs - timeMs;
    if (Math.abs(errorMs) > (isPlaying ? MAX_RATE_CORRECTED_ERROR_MS : frameIntervalMs / 2)) seekTo(targetMs);
    else
      video.playbackRate =
        Math.abs(errorMs) < frameIntervalMs ? 1 : clampValue(1 + errorMs / RATE_CORRECTION_MS, 0.25, 4);
  }

  function unloadMedia(): void {
    window.clearTimeout(conversionTimerId);
    loaded = { url: '', originMs: 0, endMs: 0 };
    video.removeAttribute('src');
    video.load();
  }

  /** A paused video holds one of the browser's six connections to the server, which a tab in view may need. */
  function handleVisibilityChange(): void {
    const { timeMs, isPlaying } = store.getState();
    if (document.hidden && !isPlaying) unloadMedia();
    else if (loaded.url === '') seekTo(timeMs);
  }

  function dispose(): void {
    document.removeEventListener('visibilitychange', handleVisibilityChange);
    unloadMedia();
  }

  document.addEventListener('visibilitychange', handleVisibilityChange);
  video.muted = isMuted;
  video.onerror = handleFailure;
  video.onended = handleEnd;
  // A browser that lacks only the video codec reports no error, and would play the sound.
  video.onloadedmetadata = () => video.videoWidth === 0 && handleFailure();
  subscribeToFrames();
  handleVisibilityChange();
  return { store, videoElement: video, size, durationMs, frameRateHz, seekTo, syncTo, setPlaying, dispose };
}
