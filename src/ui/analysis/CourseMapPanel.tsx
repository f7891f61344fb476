import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { ComparisonCursor } from '../../core/analysis/comparisonCursor';
import { buildComparisonMap, buildDebriefMap, listPositionMarks } from '../../core/analysis/comparisonMap';
import type { Debrief } from '../../core/analysis/debrief';
import type { LapComparison } from '../../core/analysis/lapComparison';
import { listMapColorings, type ColoringName } from '../../core/analysis/mapColoring';
import { buildCourseMap, buildPositionMarkers } from '../../core/graphics/courseMap';
import { findBestRotationDeg, findNearestIndex, projectCourse } from '../../core/graphics/courseProjection';
import { DisplayListView } from '../components/DisplayListView';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { ColoringButton } from './ColoringButton';

/** Typical shapes of the map, and not its measured one, so that it keeps its rotation from tab to tab. */
const ASPECT_RATIOS = { portrait: 2.2, landscape: 1 };

interface CourseMapPanelProps {
  comparison: LapComparison;
  /** With a debrief, the map shows its corners instead of a coloring. */
  debrief: Debrief | null;
  cursor: ComparisonCursor;
  isCursorShown: boolean;
}

export function CourseMapPanel({ comparison, debrief, cursor, isCursorShown }: CourseMapPanelProps): ReactNode {
  const [coloringName, setColoringName] = useState<ColoringName>('time');
  const colorings = useMemo(() => listMapColorings(comparison), [comparison]);
  const coloring = colorings.find(({ name }) => name === coloringName) ?? colorings[0];
  const nextColoring = colorings[(colorings.indexOf(coloring) + 1) % colorings.length];

  const { layout, range } = comparison;
  const aspectRatio = useIsLandscape() ? ASPECT_RATIOS.landscape : ASPECT_RATIOS.portrait;
  const rotationDeg = useMemo(() => findBestRotationDeg(layout, aspectRatio), [layout, aspectRatio]);
  const [size, onLayout] = useLayoutSize();
  const course = useMemo(
    () => size && projectCourse(layout, range, size, rotationDeg),
    [layout, range, size, rotationDeg],
  );
  const buildMap = useCallback(() => {
    const map = debrief ? buildDebriefMap(comparison.layout, debrief) : buildComparisonMap(comparison, coloring);
    return course ? buildCourseMap(course, map) : [];
  }, [course, comparison, coloring, debrief]);
  const cursorIndex = useStore(cursor.store, ({ index }) => index);
  const dragHandlers = useDragHandlers((point) => course && cursor.moveCursor(findNearestIndex(course, point)));

  return (
    <View style={styles.panel}>
      {debrief === null && <ColoringButton coloring={coloring} onPress={() => setColoringName(nextColoring.name)} />}
      <DisplayListView
        accessible
        role="img"
        aria-label="Track map"
        buildStaticLayer={buildMap}
        buildDynamicLayer={
          isCursorShown && course
            ? () => buildPositionMarkers(course, listPositionMarks(comparison, cursorIndex))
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
