import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { MapColoring } from '../../core/analysis/mapColoring';
import type { SpeedUnit } from '../../core/telemetry/units';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useUnits } from '../hooks/useUnits';
import { formatDecimal, formatSpeed } from '../../core/analysis/analysisText';

function getLegendTexts(
  { name, minValue, maxValue }: MapColoring,
  speedUnit: SpeedUnit,
): [title: string, low: string, high: string] {
  switch (name) {
    case 'time':
      return ['Time', 'Gained', 'Lost'];
    case 'speed':
      return ['Speed', formatSpeed(minValue, speedUnit), formatSpeed(maxValue, speedUnit)];
    case 'lean':
      return ['Lean', `${formatDecimal(minValue)}°`, `${formatDecimal(maxValue)}°`];
  }
}

/** The map's legend. A press changes what the map is colored by. */
export function ColoringButton({ coloring, onPress }: { coloring: MapColoring; onPress: () => void }): ReactNode {
  const [title, lowText, highText] = getLegendTexts(coloring, useUnits().speedUnit);
  return (
    <Touchable aria-label={`Map color: ${title}`} onPress={onPress} style={styles.legend}>
      <View style={styles.title}>
        <AppText variant="label" color="text" allowFontScaling={false}>
          {title}
        </AppText>
        <Icon name="unfold-more" size={14} />
      </View>
      <AppText variant="label" allowFontScaling={false}>
        {highText}
      </AppText>
      <View style={styles.ramp}>
        {coloring.ramp.map(({ color, strokeWidth }) => (
          <View key={color} style={styles.level(color, strokeWidth)} />
        ))}
      </View>
      <AppText variant="label" allowFontScaling={false}>
        {lowText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create(({ colors, space, cornerRadius }) => ({
  legend: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    width: 70,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
  },
  title: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 2,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: cornerRadius,
    borderColor: colors.text,
  },
  ramp: { flexDirection: 'column-reverse', flexShrink: 1, alignItems: 'center', height: 50 },
  level: (color: string, strokeWidth: number) => ({ flex: 1, width: 2 * strokeWidth, backgroundColor: color }),
}));
