import { createStore } from 'zustand/vanilla';

import type { Size } from '../../../src/core/graphics/displayList';
import { clampValue } from '../../../src/core/runtime/clampValue';
import type { ReadonlyStore } from '../../../src/core/runtime/store';
import { SAMPLE_INTERVAL_MS } from '../../../src/core/telemetry/sample';
import type { EstimatedLog } from '../../../src/core/telemetry/trajectory';
import type { TimeMapping } from '../../align/timeMapping';
import { getComposedSize, roundToEven } from '../../video/frameSize';

export interface PlayerState {
  timeMs: number;
  isPlaying: boolean;
  /** `converted` is a smaller copy, made while it plays, of footage that the browser cannot decode. */
  source: 'original' | 'converted' | 'unavailable';
}

export interface Player {
  store: ReadonlyStore<PlayerState>;
  /** Null without footage. */
  videoElement: HTMLVideoElement | null;
  size: Size;
  durationMs: number;
  frameRateHz: number;
  seekTo: (timeMs: number) => void;
  setPlaying: (isPlaying: boolean) => void;
  dispose: () => void;
}

/** What every part of the page that follows the playback needs. `mapping` is null until the footage is in sync. */
export interface PlaybackProps {
  log: EstimatedLog;
  player: Player;
  mapping: TimeMapping | null;
}

export const INITIAL_PLAYER_STATE: PlayerState = { timeMs: 0, isPlaying: false, source: 'original' };

export const FULL_HD_SIZE = { width: 1920, height: 1080 };

/** The size at which the page draws over a picture, whatever the footage's resolution. */
export function getCanvasSize({ width, height }: Size, isVertical: boolean): Size {
  const scale = FULL_HD_SIZE.height / Math.min(width, height);
  return isVertical
    ? getComposedSize(FULL_HD_SIZE, true)
    : { width: roundToEven(width * scale), height: roundToEven(height * scale) };
}

/** Plays telemetry time, for a replay without footage. */
export function createClockPlayer(durationMs: number): Player {
  const store = createStore<PlayerState>(() => INITIAL_PLAYER_STATE);
  const lastSampleMs = durationMs - SAMPLE_INTERVAL_MS;
  const seekTo = (timeMs: number): void => store.setState({ timeMs: clampValue(timeMs, 0, lastSampleMs) });
  let frameId = 0;

  function advanceFrom(previousMs: number): void {
    frameId = requestAnimationFrame((nowMs) => {
      seekTo(store.getState().timeMs + nowMs - previousMs);
      if (store.getState().timeMs < lastSampleMs) advanceFrom(nowMs);
      else setPlaying(false);
    });
  }

  function setPlaying(isPlaying: boolean): void {
    cancelAnimationFrame(frameId);
    store.setState({ isPlaying });
    if (isPlaying) advanceFrom(performance.now());
  }

  return {
    store,
    videoElement: null,
    size: FULL_HD_SIZE,
    durationMs,
    frameRateHz: 1000 / SAMPLE_INTERVAL_MS,
    seekTo,
    setPlaying,
    dispose: () => setPlaying(false),
  };
}
