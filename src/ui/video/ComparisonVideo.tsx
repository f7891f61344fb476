import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ComparisonCursor } from '../../core/analysis/comparisonCursor';
import type { LapComparison } from '../../core/analysis/lapComparison';
import { getSampleTimeMs } from '../../core/analysis/lapSamples';
import { findFractionalIndex, interpolateAtIndex } from '../../core/graphics/pointRange';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { Button } from '../components/Button';
import { PartPlayer, type Playback } from './PartPlayer';
import { useVideoParts } from './useVideoParts';

const PLAYER_STYLE = { flex: 1 };

interface ComparisonVideoProps {
  sessionId: string;
  comparison: LapComparison;
  cursor: ComparisonCursor;
  isEnabled: boolean;
  /** The map, which the video replaces. */
  children: ReactNode;
}

/** A moved cursor seeks the video, and a playing video moves the cursor. `timesMs` is the time at each grid point. */
function bindCursor(cursor: ComparisonCursor, timesMs: Float64Array, { seekTo, getTimeMs }: Playback): Unsubscribe {
  function seekToCursor(): void {
    const { index, isPlaying } = cursor.store.getState();
    seekTo(interpolateAtIndex(timesMs, index), isPlaying);
  }
  seekToCursor();
  return combineSubscriptions(
    cursor.store.subscribe(({ isPlaying }, previous) => (isPlaying && previous.isPlaying) || seekToCursor()),
    cursor.followPlayer(() => findFractionalIndex(timesMs, getTimeMs())),
  );
}

/** Shows the selected lap's video at the cursor, when one part holds all of the compared range. */
export function ComparisonVideo({
  sessionId,
  comparison,
  cursor,
  isEnabled,
  children,
}: ComparisonVideoProps): ReactNode {
  const {
    selected: { samples, sampleIndexes },
    range,
  } = comparison;
  const timesMs = useMemo(
    () => sampleIndexes.map((index) => getSampleTimeMs(samples, index)),
    [samples, sampleIndexes],
  );
  const [startMs, endMs] = [timesMs[range.startIndex], timesMs[range.endIndex]];
  const part = useVideoParts(sessionId).find(
    (other) => other.startMs <= startMs && startMs < endMs && endMs < other.endMs,
  );
  const [isMapShown, setMapShown] = useState(false);
  const controlPlayback = useCallback((playback: Playback) => bindCursor(cursor, timesMs, playback), [cursor, timesMs]);
  if (!isEnabled || part === undefined) return children;
  return (
    <View style={styles.panel}>
      {isMapShown ? (
        children
      ) : (
        <PartPlayer part={part} hasControls={false} controlPlayback={controlPlayback} style={PLAYER_STYLE} />
      )}
      <Button
        variant="icon"
        icon={isMapShown ? 'videocam' : 'map'}
        label={isMapShown ? 'Show video' : 'Show map'}
        onPress={() => setMapShown(!isMapShown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, flexDirection: 'row' } });
