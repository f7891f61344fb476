import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatRunningTime } from '../../core/telemetry/formatting';
import type { RunningLap } from '../../core/telemetry/lap';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';

function LapClock({ runningLap }: { runningLap: RunningLap | null }): ReactNode {
  const text = useLiveSample(({ timeMs }) =>
    formatRunningTime(runningLap === null ? 0 : Math.max(0, timeMs - runningLap.startMs)),
  );
  return <FittedText label="Lap time" text={text} />;
}

export function LapDisplay(): ReactNode {
  const runningLap = useStore(useServices().lapTimer.store, (state) => state.runningLap);
  return (
    <View style={styles.display}>
      <AppText variant="strong" allowFontScaling={false}>
        {runningLap === null ? 'Ready' : `Lap ${runningLap.index}`}
      </AppText>
      <LapClock runningLap={runningLap} />
    </View>
  );
}

const styles = StyleSheet.create({ display: { flex: 1 } });
