import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { ComparisonCursor } from '../../core/analysis/comparisonCursor';
import type { Turn } from '../../core/analysis/trackGrid';
import type { LapComparison } from '../../core/analysis/lapComparison';
import { getDeltaColor } from '../../core/graphics/palette';
import { formatDelta } from '../../core/telemetry/formatting';
import { computeDisplayedGapMs } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useWhileVisible } from '../hooks/useWhileVisible';

interface ComparisonControlsProps {
  comparison: LapComparison;
  cursor: ComparisonCursor;
  /** Null is the whole lap. */
  onSelectTurn: (turn: Turn | null) => void;
}

/** Playback, and steps from the whole lap through each turn. */
export function ComparisonControls({ comparison, cursor, onSelectTurn }: ComparisonControlsProps): ReactNode {
  const { grid, turn, range, deltaMs, selected, reference } = comparison;
  const gapMs =
    turn === null && reference !== null
      ? computeDisplayedGapMs(selected.lap.durationMs, reference.lap.durationMs)
      : deltaMs?.[range.endIndex];
  const isPlaying = useStore(cursor.store, (state) => state.isPlaying);
  useWhileVisible(useCallback(() => cursor.pausePlayback, [cursor]));

  const turnChoices = [null, ...grid.turns];
  const stepTurn = (step: 1 | -1): void => onSelectTurn(turnChoices.at(turnChoices.indexOf(turn) + step) ?? null);
  const zoomToCursor = (): void =>
    onSelectTurn(grid.turns.find(({ segment }) => cursor.store.getState().index <= segment.endIndex) ?? null);
  return (
    <View style={styles.controls}>
      {isPlaying ? (
        <Button variant="icon" icon="pause" label="Pause" onPress={cursor.pausePlayback} />
      ) : (
        <Button variant="icon" icon="play-arrow" label="Play" onPress={cursor.startPlayback} />
      )}
      <View style={styles.stepper}>
        <Button variant="icon" icon="chevron-left" label="Previous turn" onPress={() => stepTurn(-1)} />
        <View accessible role="status" aria-live="polite" style={styles.name}>
          <AppText variant="strong" allowFontScaling={false} numberOfLines={1}>
            {turn === null ? 'Lap' : `Turn ${turn.number}`}
          </AppText>
          {gapMs !== undefined && (
            <AppText variant="strong" color={getDeltaColor(gapMs)} allowFontScaling={false}>
              {formatDelta(gapMs)}
            </AppText>
          )}
        </View>
        <Button variant="icon" icon="chevron-right" label="Next turn" onPress={() => stepTurn(1)} />
      </View>
      {turn === null ? (
        <Button variant="icon" icon="zoom-in" label="Zoom to the cursor’s turn" onPress={zoomToCursor} />
      ) : (
        <Button variant="icon" icon="zoom-out" label="Show the whole lap" onPress={() => onSelectTurn(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  controls: { flexDirection: 'row', justifyContent: 'space-around', borderTopWidth: 1, borderColor: colors.rule },
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 230 },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
}));
