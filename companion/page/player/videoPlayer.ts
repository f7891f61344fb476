import { createStore } from 'zustand/vanilla';

import type { ChosenFootage } from '../../replay/protocol';
import { INITIAL_PLAYER_STATE, type Player, type PlayerState } from './player';

/** Each seek in converted footage starts an ffmpeg process, so dragging the slider waits for a pause. */
const CONVERSION_DELAY_MS = 120;
const END_TOLERANCE_MS = 500;

/** Plays the chapters as one video in footage time, and falls back on a converted stream when the browser cannot. */
export function createVideoPlayer({ id, chapters, size, durationMs, frameRateHz }: ChosenFootage): Player {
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
    const url = `/media/chapters/${index}?id=${id}`;
    const originMs = chapter.startMs - chapter.firstFrameMs;
    if (url !== loaded.url) loadMedia({ url, originMs, endMs: chapter.startMs + chapter.durationMs });
    video.currentTime = (frameCenterMs - originMs) / 1000;
  }

  function seekTo(requestedMs: number): void {
    const frameIndex = Math.round(Math.min(requestedMs, durationMs - frameIntervalMs) / frameIntervalMs);
    const timeMs = Math.max(0, frameIndex) * frameIntervalMs;
    store.setState({ timeMs });
    if (store.getState().source === 'original') return seekInChapter(timeMs + frameIntervalMs / 2);
    const media = { url: `/media/preview?id=${id}&timeMs=${timeMs}`, originMs: timeMs, endMs: durationMs };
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

  function dispose(): void {
    window.clearTimeout(conversionTimerId);
    video.removeAttribute('src');
    video.load();
  }

  video.onerror = handleFailure;
  video.onended = handleEnd;
  // A browser that lacks only the video codec reports no error, and would play the sound.
  video.onloadedmetadata = () => video.videoWidth === 0 && handleFailure();
  subscribeToFrames();
  seekTo(0);
  return { store, videoElement: video, size, durationMs, frameRateHz, seekTo, setPlaying, dispose };
}
