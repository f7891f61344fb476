import { createStore } from 'zustand/vanilla';

import { clampToRange, findFractionalIndex, interpolateAtIndex } from '../graphics/pointRange';
import { setRepeatingTimer, type Clock } from '../runtime/clock';
import { subscribeWhile, type ReadonlyStore } from '../runtime/store';
import type { Unsubscribe } from '../runtime/subscription';
import type { LapComparison } from './lapComparison';

const FRAME_INTERVAL_MS = 33;
/** A longer range plays faster than it was ridden, by a whole factor. */
const MAX_PLAYBACK_MS = 40_000;

interface CursorState {
  /** A fractional grid point in the comparison's range. */
  index: number;
  isPlaying: boolean;
}

/** The one position that the charts and the map share. */
export interface ComparisonCursor {
  store: ReadonlyStore<CursorState>;
  /** Pauses playback. */
  moveCursor: (index: number) => void;
  /** Moves the cursor at the selected lap's pace to the end of the range. It restarts unless it was paused or moved. */
  startPlayback: () => void;
  pausePlayback: () => void;
  /** Until it is unsubscribed, playback takes its position from a video player instead of the clock. */
  followPlayer: (getIndex: () => number) => Unsubscribe;
}

export function createComparisonCursor(clock: Clock, comparison: LapComparison): ComparisonCursor {
  const { range, selected } = comparison;
  const { elapsedMs } = selected;
  const playbackRate = Math.ceil((elapsedMs[range.endIndex] - elapsedMs[range.startIndex]) / MAX_PLAYBACK_MS);
  const initialIndex = comparison.turn?.apexIndex ?? range.startIndex;
  const store = createStore<CursorState>(() => ({ index: initialIndex, isPlaying: false }));
  let getPlayerIndex: (() => number) | undefined;

  function runPlayback(): Unsubscribe {
    const startedAtMs = clock.getMonotonicMs();
    const startElapsedMs = interpolateAtIndex(elapsedMs, store.getState().index);
    function advanceCursor(): void {
      const index =
        getPlayerIndex?.() ??
        findFractionalIndex(elapsedMs, startElapsedMs + playbackRate * (clock.getMonotonicMs() - startedAtMs));
      store.setState({ index: clampToRange(index, range), isPlaying: index < range.endIndex });
    }
    return setRepeatingTimer(clock, advanceCursor, FRAME_INTERVAL_MS);
  }
  subscribeWhile(store, ({ isPlaying }) => isPlaying, runPlayback);

  return {
    store,
    moveCursor: (index) => store.setState({ index: clampToRange(index, range), isPlaying: false }),
    startPlayback: () =>
      store.setState(({ index }) => ({
        index: index === range.endIndex || index === initialIndex ? range.startIndex : index,
        isPlaying: true,
      })),
    pausePlayback: () => store.setState({ isPlaying: false }),
    followPlayer(getIndex) {
      getPlayerIndex = getIndex;
      return () => {
        getPlayerIndex = undefined;
        store.setState({ isPlaying: false });
      };
    },
  };
}
