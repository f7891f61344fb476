import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadinessProblem } from '../../core/timing/live/readiness';
import { Button } from '../components/Button';
import type { IconName } from '../components/Icon';
import { StatusLine } from '../components/StatusLine';
import { useServices } from '../servicesContext';

export const PROBLEM_LINES: Record<Exclude<ReadinessProblem, 'noPermission'>, { icon: IconName; text: string }> = {
  noFix: { icon: 'gps-not-fixed', text: 'Waiting for GPS' },
  noZero: { icon: 'two-wheeler', text: 'Lean not zeroed' },
  noMotion: { icon: 'sensors-off', text: 'No motion data' },
  lowBattery: { icon: 'battery-alert', text: 'Low battery' },
  lowStorage: { icon: 'sd-card-alert', text: 'Low storage' },
  noStorage: { icon: 'sd-card-alert', text: 'Very low storage' },
};

function AllowLocationButton(): ReactNode {
  const { phoneGps } = useServices();
  async function allowLocation(): Promise<void> {
    const wasAnswered = phoneGps.permissionStore.getState() !== 'undetermined';
    // After an earlier answer, the OS may deny the request without a prompt.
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
