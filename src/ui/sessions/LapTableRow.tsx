import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatDelta } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import { computeDisplayedGapMs, formatLapDuration, LAP_KIND_LABELS } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { LapPeakLean } from '../lean/LapPeakLean';
import { LapDialog } from '../timing/LapDialog';
import type { SessionViewProps } from './useSessionLog';

interface LapTableRowProps extends SessionViewProps {
  lap: Lap;
  bestLap: Lap | null;
}

function LapStanding({ lap, bestLap }: Pick<LapTableRowProps, 'lap' | 'bestLap'>): ReactNode {
  if (lap === bestLap) return <Badge text="Best" color="best" />;
  if (lap.kind !== 'timed' || bestLap === null) return <Badge text={LAP_KIND_LABELS[lap.kind]} color="secondaryText" />;
  return (
    <AppText color="secondaryText">{formatDelta(computeDisplayedGapMs(lap.durationMs, bestLap.durationMs))}</AppText>
  );
}

export function LapTableRow({ session, lap, bestLap, log }: LapTableRowProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View role="row" style={styles.row}>
      <View style={styles.values}>
        <AppText variant="strong" color="secondaryText" style={styles.index}>
          Lap {lap.index}
        </AppText>
        <AppText variant="value" color={lap === bestLap ? 'best' : lap.kind === 'timed' ? 'text' : 'secondaryText'}>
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
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <LapDialog sessionId={session.id} lap={lap} onClose={() => setIsDialogOpen(false)} />}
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
