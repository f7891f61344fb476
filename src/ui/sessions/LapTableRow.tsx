import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Lap } from '../../core/telemetry/lap';
import { formatLapDuration, formatLapGap, getLapNote } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { LapPeakLean } from '../lean/LapPeakLean';
import { getLapColor } from '../timing/lapColor';
import type { SessionViewProps } from './sessionView';

interface LapTableRowProps extends SessionViewProps {
  lap: Lap;
  bestLap: Lap | null;
}

function LapStanding({ lap, bestLap }: Pick<LapTableRowProps, 'lap' | 'bestLap'>): ReactNode {
  const note = getLapNote(lap, bestLap);
  if (note !== '' || bestLap === null) return <Badge text={note} color={getLapColor(lap, bestLap)} />;
  return <AppText color="secondaryText">{formatLapGap(lap, bestLap)}</AppText>;
}

export function LapTableRow({ lap, bestLap, log, onOpenDialog }: LapTableRowProps): ReactNode {
  return (
    <View role="row" style={styles.row}>
      <View style={styles.values}>
        <AppText variant="strong" color="secondaryText" style={styles.index}>
          Lap {lap.index}
        </AppText>
        <AppText variant="value" color={getLapColor(lap, bestLap)}>
          {formatLapDuration(lap)}
        </AppText>
        <View style={styles.standing}>
          <LapStanding lap={lap} bestLap={bestLap} />
        </View>
        {log !== null && <LapPeakLean lap={lap} log={log} />}
      </View>
      <Button
        variant="icon"
        icon="more-vert"
        label={`Exclude or count lap ${lap.index}`}
        onPress={() => onOpenDialog({ lap })}
      />
    </View>
  );
}

const styles = StyleSheet.create(({ space, maxContentWidth }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    marginHorizontal: 'auto',
    paddingLeft: space.lg,
  },
  values: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  index: { minWidth: 52 },
  standing: { flexGrow: 1, alignItems: 'flex-start' },
}));
