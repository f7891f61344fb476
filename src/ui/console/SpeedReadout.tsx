import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../core/telemetry/units';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';

export function SpeedReadout(): ReactNode {
  const { speedUnit } = useUnits();
  const text = useLiveSample(({ values: { speedKmh } }) =>
    speedKmh === null ? ABSENT_TEXT : convertSpeed(speedKmh, speedUnit).toFixed(0),
  );
  return (
    <View style={styles.readout}>
      <FittedText label="Speed" text={text} templateText="000" align="right" style={styles.number} />
      <AppText variant="label" allowFontScaling={false} style={styles.unit}>
        {SPEED_UNIT_LABELS[speedUnit]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  readout: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: 200,
  },
  number: { flex: 1 },
  unit: { width: 38, fontSize: 16, letterSpacing: 0 },
}));
