import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Lap } from '../../core/telemetry/lap';
import { formatLapDuration, getLapNote } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { getLapColor } from '../timing/lapColor';

interface LapOptionsProps {
  laps: readonly Lap[];
  bestLap: Lap | null;
  checkedLap?: Lap;
  onSelect: (lap: Lap) => void;
}

export function LapOptions({ laps, bestLap, checkedLap, onSelect }: LapOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Laps">
      {laps.map((lap) => (
        <ListRow key={lap.index} role="radio" aria-checked={lap === checkedLap} onPress={() => onSelect(lap)}>
          <AppText variant="strong" color="secondaryText" style={styles.lapName}>
            Lap {lap.index}
          </AppText>
          <AppText variant="strong" color={getLapColor(lap, bestLap)}>
            {formatLapDuration(lap)}
          </AppText>
          <View style={styles.note}>
            {getLapNote(lap, bestLap) !== '' && (
              <Badge text={getLapNote(lap, bestLap)} color={getLapColor(lap, bestLap)} />
            )}
          </View>
          {lap === checkedLap && <Icon name="check" />}
        </ListRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lapName: { minWidth: 56 },
  note: { flex: 1, alignItems: 'flex-start' },
});
