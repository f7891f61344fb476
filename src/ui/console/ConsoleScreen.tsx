import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { selectHasLean } from '../../core/vehicles/vehicles';
import { BroadcastControls } from '../broadcast/BroadcastControls';
import { EngineReadouts } from '../devices/EngineReadouts';
import { ObdStatus } from '../devices/ObdStatus';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { LeanIndicator } from '../lean/LeanIndicator';
import { RecordButton } from '../recording/RecordButton';
import { useServices } from '../servicesContext';
import { LapButtons } from '../timing/LapButtons';
import { LapDisplay } from '../timing/LapDisplay';
import { RecentLaps } from '../timing/RecentLaps';
import { ConsoleLinks } from './ConsoleLinks';
import { GpsStatus } from './GpsStatus';
import { SpeedReadout } from './SpeedReadout';

function SpeedAndLean(): ReactNode {
  const hasLean = useStore(useServices().vehicles.store, selectHasLean);
  return (
    <>
      <View style={styles.cell(1.6)}>
        <SpeedReadout />
      </View>
      {hasLean && (
        <View style={styles.cell(3)}>
          <LeanIndicator />
        </View>
      )}
    </>
  );
}

function PortraitInstruments(): ReactNode {
  return (
    <>
      <View style={styles.cell(1.25)}>
        <LapDisplay />
      </View>
      <View style={styles.instruments}>
        <View style={styles.cell(11)}>
          <SpeedAndLean />
        </View>
        <View style={styles.cell(10)}>
          <RecentLaps />
        </View>
      </View>
    </>
  );
}

function LandscapeInstruments(): ReactNode {
  return (
    <View style={styles.instruments}>
      <View style={styles.cell(9)}>
        <SpeedAndLean />
      </View>
      <View style={styles.cell(21)}>
        <LapDisplay />
      </View>
      <View style={styles.cell(9)}>
        <RecentLaps />
      </View>
    </View>
  );
}

/**
 * Only lays out its parts. Each subscribes to its own value, so a tick does not render the screen.
 * The controls stay mounted through a rotation, which keeps their dialogs open.
 */
export function ConsoleScreen(): ReactNode {
  const isLandscape = useIsLandscape();
  useWhileVisible(useServices().sensorReferences.acquire);
  return (
    <View style={styles.screen}>
      <View style={styles.pair(isLandscape)}>
        <View style={[styles.controls, isLandscape && styles.cell(1.2)]}>
          <RecordButton />
          <BroadcastControls />
        </View>
        <View style={[styles.controls, isLandscape && styles.cell(1)]}>
          <ConsoleLinks />
        </View>
      </View>
      <View style={[styles.pair(isLandscape), styles.sensors]}>
        <View style={isLandscape ? styles.statusColumn : styles.statusRow}>
          <GpsStatus />
          <ObdStatus />
        </View>
        <View style={[styles.engine, isLandscape && styles.cell(1)]}>
          <EngineReadouts />
        </View>
      </View>
      {isLandscape ? <LandscapeInstruments /> : <PortraitInstruments />}
      <LapButtons />
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize }, { insets, screen }) => ({
  screen: {
    flex: 1,
    gap: space.xs,
    backgroundColor: colors.background,
    paddingTop: Math.max(insets.top, 6),
    paddingRight: Math.max(insets.right, space.sm),
    paddingBottom: Math.max(insets.bottom, 6),
    paddingLeft: Math.max(insets.left, space.sm),
    userSelect: 'none',
  },
  pair: (isLandscape: boolean) => ({ flexDirection: isLandscape ? 'row' : 'column', gap: isLandscape ? space.xs : 2 }),
  controls: { flexDirection: 'row', gap: space.sm, height: Math.max(minTouchSize, Math.round(screen.height * 0.065)) },
  sensors: { paddingVertical: 2, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.rule },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  statusColumn: { width: 224, justifyContent: 'center' },
  engine: { height: Math.max(40, Math.round(screen.height * 0.062)) },
  instruments: { flex: 1, flexDirection: 'row', gap: space.md },
  cell: (flex: number) => ({ flex }),
}));
