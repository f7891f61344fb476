import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { selectHasLean } from '../../core/vehicles/vehicles';
import { EngineReadouts } from '../devices/EngineReadouts';
import { ObdStatus } from '../devices/ObdStatus';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { LeanIndicator } from '../lean/LeanIndicator';
import { useServices } from '../servicesContext';
import { LapDisplay } from '../timing/LapDisplay';
import { LargeTimes } from '../timing/LargeTimes';
import { RecentLaps } from '../timing/RecentLaps';
import { VideoStatus } from '../video/VideoStatus';
import { GpsStatus } from './GpsStatus';
import { SpeedReadout } from './SpeedReadout';
import { WarningBanner } from './WarningBanner';

/** The safe area around the Console's rows. */
export function ConsoleFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.frame, useSafeAreaPadding(6)]}>{children}</View>;
}

function Sensors(): ReactNode {
  const hasAdapter = useStore(useServices().obdAdapter.store, ({ device }) => device !== null);
  const isSideBySide = useIsLandscape() && hasAdapter;
  return (
    <View style={styles.sensors(isSideBySide)}>
      <View style={[styles.statuses, isSideBySide && styles.statusColumn]}>
        <GpsStatus />
        <ObdStatus />
        <VideoStatus />
      </View>
      {hasAdapter && (
        <View style={[styles.engine, isSideBySide && styles.cell(1)]}>
          <EngineReadouts />
        </View>
      )}
    </View>
  );
}

/** Speed and lean, then `children`, then the last laps. */
function InstrumentRow({ children }: { children?: ReactNode }): ReactNode {
  const hasLean = useStore(useServices().vehicles.store, selectHasLean);
  return (
    <View style={styles.row}>
      <View style={styles.cell(9)}>
        <View style={styles.cell(1.6)}>
          <SpeedReadout />
        </View>
        {hasLean && (
          <View style={styles.cell(3)}>
            <LeanIndicator />
          </View>
        )}
      </View>
      {children}
      <View style={styles.cell(9)}>
        <RecentLaps />
      </View>
    </View>
  );
}

function StandardInstruments(): ReactNode {
  const isLandscape = useIsLandscape();
  const lapDisplay = (
    <View style={styles.cell(isLandscape ? 21 : 1.25)}>
      <LapDisplay />
    </View>
  );
  return (
    <>
      {!isLandscape && lapDisplay}
      <InstrumentRow>{isLandscape && lapDisplay}</InstrumentRow>
    </>
  );
}

/** Every reading of the Console. Each subscribes to its own value, so a tick does not render this. */
export function Instruments({ hasLargeTimes }: { hasLargeTimes: boolean }): ReactNode {
  return (
    <>
      <Sensors />
      <WarningBanner />
      {hasLargeTimes ? (
        <LargeTimes>
          <InstrumentRow />
        </LargeTimes>
      ) : (
        <StandardInstruments />
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors, space }, { screen }) => ({
  frame: {
    flex: 1,
    gap: space.xs,
    backgroundColor: colors.background,
    userSelect: 'none',
  },
  sensors: (isSideBySide: boolean) => ({
    flexDirection: isSideBySide ? 'row' : 'column',
    gap: isSideBySide ? space.xs : 2,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  }),
  statuses: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  statusColumn: { width: 224, alignContent: 'center' },
  engine: { height: Math.max(40, Math.round(screen.height * 0.062)) },
  row: { flex: 1, flexDirection: 'row', gap: space.md },
  cell: (flex: number) => ({ flex }),
}));
