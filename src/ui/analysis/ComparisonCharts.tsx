import { useCallback, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import {
  buildComparisonChart,
  formatLaneValue,
  LANE_TEXTS,
  type ComparisonLane,
} from '../../core/analysis/comparisonChart';
import type { ComparisonCursor } from '../../core/analysis/comparisonCursor';
import type { LapComparison } from '../../core/analysis/lapComparison';
import type { Size } from '../../core/graphics/displayList';
import {
  buildChartCursor,
  buildDistanceChart,
  CHART_AXIS_HEIGHT,
  findChartIndex,
} from '../../core/graphics/distanceChart';
import { getDeltaColor, type PaletteColor } from '../../core/graphics/palette';
import { interpolateAtIndex } from '../../core/graphics/pointRange';
import { formatDistance } from '../../core/telemetry/formatting';
import { SPEED_UNIT_LABELS } from '../../core/telemetry/units';
import { AppText } from '../components/AppText';
import { DisplayListView } from '../components/DisplayListView';
import { useDragHandlers } from '../hooks/useDragHandlers';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useUnits } from '../hooks/useUnits';

const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const SCREEN_READER_STEP_COUNT = 40;
/** In a lower lane, the two values are side by side. */
const MIN_STACKED_LANE_HEIGHT = 58;

function LaneReadout({
  lane,
  cursorIndex,
  isCompact,
}: {
  lane: ComparisonLane;
  cursorIndex: number;
  isCompact: boolean;
}): ReactNode {
  const { speedUnit } = useUnits();
  const { label } = LANE_TEXTS[lane.name];
  function renderValue(values: Float64Array | undefined, color: PaletteColor): ReactNode {
    if (values === undefined) return null;
    const value = interpolateAtIndex(values, cursorIndex);
    return (
      <AppText
        variant="strong"
        color={lane.name === 'deltaS' ? getDeltaColor(value * 1000) : color}
        allowFontScaling={false}
        style={styles.value}
      >
        {formatLaneValue(lane, values, cursorIndex)}
      </AppText>
    );
  }
  return (
    <View accessible role="group" aria-label={label} style={styles.readout(lane.weight)}>
      <AppText variant="label" allowFontScaling={false} style={styles.label}>
        {lane.name === 'speedKmh' ? `${label}\n${SPEED_UNIT_LABELS[speedUnit]}` : label}
      </AppText>
      <View style={isCompact && styles.valueRow}>
        {renderValue(lane.selectedValues, 'text')}
        {renderValue(lane.referenceValues, 'reference')}
      </View>
    </View>
  );
}

/** A move of the cursor records only the cursor's own layer: the series and their picture are memoized. */
export function ComparisonCharts({
  comparison,
  cursor,
}: {
  comparison: LapComparison;
  cursor: ComparisonCursor;
}): ReactNode {
  const { speedUnit } = useUnits();
  const cursorIndex = useStore(cursor.store, ({ index }) => index);
  const chart = useMemo(() => buildComparisonChart(comparison, speedUnit), [comparison, speedUnit]);
  const buildLines = useCallback((size: Size) => buildDistanceChart(chart, size), [chart]);
  const [plotSize, onLayout] = useLayoutSize();
  const dragHandlers = useDragHandlers(
    ({ x }) => plotSize && cursor.moveCursor(findChartIndex(chart.range, plotSize.width, x)),
  );
  const distanceText = formatDistance(cursorIndex * comparison.grid.stepM, speedUnit);
  const isCompact = plotSize !== null && plotSize.height / chart.lanes.length < MIN_STACKED_LANE_HEIGHT;
  const screenReaderStep = (chart.range.endIndex - chart.range.startIndex) / SCREEN_READER_STEP_COUNT;
  return (
    <View style={styles.charts}>
      <View style={styles.readouts(isCompact)}>
        <AppText variant="label" allowFontScaling={false} numberOfLines={1} style={styles.distance}>
          {distanceText}
        </AppText>
        {chart.lanes.map((lane) => (
          <LaneReadout key={lane.name} lane={lane} cursorIndex={cursorIndex} isCompact={isCompact} />
        ))}
      </View>
      <DisplayListView
        accessible
        role="slider"
        aria-label="Cursor"
        aria-valuetext={distanceText}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          cursor.moveCursor(cursorIndex + (actionName === 'increment' ? screenReaderStep : -screenReaderStep))
        }
        buildStaticLayer={buildLines}
        buildDynamicLayer={(size) => buildChartCursor(chart, size, cursorIndex)}
        onLayout={onLayout}
        style={styles.plot}
        {...dragHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  charts: { flex: 1, flexDirection: 'row' },
  readouts: (isCompact: boolean) => ({ width: isCompact ? 100 : 64 }),
  valueRow: { flexDirection: 'row', gap: space.xs },
  distance: { paddingLeft: space.sm, lineHeight: CHART_AXIS_HEIGHT, letterSpacing: 0 },
  readout: (weight: number) => ({
    flex: weight,
    justifyContent: 'center',
    paddingLeft: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
  }),
  label: { lineHeight: 14, letterSpacing: 0 },
  value: { fontSize: 17, lineHeight: 17 },
  plot: { flex: 1 },
}));
