import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { setRepeatingTimer } from '../../core/runtime/clock';
import { listReadinessProblems, type ReadinessProblem } from '../../core/timing/live/readiness';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import { StatusLine } from '../components/StatusLine';
import { useLiveSample } from '../hooks/useLiveStore';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

const STORAGE_CHECK_INTERVAL_MS = 2000;

const PROBLEM_LINES: Record<Exclude<ReadinessProblem, 'noPermission'>, { icon: IconName; text: string }> = {
  noFix: { icon: 'gps-not-fixed', text: 'Waiting for GPS' },
  noZero: { icon: 'two-wheeler', text: 'No lean zero' },
  lowBattery: { icon: 'battery-alert', text: 'Low battery' },
  lowStorage: { icon: 'sd-card-alert', text: 'Low storage' },
};

function useFreeBytes(): number | null {
  const { clock, getFreeBytes } = useServices();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useWhileVisible(
    useCallback(() => {
      const updateFreeBytes = (): void => setFreeBytes(getFreeBytes());
      updateFreeBytes();
      return setRepeatingTimer(clock, updateFreeBytes, STORAGE_CHECK_INTERVAL_MS);
    }, [clock, getFreeBytes]),
  );
  return freeBytes;
}

export function useReadinessProblems(): ReadinessProblem[] {
  const { phoneGps, leanMonitor, powerStore } = useServices();
  return listReadinessProblems({
    ...useStore(powerStore),
    hasFix: useLiveSample(({ values }) => values.fix !== null),
    permission: useStore(phoneGps.permissionStore),
    isZeroMissing: useStore(leanMonitor.store, (state) => state.isZeroMissing),
    freeBytes: useFreeBytes(),
  });
}

function AllowLocationButton(): ReactNode {
  const { phoneGps } = useServices();
  async function allowLocation(): Promise<void> {
    const wasAnswered = phoneGps.permissionStore.getState() !== 'undetermined';
    // After an earlier answer, the OS may refuse without asking again.
    if ((await phoneGps.requestPermission()) !== 'granted' && wasAnswered) phoneGps.openSystemSettings();
  }
  return <Button color="warning" label="Allow location" onPress={allowLocation} />;
}

export function ReadinessList({ problems }: { problems: ReadinessProblem[] }): ReactNode {
  return (
    <View role="status" aria-label="Not ready" style={styles.panel}>
      {problems.includes('noPermission') && <AllowLocationButton />}
      <View style={styles.lines}>
        {problems.map(
          (problem) =>
            problem !== 'noPermission' && <StatusLine key={problem} {...PROBLEM_LINES[problem]} color="warning" />,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  panel: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  lines: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.sm },
}));
