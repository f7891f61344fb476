import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatLapTime } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { LapPeakLean } from '../lean/LapPeakLean';
import { LAP_KIND_LABELS } from '../timing/lapKindLabels';
import type { SessionViewProps } from './useSessionLog';

interface LapTableRowProps extends SessionViewProps {
  lap: Lap;
  bestLap: Lap | null;
}

function LapStanding({ lap, bestLap }: Pick<LapTableRowProps, 'lap' | 'bestLap'>): ReactNode {
  if (lap === bestLap) return <Badge text="Best" color="best" />;
  if (lap.kind !== 'timed' || bestLap === null) return <Badge text={LAP_KIND_LABELS[lap.kind]} color="secondaryText" />;
  // From the rounded times, so that the gap equals the difference of the two displayed times.
  const gapHundredths = Math.round(lap.durationMs / 10) - Math.round(bestLap.durationMs / 10);
  return <AppText color="secondaryText">+{(gapHundredths / 100).toFixed(2)}</AppText>;
}

export function LapTableRow({ lap, bestLap, log }: LapTableRowProps): ReactNode {
  return (
    <View role="row" style={styles.row}>
      <AppText variant="strong" color="secondaryText" style={styles.index}>
        Lap {lap.index}
      </AppText>
      <AppText variant="value" color={lap === bestLap ? 'best' : 'text'}>
        {formatLapTime(lap.durationMs)}
      </AppText>
      <View style={styles.standing}>
        <LapStanding lap={lap} bestLap={bestLap} />
      </View>
      {log !== null && <LapPeakLean lap={lap} log={log} />}
    </View>
  );
}

const styles = StyleSheet.create(({ space, minTouchSize, maxContentWidth }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    width: '100%',
    maxWidth: maxContentWidth,
    minHeight: minTouchSize,
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
    alignContent: 'center',
  },
  index: { minWidth: 52 },
  standing: { flexGrow: 1, alignItems: 'flex-start' },
}));
