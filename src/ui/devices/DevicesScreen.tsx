import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { Button } from '../components/Button';
import { ProblemPanel } from '../components/ProblemPanel';
import { Screen } from '../components/Screen';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRunAction } from '../hooks/useRunAction';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';
import { AdapterSection } from './AdapterSection';
import { NearbySection } from './NearbySection';
import { ReceiverSection } from './ReceiverSection';
import { BLUETOOTH_PROBLEM_TEXTS } from './statusText';

export function DevicesScreen(): ReactNode {
  const { bluetooth, deviceScanner, sensorReferences } = useServices();
  const bluetoothState = useStore(bluetooth.stateStore);
  const problem = BLUETOOTH_PROBLEM_TEXTS[bluetoothState];
  const isLandscape = useIsLandscape();
  const runAction = useRunAction();
  // Once per visit, not per return to the foreground: Android's prompt itself puts the app in the background.
  useEffect(() => {
    void runAction(bluetooth.requestPermission, 'Could not ask for Bluetooth. Allow it in the phone’s settings.');
  }, [bluetooth, runAction]);
  useWhileVisible(deviceScanner.startScan);
  useWhileVisible(sensorReferences.acquire);

  return (
    <Screen title="Devices">
      <View style={styles.columns(isLandscape)}>
        {problem !== undefined && (
          <View style={styles.column(isLandscape)}>
            <ProblemPanel title={problem.title} advice={problem.advice}>
              {bluetoothState === 'denied' && (
                <Button variant="filled" label="Open phone settings" onPress={bluetooth.openSystemSettings} />
              )}
            </ProblemPanel>
          </View>
        )}
        <View style={styles.column(isLandscape)}>
          <AdapterSection />
          <ReceiverSection />
        </View>
        {problem === undefined && (
          <View style={styles.column(isLandscape)}>
            <NearbySection />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  columns: (isLandscape: boolean) => ({ flexDirection: isLandscape ? 'row' : 'column', gap: space.xl }),
  column: (isLandscape: boolean) => ({ flex: isLandscape ? 1 : undefined, gap: space.xl }),
}));
