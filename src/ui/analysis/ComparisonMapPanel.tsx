import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { ComparisonCursor } from '../../core/analysis/comparisonCursor';
import { buildComparisonMap, buildDebriefMap, listPositionMarks } from '../../core/analysis/comparisonMap';
import { areLinesDistinct, type LapComparison } from '../../core/analysis/lapComparison';
import { listMapColorings, type ColoringName } from '../../core/analysis/mapColoring';
import type { Turn } from '../../core/analysis/trackGrid';
import { buildPositionMarkers } from '../../core/graphics/lineMap';
import { findBestRotationDeg, findNearestIndex, projectLine } from '../../core/graphics/lineProjection';
import { DisplayListView } from '../components/DisplayListView';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { ColoringButton } from './ColoringButton';

interface ComparisonMapPanelProps {
  comparison: LapComparison;
  /** The map highlights these instead of showing a coloring. */
  mainTurns: readonly Turn[] | null;
  cursor: ComparisonCursor;
  isCursorShown: boolean;
}

export function ComparisonMapPanel({
  comparison,
  mainTurns,
  cursor,
  isCursorShown,
}: ComparisonMapPanelProps): ReactNode {
  const [coloringName, setColoringName] = useState<ColoringName>('time');
  const colorings = useMemo(() => listMapColorings(comparison), [comparison]);
  const coloring = colorings.find(({ name }) => name === coloringName) ?? colorings[0];
  const nextColoring = colorings[(colorings.indexOf(coloring) + 1) % colorings.length];

  const { grid, range } = comparison;
  const hasLines = useMemo(() => areLinesDistinct(comparison), [comparison]);
  const rotationDeg = useMemo(() => findBestRotationDeg(grid), [grid]);
  const [size, onLayout] = useLayoutSize();
  const projectedTrack = useMemo(
    () => size && projectLine(grid, range, size, rotationDeg),
    [grid, range, size, rotationDeg],
  );
  const buildMap = useCallback(() => {
    if (projectedTrack === null) return [];
    return mainTurns
      ? buildDebriefMap(projectedTrack, comparison.grid, mainTurns)
      : buildComparisonMap(projectedTrack, comparison, coloring);
  }, [projectedTrack, comparison, coloring, mainTurns]);
  const cursorIndex = useStore(cursor.store, ({ index }) => index);
  const dragHandlers = useDragHandlers(
    (point) => projectedTrack && cursor.moveCursor(findNearestIndex(projectedTrack, point)),
  );

  return (
    <View style={styles.panel}>
      {mainTurns === null && !hasLines && (
        <ColoringButton coloring={coloring} onPress={() => setColoringName(nextColoring.name)} />
      )}
      <DisplayListView
        accessible
        role="img"
        aria-label="Track map"
        buildStaticLayer={buildMap}
        buildDynamicLayer={
          isCursorShown && projectedTrack
            ? () => buildPositionMarkers(projectedTrack, listPositionMarks(comparison, cursorIndex))
            : undefined
        }
        onLayout={onLayout}
        style={styles.map}
        {...(isCursorShown && dragHandlers)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1, flexDirection: 'row' }, map: { flex: 1 } });
