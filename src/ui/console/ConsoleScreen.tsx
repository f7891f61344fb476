import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { isWholeLap } from '../../core/telemetry/lap';
import { BroadcastControls } from '../broadcast/BroadcastControls';
import { useSecondTap } from '../components/useSecondTap';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useIsAtSpeed } from '../hooks/useRidingState';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { RecordButton } from '../recording/RecordButton';
import { useServices } from '../servicesContext';
import { LapButtons } from '../timing/LapButtons';
import { CONSOLE_LINKS, ConsoleLinks } from './ConsoleLinks';
import { ConsoleFrame, Instruments } from './Instruments';

/** The controls stay mounted through a rotation, which keeps their dialogs open. */
function Controls(): ReactNode {
  const isLandscape = useIsLandscape();
  const secondTap = useSecondTap();
  return (
    <View style={styles.controls(isLandscape)}>
      <View style={styles.group(isLandscape)}>
        <RecordButton secondTap={secondTap} />
        <BroadcastControls />
      </View>
      <View style={styles.group(isLandscape, CONSOLE_LINKS.length)}>{secondTap.control ?? <ConsoleLinks />}</View>
    </View>
  );
}

export function ConsoleScreen(): ReactNode {
  const { sensorReferences, lapTimer, automaticTiming } = useServices();
  useWhileVisible(sensorReferences.acquire);
  const isTiming = useStore(automaticTiming.isActiveStore);
  const hasGpsLap = useStore(lapTimer.store, ({ mode, laps }) => mode === 'automatic' && laps.some(isWholeLap));
  const hasLargeTimes = useIsAtSpeed() && isTiming && hasGpsLap;
  return (
    <ConsoleFrame>
      <Controls />
      <Instruments hasLargeTimes={hasLargeTimes} />
      <LapButtons isHidden={hasLargeTimes} />
    </ConsoleFrame>
  );
}

const styles = StyleSheet.create(({ space, minTouchSize }, { screen }) => ({
  controls: (isLandscape: boolean) => ({
    flexDirection: isLandscape ? 'row' : 'column',
    gap: isLandscape ? space.xs : 2,
  }),
  group: (isLandscape: boolean, controlCount = 0) => ({
    minWidth: controlCount * minTouchSize,
    flex: isLandscape ? 1 : undefined,
    flexDirection: 'row',
    gap: space.sm,
    height: Math.max(minTouchSize, Math.round(screen.height * 0.065)),
  }),
}));
